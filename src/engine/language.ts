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

/** The language of a text's first letter, which sets its direction. Null if it has no English or Arabic letter. */
export function leadingLang(text: string): Lang | null {
  for (const character of text) {
    const lang = langOfWord(character)
    if (lang) return lang
  }
  return null
}

export function otherLang(lang: Lang): Lang {
  return lang === 'en' ? 'ar' : 'en'
}
