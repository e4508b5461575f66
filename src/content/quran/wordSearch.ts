import { PHRASES } from '../phrases'
import { inTranslatorsWords, withoutEndings } from './englishForms'
import { foldOf, foldText, plainSpelling } from './folding'
import type { Edges, SearchIndex } from './SearchIndex'

export const MAX_RESULTS = 20

/** The conjunctions, prepositions and article that Arabic writes as part of the next word. */
const CLITICS = ['', 'و', 'ف'].flatMap((conjunction) =>
  ['', 'ب', 'ل', 'ك', 'ال', 'بال', 'كال', 'لل'].map((particle) => conjunction + particle),
)

const WHOLE_WORDS: Edges = { prefixes: [], endsWord: true }
const WORD_STARTS: Edges = { prefixes: [] }
const WHOLE_ARABIC_WORDS: Edges = { prefixes: CLITICS, endsWord: true }
const ARABIC_WORD_STARTS: Edges = { prefixes: CLITICS }
const ANYWHERE: Edges = {}

/** A shorter skeleton turns up by chance, across the ends of unrelated words. */
const MIN_SKELETON_LETTERS = 5

/** What people type, folded, and what the Quran has: رب زدني, امرأت فرعون, رءوف, مسئولا, هذا, لكن and لا ريب. */
const ARABIC_RESPELLINGS: [RegExp, string][] = [
  [/(^| )ربي(?= )/g, '$1رب'],
  [/(?<!لل)ه(?= )/g, 'ت'],
  [/وو/g, 'ءو'],
  [/وو/g, 'يو'],
  [/([هلذ])ا(?=ذ|كن|لك)/g, '$1'],
  [/(^| )([لمي]ا)(?=\S\S)/g, '$1$2 '],
]
const ARABIC_ARTICLE = /(^| )ال(?=\S{3})/g

/** Enough of a phrase's romanised opening to mean it, with doubled letters counted once: "inna lillahi". */
const MIN_PHRASE_LETTERS = 8

export interface WordHits {
  /** Positions among the 6,236 verses, best first. */
  verses: number[]
  /** `partial` hits hold the query inside other words, scattered or in another form; `close` ones differ in a word. */
  fit: 'whole' | 'partial' | 'close'
}

/** Searches whose results are listed one after another. They are lazy, so those past the last result cost nothing. */
type Attempt = Partial<Record<WordHits['fit'], Iterable<number>[]>>

/** The results of the first attempt that has any. */
export function firstHits(...attempts: Iterable<Attempt>[]): WordHits | undefined {
  for (const series of attempts) {
    for (const attempt of series) {
      const verses = new Set<number>()
      let best: WordHits['fit'] | undefined
      for (const fit of ['whole', 'partial', 'close'] as const) {
        for (const search of attempt[fit] ?? []) {
          for (const verse of search) {
            best ??= fit
            if (verses.add(verse).size === MAX_RESULTS) return { verses: [...verses], fit: best }
          }
        }
      }
      if (best) return { verses: [...verses], fit: best }
    }
  }
}

export interface ArabicIndexes {
  everyday: SearchIndex
  uthmani: SearchIndex
  skeleton: SearchIndex
}

export function* inArabic({ everyday, uthmani, skeleton }: ArabicIndexes, query: string): Generator<Attempt> {
  // The mushaf's spelling is only a fallback, since without its marks مالك reads as ملك.
  for (const index of [everyday, uthmani]) {
    yield { whole: [index.withPhrase(query, WHOLE_ARABIC_WORDS)], partial: [index.withPhrase(query, ANYWHERE)] }
  }
  const folded = foldText(query, foldOf('everyday'))
  const respellings = ARABIC_RESPELLINGS.map(([typed, written]) => folded.replace(typed, written))
  yield {
    partial: respellings
      .filter((words) => words !== folded)
      .map((words) => everyday.withPhrase(words, ARABIC_WORD_STARTS)),
  }
  const hasSkeleton = foldText(query, foldOf('skeleton')).length >= MIN_SKELETON_LETTERS
  yield {
    partial: [
      hasSkeleton ? skeleton.withPhrase(query, ANYWHERE) : [],
      everyday.withAllWords(folded, ARABIC_WORD_STARTS),
    ],
  }
  const indefinite = folded.replace(ARABIC_ARTICLE, '$1')
  if (indefinite !== folded) yield { partial: [everyday.withAllWords(indefinite, ARABIC_WORD_STARTS)] }
}

export function* inTranslations(indexes: readonly SearchIndex[], query: string): Generator<Attempt> {
  const respelled = inTranslatorsWords(query)
  const spellings = respelled === foldText(query, foldOf('en')) ? [query] : [query, respelled]
  const each = (search: (index: SearchIndex, words: string) => Iterable<number>) =>
    indexes.flatMap((index) => spellings.map((words) => search(index, words)))
  yield {
    whole: each((index, words) => index.withPhrase(words, WHOLE_WORDS)),
    partial: [
      ...each((index, words) => index.withPhrase(words, WORD_STARTS)),
      ...each((index, words) => index.withAllWords(words, WORD_STARTS)),
    ],
  }
  const stems = withoutEndings(respelled)
  if (stems === respelled) return
  // Whole words first, so that "bees" finds "bee" and not "been".
  for (const edges of [WHOLE_WORDS, WORD_STARTS]) {
    yield { partial: indexes.map((index) => index.withAllWords(stems, edges)) }
  }
}

export function* closeInArabic({ everyday }: ArabicIndexes, query: string): Generator<Attempt> {
  yield { close: [everyday.withOneWordAmiss(query, ARABIC_WORD_STARTS)] }
}

export function* closeInEnglish(english: SearchIndex, query: string): Generator<Attempt> {
  yield { close: [english.withOneWordAmiss(inTranslatorsWords(query), WHOLE_WORDS)] }
}

/** The Arabic of a phrase of the phrase row, such as "alhamdulillah", which no translation spells out. */
export function arabicOfPhrase(query: string): string | undefined {
  const lettersOf = (text: string) =>
    plainSpelling(text)
      .replace(/[^a-z]/g, '')
      .replace(/(.)\1+/g, '$1')
  const typed = lettersOf(query)
  if (typed.length < MIN_PHRASE_LETTERS) return undefined
  return PHRASES.find(({ latin }) => lettersOf(latin).startsWith(typed))?.arabic
}
