import { packedCost } from './vocabulary'

/** Absolute discounting: what each seen count gives up to the shorter context. */
const DISCOUNT = 0.8

/** What each letter costs after each two letters in some words, with code 0 for a word's edges. */
export function letterTable(alphabet: string, words: string[]): number[] {
  const size = alphabet.length
  const singles = new Array<number>(size).fill(0)
  const pairs = new Array<number>(size ** 2).fill(0)
  const triples = new Array<number>(size ** 3).fill(0)
  for (const word of words) {
    let context = 0
    for (const code of [...[...word].map((letter) => alphabet.indexOf(letter)), 0]) {
      const triple = context * size + code
      context = triple % size ** 2
      singles[code]++
      pairs[context]++
      triples[triple]++
    }
  }

  const row = (counts: number[], context: number) => counts.slice(context * size, (context + 1) * size)
  const alone = smooth(singles, new Array<number>(size).fill(1 / size))
  const afterOne = singles.map((_, code) => smooth(row(pairs, code), alone))
  return pairs.flatMap((_, context) =>
    smooth(row(triples, context), afterOne[context % size]).map((probability) => packedCost(probability)),
  )
}

function smooth(counts: number[], shorter: number[]): number[] {
  const total = counts.reduce((sum, count) => sum + count, 0)
  if (total === 0) return shorter
  const spare = DISCOUNT * counts.filter((count) => count > 0).length
  return counts.map((count, code) => (Math.max(0, count - DISCOUNT) + spare * shorter[code]) / total)
}
