import { type ReactNode, useRef } from 'react'
import { type GestureResponderEvent, StyleSheet, View, type ViewProps } from 'react-native'

import type { FingerListener } from './useTouches'

export interface TouchSurfaceProps {
  listener: FingerListener
  testID: string
  children?: ReactNode
}

/**
 * One view takes every finger, because Android sends later fingers to the first one's view. It lies over the keys
 * rather than around them: a key that leaves the page under a finger would take the finger's events with it.
 */
export function TouchSurface({ listener, testID, children }: TouchSurfaceProps) {
  const origin = useRef({ x: 0, y: 0 })

  const report = (phase: 'down' | 'move' | 'up', { nativeEvent }: GestureResponderEvent) => {
    // Android measures `location` from whichever view is under a moving finger, so only a first landing is trusted.
    if (phase === 'down' && nativeEvent.touches.length === 1) {
      origin.current = { x: nativeEvent.pageX - nativeEvent.locationX, y: nativeEvent.pageY - nativeEvent.locationY }
    }
    for (const { identifier, pageX, pageY, timestamp } of nativeEvent.changedTouches) {
      listener.onFinger(phase, Number(identifier), {
        x: pageX - origin.current.x,
        y: pageY - origin.current.y,
        time: timestamp,
      })
    }
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      {children}
      <View
        testID={testID}
        collapsable={false}
        importantForAccessibility='no'
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onTouchStart={(event) => report('down', event)}
        onTouchMove={(event) => report('move', event)}
        onTouchEnd={(event) => report('up', event)}
        onTouchCancel={({ nativeEvent }) =>
          nativeEvent.changedTouches.forEach(({ identifier }) => listener.onCancel(Number(identifier)))
        }
      />
    </View>
  )
}

/** Lets a screen reader press a key, or choose among what a long press offers. */
export function screenReaderProps(
  onActivate: (alternative?: string) => void,
  alternatives: readonly string[],
): ViewProps {
  return {
    accessible: true,
    accessibilityActions: [{ name: 'activate' }, ...alternatives.map((text) => ({ name: text, label: text }))],
    onAccessibilityTap: () => onActivate(),
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      onActivate(actionName === 'activate' ? undefined : actionName),
  }
}
