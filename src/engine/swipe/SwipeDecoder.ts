import { letterKeys } from '../layout/letterRows'
import type { Suggester } from '../suggest/Suggester'
import type { SwipeQuery, SwipeSource } from '../suggest/types'
import { Aligner } from './Aligner'
import { resample } from './resample'
import { searchLexicon } from './searchLexicon'
import { searchOwnWords } from './searchOwnWords'

const READINGS = 4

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
    const ownLimit = words.length > 0 ? slipCosts[0] + context.packedCost(words[0]) : limit
    for (const [key, pathCost] of searchOwnWords(aligner, context, ownLimit)) {
      if (!pathCosts.has(key)) pathCosts.set(key, pathCost)
    }
    return Array.from(pathCosts, ([key, pathCost]) => {
      const word = lexicon.find(key)
      return { key, word, score: pathCost + context.cost(key, word) }
    })
      .sort((a, b) => a.score - b.score)
      .slice(0, READINGS)
      .map(({ key, word }) => context.spelling(key, word, islamicCapitals))
  }
}
