import { langOfWord } from '@/engine/language'

import { ASSETS, type LoadAsset } from '../assets'
import { PackedText, unpackRecords } from '../PackedText'
import { foldEnglish, foldSpelling, foldToSkeleton } from './folding'
import { Mushaf } from './Mushaf'
import { ReferenceReader } from './reference'
import { SearchIndex } from './SearchIndex'
import { translationFor, type Translation } from './translations'
import type { QuranAnswer, Surah } from './types'
import { searchArabic, searchTranslations, type ArabicIndexes, type WordHits } from './wordSearch'

export const MAX_QUERY_LENGTH = 300

/** Ligatures and joined forms, such as ﷲ. */
const SHAPED_ARABIC = /[\uFB50-\uFDFF\uFE70-\uFEFC]+/g

/** Holds the outcome of `load` for the latest key only. A failure is not held, so that it can be tried again. */
function latestOf<Key, Value>(load: (key: Key) => Promise<Value>): (key: Key) => Promise<Value> {
  let held: { key: Key; value: Promise<Value> } | undefined
  return (key) => {
    if (held && held.key === key) return held.value
    const value = load(key)
    held = { key, value }
    value.catch(() => {
      if (held?.value === value) held = undefined
    })
    return value
  }
}

/** Answers queries, loading only the files that each needs. Dropping the library releases them all. */
export class QuranLibrary {
  constructor(private readonly loadAsset: LoadAsset) {}

  /** Rejects if a file cannot be loaded. */
  async search(query: string, translationLang: string): Promise<QuranAnswer> {
    if (query.length > MAX_QUERY_LENGTH) return { kind: 'queryTooLong' }
    if (query.trim() === '') return { kind: 'emptyQuery' }

    const translation = translationFor(translationLang)
    const reference = (await this.reader()).read(query)
    if (reference.kind === 'fault') return { kind: 'noSuchVerse', fault: reference.fault }
    const mushaf = await this.mushaf(translation)
    if (reference.kind === 'range') return { kind: 'range', verses: mushaf.versesIn(reference.range) }

    const hits = await this.findWords(
      query.replace(SHAPED_ARABIC, (shaped) => shaped.normalize('NFKC')),
      translation,
    )
    const named = reference.kind === 'bareName' ? reference.range : undefined
    if (named && !hits.hasWholeWords) return { kind: 'range', verses: mushaf.versesIn(named) }
    if (hits.verses.length === 0) return { kind: 'noMatch' }
    return { kind: 'matches', verses: hits.verses.map((verse) => mushaf.verseAt(verse)), namesake: named?.surah }
  }

  private async findWords(query: string, translation: Translation): Promise<WordHits> {
    const script = langOfWord(query)
    if (script === 'ar') {
      const hits = searchArabic(await this.arabicIndexes(), query)
      if (hits.verses.length > 0 || !translation.isRightToLeft) return hits
    }
    // English is searched whichever translation is shown, since it is the language of the Latin keys.
    const isWrittenLikeQuery = langOfWord(translation.nativeName) === script
    const indexes = await Promise.all([
      ...(isWrittenLikeQuery && translation.lang !== 'en' ? [this.translationIndex(translation)] : []),
      ...(script === 'en' ? [this.englishIndex()] : []),
    ])
    return searchTranslations(indexes, query)
  }

  private async loadText(name: string): Promise<PackedText> {
    return new PackedText(await this.loadAsset(name))
  }

  private readonly surahs = latestOf<void, Surah[]>(async () => unpackRecords(await this.loadAsset(ASSETS.surahs)))
  private readonly reader = latestOf<void, ReferenceReader>(async () => new ReferenceReader(await this.surahs()))
  private readonly arabic = latestOf<void, PackedText>(() => this.loadText(ASSETS.verses))
  private readonly translated = latestOf(({ lang }: Translation) => this.loadText(ASSETS.translation(lang)))

  private readonly mushaf = latestOf(
    async (translation: Translation) =>
      new Mushaf(...(await Promise.all([this.surahs(), this.arabic(), this.translated(translation)]))),
  )

  private readonly arabicIndexes = latestOf<void, ArabicIndexes>(async () => {
    const key = await this.loadText(ASSETS.searchKey)
    return {
      everyday: new SearchIndex(key, foldSpelling),
      uthmani: new SearchIndex(await this.arabic(), foldSpelling),
      skeleton: new SearchIndex(key, foldToSkeleton),
    }
  })

  private readonly englishIndex = latestOf<void, SearchIndex>(
    async () => new SearchIndex(await this.loadText(ASSETS.translation('en')), foldEnglish),
  )

  private readonly translationIndex = latestOf(
    async (translation: Translation) => new SearchIndex(await this.translated(translation), foldSpelling),
  )
}
