import { NO_NODE, type Sections } from './format'
import { lowerBound } from './lookup'

/** The words seen after some history, as a range of `followers`, and what any other word costs extra. */
export interface History {
  start: number
  end: number
  backoff: number
}

export const FOLLOWER_SHIFT = 8
export const FOLLOWER_COST_MASK = 0xff
/** Backing off can make a word likelier, so the stored cost is raised by this to keep it positive. */
export const BACKOFF_BIAS = 32
export const MAX_FOLLOWERS = 4000

const UNSEEN: History = { start: 0, end: 0, backoff: 0 }

/** Word pairs and triples, as a backed-off language model over the trie's nodes. */
export class NgramModel {
  readonly followers: Int32Array

  constructor(private readonly sections: Sections) {
    this.followers = sections.followers
  }

  afterOne(previous: number): History {
    return previous === NO_NODE ? UNSEEN : this.history(previous)
  }

  afterTwo(first: number, second: number): History {
    const place = this.placeOf(this.afterOne(first), second)
    return place < 0 ? UNSEEN : this.history(this.sections.nodes.length + place)
  }

  /** The cost of a word after a history, given its cost after the next shorter one. */
  cost(history: History, word: number, shorterCost: number): number {
    const place = this.placeOf(history, word)
    return place < 0 ? history.backoff + shorterCost : this.followers[place] & FOLLOWER_COST_MASK
  }

  hasSeen(history: History, word: number): boolean {
    return this.placeOf(history, word) >= 0
  }

  /** The first place among a history's followers whose node is `node` or later. */
  seek(history: History, node: number): number {
    return lowerBound(this.followers, node << FOLLOWER_SHIFT, history.start, history.end)
  }

  private placeOf(history: History, word: number): number {
    const place = this.seek(history, word)
    return place < history.end && this.followers[place] >> FOLLOWER_SHIFT === word ? place : -1
  }

  private history(key: number): History {
    const { historyKeys, histories } = this.sections
    const index = lowerBound(historyKeys, key)
    if (historyKeys[index] !== key) return UNSEEN
    const start = histories[index] >>> FOLLOWER_SHIFT
    return {
      start,
      end: Math.min(histories[index + 1] >>> FOLLOWER_SHIFT, start + MAX_FOLLOWERS),
      backoff: (histories[index] & FOLLOWER_COST_MASK) - BACKOFF_BIAS,
    }
  }
}
