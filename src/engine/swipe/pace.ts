import type { PathPoint } from '../layout/letterRows'
import { SWIPE_WEIGHTS } from './weights'

/** A pause is measured against the quickest of this many points on each side. */
const REACH = 4
/** Slowing down by more than this factor says no more. */
const DEEPEST_PAUSE = 1.3

/** What the finger's speed says about each point of an evenly spaced path. */
interface Pace {
  /** The cost of a letter there. */
  hasteCosts: number[]
  /** The cost of passing there with no letter. */
  pauseCosts: number[]
}

export function paceOf(points: readonly PathPoint[]): Pace {
  const { haste, pause } = SWIPE_WEIGHTS
  const last = points.length - 1
  const usualTime = (points[last].time - points[0].time) / last
  const slowness = points.map((_, at) => {
    const from = Math.max(0, at - 1)
    const to = Math.min(last, at + 1)
    const ratio = (points[to].time - points[from].time) / (to - from) / usualTime
    return ratio > 0 && ratio < Infinity ? ratio : 1
  })
  return {
    hasteCosts: slowness.map((slow, at) => (at === last ? 0 : (2 * haste) / (1 + slow * slow))),
    pauseCosts: slowness.map((slow, at) => {
      if (!(slow > slowness[at - 1] && slow >= slowness[at + 1])) return 0
      const before = Math.min(...slowness.slice(Math.max(0, at - REACH), at))
      const after = Math.min(...slowness.slice(at + 1, at + 1 + REACH))
      return pause * Math.log(Math.min(DEEPEST_PAUSE, slow / Math.max(before, after)))
    }),
  }
}
