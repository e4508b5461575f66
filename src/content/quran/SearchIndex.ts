import { lastAtOrBelow } from '../lastAtOrBelow'
import { stringFromCodes, type PackedText } from '../PackedText'
import { foldText, type Fold } from './folding'

/** The code of a letter that no verse has. */
const ABSENT = 255

/** `closestTo` weighs a query's longest few words, and looks in the verses of those that are rare. */
const TELLING = { letters: 3, words: 8, verses: 60 }
const CLOSE_SHARE = 0.6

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

  /** For a misremembered verse: those with two of its words or more, and most of its letters, best first. */
  closestTo(query: string, edges: Edges): number[] {
    const words = this.wordsOf(query)
      .filter((word) => word.length >= TELLING.letters)
      .slice(0, TELLING.words)
      .map((word) => ({ letters: word.length, find: this.finder(word, edges) }))
    const lettersIn = (some: typeof words) => some.reduce((sum, word) => sum + word.letters, 0)
    const enough = lettersIn(words) * CLOSE_SHARE
    return [...new Set(words.flatMap(({ find }) => this.versesIfFew(find)))]
      .map((verse) => {
        const text = this.verseText(verse)
        const held = words.filter(({ find }) => find(text, 0) >= 0)
        return { verse, score: held.length > 1 ? lettersIn(held) : 0 }
      })
      .filter(({ score }) => score >= enough)
      .sort((a, b) => b.score - a.score || a.verse - b.verse)
      .map(({ verse }) => verse)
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

  private versesIfFew(find: Finder): number[] {
    const verses: number[] = []
    for (const verse of this.versesWith(find)) if (verses.push(verse) > TELLING.verses) return []
    return verses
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
