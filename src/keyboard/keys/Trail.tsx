import { StyleSheet, View } from 'react-native'

import { clamp, type Position } from '@/engine/layout/box'

import { usePalette } from '../parts'

const THICKEST = 7

interface Props {
  points: readonly Position[]
  bounds: { width: number; height: number }
}

/** The tail of a swipe, thinning away from the finger. It is made of turned views, as the keyboard has no SVG. */
export function Trail({ points, bounds }: Props) {
  const { accent } = usePalette()
  const inside = points.map(({ x, y }) => ({ x: clamp(x, 0, bounds.width), y: clamp(y, 0, bounds.height) }))
  return (
    <View testID='swipe-trail' needsOffscreenAlphaCompositing style={[StyleSheet.absoluteFill, styles.trail]}>
      {inside.slice(1).map((to, index) => {
        const from = inside[index]
        const height = 1 + ((THICKEST - 1) * (index + 1)) / (inside.length - 1)
        const width = Math.hypot(to.x - from.x, to.y - from.y) + height
        const left = (from.x + to.x - width) / 2
        const top = (from.y + to.y - height) / 2
        const transform = [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }]
        return (
          <View key={index} style={[styles.stroke, { left, top, width, height, transform, backgroundColor: accent }]} />
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  trail: { opacity: 0.6 },
  stroke: { position: 'absolute', borderRadius: THICKEST },
})
