import { readSphinxFile } from './sources'

/** For each history, its words joined by spaces, the probability of each word seen after it. */
export type Ngrams = Map<string, Map<string, number>>

export const START = '<s>'

const TITLE = 'Trie Language Model'
const TABLE_BYTES = 4 * 65536
const WORD_BITS = 17
const INDEX_BITS = 16
const POINTER_BITS = 21
const BIGRAM_BITS = WORD_BITS + 2 * INDEX_BITS + POINTER_BITS
const TRIGRAM_BITS = WORD_BITS + INDEX_BITS
const UNIGRAM_BYTES = 12

export function followersOf(ngrams: Ngrams, history: string): Map<string, number> {
  let followers = ngrams.get(history)
  if (!followers) ngrams.set(history, (followers = new Map()))
  return followers
}

/**
 * Reads CMU Sphinx's binary English model, which its own converter refuses. Its trie runs backwards: a word's
 * children are the words that come before it. Single words are the followers of the empty history.
 */
export function readSphinxModel(): Ngrams {
  const file = readSphinxFile()
  const [wordCount, bigramCount, trigramCount] = [0, 4, 8].map((at) => file.readUInt32LE(TITLE.length + 1 + at))
  const bigramScores = TITLE.length + 17
  const trigramScores = bigramScores + 2 * TABLE_BYTES
  const unigrams = trigramScores + TABLE_BYTES
  const bigrams = unigrams + (wordCount + 1) * UNIGRAM_BYTES
  const trigrams = bigrams + Math.ceil(((bigramCount + 1) * BIGRAM_BITS) / 8) + 8
  const names = trigrams + Math.ceil(((trigramCount + 1) * TRIGRAM_BITS) / 8) + 8
  const words = file.toString('utf8', names + 4).split('\0')

  const probability = (at: number) => 1.0001 ** file.readFloatLE(at)
  const bits = (block: number, at: number, count: number) =>
    (file.readUInt32LE(block + Math.floor(at / 8)) >>> (at % 8)) & ((1 << count) - 1)
  const firstBigram = (word: number) => file.readUInt32LE(unigrams + word * UNIGRAM_BYTES + 8)
  const firstTrigram = (bigram: number) => bits(bigrams, (bigram + 1) * BIGRAM_BITS - POINTER_BITS, POINTER_BITS)

  const ngrams: Ngrams = new Map()
  for (let word = 0; word < wordCount; word++) {
    followersOf(ngrams, '').set(words[word], probability(unigrams + word * UNIGRAM_BYTES))
    for (let bigram = firstBigram(word); bigram < firstBigram(word + 1); bigram++) {
      const previous = words[bits(bigrams, bigram * BIGRAM_BITS, WORD_BITS)]
      const score = bits(bigrams, bigram * BIGRAM_BITS + WORD_BITS + INDEX_BITS, INDEX_BITS)
      followersOf(ngrams, previous).set(words[word], probability(bigramScores + 4 * score))
      for (let trigram = firstTrigram(bigram); trigram < firstTrigram(bigram + 1); trigram++) {
        const first = words[bits(trigrams, trigram * TRIGRAM_BITS, WORD_BITS)]
        const index = bits(trigrams, trigram * TRIGRAM_BITS + WORD_BITS, INDEX_BITS)
        followersOf(ngrams, `${first} ${previous}`).set(words[word], probability(trigramScores + 4 * index))
      }
    }
  }
  return ngrams
}
