import { letterKeys } from '../layout/letterRows'
import { Kind } from '../lexicon/format'
import type { Suggester } from '../suggest/Suggester'
import type { SwipeQuery, SwipeSource } from '../suggest/types'
import type { WordContext } from '../suggest/WordContext'
import { Aligner } from './Aligner'
import { resample } from './resample'
import { searchLexicon } from './searchLexicon'
import { searchOwnWords } from './searchOwnWords'
import { SWIPE_WEIGHTS } from './weights'

const READINGS = 4
/** One of the user's words is dropped when it looks this much worse than the dictionary's best. */
const OWN_MARGIN = 25

/** People keep to standard Arabic or to dialect within a sentence, further than the model's two words reach. */
function dialectCostIn({ lexicon, opensSentence, mayBeDialect }: WordContext): number {
  if (lexicon.lang !== 'ar' || opensSentence) return 0
  return mayBeDialect ? -SWIPE_WEIGHTS.register : SWIPE_WEIGHTS.register
}

/** Reads a swipe as the words whose keys it follows best, weighed by how likely each is there. */
export class SwipeDecoder implements SwipeSource {
  constructor(private readonly suggester: Suggester) {}

  read({ lang, path, before, islamicCapitals }: SwipeQuery): string[] {
    const context = this.suggester.contextAt(lang, before)
    const even = context && resample(path)
    if (!even) return []
    const { lexicon } = context
    const aligner = new Aligner(letterKeys(lang, this.suggester.rowStyle), even)
    const { words, slipCosts, limit } = searchLexicon(aligner, context)
    const pathCosts = new Map(words.map((word, index) => [lexicon.keyOf(word), slipCosts[index]]))
    const ownLimit = words.length > 0 ? slipCosts[0] + context.packedCost(words[0]) + OWN_MARGIN : limit
    for (const [key, pathCost] of searchOwnWords(aligner, context, ownLimit)) {
      if (!pathCosts.has(key)) pathCosts.set(key, pathCost)
    }
    const dialectCost = dialectCostIn(context)
    return Array.from(pathCosts, ([key, pathCost]) => {
      const word = lexicon.find(key)
      const wordCost = SWIPE_WEIGHTS.context[lang] * context.cost(key, word)
      return { key, word, score: pathCost + wordCost + (lexicon.kind(word) === Kind.Informal ? dialectCost : 0) }
    })
      .sort((a, b) => a.score - b.score)
      .slice(0, READINGS)
      .map(({ key, word }) => context.spelling(key, word, islamicCapitals))
  }
}
