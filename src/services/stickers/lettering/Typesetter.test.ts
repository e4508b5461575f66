/**
 * Takes the builds of fontkit and its packages that a phone gets, not those for Node.
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import * as fc from 'fast-check'

import { readStickerFonts } from '../../../../scripts/support/stickerSamples'
import { STICKER_SIZE } from '../art/art'
import { boundsOf } from '../art/geometry'
import { textArt } from './textArt'

// As on a phone, where the only decoder is for UTF-8.
globalThis.TextDecoder = class extends TextDecoder {
  constructor(label = 'utf-8', options) {
    if (!/^utf-?8$/.test(label)) throw new RangeError(`Unknown encoding: ${label}`)
    super(label, options)
  }
}
// eslint-disable-next-line @typescript-eslint/no-require-imports -- it must load after the decoder is replaced
const { Typesetter } = require('./Typesetter')
const typesetter = new Typesetter(readStickerFonts())

const outlines = (text) => typesetter.outlines(text, typesetter.directionOf(text))

/** Each outline's size, from the left, which tells one letter form from another wherever it stands. */
const forms = (text) =>
  outlines(text).map((outline) => {
    const { left, top, right, bottom } = boundsOf([outline])
    return `${outline.length} ${(right - left).toFixed(3)} ${(bottom - top).toFixed(3)} ${(outline[0].x - left).toFixed(3)}`
  })

test('Arabic letters take their initial, medial and final forms', () => {
  expect(forms('عمل')).toEqual([...forms('\u200Dل'), ...forms('\u200Dم\u200D'), ...forms('ع\u200D')])
  expect(forms('عمل')).not.toEqual([...forms('ل'), ...forms('م'), ...forms('ع')])
})

test('joined letters touch', () => {
  const [last, middle, first] = outlines('عمل')
    .map((outline) => boundsOf([outline]))
    .sort((a, b) => a.left - b.left)
    .filter(({ left, right }) => right - left > 0.3)
  expect(middle.left).toBeLessThanOrEqual(last.right)
  expect(first.left).toBeLessThanOrEqual(middle.right)
})

test('a vowel mark sits over its letter and keeps the join', () => {
  const plain = boundsOf(outlines('مد'))
  const marked = boundsOf(outlines('مُد'))
  expect(forms('مُد')).toEqual(expect.arrayContaining(forms('مد')))
  expect([marked.left, marked.right]).toEqual([plain.left, plain.right])
  expect(marked.top).toBeLessThan(plain.top)
})

test.each([
  ['Eid عيد', ['Eid', 'عيد']],
  ['عيد Eid', ['Eid', 'عيد']],
  ['عيد ١٤٤٨', ['١', '٤', '٤', '٨', 'عيد']],
  ['عيد 27!', ['!', '2', '7', 'عيد']],
  ['(عيد)', ['(', 'عيد', ')']],
])('%s reads in the right order', (text, fromTheLeft) => {
  expect(forms(text)).toEqual(fromTheLeft.flatMap(forms))
})

test.each(['اللّٰهُ', 'لِلّٰهِ', 'ﷺ', 'Qurʾān', 'e\u0301', 'پچگ', '❤'])('%s can be set', (text) => {
  expect(typesetter.canSet(text)).toBe(true)
  expect(textArt(text, typesetter)).not.toBeNull()
})

test.each(['😀', '中', 'שלום', 'a\u064E\u0301\u0E31'])('%s is known to be missing from the fonts', (text) => {
  expect(typesetter.canSet(text)).toBe(false)
})

test('whatever the fonts have is laid out inside the sticker', () => {
  const unit = fc.constantFrom(...'اللهأآمبيةـ\u064E\u0651\u0670\u064F\u0652\u0654\u200C\u200DfiW(«٣7؟ ')
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1, maxLength: 20 }), (typed) => {
      const text = `ل${typed}`.replace(/ +/g, ' ').trim()
      fc.pre(typesetter.canSet(text))
      const { left, top, right, bottom } = boundsOf(textArt(text, typesetter).parts.flatMap(({ lines }) => lines))
      expect(Math.min(left, top)).toBeGreaterThan(8)
      expect(Math.max(right, bottom)).toBeLessThan(STICKER_SIZE - 8)
    }),
    { seed: 7, numRuns: 200 },
  )
})
