import { lastAtOrBelow } from '../lastAtOrBelow'
import { stringFromCodes, type PackedText } from '../PackedText'
import { foldText, type Fold } from './folding'

/** The code of a letter that no verse has. */
const ABSENT = 255

/** Less of a quotation, or a wider gap in it, fits some verse by chance. More words cost too much to try. */
const MISQUOTED = { fewestLetters: 9, longestGap: 12, mostWords: 12 }

/** Where in a word a hit may lie. */
export interface Edges {
  /** What may stand between the start of the word and the hit, in folded letters; anything if left out. */
  prefixes?: readonly string[]
  endsWord?: boolean
}

/** The position of the next hit, or -1. */
type Finder = (text: string, from: number) => number

/**
 * All the verses, as `npm run data` folded them, in one string, so that the engine's native `indexOf` does the
 * scanning. The string holds the file's own letter codes, which lets the engine keep it at one byte a character.
 */
export class SearchIndex {
  private readonly codes = new Map<string, number>()
  private readonly starts: Uint32Array
  private readonly text: string
  private readonly space: string

  constructor(
    folded: PackedText,
    private readonly fold: Fold,
  ) {
    folded.alphabet.forEach((unit, code) => this.codes.set(String.fromCharCode(unit), code))
    // A copy, so that the file can be released.
    this.starts = folded.offsets.slice()
    this.text = stringFromCodes(folded.letters)
    this.space = this.encode(' ')
  }

  /** The verses that hold the query's words side by side, in order of the mushaf. */
  *withPhrase(query: string, edges: Edges): Generator<number> {
    const phrase = foldText(query, this.fold)
    if (phrase) yield* this.versesWith(this.finder(phrase, edges), phrase.length)
  }

  /** The verses that hold each of the query's words, wherever they stand. */
  *withAllWords(query: string, edges: Edges): Generator<number> {
    const [longest, ...others] = this.wordsOf(query).map((word) => this.finder(word, edges))
    if (!longest) return
    for (const verse of this.versesWith(longest)) {
      const text = this.verseText(verse)
      if (others.every((find) => find(text, 0) >= 0)) yield verse
    }
  }

  /** For a misremembered quotation: the verses that hold it with other wording in place of one word. */
  *withOneWordAmiss(query: string, edges: Edges): Generator<number> {
    const words = foldText(query, this.fold).split(' ')
    if (words.length > MISQUOTED.mostWords) return
    for (let amiss = 1; amiss < words.length - 1; amiss++) {
      const [opening, ending] = [words.slice(0, amiss).join(' '), words.slice(amiss + 1).join(' ')]
      if (opening.length + ending.length < MISQUOTED.fewestLetters) continue
      const [findOpening, findEnding] = [this.finder(opening, edges), this.finder(ending, edges)]
      for (const verse of this.versesWith(opening.length > ending.length ? findOpening : findEnding)) {
        const text = this.verseText(verse)
        for (let at = findOpening(text, 0); at >= 0; at = findOpening(text, at + 1)) {
          const gapStart = at + opening.length
          const gap = findEnding(text, gapStart) - gapStart
          if (gap >= 0 && gap <= MISQUOTED.longestGap) yield verse
        }
      }
    }
  }

  /** A hit of `length` letters may run on into the next verses, in an index that does not part them. */
  private *versesWith(find: Finder, length = 1): Generator<number> {
    for (let at = find(this.text, 0); at >= 0;) {
      let verse = lastAtOrBelow(this.starts, at)
      do yield verse
      while (this.starts[++verse] < at + length)
      at = find(this.text, this.starts[verse])
    }
  }

  private finder(words: string, { prefixes, endsWord }: Edges): Finder {
    const needle = this.encode(`${prefixes?.length === 0 ? ' ' : ''}${words}${endsWord ? ' ' : ''}`)
    if (!prefixes?.length) return (text, from) => text.indexOf(needle, from)
    const allowed = new Set(prefixes.map((prefix) => this.encode(prefix)))
    return (text, from) => {
      let at = text.indexOf(needle, from)
      while (at >= 0 && !allowed.has(text.slice(text.lastIndexOf(this.space, at) + 1, at))) {
        at = text.indexOf(needle, at + 1)
      }
      return at
    }
  }

  /** Longest first, since those are likely to be the rarest. */
  private wordsOf(query: string): string[] {
    return [...new Set(foldText(query, this.fold).match(/\S+/g))].sort((a, b) => b.length - a.length)
  }

  private verseText(verse: number): string {
    return this.text.slice(this.starts[verse], this.starts[verse + 1])
  }

  private encode(folded: string): string {
    return String.fromCharCode(...folded.split('').map((letter) => this.codes.get(letter) ?? ABSENT))
  }
}
