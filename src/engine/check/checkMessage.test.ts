import * as fc from 'fast-check'

import { readAsset } from '../../../scripts/support/assets'
import { LANGS } from '../language'
import { UserMemory } from '../learning/UserMemory'
import { Suggester } from '../suggest/Suggester'
import { checkMessage, screenFixes } from './checkMessage'
import { cutWords } from './edges'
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
      'I definately recieved yuor mesage': 'I definitely received your message',
      'Salam akhi, ramadan ends tomorow inshallah': 'Salam akhi, Ramadan ends tomorrow inshallah',
      'اريد الذهاب الى البيت': 'أريد الذهاب إلى البيت',
      'But noone came': 'But no one came',
      'ذهبت إلى المدرسه': 'ذهبت إلى المدرسة',
      'سوف أذهب الى الجامعة غدا مع أخي': 'سوف أذهب إلى الجامعة غدا مع أخي',
      'انشاء الله نراكم': 'إن شاء الله نراكم',
      'وانشاء الله تكون بخير': 'وإن شاء الله تكون بخير',
      'Salam akhi, see you tomorow inshaAllah': 'Salam akhi, see you tomorrow inshaAllah',
    },
    [
      'I met Kowalczyk and Tomorow',
      'See www.tomorow.com/teh?a,bc or teh@mail.org #tomorow',
      'Make wudu, akhi',
      'That is sooo good',
      'La ilaha illa anta subhanaka inni kuntu minaz zalimin',
      'Kya haal hai bhai, sab theek hai?',
      'ازيك يا باشا عامل ايه؟ انا هاجي بكره',
      'تأمل إنشاء الله للكون',
    ],
  ],
  ['islamicCapital', { 'See you in ramadan': 'See you in Ramadan' }, ['See you in Ramadan']],
  [
    'doubledWord',
    { 'Go to the the shop': 'Go to the shop', 'Ask the the the imam': 'Ask the imam', 'هو في في البيت': 'هو في البيت' },
    [
      'He had had a very very long day',
      'I know that that is so',
      'Log in in the morning',
      'Turn it in in time',
      'What I asked for for Eid',
      'What he has has gone',
      'He he that is funny',
      'The man I spoke to to book it',
      'من من الإخوة سيحضر؟',
      'شوي شوي',
    ],
  ],
  [
    'article',
    { 'It is a apple': 'It is an apple', 'In a hour': 'In an hour', 'Buy an car': 'Buy a car' },
    [
      'A university, a euro, a one and an honest man',
      'Plan A always works',
      'An MRI or an hour',
      'A usb stick, a url and an mba',
    ],
  ],
  [
    'capital',
    {
      'yes. we can': 'Yes. We can',
      'On friday in london': 'On Friday in London',
      "So i think i'm late": "So I think I'm late",
    },
    [
      'Ask Dr. who',
      'Well... maybe',
      'Fruit, e.g. apples',
      'iPhone is here',
      'Come on Sat. and stay',
      'It is 5 km. from here',
      'Ṣalātuṣ-ṣubḥi',
      'We may march with turkey',
      'Steps: 1. wash 2. rinse',
    ],
  ],
  [
    'spacing',
    {
      'Yes , please': 'Yes, please',
      'Yes,please': 'Yes, please',
      'At 5 , by the cafe .Thanks': 'At 5, by the cafe. Thanks',
      'Two  spaces': 'Two spaces',
      'نعم ، شكرا': 'نعم، شكرا',
    },
    ['It costs 1,000 or .5 more', 'Wait ... what', 'Nice :)'],
  ],
  [
    'modalOf',
    {
      'I could of gone': 'I could have gone',
      "You shouldn't of": "You shouldn't have",
      'I SHOULD OF GONE': 'I SHOULD HAVE GONE',
    },
    ['I could of course go', 'The might of armies', 'It is a must of modern life'],
  ],
  [
    'confusedWord',
    {
      'Your welcome!': "You're welcome!",
      'Maybe your right': "Maybe you're right",
      'I think its a cat': "I think it's a cat",
      'Your welcome to come if its raining': "You're welcome to come if it's raining",
      'Tell me if your coming, its cold today': "Tell me if you're coming, it's cold today",
      "On it's own": 'On its own',
      "Bring you're own": 'Bring your own',
    },
    [
      'Your welcome was warm',
      'Use your right hand',
      'It is on your right, past the shop',
      'That is your right!',
      'Is your a/c working?',
      'Thanks for your never ending support',
      'Its tail is long',
      'Thanks for your welcome to us, and for your coming.',
      'I hate winter and its cold.',
      'Your so called help',
      'The school and its a level results',
      "You're family",
    ],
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

it.each([
  ['Come tomorow , please', 'tomorrow,'],
  ['البيت و المدرسه?', 'والمدرسة؟'],
  ['Hello!how are you', '! How'],
])('offers one fix for a word and the punctuation beside it in %s', (text, replacement) => {
  expect(check(text)).toMatchObject([{ replacement }])
})

const LONG = 'boy went down the road to see his friend at'
it.each([
  ['a long context', { before: `teh ${LONG} teh`, after: '' }, `teh ${LONG} the`],
  ['a long context after the caret', { before: '', after: `teh ${LONG} teh` }, `The ${LONG} teh`],
  ['a short context', { before: 'teh boy', after: ' tomorow' }, 'The boy tomorrow'],
  ['a first word with its capital', { before: `Teh ${LONG}`, after: '' }, `The ${LONG}`],
  ['the whole field', { before: `teh ${LONG}`, after: ` ${LONG} teh`, reachesStart: true }, `The ${LONG} ${LONG} the`],
])('leaves only the words that may be cut, given %s', (_, visible, fixed) => {
  const text = visible.before + visible.after
  expect(applyFixes(text, check(text, cutWords({ reachesStart: false, ...visible })))).toBe(fixed)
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

it('drops an outside fix that touches another, as the two could join a word to a verse', () => {
  const message = { text: 'كتبت: قل هو الله أحد', locked: [{ start: 6, end: 20 }] }
  const fixes = [4, 5].map((start) => ({ start, end: start + 1, replacement: '' }))
  expect(screenFixes(message, suggester, fixes)).toEqual([fixes[0]])
})

it.each([
  [0, 4, 'ف'],
  [18, 21, 'ا ثم'],
  [18, 19, '\u064B '],
])('drops an outside fix at %d-%d that would join a locked word', (start, end, replacement) => {
  const message = { text: 'قال قل هو الله أحد ثم سكت', locked: [{ start: 4, end: 18 }] }
  expect(screenFixes(message, suggester, [{ start, end, replacement }])).toEqual([])
})
