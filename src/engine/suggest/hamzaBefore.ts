import { NO_NODE } from '../lexicon/format'
import type { Lexicon } from '../lexicon/Lexicon'

const ALEFS = 'اأإآ'
/** A word that is already in the field changes only for a spelling that is this much likelier. */
const CLEAR_LEAD = 40

/** The word with another hamza on one alef, if the model has seen only that before `next` and clearly prefers it. */
export function hamzaBefore(key: string, next: string, lexicon: Lexicon): string | null {
  const { ngrams } = lexicon
  const [word, nextWord] = [lexicon.find(key), lexicon.find(next)]
  if (word === NO_NODE || nextWord === NO_NODE || ngrams.hasSeen(ngrams.afterOne(word), nextWord)) return null
  const pairCost = (first: number) => {
    const after = ngrams.afterOne(first)
    // Our phrases come on top of a word's frequency in public text, and the cost of backing off tells by how much.
    return lexicon.cost(first) - after.backoff + ngrams.cost(after, nextWord, lexicon.cost(nextWord))
  }

  let best: string | null = null
  let bestCost = pairCost(word) - CLEAR_LEAD
  for (let at = 0; at < key.length; at++) {
    for (const alef of ALEFS.includes(key[at]) ? ALEFS : '') {
      const spelling = key.slice(0, at) + alef + key.slice(at + 1)
      const twin = lexicon.find(spelling)
      const cost = ngrams.hasSeen(ngrams.afterOne(twin), nextWord) ? pairCost(twin) : Infinity
      if (cost >= bestCost) continue
      best = spelling
      bestCost = cost
    }
  }
  return best
}
