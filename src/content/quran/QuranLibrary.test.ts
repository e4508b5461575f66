import { readFileSync } from 'node:fs'

import * as fc from 'fast-check'

import { OTHER_NAMES } from '../../../scripts/data/otherSurahNames'
import { searchAndTapFirst } from '../../../scripts/replay/quranStep'
import { readSurahs, readUthmani } from '../../../scripts/data/sources'
import { readAsset } from '../../../scripts/support/assets'
import { QuranLibrary } from './QuranLibrary'
import { quote, quoteWithTranslation, verseNumbers } from './quotation'
import { TRANSLATIONS } from './translations'

const library = new QuranLibrary(async (name) => readAsset(name))
const step = (query, translationLang = 'en', lang = 'en') =>
  searchAndTapFirst(library, query, { lang, translationLang })
const found = async (query, translationLang = 'en') => (await step(query, translationLang)).verses
const surahs = readSurahs()

describe('the search cases', () => {
  const cases = readFileSync(`${__dirname}/search-cases.tsv`, 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .slice(1)
    .map((line) => line.split('\t'))
    .map(([query, expectation, value = '']) => [query, expectation, value])

  test.each(cases)('%s: %s %s', async (query, expectation, value) => {
    const { verses, notice } = await step(query)
    if (expectation === 'includes') expect(verses).toEqual(expect.arrayContaining(value.split(' ')))
    else expect(verses).toEqual(expectation === 'exactly' ? value.split(' ') : [])
    if (expectation === 'error') expect(notice).toBe(value)
    expect(verses.length).toBeLessThanOrEqual(20)
  })
})

describe('references', () => {
  test.each([
    ...['2：255', '２:２５５', ' 2:255 ', '2/255', '2,255', '٢،٢٥٥', '2-255', '002:0255', '2:255-', '2:255-255'],
    ...['\u200f2:255', '(Al-Baqarah 2:255)', '(البقرة 2:255)', 'Quran 2:255', 'Q2:255', 'surah 2 verse 255'],
    ...['Baqarah:255', 'baqara255', 'albaqarah ayah 255', 'Suratul Baqarah, 255', 'سورة البقرة آية ٢٥٥'],
    ...['Ayat ul Kursi', 'ayatal kursi', 'اية الكرسي', 'aytul kursi', 'ayat e kursi?', 'الكرسي', 'آیت الکرسی'],
    ...['2_255', '۲۔۲۵۵', '2::255', '2:255?', 'ch 2 v 255', 'surah no 2 ayah no 255', 'سورۃ البقرۃ ۲۵۵'],
    ...['verse 255 of surah 2', 'ayah 255 baqarah', '2:255 baqarah', 'الآية 255 من سورة البقرة'],
    ...['the cow 255', 'al baqra 255', 'baqarh 255', 'surah e baqarah 255', 'surah baq 255'],
    ...['Qur’an 2:255', "Al-Qur'an 2:255", 'the holy quran 2:255', 'القرآن الكريم ٢:٢٥٥', 'Āyat al-Kursī'],
    ...['‘2:255’', '*2:255*', '2:255;', '2:255 ❤️', 'ayat ul kursi.', 'Al-Baqarah 2 255', 'Al-Baqarah 2/255'],
  ])('%s is 2:255', async (query) => expect(await found(query)).toEqual(['2:255']))

  test.each([
    ...['2:255—256', '2:255-2:256', '2:255 to 256', '٢:٢٥٥ـ٢٥٦', 'البقرة 255 إلى 256', '(Al-Baqarah 2:255-256)'],
    ...['2:255~256', '2:255..256', '2:255--256', '2:255 ـ 256', '2:255, 256', '2:255 and 256', '٢:٢٥٥ و٢٥٦'],
    ...['baqarah from 255 to 256', 'البقرة من 255 الى 256', 'verses 255-256 of baqarah', '(البقرة \u200e2:255-256)'],
  ])('%s is a range', async (query) => expect(await found(query)).toEqual(['2:255', '2:256']))

  test.each([
    ['0:0', 'unknownSurah'],
    ['115', 'unknownSurah'],
    [`${'9'.repeat(40)}:1`, 'unknownSurah'],
    ['surah nothing 3', 'unknownSurah'],
    ['2:287', 'outsideSurah'],
    ['2:257-255', 'reversed'],
    ['18:1-11', 'tooManyVerses'],
    ['-2:255', 'malformed'],
    ['2:-1', 'malformed'],
    ['2:255:3', 'malformed'],
    ['2:255,257', 'malformed'],
    ['2:286-3:1', 'malformed'],
    ['2:10-5', 'reversed'],
    ['verse 300 of baqarah', 'outsideSurah'],
    ['surah mu 3', 'unknownSurah'],
    ['Al-Kahf 2:255', 'malformed'],
  ])('%s is refused as %s', async (query, cause) => {
    expect(await library.search(query, 'en')).toMatchObject({ kind: 'noSuchVerse', fault: { cause } })
  })

  test('every surah is found by each of its names', async () => {
    for (const { number, name } of surahs) {
      for (const spelling of [
        name.en,
        name.en.toUpperCase().replace(/['-]/g, ''),
        name.ar,
        ...(OTHER_NAMES[number] ?? []),
      ]) {
        expect([spelling, await found(`${spelling} 2`)]).toEqual([spelling, [`${number}:2`]])
      }
    }
  })

  test.each(
    Object.entries({
      fateha: 1,
      'al imran': 3,
      'aal e imran': 3,
      nisaa: 4,
      maida: 5,
      taubah: 9,
      toba: 9,
      yousuf: 12,
      mariam: 19,
      'ta ha': 20,
      noor: 24,
      'ya seen': 36,
      rahmaan: 55,
      waqia: 56,
      juma: 62,
      muzammil: 73,
      mudassir: 74,
      zuha: 93,
      kausar: 108,
      kafiroon: 109,
      'al nas': 114,
      'Al-Ikhlāṣ': 112,
      kahaf: 18,
      mohammed: 47,
      fatah: 48,
      hujrat: 49,
      qadar: 97,
      joseph: 12,
      المؤمنين: 23,
      ياسين: 36,
      الاسرا: 17,
      كهف: 18,
    }),
  )('%s is surah %d', async (name, number) => expect(await found(`${name} 1`)).toEqual([`${number}:1`]))

  test.each(['112', '112:', 'ikhlas', 'Surah Ikhlas', 'الإخلاص'])('%s opens the surah', async (query) => {
    expect(await found(query)).toEqual(['112:1', '112:2', '112:3', '112:4'])
  })

  test.each([
    ['يس', 36],
    ['ص', 38],
    ['ق', 50],
    ['طه', 20],
  ])('%s is a surah, not a word', async (name, number) => {
    expect((await found(name)).slice(0, 2)).toEqual([`${number}:1`, `${number}:2`])
  })

  test('a name that is also a word finds the word and offers the surah', async () => {
    expect(await library.search('إبراهيم', 'en')).toMatchObject({ kind: 'matches', namesake: { number: 14 } })
    expect((await found('سورة إبراهيم'))[0]).toBe('14:1')
  })
})

describe('word search', () => {
  test('puts whole words first, and never starts inside an English word', async () => {
    const { verses } = await library.search('ease', 'en')
    expect(verses[0].translation).toMatch(/\bease\b/)
    expect(verses.filter((verse) => !/\bease/i.test(verse.translation))).toEqual([])
  })

  test.each([
    ['fr', 'MISERICORDIEUX', '1:1'],
    ['fr', 'mosquito', '2:26'],
    ['es', 'ramadán', '2:185'],
    ['ru', 'рамадан', '2:185'],
    ['bn', 'রমযান', '2:185'],
    ['ur', 'تعريف الله', '1:2'],
    ['en', "Allah's mercy", '2:64'],
    ['en', 'ربي زدني علما', '20:114'],
    ['en', 'بسم ﷲ', '1:1'],
    ['en', 'musa staff', '2:60'],
    ['en', 'الصبر الصلاة', '2:45'],
    ['unknown', 'mosquito', '2:26'],
    ...Object.entries({
      neighbour: '4:36',
      praying: '4:102',
      mercies: '2:64',
      bees: '16:68',
      travelling: '4:101',
      'God is with the patient': '2:153',
      "don't despair": '39:53',
      'inna lillahi': '2:156',
      inshallah: '18:69',
      mashallah: '18:39',
      'mosquito ❤️': '2:26',
      'مَعَ ٱلۡعُسۡرِ یُسۡرࣰا': '94:6',
      مسؤولا: '17:34',
      رؤوف: '2:143',
      لاكن: '2:12',
      لاريب: '2:2',
      الصوم: '19:26',
      'امرأة فرعون': '28:9',
      'لان شكرتم لازيدنكم': '14:7',
    }).map(([query, verse]) => ['en', query, verse]),
  ])('with the %s translation, %s finds %s', async (lang, query, verse) => {
    expect(await found(query, lang)).toContain(verse)
  })

  test('a quotation may run from one verse into the next', async () => {
    expect(await found('قل هو الله أحد الله الصمد')).toEqual(['112:1', '112:2'])
  })

  test.each([
    ['verily with hardship comes ease', '94:5'],
    ['ان بعد العسر يسرا', '94:5'],
    ['ومن يتقي الله يجعل له مخرجا', '65:2'],
    ['ادعوني استجيب لكم', '40:60'],
  ])('the misremembered "%s" is closest to %s, and is not called a match', async (query, verse) => {
    const { kind, verses } = await library.search(query, 'en')
    expect([kind, verseNumbers([verses[0]])]).toEqual(['closest', verse])
  })

  test.each([
    'mosquito honey',
    'purple elephant airplane',
    'the of and zebra',
    '4 quls',
    'actions are judged by intentions',
    'no such words here',
    'see you soon',
    'هذا وضع صعب',
    'سيارة الاسعاف',
    'حاسوب',
    'ملعب',
  ])('%s finds nothing', async (query) => expect(await found(query)).toEqual([]))

  test('does not take مالك, which the mushaf writes without its alef, for ملك', async () => {
    expect(await found('ملك')).not.toContain('1:4')
  })

  test('a pasted verse finds itself', async () => {
    const verses = readUthmani()
    for (const { number, start } of surahs) {
      if (verses[start + 2].length < 300) expect(await found(verses[start + 2])).toContain(`${number}:3`)
    }
  })

  test.each([
    ['', 'emptyQuery'],
    ['  ', 'emptyQuery'],
    ['a'.repeat(1000), 'queryTooLong'],
    ['.*+?^${}()|[]\\', 'noMatch'],
    ['constructor', 'noMatch'],
    ['🙂', 'noMatch'],
    ['َ', 'noMatch'],
  ])('answers awkward query %#', async (query, kind) => expect(await library.search(query, 'en')).toEqual({ kind }))

  test('any query gives a notice or up to 20 distinct verses', () => {
    const piece = fc.oneof(
      fc.constantFrom(...'0129٢:-. ', 'surah', 'الله', 'the', 'nas'),
      fc.string({ unit: 'binary', maxLength: 2 }),
    )
    return fc.assert(
      fc.asyncProperty(fc.array(piece, { maxLength: 8 }), async (pieces) => {
        const { verses, notice } = await step(pieces.join(''))
        expect(notice === undefined).toBe(verses.length > 0)
        expect(new Set(verses.slice(0, 20)).size).toBe(verses.length)
      }),
      { seed: 5, numRuns: 400 },
    )
  })
})

describe('inserted text', () => {
  test('the Arabic layout names the surah in Arabic and keeps the digits 0–9', async () => {
    expect((await step('١١٢:١', 'en', 'ar')).insertion).toBe(`${readUthmani()[6221]} (الإخلاص 112:1)`)
  })

  test('a range has one reference, and a translation has its translator', async () => {
    const { verses } = await library.search('94:5-6', 'en')
    expect(verseNumbers(verses)).toBe('94:5-6')
    expect(quote(verses, 'en')).toBe(`${verses[0].arabic} ۝ ${verses[1].arabic} (Ash-Sharh 94:5-6)`)
    expect(quoteWithTranslation(verses.slice(1), 'en', 'Saheeh International')).toBe(
      `${verses[1].arabic} (Ash-Sharh 94:6)\nIndeed, with hardship [will be] ease. (Saheeh International)`,
    )
  })

  test.each(TRANSLATIONS.map(({ lang }) => lang))('the %s translation reaches the last verse', async (lang) => {
    expect((await library.search('114:6', lang)).verses[0].translation).toMatch(/\p{L}{3}/u)
  })
})

describe('loading', () => {
  test('reads each file once, and only when a query needs it', async () => {
    const load = jest.fn(async (name) => readAsset(name))
    const fresh = new QuranLibrary(load)
    await fresh.search('', 'en')
    expect(load).not.toHaveBeenCalled()
    await Promise.all([fresh.search('2:255', 'fr'), fresh.search('1:1', 'fr')])
    expect(load.mock.calls.flat().sort()).toEqual(['quran-fr.bin', 'quran-surahs.bin', 'quran-text.bin'])
  })

  test('rejects a file that is cut short, and then tries again', async () => {
    let isDamaged = true
    const fresh = new QuranLibrary(async (name) =>
      readAsset(name).slice(0, isDamaged && name === 'quran-text.bin' ? -1 : undefined),
    )
    await expect(fresh.search('114:6', 'en')).rejects.toThrow('incomplete')
    isDamaged = false
    expect((await fresh.search('114:6', 'en')).kind).toBe('range')
  })
})
