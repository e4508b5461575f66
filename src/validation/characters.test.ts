import * as fc from 'fast-check'

import { countCharacters, excerpt, fitsIn } from './characters'

const CHARACTERS = ['a', 'e\u0301', 'ع', 'لَّ', '\n', ' ', '😀', '🤲🏽', '👨‍👩‍👧‍👦', '🇸🇦', '❤️', '1️⃣', 'ﷺ']

test('counts characters as people see them', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...CHARACTERS), { maxLength: 40 }), (characters) => {
      const text = characters.join('')
      expect(countCharacters(text, 20)).toBe(characters.length)
      expect(fitsIn(text, 20)).toBe(characters.length <= 20)
    }),
    { seed: 4 },
  )
})

test('stops counting a huge paste', () => {
  expect(countCharacters('a'.repeat(5000), 500)).toBe(5000)
  expect(countCharacters('a'.repeat(5_000_000), 500)).toBe(Infinity)
})

test('an endless pile of marks is not one character', () => {
  expect(fitsIn(`a${'\u0301'.repeat(100_000)}`, 500)).toBe(false)
})

test('an excerpt is one short line and splits no emoji', () => {
  expect(excerpt(' one\n\ntwo ')).toBe('one two')
  expect(excerpt('👨‍👩‍👧‍👦'.repeat(31))).toBe(`${'👨‍👩‍👧‍👦'.repeat(30)}…`)
})
