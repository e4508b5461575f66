import { useRef, useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'

import type { Point } from '@/engine/layout/letterRows'
import { PAD, strokeOf } from '@/services/stickers/art/drawing'

interface StrokeHandlers {
  enabled: boolean
  onStroke: (stroke: Point[]) => void
  onDrawingChange: (isDrawing: boolean) => void
}

/** Follows one finger over the pad. `unfinished` is its path so far, in the pad's own units. */
export function useStrokeGesture({ enabled, onStroke, onDrawingChange }: StrokeHandlers) {
  const [scale, setScale] = useState(1)
  const [unfinished, setUnfinished] = useState<Point[] | null>(null)
  // Touches can outrun rendering, so the path is not read back from state.
  const path = useRef<Point[]>([])

  const extend = ({ x, y }: Point) => {
    path.current = [...path.current, { x: x * scale, y: y * scale }]
    setUnfinished(path.current)
  }
  const begin = (point: Point) => {
    onDrawingChange(true)
    extend(point)
  }
  const finish = () => {
    if (path.current.length > 0) onStroke(strokeOf(path.current))
    path.current = []
    setUnfinished(null)
    onDrawingChange(false)
  }

  // With no distance to cover first, it takes the touch before the page can scroll.
  /* eslint-disable react-hooks/refs -- the builder only keeps these handlers, and calls none while rendering */
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(enabled)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(begin)
    .onUpdate(extend)
    .onFinalize(finish)
  /* eslint-enable react-hooks/refs */

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    layout.width > 0 && setScale(PAD.width / layout.width)
  return { gesture, onLayout, unfinished }
}
