import type { Lang } from '../language'

/** A word outside the dictionaries that the user has kept at least twice. Times are Unix milliseconds. */
export interface LearnedWord {
  word: string
  lang: Lang
  count: number
  lastUsed: number
}

/** Two words kept one after the other at least twice. An empty `first` counts the uses of a dictionary word. */
export interface LearnedPair {
  first: string
  second: string
  count: number
  lastUsed: number
}

export interface LearnedData {
  words: LearnedWord[]
  pairs: LearnedPair[]
  /** Short, unordered hashes of the words and pairs seen once, which are never stored in readable form. */
  seenOnce: number[]
}

export interface KeptWord {
  word: string
  lang: Lang
  /** The text just before the word. */
  before: string
  /** False for a word that the dictionaries know: only its use and its pair are counted. */
  isNew: boolean
  time: number
}

/** What the keyboard has learned from its user, bounded in size. Words are matched whatever their case. */
export interface TypingMemory {
  /** Counts a word. Calling the result takes that back, for a word that is then deleted. */
  record(kept: KeptWord): () => void
  /** Whether this is a learned word. */
  has(word: string): boolean
  /** Removes a word, with its pairs and any trace of a single use. */
  forget(word: string): void
  forgetAll(): void
  toData(): LearnedData
  /** Replaces everything learned. */
  load(data: LearnedData): void
  /** Grows with every change, so that a store can tell when to save. */
  readonly revision: number
}
