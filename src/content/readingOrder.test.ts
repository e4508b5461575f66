import createBidi from 'bidi-js'

import { readAsset } from '../../scripts/support/assets'
import { loadDua } from './dua/dua'
import { QuranLibrary } from './quran/QuranLibrary'
import { quote } from './quran/quotation'
import { dateAfter, withWholeRanges } from './readingOrder'

const bidi = createBidi()
const loadAsset = async (name) => readAsset(name)

/** The characters as they are drawn, from the left. */
const drawn = (text, direction) =>
  bidi.getReorderedString(text, bidi.getEmbeddingLevels(text, direction)).replace(/\p{Cf}/gu, '')

describe.each(['rtl', 'ltr'])('in a line that runs %s', (direction) => {
  test.each(['en', 'ar'])('the reference of a verse and of a range is whole, from the %s layout', async (lang) => {
    for (const reference of ['94:5', '94:5-6']) {
      const { verses } = await new QuranLibrary(loadAsset).search(reference, 'en')
      expect(drawn(quote(verses, lang), direction)).toContain(reference)
    }
  })

  test.each(['٢:٢٥٥-٢٥٧', '2:255-257', '۱-۵', '2.1-5'])('the typed range %s is whole', (range) => {
    expect(drawn(withWholeRanges(`البقرة ${range}`), direction)).toContain(range)
  })

  test('a date keeps its day after words of the other language', () => {
    const line = (before, date, lang) => drawn(`${before} ${dateAfter(before, date, lang)}`, direction)
    for (const before of ['اليوم 🌙:', '١٤٤٨ هـ']) {
      expect(line(before, '28 Rajab 1448 AH', 'en')).toContain('28 Rajab 1448 AH')
    }
    expect(line('Today is', '28 رجب 1448 هـ', 'ar')).toContain('1448 بجر 28')
    expect(line('Today is', '٢٨ رجب ١٤٤٨ هـ', 'ar')).toContain('١٤٤٨ بجر ٢٨')
  })
})

test("every reference in a du'a's Arabic source is drawn as in its English one", async () => {
  const cited = (await loadDua(loadAsset)).filter(({ source }) => source.en.includes(':'))
  expect(cited.length).toBeGreaterThan(5)
  for (const { source } of cited) {
    for (const reference of source.en.match(/\d+:[\d-]+/g)) expect(drawn(source.ar, 'rtl')).toContain(reference)
  }
})

test('no mark is added where none is needed', () => {
  expect(withWholeRanges('البقرة 2:255')).toBe('البقرة 2:255')
  for (const before of ['', 'Today is', 'اليوم\n']) expect(dateAfter(before, '28 Rajab', 'en')).toBe('28 Rajab')
})
