import { MAX_FOLLOWERS } from '@/engine/lexicon/NgramModel'
import { wordKey } from '@/engine/lexicon/wordKey'

import { followersOf, type Ngrams, START } from './sphinx'
import { addTo, isOffered, type Vocabulary } from './vocabulary'
import type { ListLine } from './wordlists'

/** Messages are short: about one word in eight opens a sentence. */
const SENTENCE_SHARE = 0.12
/** How often one of our phrases opens its sentence. */
const PHRASE_OPENS = 0.5
const HISTORY_SIZE = 2

/** Word pairs and triples with the vocabulary that they back off to. */
export class NgramBuilder {
  constructor(
    private readonly vocabulary: Vocabulary,
    readonly ngrams: Ngrams,
  ) {}

  /** Mixes in our phrases, each as if it made up its tier's share of running text. */
  addPhrases(phrases: ListLine[], tierShares: number[]): void {
    const shares: Ngrams = new Map()
    for (const phrase of phrases) {
      const words = [START, ...phrase.words.map(wordKey)]
      for (let end = 1; end < words.length; end++) {
        for (let start = Math.max(0, end - 2); start < end; start++) {
          const share = tierShares[phrase.tier] * (start === 0 ? PHRASE_OPENS : 1)
          addTo(followersOf(shares, words.slice(start, end).join(' ')), words[end], share)
        }
      }
    }
    this.mixIn(shares)
  }

  /** Mixes in pairs and triples by their shares of running text. */
  mixIn(shares: Ngrams): void {
    // A triple builds on its pair, so pairs go first.
    for (const history of [...shares.keys()].sort((a, b) => Number(isLong(a)) - Number(isLong(b)))) {
      const added = followersOf(shares, history)
      const base = this.shareOf(history)
      const total = [...added.values()].reduce((sum, share) => sum + share, base)
      const followers = followersOf(this.ngrams, history)
      for (const word of added.keys()) followers.set(word, this.probability(history, word))
      for (const [word, probability] of followers) {
        followers.set(word, (base * probability + (added.get(word) ?? 0)) / total)
      }
    }
  }

  /** Keeps the entries that backing off would get most wrong, weighted by how often they are needed. */
  prune(pairCount: number, tripleCount: number): void {
    this.keepBest(false, pairCount)
    this.keepBest(true, tripleCount)
  }

  /** The factor on the shorter history's probabilities that makes this history's add up to one. */
  backoff(history: string): number {
    let left = 1
    let leftInShorter = 1
    for (const [word, probability] of followersOf(this.ngrams, history)) {
      left -= probability
      leftInShorter -= this.probability(shorten(history), word)
    }
    return Math.max(left, 0.02) / Math.max(leftInShorter, 0.02)
  }

  private keepBest(long: boolean, count: number): void {
    const scored: { history: string; word: string; probability: number; gain: number }[] = []
    for (const [history, followers] of this.ngrams) {
      if (isLong(history) !== long) continue
      const share = this.isReachable(history) ? this.shareOf(history) : 0
      for (const [word, probability] of share > 0 ? followers : []) {
        if (!isOffered(this.vocabulary.get(word))) continue
        const ratio = probability / this.probability(shorten(history), word)
        scored.push({
          history,
          word,
          probability,
          gain: share * (probability * Math.log(ratio) - probability + probability / ratio),
        })
      }
      this.ngrams.delete(history)
    }
    const best = scored.sort((a, b) => b.gain - a.gain).slice(0, count)
    // A history takes the room of two followers, so its followers must gain enough to pay for that too.
    const leastGain = best.length < scored.length ? best[count - 1].gain : 0
    const surplus = new Map<string, number>()
    for (const { history, gain } of best) addTo(surplus, history, gain - leastGain)
    for (const { history, word, probability } of best) {
      if (Number(surplus.get(history)) < HISTORY_SIZE * leastGain) continue
      const followers = followersOf(this.ngrams, history)
      if (followers.size < MAX_FOLLOWERS) followers.set(word, probability)
    }
  }

  /** A triple is found through the pair that it starts with. */
  private isReachable(history: string): boolean {
    const [first, second] = history.split(' ')
    return second === undefined || this.ngrams.get(first)?.has(second) === true
  }

  private shareOf(history: string): number {
    const [first, second] = history.split(' ')
    const share = first === START ? SENTENCE_SHARE : this.probability('', first)
    return second === undefined ? share : share * this.probability(first, second)
  }

  private probability(history: string, word: string): number {
    if (history === '') return this.vocabulary.get(word)?.probability ?? 0
    return this.ngrams.get(history)?.get(word) ?? this.probability(shorten(history), word)
  }
}

function isLong(history: string): boolean {
  return history.includes(' ')
}

function shorten(history: string): string {
  return history.split(' ')[1] ?? ''
}
