import { type Lang, langOfWord } from '../language'
import { Kind } from '../lexicon/format'
import { wordKey } from '../lexicon/wordKey'
import type { Suggester } from '../suggest/Suggester'
import { capitalise, startsSentence } from '../text/sentences'
import { MAX_WORD_LENGTH, wordSetting } from '../text/words'
import { findGrammarFixes } from './grammar'
import type { Fix, LocalFix } from './issues'
import { overlaps, type Span, splitsWord, withoutOverlaps } from './spans'

export type Dictionary = Pick<Suggester, 'rank' | 'islamicCapital' | 'isProtected' | 'contextAt'>

export interface Message {
  text: string
  /** Sacred text, and words that the edge of the visible text may have cut. */
  locked: readonly Span[]
}

interface Word extends Span {
  typed: string
  /** A sentence or so. */
  before: string
}

const WORD = /\p{L}[\p{L}\p{M}]*(?:['’]\p{L}+)*/gu
const UNSPACED = /\S+/g
/** A link, address, tag, shortcut, path or anything with a digit. */
const ADDRESS = /[@#/\\=_\p{Nd}]|^;|\p{L}\.\p{L}/u
const LOOK_BACK = 80

function spansOf(text: string, pattern: RegExp): (Span & { typed: string })[] {
  return Array.from(text.matchAll(pattern), ({ 0: typed, index }) => ({
    typed,
    start: index,
    end: index + typed.length,
  }))
}

function wordsOf(text: string): Word[] {
  return spansOf(text, WORD).map((word) => ({
    ...word,
    before: text.slice(Math.max(0, word.start - LOOK_BACK), word.start),
  }))
}

/** The first and last words of a stretch of text, where it may go on beyond them. */
export function edgeSpans(text: string, reachesStart: boolean, reachesEnd: boolean): Span[] {
  return spansOf(text, UNSPACED).filter(
    ({ start, end }) => (start === 0 && !reachesStart) || (end === text.length && !reachesEnd),
  )
}

/** Tells whether a fix keeps clear of locked text and links, and keeps every protected word and name that it covers. */
export function createGuard({ text, locked }: Message, dictionary: Dictionary): (fix: Fix) => boolean {
  const untouchable = [...locked, ...spansOf(text, UNSPACED).filter(({ typed }) => ADDRESS.test(typed))]
  const words = wordsOf(text)
  const isName = ({ typed, before }: Word) => /^[A-Z][a-z]/.test(typed) && !startsSentence(before)
  return (fix) => {
    if (untouchable.some((span) => overlaps(span, fix))) return false
    const kept = new Set(fix.replacement.toLowerCase().match(WORD))
    return !words.some(
      (word) =>
        overlaps(word, fix) &&
        !kept.has(word.typed.toLowerCase()) &&
        (isName(word) || dictionary.isProtected(word.typed)),
    )
  }
}

/** Dictionary words that may be a contraction without its apostrophe: cant, wont, id. */
const BARE_CONTRACTION = /^(?:[a-z]{2}nt|i[dm]|ill|ive|lets)$/

/** Ranking is the costly step, and it never corrects a word that the dictionary vouches for. */
function isVouchedFor(typed: string, lang: Lang, dictionary: Dictionary): boolean {
  const lexicon = dictionary.contextAt(lang, '')?.lexicon
  const key = wordKey(typed)
  return lexicon !== undefined && lexicon.kind(lexicon.find(key)) >= Kind.Standard && !BARE_CONTRACTION.test(key)
}

function spellingFix(word: Word, text: string, dictionary: Dictionary, islamicCapitals: boolean): LocalFix[] {
  const { start, end, typed, before } = word
  const lang = langOfWord(typed)
  if (!lang || typed.length < 2 || typed.length > MAX_WORD_LENGTH) return []
  const capitalised = islamicCapitals ? dictionary.islamicCapital(typed) : null
  if (capitalised) return [{ start, end, replacement: capitalised, reason: 'islamicCapital' }]
  if (isVouchedFor(typed, lang, dictionary) || wordSetting(before, text.slice(end, end + 2)) === 'compound') return []
  const { correction, standing, words } = dictionary.rank({ lang, typed, touches: [], before, islamicCapitals })
  // A check only offers, so it can name a slip that autocorrect would not be sure enough to change.
  const isRespelling = (other: string) => !other.startsWith(typed) && !other.includes(' ')
  const likeliest = standing === 'slip' ? words.slice(0, 1).find(isRespelling) : undefined
  const replacement = correction ?? likeliest
  return replacement ? [{ start, end, replacement, reason: 'spelling' }] : []
}

/** The local check: fixes that do not overlap, in the order of the text. */
export function checkMessage(message: Message, dictionary: Dictionary, islamicCapitals: boolean): LocalFix[] {
  const { text, locked } = message
  const words = wordsOf(text).filter((word) => !locked.some((span) => overlaps(span, word)))
  // A new line may be a list or a wrapped sentence, and a word with an inner capital is a brand.
  const openers = words.filter(
    ({ typed, before }) =>
      /^[a-z][^A-Z]*$/.test(typed) && startsSentence(before) && !/\n\s*$|["”)] $|\b(?:etc|no)\. $/.test(before),
  )
  const fixes = [
    ...words.flatMap((word) => spellingFix(word, text, dictionary, islamicCapitals)),
    ...findGrammarFixes(text),
    ...openers.map(({ start, end, typed }): LocalFix => ({ start, end, replacement: typed, reason: 'capital' })),
  ]
  const opensSentence = new Set(openers.map(({ start }) => start))
  return withoutOverlaps(fixes.filter(createGuard(message, dictionary))).map((fix) =>
    opensSentence.has(fix.start) ? { ...fix, replacement: capitalise(fix.replacement) } : fix,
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
  const isClean = ({ start, end, replacement }: Fix) =>
    !splitsWord(text, start) && !splitsWord(text, end) && replacement !== text.slice(start, end)
  return withoutOverlaps(fixes.filter(isInRange).filter(isClean).filter(createGuard(message, dictionary)))
}
