import type { Lang } from '../language'
import { Kind, NO_NODE } from '../lexicon/format'
import { affixedCost } from './affixes'
import { hasCapital } from './casing'
import type { TypedWord } from './deliberate'
import { WEIGHTS } from './weights'
import type { WordContext } from './WordContext'

/** The score of a word that no list has, from the cost of its letters in one of the file's letter tables. */
interface Novelty {
  table: number
  /** The score is `base`, plus `lettersShare` of the letters' cost and `perLetter` for each, and at least `least`. */
  base: number
  lettersShare: number
  perLetter: number
  least: number
}

/** English names and coinages; Islamic terms, Muslim names and romanised chat; rare Arabic words. */
const NOVELTY = {
  en: { table: 0, base: 102, lettersShare: 0.38, perLetter: -0.5, least: 157 },
  romanised: { table: 1, base: 67, lettersShare: 0.54, perLetter: 0, least: 123 },
  ar: { table: 0, base: 90, lettersShare: 0.17, perLetter: 6.5, least: 136 },
}

/** Added to the typed word's cost: if public text has it, if it is doubtful there, and if it has an affix. */
export const ADDED: Record<Lang, { attested: number; doubtful: number; affixed: number }> = {
  en: { attested: 29, doubtful: 31, affixed: 12 },
  ar: { attested: -2, doubtful: 65, affixed: 10 },
}
/** Added to the commonest word that it begins: people shorten words (tomorr), and those must not become others. */
const CUT_OFF = 70

/** Taken off for a capital at a sentence start, which may be a name's, and for what the words before show. */
const CAUTION = {
  capital: 10,
  /** In place of that for a short word, as nearly every short name is one slip from a common word. */
  shortCapital: 24,
  /** Dialect has no fixed spelling, and many of its words are in no list. */
  dialect: 25,
  maybeDialect: 18,
  /** After one romanised word, for another; after two, for anything, as the sentence is not in English. */
  romanisedWord: 36,
  romanisedSentence: 43,
}
const SHORT_NAME = 5

/** The score of the typed letters being just what the user means, to set against a fix's. */
export function scoreAsTyped({ typed, key, word }: TypedWord, context: WordContext): number {
  const { lexicon, backoff, register } = context
  const { lang } = lexicon
  const weight = WEIGHTS[lang].context
  const added = ADDED[lang]
  const isDoubtful = lexicon.kind(word) === Kind.Doubtful
  const start = lexicon.walk(key)
  const asNovel = ({ table, base, lettersShare, perLetter, least }: Novelty) =>
    weight * backoff + Math.max(least, base + lettersShare * lexicon.noveltyCost(key, table) + perLetter * key.length)

  const score = Math.min(
    // In English, doubtful words include many names. In Arabic they are all misspelled.
    isDoubtful && lang === 'ar' ? Infinity : asNovel(NOVELTY[lang]),
    word === NO_NODE ? Infinity : weight * context.packedCost(word) + (isDoubtful ? added.doubtful : added.attested),
    isDoubtful ? Infinity : weight * (backoff + affixedCost(key, lexicon)) + added.affixed,
    start === NO_NODE ? Infinity : weight * (backoff + lexicon.bestCost(start)) + CUT_OFF,
  )
  if (lang === 'ar') {
    if (register.dialect > 0) return score - CAUTION.dialect
    return context.mayBeDialect || context.opensSentence ? score - CAUTION.maybeDialect : score
  }
  const asRomanised = asNovel(NOVELTY.romanised) - (register.foreign > 0 ? CAUTION.romanisedWord : 0)
  const capital = key.length <= SHORT_NAME ? CAUTION.shortCapital : CAUTION.capital
  const caution = (hasCapital(typed) ? capital : 0) + (register.foreign > 1 ? CAUTION.romanisedSentence : 0)
  return Math.min(score, asRomanised) - caution
}
