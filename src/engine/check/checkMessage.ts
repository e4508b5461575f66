import { capitalise, startsSentence } from '../text/sentences'
import { findGrammarFixes } from './grammar'
import { applyFixes, type Fix, type LocalFix } from './issues'
import { isWholeWords, overlaps, type Span, spansOf, tokensOf, withoutOverlaps } from './spans'
import { type Dictionary, findSpellingFixes, LOOK_BACK, type Word } from './spelling'

export interface Message {
  text: string
  /** Sacred text, and words that the edge of the visible text may have cut. */
  locked: readonly Span[]
}

const WORD = /\p{L}[\p{L}\p{M}]*(?:['’]\p{L}+)*/gu
/** A link, address, tag, shortcut, path or anything with a digit. */
const ADDRESS = /[@#/\\=_\p{Nd}]|^;|\p{L}\.\p{L}/u
const SHORT_FORMS =
  'etc|no|vol|ch|pp?|km|kg|mins?|hrs?|Rd|Ave|Mon|Tues?|Wed|Thurs?|Fri|Sat|Sun|Jan|Feb|Mar|Apr|Ju[nl]|Aug|Sept?|Oct|Nov|Dec'
/** A new line may be a list or a wrapped sentence, and a period after a short form or an item's number ends no sentence. */
const DOUBTFUL_START = new RegExp(String.raw`\n\s*$|["”)] $|\b(?:\d|${SHORT_FORMS})\. $`)
/** The missing space has a fix of its own. */
const UNSPACED_START = /\p{L}{2}[!?]$/u

function wordsIn(text: string, within: Span): Word[] {
  return spansOf(text.slice(within.start, within.end), WORD).map(({ typed, start: offset }) => {
    const start = within.start + offset
    return { typed, start, end: start + typed.length, before: text.slice(Math.max(0, start - LOOK_BACK), start) }
  })
}

/** Tells whether a fix keeps clear of locked text and links, and keeps every protected word and name that it covers. */
function createGuard({ text, locked }: Message, dictionary: Dictionary): (fix: Fix) => boolean {
  const untouchable = [...locked, ...tokensOf(text).filter(({ typed }) => ADDRESS.test(typed))]
  const isName = ({ typed, before }: Word) => /^[A-Z][a-z]/.test(typed) && !startsSentence(before)
  return (fix) => {
    if (untouchable.some((span) => overlaps(span, fix))) return false
    const kept = new Set(fix.replacement.toLowerCase().match(WORD))
    return !wordsIn(text, fix).some(
      (word) => !kept.has(word.typed.toLowerCase()) && (isName(word) || dictionary.isProtected(word.typed)),
    )
  }
}

/** A word with an inner capital is a brand. */
function lacksOpeningCapital({ typed, before }: Word): boolean {
  if (!/^[a-z][^A-Z]*$/.test(typed)) return false
  return UNSPACED_START.test(before) || (startsSentence(before) && !DOUBTFUL_START.test(before))
}

/** A word and the punctuation beside it are one fix to the user, named for its longer part. */
function joinTouching(fixes: readonly LocalFix[]): LocalFix[] {
  const joined: LocalFix[] = []
  for (const fix of fixes) {
    const last = joined[joined.length - 1]
    if (last?.end !== fix.start) joined.push(fix)
    else {
      const { reason } = fix.end - fix.start > last.end - last.start ? fix : last
      joined[joined.length - 1] = { ...last, end: fix.end, replacement: last.replacement + fix.replacement, reason }
    }
  }
  return joined
}

/** The local check: fixes that do not overlap, in the order of the text. */
export function checkMessage(message: Message, dictionary: Dictionary, islamicCapitals: boolean): LocalFix[] {
  const { text, locked } = message
  const words = wordsIn(text, { start: 0, end: text.length }).filter(
    (word) => !locked.some((span) => overlaps(span, word)),
  )
  const openers = words.filter(lacksOpeningCapital)
  const fixes = [
    ...findGrammarFixes(text),
    ...findSpellingFixes(text, words, dictionary, islamicCapitals),
    ...openers.map(({ start, end, typed }): LocalFix => ({ start, end, replacement: typed, reason: 'capital' })),
  ]
  const opensSentence = new Set(openers.map(({ start }) => start))
  return joinTouching(
    withoutOverlaps(fixes.filter(createGuard(message, dictionary))).map((fix) =>
      opensSentence.has(fix.start) ? { ...fix, replacement: capitalise(fix.replacement) } : fix,
    ),
  )
}

/** The fixes from outside that are safe to offer: in range, on whole words, apart, and past the guard. */
export function screenFixes<Item extends Fix>(
  message: Message,
  dictionary: Dictionary,
  fixes: readonly Item[],
): Item[] {
  const { text } = message
  const isInRange = ({ start, end }: Fix) =>
    Number.isInteger(start) && Number.isInteger(end) && start >= 0 && start < end && end <= text.length
  // Checked after the fix too, or it could add a letter or a vowel to the locked word beside it.
  const isClean = ({ start, end, replacement }: Fix) =>
    replacement !== text.slice(start, end) &&
    isWholeWords(text, { start, end }) &&
    isWholeWords(applyFixes(text, [{ start, end, replacement }]), { start, end: start + replacement.length })
  const safe = withoutOverlaps(fixes.filter(isInRange).filter(isClean).filter(createGuard(message, dictionary)))
  // Two that touch could do together what neither may do alone.
  return safe.filter((fix, index) => fix.start !== safe[index - 1]?.end)
}
