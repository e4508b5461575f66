import { langOfWord } from '@/engine/language'

import { ASSETS, type LoadAsset } from '../assets'
import { PackedText, unpackRecords } from '../PackedText'
import { foldOf } from './folding'
import { Mushaf } from './Mushaf'
import { readReference } from './reference'
import { SearchIndex } from './SearchIndex'
import { translationFor, type Translation } from './translations'
import type { QuranAnswer, Surah } from './types'
import {
  arabicOfPhrase,
  closeInArabic,
  closeInEnglish,
  firstHits,
  inArabic,
  inTranslations,
  type ArabicIndexes,
  type WordHits,
} from './wordSearch'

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
    const reference = readReference(query, await this.surahs())
    if (reference.kind === 'fault') return { kind: 'noSuchVerse', fault: reference.fault }
    const mushaf = await this.mushaf(translation)
    if (reference.kind === 'range') return { kind: 'range', verses: mushaf.versesIn(reference.range) }

    const hits = await this.findWords(
      query.replace(SHAPED_ARABIC, (shaped) => shaped.normalize('NFKC')),
      translation,
    )
    const named = reference.kind === 'bareName' ? reference.range : undefined
    if (named && hits?.fit !== 'whole') return { kind: 'range', verses: mushaf.versesIn(named) }
    if (!hits) return { kind: 'noMatch' }
    const verses = hits.verses.map((verse) => mushaf.verseAt(verse))
    return { kind: hits.fit === 'close' ? 'closest' : 'matches', verses, namesake: named?.surah }
  }

  private async findWords(query: string, { lang, nativeName }: Translation): Promise<WordHits | undefined> {
    const script = langOfWord(query)
    const translated = lang !== 'en' && langOfWord(nativeName) === script ? [await this.translationIndex(lang)] : []
    if (script === 'ar') {
      const arabic = await this.arabicIndexes()
      return firstHits(inArabic(arabic, query), inTranslations(translated, query), closeInArabic(arabic, query))
    }
    if (script === null) return firstHits(inTranslations(translated, query))

    // English is searched whichever translation is shown, since it is the language of the Latin keys.
    const english = await this.englishIndex()
    const phrase = arabicOfPhrase(query)
    return firstHits(
      inTranslations([...translated, english], query),
      phrase ? inArabic(await this.arabicIndexes(), phrase) : [],
      closeInEnglish(english, query),
    )
  }

  private async loadIndex(index: string): Promise<SearchIndex> {
    return new SearchIndex(await this.loadText(ASSETS.searchIndex(index)), foldOf(index))
  }

  private async loadText(name: string): Promise<PackedText> {
    return new PackedText(await this.loadAsset(name))
  }

  private readonly surahs = latestOf<void, Surah[]>(async () => unpackRecords(await this.loadAsset(ASSETS.surahs)))
  private readonly arabic = latestOf<void, PackedText>(() => this.loadText(ASSETS.verses))

  private readonly mushaf = latestOf(
    async ({ lang }: Translation) =>
      new Mushaf(...(await Promise.all([this.surahs(), this.arabic(), this.loadText(ASSETS.translation(lang))]))),
  )

  private readonly arabicIndexes = latestOf<void, ArabicIndexes>(async () => {
    const names = ['everyday', 'uthmani', 'skeleton']
    const [everyday, uthmani, skeleton] = await Promise.all(names.map((index) => this.loadIndex(index)))
    return { everyday, uthmani, skeleton }
  })

  private readonly englishIndex = latestOf<void, SearchIndex>(() => this.loadIndex('en'))
  private readonly translationIndex = latestOf((lang: string) => this.loadIndex(lang))
}
