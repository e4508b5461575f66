import { withBareAlefs } from '@/engine/text/arabic'

import { readSacredTexts } from '../lexicon/sacredWords'
import { swipePath } from '../support/simulateSwipes'
import { HOSTS_WITH_CONTEXT } from './habits'
import { Typist } from './Typist'

const typed = (keys, host?) => new Typist({ lang: 'ar' }, host).type(keys)
const swipe = (typist, word) => typist.swipe(swipePath(word, 'ar').map(({ x, y, time }) => [x, y, time]))

test('no word of a verse or a du’a is corrected when it is typed by hand', () => {
  const { suggester } = new Typist().engine
  const pairs = readSacredTexts().flatMap((words) => words.map((word, at) => `${words[at - 1] ?? ''} ${word}`))
  // Only a word that some place would change needs trying in each of its places.
  const correctionOf = (word, before) =>
    suggester.rank({ lang: 'ar', typed: word, touches: [], before, islamicCapitals: true }).correction
  const words = new Set(pairs.map((pair) => pair.split(' ')[1]))
  const atRisk = new Set([...words].filter((word) => !suggester.isKnown(word) || correctionOf(word, 'في ')))
  const tried = pairs.map((pair) => pair.split(' ')).filter(([, word]) => atRisk.has(word))
  expect([words.size > 14_000, tried.length > 50]).toEqual([true, true])
  expect(tried.filter(([before, word]) => correctionOf(word, before && `${before} `))).toEqual([])
})

test.each(['بسم الله الرحمن الرحيم الم ذلك الكتاب', 'قال تعالى: آلآن وقد عصيت قبل', 'ام أمنتم من في السماء'])(
  'nor is one after a lead-in, or after a word without its hamza: %s',
  (text) => expect(typed(`${text}.`).text.slice(2)).toBe(`${text.slice(2)}.`),
)

test('a hamza that autocorrect gave it is never changed by its next word', () => {
  const { suggester } = new Typist().engine
  const pairs = readSacredTexts().flatMap((words) => words.slice(1).map((next, at) => [words[at], next]))
  const corrected = pairs.filter(([word]) => !suggester.isKnown(withBareAlefs(word)))
  expect(corrected.length).toBeGreaterThan(5000)
  expect(corrected.filter(([word, next]) => suggester.hamzaBefore(word, next))).toEqual([])
})

test('a verse’s word is still corrected where it is a slip', () => {
  expect(typed('إن علينا جمعه وقرآنه.').text).toBe('إن علينا جمعه وقرآنه.')
  expect(typed('فأن لله خمسه.').text).toBe('فأن لله خمسه.')
  expect(typed('عندي خمسه كتب.').text).toBe('عندي خمسة كتب.')
})

describe('a hamza that was left out', () => {
  test.each([
    ['انا لله وانا اليه راجعون', 'إنا لله وإنا إليه راجعون'],
    ['انا اعطيناك الكوثر', 'إنا أعطيناك الكوثر'],
    ['انا انزلناه في ليلة القدر', 'إنا أنزلناه في ليلة القدر'],
    ['وما ادراك ما ليلة القدر', 'وما أدراك ما ليلة القدر'],
    ['وانا على عهدك', 'وأنا على عهدك'],
    ['انا معكم', 'أنا معكم'],
    ['انا في البيت', 'أنا في البيت'],
  ])('follows the words on both sides: %s', (keys, text) => {
    for (const host of Object.values(HOSTS_WITH_CONTEXT)) expect(typed(`${keys}.`, host).text).toBe(`${text}.`)
  })

  test('is also settled by a picked or swiped word', () => {
    const picked = typed('انا اعطيناك').pick('أعطيناك')
    expect(picked.text).toBe('إنا أعطيناك ')
    expect(picked.backspace().text).toBe('أنا اعطيناك')
    const swiped = swipe(swipe(typed(''), 'انا'), 'انزلناه')
    expect(swiped.text).toBe('إنا أنزلناه ')
    expect(swiped.backspace().text).toBe('أنا ')
    expect(swipe(typed('انا'), 'انزلناه').text).toBe('إنا أنزلناه ')
  })

  test('follows the reading of a swipe that the user picks', () => {
    const typist = swipe(typed('انا '), 'سمعنا')
    expect(typist.text).toBe('إنا سمعنا ')
    expect(typist.pick('سمعت').text).toBe('أنا سمعت ')
  })

  test('is left as it was swiped when autocorrect is off', () => {
    const typist = new Typist({ lang: 'ar', settings: { autocorrect: false } })
    expect(swipe(typist, 'انا').type('لله ').text).toBe('أنا لله ')
  })

  test('is learned as it ends up', () => {
    const { pairs } = typed('انا لله. '.repeat(3)).engine.suggester.memory
    expect([pairs.after('إنا').pairs.has('لله'), pairs.after('أنا')]).toEqual([true, undefined])
  })

  test('goes back with one backspace, for good', () => {
    const typist = typed('انا لله ').backspace()
    expect(typist.text).toBe('أنا لله')
    expect(typist.type(' ').text).toBe('أنا لله ')
  })

  test('is not changed if the user chose it', () => {
    expect(typed('أنا لله ').text).toBe('أنا لله ')
    expect(typed('انا ').backspace().type(' لله ').text).toBe('انا لله ')
    const retyped = typed('انا ')
    retyped.press(() => retyped.engine.session.deleteWord())
    expect(retyped.type('أنا لله ').text).toBe('أنا لله ')
  })
})
