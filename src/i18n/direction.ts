import { type Lang, langOfWord } from '@/engine/language'

export type Direction = 'ltr' | 'rtl'

export const DIRECTIONS: Record<Lang, Direction> = { en: 'ltr', ar: 'rtl' }

const ISOLATES: Record<Direction, string> = { ltr: '\u2066', rtl: '\u2067' }
const END_ISOLATE = '\u2069'

/** The language of a text's first letter, which sets its direction. Null if it has no English or Arabic letter. */
export function leadingLang(text: string): Lang | null {
  for (const character of text) {
    const lang = langOfWord(character)
    if (lang) return lang
  }
  return null
}

/** Keeps a text in its own direction inside a sentence: otherwise `;ia` reads `ia;` in Arabic. */
export function isolate(text: string): string {
  return `${ISOLATES[DIRECTIONS[leadingLang(text) ?? 'en']]}${text}${END_ISOLATE}`
}
