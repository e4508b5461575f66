import type { Lang } from '../language'

/** Costs are in tenths of a nat: 23 makes something ten times less likely. */
export interface Weights {
  /** A letter typed for the one on the next key, where the touch's position is not known. */
  nextKey: number
  vowelForVowel: number
  soundAlike: number
  /** A plain letter for its marked form (ا for أ, ه for ة, e for é), or a missing apostrophe. */
  looseSpelling: number
  /** A marked form for the plain letter or for another of its forms: أ for ا or for إ. */
  wrongMark: number
  otherLetter: number
  missedLetter: number
  missedVowel: number
  /** A letter that is hard to hear, such as the e of completely. */
  missedSilent: number
  /** One of a doubled letter. */
  missedDouble: number
  /** Taken off two letters missed in a row, as when a syllable is swallowed. */
  missedTogether: number
  extraLetter: number
  extraSilent: number
  /** An extra letter whose key is beside that of the letter before or after it. */
  extraNextKey: number
  extraDouble: number
  swap: number
  /** Two vowels in each other's place, which is a slip of spelling (wierd) as well as of the fingers. */
  swapVowels: number
  /** A group of letters for another that sounds the same, such as f for ph. */
  respelling: number
  /** Added to any slip on a word's first letter, which people seldom get wrong. */
  firstLetter: number
  missedSpace: number
  /** Added to that for a pair that the model has never seen: in English, it is more likely a compound word. */
  unseenPair: number

  /** What a word's cost in context counts for against a slip's. Below 1, as rare words are misspelled more. */
  context: number
  /**
   * How far the words before count in a fix, against the 1 of the search. The packed model's sentence starts lean on
   * speech, and its set phrases do not hold across a comma.
   */
  trustAtOpening: number
  trustInside: number
  /** The most that they take off a fix's cost, so that no phrase outweighs a whole slip (hi teh, hi tech). */
  mostLift: number
  /** Added to a word that the typed letters only begin. */
  unfinished: number
  /** Added again if those letters also hold a slip. */
  unfinishedSlip: number
  /** How much faster an unlikely word's score grows when it is also unfinished. */
  unfinishedRare: number

  /** A fix is made only if it has this share of the probability, among all fixes and the typed word. */
  confidence: number
  /** Added to that for each letter: a long word is still understood if it is left misspelled. */
  confidencePerLetter: number

  /** The most that the user's own words, and pairs, count for in a word's probability. */
  ownWords: number
  ownPairs: number
}

export const WEIGHTS: Record<Lang, Weights> = {
  en: {
    nextKey: 55,
    vowelForVowel: 53,
    soundAlike: 50,
    looseSpelling: 25,
    wrongMark: 25,
    otherLetter: 66,
    missedLetter: 42,
    missedVowel: 39,
    missedSilent: 32,
    missedDouble: 30,
    missedTogether: 9,
    extraLetter: 63,
    extraSilent: 47,
    extraNextKey: 62,
    extraDouble: 50,
    swap: 43,
    swapVowels: 33,
    respelling: 60,
    firstLetter: 0,
    missedSpace: 64,
    unseenPair: 89,
    context: 0.8,
    trustAtOpening: 0.07,
    trustInside: 1.15,
    mostLift: 48,
    unfinished: 22,
    unfinishedSlip: 55,
    unfinishedRare: 1.4,
    confidence: 0.49,
    confidencePerLetter: 0.045,
    ownWords: 0.1,
    ownPairs: 0.3,
  },
  ar: {
    nextKey: 53,
    vowelForVowel: 92,
    soundAlike: 48,
    looseSpelling: 5,
    wrongMark: 46,
    otherLetter: 96,
    missedLetter: 55,
    missedVowel: 73,
    missedSilent: 73,
    missedDouble: 51,
    missedTogether: 0,
    extraLetter: 92,
    extraSilent: 82,
    extraNextKey: 75,
    extraDouble: 61,
    swap: 46,
    swapVowels: 46,
    respelling: 63,
    firstLetter: 11,
    missedSpace: 16,
    unseenPair: 0,
    context: 0.8,
    trustAtOpening: 0.8,
    trustInside: 1,
    mostLift: 37,
    unfinished: 15,
    unfinishedSlip: 35,
    unfinishedRare: 0.5,
    confidence: 0.68,
    confidencePerLetter: 0,
    ownWords: 0.4,
    ownPairs: 0.5,
  },
}
