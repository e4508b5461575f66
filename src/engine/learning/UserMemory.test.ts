import * as fc from 'fast-check'

import { UserMemory } from './UserMemory'

const EMPTY = { words: [], pairs: [], seenOnce: [] }

let memory
beforeEach(() => {
  memory = new UserMemory()
})

const keep = (word, before = 'hi ', isNew = true, time = 1) => memory.record({ word, lang: 'en', before, isNew, time })
const nthWord = (index) => `z${[...String(index)].map((digit) => 'abcdefghij'[digit]).join('')}`

it('holds a word and a pair seen once only as numbers, which survive a restart', () => {
  keep('Zorp')
  const saved = memory.toData()
  expect([memory.has('zorp'), saved.words, saved.pairs]).toEqual([false, [], []])

  memory = new UserMemory()
  memory.load(saved)
  keep('Zorp', 'hi ', true, 5)
  expect(memory.has('ZORP')).toBe(true)
  expect(memory.toData()).toEqual({
    words: [{ word: 'Zorp', lang: 'en', count: 2, lastUsed: 5 }],
    pairs: [{ first: 'hi', second: 'zorp', count: 2, lastUsed: 5 }],
    seenOnce: [],
  })
})

it('counts a dictionary word without learning it', () => {
  keep('Tea', 'a ', false)
  keep('tea', 'the ', false)
  expect(memory.has('tea')).toBe(false)
  expect(memory.toData().pairs).toEqual([{ first: '', second: 'tea', count: 2, lastUsed: 1 }])
})

it.each([
  ['Zorp', ['hi ', 'hi '], 'Zorp'],
  ['Zorp', ['', 'Yes. '], 'zorp'],
  ['Zorp', ['hi ', ''], 'Zorp'],
  ['Zorp', ['', 'hi ', ''], 'Zorp'],
  ['ZRP', ['', ''], 'ZRP'],
])('keeps %s typed after %j as %s', (word, places, spelling) => {
  for (const before of places) keep(word, before)
  expect(memory.toData().words[0].word).toBe(spelling)
})

it('never pairs a word with a number or an address', () => {
  for (const before of ['4111 ', 'me@example ', '4111 ', 'me@example ']) keep('zorp', before)
  expect(memory.toData().pairs).toEqual([])
})

it('forgets a word with its pairs and its traces, and does not bring it back on an undo', () => {
  keep('zorp')
  const undo = keep('zorp')
  keep('zorp', 'dear ')
  keep('Blick', 'zorp ')
  memory.forget('Zorp')
  memory.forget('blick')
  undo()
  expect(memory.toData()).toEqual(EMPTY)
})

it('is bounded, and lets go of what was unused for longest', () => {
  for (let index = 0; index < 11_000; index++) {
    for (const before of ['hi ', 'hi ', 'oh ']) keep(nthWord(index), before, true, index)
  }
  const { words, pairs, seenOnce } = memory.toData()
  expect([words.length, pairs.length]).toEqual([10_000, 10_000])
  expect(seenOnce.length).toBeLessThanOrEqual(8000)
  expect([memory.has(nthWord(0)), memory.has(nthWord(10_999))]).toEqual([false, true])
})

describe('any typing', () => {
  const word = fc.constantFrom('zorp', 'blick', 'zorb', 'tea')
  const typing = fc.array(fc.tuple(word, word), { maxLength: 20 })
  const keepAll = (pairs) => pairs.map(([first, second]) => keep(second, `${first} `, second !== 'tea'))
  const sorted = ({ words, pairs, seenOnce }) =>
    [...words, ...pairs, ...seenOnce].map((item) => JSON.stringify(item)).sort()

  it('is taken back exactly, once', () => {
    const check = (kept, deleted) => {
      memory.forgetAll()
      keepAll(kept)
      const before = sorted(memory.toData())
      const undos = keepAll(deleted).reverse()
      for (const undo of [...undos, ...undos]) undo()
      expect(sorted(memory.toData())).toEqual(before)
    }
    fc.assert(fc.property(typing, typing, check), { seed: 1 })
  })

  it('is the same after saving and loading', () => {
    const check = (kept) => {
      memory.forgetAll()
      for (const pair of kept) {
        memory.words.favourites('en')
        memory.words.completions('zo')
        keepAll([pair])
      }
      const copy = new UserMemory()
      copy.load(JSON.parse(JSON.stringify(memory.toData())))
      expect(sorted(copy.toData())).toEqual(sorted(memory.toData()))
      expect(copy.words.favourites('en')).toEqual(memory.words.favourites('en'))
      expect(copy.words.completions('zo')).toEqual(memory.words.completions('zo'))
    }
    fc.assert(fc.property(typing, check), { seed: 2 })
  })
})
