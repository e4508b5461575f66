import type { LetterKey, Point } from '../layout/letterRows'
import { paceOf } from './pace'
import type { EvenPath } from './resample'
import { Stroke, type Track, trackOf } from './Stroke'
import { GRAIN, missOf, SWIPE_WEIGHTS } from './weights'

const IMPOSSIBLE = 1 << 24
/** A way to lay letters on the path is dropped once it is this much worse than the best way for the same letters. */
const BAND = 70 * GRAIN
/** Until one is found that is within the limit, the search for a way stops this far beyond it. */
const SLACK = 25 * GRAIN
/** The `miss` of a point a key and a half away. */
const NEAR = 2
const APOSTROPHE = "'"

/** The keys that stand for a letter, besides its own if it has one. */
const BASE_KEYS: Record<string, string | undefined> = { أ: 'ا', إ: 'ا', آ: 'ا', ؤ: 'وء', ئ: 'ءىي' }
/** What `keysOf` gives for a letter that is never swiped. */
const NO_KEY = -1

/** The start of a word, laid on the path. */
export interface Alignment {
  /** The last key, as an index. */
  key: number
  /** The least cost with the last letter at each point of the path, from `first` on. */
  costs: number[]
  first: number
  /** The cost that the whole path is expected to have. */
  outlook: number
}

export const NO_LETTERS: Alignment = { key: NO_KEY, costs: [], first: 0, outlook: 0 }

/** Lays words on one path, letter by letter, so that words with the same start share the work. */
export class Aligner {
  private readonly keys: LetterKey[]
  private readonly keyLetters: string
  private readonly keysByLetter: Record<string, number[] | undefined> = {}
  private readonly points: EvenPath['points']
  private readonly track: Track
  /** For each key, the cost of its letter at each point. */
  private readonly letterCosts: number[][]
  /** For each pair of keys, once it is needed. */
  private readonly strokes: (Stroke | undefined)[]
  /** What the rest of the path is expected to cost, from each point. */
  private readonly restCosts: number[]

  constructor(keys: readonly LetterKey[], path: EvenPath) {
    const { points, step } = path
    const { rowHeight, passing, lifting, remaining, idlePauses } = SWIPE_WEIGHTS
    this.keys = keys.map((key) => ({ ...key, y: key.y * rowHeight }))
    this.keyLetters = keys.map(({ letter }) => letter).join('')
    this.points = points
    this.strokes = new Array(keys.length ** 2)

    const last = points.length - 1
    const { hasteCosts, pauseCosts } = paceOf(points)
    this.track = trackOf(path, pauseCosts)
    this.restCosts = points.map(() => 0)
    for (let at = last; at > 0; at--) {
      this.restCosts[at - 1] = this.restCosts[at] + Math.round(GRAIN * (remaining * step + idlePauses * pauseCosts[at]))
    }
    // Travel pays for every pause, so a letter there earns it back.
    this.letterCosts = this.keys.map((key) =>
      points.map((point, at) =>
        Math.round(GRAIN * ((at === last ? lifting : passing) * miss(key, point) + hasteCosts[at] - pauseCosts[at])),
      ),
    )
  }

  /** The keys by which a letter may be swiped. None, for a letter that these rows lack. */
  keysOf(letter: string): number[] {
    if (letter === APOSTROPHE) return [NO_KEY]
    return (this.keysByLetter[letter] ??= [...(letter + (BASE_KEYS[letter] ?? ''))]
      .map((base) => this.keyLetters.indexOf(base))
      .filter((key) => key >= 0))
  }

  /** The letters on or beside whose keys the finger landed, or lifted. */
  lettersNear(alphabet: string, place: 'start' | 'end'): string[] {
    const point = this.points[place === 'start' ? 0 : this.points.length - 1]
    const isNear = (key: number) => key !== NO_KEY && miss(this.keys[key], point) < NEAR
    return [...alphabet].filter((letter) => this.keysOf(letter).some(isNear))
  }

  /** One more letter. Null if the outlook would be `limit` or worse. */
  extend(from: Alignment, key: number, limit: number): Alignment | null {
    if (key === from.key || key === NO_KEY) {
      const { silent } = SWIPE_WEIGHTS
      if (from.outlook + silent >= limit) return null
      return { ...from, costs: from.costs.map((cost) => cost + silent * GRAIN), outlook: from.outlook + silent }
    }
    if (from.key !== NO_KEY) return this.travel(from, key, (limit * GRAIN) | 0)
    const cost = Math.round(GRAIN * SWIPE_WEIGHTS.landing * miss(this.keys[key], this.points[0]))
    const outlook = (cost + this.restCosts[0]) / GRAIN
    return outlook < limit ? { key, costs: [cost], first: 0, outlook } : null
  }

  /** The cost of the path if the word ends here; Infinity if its letters do not reach the end. */
  finish({ costs, first }: Alignment): number {
    return first + costs.length === this.points.length ? costs[costs.length - 1] / GRAIN : Infinity
  }

  private travel(from: Alignment, key: number, limit: number): Alignment | null {
    const { restCosts } = this
    const count = this.points.length
    const stroke = (this.strokes[from.key * this.keys.length + key] ??= new Stroke(
      this.keys[from.key],
      this.keys[key],
      this.track,
    ))
    const travelCosts = stroke.costs
    const letterCosts = this.letterCosts[key]
    const before = from.costs
    const starts = before.length
    let costs: number[] | undefined
    let first = 0
    let best = limit
    let bound = limit + SLACK
    let moving = IMPOSSIBLE
    for (let index = 0, at = from.first + 1; at < count; index++, at++) {
      if (index < starts && before[index] < moving) moving = before[index]
      moving += travelCosts[at] || stroke.costAt(at)
      const left = restCosts[at]
      if (index >= starts && moving + left > bound) break
      const cost = moving + letterCosts[at]
      if (cost + left >= bound && (at < count - 1 || !costs)) continue
      if (cost + left < best) {
        best = cost + left
        bound = best + BAND
      }
      if (!costs) {
        costs = []
        first = at
      }
      while (first + costs.length < at) costs.push(IMPOSSIBLE)
      costs.push(cost)
    }
    return costs && best < limit ? { key, costs, first, outlook: best / GRAIN } : null
  }
}

function miss(a: Point, b: Point): number {
  return missOf((a.x - b.x) ** 2 + (a.y - b.y) ** 2)
}
