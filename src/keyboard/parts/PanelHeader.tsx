import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useKeyboard } from '../context'
import { IconButton } from './IconButton'
import { Label } from './Label'
import { PANEL_HEADER_HEIGHT } from './metrics'
import { useKeyboardText } from './useKeyboardText'
import { useLang } from './useText'

interface Props {
  onBack(): void
  title?: string
  /** Fills the middle in place of a title: usually `Segments`. */
  children?: ReactNode
  /** Adds a key that deletes from the chat's field. */
  hasBackspace?: boolean
}

export function PanelHeader({ onBack, title, children, hasBackspace = false }: Props) {
  const runtime = useKeyboard()
  const text = useKeyboardText()
  const isArabic = useLang() === 'ar'
  const backspace = () => {
    runtime.vibrate()
    runtime.session.backspace()
  }
  return (
    <View style={styles.header}>
      <IconButton icon='arrow-left' label={text.panel.back} testID='panel-back' onPress={onBack} />
      <View style={[styles.middle, !hasBackspace && styles.lastInRow]}>
        {children ?? (
          <Label
            role='heading'
            weight='semibold'
            numberOfLines={1}
            style={isArabic ? styles.arabicTitle : styles.title}
          >
            {title}
          </Label>
        )}
      </View>
      {hasBackspace && (
        <IconButton icon='delete' label={text.keys.backspace} testID='panel-backspace' onPress={backspace} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { height: PANEL_HEADER_HEIGHT, flexDirection: 'row', paddingHorizontal: 2 },
  middle: { flex: 1, justifyContent: 'center', paddingHorizontal: 2 },
  lastInRow: { paddingRight: 6 },
  title: { alignSelf: 'flex-start' },
  arabicTitle: { alignSelf: 'flex-end', marginRight: 12 },
})
