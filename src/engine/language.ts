export const LANGS = ['en', 'ar'] as const
export type Lang = (typeof LANGS)[number]

const ARABIC_LETTER = /[\u0621-\u063A\u0641-\u064A\u066E-\u06D3]/
const LATIN_LETTER = /[A-Za-z\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u024F]/

/** The language whose script a word is in; null for mixed scripts, other scripts and no letters. */
export function langOfWord(word: string): Lang | null {
  const isArabic = ARABIC_LETTER.test(word)
  if (isArabic === LATIN_LETTER.test(word)) return null
  return isArabic ? 'ar' : 'en'
}

export function otherLang(lang: Lang): Lang {
  return lang === 'en' ? 'ar' : 'en'
}
