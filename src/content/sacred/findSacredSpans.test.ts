import { readSimple, readSurahs, readUthmani } from '../../../scripts/data/sources'
import { readAsset } from '../../../scripts/support/assets'
import { duaWithTranslation, loadDua } from '../dua/dua'
import { PHRASES } from '../phrases'
import { QuranLibrary } from '../quran/QuranLibrary'
import { quote, quoteWithTranslation } from '../quran/quotation'
import { TRANSLATIONS } from '../quran/translations'
import { findSacredSpans } from './findSacredSpans'

const files = new Map()
const loadAsset = async (name) => files.get(name) ?? files.set(name, readAsset(name)).get(name)
const library = new QuranLibrary(loadAsset)
const locked = async (text) => (await findSacredSpans(text, loadAsset)).map(({ start, end }) => text.slice(start, end))

/** The words that a check would be free to change. */
async function openWords(text) {
  const spans = await findSacredSpans(text, loadAsset)
  const open = spans.reduceRight((rest, { start, end }) => `${rest.slice(0, start)} ${rest.slice(end)}`, text)
  return open.match(/[\p{L}\p{M}]+/gu) ?? []
}

test('every verse is locked, in the spelling of the mushaf and in everyday spelling', async () => {
  for (const verses of [readUthmani(), readSimple()]) {
    for (const { start, verseCount } of readSurahs()) {
      const surah = verses.slice(start, start + verseCount).map((verse) => `${verse} (1)`)
      expect(await openWords(surah.join('\n'))).toEqual([])
    }
  }
})

test.each(['2:255', '20:1', '20:1-2', '80:1', '55:64', '94:5-6', '3:8'])(
  '%s is locked with its reference',
  async (reference) => {
    const { verses } = await library.search(reference, 'en')
    for (const lang of ['en', 'ar'])
      expect(await locked(`teh ${quote(verses, lang)} adn`)).toEqual([quote(verses, lang)])
  },
)

test.each(TRANSLATIONS)('an inserted $lang translation is locked', async ({ lang, translator }) => {
  const { verses } = await library.search('2:152', lang)
  expect(await openWords(`teh ${quoteWithTranslation(verses, 'en', translator)} adn`)).toEqual(['teh', 'adn'])
})

test("every du'a is locked with its translation", async () => {
  for (const entry of await loadDua(loadAsset)) {
    expect(await openWords(`teh ${duaWithTranslation(entry)} adn`)).toEqual(['teh', 'adn'])
  }
})

test('every phrase is locked, but not inside another word', async () => {
  for (const phrase of PHRASES.flatMap(({ latin, arabic }) => [latin, arabic])) {
    expect(await locked(`teh ${phrase}, adn`)).toEqual([phrase])
  }
  expect(await locked('Ameenah said ramadan mubarak')).toEqual([])
})

test.each([
  ['تذكر دايما ان مع العسر يسرا يا صديقي', 'ان مع العسر يسرا'],
  ['قرات الله نور السموات والارض امبارح', 'الله نور السموات والارض'],
  ['نقرا اياك نعبد و اياك نستعين امبارح', 'اياك نعبد و اياك نستعين'],
  ['نقرا الحمد لله رب العالمين , الرحمن الرحيم امبارح', 'الحمد لله رب العالمين , الرحمن الرحيم'],
  ['نقرا الفاتحه و قُلْ هُوَ ٱللَّهُ أَحَدٌ امبارح', 'و قُلْ هُوَ ٱللَّهُ أَحَدٌ'],
  ['نقرا الفاتحه وانا اعطيناك الكوثر امبارح', 'وانا اعطيناك الكوثر'],
  ['نقرا قل ہو اللہ احد امبارح', 'قل ہو اللہ احد'],
  ['نقرا إِنَّ مَعَ ٱلۡعُسۡرِ یُسۡرࣰا امبارح', 'إِنَّ مَعَ ٱلۡعُسۡرِ یُسۡرࣰا'],
  ['teh ﻗﻞ ﻫﻮ ﺍﻟﻠﻪ ﺃﺣﺪ adn', 'ﻗﻞ ﻫﻮ ﺍﻟﻠﻪ ﺃﺣﺪ'],
  ['نزلت ﴿اقرا﴾ اولا', '﴿اقرا﴾'],
  ['نقرا {فاذكروني اذكركم} امبارح', '{فاذكروني اذكركم}'],
  ['دعيت اللهم قني عذابك يوم تبعث عبادك امبارح', 'اللهم قني عذابك يوم تبعث عبادك'],
  ['قال تعالى: الم ذلك الكتاب لا ريب فيه', 'الم ذلك الكتاب لا ريب فيه'],
])('finds the quotation typed in %s', async (text, quotation) => expect(await locked(text)).toEqual([quotation]))

test('locks English that is quoted beside its reference', async () => {
  expect(await openWords('remeber, with hardship will be ease [Quran 94:6]')).toEqual(['remeber'])
})

test.each(['ذهبت الى المدرسه صباحا', 'نلتقي بين الظهر والعصر', 'see you (at 5:30) tomorow'])(
  'leaves %s open',
  async (text) => expect(await locked(text)).toEqual([]),
)

test('loads nothing for everyday English', async () => {
  const load = jest.fn()
  await findSacredSpans('InshaAllah I will definately come at 5:30 tomorow', load)
  expect(load).not.toHaveBeenCalled()
})

test('rejects when a file cannot be loaded, rather than leave a verse open', async () => {
  await expect(findSacredSpans('قل هو الله أحد', () => Promise.reject(new Error('gone')))).rejects.toThrow('gone')
})
