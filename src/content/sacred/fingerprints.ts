import { hashText } from '@/engine/lexicon/lookup'

import { lastAtOrBelow } from '../lastAtOrBelow'
import { runsOf, wordsOf } from './words'

/** Three Arabic words in a row are taken as a quotation. Pairs are too common in everyday writing. */
export const ARABIC_RUN = 3

/** With some 55,000 runs, one in 75,000 others is mistaken for one, and is merely left unchecked. */
const fingerprint = (run: string) => hashText(run) >>> 0

/** The sorted fingerprints of every run of words in the verses, and of each verse that is shorter than a run. */
export function packFingerprints(verses: readonly string[]): ArrayBuffer {
  const runs = verses.map(wordsOf).flatMap((words) => runsOf(words, Math.min(words.length, ARABIC_RUN)))
  return Uint32Array.from(new Set(runs.map(fingerprint))).sort().buffer
}

export function readFingerprints(buffer: ArrayBuffer): (run: string) => boolean {
  const sorted = new Uint32Array(buffer)
  if (sorted.length === 0) throw new Error('The fingerprint file is empty.')
  return (run) => {
    const wanted = fingerprint(run)
    return sorted[lastAtOrBelow(sorted, wanted)] === wanted
  }
}
