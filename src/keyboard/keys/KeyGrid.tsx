import { useCallback, useDeferredValue, useLayoutEffect, useState, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'

import type { TypingSession } from '@/engine/editing/TypingSession'
import type { KeyAreaSize } from '@/engine/layout/geometry'
import type { Key } from '@/engine/layout/keys'

import { useKeyboard, useObserved } from '../context'
import { KEYBOARD_TEXT } from '../parts/useKeyboardText'
import { keyLook } from './appearance'
import { Feedback } from './Feedback'
import { HighTouches } from './HighTouches'
import { KeyCap } from './KeyCap'
import { KeyController, type KeyHandlers } from './KeyController'
import { TouchSurface } from './TouchSurface'
import { useTouches } from './useTouches'

interface Props extends KeyHandlers {
  /** The same one for as long as the keys are mounted. */
  session: TypingSession
  size: KeyAreaSize
  /** Whether something that is seldom tapped in mid-flow lies right above the keys. */
  catchesHighTouches?: boolean
}

/** The keys of a session, at a known size. */
export function KeyGrid({ session, size, catchesHighTouches, ...handlers }: Props) {
  const runtime = useKeyboard()
  const [controller] = useState(() => new KeyController(runtime, session, size, handlers))
  useLayoutEffect(() => controller.setHandlers(handlers))

  const layout = useSyncExternalStore(controller.subscribe, () => controller.layout(size))
  const shift = useObserved(session, (state) => state.shift)
  // The first letter of a sentence changes the case of every key. That can wait until the letter has been shown.
  const letterShift = useDeferredValue(shift)
  const visible = useObserved(runtime, (environment) => environment.visible)
  const { tracker, listener } = useTouches(controller, visible)
  const activate = useCallback((key: Key) => controller.press(key, performance.now()), [controller])
  const text = KEYBOARD_TEXT[layout.choice.lang]

  return (
    <View style={[styles.keys, { height: size.height }]}>
      <TouchSurface listener={listener} testID='key-surface'>
        {layout.keys.map((placed, index) => (
          // By position, so that a change of page or language reuses the views.
          <KeyCap
            key={index}
            placed={placed}
            onActivate={activate}
            {...keyLook(placed.key, layout, placed.key.kind === 'text' ? letterShift : shift, text)}
          />
        ))}
      </TouchSurface>
      {catchesHighTouches && <HighTouches tracker={tracker} listener={listener} />}
      <Feedback tracker={tracker} layout={layout} shift={shift} />
    </View>
  )
}

const styles = StyleSheet.create({
  // Above its neighbours, which previews overlap.
  keys: { zIndex: 1 },
})
