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
  extraVowel: number
  /** An extra letter whose key is beside that of the letter before or after it. */
  extraNextKey: number
  extraDouble: number
  swap: number
  /** A group of letters for another that sounds the same, such as f for ph. */
  respelling: number
  /** Added to any slip on a word's first letter, which people seldom get wrong. */
  firstLetter: number
  missedSpace: number

  /** What a word's cost in context counts for against a slip's. Below 1, as rare words are misspelled more. */
  context: number
  /** Added to a word that the typed letters only begin. */
  unfinished: number
  /** Added again if those letters also hold a slip. */
  unfinishedSlip: number

  /** Added to the typed word's own cost: if public text has it, if it is also doubtful there, and if nothing has it. */
  attested: number
  doubtful: number
  novel: number
  /** A fix is made only if it has this share of the probability, among all fixes and the typed word. */
  confidence: number
  /** How much likelier a twin spelling must be to replace a dictionary word. */
  twinLead: number

  /** The most that the user's own words, and pairs, count for in a word's probability. */
  ownWords: number
  ownPairs: number
}

export const WEIGHTS: Record<Lang, Weights> = {
  en: {
    nextKey: 55,
    vowelForVowel: 55,
    soundAlike: 55,
    looseSpelling: 10,
    otherLetter: 85,
    missedLetter: 45,
    missedVowel: 40,
    missedDouble: 25,
    extraLetter: 75,
    extraVowel: 65,
    extraNextKey: 62,
    extraDouble: 42,
    swap: 45,
    respelling: 55,
    firstLetter: 15,
    missedSpace: 50,
    context: 0.8,
    unfinished: 15,
    unfinishedSlip: 20,
    attested: 10,
    doubtful: 30,
    novel: 30,
    confidence: 0.55,
    twinLead: 40,
    ownWords: 0.1,
    ownPairs: 0.3,
  },
  ar: {
    nextKey: 60,
    vowelForVowel: 75,
    soundAlike: 55,
    looseSpelling: 15,
    otherLetter: 90,
    missedLetter: 58,
    missedVowel: 50,
    missedDouble: 45,
    extraLetter: 80,
    extraVowel: 62,
    extraNextKey: 70,
    extraDouble: 50,
    swap: 55,
    respelling: 50,
    firstLetter: 10,
    missedSpace: 40,
    context: 0.8,
    unfinished: 10,
    unfinishedSlip: 10,
    attested: 0,
    doubtful: 20,
    novel: 0,
    confidence: 0.7,
    twinLead: 35,
    ownWords: 0.4,
    ownPairs: 0.5,
  },
}
