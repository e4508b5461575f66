import type { LearnedPair } from './types'

const LIMIT = 10_000

/** The words kept at least twice after one word. */
export interface Followers {
  pairs: Map<string, LearnedPair>
  total: number
}

/** The user's word pairs. When it is full, those unused for longest make way. */
export class PairTable {
  /** From the least recently used. */
  private readonly pairs = new Set<LearnedPair>()
  private readonly byFirst = new Map<string, Followers>()

  constructor(pairs: LearnedPair[] = []) {
    for (const pair of [...pairs].sort((a, b) => a.lastUsed - b.lastUsed)) this.put(pair)
  }

  after(first: string): Readonly<Followers> | undefined {
    return this.byFirst.get(first)
  }

  get(first: string, second: string): LearnedPair | undefined {
    return this.byFirst.get(first)?.pairs.get(second)
  }

  all(): LearnedPair[] {
    return [...this.pairs]
  }

  /** Adds a pair, or replaces the one with its words. */
  put(pair: LearnedPair): void {
    this.remove(this.get(pair.first, pair.second))
    const followers = this.byFirst.get(pair.first) ?? { pairs: new Map<string, LearnedPair>(), total: 0 }
    this.byFirst.set(pair.first, followers)
    followers.pairs.set(pair.second, pair)
    followers.total += pair.count
    this.pairs.add(pair)
    if (this.pairs.size > LIMIT) this.remove(this.pairs.values().next().value)
  }

  remove(pair: LearnedPair | undefined): void {
    const followers = pair && this.byFirst.get(pair.first)
    if (!followers || !this.pairs.delete(pair)) return
    followers.pairs.delete(pair.second)
    followers.total -= pair.count
    if (followers.pairs.size === 0) this.byFirst.delete(pair.first)
  }

  removeWord(key: string): void {
    for (const pair of this.pairs) if (pair.first === key || pair.second === key) this.remove(pair)
  }
}
