import { useEffect, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { TouchTracker } from '@/engine/touch/TouchTracker'

import { TouchSurface } from './TouchSurface'
import type { FingerListener } from './useTouches'

/** Points above the keys, which is about the lowest third of a phrase's chip. */
const REACH = 12
/** It takes longer than this to stop typing and aim at a phrase. */
const PAUSE_MS = 600

/** While someone is typing, a touch just above the top row is a letter aimed too high, not a tap on a phrase. */
export function HighTouches({ tracker, listener }: { tracker: TouchTracker; listener: FingerListener }) {
  const [isTyping, setTyping] = useState(false)

  useEffect(() => {
    let pause: ReturnType<typeof setTimeout> | undefined
    const unsubscribe = tracker.subscribe(() => {
      clearTimeout(pause)
      pause = setTimeout(() => setTyping(false), PAUSE_MS)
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
      onFinger: (phase, finger, sample) => listener.onFinger(phase, finger, { ...sample, y: sample.y - REACH }),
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
  strip: { position: 'absolute', top: -REACH, left: 0, right: 0, height: REACH },
  idle: { pointerEvents: 'none' },
})
