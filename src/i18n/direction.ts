import { type Lang, leadingLang } from '@/engine/language'

export type Direction = 'ltr' | 'rtl'

export const DIRECTIONS: Record<Lang, Direction> = { en: 'ltr', ar: 'rtl' }

const ISOLATES: Record<Direction, string> = { ltr: '\u2066', rtl: '\u2067' }
const END_ISOLATE = '\u2069'

/** Keeps a text in its own direction inside a sentence: otherwise `;ia` reads `ia;` in Arabic. */
export function isolate(text: string): string {
  return `${ISOLATES[DIRECTIONS[leadingLang(text) ?? 'en']]}${text}${END_ISOLATE}`
}
