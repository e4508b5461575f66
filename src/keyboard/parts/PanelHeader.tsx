import { type ReactNode, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useKeyboard } from '../context'
import { BackButton } from './BackButton'
import { useFlow } from './flow'
import { IconButton } from './IconButton'
import { Label } from './Label'
import { PANEL_HEADER_HEIGHT, TOUCH_SIZE } from './metrics'
import { useKeyboardText } from './useKeyboardText'

/** A panel inserts whole passages, so its held backspace takes words from the start. */
const WORD_REPEAT_MS = 120

function Backspace() {
  const runtime = useKeyboard()
  const [isHeld, setHeld] = useState(false)
  useEffect(() => {
    if (!isHeld) return
    const timer = setInterval(() => runtime.session.deleteWord(), WORD_REPEAT_MS)
    return () => clearInterval(timer)
  }, [isHeld, runtime])
  return (
    <IconButton
      icon='delete'
      label={useKeyboardText().keys.backspace}
      testID='panel-backspace'
      onPress={() => {
        runtime.vibrate()
        runtime.session.backspace()
      }}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
    />
  )
}

interface Props {
  onBack(): void
  title?: string
  /** Fills the middle in place of a title: usually `Segments`. */
  children?: ReactNode
  /** Adds a key that deletes from the chat's field. Its room is kept either way, so that the middle stays put. */
  hasBackspace?: boolean
}

export function PanelHeader({ onBack, title, children, hasBackspace = false }: Props) {
  const flow = useFlow()
  return (
    <View style={[styles.header, flow.row]}>
      <BackButton onPress={onBack} />
      <View style={styles.middle}>
        {children ?? (
          <Label role='heading' weight='semibold' numberOfLines={1} style={flow.text}>
            {title}
          </Label>
        )}
      </View>
      {hasBackspace ? <Backspace /> : <View style={styles.noBackspace} />}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { height: PANEL_HEADER_HEIGHT, paddingHorizontal: 2 },
  middle: { flex: 1, justifyContent: 'center', paddingHorizontal: 2 },
  noBackspace: { width: TOUCH_SIZE },
})
