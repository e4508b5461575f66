import { Kind, NO_NODE } from '../lexicon/format'
import type { Lexicon } from '../lexicon/Lexicon'

/** What each attached particle or pronoun adds to its word's cost. */
const AFFIX_COST = 30
const MIN_STEM = 3

/** What English freely adds to a word to coin another, as in rebooking. */
const ENGLISH_COINAGE = /^(un|re|non|pre|anti|inter|over|under|super)|(ness|less|ish)$/
const COINAGE_COST = 55
const MIN_COINED_STEM = 5

/** Conjunctions, prepositions, the article, and the dialects' marks of tense and negation. */
const ARABIC_PREFIXES = ['', 'و', 'ف'].flatMap((conjunction) =>
  ['', 'ب', 'ل', 'ك', 'س', 'ال', 'بال', 'كال', 'لل', 'ع', 'عال', 'هال', 'ه', 'ح', 'م', 'ما', 'يا'].map(
    (particle) => conjunction + particle,
  ),
)
const ARABIC_SUFFIXES = ['', ...'ي ني ك كي كم كو كن كما ه و ها هم هن هما نا ش لي لك لو له لها لنا لكم لهم'.split(' ')]

/**
 * The cost of a word that is not in the dictionary as a dictionary word with something attached: an English
 * possessive or coinage, or Arabic particles and pronouns. Infinity if it cannot be read that way.
 */
export function affixedCost(key: string, lexicon: Lexicon): number {
  return lexicon.lang === 'en' ? englishCost(key, lexicon) : arabicCost(key, lexicon)
}

function englishCost(key: string, lexicon: Lexicon): number {
  if (key.endsWith("'s")) return stemCost(lexicon.find(key.slice(0, -2)), lexicon) + AFFIX_COST
  const stem = key.replace(ENGLISH_COINAGE, '')
  if (stem === key || stem.length < MIN_COINED_STEM) return Infinity
  return stemCost(lexicon.find(stem), lexicon) + COINAGE_COST
}

function arabicCost(key: string, lexicon: Lexicon): number {
  let best = Infinity
  const suffixes = ARABIC_SUFFIXES.filter((suffix) => key.endsWith(suffix))
  for (const prefix of ARABIC_PREFIXES) {
    if (!key.startsWith(prefix)) continue
    const isDefinite = /ال$|لل$/.test(prefix)
    for (const suffix of isDefinite ? [''] : suffixes) {
      const stem = key.slice(prefix.length, key.length - suffix.length)
      if (stem.length < MIN_STEM || stem === key) continue
      // Before a pronoun, ة is written ت.
      const feminine = suffix && stem.endsWith('ت') ? lexicon.find(`${stem.slice(0, -1)}ة`) : NO_NODE
      const cost = Math.min(stemCost(lexicon.find(stem), lexicon), stemCost(feminine, lexicon))
      best = Math.min(best, cost + (prefix ? AFFIX_COST : 0) + (suffix ? AFFIX_COST : 0))
    }
  }
  return best
}

function stemCost(word: number, lexicon: Lexicon): number {
  return lexicon.kind(word) >= Kind.Attested ? lexicon.cost(word) : Infinity
}
