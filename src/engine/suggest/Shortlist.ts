const NO_LIMIT = 1e6

/** The few best dictionary words offered so far, best first. */
export class Shortlist {
  readonly words: number[] = []
  readonly slipCosts: number[] = []
  readonly scores: number[] = []
  /** A word must score below this to get in. */
  limit = NO_LIMIT

  constructor(private readonly capacity: number) {}

  offer(word: number, slipCost: number, score: number): void {
    if (score >= this.limit) return
    const { words, slipCosts, scores } = this
    let place = words.indexOf(word)
    if (place >= 0 && scores[place] <= score) return
    if (place < 0) place = Math.min(words.length, this.capacity - 1)
    for (; place > 0 && scores[place - 1] > score; place--) {
      words[place] = words[place - 1]
      slipCosts[place] = slipCosts[place - 1]
      scores[place] = scores[place - 1]
    }
    words[place] = word
    slipCosts[place] = slipCost
    scores[place] = score
    if (words.length === this.capacity) this.limit = scores[this.capacity - 1]
  }
}
