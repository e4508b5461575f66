import { type Lang, langOfWord } from '../language'
import { Casing, Kind } from '../lexicon/format'
import { wordKey } from '../lexicon/wordKey'
import type { Suggester } from '../suggest/Suggester'
import { foldArabic } from '../text/arabic'
import { capitalise } from '../text/sentences'
import { MAX_WORD_LENGTH, wordSetting } from '../text/words'
import type { LocalFix } from './issues'
import type { Span } from './spans'

export type Dictionary = Pick<Suggester, 'rank' | 'islamicCapital' | 'isProtected' | 'contextAt'>

/** A sentence or so. */
export const LOOK_BACK = 80

export interface Word extends Span {
  typed: string
  before: string
}

/** A word with what the dictionary says of it. */
interface Entry extends Word {
  lang: Lang
  kind: Kind
  /** A day, a place or a name that the dictionary writes with a capital, and that everyone knows. */
  isProper: boolean
}

/** Dictionary words that may be a contraction without its apostrophe: cant, wont, id. */
const BARE_CONTRACTION = /^(?:[a-z]{2}nt|i[dm]|ill|ive|lets)$/
/** Shorter or rarer names are too often slips, brands in common use or words of another language. */
const SHORTEST_PROPER = 5
const RAREST_PROPER = 125
/** How many words on each side tell which language a word is in. */
const NEIGHBOURS = 4

function lookUp(words: readonly Word[], dictionary: Dictionary): Entry[] {
  const lexicons = { en: dictionary.contextAt('en', '')?.lexicon, ar: dictionary.contextAt('ar', '')?.lexicon }
  return words.flatMap((word) => {
    const lang = langOfWord(word.typed)
    const lexicon = lang && lexicons[lang]
    if (!lexicon || word.typed.length > MAX_WORD_LENGTH) return []
    const node = lexicon.find(wordKey(word.typed))
    const kind = lexicon.kind(node)
    const isProper =
      kind === Kind.Standard && lexicon.casing(node) === Casing.Initial && lexicon.cost(node) <= RAREST_PROPER
    return { ...word, lang, kind, isProper }
  })
}

/** Whether a word stands in a du'a, a verse, Urdu or Arabic that is written in Latin letters. */
function isRomanised(entries: readonly Entry[], fixes: readonly (LocalFix | null)[], at: number): boolean {
  const first = Math.max(0, at - NEIGHBOURS)
  // Neighbours with a fix, like the word itself, may be either: a hurried English message is full of them.
  const around = entries
    .slice(first, at + NEIGHBOURS + 1)
    .filter(({ lang }, index) => lang === 'en' && !fixes[first + index])
  // Every language has short words that English has too.
  const english = around.filter(({ kind, isProper, typed }) => kind === Kind.Standard && !isProper && typed.length > 2)
  const foreign = around.filter(({ kind }) => kind !== Kind.Standard)
  return foreign.length > english.length + 1 && foreign.some(({ kind }) => kind < Kind.Standard)
}

/** One such word in a long message proves little, since some are standard words too (غدا). */
function isDialect(arabic: readonly Entry[]): boolean {
  const informal = arabic.filter(({ kind }) => kind === Kind.Informal).length
  return informal >= Math.min(2, arabic.length / 5)
}

function respelling(
  { lang, typed, before }: Entry,
  dictionary: Dictionary,
  islamicCapitals: boolean,
  inDialect: boolean,
) {
  const { correction, standing, words } = dictionary.rank({ lang, typed, touches: [], before, islamicCapitals })
  // Dialect has no fixed spelling, least of all for hamza, ة and ى, and many of its words are in no list.
  if (inDialect) return correction && foldArabic(correction) !== foldArabic(typed) ? correction : null
  // A check only offers, so it can name a slip that autocorrect would not be sure enough to change.
  const isRespelling = (other: string) => !other.startsWith(typed) && !other.includes(' ')
  return correction ?? (standing === 'slip' ? words.slice(0, 1).find(isRespelling) : null)
}

/** Misspellings, and words that lack their capital. */
export function findSpellingFixes(
  text: string,
  words: readonly Word[],
  dictionary: Dictionary,
  islamicCapitals: boolean,
): LocalFix[] {
  const entries = lookUp(words, dictionary)
  const hasDialect = isDialect(entries.filter(({ lang }) => lang === 'ar'))

  function fixOf(entry: Entry): Pick<LocalFix, 'replacement' | 'reason'> | null {
    const { typed, before, end, lang, kind, isProper } = entry
    const capitalised = islamicCapitals && dictionary.islamicCapital(typed)
    if (capitalised) return { replacement: capitalised, reason: 'islamicCapital' }
    if (isProper && typed.length >= SHORTEST_PROPER && typed === typed.toLowerCase()) {
      return { replacement: capitalise(typed), reason: 'capital' }
    }
    // Ranking is the costly step, and it never corrects a word that the dictionary vouches for.
    if (typed.length < 2 || (kind >= Kind.Standard && !BARE_CONTRACTION.test(wordKey(typed)))) return null
    if (wordSetting(before, text.slice(end, end + 2)) === 'compound') return null
    const replacement = respelling(entry, dictionary, islamicCapitals, lang === 'ar' && hasDialect)
    return replacement ? { replacement, reason: 'spelling' } : null
  }

  // Each word is read after the mended text, since misspellings that stand make the dictionary wary of correcting more.
  let mended = ''
  const fixes = entries.map((entry, at): LocalFix | null => {
    const { start, end, typed } = entry
    const before = (mended + text.slice(entries[at - 1]?.end ?? 0, start)).slice(-LOOK_BACK)
    const fix = fixOf({ ...entry, before })
    mended = before + (fix?.replacement ?? typed)
    return fix && { start, end, ...fix }
  })
  return fixes.flatMap((fix, at) => {
    const isForeign = fix?.reason !== 'islamicCapital' && entries[at].lang === 'en' && isRomanised(entries, fixes, at)
    return fix && !isForeign ? fix : []
  })
}
