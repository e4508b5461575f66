import { Casing, Kind } from '../lexicon/format'
import type { Candidate } from './candidates'
import { hasCapital } from './casing'
import { WEIGHTS } from './weights'
import type { WordContext } from './WordContext'

/**
 * How far the words before count, against the 1 of the search. The packed model's sentence starts lean on speech,
 * and its set phrases do not hold across a comma.
 */
const CONTEXT_TRUST = { opening: 0.4, inside: 1.35 }
/** Short words are mistyped, and long ones misspelled: for each letter over this many, spelling slips cost less. */
const SHORT_WORD = 5
const PER_LETTER = { sameConsonants: 5, missedLetters: 4 }
/** Slips that keep the consonants come together, so only this much of their cost counts past that of one. */
const BY_EAR = { oneSlip: 50, share: 0.8 }
/** Added to words that are seldom what a slip hides. */
const UNLIKELY = { name: 25, possessive: 20, outsideDictionary: 10 }
/** Past this cost a word is rarer in messages than in the corpora, by this share of the excess. */
const RARE = { cost: 125, extra: 0.1 }
/** Taken off a contraction typed without its apostrophe, which many people never type. */
const BARE_CONTRACTION = 45
const CONTRACTION = /^(i|.*'(t|m|d|ll|re|ve)|(it|he|she|that|what|there|here|who|where|how|let)'s)$/

/** Adds to each fix's score what only the whole word shows, which the letter-by-letter search cannot weigh. */
export function rescoreEnglish(typed: string, key: string, fixes: Candidate[], context: WordContext): void {
  const { lexicon } = context
  const trust = CONTEXT_TRUST[context.opensSentence || context.followsPause ? 'opening' : 'inside']
  const overShort = key.length - SHORT_WORD
  const consonants = consonantsOf(key)
  const isLowerCase = !hasCapital(typed)
  for (const fix of fixes) {
    const [word] = fix.words
    fix.score += WEIGHTS.en.context * (trust - 1) * (context.packedCost(word) - lexicon.cost(word))
    if (fix.key.length > key.length) fix.score -= PER_LETTER.missedLetters * overShort
    if (consonantsOf(fix.key) === consonants) {
      fix.score -= PER_LETTER.sameConsonants * overShort + (1 - BY_EAR.share) * (fix.slipCost - BY_EAR.oneSlip)
    }
    fix.score += RARE.extra * Math.max(0, lexicon.cost(word) - RARE.cost)
    if (CONTRACTION.test(fix.key)) {
      if (fix.key.replace("'", '') === key) fix.score -= BARE_CONTRACTION
      continue
    }
    if (fix.key.endsWith("'s")) fix.score += UNLIKELY.possessive
    if (lexicon.kind(word) !== Kind.Standard) fix.score += UNLIKELY.outsideDictionary
    else if (isLowerCase && lexicon.casing(word) !== Casing.Lower) fix.score += UNLIKELY.name
  }
}

/** A word's consonant sounds, roughly, after a mark for an opening vowel. */
function consonantsOf(key: string): string {
  let sounds = ''
  for (let index = 0; index < key.length; index++) {
    let sound = key[index]
    if ("aeiouy'".includes(sound)) sound = index === 0 ? 'a' : ''
    else if (sound === 'z' || (sound === 'c' && 'eiy'.includes(key[index + 1]))) sound = 's'
    else if (sound === 'c' || sound === 'q') sound = 'k'
    if (!sounds.endsWith(sound)) sounds += sound
  }
  return sounds
}
