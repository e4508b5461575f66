/** A stretch of text in UTF-16 units, with `end` exclusive. */
export interface Span {
  start: number
  end: number
}

/** Where a global pattern matches, with what it matched. */
export function spansOf(text: string, pattern: RegExp): (Span & { typed: string })[] {
  return Array.from(text.matchAll(pattern), ({ 0: typed, index }) => ({
    typed,
    start: index,
    end: index + typed.length,
  }))
}

/** The runs of text between spaces. */
export function tokensOf(text: string): (Span & { typed: string })[] {
  return spansOf(text, /\S+/g)
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end
}

/** Keeps each span that overlaps none listed before it, and returns those in the order of the text. */
export function withoutOverlaps<Item extends Span>(byPriority: readonly Item[]): Item[] {
  const kept: Item[] = []
  for (const item of byPriority) if (!kept.some((other) => overlaps(item, other))) kept.push(item)
  return kept.sort((a, b) => a.start - b.start)
}

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u
const JOINED_BY_APOSTROPHE = /^\p{L}['’]\p{L}/u
const ATTACHES_TO_PREVIOUS = /[\uDC00-\uDFFF\u200D\p{M}]/u

/** Whether an edit that began or ended here would cut a word, a letter from its marks or an emoji in two. */
export function splitsWord(text: string, offset: number): boolean {
  if (offset <= 0 || offset >= text.length) return false
  return (
    (WORD_CHARACTER.test(text[offset - 1]) && WORD_CHARACTER.test(text[offset])) ||
    ATTACHES_TO_PREVIOUS.test(text[offset]) ||
    text[offset - 1] === '\u200D' ||
    JOINED_BY_APOSTROPHE.test(text.slice(offset - 1, offset + 2)) ||
    JOINED_BY_APOSTROPHE.test(text.slice(Math.max(0, offset - 2), offset + 1))
  )
}

export function isWholeWords(text: string, { start, end }: Span): boolean {
  return !splitsWord(text, start) && !splitsWord(text, end)
}
