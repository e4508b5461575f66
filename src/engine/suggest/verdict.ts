import { Casing, Kind, toProbability } from '../lexicon/format'
import { twinKey } from '../lexicon/wordKey'
import { affixedCost } from './affixes'
import type { Candidate } from './candidates'
import { hasCapital } from './casing'
import { DIVINE_NAME, isDeliberate, type TypedWord } from './deliberate'
import { WEIGHTS } from './weights'
import type { WordContext } from './WordContext'

/** The cost of a word that no list has, from that of its letters. It is never less than a very rare word's. */
export const NOVEL = { base: 50, perLetterCost: 0.8, least: 150 }
/** English has a second letter table, for Islamic terms and Muslim names, which our users type more than most. */
export const ROMANISED = { table: 1, favour: 15 }
/** Taken off the typed word's score: for a capital at a sentence start, which may be a name's, and in dialect. */
export const CAUTION = { capital: 10, dialect: 25 }
/** A word that is this rare becomes its contraction (cant, can't) where that is this much likelier. */
const CONTRACTION = { wordCost: 90, lead: 45 }
/** A name or an abbreviation this short, typed in lower case, is no dictionary word (te, dix). */
const SHORT_NAME = 4
/** The length at which a fix needs just the plain confidence, and the most that any needs. */
const USUAL_LENGTH = 5
const MAX_CONFIDENCE = 0.8

export interface Verdict {
  /** What a separator should apply. */
  fix: Candidate | null
  /** Whether some other word is likelier than the typed one, even if it is left alone. */
  isSlip: boolean
}

const KEEP: Verdict = { fix: null, isSlip: false }

/** Decides whether a finished word is replaced. `fixes` are the other words that it may be, best first. */
export function judge(typedWord: TypedWord, fixes: Candidate[], context: WordContext): Verdict {
  const { typed, key, word } = typedWord
  const { lexicon } = context
  const kind = lexicon.kind(word)
  const [best] = fixes
  if (!best || kind === Kind.Blocked || kind > Kind.Standard || context.memory.has(key)) return KEEP
  if (
    kind === Kind.Standard &&
    (lexicon.casing(word) === Casing.Lower || hasCapital(typed) || key.length > SHORT_NAME)
  ) {
    const lacksApostrophe = isContractionOf(typedWord, best, context) && !isDeliberate(typedWord, best, context)
    return lacksApostrophe ? { fix: best, isSlip: true } : KEEP
  }
  if (isDeliberate(typedWord, best, context)) return KEEP

  const typedScore = scoreAsTyped(typedWord, context) - caution(typed, context)
  const odds = (score: number) => toProbability(score - best.score)
  const share = 1 / fixes.reduce((sum, { score }) => sum + odds(score), odds(typedScore))
  const { confidence, confidencePerLetter } = WEIGHTS[lexicon.lang]
  const isSure = share >= Math.min(MAX_CONFIDENCE, confidence + confidencePerLetter * (key.length - USUAL_LENGTH))
  return { fix: isSure && !DIVINE_NAME.test(best.key) ? best : null, isSlip: best.score < typedScore }
}

function isContractionOf({ key, word }: TypedWord, fix: Candidate, context: WordContext): boolean {
  if (!fix.key.includes("'") || twinKey(fix.key) !== key || context.lexicon.cost(word) < CONTRACTION.wordCost)
    return false
  return context.cost(key, word) - context.cost(fix.key, fix.words[0]) >= CONTRACTION.lead
}

/** The score of the typed letters being just what the user means, to set against a fix's. */
function scoreAsTyped({ key, word }: TypedWord, context: WordContext): number {
  const { lexicon, backoff } = context
  const weights = WEIGHTS[lexicon.lang]
  const kind = lexicon.kind(word)
  const romanised = lexicon.lang === 'en' ? lexicon.noveltyCost(key, ROMANISED.table) - ROMANISED.favour : Infinity
  const letters = Math.min(lexicon.noveltyCost(key, 0), romanised)
  const novelCost = Math.max(NOVEL.least, NOVEL.base + NOVEL.perLetterCost * letters)
  const isDoubtful = kind === Kind.Doubtful
  return Math.min(
    weights.context * (backoff + novelCost) + weights.novel,
    isDoubtful ? Infinity : weights.context * (backoff + affixedCost(key, lexicon)),
    kind === Kind.None
      ? Infinity
      : weights.context * context.packedCost(word) + (isDoubtful ? weights.doubtful : weights.attested),
  )
}

/** Dialect has no fixed spelling, and many of its words are in no list, so a sentence in dialect is corrected less. */
function caution(typed: string, { lexicon, previous }: WordContext): number {
  if (lexicon.lang === 'en') return hasCapital(typed) ? CAUTION.capital : 0
  const isDialect = previous.some((other) => {
    const kind = lexicon.kind(lexicon.find(other))
    return kind === Kind.Informal || kind === Kind.None
  })
  return isDialect ? CAUTION.dialect : 0
}
