import { foldEnglish, foldSpelling, foldText, foldToSkeleton } from './folding'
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
const MIN_SKELETON_LETTERS = 4

/** "My Lord" is commonly typed ربي where the Quran has رب, as in رب زدني علما. */
const MY_LORD = /(^| )ربي(?= )/g
const POSSESSIVE = /['’]s\b/gi

/** How people spell it, and how Saheeh International does. */
const ENGLISH_SPELLINGS = new Map(
  Object.entries({
    ramadan: 'ramadhan',
    ramzan: 'ramadhan',
    koran: 'quran',
    mecca: 'makkah',
    medina: 'madinah',
    kaaba: 'kabah',
    kaba: 'kabah',
    zakat: 'zakah',
    salah: 'prayer',
    salat: 'prayer',
    jannah: 'paradise',
    sabr: 'patience',
    shaytan: 'satan',
    shaitan: 'satan',
    iblis: 'iblees',
    jibril: 'gabriel',
    mohammed: 'muhammad',
    ibrahim: 'abraham',
    ismail: 'ishmael',
    ishaq: 'isaac',
    yaqub: 'jacob',
    yusuf: 'joseph',
    musa: 'moses',
    harun: 'aaron',
    dawud: 'david',
    sulayman: 'solomon',
    sulaiman: 'solomon',
    ayyub: 'job',
    yunus: 'jonah',
    nuh: 'noah',
    isa: 'jesus',
    maryam: 'mary',
    firaun: 'pharaoh',
  }),
)

export interface WordHits {
  /** Positions among the 6,236 verses, best first. */
  verses: number[]
  /** False if the query was found only inside other words, or scattered. */
  hasWholeWords: boolean
}

/** The indexes are searched lazily, so the later tiers cost nothing once there are enough results. */
function collect(whole: Iterable<number>[], partial: Iterable<number>[]): WordHits {
  const verses = new Set<number>()
  const takeFrom = (tiers: Iterable<number>[]) => {
    for (const tier of tiers) {
      if (verses.size === MAX_RESULTS) return
      for (const verse of tier) if (verses.add(verse).size === MAX_RESULTS) return
    }
  }
  takeFrom(whole)
  const hasWholeWords = verses.size > 0
  takeFrom(partial)
  return { verses: [...verses], hasWholeWords }
}

export interface ArabicIndexes {
  everyday: SearchIndex
  uthmani: SearchIndex
  skeleton: SearchIndex
}

export function searchArabic({ everyday, uthmani, skeleton }: ArabicIndexes, query: string): WordHits {
  // The mushaf's spelling is only a fallback, since without its marks مالك reads as ملك.
  for (const index of [everyday, uthmani]) {
    const hits = collect([index.withPhrase(query, WHOLE_ARABIC_WORDS)], [index.withPhrase(query, ANYWHERE)])
    if (hits.verses.length > 0) return hits
  }
  const isLongEnough = foldText(query, foldToSkeleton).length >= MIN_SKELETON_LETTERS
  const loose = isLongEnough ? skeleton.withPhrase(query, ANYWHERE) : []
  const respelled = everyday.withPhrase(foldText(query, foldSpelling).replace(MY_LORD, '$1رب'), ANYWHERE)
  return collect([], [loose, respelled, everyday.withAllWords(query, ARABIC_WORD_STARTS)])
}

export function searchTranslations(indexes: readonly SearchIndex[], query: string): WordHits {
  const respelled = foldText(query.replace(POSSESSIVE, ''), foldEnglish).replace(
    /\S+/g,
    (word) => ENGLISH_SPELLINGS.get(word) ?? word,
  )
  const spellings = respelled === foldText(query, foldEnglish) ? [query] : [query, respelled]
  const tier = (search: (index: SearchIndex, words: string) => Iterable<number>) =>
    indexes.flatMap((index) => spellings.map((words) => search(index, words)))
  return collect(
    tier((index, words) => index.withPhrase(words, WHOLE_WORDS)),
    [
      ...tier((index, words) => index.withPhrase(words, WORD_STARTS)),
      ...tier((index, words) => index.withAllWords(words, WORD_STARTS)),
    ],
  )
}
