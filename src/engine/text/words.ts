import { endsWithEmoji, lastCluster } from './clusters'

/** No word of either language is longer, so longer runs of letters get no help and cost nothing. */
export const MAX_WORD_LENGTH = 48
/** How far back a link can be recognised. A longer run without spaces is taken for one. */
const MAX_TOKEN_LENGTH = 120

const LETTER_OR_MARK = /[\p{L}\p{Mn}\p{Mc}]/u
/** Unicode counts these as letters or marks, but ﷺ, ﷻ and an emoji's variation selector are no part of a word. */
const WORDLESS_SIGN = /[\uFDF0-\uFDFD\uFE00-\uFE0F]/
const SPACE_OR_DIRECTION_MARK = /[\s\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/
const OPENING_BRACKET = /[([{<«“‘﴿]/
const CLOSING_PUNCTUATION = /^[.,!?…،؟)\]}»”﴾]$/
/** The same sign opens and closes a quotation, or bold text in a chat. */
const PAIRED_SIGNS = ['"', '*']
const SIGN_OF_ADDRESS = /[@#/\\:=_&$%+;؛\p{Nd}]|\.[\p{L}\p{Nd}]|[^.]\.$|^\.$/u
const FINAL_PUNCTUATION = /[.,!?:;؛)]+$/
const CONTINUES_AS_ADDRESS = /^(?:[@/\\=_\p{Nd}]|[.:][\p{L}\p{Nd}/])/u

export function isLetter(character: string): boolean {
  if (character < '\u0080') return (character >= 'a' && character <= 'z') || (character >= 'A' && character <= 'Z')
  return LETTER_OR_MARK.test(character) && !WORDLESS_SIGN.test(character)
}

export function isApostrophe(character: string): boolean {
  return character === "'" || character === '’'
}

export function isSpace(character: string): boolean {
  return character === ' ' || (!(character > ' ' && character < '\u0080') && SPACE_OR_DIRECTION_MARK.test(character))
}

/** Whether a sign typed after the text ends a word as space does, and sits against that word. */
export function isClosingPunctuation(sign: string, before: string): boolean {
  if (!PAIRED_SIGNS.includes(sign)) return CLOSING_PUNCTUATION.test(sign)
  const last = before.lastIndexOf(sign)
  return last >= 0 && endsAtOpening(before.slice(0, last)) && /\S/.test(before.charAt(last + 1))
}

/** The letters at the end of the text, with inner or trailing apostrophes. It stops one past the longest word. */
export function trailingWord(text: string): string {
  const limit = Math.max(0, text.length - MAX_WORD_LENGTH - 1)
  let start = text.length
  while (start > limit && (isLetter(text[start - 1]) || isApostrophe(text[start - 1]))) start--
  while (start < text.length && isApostrophe(text[start])) start++
  return text.slice(start)
}

/** The word or symbol that ends the text, with the spaces after it. */
export function lastPiece(text: string): string {
  let end = text.length
  while (end > 0 && text.length - end < MAX_WORD_LENGTH && isSpace(text[end - 1])) end--
  const rest = text.slice(0, end)
  return (trailingWord(rest) || lastCluster(rest)) + text.slice(end)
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

/** All that follows the last white space. It stops one past the longest link. */
export function trailingToken(text: string): string {
  const limit = Math.max(0, text.length - MAX_TOKEN_LENGTH - 1)
  let start = text.length
  while (start > limit && !isSpace(text[start - 1])) start--
  return text.slice(start)
}

/** Whether text that comes straight after a period makes it part of a link or a number. */
export function continuesAddress(afterPeriod: string): boolean {
  return CONTINUES_AS_ADDRESS.test(`.${afterPeriod.charAt(0)}`)
}

/** Whether a finished token is a link, address, tag, trigger or something with digits. */
export function isAddress(token: string): boolean {
  return leadsAddress(token.replace(FINAL_PUNCTUATION, ''))
}

function leadsAddress(token: string): boolean {
  return token.length > MAX_TOKEN_LENGTH || SIGN_OF_ADDRESS.test(token)
}

/**
 * How a word stands between the text on its two sides. `plain` is an ordinary word; `compound` is joined to
 * another by a hyphen; `address` is part of a link, address, tag, trigger or something with digits.
 */
export function wordSetting(before: string, after: string): 'plain' | 'compound' | 'address' {
  if (after !== '' && CONTINUES_AS_ADDRESS.test(after.slice(0, 2))) return 'address'
  const lead = trailingToken(before)
  if (lead !== '' && !endsWithEmoji(lead) && leadsAddress(lead)) return 'address'
  return lead.endsWith('-') || after[0] === '-' ? 'compound' : 'plain'
}
