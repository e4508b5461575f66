import { mostUsed, type UsedWord } from '../learning/WordTable'
import type { WordContext } from '../suggest/WordContext'
import { type Aligner, type Alignment, NO_LETTERS } from './Aligner'

/** These bound the work, however many words the user has. */
const SCANNED_PER_LETTER = 1500
const WORDS_ALIGNED = 120

/** The path's cost for each of the user's own words that it may stand for, if that is below `limit`. */
export function searchOwnWords(aligner: Aligner, context: WordContext, limit: number): [string, number][] {
  const { lexicon, memory } = context
  const letters = [...lexicon.alphabet]
  const lastLetters = letters.filter((letter) => aligner.isNear(letter, 'end')).join('')
  const plausible: UsedWord[] = letters
    .filter((letter) => aligner.isNear(letter, 'start'))
    .flatMap((letter) => memory.words.startingWith(letter, SCANNED_PER_LETTER))
    .filter(({ key }) => lastLetters.includes(key[key.length - 1]))

  return mostUsed(plausible, WORDS_ALIGNED).flatMap(({ key }): [string, number][] => {
    let alignment: Alignment | null = NO_LETTERS
    for (let index = 0; alignment && index < key.length; index++) {
      alignment = bestExtension(aligner, alignment, key[index], limit)
    }
    const pathCost = alignment ? aligner.finish(alignment) : Infinity
    return pathCost < limit && context.mayOffer(key, lexicon.find(key)) ? [[key, pathCost]] : []
  })
}

function bestExtension(aligner: Aligner, from: Alignment, letter: string, limit: number): Alignment | null {
  let best: Alignment | null = null
  for (const key of aligner.keysOf(letter)) best = aligner.extend(from, key, best ? best.outlook : limit) ?? best
  return best
}
