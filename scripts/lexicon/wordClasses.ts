import { CLASS_BITS, toCost } from '@/engine/lexicon/format'
import { hashText } from '@/engine/lexicon/lookup'

import type { Ngrams } from './sphinx'
import { isOffered, type Vocabulary } from './vocabulary'

const CLASSES = 1 << CLASS_BITS
const ROUNDS = 20
/** Below 1, so that the commonest pairs, which the model keeps anyway, shape the classes less. */
const FLATTENING = 0.8
const MAX_CLASS_COST = 30
const SMOOTHING = 1e-8

export interface Classes {
  /** Each word's class as the first of a pair, and as the second. */
  ofWords: Map<string, [number, number]>
  /** For each first class and each second: what the second costs more than it does anywhere. */
  costs: number[]
}

export const NO_CLASSES: Classes = { ofWords: new Map(), costs: [] }

/** Two words, by their places in the list of words, and how often they meet. */
type Pair = [first: number, second: number, share: number]

/** Sorts the commonest words by exchange clustering: each in turn moves to the class that best predicts its pairs. */
export function clusterWords(vocabulary: Vocabulary, ngrams: Ngrams, count: number): Classes {
  const words = [...vocabulary]
    .filter(([word, entry]) => isOffered(entry) && ngrams.has(word))
    .sort((a, b) => b[1].probability - a[1].probability)
    .slice(0, count)
  const places = new Map(words.map(([word], place) => [word, place]))
  const pairs = words.flatMap(([word, entry], first) =>
    [...(ngrams.get(word) ?? [])].flatMap(([follower, probability]): Pair[] => {
      const second = places.get(follower)
      return second === undefined ? [] : [[first, second, (entry.probability * probability) ** FLATTENING]]
    }),
  )

  // By its hash and not its place, so that adding a word to a list does not reshuffle all the others.
  const classes = [0, 1].map(() => words.map(([word]) => (hashText(word) >>> 0) % CLASSES))
  for (let round = 0; round < ROUNDS; round++) {
    for (const side of [1, 0]) classes[side] = bestClasses(pairs, classes, side)
  }
  return {
    ofWords: new Map(words.map(([word], place) => [word, [classes[0][place], classes[1][place]]])),
    costs: classCosts(pairs, classes).map((cost) =>
      Math.round(Math.max(-MAX_CLASS_COST, Math.min(MAX_CLASS_COST, cost))),
    ),
  }
}

function classCosts(pairs: Pair[], [firsts, seconds]: number[][]): number[] {
  const together = new Array<number>(CLASSES ** 2).fill(SMOOTHING)
  for (const [first, second, share] of pairs) together[firsts[first] * CLASSES + seconds[second]] += share
  const [asFirst, asSecond] = [0, 1].map(() => new Array<number>(CLASSES).fill(0))
  together.forEach((share, cell) => {
    asFirst[cell >> CLASS_BITS] += share
    asSecond[cell % CLASSES] += share
  })
  const total = asFirst.reduce((sum, share) => sum + share)
  return together.map((share, cell) => toCost((share * total) / asFirst[cell >> CLASS_BITS] / asSecond[cell % CLASSES]))
}

/** Each word's best class on one side of a pair, with the other side's classes as they are. */
function bestClasses(pairs: Pair[], classes: number[][], side: number): number[] {
  const costs = classCosts(pairs, classes)
  const company = classes[side].map(() => new Float64Array(CLASSES))
  for (const pair of pairs) company[pair[side]][classes[1 - side][pair[1 - side]]] += pair[2]
  return company.map((shares) => {
    const totals = new Array<number>(CLASSES).fill(0)
    shares.forEach((share, other) => {
      for (let own = 0; share > 0 && own < CLASSES; own++) {
        totals[own] += share * costs[side === 0 ? own * CLASSES + other : other * CLASSES + own]
      }
    })
    return totals.indexOf(Math.min(...totals))
  })
}
