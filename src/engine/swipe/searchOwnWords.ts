import { Shortlist } from '../suggest/Shortlist'
import type { WordContext } from '../suggest/WordContext'
import { type Aligner, type Alignment, NO_LETTERS } from './Aligner'

/** The word starts kept at each length, which bounds the work however many words the user has. */
const BEAM_WIDTH = 12
/** What one of the user's words is taken to cost until it is known to fit the path. Few cost less. */
const LEAST_WORD_COST = 50

/** The words that have one start, and that start laid on the path. */
interface Branch {
  keys: string[]
  alignment: Alignment
}

/** The path's cost for each of the user's own words whose score, with its cost as a word, may be below `limit`. */
export function searchOwnWords(aligner: Aligner, context: WordContext, limit: number): [string, number][] {
  const pathLimit = limit - LEAST_WORD_COST
  const found: [string, number][] = []
  let beam: Branch[] = [{ keys: keysWithFittingEnds(aligner, context), alignment: NO_LETTERS }]

  for (let depth = 0; beam.length > 0; depth++) {
    const reached: Branch[] = []
    const best = new Shortlist(BEAM_WIDTH)
    for (const { keys, alignment: from } of beam) {
      for (let start = 0, end = 0; start < keys.length; start = end) {
        const key = keys[start]
        while (end < keys.length && keys[end][depth] === key[depth]) end++
        const alignment = key[depth] && bestExtension(aligner, from, key[depth], Math.min(best.limit, pathLimit))
        if (!alignment) continue
        best.offer(reached.length, 0, alignment.outlook)
        reached.push({ keys: keys.slice(start, end), alignment })
        const pathCost = key.length === depth + 1 ? aligner.finish(alignment) : Infinity
        if (pathCost < pathLimit && context.mayOffer(key, context.lexicon.find(key))) found.push([key, pathCost])
      }
    }
    beam = best.words.map((index) => reached[index])
  }
  return found
}

/** Those with the same first letter lie together, in order. */
function keysWithFittingEnds(aligner: Aligner, { lexicon, memory }: WordContext): string[] {
  const lastLetters = aligner.lettersNear(lexicon.alphabet, 'end').join('')
  const keys: string[] = []
  for (const first of aligner.lettersNear(lexicon.alphabet, 'start')) {
    const words = memory.words.startingWith(first, Infinity)
    for (let index = 0; index < words.length; index++) {
      const { key } = words[index]
      if (lastLetters.includes(key[key.length - 1])) keys.push(key)
    }
  }
  return keys
}

function bestExtension(aligner: Aligner, from: Alignment, letter: string, limit: number): Alignment | null {
  let best: Alignment | null = null
  for (const key of aligner.keysOf(letter)) best = aligner.extend(from, key, best ? best.outlook : limit) ?? best
  return best
}
