import { correct } from './errata'
import { readSurahs, readTranslation, readUthmani, verified } from './sources'

const surahs = readSurahs()

test('one changed mark fails the checksum, as does normalising', () => {
  const verses = readUthmani()
  expect(() => verified('uthmani', [verses[0].replace('\u0650', '\u064E'), ...verses.slice(1)])).toThrow('checksum')
  expect(() =>
    verified(
      'uthmani',
      verses.map((verse) => verse.normalize()),
    ),
  ).toThrow('checksum')
})

test.each([
  ['en', 5, 105, 'is your return'],
  ['en', 17, 61, 'the angels'],
  ...[71, 72, 74, 75, 77, 78].map((ayah) => ['en', 18, ayah, 'Khidhr']),
  ['ru', 18, 7, 'и выявить'],
])('%s %d:%d is corrected to "%s"', (lang, surah, ayah, words) => {
  expect(readTranslation(lang, surahs)[surahs[surah - 1].start + ayah - 1]).toContain(words)
})

test('an erratum that no longer applies stops the build', () => {
  expect(() => correct('en', readTranslation('en', surahs), surahs)).toThrow('no longer reads')
})
