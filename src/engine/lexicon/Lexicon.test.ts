import * as fc from 'fast-check'

import { NgramBuilder } from '../../../scripts/lexicon/ngrams'
import { packLexicon } from '../../../scripts/lexicon/pack'
import { clusterWords } from '../../../scripts/lexicon/wordClasses'
import { Kind, NO_NODE, ROOT, SENTENCE_START, toProbability } from './format'
import { Lexicon } from './Lexicon'
import { precedingWords } from './precedingWords'

function pack(spellings, phrases = []) {
  const entry = (spelling, index) => [
    spelling.toLowerCase(),
    { spelling, kind: Kind.Standard, probability: 2 ** -(index + 1) },
  ]
  const vocabulary = new Map(spellings.map(entry))
  const model = new NgramBuilder(vocabulary, new Map())
  model.addPhrases(
    phrases.map((text) => ({ text, words: text.split(' '), tier: 0 })),
    [0.5],
  )
  model.prune(Infinity, Infinity)
  const classes = clusterWords(vocabulary, model.ngrams, Infinity)
  const file = packLexicon({
    lang: 'en',
    vocabulary,
    model,
    classes,
    novelWords: [[...vocabulary.keys()]],
    texts: new Map(),
  })
  return new Lexicon('en', file.buffer)
}

const wordSets = fc.uniqueArray(fc.string({ unit: fc.constantFrom(...'abcd'), minLength: 1, maxLength: 5 }), {
  minLength: 1,
  maxLength: 30,
})

it('finds and spells exactly the words that were packed', () => {
  const check = (words, others) => {
    const lexicon = pack(words)
    expect(words.map((word) => lexicon.keyOf(lexicon.find(word)))).toEqual(words)
    for (const other of others) expect(lexicon.find(other) !== NO_NODE).toBe(words.includes(other))
  }
  fc.assert(fc.property(wordSets, wordSets, check), { seed: 1 })
})

it("keeps a prefix's words in one range, under the cost of the commonest", () => {
  const check = (words) => {
    const lexicon = pack(words)
    for (const prefix of ['', ...words.map((word) => word.slice(0, 2))]) {
      const node = lexicon.walk(prefix, ROOT)
      const isInRange = (word) =>
        lexicon.find(word) >= lexicon.firstChild(node) && lexicon.find(word) < lexicon.descendantsEnd(node)
      const below = words.filter((word) => word.startsWith(prefix))
      expect(words.filter(isInRange)).toEqual(below.filter((word) => word !== prefix))
      expect(lexicon.bestCost(node)).toBe(lexicon.cost(lexicon.find(below[0])))
    }
  }
  fc.assert(fc.property(wordSets, check), { seed: 2 })
})

it('keeps each pattern of capitals', () => {
  const spellings = ['tea', 'Monday', 'NHS', 'iPhone']
  const lexicon = pack(spellings)
  expect(spellings.map((word) => lexicon.spelling(lexicon.find(word.toLowerCase()), true))).toEqual(spellings)
})

it('backs off from triples to pairs to words, with probabilities that add up to one', () => {
  const words = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h']
  const lexicon = pack(words, ['a b c', 'd b e'])
  const { ngrams } = lexicon
  const after = (first, second) =>
    words.map((word) => {
      const node = lexicon.find(word)
      const cost = ngrams.cost(ngrams.afterOne(second), node, lexicon.cost(node))
      return toProbability(ngrams.cost(ngrams.afterTwo(first, second), node, cost))
    })
  const likeliest = (probabilities) => words[probabilities.indexOf(Math.max(...probabilities))]
  const [a, b, d] = ['a', 'b', 'd'].map((word) => lexicon.find(word))
  expect([after(a, b), after(d, b), after(SENTENCE_START, d)].map(likeliest)).toEqual(['c', 'e', 'b'])
  expect(Math.abs(after(a, b).reduce((sum, probability) => sum + probability) - 1)).toBeLessThan(0.06)
})

it('costs a word less after the class of words that it follows, and nothing without a class', () => {
  const lexicon = pack(['a', 'b', 'c', 'd', 'e', 'f'], ['a c a', 'b d b'])
  const { classes } = lexicon
  const costOf = (pair) => classes.costAfter(classes.leading(lexicon.find(pair[0])), lexicon.find(pair[1]))
  expect(['ac', 'bd', 'ad', 'bc', 'af', 'fc', 'zc'].map((pair) => Math.sign(costOf(pair)))).toEqual([
    -1, -1, 1, 1, 0, 0, 0,
  ])
})

it.each([
  ['', []],
  ['Done. ', []],
  ['هل وصلت؟ ', []],
  ['Hi\nWell, I’m 🙂 "at" ', ['well', "i'm", 'at']],
  ['شكرًا، يا ', ['شكرا', 'يا']],
])('reads the sentence so far in %j', (before, words) => {
  expect(precedingWords(before)).toEqual(words)
})
