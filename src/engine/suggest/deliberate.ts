import { Kind } from '../lexicon/format'
import type { Lexicon } from '../lexicon/Lexicon'
import { twinKey } from '../lexicon/wordKey'
import { affixedCost } from './affixes'
import type { Candidate } from './candidates'
import { hasCapital, isAllCapitals } from './casing'
import type { WordContext } from './WordContext'

const TRIPLED = /(.)\1\1/
const ONE_PRESS_TOO_MANY = /([a-z])\1\1(?!\1|$)/
export const DIVINE_NAME = /لله[مي]?( |$)/

/** A word as the user typed it, and what the dictionary makes of it. */
export interface TypedWord {
  typed: string
  key: string
  /** NO_NODE if the dictionary lacks it. */
  word: number
  before: string
}

/** Whether a word shows, by its form alone, that it is meant as typed, however likely its best fix may be. */
export function isDeliberate(typedWord: TypedWord, fix: Candidate, context: WordContext): boolean {
  const { typed, key } = typedWord
  const { lexicon } = context
  const hasVowelMarks = typed.length !== key.length
  const hasLongPressedLetter = lexicon.codesOf(key).includes(0)
  return (
    hasVowelMarks ||
    hasLongPressedLetter ||
    DIVINE_NAME.test(key) ||
    isStretched(key, fix) ||
    isName(typedWord, fix, context) ||
    (lexicon.lang === 'en' && (isPossessive(key, context) || isOwnRomanisation(key, fix, lexicon)))
  )
}

/** Three of a letter are for emphasis, unless an English word has two of it there and more letters after (happpy). */
function isStretched(key: string, fix: Candidate): boolean {
  return TRIPLED.test(key) && key.replace(ONE_PRESS_TOO_MANY, '$1$1') !== fix.key
}

/** A capital in the middle of a sentence marks a name, unless the sentence is in capitals or it is the I of I'm. */
function isName({ typed, key, before }: TypedWord, fix: Candidate, context: WordContext): boolean {
  if (!hasCapital(typed) || context.opensSentence) return false
  if (isAllCapitals(typed)) return !/[A-Z]{2}\W*$/.test(before.slice(-8))
  return !(fix.key.startsWith("i'") && twinKey(fix.key) === key)
}

function isPossessive(key: string, { lexicon, memory }: WordContext): boolean {
  return key.endsWith("'s") && (affixedCost(key, lexicon) < Infinity || memory.has(key.slice(0, -2)))
}

/** Whether the typed word is one more way to romanise a protected one, as tayamum is of tayammum. */
function isOwnRomanisation(key: string, fix: Candidate, lexicon: Lexicon): boolean {
  const isProtected = fix.words.length === 1 && lexicon.kind(fix.words[0]) >= Kind.Protected
  return isProtected && romanisedShape(key) === romanisedShape(fix.key)
}

const ROMANISED_ALIKE: Record<string, string> = { q: 'k', c: 's', v: 'w', t: 'd', z: 'd' }

/** A word without what romanisations differ in: which vowels, doubling, h, a last vowel, and some pairs of consonants. */
function romanisedShape(key: string): string {
  return key
    .replace(/['h]/g, '')
    .replace(/[aeiouy]+/g, 'a')
    .replace(/[qcvtz]/g, (letter) => ROMANISED_ALIKE[letter])
    .replace(/(.)\1+/g, '$1')
    .replace(/a$/, '')
}
