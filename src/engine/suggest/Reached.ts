/** How far behind the best a reading may be, and still be carried to the next key. */
const SPREAD = 130

const INDEX_BITS = 9
const CAPACITY = 1 << INDEX_BITS
const SLOT_MASK = 4095
/** More than a key's scores can span. */
const SCORE_RANGE = 512

/** The beginnings of words that some typed letters may stand for, most promising first, each with its slips' cost. */
export interface Beam {
  nodes: Int32Array
  costs: Int32Array
  size: number
}

/** Collects the nodes reached by one key, and keeps track of the score that could still make the next beam. */
export class Reached {
  limit = 0
  private readonly nodes = new Int32Array(CAPACITY)
  private readonly costs = new Int32Array(CAPACITY)
  /** Each node's score above its index, so that sorting these sorts the nodes. */
  private readonly order = new Int32Array(CAPACITY)
  /** Finds a node's index. A slot left over from an earlier key is harmless, as it is checked against `nodes`. */
  private readonly slots = new Int16Array(SLOT_MASK + 1)
  /** How many nodes have each score, counted down from `ceiling`, and how many are within the limit. */
  private readonly tally = new Int16Array(SCORE_RANGE)
  private ceiling = 0
  private within = 0
  private size = 0

  /** `width` is the most readings that are carried to the next key. */
  constructor(readonly width: number) {}

  /** Starts a key, given a score that is sure to be reached. */
  reset(sureScore: number): void {
    this.ceiling = this.limit = sureScore + SPREAD
    this.within = this.size = 0
    this.tally.fill(0)
  }

  add(node: number, cost: number, score: number): void {
    let { limit, within } = this
    if (score > limit) return
    const { tally, ceiling, order } = this
    let index = this.slots[node & SLOT_MASK]
    if (index < this.size && this.nodes[index] === node) {
      const oldScore = order[index] >> INDEX_BITS
      if (score >= oldScore) return
      tally[ceiling - oldScore]--
      if (oldScore > limit) within++
    } else {
      if (this.size === CAPACITY) return
      index = this.slots[node & SLOT_MASK] = this.size++
      this.nodes[index] = node
      within++
    }
    this.costs[index] = cost
    order[index] = (score << INDEX_BITS) | index
    tally[ceiling - score]++

    while (limit > score && (limit > score + SPREAD || within - tally[ceiling - limit] >= this.width)) {
      within -= tally[ceiling - limit--]
    }
    this.limit = limit
    this.within = within
  }

  copyBest(beam: Beam): void {
    const { nodes, costs } = this
    const order = this.order.subarray(0, this.size).sort()
    beam.size = Math.min(this.width, this.within, this.size)
    for (let place = 0; place < beam.size; place++) {
      const index = order[place] & (CAPACITY - 1)
      beam.nodes[place] = nodes[index]
      beam.costs[place] = costs[index]
    }
  }
}
