import type { Point } from '../layout/letterRows'
import { Casing, Kind, NO_NODE } from '../lexicon/format'
import type { Lexicon } from '../lexicon/Lexicon'
import { twinKey } from '../lexicon/wordKey'
import { withBareAlefs } from '../text/arabic'
import { affixedCost } from './affixes'
import { differInPronoun } from './arabicAffixes'
import type { Candidate } from './candidates'
import { hasCapital, isAllCapitals } from './casing'
import { BETWEEN_KEYS } from './SlipModel'
import type { WordContext } from './WordContext'

const TRIPLED = /(.)\1\1/
/** Never an o, which is the letter that people stretch (goood, sooon). */
const ONE_PRESS_TOO_MANY = /([a-np-z])\1\1(?!\1|$)/
const DIVINE_NAME = /لله[مي]?( |$)/
/** A protected word that is commoner than this is English first, and a name second (said). */
const ENGLISH_FIRST_COST = 85
/** Strict, as a person's name that we lack is often one key from another that we have (Karem, Karen). */
const MISSED_NAME = { slipCost: 24, wordCost: 105 }
const OPENS_WITH_AL = /^[وف]?([بك]?ال|لل)/

/** A word as the user typed it, and what the dictionary makes of it. */
export interface TypedWord {
  typed: string
  key: string
  /** NO_NODE if the dictionary lacks it. */
  word: number
  before: string
  touches: readonly (Point | null)[]
}

/** Whether a word shows, by its form alone, that it is meant as typed, however likely its best fix may be. */
export function isDeliberate(typedWord: TypedWord, fix: Candidate, context: WordContext): boolean {
  const { typed, key } = typedWord
  const { lexicon } = context
  const hasVowelMarks = typed.length !== key.length
  const hasLongPressedLetter = lexicon.codesOf(key).includes(0) || key.includes('é')
  return (
    hasVowelMarks ||
    hasLongPressedLetter ||
    DIVINE_NAME.test(key) ||
    isStretched(key, fix) ||
    isName(typedWord, fix, context) ||
    (lexicon.lang === 'en'
      ? isPossessive(key, context) || hasOwnApostrophe(key, fix) || isOwnRomanisation(key, fix, lexicon)
      : isLooseDialect(key, fix, context) || dropsLastHamza(key, fix, lexicon) || isOwnPronoun(typedWord, fix))
  )
}

/** Whether the touches alone show the fix: they fell on the edges of its keys. */
export function isNearMiss({ key, touches }: TypedWord, fix: Candidate): boolean {
  const isCheap = fix.key.length === key.length && fix.slipCost < BETWEEN_KEYS
  return isCheap && touches.some(Boolean) && twinKey(fix.key) !== twinKey(key)
}

/** Whether a fix would put the divine name in place of a word. Only a non-word that just missed its keys may become it. */
export function makesDivineName(typedWord: TypedWord, fix: Candidate, lexicon: Lexicon): boolean {
  if (!DIVINE_NAME.test(fix.key)) return false
  const isWord = typedWord.word !== NO_NODE && lexicon.kind(typedWord.word) !== Kind.Attested
  return isWord || fix.words[0] === NO_NODE || !isNearMiss(typedWord, fix)
}

/** A commoner pronoun must not replace the one typed, as that changes who is meant. */
function isOwnPronoun(typedWord: TypedWord, fix: Candidate): boolean {
  return differInPronoun(typedWord.key, fix.key) && !isNearMiss(typedWord, fix)
}

/** Dialect drops the hamza of its verbs and pronouns (تاكل, وانت). What starts with ال is still a clear slip. */
function isLooseDialect(key: string, fix: Candidate, { register }: WordContext): boolean {
  return register.dialect > 0 && withBareAlefs(fix.key) === key && !OPENS_WITH_AL.test(key)
}

/** Speech drops a last hamza (العزا). A fix may add it, but not make another word. */
function dropsLastHamza(key: string, fix: Candidate, lexicon: Lexicon): boolean {
  const whole = `${key}ء`
  return key.endsWith('ا') && fix.key !== whole && lexicon.kind(lexicon.find(whole)) >= Kind.Standard
}

/** An apostrophe takes effort to type, so a fix may move or drop one but not rewrite the word around it (d'ali). */
function hasOwnApostrophe(key: string, fix: Candidate): boolean {
  return key.includes("'") && !fix.key.includes("'") && twinKey(key) !== fix.key
}

/** Three of a letter are for emphasis, unless an English word has two of it there and more letters after (happpy). */
function isStretched(key: string, fix: Candidate): boolean {
  return TRIPLED.test(key) && key.replace(ONE_PRESS_TOO_MANY, '$1$1') !== fix.key
}

/** A capital in the middle of a sentence marks a name, unless the sentence is in capitals or it is the I of I'm. */
function isName(typedWord: TypedWord, fix: Candidate, context: WordContext): boolean {
  const { typed, key, before } = typedWord
  if (!hasCapital(typed) || context.opensSentence) return false
  if (isAllCapitals(typed)) return !/[A-Z]{2}\W*$/.test(before.slice(-8))
  return !(fix.key.startsWith("i'") && twinKey(fix.key) === key) && !justMissesName(typedWord, fix, context.lexicon)
}

/** Whether the touches fell on the very edges of the keys of one of the commonest names (Mondau). */
function justMissesName(typedWord: TypedWord, fix: Candidate, lexicon: Lexicon): boolean {
  const [word] = fix.words
  const takesCapital = lexicon.casing(word) !== Casing.Lower || lexicon.kind(word) >= Kind.Protected
  const isLikely = lexicon.cost(word) <= MISSED_NAME.wordCost && fix.slipCost < MISSED_NAME.slipCost
  return takesCapital && isLikely && typedWord.word === NO_NODE && isNearMiss(typedWord, fix)
}

function isPossessive(key: string, { lexicon, memory }: WordContext): boolean {
  return key.endsWith("'s") && (affixedCost(key, lexicon) < Infinity || memory.has(key.slice(0, -2)))
}

/** Whether the typed word is one more way to romanise a protected one, as tayamum is of tayammum. */
function isOwnRomanisation(key: string, fix: Candidate, lexicon: Lexicon): boolean {
  const isProtected = fix.words.length === 1 && lexicon.kind(fix.words[0]) >= Kind.Protected
  if (!isProtected || lexicon.cost(fix.words[0]) <= ENGLISH_FIRST_COST) return false
  return romanisedShape(key) === romanisedShape(fix.key) || key.replace(JOINED_ARTICLE, '$1') === fix.key
}

/** Recitation runs the next word's article onto a last vowel: subhanallahil azeem. */
const JOINED_ARTICLE = /([aiu])(sh|[lrnstdz])$/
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
