import { readFileSync } from 'node:fs'

import * as fc from 'fast-check'

import { langOfWord, LANGS } from '../language'
import { suggestReplies, TEMPLATES } from './suggestReplies'
import wording from './templates/wording.json'

const MESSAGES = readFileSync(`${__dirname}/messages.fixture.txt`, 'utf8')
  .split('\n')
  .filter((line) => line && !line.startsWith('#'))
  .map((line) => /^(\S+) (\S+) (.+)$/.exec(line).slice(1))

const repliesOf = (id, lang) => TEMPLATES.find((template) => template.id === id).replies[lang]

it.each(MESSAGES)('finds %s and answers in %s: %s', (situation, lang, message) => {
  expect(suggestReplies(message, lang === 'en' ? 'ar' : 'en')).toMatchObject({ situation, lang })
})

it('has three to five replies in the right script for every situation', () => {
  expect(new Set(TEMPLATES.map(({ id }) => id)).size).toBe(TEMPLATES.length)
  for (const { category, replies } of TEMPLATES) {
    expect(['greeting', 'eid', 'condolence', 'everyday']).toContain(category)
    for (const lang of LANGS) {
      expect([3, 4, 5]).toContain(new Set(replies[lang]).size)
      expect(new Set(replies[lang].map(langOfWord))).toEqual(new Set([lang]))
    }
  }
})

it('returns a greeting before answering the rest', () => {
  expect(suggestReplies('Assalamu alaikum, Eid Mubarak!', 'en').replies.slice(0, 2)).toEqual([
    'Wa alaikum assalam',
    'Khair Mubarak!',
  ])
  expect(suggestReplies('Jumuah Mubarak! I got the job', 'en').replies).toEqual([
    'Jumuah Mubarak.',
    ...repliesOf('new-job', 'en'),
  ])
  expect(suggestReplies('Wa alaikum salam, how are you?', 'en').replies).toEqual(repliesOf('how-are-you', 'en'))
})

it('offers only condolences for a death, whatever cheerful message it comes with', () => {
  const cheerful = MESSAGES.filter(([id]) => id === 'salam' || TEMPLATES.some((t) => t.id === id && t.isCheerful))
  expect(cheerful.length).toBeGreaterThan(40)
  for (const [, lang, message] of cheerful) {
    const notice = lang === 'en' ? 'My uncle passed away today' : 'توفي عمي اليوم'
    expect(suggestReplies(`${message}. ${notice}`, lang).replies).toEqual(repliesOf('death', lang))
  }
})

it.each([
  ['Eid Mubarak! It is not the same this year', 'Eid Mubarak. May Allah accept from us all.'],
  ['Eid Mubarak. Our son ran away last night', 'Eid Mubarak. May Allah accept from us all.'],
  ['Jumuah Mubarak to you all, my mum has taken a turn', 'Jumuah Mubarak.'],
  ['سنة سعيدة، ابني هرب من البيت', 'جعله الله عام خير وبركة'],
  ['We had a baby girl but she came far too soon', undefined],
  ['Salam, they took him through the big doors an hour ago', 'Wa alaikum assalam'],
  ['صباح الخير، وصلنا خبر من البلد قبل قليل عن الشيخ', 'صباح النور'],
])('answers soberly when the news may be bad: %s', (message, opening) => {
  const { lang, replies } = suggestReplies(message, 'en')
  expect(replies).toEqual([...(opening ? [opening] : []), ...wording.neutral[lang]])
})

it('offers both genders in Arabic', () => {
  const { replies } = suggestReplies('توفيت جارتنا', 'ar')
  expect(replies).toEqual(expect.arrayContaining([expect.stringMatching(/^رحمه /), expect.stringMatching(/^رحمها /)]))
})

it("uses the layout's language for a message without words", () => {
  expect(suggestReplies('👍 https://example.org/eid-mubarak', 'ar')).toMatchObject({ situation: 'neutral', lang: 'ar' })
})

it('reads only the start of a huge clipboard', () => {
  expect(suggestReplies(`Thank you ${'word '.repeat(1e6)} funeral`, 'en').situation).toBe('thanks')
})

it('gives three to five distinct replies for any text', () => {
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...MESSAGES.map(([, , text]) => text)))
  fc.assert(
    fc.property(anyText, anyText, (first, second) => {
      const { replies } = suggestReplies(`${first} ${second}`, 'en')
      expect([3, 4, 5]).toContain(replies.length)
      expect(new Set(replies).size).toBe(replies.length)
    }),
    { seed: 7, numRuns: 300 },
  )
})
