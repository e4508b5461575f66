import type { Lang } from '../language'
import type { PathPoint, Point } from '../layout/letterRows'

export interface WordQuery {
  lang: Lang
  /** Letters, marks and inner apostrophes exactly as typed; empty to ask for the next word. */
  typed: string
  /** Where each UTF-16 unit of `typed` was touched. Entries may be null or missing. */
  touches: readonly (Point | null)[]
  /** The text just before the word: a sentence or so, empty at the start of the field. */
  before: string
  /** With false, no suggestion or correction gains an Islamic capital. */
  islamicCapitals: boolean
}

export interface Ranking {
  /** Up to five distinct suggestions, best first, in the case to insert. Never exactly `typed`. */
  words: string[]
  /** What a separator should put in place of `typed`, which is then `words[0]`; null leaves it alone. */
  correction: string | null
  /** `slip` is an unknown word so near a common one that it is not learned unless the user insists. */
  standing: 'known' | 'unknown' | 'slip'
}

/** What the editor needs from the dictionaries. A language that is not loaded has no suggestions. */
export interface WordSource {
  /**
   * Decides everything that depends on the word itself: known, protected, learned, stretched, vowelled and
   * capitalised words are left alone here. Links, digits and pasted text are the caller's concern.
   */
  rank(query: WordQuery): Ranking
  isKnown(word: string): boolean
  /** An Arabic word with another hamza, if the word after it clearly calls for that (إنا before لله), or null. */
  hamzaBefore(word: string, next: string): string | null
  /** The word with its Islamic capital (`allah's` gives `Allah's`), or null if it is due none. */
  islamicCapital(word: string): string | null
  /** The Arabic for one to four Latin words, whatever their case and usual spelling, or null. */
  transliterate(latin: string): string | null
}

export interface SwipeQuery extends Pick<WordQuery, 'lang' | 'before' | 'islamicCapitals'> {
  path: readonly PathPoint[]
}

export interface SwipeSource {
  /** Up to four distinct readings of a swipe, best first. */
  read(query: SwipeQuery): string[]
}
