import type { Lang } from '@/engine/language'

export interface Surah {
  number: number
  name: Record<Lang, string>
  verseCount: number
  /** The position of its first verse among the 6,236. */
  start: number
  /** What a typed name is compared with. See `surahNames.ts`. */
  nameKeys: string[]
  meaningKey: string
}

export interface QuranVerse {
  surah: Surah
  ayah: number
  /** Tanzil's text, byte for byte. */
  arabic: string
  translation: string
}

/** Consecutive verses of one surah, both ends included. */
export interface VerseRange {
  surah: Surah
  first: number
  last: number
}

export type ReferenceFault =
  { cause: 'unknownSurah' | 'reversed' | 'tooManyVerses' | 'malformed' } | { cause: 'outsideSurah'; surah: Surah }

export interface FoundVerses {
  /** A range is consecutive, and can be inserted whole. The closest verses differ from the query in one word. */
  kind: 'range' | 'matches' | 'closest'
  verses: QuranVerse[]
  /** A surah whose name is the word that was found. */
  namesake?: Surah
}

export type QuranAnswer =
  FoundVerses | { kind: 'emptyQuery' | 'queryTooLong' | 'noMatch' } | { kind: 'noSuchVerse'; fault: ReferenceFault }
