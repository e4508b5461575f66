import { stripArabicMarks } from '@/engine/text/arabic'

import { readAsset } from '../../../scripts/support/assets'
import { QuranLibrary } from '../quran/QuranLibrary'
import { duaWithTranslation, loadDua, momentAt } from './dua'

const loadAsset = async (name) => readAsset(name)
const span = (first, last) => Array.from({ length: last - first + 1 }, (_, step) => first + step)
let entries
const entry = (id) => entries.find((candidate) => candidate.id === id)
const letters = (id) => stripArabicMarks(entry(id).arabic)

beforeAll(async () => {
  entries = await loadDua(loadAsset)
})

test.each([
  ['afterPrayer', span(66, 73)],
  ['morning', [...span(75, 96), 98]],
  ['evening', [...span(75, 92), 96, 97, 98]],
  ['sleep', span(99, 111)],
])('%s has all its entries, in the order of the book', (moment, numbers) => {
  expect(entries.filter((dua) => dua.moment === moment).map((dua) => dua.number)).toEqual(numbers)
})

test('only six entries are worded differently in the evening', () => {
  const differing = span(75, 92).filter((n) => entry(`morning-${n}`).arabic !== entry(`evening-${n}`).arabic)
  expect(differing).toEqual([77, 78, 80, 81, 89, 90])
})

test.each([
  [77, ['أمسينا وأمسى الملك لله', 'خير ما في هذه الليلة وخير ما بعدها', 'شر ما في هذه الليلة وشر ما بعدها']],
  [78, ['بك أمسينا، وبك أصبحنا', 'وإليك المصير']],
  [80, ['إني أمسيت أشهدك']],
  [81, ['ما أمسى بي']],
  [89, ['أمسينا وأمسى', 'هذه الليلة: فتحها، ونصرها، ونورها، وبركتها، وهداها', 'ما فيها وشر ما بعدها']],
  [90, ['أمسينا على فطرة']],
])('entry %d has the evening wording', (number, wordings) => {
  const { transliteration, translation } = entry(`evening-${number}`)
  for (const wording of wordings) expect(letters(`evening-${number}`)).toContain(wording)
  expect(transliteration).toMatch(/ams/i)
  expect(translation).toMatch(/evening/i)
  if (number !== 78)
    expect(letters(`evening-${number}`) + transliteration + translation).not.toMatch(/أصبح|اليوم|ṣbaḥ|morning/i)
})

test.each([
  ...['afterPrayer-70', 'morning-76', 'evening-76', 'sleep-99'].map((id) => [id, '1:1 112 1:1 113 1:1 114']),
  ...['afterPrayer-71', 'sleep-100'].map((id) => [id, '2:255']),
  ['sleep-101', '2:285-286'],
])('%s is %s from the Quran file, byte for byte', async (id, references) => {
  const library = new QuranLibrary(loadAsset)
  const answers = await Promise.all(references.split(' ').map((reference) => library.search(reference, 'en')))
  expect(entry(id).arabic.split(/\n| ۝ /)).toEqual(answers.flatMap(({ verses }) => verses.map((verse) => verse.arabic)))
  expect(duaWithTranslation(entry(id))).toMatch(/\n[^\n]+ \(Saheeh International\)$/)
})

test('the Throne Verse follows the prayer for refuge in the morning', () => {
  const [opening, verse] = entry('morning-75').arabic.split('\n')
  expect(stripArabicMarks(opening)).toBe('أعوذ بالله من الشيطان الرجيم')
  expect(verse).toBe(entry('sleep-100').arabic)
})

test('every word is vowelled, and no count or instruction is among them', () => {
  for (const dua of entries.filter(({ number, translator }) => number !== 110 && !translator)) {
    expect(dua.arabic).toMatch(/^[\u0621-\u063A\u0641-\u0652 ،.:]+$/)
    expect(dua.arabic.split(' ').filter((word) => stripArabicMarks(word) === word)).toEqual([])
    expect(letters(dua.id)).not.toMatch(/مرات|مرة|ثلاث/)
    expect(dua.transliteration && dua.translation && dua.source.en && dua.source.ar).toBeTruthy()
  }
  expect(entry('sleep-110')).toMatchObject({ arabic: '', note: { en: expect.stringContaining('Al-Mulk') } })
})

test('has the counts and vowels on which copies of the book go wrong', () => {
  expect(entry('morning-83').counts).toEqual([7])
  expect(entry('sleep-106').counts).toEqual([33, 33, 34])
  expect(entry('morning-80').arabic).toContain('وَمَلَائِكَتَكَ')
  expect(entry('morning-98').arabic).toContain('نَبِيِّنَا')
  expect(letters('sleep-107')).toContain('ورب الأرض')
})

test('opens on the group that suits the hour', () => {
  expect([2, 6, 13, 18, 22].map(momentAt)).toEqual(['sleep', 'morning', 'afterPrayer', 'evening', 'sleep'])
})
