import { type Lang, langOfWord } from '../language'
import type { RowStyle } from '../layout/letterRows'
import type { UserMemory } from '../learning/UserMemory'
import { Kind } from '../lexicon/format'
import { Lexicon } from '../lexicon/Lexicon'
import { exactTransliterationKey, looseTransliterationKey } from '../lexicon/transliterationKeys'
import { wordKey } from '../lexicon/wordKey'
import { affixedCost } from './affixes'
import { Decoder } from './Decoder'
import { hamzaBefore } from './hamzaBefore'
import type { Ranking, WordQuery, WordSource } from './types'
import type { WordContext } from './WordContext'

const POSSESSIVE = /'s$/

/** Both dictionaries and the user's memory, behind the questions that typing, swiping and checking ask. */
export class Suggester implements WordSource {
  private readonly decoders: Partial<Record<Lang, Decoder>> = {}

  constructor(
    readonly memory: UserMemory,
    readonly rowStyle: RowStyle,
  ) {}

  /** Reads a `.lex` file in place. Throws if it is damaged, and then keeps what was loaded before. */
  load(lang: Lang, buffer: ArrayBuffer): void {
    this.decoders[lang] = new Decoder(new Lexicon(lang, buffer), this.memory, this.rowStyle)
  }

  rank(query: WordQuery): Ranking {
    // Without a dictionary any word may be a typo, which must not be learned.
    return this.decoders[query.lang]?.rank(query) ?? { words: [], correction: null, standing: 'slip' }
  }

  /** The dictionary and the cost of each word after some text; null if that language is not loaded. */
  contextAt(lang: Lang, before: string): WordContext | null {
    return this.decoders[lang]?.contextAt(before) ?? null
  }

  /** Whether a word is learned or in its script's dictionary, by itself or with particles or a possessive attached. */
  isKnown(word: string): boolean {
    const lexicon = this.lexiconOf(word)
    if (!lexicon) return this.memory.has(word)
    const key = wordKey(word)
    const kind = lexicon.kind(lexicon.find(key))
    if (kind === Kind.Blocked || kind >= Kind.Attested || this.memory.has(word)) return true
    return kind === Kind.None && affixedCost(key, lexicon) < Infinity
  }

  /** Whether a word's letters must never be changed: an Islamic term, a Muslim name or a learned word. */
  isProtected(word: string): boolean {
    const lexicon = this.lexiconOf(word)
    const key = wordKey(word).replace(POSSESSIVE, '')
    return this.memory.has(key) || (lexicon !== undefined && lexicon.kind(lexicon.find(key)) >= Kind.Protected)
  }

  hamzaBefore(word: string, next: string): string | null {
    const lexicon = this.decoders.ar?.lexicon
    return lexicon ? hamzaBefore(word, wordKey(next), lexicon) : null
  }

  islamicCapital(word: string): string | null {
    const lexicon = this.decoders.en?.lexicon
    const key = wordKey(word).replace(POSSESSIVE, '')
    if (!lexicon || lexicon.kind(lexicon.find(key)) !== Kind.Capitalised) return null
    const spelling = lexicon.spelling(lexicon.find(key), true, key)
    const capitalised = word.replace(/[a-z]/g, (letter, at) =>
      spelling[at] === letter.toUpperCase() ? spelling[at] : letter,
    )
    return capitalised === word ? null : capitalised
  }

  transliterate(latin: string): string | null {
    const lexicon = this.decoders.en?.lexicon
    if (!lexicon) return null
    const exactKey = exactTransliterationKey(latin)
    const exact = lexicon.texts.get(exactKey)
    const loose = exact ?? lexicon.texts.get(looseTransliterationKey(exactKey))
    if (exact !== null || loose === null) return exact
    // Loosely spelled, "din" would be "deen". English words are taken as English.
    const isEnglish = (word: string) =>
      [Kind.Standard, Kind.Informal, Kind.Blocked].some((kind) => kind === lexicon.kind(lexicon.find(word)))
    return wordKey(latin).trim().split(/\s+/).every(isEnglish) ? null : loose
  }

  private lexiconOf(word: string): Lexicon | undefined {
    const lang = langOfWord(word)
    return lang ? this.decoders[lang]?.lexicon : undefined
  }
}
