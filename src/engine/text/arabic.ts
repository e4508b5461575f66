const MARKS_AND_TATWEEL = /[\u0610-\u061A\u0640\u064B-\u065F\u0670\u06D6-\u06ED]/g
const LOOSELY_SPELLED = /[أإآٱىةؤئ]/g
const PLAIN_LETTER: Record<string, string> = { أ: 'ا', إ: 'ا', آ: 'ا', ٱ: 'ا', ى: 'ي', ة: 'ه', ؤ: 'و', ئ: 'ي' }
/** Persian and Urdu forms of letters that our Arabic keys type. */
const ARABIC_FORM: Record<string, string> = { ی: 'ي', ے: 'ي', ک: 'ك', ہ: 'ه', ھ: 'ه', ۃ: 'ه', ں: 'ن' }
const OTHER_FORMS = new RegExp(`[${Object.keys(ARABIC_FORM).join('')}]`, 'g')

/** Removes vowel marks, Quranic signs and tatweel. For look-up only: the user's own text keeps them. */
export function stripArabicMarks(text: string): string {
  return text.replace(MARKS_AND_TATWEEL, '')
}

/** One key for the spellings that people use interchangeably: no marks, no hamza seats, ة as ه, ى as ي. */
export function foldArabic(text: string): string {
  return stripArabicMarks(text).replace(LOOSELY_SPELLED, (letter) => PLAIN_LETTER[letter])
}

/** One spelling for Arabic words, on whichever keys they were typed. */
export function foldArabicScript(text: string): string {
  return foldArabic(text).replace(OTHER_FORMS, (letter) => ARABIC_FORM[letter])
}

/** A word as most people type it, with no hamza on its alefs. */
export function withBareAlefs(word: string): string {
  return word.replace(/[أإآ]/g, 'ا')
}

/** Writes Arabic-Indic and Persian digits as 0–9. */
export function toLatinDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) & 0xf))
}

export function toArabicDigits(text: string): string {
  return text.replace(/[0-9]/g, (digit) => String.fromCharCode(0x660 + Number(digit)))
}
