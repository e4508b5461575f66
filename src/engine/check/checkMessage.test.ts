import * as fc from 'fast-check'

import { readAsset } from '../../../scripts/support/assets'
import { LANGS } from '../language'
import { UserMemory } from '../learning/UserMemory'
import { Suggester } from '../suggest/Suggester'
import { checkMessage, edgeSpans, screenFixes } from './checkMessage'
import { applyFixes } from './issues'

const suggester = new Suggester(new UserMemory(), 'android')
for (const lang of LANGS) suggester.load(lang, readAsset(`${lang}.lex`))

const check = (text, locked = []) => checkMessage({ text, locked }, suggester, true)

describe.each([
  [
    'spelling',
    {
      'I will definately come tomorow': 'I will definitely come tomorrow',
      'teh end': 'The end',
      'ذهبت إلى المدرسه': 'ذهبت إلى المدرسة',
    },
    [
      'I met Kowalczyk and Tomorow',
      'See www.tomorow.com/teh?a,bc or teh@mail.org #tomorow',
      'Make wudu, akhi',
      'That is sooo good',
    ],
  ],
  ['islamicCapital', { 'See you in ramadan': 'See you in Ramadan' }, ['See you in Ramadan']],
  [
    'doubledWord',
    { 'Go to the the shop': 'Go to the shop', 'هو في في البيت': 'هو في البيت' },
    ['He had had a very very long day', 'I know that that is so', 'Log in in the morning', 'شوي شوي'],
  ],
  [
    'article',
    { 'It is a apple': 'It is an apple', 'In a hour': 'In an hour', 'Buy an car': 'Buy a car' },
    ['A university, a euro, a one and an honest man', 'Plan A always works', 'An MRI or an hour'],
  ],
  [
    'capital',
    { 'yes. we can': 'Yes. We can', "So i think i'm late": "So I think I'm late" },
    ['Ask Dr. who', 'Well... maybe', 'Fruit, e.g. apples', 'iPhone is here'],
  ],
  [
    'spacing',
    {
      'Yes , please': 'Yes, please',
      'Yes,please': 'Yes, please',
      'Two  spaces': 'Two spaces',
      'نعم ، شكرا': 'نعم، شكرا',
    },
    ['It costs 1,000 or .5 more', 'Wait ... what', 'Nice :)'],
  ],
  [
    'modalOf',
    { 'I could of gone': 'I could have gone', "You shouldn't of": "You shouldn't have" },
    ['I could of course go', 'The might of armies'],
  ],
  [
    'confusedWord',
    {
      'Your welcome!': "You're welcome!",
      'I think its a cat': "I think it's a cat",
      "On it's own": 'On its own',
      "Bring you're own": 'Bring your own',
    },
    ['Your welcome was warm', 'Use your right hand', 'Its tail is long', "You're family"],
  ],
  ['arabicPunctuation', { 'كيف حالك?': 'كيف حالك؟', 'نعم,شكرا': 'نعم، شكرا' }, ['How are you?', 'السعر 1,500 ريال']],
  ['detachedWaw', { 'الخبز و الحليب': 'الخبز والحليب' }, ['الخبز والحليب', 'بين 3 و 4', 'حرف و مهم']],
])('%s', (reason, fixes, sound) => {
  it.each(Object.entries(fixes))('fixes %s', (text, fixed) => {
    expect(check(text).map((fix) => fix.reason)).toContain(reason)
    expect(applyFixes(text, check(text))).toBe(fixed)
  })

  it.each(sound)('leaves %s', (text) => expect(check(text)).toEqual([]))
})

it('fixes a word and the punctuation beside it together', () => {
  for (const [text, fixed] of [
    ['Come tomorow , please', 'Come tomorrow, please'],
    ['البيت و المدرسه?', 'البيت والمدرسة؟'],
  ]) {
    expect(applyFixes(text, check(text))).toBe(fixed)
  }
})

it('leaves words that the edges of the visible text may have cut', () => {
  const text = 'teh end of teh tomorow'
  expect(applyFixes(text, check(text, edgeSpans(text, false, false)))).toBe('teh end of the tomorow')
})

it('never changes locked text, and gives fixes that are apart', () => {
  const piece = fc.constantFrom('teh', 'the', 'a', 'apple', 'i', ',', '?', ' ', 'و', 'في', 'المدرسه', '🌙', '\n')
  const anyText = fc.array(piece, { maxLength: 10 }).map((pieces) => pieces.join(' '))
  fc.assert(
    fc.property(anyText, anyText, (free, locked) => {
      const text = `${free} ${locked}`
      const fixes = check(text, [{ start: free.length + 1, end: text.length }])
      expect(applyFixes(text, fixes).endsWith(locked)).toBe(true)
      fixes.slice(1).forEach((fix, index) => expect(fix.start).toBeGreaterThanOrEqual(fixes[index].end))
    }),
    { seed: 7 },
  )
})

it('drops outside fixes that are out of range, overlapping, or on locked or protected text', () => {
  const text = 'We meat after wudu with Sam at x.org sacred'
  const spans = [
    [3, 7],
    [0, 7],
    [-1, 2],
    [37, 99],
    [8, 8],
    [8.5, 13],
    [9, 11],
    [14, 18],
    [24, 27],
    [31, 36],
    [37, 43],
  ]
  const fixes = spans.map(([start, end]) => ({ start, end, replacement: 'meet' }))
  expect(screenFixes({ text, locked: [{ start: 37, end: 43 }] }, suggester, fixes)).toEqual([fixes[0]])
})
