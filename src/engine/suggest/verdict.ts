import { Casing, Kind, toProbability } from '../lexicon/format'
import { twinKey } from '../lexicon/wordKey'
import { scoreAsTyped } from './asTyped'
import type { Candidate } from './candidates'
import { hasCapital } from './casing'
import { isDeliberate, isNearMiss, makesDivineName, type TypedWord } from './deliberate'
import { WEIGHTS } from './weights'
import type { WordContext } from './WordContext'

/** A word that is this rare becomes its contraction (cant, can't) where that is this much likelier. */
const CONTRACTION = { wordCost: 90, lead: 45 }
/** From this cost on, a word this short, or a name or abbreviation this short (tue), is more often hit than meant. */
const OBSCURE = { cost: 120, wordLength: 2, nameLength: 4 }
const ONE_LETTER_WORD = /^[ai]$/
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
  const { key, word } = typedWord
  const { lexicon } = context
  const kind = lexicon.kind(word)
  const [best] = fixes
  if (!best || kind === Kind.Blocked || kind > Kind.Standard || context.memory.has(key)) return KEEP
  if (kind === Kind.Standard && !isBarelyAWord(typedWord, best, context)) {
    const lacksApostrophe = isContractionOf(typedWord, best, context) && !isDeliberate(typedWord, best, context)
    return lacksApostrophe ? { fix: best, isSlip: true } : KEEP
  }
  // The model has seen a doubtful word only in a verse or a du'a.
  const isQuoted = kind === Kind.Doubtful && lexicon.ngrams.hasSeen(context.afterOne, word)
  if (isQuoted || isDeliberate(typedWord, best, context)) return KEEP

  const typedScore = scoreAsTyped(typedWord, context)
  const odds = (score: number) => toProbability(score - best.score)
  const share = 1 / fixes.reduce((sum, { score }) => sum + odds(score), odds(typedScore))
  const { confidence, confidencePerLetter } = WEIGHTS[lexicon.lang]
  const isSure = share >= Math.min(MAX_CONFIDENCE, confidence + confidencePerLetter * (key.length - USUAL_LENGTH))
  return { fix: isSure && !makesDivineName(typedWord, best, lexicon) ? best : null, isSlip: best.score < typedScore }
}

/** Dictionaries also list obscure abbreviations and each letter of the alphabet. Only the touches can overrule those. */
function isBarelyAWord(typedWord: TypedWord, fix: Candidate, { lexicon }: WordContext): boolean {
  const { typed, key, word } = typedWord
  if (lexicon.lang !== 'en' || hasCapital(typed) || !isNearMiss(typedWord, fix)) return false
  if (key.length === 1) return !ONE_LETTER_WORD.test(key) && ONE_LETTER_WORD.test(fix.key)
  const longest = lexicon.casing(word) === Casing.Lower ? OBSCURE.wordLength : OBSCURE.nameLength
  return key.length <= longest && lexicon.cost(word) >= OBSCURE.cost
}

function isContractionOf({ key, word }: TypedWord, fix: Candidate, context: WordContext): boolean {
  if (!fix.key.includes("'") || twinKey(fix.key) !== key || context.lexicon.cost(word) < CONTRACTION.wordCost)
    return false
  return context.cost(key, word) - context.cost(fix.key, fix.words[0]) >= CONTRACTION.lead
}
