// The Unicode bidirectional algorithm reads a number by the letters before it. These invisible marks correct that,
// and are added only where it would go wrong, since they travel with the message.
import { type Lang, langOfWord } from '@/engine/language'
import { stripArabicMarks } from '@/engine/text/arabic'

const MARKS: Record<Lang, string> = { en: '\u200E', ar: '\u200F' }

const RANGE_START = /\p{Nd}[\p{Nd}:.]*-/gu
const LAST_LETTER_OF_LINE = /(\p{L})[^\p{L}\n]*$/u
/** Far enough back to pass any run of emoji and punctuation that a message has. */
const LOOK_BACK = 200

/** Keeps ranges in one piece: after Arabic, or in Arabic digits, 112:1-4 is drawn as 4-112:1. */
export function withWholeRanges(text: string): string {
  // A hyphen joins the digits 0–9 by itself, but never Arabic ones.
  return text.replace(
    RANGE_START,
    (start) => MARKS.en + (/^\d/.test(start) ? start : start.replace('-', `${MARKS.en}-${MARKS.en}`)),
  )
}

/** A date, to be written after `before`. Its day would otherwise go with words of the other language before it. */
export function dateAfter(before: string, date: string, lang: Lang): string {
  const [, letter = ''] = LAST_LETTER_OF_LINE.exec(stripArabicMarks(before.slice(-LOOK_BACK))) ?? []
  const langBefore = langOfWord(letter)
  return langBefore && langBefore !== lang && /^\d/.test(date) ? MARKS[lang] + date : date
}
