import type { Lang } from '../language'

/** Costs are in tenths of a nat: 23 makes something ten times less likely. */
export interface Weights {
  /** A letter typed for the one on the next key, where the touch's position is not known. */
  nextKey: number
  vowelForVowel: number
  soundAlike: number
  /** One hamza seat for another, ه for ة, ي for ى, or a missing accent or apostrophe. */
  looseSpelling: number
  otherLetter: number
  missedLetter: number
  missedVowel: number
  missedDouble: number
  extraLetter: number
  extraSilent: number
  /** An extra letter whose key is beside that of the letter before or after it. */
  extraNextKey: number
  extraDouble: number
  swap: number
  /** A group of letters for another that sounds the same, such as f for ph. */
  respelling: number
  /** Added to any slip on a word's first letter, which people seldom get wrong. */
  firstLetter: number
  missedSpace: number
  /** Added to that for a pair that the model has never seen: in English, it is more likely a compound word. */
  unseenPair: number

  /** What a word's cost in context counts for against a slip's. Below 1, as rare words are misspelled more. */
  context: number
  /** Added to a word that the typed letters only begin. */
  unfinished: number
  /** Added again if those letters also hold a slip. */
  unfinishedSlip: number
  /** How much faster an unlikely word's score grows when it is also unfinished. */
  unfinishedRare: number

  /** Added to the typed word's own cost: if public text has it, if it is also doubtful there, and if nothing has it. */
  attested: number
  doubtful: number
  novel: number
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
    nextKey: 62,
    vowelForVowel: 48,
    soundAlike: 55,
    looseSpelling: 25,
    otherLetter: 68,
    missedLetter: 45,
    missedVowel: 40,
    missedDouble: 25,
    extraLetter: 66,
    extraSilent: 48,
    extraNextKey: 65,
    extraDouble: 40,
    swap: 38,
    respelling: 60,
    firstLetter: 5,
    missedSpace: 65,
    unseenPair: 100,
    context: 0.8,
    unfinished: 22,
    unfinishedSlip: 20,
    unfinishedRare: 1.4,
    attested: 10,
    doubtful: 30,
    novel: 30,
    confidence: 0.5,
    confidencePerLetter: 0.04,
    ownWords: 0.1,
    ownPairs: 0.3,
  },
  ar: {
    nextKey: 60,
    vowelForVowel: 85,
    soundAlike: 50,
    looseSpelling: 5,
    otherLetter: 100,
    missedLetter: 50,
    missedVowel: 55,
    missedDouble: 45,
    extraLetter: 80,
    extraSilent: 60,
    extraNextKey: 70,
    extraDouble: 60,
    swap: 55,
    respelling: 50,
    firstLetter: 15,
    missedSpace: 20,
    unseenPair: 0,
    context: 0.8,
    unfinished: 10,
    unfinishedSlip: 10,
    unfinishedRare: 0,
    attested: 0,
    doubtful: 40,
    novel: 0,
    confidence: 0.66,
    confidencePerLetter: 0,
    ownWords: 0.4,
    ownPairs: 0.5,
  },
}
