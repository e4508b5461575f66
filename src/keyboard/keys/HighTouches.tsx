import { useEffect, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { TouchTracker } from '@/engine/touch/TouchTracker'
import { NEAR_MISS } from '@/engine/touch/types'

import { TouchSurface } from './TouchSurface'
import type { FingerListener } from './useTouches'

/** While someone is typing, a touch just above the top row is a letter aimed too high, not a tap on a phrase. */
export function HighTouches({ tracker, listener }: { tracker: TouchTracker; listener: FingerListener }) {
  const [isTyping, setTyping] = useState(false)

  useEffect(() => {
    let pause: ReturnType<typeof setTimeout> | undefined
    const unsubscribe = tracker.subscribe(() => {
      clearTimeout(pause)
      pause = setTimeout(() => setTyping(false), NEAR_MISS.withinMs)
      setTyping(true)
    })
    return () => {
      unsubscribe()
      clearTimeout(pause)
    }
  }, [tracker])

  const fromKeysTop = useMemo<FingerListener>(
    () => ({
      ...listener,
      onFinger: (phase, finger, sample) =>
        listener.onFinger(phase, finger, { ...sample, y: sample.y - NEAR_MISS.points }),
    }),
    [listener],
  )

  return (
    <View style={[styles.strip, !isTyping && styles.idle]}>
      <TouchSurface listener={fromKeysTop} testID='high-touches' />
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', top: -NEAR_MISS.points, left: 0, right: 0, height: NEAR_MISS.points },
  idle: { pointerEvents: 'none' },
})
