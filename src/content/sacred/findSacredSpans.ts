import { type Span, spansOf, tokensOf } from '@/engine/check/spans'
import { langOfWord } from '@/engine/language'

import { ASSETS, type LoadAsset } from '../assets'
import { loadDua } from '../dua/dua'
import { PHRASES } from '../phrases'
import { QuranLibrary } from '../quran/QuranLibrary'
import { translationOf, translatorCredit } from '../quran/quotation'
import { TRANSLATIONS } from '../quran/translations'
import { ARABIC_RUN, readFingerprints } from './fingerprints'
import { knownRuns, runsOf, wordsOf, type Word } from './words'

/** Translations are made of everyday words, so it takes more of them in a row to be sure. */
const LATIN_RUN = 5
/** Between two verses: a sign, with a space on each side. */
const VERSE_GAP = 3

/** Alef wasla, the dagger alef, open tanween and the small signs of recitation, which only the mushaf's spelling has. */
const MUSHAF_SIGN = /[\u0670\u0671\u06D6-\u06ED\u08F0-\u08F2]/
/** Verses are set in ornate brackets, or in braces where a keyboard lacks those. */
const BRACKETED = /[﴿﴾][^﴿﴾]+[﴿﴾]|\{[^{}A-Za-z\u0621-\u064A]*[\u0621-\u064A][^{}A-Za-z]*\}/g
const MARK = /\p{M}/u
const LETTER_OR_MARK = /[\p{L}\p{M}]/u

/** A bracketed reference with a name in it, as in "(Al-Baqarah 2:255)" or "[Quran 94:5-6]". */
const CITATION = /[([]'?\p{L}[\p{L}'’ ,-]{0,30} \p{Nd}{1,3}:\p{Nd}{1,3}(?:[-–]\p{Nd}{1,3})?[)\]]/gu
/** A message that cites more than this still has its Arabic recognised, and its credited translations. */
const MAX_CITATIONS = 20

function occurrences(text: string, wanted: string): Span[] {
  const spans: Span[] = []
  for (let at = text.indexOf(wanted); at >= 0; at = text.indexOf(wanted, at + wanted.length)) {
    spans.push({ start: at, end: at + wanted.length })
  }
  return spans
}

/** Only as the phrase row spells them, so that "ramadan mubarak" can still get its capitals. */
function phraseSpans(text: string): Span[] {
  return PHRASES.flatMap(({ latin, arabic }) => [...occurrences(text, latin), ...occurrences(text, arabic)]).filter(
    ({ start, end }) => !LETTER_OR_MARK.test(text.charAt(start - 1) + text.charAt(end)),
  )
}

/** An inserted translation fills its line up to the translator's name. */
function creditedSpans(text: string): Span[] {
  return TRANSLATIONS.flatMap(({ translator }) => occurrences(text, translatorCredit(translator))).map(
    ({ start, end }) => ({ start: text.lastIndexOf('\n', start) + 1, end }),
  )
}

function sharedRuns(words: readonly Word[], sources: readonly string[], length: number): Span[] {
  const known = new Set(sources.flatMap((source) => runsOf(wordsOf(source), length)))
  return knownRuns(words, length, (run) => known.has(run))
}

/** The citations that name real verses, and any part of those verses' English. */
async function citedSpans(text: string, words: readonly Word[], loadAsset: LoadAsset): Promise<Span[]> {
  const library = new QuranLibrary(loadAsset)
  const spans: Span[] = []
  const translations: string[] = []
  for (const span of spansOf(text, CITATION).slice(0, MAX_CITATIONS)) {
    const answer = await library.search(text.slice(span.start, span.end), 'en')
    if (answer.kind !== 'range') continue
    spans.push(span)
    translations.push(translationOf(answer.verses))
  }
  return [...spans, ...sharedRuns(words, translations, LATIN_RUN)]
}

async function verseSpans(text: string, words: readonly Word[], loadAsset: LoadAsset): Promise<Span[]> {
  const isKnown = readFingerprints(await loadAsset(ASSETS.fingerprints))
  const runs = [...knownRuns(words, ARABIC_RUN, isKnown), ...knownRuns(words, 2, isKnown)]
  // A verse of one word may be an everyday word too (والعصر), so it needs its vowels, a reference or a verse beside it.
  const isQuoted = ({ start, end }: Span) =>
    MARK.test(text.slice(start, end)) ||
    /^ ?[(﴾\u06DD]/.test(text.slice(end, end + 2)) ||
    runs.some((run) => Math.max(run.start - end, start - run.end) <= VERSE_GAP)
  return [...runs, ...knownRuns(words, 1, isKnown).filter(isQuoted)]
}

async function duaSpans(text: string, words: readonly Word[], loadAsset: LoadAsset): Promise<Span[]> {
  const entries = await loadDua(loadAsset)
  const distinct = (field: 'arabic' | 'translation') =>
    [...new Set(entries.map((entry) => entry[field]))].filter(Boolean)
  return [
    ...sharedRuns(words, distinct('arabic'), ARABIC_RUN),
    ...(/[a-z]/.test(text) ? sharedRuns(words, distinct('translation'), LATIN_RUN) : []),
    ...distinct('translation').flatMap((translation) => occurrences(text, translation)),
  ]
}

/** Joins spans that overlap or have no word between them, such as verses with commas or their numbers. */
function merged(text: string, spans: Span[]): Span[] {
  const joined: Span[] = []
  for (const span of spans.sort((a, b) => a.start - b.start)) {
    const last = joined[joined.length - 1]
    if (last && !LETTER_OR_MARK.test(text.slice(last.end, span.start))) last.end = Math.max(last.end, span.end)
    else joined.push({ start: span.start, end: span.end })
  }
  return joined
}

/**
 * The parts of a message that are Quran, du'a or a phrase of the phrase row, known by their text alone, in order.
 * Files are loaded only if the text could hold what is in them, and none is kept. Rejects if one cannot be loaded.
 */
export async function findSacredSpans(text: string, loadAsset: LoadAsset): Promise<Span[]> {
  const words = wordsOf(text)
  const hasArabic = words.some(({ key }) => langOfWord(key) === 'ar')
  const mayHoldDua = words.length >= ARABIC_RUN && (hasArabic || /\b(?:Allah|Lord)\b/.test(text))
  const found = await Promise.all([
    phraseSpans(text),
    creditedSpans(text),
    spansOf(text, BRACKETED),
    tokensOf(text).filter(({ typed }) => MUSHAF_SIGN.test(typed)),
    citedSpans(text, words, loadAsset),
    hasArabic ? verseSpans(text, words, loadAsset) : [],
    mayHoldDua ? duaSpans(text, words, loadAsset) : [],
  ])
  return merged(text, found.flat())
}
