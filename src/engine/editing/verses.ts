import type { FieldMirror } from '../field/FieldMirror'
import { stripArabicMarks } from '../text/arabic'
import { MAX_WORD_LENGTH } from '../text/words'

// Verses and du'a are known by their vowels, since the keyboard may have restarted after inserting them.

/** Short vowels, sukun and the mushaf's own signs. Tanween and shadda are left out, since everyday writing has them. */
const RECITATION_MARK = /[\u064E-\u0650\u0652\u0653\u0670\u0671\u06D6-\u06ED]/
/** 20:1, the only word that the mushaf writes with no mark at all. */
const BARE_VERSE = 'طه'
/** A du'a may have several lines, but an empty one lies between two passages. */
const EMPTY_LINE = /\n\s*\n/
const LAST_WORD = /([\p{L}\p{M}]*)([^\p{L}\p{M}]*)$/u
const NEXT_WORD = /^([^\p{L}\p{M}]*)([\p{L}\p{M}]*)/u

/** Whether a word that the user did not type may come from a verse or a du'a. */
export function mayBeOfVerse(word: string): boolean {
  return stripArabicMarks(word) !== word || isRecited(word)
}

/** Whether the caret is within a word of a verse or a du'a, or between two. */
export function isInsideVerse({ before, after }: FieldMirror): boolean {
  const [, gapAfter, next] = NEXT_WORD.exec(after.slice(0, MAX_WORD_LENGTH)) ?? []
  if (!next) return false
  const [, last, gapBefore] = LAST_WORD.exec(before.slice(-MAX_WORD_LENGTH)) ?? []
  if (!last || EMPTY_LINE.test(gapBefore + gapAfter)) return false
  return gapBefore || gapAfter ? isRecited(last) && isRecited(next) : isRecited(last + next)
}

function isRecited(word: string): boolean {
  return RECITATION_MARK.test(word) || word === BARE_VERSE
}
