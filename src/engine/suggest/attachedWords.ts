import { NO_NODE } from '../lexicon/format'
import type { Aim } from './aims'
import { attachedCost } from './arabicAffixes'
import { ADDED } from './asTyped'
import type { Candidate } from './candidates'
import { WEIGHTS } from './weights'
import type { WordContext } from './WordContext'

/** A stem's first letter, if it is an alef, after any particles. */
const STEM_ALEF = /^([وف]?[بلكس]?)([اأإ])(?!ل)/
const ALEFS = ['ا', 'أ', 'إ']

/**
 * Arabic has more forms than any dictionary can hold, so the search misses many words with particles and pronouns.
 * These are the ones that the typed letters are but for touches on a key's edge, or for the stem's hamza.
 */
export function attachedWords(typedKey: string, aims: Aim[], context: WordContext): Candidate[] {
  const { lexicon, memory, backoff } = context
  return [...aims, ...byHamza(typedKey)].flatMap(({ key, slipCost }) => {
    if (lexicon.find(key) !== NO_NODE || memory.words.get(key)) return []
    const cost = attachedCost(key, lexicon)
    const score = slipCost + WEIGHTS.ar.context * (backoff + cost) + ADDED.ar.affixed
    return cost === Infinity ? [] : [{ key, words: [NO_NODE], slipCost, score }]
  })
}

function byHamza(key: string): Aim[] {
  const typed = STEM_ALEF.exec(key)?.[2]
  if (!typed) return []
  const slipCost = typed === ALEFS[0] ? WEIGHTS.ar.looseSpelling : WEIGHTS.ar.wrongMark
  return ALEFS.filter((alef) => alef !== typed).map((alef) => ({ key: key.replace(STEM_ALEF, `$1${alef}`), slipCost }))
}
