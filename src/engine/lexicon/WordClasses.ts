import { CLASS_BITS, NO_NODE, type Sections } from './format'
import { lowerBound } from './lookup'

const CLASS_MASK = (1 << CLASS_BITS) - 1
export const NO_CLASS = -1

/**
 * Groups of words that keep the same company, roughly parts of speech. They tell that a verb suits "will" better than
 * a plural does, for the many pairs that the model has no room for.
 */
export class WordClasses {
  private readonly entries: Int32Array
  private readonly costs: Int8Array

  constructor({ wordClasses, classCosts }: Sections) {
    this.entries = wordClasses
    this.costs = classCosts
  }

  /** A word's class as the first of a pair, or NO_CLASS. */
  leading(word: number): number {
    const entry = this.entryOf(word)
    return entry === NO_CLASS ? NO_CLASS : (entry >> CLASS_BITS) & CLASS_MASK
  }

  /** What a word costs more, or less, for following a word of this class. */
  costAfter(leading: number, word: number): number {
    const entry = leading === NO_CLASS ? NO_CLASS : this.entryOf(word)
    return entry === NO_CLASS ? 0 : this.costs[(leading << CLASS_BITS) | (entry & CLASS_MASK)]
  }

  private entryOf(word: number): number {
    const entry = this.entries[lowerBound(this.entries, word << (2 * CLASS_BITS))]
    return word !== NO_NODE && entry >> (2 * CLASS_BITS) === word ? entry : NO_CLASS
  }
}
