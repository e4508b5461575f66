import { endsWithEmoji } from './clusters'

/** No word of either language is longer, so longer runs of letters get no help and cost nothing. */
export const MAX_WORD_LENGTH = 48
/** How far back a link can be recognised. A longer run without spaces is taken for one. */
const MAX_TOKEN_LENGTH = 120

const LETTER_OR_MARK = /[\p{L}\p{Mn}\p{Mc}]/u
const VARIATION_SELECTOR = /[\uFE00-\uFE0F]/
const SPACE_OR_DIRECTION_MARK = /[\s\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/
const OPENING_BRACKET = /[([{<«“‘﴿]/
const CLOSING_PUNCTUATION = /^[.,!?)،؟]$/
const SIGN_OF_ADDRESS = /[@#/\\:=_&$%+;؛\p{Nd}]|\.[\p{L}\p{Nd}]|[^.]\.$|^\.$/u
const CONTINUES_AS_ADDRESS = /^(?:[@/\\=_\p{Nd}]|[.:][\p{L}\p{Nd}/])/u

export function isLetter(character: string): boolean {
  if (character < '\u0080') return (character >= 'a' && character <= 'z') || (character >= 'A' && character <= 'Z')
  return LETTER_OR_MARK.test(character) && !VARIATION_SELECTOR.test(character)
}

export function isApostrophe(character: string): boolean {
  return character === "'" || character === '’'
}

export function isSpace(character: string): boolean {
  return character === ' ' || (!(character > ' ' && character < '\u0080') && SPACE_OR_DIRECTION_MARK.test(character))
}

/** Punctuation that ends a word as space does, and that sits against the word before it. */
export function isClosingPunctuation(character: string): boolean {
  return CLOSING_PUNCTUATION.test(character)
}

/** The letters at the end of the text, with inner or trailing apostrophes. It stops one past the longest word. */
export function trailingWord(text: string): string {
  const limit = Math.max(0, text.length - MAX_WORD_LENGTH - 1)
  let start = text.length
  while (start > limit && (isLetter(text[start - 1]) || isApostrophe(text[start - 1]))) start--
  while (start < text.length && isApostrophe(text[start])) start++
  return text.slice(start)
}

/** The letters at the start of the text, with the apostrophes before or between them. */
export function leadingWord(text: string): string {
  const limit = Math.min(text.length, MAX_WORD_LENGTH + 1)
  let end = 0
  while (end < limit && (isLetter(text[end]) || isApostrophe(text[end]))) end++
  while (end > 0 && isApostrophe(text[end - 1])) end--
  return text.slice(0, end)
}

/** Whether a word can follow with no space: at the start, or after white space or an opening bracket or quote. */
export function endsAtOpening(text: string): boolean {
  let end = text.length
  // A straight quote opens only where a word could start.
  while (end > 0 && text.length - end < 3 && (text[end - 1] === '"' || text[end - 1] === "'")) end--
  return end === 0 || isSpace(text[end - 1]) || OPENING_BRACKET.test(text[end - 1])
}

/** Whether what follows the text starts a new word. */
export function endsAtBoundary(text: string): boolean {
  return endsAtOpening(text) || endsWithEmoji(text)
}

/**
 * How a word stands between the text on its two sides. `plain` is an ordinary word; `compound` is joined to
 * another by a hyphen; `address` is part of a link, address, tag, trigger or something with digits.
 */
export function wordSetting(before: string, after: string): 'plain' | 'compound' | 'address' {
  if (after !== '' && CONTINUES_AS_ADDRESS.test(after.slice(0, 2))) return 'address'
  let start = before.length
  while (start > 0 && !isSpace(before[start - 1])) {
    if (before.length - start === MAX_TOKEN_LENGTH) return 'address'
    start--
  }
  if (start === before.length) return after[0] === '-' ? 'compound' : 'plain'
  const lead = before.slice(start)
  if (endsWithEmoji(lead)) return 'plain'
  if (SIGN_OF_ADDRESS.test(lead)) return 'address'
  return lead.endsWith('-') || after[0] === '-' ? 'compound' : 'plain'
}
