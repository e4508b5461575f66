import { Kind } from '../lexicon/format'
import type { Lexicon } from '../lexicon/Lexicon'
import { attachedCost } from './arabicAffixes'

/** What English freely adds to a word to coin another, as in rebooking. */
const COINAGE = /^(un|re|non|pre|anti|inter|over|under|super)|(ness|less|ish)$/
const MIN_COINED_STEM = 5
/** What each adds to its word's cost. */
const ADDED = { possessive: 30, coinage: 55 }

/**
 * The cost of a word that is not in the dictionary as a dictionary word with something attached: an English
 * possessive or coinage, or Arabic particles and pronouns. Infinity if it cannot be read that way.
 */
export function affixedCost(key: string, lexicon: Lexicon): number {
  if (lexicon.lang === 'ar') return attachedCost(key, lexicon)
  if (key.endsWith("'s")) return stemCost(key.slice(0, -2), lexicon) + ADDED.possessive
  const stem = key.replace(COINAGE, '')
  if (stem === key || stem.length < MIN_COINED_STEM) return Infinity
  return stemCost(stem, lexicon) + ADDED.coinage
}

function stemCost(stem: string, lexicon: Lexicon): number {
  const word = lexicon.find(stem)
  return lexicon.kind(word) >= Kind.Attested ? lexicon.cost(word) : Infinity
}
