import * as fc from 'fast-check'

import { Typist } from '../../../scripts/replay/Typist'
import { swipePath } from '../../../scripts/support/simulateSwipes'
import { readAsset } from '../../../scripts/support/assets'
import { langOfWord } from '../language'
import { UserMemory } from '../learning/UserMemory'
import { Suggester } from '../suggest/Suggester'
import { SwipeDecoder } from './SwipeDecoder'

const SEEDED = { seed: 7, numRuns: 60 }

let suggester
beforeEach(() => {
  suggester = new Typist().engine.suggester
})

function read(letters, query = {}) {
  const lang = langOfWord(letters)
  const path = swipePath(letters, lang, { style: suggester.rowStyle })
  return new SwipeDecoder(suggester).read({ lang, path, before: '', islamicCapitals: true, ...query })
}

function swipe(typist, word, options) {
  return typist.swipe(swipePath(word, langOfWord(word), options).map(({ x, y, time }) => [x, y, time]))
}

it.each([
  ['helo', 'hello'],
  ['dont', "don't"],
  ['monday', 'Monday'],
  ['ramadan', 'Ramadan'],
  ['responsibilities', 'responsibilities'],
  ['السلام', 'السلام'],
  ['اصبحت', 'أصبحت'],
  ['سوال', 'سؤال'],
  ['سؤال', 'سؤال'],
  ['رءيس', 'رئيس'],
])('reads a path through %s as %s', (letters, word) => {
  expect(read(letters)[0]).toBe(word)
})

it("follows the iPhone's Arabic rows", () => {
  suggester = new Suggester(new UserMemory(), 'ios')
  suggester.load('ar', readAsset('ar.lex'))
  expect(read('مدرسة')[0]).toBe('مدرسة')
})

it('lets the words before choose between words with one path', () => {
  expect(read('to', { before: 'I want ' })[0]).toBe('to')
  expect(read('to', { before: 'it is way ' }).slice(0, 2).sort()).toEqual(['to', 'too'])
  expect(read('god', { before: 'a very ' })[0]).toBe('good')
  expect(read('god', { before: 'oh my ' })[0].toLowerCase()).toBe('god')
})

it('adds no Islamic capital when that is off', () => {
  expect(read('ramadan', { islamicCapitals: false })[0]).toBe('ramadan')
})

it('never offers an obscenity', () => {
  expect(read('fuck')).not.toContain('fuck')
})

it.each(['Zorblat', 'أبزوغش'])('offers %s once it is learned, until it is forgotten', (word) => {
  expect(read(word)).not.toContain(word)
  for (const time of [0, 1])
    suggester.memory.record({ word, lang: langOfWord(word), before: 'with ', isNew: true, time })
  expect(read(word)[0]).toBe(word)
  suggester.memory.forgetAll()
  expect(read(word)).not.toContain(word)
})

it('finds a word that was seldom used among thousands with the same ends', () => {
  const learn = (word, uses) => {
    for (let time = 0; time < uses; time++) suggester.memory.record({ word, lang: 'en', before: '', isNew: true, time })
  }
  const letters = [...'abcdefghijklm']
  for (const a of letters) for (const b of letters) for (const c of letters) learn(`z${a}${b}${c}t`, 3)
  learn('zorblat', 2)
  expect(read('zorblat')[0]).toBe('zorblat')
})

it.each([
  ['a', 'a'],
  ['i', 'I'],
  ['و', 'و'],
])('reads a path that stays on %s as %s', (letter, word) => {
  const [point] = swipePath(letter, langOfWord(letter))
  for (const path of [[point], [point, { ...point, x: point.x + 0.1, time: 50 }]]) {
    expect(read(letter, { path })[0]).toBe(word)
  }
})

it('has no reading without a usable point or a dictionary', () => {
  for (const path of [[], [{ x: NaN, y: Infinity, time: NaN }]]) expect(read('hello', { path })).toEqual([])
  suggester = new Suggester(new UserMemory(), 'android')
  expect(read('hello')).toEqual([])
})

it('reads a path with very many points, or with no times', () => {
  const path = swipePath('thanks', 'en')
  expect(read('thanks', { path: path.flatMap((point) => Array(2000).fill(point)) })[0]).toBe('thanks')
  expect(read('thanks', { path: path.map((point) => ({ ...point, time: 0 })) })[0]).toBe('thanks')
})

it('gives up to four distinct words for any path', () => {
  const number = fc.oneof({ weight: 9, arbitrary: fc.integer({ min: -10, max: 110 }).map((n) => n / 10) }, fc.double())
  const paths = fc.array(fc.record({ x: number, y: number, time: number }), { maxLength: 40 })
  fc.assert(
    fc.property(fc.constantFrom('en', 'ar'), paths, (lang, path) => {
      const words = read('hello', { lang, path })
      expect(words.length).toBeLessThanOrEqual(4)
      expect(new Set(words).size).toBe(words.length)
      for (const word of words) expect(langOfWord(word)).toBe(lang)
    }),
    SEEDED,
  )
})

it('spaces and capitalises swiped words', () => {
  expect(swipe(swipe(new Typist({ sentenceCapitals: true }), 'hello'), 'brother').text).toBe('Hello brother ')
})

it('types what the browser test swipes, with alternatives in the bar', () => {
  const typist = swipe(new Typist().type('Say '), 'helo')
  expect(typist.text).toBe('Say hello ')
  expect(typist.bar).toContain('help')
  expect(swipe(new Typist({ lang: 'ar' }).type('كيف '), 'اصبحت').text).toBe('كيف أصبحت ')
})

it('restores the text when backspace follows a swipe', () => {
  const words = fc.constantFrom('hello', 'tomorrow', "you're", 'masjid', 'شكرا', 'المسجد', 'إلى')
  fc.assert(
    fc.property(words, fc.constantFrom('', 'see you ', 'قال '), fc.nat(), (word, before, seed) => {
      const typist = swipe(new Typist({ before, lang: langOfWord(word) }), word, { noise: 1, seed })
      expect(typist.text.length).toBeGreaterThan(before.length)
      expect(typist.backspace().text).toBe(before)
    }),
    SEEDED,
  )
})
