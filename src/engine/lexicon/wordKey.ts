import { stripArabicMarks } from '../text/arabic'

/** The form under which dictionaries and memory hold a word: lower case, no vowel marks, straight apostrophes. */
export function wordKey(word: string): string {
  return stripArabicMarks(word.toLowerCase()).replace(/’/g, "'")
}
