import createBidi from 'bidi-js'

import { readAsset } from '../../scripts/support/assets'
import { loadDua } from './dua/dua'
import { QuranLibrary } from './quran/QuranLibrary'
import { quote, shownCitation } from './quran/quotation'
import { withWholeRanges } from './readingOrder'

const bidi = createBidi()
const loadAsset = async (name) => readAsset(name)

/** The characters as they are drawn, from the left. */
const drawn = (text, direction) =>
  bidi.getReorderedString(text, bidi.getEmbeddingLevels(text, direction)).replace(/\p{Cf}/gu, '')

describe.each(['rtl', 'ltr'])('in a line that runs %s', (direction) => {
  test.each(['en', 'ar'])('the reference of a verse and of a range is whole, from the %s layout', async (lang) => {
    for (const reference of ['94:5', '94:5-6']) {
      const { verses } = await new QuranLibrary(loadAsset).search(reference, 'en')
      expect(drawn(shownCitation(verses, lang), direction)).toContain(reference)
    }
  })

  test.each(['٢:٢٥٥-٢٥٧', '2:255-257', '۱-۵', '2.1-5'])('the typed range %s is whole', (range) => {
    expect(drawn(withWholeRanges(`البقرة ${range}`), direction)).toContain(range)
  })
})

test("every reference in a du'a's Arabic source is drawn as in its English one", async () => {
  const cited = (await loadDua(loadAsset)).filter(({ source }) => source.en.includes(':'))
  expect(cited.length).toBeGreaterThan(5)
  for (const { source } of cited) {
    for (const reference of source.en.match(/\d+:[\d-]+/g)) expect(drawn(source.ar, 'rtl')).toContain(reference)
  }
})

test.each(['en', 'ar'])('a range inserted from the %s layout has no invisible mark', async (lang) => {
  const { verses } = await new QuranLibrary(loadAsset).search('94:5-6', 'en')
  expect(quote(verses, lang)).toMatch(/^\P{Cf}+ \u06DD \P{Cf}+ 94:5-6\)$/u)
})
