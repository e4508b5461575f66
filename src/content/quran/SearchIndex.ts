import { lastAtOrBelow } from '../lastAtOrBelow'
import { stringFromCodes, type PackedText } from '../PackedText'
import { foldText, type Fold } from './folding'

const DROPPED = 0
const VERSE_BREAK = 1
const SPACE = 32

/** Where in a word a hit may lie. */
export interface Edges {
  /** What may stand between the start of the word and the hit, in folded letters; anything if left out. */
  prefixes?: readonly string[]
  endsWord?: boolean
}

/** The position of the next hit, or -1. */
type Finder = (text: string, from: number) => number

/**
 * All the verses, folded, in one string, so that the engine's native `indexOf` does the scanning. Letters are
 * renumbered from the bottom of ASCII, which lets the engine keep the string at one byte a character.
 */
export class SearchIndex {
  private readonly codes = new Map([[' ', SPACE]])
  private readonly starts: Uint32Array
  private readonly text: string

  constructor(
    source: PackedText,
    private readonly fold: Fold,
  ) {
    const table = Uint8Array.from(source.alphabet, (unit) => this.assignCode(fold(String.fromCharCode(unit))))
    const { letters, offsets, count } = source
    const folded = new Uint8Array(letters.length + count * 3)
    const starts = new Uint32Array(count + 1)
    let length = 0
    for (let verse = 0; verse < count; verse++) {
      starts[verse] = length
      let previous = (folded[length++] = SPACE)
      for (let at = offsets[verse], end = offsets[verse + 1]; at < end; at++) {
        const code = table[letters[at]]
        if (code > SPACE || (code === SPACE && previous !== SPACE)) folded[length++] = previous = code
      }
      if (previous !== SPACE) folded[length++] = SPACE
      folded[length++] = VERSE_BREAK
    }
    starts[count] = length
    this.starts = starts
    this.text = stringFromCodes(folded.subarray(0, length))
  }

  /** The verses that hold the query's words side by side, in order of the mushaf. */
  *withPhrase(query: string, edges: Edges): Generator<number> {
    const phrase = this.encode(query)
    if (phrase) yield* this.versesWith(this.finder(phrase, edges))
  }

  /** The verses that hold each of the query's words, wherever they stand. */
  *withAllWords(query: string, edges: Edges): Generator<number> {
    const words = [...new Set(this.encode(query).split(' '))].sort((a, b) => b.length - a.length)
    if (words.length < 2) return
    const [longest, ...others] = words.map((word) => this.finder(word, edges))
    for (const verse of this.versesWith(longest)) {
      const text = this.text.slice(this.starts[verse], this.starts[verse + 1])
      if (others.every((find) => find(text, 0) >= 0)) yield verse
    }
  }

  private *versesWith(find: Finder): Generator<number> {
    for (let at = find(this.text, 0); at >= 0;) {
      const verse = lastAtOrBelow(this.starts, at)
      yield verse
      at = find(this.text, this.starts[verse + 1])
    }
  }

  private finder(words: string, { prefixes, endsWord }: Edges): Finder {
    const needle = endsWord ? `${words} ` : words
    if (!prefixes) return (text, from) => text.indexOf(needle, from)
    if (prefixes.length === 0) return (text, from) => text.indexOf(` ${needle}`, from)
    const allowed = new Set(['', ...prefixes.map((prefix) => this.encode(prefix))])
    return (text, from) => {
      let at = text.indexOf(needle, from)
      while (at >= 0 && !allowed.has(text.slice(text.lastIndexOf(' ', at) + 1, at))) at = text.indexOf(needle, at + 1)
      return at
    }
  }

  private assignCode(letter: string): number {
    if (letter === '') return DROPPED
    const code = this.codes.get(letter) ?? SPACE + this.codes.size
    this.codes.set(letter, code)
    return code
  }

  /** Empty if the query has a letter that no verse has. */
  private encode(query: string): string {
    const codes = Uint8Array.from(foldText(query, this.fold).split(''), (letter) => this.codes.get(letter) ?? DROPPED)
    return codes.includes(DROPPED) ? '' : stringFromCodes(codes)
  }
}
