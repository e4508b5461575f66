import { toLatinDigits } from '@/engine/text/arabic'

import { plainSpelling } from './folding'
import { surahNamed } from './surahNames'
import type { ReferenceFault, Surah, VerseRange } from './types'

export const MAX_RANGE = 10

type Reference =
  | { kind: 'range'; range: VerseRange }
  | { kind: 'fault'; fault: ReferenceFault }
  /** A surah's name and nothing else, which may equally be a word to search for. */
  | { kind: 'bareName'; range: VerseRange }
  | { kind: 'words' }

/** Verses that have names of their own. The patterns see folded, lower-case text. */
const NAMED_VERSES: [RegExp, string][] = [
  [/^(?:a+y[aeht]*[ -]*(?:[aeou]l?)?[ -]*k[uo]+rs(?:i|ee|iy*|y)|(?:the )?throne verse|(?:اي[هت] ?)?الكرسي)$/, '2:255'],
  [/^(?:a+y(?:a|ah|at)[ -]*(?:[au][ln])?[ -]*n(?:u|oo)r|(?:the )?light verse|ايه النور)$/, '24:35'],
  [/^aman(?:a|ar)?[ -]*(?:a[lr][ -]*)?r+as(?:u|oo)lu?$/, '2:285-286'],
  [/^(?:(?:the )?last (?:two|2) \S+ of .*ba[qk]a?rah?|(?:خواتيم|اواخر|اخر ايتين من) (?:سوره )?البقره)$/, '2:285-286'],
]

const SURAH_WORD = /(?:^|\s)(?:s(?:u|oo|ou)ra[ht]?(?:ul|u|[ -]?e)?|chapter|ch|سوره|سورت)(?!\p{L})/u
const VERSE_WORDS =
  /(?<!\p{L})(?:(?:al[ -]?|the |holy )*quran|q|verses?|v|a+y(?:a|ah|ahs|at)|no|number|(?:ال)?(?:قران|كريم|ايه|ايات)|رقم)(?!\p{L})/gu
const DASHES = /[-~\u2010-\u2015\u2212]+|(?<=\d ?)(?:ـ+|\.{2,})(?= ?\d)/g
const UP_TO = /(?<=\d\s*)(?:to|الي)(?=\s*\d)/g
const FROM = / (?:from|من)(?= ?\d)/
const VERSE_LIST = /(?<=: ?)\d+(?: ?(?:[,،&و]|and) ?\d+)+/
/** `255 of baqarah`, `255 of 2` and `2:255 baqarah`. */
const SURAH_LAST = /^([\d:. -]+) (?:(?:of|from|in|من) (.+)|(\p{L}\D*))$/u
/** Whatever no reference is written with: brackets, quotation marks, emoji and invisible direction marks. */
const WRAPPING = /[^\p{L}\p{N}:.,;/_&،؛٫۔-]+/gu
/** An unfinished `2:` or `2:255-` is read as far as it goes. */
const LOOSE_END = /[^\p{L}\p{N}]+$/u

const SEPARATOR = String.raw`(?: ?[:.,;/_،؛٫۔-] ?| )`
/** What follows the surah: nothing, a verse or a range. */
const VERSES = String.raw`(?:(?<first>\d+)(?: ?- ?(?:(?<again>\d+) ?: ?)?(?<last>\d+))?)?$`
const BY_NUMBER = new RegExp(String.raw`^(?<surah>\d+)(?:${SEPARATOR}|$)${VERSES}`)
const AFTER_NAME = new RegExp(`^${VERSES}`)

const fault = (cause: Exclude<ReferenceFault['cause'], 'outsideSurah'>): Reference => ({
  kind: 'fault',
  fault: { cause },
})

/** Consecutive verses that are listed one by one are a range. */
function asRange(list: string): string {
  const verses = list.split(/\D+/).map(Number)
  return verses.every((verse, at) => verse === verses[0] + at) ? `${verses[0]}-${verses[verses.length - 1]}` : list
}

function tidy(query: string): string {
  return plainSpelling(toLatinDigits(query.normalize('NFKC')).replace(DASHES, '-'))
    .replace(WRAPPING, ' ')
    .replace(UP_TO, '-')
    .replace(/:+/g, ':')
    .replace(VERSE_LIST, asRange)
    .replace(LOOSE_END, '')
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

function readName(name: string, saysSurah: boolean, surahs: readonly Surah[]): Reference {
  const surah = surahNamed(surahs, name, saysSurah)
  if (!surah) return { kind: 'words' }
  // Nobody who types ص, ق, طه or يس is looking for a word.
  const isOnlyAName = saysSurah || name.length <= 2
  return { kind: isOnlyAName ? 'range' : 'bareName', range: openingOf(surah) }
}

function readNumbers(text: string, surahs: readonly Surah[]): Reference {
  const numbers = BY_NUMBER.exec(text)?.groups
  return numbers ? rangeIn(surahs[Number(numbers.surah) - 1], numbers) : fault('malformed')
}

/** Reads `2:255`, `٢:٢٥٥-٢٥٧`, `surah baqarah 255`, `(Al-Baqarah 2:255)` and the like. */
export function readReference(query: string, surahs: readonly Surah[]): Reference {
  const tidied = tidy(query)
  const text = NAMED_VERSES.find(([name]) => name.test(tidied))?.[1] ?? tidied
  const saysSurah = SURAH_WORD.test(text)
  const rest = text.replace(SURAH_WORD, ' ')
  if (!/\d/.test(rest)) return readName(rest, saysSurah, surahs)

  const typed = rest.replace(VERSE_WORDS, ' ').replace(/ +/g, ' ').trim()
  const bare = typed.replace(SURAH_LAST, '$2$3 $1').replace(FROM, '')
  const numbersAt = bare.search(/\d/)
  const name = bare.slice(0, numbersAt)
  const numbers = bare.slice(numbersAt)
  if (/\p{L}/u.test(numbers)) return saysSurah || /\d:\d/.test(numbers) ? fault('malformed') : { kind: 'words' }
  if (!/\p{L}/u.test(name)) return name.includes('-') ? fault('malformed') : readNumbers(numbers, surahs)

  // A word after a number is more likely what it counts: "4 quls".
  const surah = surahNamed(surahs, name, saysSurah || !/^\d/.test(typed))
  if (!surah) return saysSurah || numbers.includes(':') ? fault('unknownSurah') : { kind: 'words' }
  const verses = AFTER_NAME.exec(numbers.replace(new RegExp(`^${surah.number}(?: ?[:./] ?| )(?=\\d)`), ''))?.groups
  return verses ? rangeIn(surah, verses) : fault('malformed')
}
