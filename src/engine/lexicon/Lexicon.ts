import type { Lang } from '../language'
import {
  ALPHABET_LIMIT,
  BEST_SHIFT,
  Casing,
  CASING_SHIFT,
  CHILD_SHIFT,
  COST_SHIFT,
  HAS_CHILDREN,
  Kind,
  LAST_SIBLING,
  LETTER_MASK,
  MAX_WORD_LENGTH,
  NO_NODE,
  readSections,
  ROOT,
} from './format'
import { NgramModel } from './NgramModel'
import { TextTable } from './TextTable'
import { WordClasses } from './WordClasses'

/**
 * One language's words, as a trie read in place. A word is known by its last node. Siblings lie side by side, best
 * subtree first, and all of a node's descendants lie in one range. Every walk here is bounded by a count, so damaged
 * content gives wrong words and nothing worse.
 */
export class Lexicon {
  /** The letter of each code. */
  readonly alphabet: string
  /** Open to the searches, whose inner loops cannot afford a call for each node. */
  readonly edges: Uint16Array
  readonly nodes: Int32Array
  readonly ngrams: NgramModel
  readonly classes: WordClasses
  readonly texts: TextTable
  private readonly letterCosts: Uint8Array
  private readonly codes: Record<string, number | undefined> = {}

  constructor(
    readonly lang: Lang,
    buffer: ArrayBuffer,
  ) {
    const sections = readSections(lang, buffer)
    this.alphabet = String.fromCharCode(...sections.alphabet)
    this.edges = sections.edges
    this.nodes = sections.nodes
    this.letterCosts = sections.letterCosts
    this.ngrams = new NgramModel(sections)
    this.classes = new WordClasses(sections)
    this.texts = new TextTable(sections)
    for (let code = 1; code < this.alphabet.length; code++) this.codes[this.alphabet[code]] = code
  }

  /** A lower-case letter's code, or 0 if no word has that letter. */
  codeOf(letter: string): number {
    return this.codes[letter] ?? 0
  }

  codesOf(letters: string): number[] {
    const codes: number[] = []
    for (let index = 0; index < letters.length; index++) codes.push(this.codes[letters[index]] ?? 0)
    return codes
  }

  letterCode(node: number): number {
    return this.edges[node] & LETTER_MASK
  }

  /** The cost, out of context, of the commonest word to offer at or below a node; MAX_COST if there is none. */
  bestCost(node: number): number {
    return this.edges[node] >> BEST_SHIFT
  }

  /** The children are the nodes from here up to `childrenEnd`. */
  firstChild(node: number): number {
    return this.nodes[node] >>> CHILD_SHIFT
  }

  childrenEnd(node: number): number {
    const { edges } = this
    let child = this.nodes[node] >>> CHILD_SHIFT
    if ((edges[node] & HAS_CHILDREN) === 0) return child
    const limit = child + ALPHABET_LIMIT
    while (child < limit && (edges[child] & LAST_SIBLING) === 0) child++
    return child + 1
  }

  /** The descendants are the nodes from `firstChild` up to here. */
  descendantsEnd(node: number): number {
    for (let depth = 0; depth < MAX_WORD_LENGTH; depth++) {
      if ((this.edges[node] & LAST_SIBLING) === 0) return this.firstChild(node + 1)
      if ((this.edges[node] & HAS_CHILDREN) === 0) break
      node = this.childrenEnd(node) - 1
    }
    return this.firstChild(node)
  }

  child(node: number, code: number): number {
    const { edges } = this
    if ((edges[node] & HAS_CHILDREN) === 0) return NO_NODE
    for (let child = this.nodes[node] >>> CHILD_SHIFT, limit = child + ALPHABET_LIMIT; child < limit; child++) {
      const edge = edges[child]
      if ((edge & LETTER_MASK) === code) return child
      if (edge & LAST_SIBLING) break
    }
    return NO_NODE
  }

  /** The node that some letters lead to, whether or not a word ends there. */
  walk(letters: string, node = ROOT): number {
    for (let index = 0; index < letters.length && node !== NO_NODE; index++) {
      node = this.child(node, this.codes[letters[index]] ?? 0)
    }
    return node
  }

  /** The word with this `wordKey`, or NO_NODE. */
  find(key: string): number {
    const node = this.walk(key)
    return this.kind(node) === Kind.None ? NO_NODE : node
  }

  kind(node: number): Kind {
    return node === NO_NODE ? Kind.None : ((this.nodes[node] & 7) as Kind)
  }

  /** Whether a word ends here that may be suggested, swiped or corrected to. */
  isOffered(node: number): boolean {
    return (this.nodes[node] & 7) >= Kind.Attested
  }

  /** A word's cost out of context. */
  cost(word: number): number {
    return (this.nodes[word] >> COST_SHIFT) & 0xff
  }

  casing(word: number): Casing {
    return ((this.nodes[word] >> CASING_SHIFT) & 3) as Casing
  }

  /** The lower-case letters that lead to a node. */
  keyOf(target: number): string {
    const { edges, nodes, alphabet } = this
    let key = ''
    for (let node = ROOT, depth = 0; node !== target && depth < MAX_WORD_LENGTH; depth++) {
      node = nodes[node] >>> CHILD_SHIFT
      const isSibling = target < nodes[node] >>> CHILD_SHIFT
      if (isSibling) node = target
      const limit = isSibling ? node : node + ALPHABET_LIMIT
      while (node < limit && (edges[node] & LAST_SIBLING) === 0 && nodes[node + 1] >>> CHILD_SHIFT <= target) node++
      key += alphabet.charAt(edges[node] & LETTER_MASK)
    }
    return key
  }

  /** A word as it is written in the middle of a sentence. */
  spelling(word: number, islamicCapitals: boolean, key = this.keyOf(word)): string {
    if (!islamicCapitals && this.kind(word) === Kind.Capitalised) return key
    switch (this.casing(word)) {
      case Casing.Lower:
        return key
      case Casing.Initial:
        return key.charAt(0).toUpperCase() + key.slice(1)
      case Casing.Upper:
        return key.toUpperCase()
      case Casing.Mixed:
        return this.texts.get(key) ?? key
    }
  }

  /** What these letters cost as a word that no list has, by one of the file's letter tables. */
  noveltyCost(key: string, table: number): number {
    const size = this.alphabet.length
    let cost = 0
    for (let index = 0, first = 0, second = 0; index <= key.length; index++) {
      const code = index < key.length ? this.codeOf(key[index]) : 0
      cost += this.letterCosts[((table * size + first) * size + second) * size + code]
      first = second
      second = code
    }
    return cost
  }
}
