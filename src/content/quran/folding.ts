import { foldArabic } from '@/engine/text/arabic'

/** What one character becomes in a search index: a letter, a space that parts words, or nothing. */
export type Fold = (character: string) => string

/** Persian and Urdu forms of letters that our Arabic keys type. */
const ARABIC_FORM: Record<string, string> = { ی: 'ي', ے: 'ي', ک: 'ك', ہ: 'ه', ھ: 'ه', ۃ: 'ه', ں: 'ن' }

export const foldSpelling: Fold = (character) => {
  if (/[[\]\p{Cf}\u0300-\u036F]/u.test(character)) return ''
  if (/\p{Script=Latin}/u.test(character)) return character.normalize('NFD')[0].toLowerCase()
  if (/[\p{L}\p{M}0-9]/u.test(character)) return ARABIC_FORM[character] ?? foldArabic(character).toLowerCase()
  return ' '
}

/** In English an apostrophe lies inside a word (Qur'an), while in French it parts two (l'homme). */
export const foldEnglish: Fold = (character) => (/['‘’`ʿʾ]/.test(character) ? '' : foldSpelling(character))

/** Without alef, hamza and spaces, which is where spellings of the Quran differ: السموات, ياايها. */
export const foldToSkeleton: Fold = (character) => foldSpelling(character).replace(/[اء ]/, '')

export function foldText(text: string, fold: Fold): string {
  return text.split('').map(fold).join('').replace(/ +/g, ' ').trim()
}
