import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { type Frame, keyboardFrame } from '@/engine/layout/frame'
import type { PanelName } from '@/engine/layout/keys'
import { PALETTES } from '@/theme/palette'

import { KeyboardContext, useObserved } from './context'
import type { KeyboardRuntime } from './KeyboardRuntime'
import { Panel } from './panels/Panel'
import { flowing } from './parts'
import { TypingView } from './TypingView'

/** The whole keyboard, as the app and both phones host it. It is never mirrored, whatever the phone's language. */
export function KeyboardView({ runtime }: { runtime: KeyboardRuntime }) {
  const { visible, scheme, screenHeight } = useObserved(runtime, (environment) => environment)
  const [width, setWidth] = useState(0)
  const frame = keyboardFrame(width, screenHeight)

  useEffect(() => runtime.host.setHeight(frame.height), [runtime, frame.height])

  return (
    <KeyboardContext value={runtime}>
      <View
        testID='keyboard'
        {...flowing('en', [styles.keyboard, { height: frame.height, backgroundColor: PALETTES[scheme].tray }])}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        {width > 0 && <KeysOrPanel width={width} frame={frame} visible={visible} />}
      </View>
    </KeyboardContext>
  )
}

function KeysOrPanel({ width, frame, visible }: { width: number; frame: Frame; visible: boolean }) {
  const [panel, setPanel] = useState<PanelName | null>(null)
  // A hidden keyboard lets go of its panel, and of all the data that the panel holds.
  if (panel && !visible) setPanel(null)
  if (panel) return <Panel name={panel} frame={frame} onClose={() => setPanel(null)} />
  return <TypingView width={width} frame={frame} onOpenPanel={setPanel} />
}

const styles = StyleSheet.create({
  keyboard: { overflow: 'hidden', userSelect: 'none' },
})
