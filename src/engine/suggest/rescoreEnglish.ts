import { Casing, Kind } from '../lexicon/format'
import type { Candidate } from './candidates'
import { hasCapital } from './casing'
import type { WordContext } from './WordContext'

/** What a fix gains or loses for how it differs from the typed word. */
const LIKENESS = {
  /** For each letter past a short word's: short words are mistyped, and long ones spelled by ear. */
  sameSoundsPerLetter: -2,
  /** The same letters, doubled or in another order; more so if only the order of a very common word slipped. */
  sameLetters: -9,
  hurried: -15,
  otherFirstLetter: 8,
  /** People mean the ending that they type. */
  endingLost: 12,
  endingAdded: 7,
  /** The typed word is the fix without its last letters. */
  cutShort: 7,
}
/** Slips come together. This share of their cost past that of one is forgiven, per letter and for the same sounds. */
const FORGIVEN = { perLetter: 0.08, sameSounds: 0.2 }
/** Added to words that are seldom what a slip hides; `rare` for each point of cost past RARE_COST. */
const UNLIKELY = { name: 27, possessive: 21, loneLetter: 30, unverified: 2, listed: 20, rare: 0.13 }
/** Taken off a contraction typed without its apostrophe, which many people never type. */
const BARE_CONTRACTION = 35

/** The lengths from which, and up to which, the per-letter weights count. */
const SHORT_WORD = 5
const LONG_WORD = 11
/** About what a single slip costs. */
const ONE_SLIP = 50
/** A slip that costs less than this is partly or wholly a touch on a key's edge, which says nothing of spelling. */
const SPELLING_SLIP = 35
/** A word is very common below the first cost, and rare above the second. */
const COMMON_COST = 70
const RARE_COST = 125
const CONTRACTION = /^(i|.*'(t|m|d|ll|re|ve)|(it|he|she|that|what|there|here|who|where|how|let)'s)$/
const ENDINGS = ['ing', 'ed', 'ly', 's']
const MIN_STEM = 1
/** The letters before which c and g are soft, and those after which h has no sound of its own. */
const SOFTENING = 'eiy'
const SILENCING = 'prw'

/** Adds to each fix's score what only the whole word shows, which the letter-by-letter search cannot weigh. */
export function rescoreEnglish(typed: string, key: string, fixes: Candidate[], context: WordContext): void {
  const { lexicon } = context
  const overShort = Math.min(key.length, LONG_WORD) - SHORT_WORD
  const sounds = soundsOf(key)
  const isLowerCase = !hasCapital(typed)
  for (const fix of fixes) {
    const [word] = fix.words
    const cost = lexicon.cost(word)
    const hasSameSounds = soundsOf(fix.key) === sounds
    const forgiven = FORGIVEN.perLetter * overShort + (hasSameSounds ? FORGIVEN.sameSounds : 0)
    const likeness = likenessCost(key, fix.key, cost) + (hasSameSounds ? LIKENESS.sameSoundsPerLetter * overShort : 0)
    fix.score +=
      likeness * Math.min(1, fix.slipCost / SPELLING_SLIP) -
      forgiven * Math.max(0, fix.slipCost - ONE_SLIP) +
      UNLIKELY.rare * Math.max(0, cost - RARE_COST)

    if (CONTRACTION.test(fix.key)) {
      if (fix.key.replace("'", '') === key) fix.score -= BARE_CONTRACTION
      continue
    }
    const kind = lexicon.kind(word)
    if (fix.key.endsWith("'s")) fix.score += UNLIKELY.possessive
    if (fix.key.length === 1 && fix.key !== 'a') fix.score += UNLIKELY.loneLetter
    if (kind !== Kind.Standard) fix.score += kind >= Kind.Protected ? UNLIKELY.listed : UNLIKELY.unverified
    else if (isLowerCase && lexicon.casing(word) !== Casing.Lower) fix.score += UNLIKELY.name
  }
}

function likenessCost(typed: string, meant: string, wordCost: number): number {
  let cost = typed[0] === meant[0] ? 0 : LIKENESS.otherFirstLetter
  if (hasLettersOf(typed, meant) && hasLettersOf(meant, typed)) {
    cost += LIKENESS.sameLetters + (typed.length === meant.length && wordCost < COMMON_COST ? LIKENESS.hurried : 0)
  }
  const typedEnding = endingOf(typed)
  const meantEnding = endingOf(meant)
  if (typedEnding !== meantEnding) {
    cost += (typedEnding ? LIKENESS.endingLost : 0) + (meantEnding ? LIKENESS.endingAdded : 0)
  }
  return meant.startsWith(typed) ? cost + LIKENESS.cutShort : cost
}

function endingOf(word: string): string | undefined {
  return ENDINGS.find((ending) => word.endsWith(ending) && word.length > ending.length + MIN_STEM)
}

function hasLettersOf(word: string, other: string): boolean {
  for (let index = 0; index < other.length; index++) if (!word.includes(other[index])) return false
  return true
}

/** A word's consonant sounds, roughly, after a mark for an opening vowel. */
function soundsOf(key: string): string {
  let sounds = ''
  for (let index = 0; index < key.length; index++) {
    let sound = key[index]
    if ("aeiouy'".includes(sound)) sound = index === 0 ? 'a' : ''
    else if (sound === 'c') sound = SOFTENING.includes(key[index + 1]) ? 's' : 'k'
    else if (sound === 'g') sound = SOFTENING.includes(key[index + 1]) ? 'j' : 'g'
    else if (sound === 'z') sound = 's'
    else if (sound === 'q') sound = 'k'
    else if (sound === 'p' && key[index + 1] === 'h') sound = 'f'
    else if (sound === 'h' && SILENCING.includes(key[index - 1])) sound = ''
    if (!sounds.endsWith(sound)) sounds += sound
  }
  return sounds
}
