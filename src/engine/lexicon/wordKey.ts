import { stripArabicMarks, withBareAlefs } from '../text/arabic'

/** The form under which dictionaries and memory hold a word: lower case, no vowel marks, straight apostrophes. */
export function wordKey(word: string): string {
  return stripArabicMarks(word.toLowerCase()).replace(/’/g, "'")
}

/** One key for twin spellings: those that differ only in an alef's hamza, ة and ه, ى and ي, or apostrophes. */
export function twinKey(key: string): string {
  return withBareAlefs(key).replace(/ة/g, 'ه').replace(/ى/g, 'ي').replace(/'/g, '')
}
