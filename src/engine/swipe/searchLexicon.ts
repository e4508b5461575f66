import { MAX_COST, MAX_WORD_LENGTH, ROOT } from '../lexicon/format'
import { Shortlist } from '../suggest/Shortlist'
import type { WordContext } from '../suggest/WordContext'
import { type Aligner, type Alignment, NO_LETTERS } from './Aligner'

/** The word starts kept at each length, and the whole words handed on. */
const BEAM_WIDTH = 32
const WORDS_KEPT = 12
/** A word start is dropped when it looks this much worse than the best whole word so far. */
const MARGIN = 70
/** One more letter seldom improves an outlook by more than this. */
const BEST_GAIN = 15

/** The dictionary's best words for a path, by a beam that goes down the trie one letter at a time. */
export function searchLexicon(aligner: Aligner, context: WordContext): Shortlist {
  const { lexicon } = context
  const keysByCode = Array.from(lexicon.alphabet, (letter) => aligner.keysOf(letter))
  const found = new Shortlist(WORDS_KEPT)
  let cutoff = found.limit
  let beam = [{ node: ROOT, alignment: NO_LETTERS }]

  for (let depth = 0; depth < MAX_WORD_LENGTH && beam.length > 0; depth++) {
    const reached: { node: number; alignment: Alignment }[] = []
    const best = new Shortlist(BEAM_WIDTH)
    for (const { node: parent, alignment: from } of beam) {
      for (let node = lexicon.firstChild(parent), end = lexicon.childrenEnd(parent); node < end; node++) {
        const wordCost = lexicon.bestCost(node)
        const limit = Math.min(best.limit, cutoff) - wordCost
        if (wordCost === MAX_COST || from.outlook - BEST_GAIN > limit) break
        const keys = keysByCode[lexicon.letterCode(node)] ?? []
        for (let index = 0; index < keys.length; index++) {
          const alignment = aligner.extend(from, keys[index], limit)
          if (!alignment) continue
          best.offer(reached.length, 0, alignment.outlook + wordCost)
          reached.push({ node, alignment })
          const pathCost = aligner.finish(alignment)
          if (pathCost === Infinity || !lexicon.isOffered(node)) continue
          const score = pathCost + context.packedCost(node)
          found.offer(node, pathCost, score)
          cutoff = Math.min(cutoff, score + MARGIN)
        }
      }
    }
    beam = best.words.map((index) => reached[index])
  }
  return found
}
