import { Kind, toCost } from '@/engine/lexicon/format'

export interface Entry {
  /** As written in the middle of a sentence. */
  spelling: string
  kind: Kind
  probability: number
}

/** A language's words by `wordKey`. */
export type Vocabulary = Map<string, Entry>

export function isOffered(entry: Entry | undefined): entry is Entry {
  return entry !== undefined && entry.kind >= Kind.Attested
}

/** A probability as a byte. The highest byte is kept for "no word". */
export function packedCost(probability: number, bias = 0): number {
  return Math.max(0, Math.min(254, Math.round(toCost(probability)) + bias))
}

export function addTo<Key>(totals: Map<Key, number>, key: Key, amount: number): void {
  totals.set(key, (totals.get(key) ?? 0) + amount)
}
