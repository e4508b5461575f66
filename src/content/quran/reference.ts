import { foldArabic, toLatinDigits } from '@/engine/text/arabic'

import { SurahNames } from './surahNames'
import type { ReferenceFault, Surah, VerseRange } from './types'

export const MAX_RANGE = 10

export type Reference =
  | { kind: 'range'; range: VerseRange }
  | { kind: 'fault'; fault: ReferenceFault }
  /** A surah's name and nothing else, which may equally be a word to search for. */
  | { kind: 'bareName'; range: VerseRange }
  | { kind: 'words' }

/** Verses that have names of their own. The patterns see folded, lower-case text. */
const NAMED_VERSES: [RegExp, string][] = [
  [/^(?:a+y(?:a|ah|at|et)[ -]*(?:[aeu]l)?[ -]*k[uo]+rs(?:i|ee|iy+)|(?:the )?throne verse|اي[هت] ?الكرسي)$/, '2:255'],
  [/^(?:a+y(?:a|ah|at)[ -]*(?:[au][ln])?[ -]*n(?:u|oo)r|(?:the )?light verse|ايه النور)$/, '24:35'],
  [/^(?:aman(?:a|ar)?[ -]*(?:a[lr][ -]*)?r+as(?:u|oo)lu?|خواتيم (?:سوره )?البقره)$/, '2:285-286'],
]

const SURAH_WORD = /(?:^|\s)(?:s(?:u|oo|ou)ra[ht]?(?:ul|u|e)?|chapter|سوره|سورت)(?![\p{L}])/u
const VERSE_WORDS = /(?<!\p{L})(?:qur'?an|q|verses?|v|a+y(?:a|ah|ahs|at)|(?:ال)?(?:ايه|ايات)|رقم)(?!\p{L})/gu
const DASHES = /[\u2010-\u2015\u2212]|(?<=\d)ـ+(?=\d)/g
const UP_TO = /(?<=\d\s*)(?:to|الي)(?=\s*\d)/g
/** Brackets and quotation marks around a pasted reference, and invisible direction marks. */
const WRAPPING = /[()[\]{}﴾﴿"“”«»\p{Cf}]/gu

const SEPARATOR = String.raw`(?: ?[:.,;/،؛٫-] ?| )`
/** What follows the surah: nothing, a verse or a range. An unfinished `2:` or `2:255-` is read as far as it goes. */
const VERSES = String.raw`(?:(?<first>\d+)(?: ?- ?(?:(?<again>\d+) ?: ?)?(?<last>\d+))?)?[ :.,،-]*$`
const BY_NUMBER = new RegExp(String.raw`^(?<surah>\d+)(?:${SEPARATOR}|$)${VERSES}`)
const AFTER_NAME = new RegExp(`^${VERSES}`)

const fault = (cause: Exclude<ReferenceFault['cause'], 'outsideSurah'>): Reference => ({
  kind: 'fault',
  fault: { cause },
})

function tidy(query: string): string {
  return foldArabic(toLatinDigits(query.normalize('NFKC')).replace(DASHES, '-'))
    .toLowerCase()
    .replace(WRAPPING, ' ')
    .replace(UP_TO, '-')
    .replace(/\s+/g, ' ')
    .trim()
}

/** The start of a surah, as much of it as one range holds. */
function openingOf(surah: Surah): VerseRange {
  return { surah, first: 1, last: Math.min(surah.verseCount, MAX_RANGE) }
}

function rangeIn(surah: Surah | undefined, numbers: Partial<Record<string, string>>): Reference {
  if (!surah) return fault('unknownSurah')
  if (numbers.first === undefined) return { kind: 'range', range: openingOf(surah) }
  if (numbers.again !== undefined && Number(numbers.again) !== surah.number) return fault('malformed')
  const first = Number(numbers.first)
  const last = Number(numbers.last ?? first)
  if (Math.min(first, last) < 1 || Math.max(first, last) > surah.verseCount) {
    return { kind: 'fault', fault: { cause: 'outsideSurah', surah } }
  }
  if (last < first) return fault('reversed')
  if (last - first >= MAX_RANGE) return fault('tooManyVerses')
  return { kind: 'range', range: { surah, first, last } }
}

/** Reads `2:255`, `٢:٢٥٥-٢٥٧`, `surah baqarah 255`, `(Al-Baqarah 2:255)` and the like. */
export class ReferenceReader {
  private names?: SurahNames

  constructor(private readonly surahs: readonly Surah[]) {}

  read(query: string): Reference {
    const tidied = tidy(query)
    const text = NAMED_VERSES.find(([name]) => name.test(tidied))?.[1] ?? tidied
    const saysSurah = SURAH_WORD.test(text)
    const rest = text.replace(SURAH_WORD, ' ')
    if (!/\d/.test(rest)) return this.readName(rest, saysSurah)

    const bare = rest.replace(VERSE_WORDS, ' ').replace(/ +/g, ' ').trim()
    const numbersAt = bare.search(/\d/)
    const name = bare.slice(0, numbersAt)
    const numbers = bare.slice(numbersAt)
    if (/\p{L}/u.test(numbers)) return saysSurah || /\d:\d/.test(numbers) ? fault('malformed') : { kind: 'words' }
    if (!/\p{L}/u.test(name)) return name.includes('-') ? fault('malformed') : this.readNumbers(numbers)

    const surah = this.surahNamed(name)
    if (!surah) return saysSurah || numbers.includes(':') ? fault('unknownSurah') : { kind: 'words' }
    const verses = AFTER_NAME.exec(numbers.replace(new RegExp(`^${surah.number} ?[:.] ?(?=\\d)`), ''))?.groups
    return verses ? rangeIn(surah, verses) : fault('malformed')
  }

  private surahNamed(name: string): Surah | undefined {
    this.names ??= new SurahNames(this.surahs)
    return this.names.find(name)
  }

  private readName(name: string, saysSurah: boolean): Reference {
    const surah = this.surahNamed(name)
    if (!surah) return { kind: 'words' }
    // Nobody who types ص, ق, طه or يس is looking for a word.
    const isOnlyAName = saysSurah || name.length <= 2
    return { kind: isOnlyAName ? 'range' : 'bareName', range: openingOf(surah) }
  }

  private readNumbers(text: string): Reference {
    const numbers = BY_NUMBER.exec(text)?.groups
    return numbers ? rangeIn(this.surahs[Number(numbers.surah) - 1], numbers) : fault('malformed')
  }
}
