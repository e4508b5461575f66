import type { Point } from '../layout/letterRows'
import * as format from '../lexicon/format'
import type { Lexicon } from '../lexicon/Lexicon'
import type { Rewrite, SlipModel } from './SlipModel'

// Without a JIT, reading an imported name costs a look-up each time, so the inner loops use local copies.
const { ALPHABET_LIMIT, BEST_SHIFT, CHILD_SHIFT, HAS_CHILDREN, LAST_SIBLING, LETTER_MASK, MAX_COST, NO_NODE, ROOT } =
  format

/** The most readings of the typed letters that are carried to the next key, and how far behind the best they may be. */
export const BEAM = { width: 48, spread: 130, look: 0.6 }
/** Bounds the work for one key, together with the width. */
const MAX_REACHED = 512
const MAX_VISITS = 400
const MAX_MISSED_IN_A_ROW = 2
const INDEX_BITS = 9
const SLOT_MASK = 4095

/** The beginnings of words that some typed letters may stand for, most promising first, each with its slips' cost. */
export interface Beam {
  nodes: Int32Array
  costs: Int32Array
  size: number
}

interface Step extends Beam {
  letter: string
  touch: Point | null
}

/**
 * Matches typed letters against the trie, one key at a time. It keeps a beam for each letter, so the next key, or a
 * backspace, redoes nothing. A beam depends only on the letters and touches up to it, never on what was asked before.
 */
export class BeamSearch {
  private readonly steps: Step[] = [newStep()]
  private depth = 0
  /** By a subtree's best cost: the least that its words can add to a reading's score. */
  private readonly promise: Int32Array

  // The step being made.
  private readonly reachedNodes = new Int32Array(MAX_REACHED)
  private readonly reachedCosts = new Int32Array(MAX_REACHED)
  private readonly order = new Int32Array(MAX_REACHED)
  private readonly slots = new Int16Array(SLOT_MASK + 1)
  private reached = 0
  private visits = 0
  private limit = 0

  constructor(
    private readonly lexicon: Lexicon,
    private readonly slips: SlipModel,
  ) {
    this.steps[0].size = 1
    this.promise = Int32Array.from({ length: MAX_COST + 1 }, (_, best) => (best === MAX_COST ? 1e6 : best * BEAM.look))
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
    const { slips, promise } = this
    const { edges } = this.lexicon
    const codes = this.lexicon.codesOf(key)
    const substitutions = slips.substitutions(codes[codes.length - 1], touch)
    const extra = slips.extra(codes) + (key.length === 1 ? slips.weights.firstLetter : 0)
    const { nodes, costs, size } = this.steps[key.length - 1]
    this.reached = 0
    this.visits = 0
    this.limit = 1e5

    for (let index = 0; index < size; index++) {
      const node = nodes[index]
      const cost = costs[index]
      const score = cost + promise[edges[node] >> BEST_SHIFT]
      if (score > this.limit) break
      this.extend(node, cost, substitutions, MAX_MISSED_IN_A_ROW)
      if (score + extra <= this.limit) this.reach(node, cost + extra, score + extra)
    }
    for (const rewrite of slips.rewrites(key, codes))
      this.rewrite(this.steps[key.length - rewrite.typedLength], rewrite)

    const step = (this.steps[key.length] ??= newStep())
    step.letter = key[key.length - 1]
    step.touch = touch && { x: touch.x, y: touch.y }
    this.keepBest(step)
  }

  /** Reads the typed letter as each child of a node, and as a later letter with that child missed. */
  private extend(node: number, cost: number, substitutions: Int32Array, missesLeft: number): void {
    const { edges, nodes } = this.lexicon
    if ((edges[node] & HAS_CHILDREN) === 0 || ++this.visits > MAX_VISITS) return
    const { promise } = this
    const { missed, weights } = this.slips
    const parentCode = edges[node] & LETTER_MASK
    const slipExtra = node === ROOT ? weights.firstLetter : 0

    for (let child = nodes[node] >>> CHILD_SHIFT, end = child + ALPHABET_LIMIT; child < end; child++) {
      const edge = edges[child]
      const score = cost + promise[edge >> BEST_SHIFT]
      if (score > this.limit) break
      const code = edge & LETTER_MASK
      let slip = substitutions[code]
      if (slipExtra !== 0 && slip >= weights.soundAlike) slip += slipExtra
      if (score + slip <= this.limit) this.reach(child, cost + slip, score + slip)
      if (missesLeft > 0) {
        const miss = code === parentCode ? weights.missedDouble : missed[code] + slipExtra
        if (score + miss <= this.limit) this.extend(child, cost + miss, substitutions, missesLeft - 1)
      }
      if (edge & LAST_SIBLING) break
    }
  }

  private rewrite({ nodes, costs, size }: Beam, rewrite: Rewrite): void {
    const { lexicon, promise } = this
    const { edges } = lexicon
    const { codes } = rewrite
    for (let index = 0; index < size; index++) {
      let node = nodes[index]
      const cost = costs[index] + rewrite.cost
      if (cost + promise[edges[node] >> BEST_SHIFT] > this.limit) break
      for (let at = 0; at < codes.length && node !== NO_NODE; at++) node = lexicon.child(node, codes[at])
      if (node === NO_NODE) continue
      const score = cost + promise[edges[node] >> BEST_SHIFT]
      if (score <= this.limit) this.reach(node, cost, score)
    }
  }

  private reach(node: number, cost: number, score: number): void {
    // A slot left over from an earlier step is harmless: it is checked against this step's nodes.
    let index = this.slots[node & SLOT_MASK]
    if (index < this.reached && this.reachedNodes[index] === node) {
      if (cost >= this.reachedCosts[index]) return
    } else {
      if (this.reached === MAX_REACHED) return
      index = this.slots[node & SLOT_MASK] = this.reached++
      this.reachedNodes[index] = node
    }
    this.reachedCosts[index] = cost
    this.order[index] = (score << INDEX_BITS) | index
    if (score + BEAM.spread < this.limit) this.limit = score + BEAM.spread
  }

  private keepBest(step: Step): void {
    const { reachedNodes, reachedCosts, limit } = this
    const order = this.order.subarray(0, this.reached).sort()
    const most = Math.min(BEAM.width, order.length)
    let size = 0
    for (; size < most && order[size] >> INDEX_BITS <= limit; size++) {
      const index = order[size] & (MAX_REACHED - 1)
      step.nodes[size] = reachedNodes[index]
      step.costs[size] = reachedCosts[index]
    }
    step.size = size
  }
}

function newStep(): Step {
  return { nodes: new Int32Array(BEAM.width), costs: new Int32Array(BEAM.width), size: 0, letter: '', touch: null }
}
