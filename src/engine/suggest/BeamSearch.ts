import type { Point } from '../layout/letterRows'
import * as format from '../lexicon/format'
import type { Lexicon } from '../lexicon/Lexicon'
import { type Beam, Reached } from './Reached'
import type { Rewrite, SlipModel } from './SlipModel'

// Without a JIT, reading an imported name costs a look-up each time, so the inner loops use local copies.
const { ALPHABET_LIMIT, BEST_SHIFT, CHILD_SHIFT, HAS_CHILDREN, LAST_SIBLING, LETTER_MASK, MAX_COST, NO_NODE, ROOT } =
  format

/** English misspellings stray further from their word than Arabic ones, so more of their readings are kept. */
const BEAM_WIDTHS = { en: 48, ar: 28 }
/** What the commonest word below a node counts for in the search. It is below the final weight, as context may yet favour a rare one. */
const LOOK_AHEAD = 0.7
const NEVER = 1e6
/** Bounds the work on missed letters for one key. */
const MAX_VISITS = 300
const MAX_MISSED_IN_A_ROW = 2

interface Step extends Beam {
  letter: string
  touch: Point | null
}

/**
 * Matches typed letters against the trie, one key at a time. It keeps a beam for each letter, so the next key, or a
 * backspace, redoes nothing. A beam depends only on the letters and touches up to it, never on what was asked before.
 */
export class BeamSearch {
  private readonly steps: Step[]
  private depth = 0
  /** By a subtree's best cost: what it adds to a reading's score. */
  private readonly promise: Int32Array
  private readonly reached: Reached
  private visits = 0

  constructor(
    private readonly lexicon: Lexicon,
    private readonly slips: SlipModel,
  ) {
    this.reached = new Reached(BEAM_WIDTHS[lexicon.lang])
    this.steps = [{ ...newStep(1), size: 1 }]
    this.promise = Int32Array.from({ length: MAX_COST + 1 }, (_, best) =>
      best === MAX_COST ? NEVER : best * LOOK_AHEAD,
    )
  }

  /** The beam after all of `key`. It is valid until the next call. */
  search(key: string, touches: readonly (Point | null)[]): Beam {
    let depth = 0
    while (depth < this.depth && depth < key.length) {
      const { letter, touch } = this.steps[depth + 1]
      if (letter !== key[depth] || touch?.x !== touches[depth]?.x || touch?.y !== touches[depth]?.y) break
      depth++
    }
    while (depth < key.length) {
      this.advance(key.slice(0, depth + 1), touches[depth] ?? null)
      this.depth = ++depth
    }
    return this.steps[depth]
  }

  private advance(key: string, touch: Point | null): void {
    const { slips, promise, reached } = this
    const { edges } = this.lexicon
    const codes = this.lexicon.codesOf(key)
    const substitutions = slips.substitutions(codes[codes.length - 1], touch)
    const extra = slips.extra(codes) + (key.length === 1 ? slips.weights.firstLetter : 0)
    const { nodes, costs, size } = this.steps[key.length - 1]
    reached.reset(costs[0] + promise[edges[nodes[0]] >> BEST_SHIFT] + extra)
    this.visits = 0

    // The cheap readings go first, so that the limit is tight by the time of the many costly ones.
    for (let index = 0; index < size; index++) {
      const node = nodes[index]
      const score = costs[index] + promise[edges[node] >> BEST_SHIFT]
      if (score > reached.limit) break
      this.extend(node, costs[index], substitutions)
      if (score + extra <= reached.limit) reached.add(node, costs[index] + extra, score + extra)
    }
    for (const rewrite of slips.rewrites(key, codes))
      this.rewrite(this.steps[key.length - rewrite.typedLength], rewrite)
    for (let index = 0; index < size; index++) {
      if (costs[index] + promise[edges[nodes[index]] >> BEST_SHIFT] + slips.leastMissed > reached.limit) break
      this.miss(nodes[index], costs[index], substitutions, MAX_MISSED_IN_A_ROW)
    }

    const step = (this.steps[key.length] ??= newStep(reached.width))
    step.letter = key[key.length - 1]
    step.touch = touch && { x: touch.x, y: touch.y }
    reached.copyBest(step)
  }

  /** Reads the typed letter as each child of a node. */
  private extend(node: number, cost: number, substitutions: Int32Array): void {
    const { edges, nodes } = this.lexicon
    if ((edges[node] & HAS_CHILDREN) === 0) return
    const { promise, reached } = this
    let { limit } = reached
    for (let child = nodes[node] >>> CHILD_SHIFT, end = child + ALPHABET_LIMIT; child < end; child++) {
      const edge = edges[child]
      const score = cost + promise[edge >> BEST_SHIFT]
      if (score > limit) break
      let slip = substitutions[edge & LETTER_MASK]
      if (score + slip <= limit) {
        if (node === ROOT && slip >= this.slips.weights.soundAlike) slip += this.slips.weights.firstLetter
        reached.add(child, cost + slip, score + slip)
        limit = reached.limit
      }
      if (edge & LAST_SIBLING) break
    }
  }

  /** Takes each child of a node as missed, and reads the typed letter as one after it. */
  private miss(node: number, cost: number, substitutions: Int32Array, missesLeft: number): void {
    const { edges, nodes } = this.lexicon
    if ((edges[node] & HAS_CHILDREN) === 0) return
    const { promise, reached } = this
    const { missed, leastMissed, weights } = this.slips
    const parentCode = edges[node] & LETTER_MASK
    if (node === ROOT) cost += weights.firstLetter
    for (let child = nodes[node] >>> CHILD_SHIFT, end = child + ALPHABET_LIMIT; child < end; child++) {
      const edge = edges[child]
      const room = reached.limit - cost - promise[edge >> BEST_SHIFT]
      if (room < leastMissed) break
      const code = edge & LETTER_MASK
      const slip = code === parentCode ? weights.missedDouble : missed[code]
      if (slip <= room && ++this.visits <= MAX_VISITS) {
        this.extend(child, cost + slip, substitutions)
        const first = slip - weights.missedTogether
        if (missesLeft > 1 && first + leastMissed <= room) this.miss(child, cost + first, substitutions, missesLeft - 1)
      }
      if (edge & LAST_SIBLING) break
    }
  }

  private rewrite({ nodes, costs, size }: Beam, rewrite: Rewrite): void {
    const { lexicon, promise, reached } = this
    const { edges } = lexicon
    const { codes } = rewrite
    for (let index = 0; index < size; index++) {
      let node = nodes[index]
      const cost = costs[index] + rewrite.cost
      if (cost + promise[edges[node] >> BEST_SHIFT] > reached.limit) break
      for (let at = 0; at < codes.length && node !== NO_NODE; at++) node = lexicon.child(node, codes[at])
      if (node !== NO_NODE) reached.add(node, cost, cost + promise[edges[node] >> BEST_SHIFT])
    }
  }
}

function newStep(width: number): Step {
  return { nodes: new Int32Array(width), costs: new Int32Array(width), size: 0, letter: '', touch: null }
}
