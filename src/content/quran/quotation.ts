import type { Lang } from '@/engine/language'

import { withWholeRanges } from '../readingOrder'
import type { QuranVerse } from './types'

/** The end-of-verse sign, between the verses of a range. */
const BETWEEN_VERSES = ' \u06DD '

/** `2:255` or `2:255-257`, for consecutive verses. The digits are 0–9 in both languages. */
export function verseNumbers(verses: readonly QuranVerse[]): string {
  const [{ surah, ayah }] = verses
  return `${surah.number}:${ayah}${verses.length > 1 ? `-${verses[verses.length - 1].ayah}` : ''}`
}

function citation(verses: readonly QuranVerse[], lang: Lang): string {
  return `${verses[0].surah.name[lang]} ${verseNumbers(verses)}`
}

/** The surah's name and the numbers, for the screen. */
export function shownCitation(verses: readonly QuranVerse[], lang: Lang): string {
  return lang === 'ar' ? withWholeRanges(citation(verses, lang)) : citation(verses, lang)
}

export function arabicOf(verses: readonly QuranVerse[]): string {
  return verses.map((verse) => verse.arabic).join(BETWEEN_VERSES)
}

export function translationOf(verses: readonly QuranVerse[]): string {
  return verses.map((verse) => verse.translation).join(' ')
}

/** What a tap inserts: the verses untouched, then "(Surah name chapter:verse)". */
export function quote(verses: readonly QuranVerse[], lang: Lang): string {
  return `${arabicOf(verses)} (${citation(verses, lang)})`
}

/** Ends an inserted translation, which is how "Check my message" knows it in any language. */
export function translatorCredit(translator: string): string {
  return `(${translator})`
}

/** What a long press inserts: the same, and the translation on a line of its own. */
export function quoteWithTranslation(verses: readonly QuranVerse[], lang: Lang, translator: string): string {
  return `${quote(verses, lang)}\n${translationOf(verses)} ${translatorCredit(translator)}`
}
