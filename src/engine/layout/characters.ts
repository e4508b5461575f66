import type { FieldKind } from '../field/protocol'
import { toArabicDigits } from '../text/arabic'
import { type LayoutChoice, type TextKey, textKey } from './keys'

export const DIGITS = '1234567890'

/** The eight vowel marks, commonest first, then dagger alef and tatweel. */
const VOWEL_MARKS = [...'\u064E\u064F\u0650\u0651\u0652\u064B\u064C\u064D\u0670\u0640']
const DOMAINS = ['.com', '.org', '.net', '.edu']

/** What stands above the keys, in place of words, in a field for an address or a number. */
export const FIELD_PIECES: Partial<Record<FieldKind, readonly string[]>> = {
  email: ['@gmail.com', '@outlook.com', '.com', '.org'],
  url: ['https://', 'www.', '.com', '.org', '.net'],
  number: ['(', ')', '/', ':', '*', '%'],
}

/** Long presses, separated by spaces. The dotted letters are those of romanised Arabic. Lam-alef is two letters. */
const ALTERNATIVES: Record<string, string> = {
  a: 'ā á à â ä ã å æ',
  c: 'ç ć č',
  d: 'ḍ',
  e: 'é è ê ë ē',
  g: 'ğ',
  h: 'ḥ',
  i: 'ī í ì î ï',
  n: 'ñ',
  o: 'ö ó ò ô õ ō ø œ',
  s: 'ṣ ş š ß',
  t: 'ṭ',
  u: 'ū ü ú ù û',
  z: 'ẓ ž',
  ا: 'أ إ آ ء ٱ',
  ء: 'أ إ ئ ؤ',
  ي: 'ئ ى',
  ى: 'ئ',
  و: 'ؤ',
  ل: 'لا لأ لإ لآ',
  ه: 'ة',
  ب: 'پ',
  ج: 'چ',
  ف: 'ڤ ڢ ڥ',
  ق: 'ڨ',
  ك: 'گ ک',
  ز: 'ژ',
  ش: 'ڜ',
  '-': '– — _',
  '/': '\\',
  $: '£ € ¥ ₹ ₺ ¢',
  '"': '« » “ ”',
  "'": '’ ‘ ʿ ʾ',
  '(': '[ { <',
  ')': '] } >',
  '=': '≠ ≈',
}

const ARABIC_TWINS: Record<string, string> = { ',': '،', ';': '؛', '?': '؟', '%': '٪' }
const MIRROR_IMAGES: Record<string, string> = {
  '(': ')',
  ')': '(',
  '[': ']',
  ']': '[',
  '{': '}',
  '}': '{',
  '<': '>',
  '>': '<',
  '«': '»',
  '»': '«',
}
/** The brackets around a verse. No text mirrors them, so they face the right way only in Arabic. */
const ORNATE_BRACKETS: Record<string, string> = { '(': '\uFD3F', ')': '\uFD3E' }

const takesAddress = ({ fieldKind }: LayoutChoice) => fieldKind === 'email' || fieldKind === 'url'

/** Addresses, numbers and passwords need plain digits and punctuation, whatever the layout. */
function writesArabic(choice: LayoutChoice): boolean {
  return choice.lang === 'ar' && (choice.fieldKind === 'text' || choice.fieldKind === 'literal')
}

/** Digits as this layout types them. */
export function localDigits(digits: string, choice: LayoutChoice): string {
  return writesArabic(choice) && choice.arabicDigits ? toArabicDigits(digits) : digits
}

/** Right-to-left text mirrors brackets, so in Arabic the opening one looks like ")", and the reverse. */
export function mirrored(sign: string, choice: LayoutChoice): string {
  return writesArabic(choice) ? (MIRROR_IMAGES[sign] ?? sign) : sign
}

function alternativesOf(character: string): string[] {
  return ALTERNATIVES[character]?.split(' ') ?? []
}

/** A letter of the top row also offers the `digit` that the symbols page has in its place. */
export function letterKey(letter: string, digit: string | undefined, choice: LayoutChoice): TextKey {
  return textKey(letter, [...alternativesOf(letter), ...(digit ? [localDigits(digit, choice)] : [])])
}

/** The key for a digit or a sign, given in its Latin form. On the Arabic layout the other form is a long press. */
export function symbolKey(symbol: string, choice: LayoutChoice): TextKey {
  if (!writesArabic(choice)) return textKey(symbol, alternativesOf(symbol))
  if (DIGITS.includes(symbol)) {
    const digit = localDigits(symbol, choice)
    return textKey(digit, [digit === symbol ? toArabicDigits(symbol) : symbol])
  }
  if (symbol in ARABIC_TWINS) return textKey(ARABIC_TWINS[symbol], [symbol])
  const text = mirrored(symbol, choice)
  return textKey(text, [...(ORNATE_BRACKETS[text] ?? ''), ...alternativesOf(text)])
}

/** The semicolon comes first, since every shortcut starts with it. */
export function commaKey(choice: LayoutChoice): TextKey {
  return writesArabic(choice) ? textKey('،', ['؛', '؟', '!', ':', ',']) : textKey(',', [';', ':', "'", '"', '-'])
}

export function periodKey(choice: LayoutChoice): TextKey {
  if (takesAddress(choice)) return textKey('.', DOMAINS)
  return textKey('.', writesArabic(choice) ? VOWEL_MARKS : ['?', '!', "'", '…', '@'])
}

/** How a character is shown by itself: a vowel mark sits on a dotted circle. */
export function standalone(text: string): string {
  return /^\p{Mn}$/u.test(text) ? `\u25CC${text}` : text
}
