// The messages are model-written: family and mosque-group chat in English, standard Arabic, dialect and a mix.
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { QuranLibrary } from '@/content/quran/QuranLibrary'
import { langOfWord } from '@/engine/language'
import { letterKeys, nearestLetter } from '@/engine/layout/letterRows'
import { DEFAULT_SHORTCUTS } from '@/engine/shortcuts/defaults'

import { readAsset } from '../support/assets'
import { seededRandom } from '../support/seededRandom'
import { HOSTS_WITH_CONTEXT } from './habits'
import { searchAndTapFirst } from './quranStep'
import { Typist } from './Typist'

const messages = readFileSync(path.join(__dirname, 'fixtures/messages.txt'), 'utf8').trim().split('\n')
const hosts = Object.values(HOSTS_WITH_CONTEXT)
const KEYS = { en: letterKeys('en', 'android'), ar: letterKeys('ar', 'android') }
const PHRASES = DEFAULT_SHORTCUTS.filter(({ trigger }) => /^;(ia|sa|ah|ma|jz|em)$/.test(trigger))

/** Types the text, switching layout as needed, and returns the keys that were hit. */
function write(typist: Typist, text: string, stray = () => 0): string {
  let hit = ''
  for (const character of text) {
    const lang = /\p{L}/u.test(character) && langOfWord(character)
    if (lang && lang !== typist.engine.session.getState().lang) typist.switchLanguage()
    const key = lang && KEYS[lang].find(({ letter }) => letter === character)
    if (key) {
      const touch = { x: key.x + stray(), y: key.y + 0.8 * stray() }
      typist.tap(touch.x, touch.y)
      hit += nearestLetter(KEYS[lang], touch)
    } else {
      typist.type(character)
      hit += character
    }
  }
  return hit
}

const wordsIn = (text: string) => text.trim().toLowerCase().split(' ')

test('careful typing, with shortcuts, changes no word', () => {
  const changed = messages.flatMap((message, at) => {
    const typist = new Typist({}, hosts[at % hosts.length])
    const keys = PHRASES.reduce(
      (text, { trigger, expansion }) => text.replace(` ${expansion} `, ` ${trigger} `),
      `${message} `,
    )
    write(typist, keys)
    const result = wordsIn(typist.text)
    return wordsIn(message).flatMap((word, index) => (word === result[index] ? [] : [`${word} → ${result[index]}`]))
  })
  expect(changed).toEqual([])
})

test('sloppy typing never alters earlier words, and is mended far more often than it is harmed', () => {
  const random = seededRandom(60)
  const stray = () => 0.55 * (random() + random() + random() - 1.5)
  const counts = { words: 0, slips: 0, mended: 0, wronglyMended: 0, harmed: 0 }
  messages.forEach((message, at) => {
    const typist = new Typist({}, hosts[at % hosts.length])
    for (const word of message.split(' ')) {
      const before = typist.text
      const [meant, hit] = [word, write(typist, `${word} `, stray)].map((text) => text.trim().toLowerCase())
      expect(typist.text.slice(0, before.length)).toBe(before)
      const result = typist.text.slice(before.length).trim().toLowerCase()
      counts.words++
      if (hit === meant) counts.harmed += Number(result !== meant)
      else {
        counts.slips++
        if (result === meant) counts.mended++
        else if (result !== hit) counts.wronglyMended++
      }
    }
  })
  expect(counts.mended / counts.slips).toBeGreaterThan(0.65)
  expect(counts.wronglyMended / counts.slips).toBeLessThan(0.05)
  expect(counts.harmed / counts.words).toBeLessThan(0.005)
})

test('a word and a verse added in the middle of a message lose no letter', async () => {
  const quran = new QuranLibrary(async (name) => readAsset(name))
  const { insertion: verse = '' } = await searchAndTapFirst(quran, '94:6', { lang: 'ar', translationLang: 'en' })
  expect(verse).not.toBe('')
  messages.forEach((message, at) => {
    const typist = new Typist({ before: message }, hosts[at % hosts.length])
    const caret = message.indexOf(' ', message.length / 3)
    typist.changeField((field) => field.select(caret))
    typist
      .type(' freind')
      .type(',')
      .press(() => typist.engine.session.insertPassage(verse))
    typist.type('okk').backspace()
    expect(typist.text).toBe(`${message.slice(0, caret)} friend, ${verse} ok${message.slice(caret)}`)
  })
})
