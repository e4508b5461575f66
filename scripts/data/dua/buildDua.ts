import { MOMENTS, type DuaEntry, type Moment } from '@/content/dua/dua'
import type { Mushaf } from '@/content/quran/Mushaf'
import { arabicOf, shownCitation, translationOf } from '@/content/quran/quotation'
import { translationFor } from '@/content/quran/translations'
import type { Lang } from '@/engine/language'

import { AFTER_PRAYER } from './afterPrayer'
import { DAILY_ONE_WORDING } from './dailyOneWording'
import { DAILY_TWO_WORDINGS } from './dailyTwoWordings'
import { SLEEP } from './sleep'
import { COLLECTIONS, type BookEntry, type Recitation, type Wording } from './types'

const DAILY = [...DAILY_ONE_WORDING, ...DAILY_TWO_WORDINGS].sort((a, b) => a.number - b.number)

const BOOK: Record<Moment, BookEntry[]> = {
  morning: DAILY.filter((entry) => entry.only !== 'evening'),
  evening: DAILY.filter((entry) => entry.only !== 'morning').map((entry) => ({
    ...entry,
    words: entry.eveningWords ?? entry.words,
  })),
  afterPrayer: AFTER_PRAYER,
  sleep: SLEEP,
}

const NO_WORDS: Wording = { arabic: '', transliteration: '', translation: '' }
const BASMALA_TRANSLITERATION = 'Bismillāhir-raḥmānir-raḥīm.'
const COMMA = { en: ', ', ar: '، ' }

function versesOf({ surah, first, last }: Recitation['passages'][number], mushaf: Mushaf) {
  return mushaf.versesIn({ surah: mushaf.surahs[surah - 1], first, last })
}

/** Each passage has an Arabic line of its own, and a surah read from its start opens with the basmala. */
function recite({ opening, passages }: Recitation, mushaf: Mushaf): Wording {
  const basmala = { ...mushaf.verseAt(0), transliteration: BASMALA_TRANSLITERATION }
  const lines = passages.flatMap((passage) => {
    const verses = versesOf(passage, mushaf)
    const line = { ...passage, arabic: arabicOf(verses), translation: translationOf(verses) }
    return passage.first === 1 ? [basmala, line] : [line]
  })
  const all: Wording[] = opening ? [opening, ...lines] : lines
  return {
    arabic: all.map((line) => line.arabic).join('\n'),
    transliteration: all.map((line) => line.transliteration).join(' '),
    translation: all.map((line) => line.translation).join(' '),
  }
}

function buildEntry(moment: Moment, entry: BookEntry, mushaf: Mushaf): DuaEntry {
  const { number, words = NO_WORDS, counts = [1], note, collections } = entry
  const isQuran = 'passages' in words
  const source = (lang: Lang) =>
    [
      ...(isQuran ? words.passages.map((passage) => shownCitation(versesOf(passage, mushaf), lang)) : []),
      ...collections.map((collection) => COLLECTIONS[collection][lang]),
    ].join(COMMA[lang])
  return {
    id: `${moment}-${number}`,
    moment,
    number,
    ...(isQuran ? { ...recite(words, mushaf), translator: translationFor('en').translator } : words),
    counts,
    note,
    source: { en: source('en'), ar: source('ar') },
  }
}

/** Hisn al-Muslim's entries 66–111, with their Quran passages filled in from `mushaf`, the English one. */
export function buildDua(mushaf: Mushaf): DuaEntry[] {
  return MOMENTS.flatMap((moment) => BOOK[moment].map((entry) => buildEntry(moment, entry, mushaf)))
}
