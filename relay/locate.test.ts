import * as fc from 'fast-check'

import { locateMistakes } from './locate'

const mistake = (quote, before = '', replacement = 'X') => ({ quote, before, replacement, message: 'Why' })
const starts = (text, ...mistakes) => locateMistakes(text, mistakes).map(({ start }) => start)

it('counts in UTF-16 units, past emoji and Arabic', () => {
  expect(starts('🌙 سلام frend', mistake('frend', 'wrong context'))).toEqual([8])
})

it('matches whole words only', () => {
  expect(starts("this isn't it, is it", mistake('is'))).toEqual([15])
  expect(starts("it's here", mistake('it'))).toEqual([])
  expect(starts('كتبَ الدرس', mistake('كتب'))).toEqual([])
  expect(starts('hi 🌙', mistake('\uD83C'))).toEqual([])
})

it('picks among repeats by the words before, and otherwise does not guess', () => {
  const text = 'their car is over their'
  expect(starts(text, mistake('their', 'is over'))).toEqual([18])
  expect(starts(text, mistake('their', ''))).toEqual([0])
  expect(starts(text, mistake('their', 'not here'))).toEqual([])
  expect(starts('so gud so gud', mistake('gud', 'so'), mistake('gud', 'so'))).toEqual([3, 10])
})

it('finds a quote whatever the shape of its apostrophes', () => {
  expect(starts('it’s you’re car, you’re late', mistake("you're", "it's"))).toEqual([5])
  expect(starts('it’s here', mistake('it’s', '', "it's"))).toEqual([])
})

it('drops a fix that changes nothing', () => {
  expect(starts('all good', mistake('good', 'all', 'good'))).toEqual([])
})

it('gives only ordered, separate spans that hold a quote', () => {
  const words = (maxLength) =>
    fc.array(fc.constantFrom('a', 'an', 'في', '🌙', ','), { minLength: 1, maxLength }).map((list) => list.join(' '))
  fc.assert(
    fc.property(words(12), fc.array(fc.tuple(words(2), words(1))), (text, quotes) => {
      let previousEnd = 0
      for (const issue of locateMistakes(
        text,
        quotes.map(([quote, before]) => mistake(quote, before, `<${quote}>`)),
      )) {
        expect(issue.start).toBeGreaterThanOrEqual(previousEnd)
        expect(`<${text.slice(issue.start, issue.end)}>`).toBe(issue.replacement)
        previousEnd = issue.end
      }
    }),
    { seed: 7 },
  )
})
