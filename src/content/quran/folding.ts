import { foldArabicScript } from '@/engine/text/arabic'

/** What one character becomes in a search index: a letter, a space that parts words, or nothing. */
export type Fold = (character: string) => string

/** For names, which are written with and without accents and apostrophes: Qur’an, Āl ʿImrān. */
export function plainSpelling(text: string): string {
  return foldArabicScript(text)
    .normalize('NFD')
    .replace(/[\p{M}'‘’`ʿʾ]/gu, '')
    .toLowerCase()
}

const foldSpelling: Fold = (character) => {
  if (/[[\]\p{Cf}\u0300-\u036F\u08D3-\u08FF\uFE00-\uFE0F]/u.test(character)) return ''
  if (/\p{Script=Latin}/u.test(character)) return character.normalize('NFD')[0].toLowerCase()
  if (/[\p{L}\p{M}0-9]/u.test(character)) return foldArabicScript(character).toLowerCase()
  return ' '
}

/** In English an apostrophe lies inside a word (Qur'an), while in French it parts two (l'homme). */
const foldEnglish: Fold = (character) => (/['‘’`ʿʾ]/.test(character) ? '' : foldSpelling(character))

/** Without alef, hamza and spaces, which is where spellings of the Quran differ: السموات, مسؤولا, ياايها. */
const foldToSkeleton: Fold = (character) => (/[ؤئ]/.test(character) ? '' : foldSpelling(character).replace(/[اء ]/, ''))

/** How an index and its queries are folded. An index is `everyday`, `uthmani`, `skeleton` or a translation's language. */
export function foldOf(index: string): Fold {
  return { skeleton: foldToSkeleton, en: foldEnglish }[index] ?? foldSpelling
}

export function foldText(text: string, fold: Fold): string {
  return text.split('').map(fold).join('').replace(/ +/g, ' ').trim()
}
