import type { Point } from '../layout/letterRows'
import type { EvenPath } from './resample'
import { GRAIN, missOf, SWIPE_WEIGHTS } from './weights'

/** Lengths and directions are whole 128ths here, since an interpreter is much quicker with small integers. */
const BITS = 7
const UNIT = 1 << BITS
/** Straying is priced for each 16th of a squared key width, out to 8 key widths. */
const STRAY_SHIFT = 2 * BITS - 4
const MISSES = Array.from({ length: 16 * 8 * 8 }, (_, index) => Math.round(UNIT * missOf((index + 0.5) / 16)))
const FURTHEST = MISSES.length - 1

/** A path in the form that strokes read. */
export interface Track {
  xs: number[]
  ys: number[]
  /** The cost of reaching each point while making no headway. */
  idleCosts: number[]
  strayWeight: number
  headingWeight: number
}

export function trackOf({ points, step }: EvenPath, pauseCosts: readonly number[]): Track {
  const { straying, heading } = SWIPE_WEIGHTS
  return {
    xs: points.map(({ x }) => Math.round(x * UNIT)),
    ys: points.map(({ y }) => Math.round(y * UNIT)),
    idleCosts: pauseCosts.map((pause) => Math.round(GRAIN * (heading * step + pause))),
    strayWeight: Math.round(GRAIN * straying * step),
    headingWeight: Math.round(GRAIN * heading),
  }
}

/** The move from one key to another, and what each point of the path costs as part of it. */
export class Stroke {
  /** What `costAt` has worked out so far; 0 is unknown. */
  readonly costs: Int32Array
  private readonly x: number
  private readonly y: number
  private readonly length: number
  private readonly headingX: number
  private readonly headingY: number

  constructor(
    from: Point,
    to: Point,
    private readonly track: Track,
  ) {
    const length = Math.hypot(to.x - from.x, to.y - from.y)
    this.costs = new Int32Array(track.xs.length)
    this.x = (UNIT * from.x) | 0
    this.y = (UNIT * from.y) | 0
    this.length = (UNIT * length) | 0
    this.headingX = ((UNIT * (to.x - from.x)) / length) | 0
    this.headingY = ((UNIT * (to.y - from.y)) / length) | 0
  }

  costAt(at: number): number {
    const { headingX, headingY, length } = this
    const { xs, ys, idleCosts, strayWeight, headingWeight } = this.track
    const x = xs[at]
    const y = ys[at]
    const dx = x - this.x
    const dy = y - this.y
    const along = (dx * headingX + dy * headingY) >> BITS
    const aside = (dx * headingY - dy * headingX) >> BITS
    const beyond = along < 0 ? along : along > length ? along - length : 0
    const strayed = (aside * aside + beyond * beyond) >> STRAY_SHIFT
    const gained = ((x - xs[at - 1]) * headingX + (y - ys[at - 1]) * headingY) >> BITS
    const miss = MISSES[strayed < FURTHEST ? strayed : FURTHEST]
    const cost = idleCosts[at] + ((strayWeight * miss - headingWeight * gained) >> BITS)
    return (this.costs[at] = cost > 0 ? cost : 1)
  }
}
