import { Casing, Kind, toProbability } from '../lexicon/format'
import { twinKey } from '../lexicon/wordKey'
import { affixedCost } from './affixes'
import type { Candidate } from './candidates'
import { hasCapital, isAllCapitals } from './casing'
import { WEIGHTS } from './weights'
import type { WordContext } from './WordContext'

export const V = {
  dialect: 25,
  dialectRep: 25,
  replace: 10,
  roman: -15,
  noveltyScale: 0.8,
  floor: 150,
  commonTwin: 90,
  capital: 10,
}

const TRIPLED = /(.)\1\1/
const DIVINE_NAME = /لله(م|ي)?$|^الله/

/** A word as the user typed it, and what the dictionary makes of it. */
export interface TypedWord {
  typed: string
  key: string
  /** NO_NODE if the dictionary lacks it. */
  word: number
  before: string
}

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
  if (fixes.length === 0 || context.memory.has(key) || isDeliberate(typedWord, context)) return KEEP
  if (kind === Kind.Blocked || kind > Kind.Standard) return KEEP

  const weights = WEIGHTS[lexicon.lang]
  const [best] = fixes
  const isTwin = areTwins(key, best.key)
  const caution = cautionOf(isTwin, context)
  if (DIVINE_NAME.test(best.key) || isStretched(key, best) || isOwnSpelling(key, best, context)) return KEEP

  if (kind === Kind.Standard && (hasCapital(typed) || lexicon.casing(word) === Casing.Lower || key.length > 4)) {
    const lead = weights.context * context.cost(key, word) - best.score + best.slipCost
    const isOnlyInTheory =
      isTwin && best.key.includes("'") && lexicon.cost(word) >= V.commonTwin && lead >= weights.twinLead + caution
    return isOnlyInTheory ? { fix: best, isSlip: true } : KEEP
  }

  const typedScore = scoreAsTyped(typedWord, context) - caution - (hasCapital(typed) ? V.capital : 0)
  const total = fixes.reduce(
    (sum, { score }) => sum + toProbability(score - best.score),
    toProbability(typedScore - best.score),
  )
  const isSure = 1 / total >= weights.confidence && !isName(typedWord, best, context)
  return { fix: isSure ? best : null, isSlip: best.score < typedScore && !isName(typedWord, best, context) }
}

/** Vowel marks, letters from a long press and the divine name are never accidents. */
function isDeliberate({ typed, key }: TypedWord, { lexicon }: WordContext): boolean {
  return typed.length !== key.length || DIVINE_NAME.test(key) || lexicon.codesOf(key).includes(0)
}

/** Three of a letter are for emphasis, unless an English word has two of it there and more letters after (happpy). */
function isStretched(key: string, fix: Candidate): boolean {
  return TRIPLED.test(key) && (TRIPLED.test(fix.key) || key.replace(/([a-z])\1\1(?!\1|$)/, '$1$1') !== fix.key)
}

/** Whether the typed word is one more way to romanise a protected one, as tayamum is of tayammum. */
function isOwnSpelling(key: string, { key: listed, words }: Candidate, { lexicon }: WordContext): boolean {
  const isProtected = lexicon.lang === 'en' && words.length === 1 && lexicon.kind(words[0]) >= Kind.Protected
  return isProtected && romanisedShape(key) === romanisedShape(listed)
}

/** A word without what romanisations differ in: which vowels, doubling, h, a last vowel, and some pairs of consonants. */
function romanisedShape(key: string): string {
  return key
    .replace(/['h]/g, '')
    .replace(/[aeiouy]+/g, 'a')
    .replace(/[qcvtz]/g, (letter) => 'kswdd'['qcvtz'.indexOf(letter)])
    .replace(/(.)\1+/g, '$1')
    .replace(/a$/, '')
}

/** A capital in the middle of a sentence marks a name, unless the whole sentence is in capitals or it is the word I. */
function isName({ typed, key, before }: TypedWord, fix: Candidate, context: WordContext): boolean {
  if (!hasCapital(typed) || context.opensSentence) return false
  if (fix.key.startsWith("i'") && areTwins(key, fix.key) && !isAllCapitals(typed)) return false
  return !(isAllCapitals(typed) && /[A-Z]{2}\W*$/.test(before.slice(-8)))
}

/** Whether two spellings differ only in hamza, ة, ى or apostrophes. */
function areTwins(key: string, other: string): boolean {
  return twinKey(key) === twinKey(other)
}

/** The score of the typed letters being just what the user means, to set against a fix's. */
function scoreAsTyped({ key, word }: TypedWord, context: WordContext): number {
  const { lexicon } = context
  const weights = WEIGHTS[lexicon.lang]
  const kind = lexicon.kind(word)
  const letters = Math.min(
    lexicon.noveltyCost(key, 0),
    lexicon.lang === 'en' ? lexicon.noveltyCost(key, 1) + V.roman : Infinity,
  )
  const novel = weights.novel + weights.context * (context.backoff + Math.max(V.floor, 50 + V.noveltyScale * letters))
  const seen =
    kind === Kind.None
      ? Infinity
      : weights.context * context.packedCost(word) + (kind === Kind.Doubtful ? weights.doubtful : weights.attested)
  const affixed = kind === Kind.Doubtful ? Infinity : weights.context * (context.backoff + affixedCost(key, lexicon))
  return Math.min(novel, seen, affixed)
}

/** Dialect has no fixed spelling, and many of its words are in no list, so a sentence in dialect is corrected less. */
function cautionOf(isTwin: boolean, { lexicon, previous }: WordContext): number {
  if (lexicon.lang !== 'ar') return 0
  const isDialect = previous.some((key) => {
    const kind = lexicon.kind(lexicon.find(key))
    return kind === Kind.Informal || kind === Kind.None
  })
  if (isTwin) return isDialect ? V.dialect : 0
  return V.replace + (isDialect ? V.dialectRep : 0)
}
