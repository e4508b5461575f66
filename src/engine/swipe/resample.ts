import type { PathPoint } from '../layout/letterRows'
import { SWIPE_WEIGHTS } from './weights'

const MAX_TOUCHES = 1000
const MAX_POINTS = 60
const FINEST_STEP = 0.25
/** A point this far from the keys is a fault of the host, not a finger. */
const MAX_COORDINATE = 50

/** A path as evenly spaced points, `step` apart, with x and y on one scale. */
export interface EvenPath {
  points: PathPoint[]
  step: number
}

/** A finger that stayed on one spot gives one point, for a word of one key. Null if no point is usable. */
export function resample(path: readonly PathPoint[]): EvenPath | null {
  const touches: PathPoint[] = []
  const distances: number[] = []
  const taken = Math.min(path.length, MAX_TOUCHES)
  let length = 0
  for (let index = 0; index < taken; index++) {
    const { x, y, time } = path[Math.round((index * (path.length - 1)) / Math.max(1, taken - 1))]
    if (!(Math.abs(x) < MAX_COORDINATE && Math.abs(y) < MAX_COORDINATE)) continue
    const touch = { x, y: y * SWIPE_WEIGHTS.rowHeight, time: Number.isFinite(time) ? time : 0 }
    const last = touches[touches.length - 1] ?? touch
    distances.push((length += Math.hypot(touch.x - last.x, touch.y - last.y)))
    touches.push(touch)
  }
  if (touches.length === 0) return null
  if (length < FINEST_STEP) return { points: [touches[0]], step: 0 }

  const steps = Math.min(MAX_POINTS - 1, Math.ceil(length / FINEST_STEP))
  const step = length / steps
  const points: PathPoint[] = []
  for (let index = 0, next = 1; index <= steps; index++) {
    while (next < touches.length - 1 && distances[next] < index * step) next++
    const from = touches[next - 1]
    const to = touches[next]
    const share = (index * step - distances[next - 1]) / (distances[next] - distances[next - 1] || 1)
    const between = (a: number, b: number) => a + (b - a) * share
    points.push({ x: between(from.x, to.x), y: between(from.y, to.y), time: between(from.time, to.time) })
  }
  return { points, step }
}
