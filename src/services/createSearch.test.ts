import * as fc from 'fast-check'

import { createSearch } from './createSearch'

const ITEMS = [';ia إن شاء الله', ';jz جزاك الله خيرًا', ';ad 12 Café Street\nLondon', ';q Qur’an class', ';re (a+b)*']
const { find: search } = createSearch(ITEMS, (item) => item)

test.each([
  ['  ', [0, 1, 2, 3, 4]],
  ['؛IA ', [0]],
  ['ان شاء', [0]],
  ['اللَّه', [0, 1]],
  ['\u200Fخيرا', [1]],
  ['london cafe', [2]],
  ['١٢', [2]],
  ["qur'an", [3]],
  ['quran', [3]],
  ['(a+', [4]],
  ['.*', []],
])('%j finds items %j', (query, found) => {
  expect(search(query)).toEqual(found.map((index) => ITEMS[index]))
})

test('an item is found by its own text, whatever its neighbours hold', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: fc.constantFrom(...'aZéΣأةَ\u0301\n\r ;😀') })), (items) => {
      const { find } = createSearch(items, (item) => item)
      for (const item of items) expect(find(item)).toContain(item)
    }),
    { seed: 7 },
  )
})
