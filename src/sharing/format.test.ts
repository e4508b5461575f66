import * as fc from 'fast-check'
import { readFileSync } from 'node:fs'

import { decode, encode } from './format'
import { mergeLearned } from './learned'
import { quotaOn } from './quota'
import { EMPTY_SNAPSHOT, merge } from './snapshot'
import { phrasesOf, settingsOf, shortcutsOf, stickersOf } from './views'

const SAMPLE = readFileSync(`${__dirname}/version1.sample.json`, 'utf8')

describe('a version 1 file', () => {
  const snapshot = decode(SAMPLE)

  test('gives its records', () => {
    expect(settingsOf(snapshot.settings)).toMatchObject({
      autocorrect: false,
      hijriOffset: -1,
      swipe: true,
      aiCheckEnabled: false,
      updatedAt: 1799200001000,
    })
    const shortcuts = shortcutsOf(snapshot.shortcuts)
    expect(shortcuts[0]).toMatchObject({ trigger: ';jk', expansion: 'JazakAllahu\nkhairan 🌙' })
    expect(shortcuts.map(({ trigger }) => trigger)).toContain(';ia')
    expect(shortcuts.map(({ trigger }) => trigger)).not.toContain(';sa')
    expect(phrasesOf(snapshot.phrases)[0]).toMatchObject({ id: 'salam', visible: false })
    expect(stickersOf(snapshot.stickers)).toMatchObject([{ kind: 'drawn', strokes: [[{ x: 1, y: 2.5 }]] }])
    expect(quotaOn(snapshot.aiChecks, '2027-01-06').used).toBe(4)
    expect(snapshot.learned.words[1]).toEqual({ word: 'شلونكم', lang: 'ar', count: 2, lastUsed: 1799200009000 })
    expect(snapshot.learned.pairs).toEqual([{ first: 'at', second: 'zaytuna', count: 2, lastUsed: 1799200008000 }])
  })

  test('still deletes the word whose hash it holds', () => {
    const words = ['FooBar', 'other'].map((word) => ({ word, lang: 'en', count: 2, lastUsed: 1 }))
    const merged = mergeLearned({ ...snapshot.learned, words, deletions: {} }, snapshot.learned)
    expect(merged.words.map(({ word }) => word)).toEqual(['other', 'Zaytuna', 'شلونكم'])
  })

  test('is written back as it was', () => {
    expect(JSON.parse(encode(snapshot))).toEqual(JSON.parse(SAMPLE))
  })
})

test('a file cut short anywhere is damaged', () => {
  const text = encode(decode(SAMPLE))
  for (let length = 0; length < text.length; length++) expect(decode(text.slice(0, length))).toBe('damaged')
})

test.each(['null', '[]', '{}', '{"version":1}', '{"version":"1"}', '{"version":0}'])('%s is damaged', (text) => {
  expect(decode(text)).toBe('damaged')
})

test('a later version is told apart from damage', () => {
  expect(decode('{"version":2,"anything":[]}')).toBe('newer')
})

test('a bad record is left out and the rest is kept', () => {
  const text = SAMPLE.replace('"value": -1', '"value": 7')
    .replace('"en", 4', '"fr", 4')
    .replace('"5d2c8e14.gif"', '"../other.gif"')
    .replace('"default;sa"', '"__proto__"')
  const snapshot = decode(text)
  expect(settingsOf(snapshot.settings)).toMatchObject({ autocorrect: false, hijriOffset: 0 })
  expect(snapshot.learned.words.map(({ word }) => word)).toEqual(['شلونكم'])
  expect(snapshot.stickers).toEqual({})
  expect(Object.keys(snapshot.shortcuts)).toHaveLength(1)
  expect(Object.getPrototypeOf(snapshot.shortcuts)).toBe(Object.prototype)
})

test('any value in any place gives usable records or a verdict', () => {
  const placesIn = (node) =>
    node && typeof node === 'object' ? Object.keys(node).flatMap((key) => [[node, key], ...placesIn(node[key])]) : []
  fc.assert(
    fc.property(fc.nat(), fc.jsonValue({ maxDepth: 2 }), (pick, junk) => {
      const file = JSON.parse(SAMPLE)
      const places = placesIn(file)
      const [parent, key] = places[pick % places.length]
      parent[key] = junk
      const found = decode(JSON.stringify(file))
      if (typeof found === 'string') return
      const snapshot = merge(merge(EMPTY_SNAPSHOT, found), decode(SAMPLE))
      expect(typeof settingsOf(snapshot.settings).autocorrect).toBe('boolean')
      expect(shortcutsOf(snapshot.shortcuts).every(({ expansion }) => typeof expansion === 'string')).toBe(true)
      expect(phrasesOf(snapshot.phrases).every(({ arabic }) => typeof arabic === 'string')).toBe(true)
      expect(encode(decode(encode(snapshot)))).toBe(encode(snapshot))
    }),
    { seed: 4, numRuns: 1500 },
  )
})
