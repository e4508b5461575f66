// The layout of a `.lex` file, shared by the reader and by the script that packs it. All numbers are little-endian.
// The header is 32-bit: the magic number, the version, the language, then each section's count of elements.
// The sections follow in the order of SECTIONS, each padded to four bytes.
import { LANGS, type Lang } from '../language'

export const MAGIC = 0x58454c4b
export const VERSION = 2

export const SECTIONS = {
  /** The UTF-16 unit of each letter code. Code 0 stands for the edge of a word and for any other character. */
  alphabet: Uint16Array,
  /** For each trie node: the best cost at or below it (8 bits), two flags, and its letter code (6). */
  edges: Uint16Array,
  /** For each trie node: its first child (19 bits), then its word's cost (8), casing (2) and kind (3). */
  nodes: Int32Array,
  /** Sorted. A one-word history is its node; a longer one is the node count plus its place in `followers`. */
  historyKeys: Int32Array,
  /** For each history, and one more: where its followers start (24 bits), and the cost of backing off (8). */
  histories: Int32Array,
  /** For each history, in the order of nodes: a word's node (24 bits) and its cost there (8). */
  followers: Int32Array,
  /** For the commoner words, in the order of nodes: the node (19 bits), then its class before a word and after one. */
  wordClasses: Int32Array,
  /** What a word of each class costs more, or less, after one of each class. Empty if there are no classes. */
  classCosts: Int8Array,
  /** One or more tables of what each letter costs after each two letters, in words outside the dictionary. */
  letterCosts: Uint8Array,
  /** A table of texts by hashed key: the sorted hashes, where each text starts, and the texts. */
  textKeys: Int32Array,
  textStarts: Int32Array,
  texts: Uint16Array,
}

export type SectionName = keyof typeof SECTIONS
export type Sections = { [Name in SectionName]: InstanceType<(typeof SECTIONS)[Name]> }

export const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[]
const HEADER_FIELDS = 3
export const HEADER_BYTES = 4 * (HEADER_FIELDS + SECTION_NAMES.length)

/** A cost is −ln(probability) in tenths, so that costs add where probabilities multiply. */
export const COST_PER_NAT = 10
/** The cost of a subtree with no word to offer. */
export const MAX_COST = 255

export const LETTER_MASK = 0x3f
export const ALPHABET_LIMIT = 64
export const LAST_SIBLING = 0x40
export const HAS_CHILDREN = 0x80
export const BEST_SHIFT = 8
export const CHILD_SHIFT = 13
export const COST_SHIFT = 5
export const CASING_SHIFT = 3
export const CLASS_BITS = 6

export const ROOT = 0
export const NO_NODE = -1
/** No word ends at the root, so as a history it stands for the start of a sentence. */
export const SENTENCE_START = ROOT
export const MAX_WORD_LENGTH = 48

/** In rising order of trust: those from `Attested` on are offered. */
export enum Kind {
  None = 0,
  /** An insult or obscenity: left alone when typed, and never offered. */
  Blocked = 1,
  /** Seen in public text but probably misspelled, or too obscure to offer. */
  Doubtful = 2,
  /** Seen in public text and worth offering, though no spelling dictionary has it. */
  Attested = 3,
  Standard = 4,
  /** Chat shorthand or dialect. */
  Informal = 5,
  /** An Islamic term or a Muslim name. */
  Protected = 6,
  /** A protected word that gains a capital. */
  Capitalised = 7,
}

/** `Mixed` words, such as iPhone, have their spelling in the table of texts. */
export enum Casing {
  Lower,
  Initial,
  Upper,
  Mixed,
}

export function toCost(probability: number): number {
  return -COST_PER_NAT * Math.log(probability)
}

export function toProbability(cost: number): number {
  return Math.exp(-cost / COST_PER_NAT)
}

export function paddedBytes(name: SectionName, count: number): number {
  return Math.ceil((count * SECTIONS[name].BYTES_PER_ELEMENT) / 4) * 4
}

/** Views of a file's sections, without copying. Throws unless the file is whole and is the dictionary of `lang`. */
export function readSections(lang: Lang, buffer: ArrayBuffer): Sections {
  const header = new Uint32Array(buffer, 0, Math.min(HEADER_BYTES, buffer.byteLength) >> 2)
  if (header[0] !== MAGIC) throw new Error('This is not a dictionary file.')
  if (header[1] !== VERSION) throw new Error('This dictionary was packed for another version of the keyboard.')
  if (LANGS[header[2]] !== lang) throw new Error('This dictionary is for another language.')

  const counts = SECTION_NAMES.map((_, index) => header[HEADER_FIELDS + index])
  const sizes = SECTION_NAMES.map((name, index) => paddedBytes(name, counts[index]))
  if (sizes.reduce((sum, size) => sum + size, HEADER_BYTES) !== buffer.byteLength) {
    throw new Error('This dictionary is cut short or has the wrong length.')
  }

  let offset = HEADER_BYTES
  const views = SECTION_NAMES.map((name, index) => {
    const view = new SECTIONS[name](buffer, offset, counts[index])
    offset += sizes[index]
    return [name, view]
  })
  const sections = Object.fromEntries(views) as Sections
  if (!sectionsAgree(sections)) throw new Error('This dictionary is damaged.')
  return sections
}

function sectionsAgree(sections: Sections): boolean {
  const { alphabet, edges, nodes, historyKeys, histories, letterCosts, textKeys, textStarts } = sections
  const { wordClasses, classCosts } = sections
  return (
    alphabet.length <= ALPHABET_LIMIT &&
    edges.length === nodes.length &&
    histories.length === historyKeys.length + 1 &&
    (wordClasses.length === 0 || classCosts.length === 1 << (2 * CLASS_BITS)) &&
    letterCosts.length % alphabet.length ** 3 === 0 &&
    textStarts.length === textKeys.length + 1
  )
}
