import { hashText } from '../lexicon/lookup'

const LIMIT = 8000
const TAG_BITS = 10
const TAG_MASK = (1 << TAG_BITS) - 1

/**
 * A pair of words as 30 bits, from their hashes. Ten bits depend on each word alone, so that forgetting a word can
 * find its pairs, and each such tag is shared by hundreds of dictionary words.
 */
export function traceOf(firstHash: number, secondHash: number): number {
  const joint = Math.imul(firstHash ^ Math.imul(secondHash, 0x2c1b3c6d), 0x297a2d39)
  return (tagOf(firstHash) << (2 * TAG_BITS)) | (tagOf(secondHash) << TAG_BITS) | tagOf(joint)
}

function tagOf(hash: number): number {
  return Math.imul(hash, 0x2545f491) >>> (32 - TAG_BITS)
}

/** The traces of words and pairs that were kept only once. The oldest make way. */
export class SeenOnce {
  private readonly traces: Set<number>

  constructor(traces: readonly number[] = []) {
    this.traces = new Set(traces.slice(-LIMIT))
  }

  get size(): number {
    return this.traces.size
  }

  has(trace: number): boolean {
    return this.traces.has(trace)
  }

  add(trace: number): void {
    this.traces.add(trace)
    if (this.traces.size > LIMIT) this.traces.delete(this.traces.values().next().value as number)
  }

  /** Whether the trace was there. */
  remove(trace: number): boolean {
    return this.traces.delete(trace)
  }

  removeWord(key: string): void {
    const tag = tagOf(hashText(key))
    for (const trace of this.traces) {
      if (trace >> (2 * TAG_BITS) === tag || ((trace >> TAG_BITS) & TAG_MASK) === tag) this.traces.delete(trace)
    }
  }

  /** Sorted, so that the list does not tell the order in which things were typed. */
  toList(): number[] {
    return Array.from(Int32Array.from(this.traces).sort())
  }
}
