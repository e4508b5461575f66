import { type Span, spansOf } from '@/engine/check/spans'
import { foldArabicScript } from '@/engine/text/arabic'

export interface Word extends Span {
  /** The same for the spellings that a word has in the mushaf, in print and in chats. */
  key: string
}

/** Many people type a space after the و that joins a word. */
const WORD = /(?:و\p{M}* +)?\p{L}[\p{L}\p{M}]*/gu
/** Editions differ in their marks, alefs and hamzas, and a writer's own "and" is joined to what is quoted. */
const VARIABLE = /^و[و\p{M} ]*|[اء\p{M} ]/gu

export function wordsOf(text: string): Word[] {
  return spansOf(text, WORD).map(({ start, end, typed }) => ({
    start,
    end,
    key: foldArabicScript(typed.normalize('NFKC')).replace(VARIABLE, '').toLowerCase(),
  }))
}

/** The keys of every run of `length` words, by the position of its first word. */
export function runsOf(words: readonly Word[], length: number): string[] {
  const keys = words.map((word) => word.key)
  return keys.slice(length - 1).map((_, first) => keys.slice(first, first + length).join(' '))
}

/** The places in a text at which a run of `length` words is a known one. */
export function knownRuns(words: readonly Word[], length: number, isKnown: (run: string) => boolean): Span[] {
  return runsOf(words, length).flatMap((run, first) =>
    isKnown(run) ? [{ start: words[first].start, end: words[first + length - 1].end }] : [],
  )
}
