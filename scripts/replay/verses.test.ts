import { loadDua } from '@/content/dua/dua'
import { QuranLibrary } from '@/content/quran/QuranLibrary'

import { readAsset } from '../support/assets'
import { HOSTS_WITH_CONTEXT } from './habits'
import { Typist } from './Typist'

const loadAsset = async (name) => readAsset(name)
const hosts = Object.values(HOSTS_WITH_CONTEXT)
const SWIPE = [
  [4.5, 0.5, 0],
  [6, 1.5, 100],
  [2.5, 0.5, 200],
]
let passages: string[]

beforeAll(async () => {
  const quran = new QuranLibrary(loadAsset)
  const answers = await Promise.all(
    ['1:1-7', '2:1-2', '2:255', '7:206', '19:1', '20:1', '36:1', '56:35', '112:1-4'].map((range) =>
      quran.search(range, 'en'),
    ),
  )
  const verses = answers.flatMap((answer) => answer.verses.map(({ arabic }) => arabic))
  const dua = (await loadDua(loadAsset)).map(({ arabic }) => arabic).filter((arabic) => arabic && arabic.length < 150)
  passages = [...verses, ...new Set(dua)]
})

function withPassage(passage, index) {
  const typist = new Typist({ lang: 'ar' }, hosts[index % hosts.length])
  return typist.press(() => typist.engine.session.insertPassage(passage))
}

test('with the caret anywhere inside, the bar is empty, a swipe does nothing and spaces are only spaces', () => {
  passages.forEach((passage, index) => {
    const typist = withPassage(passage, index)
    const lastLetter = passage.search(/\p{L}\P{L}*$/u)
    for (let caret = 1; caret <= lastLetter; caret++) {
      const [before, after] = [passage.slice(0, caret), passage.slice(caret)]
      typist.changeField((field) => field.setText(passage, caret))
      expect({ before, bar: typist.bar }).toEqual({ before, bar: [] })
      expect(typist.swipe(SWIPE).text).toBe(passage)
      if (after.startsWith(' ')) expect(typist.type('  ').text).toBe(`${before}  ${after}`)
    }
  })
})

test.each<[string, (typist: Typist) => unknown]>([
  ['separators', (typist) => typist.type(' ،')],
  ['deleting the space and typing it again', (typist) => typist.backspace().type('  ').backspace()],
  ['a typo glued to its end', (typist) => typist.backspace().type('المستشقى ').backspace()],
  ['a swipe and its removal', (typist) => typist.backspace().swipe(SWIPE).backspace()],
  ['a prediction', (typist) => typist.pick(typist.bar[0])],
  ['a shortcut and its restore', (typist) => typist.type('؛ان ').backspace()],
  ['a typo in front of it', (typist) => typist.changeField((field) => field.select(0)).type('المستشقى ')],
])('it survives %s', (_name, act) => {
  passages.forEach((passage, index) => {
    const typist = withPassage(passage, index)
    act(typist)
    expect(typist.text).toContain(passage)
  })
})

test('nothing is learned from it, however often it is sent', () => {
  passages.forEach((passage, index) => {
    const typist = withPassage(passage, index)
    for (const ending of [' ', '.', '\n', '']) {
      typist.backspace().type(ending)
      typist.changeField((field) => field.setText('')).press(() => typist.engine.session.insertPassage(passage))
    }
    expect(typist.engine.memory.toData()).toEqual({ words: [], pairs: [], seenOnce: [] })
  })
})

test('everyday tanween does not pass for a verse', () => {
  const typist = new Typist({ lang: 'ar' }).changeField((field) => field.setText('شكرًا جدًّا', 6))
  expect(typist.bar).toHaveLength(3)
})

test('an empty line between two passages is free to write on', () => {
  const [passage] = passages
  const typist = new Typist({ lang: 'ar' })
  typist.changeField((field) => field.setText(`${passage}\n\n${passage}`, passage.length + 1))
  expect(typist.bar).toHaveLength(3)
})
