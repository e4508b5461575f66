import { stepForward } from '@/engine/text/clusters'

/** Direction marks and the like, which come along with pasted text and which no key types. */
const INVISIBLE = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g
const EXCERPT_LENGTH = 30
/** How far past its limit a text is still counted, so that the user can see how much to cut. */
const COUNTED_PAST_LIMIT = 10

export function withoutInvisible(text: string): string {
  return text.replace(INVISIBLE, '')
}

/** Up to `most` characters as people see them: an emoji is one, and so is a letter with its marks. */
export function firstCharacters(text: string, most: number): string[] {
  const characters: string[] = []
  for (let rest = text; rest !== '' && characters.length < most;) {
    const size = stepForward(rest)
    characters.push(rest.slice(0, size))
    rest = rest.slice(size)
  }
  return characters
}

export function fitsIn(text: string, limit: number): boolean {
  return firstCharacters(text, limit + 1).length <= limit
}

/** Infinity for a text far beyond the limit, so that a huge paste costs no more than a long one. */
export function countCharacters(text: string, limit: number): number {
  const most = limit * COUNTED_PAST_LIMIT
  const count = firstCharacters(text, most + 1).length
  return count > most ? Infinity : count
}

export function onOneLine(text: string): string {
  return withoutInvisible(text).replace(/\s+/g, ' ').trim()
}

/** The start of a text on one line, short enough to quote in a message. */
export function excerpt(text: string): string {
  const line = onOneLine(text)
  return fitsIn(line, EXCERPT_LENGTH) ? line : `${firstCharacters(line, EXCERPT_LENGTH).join('').trimEnd()}…`
}
