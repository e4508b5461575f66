import { lastAtOrBelow } from '../lastAtOrBelow'
import { runsOf, wordsOf } from './words'

/** Three Arabic words in a row are taken as a quotation. Pairs are too common in everyday writing. */
export const ARABIC_RUN = 3

/** 32-bit FNV-1a. With some 56,000 runs, one in 75,000 others is mistaken for one, and is merely left unchecked. */
function fingerprint(run: string): number {
  let hash = 0x811c9dc5
  for (let at = 0; at < run.length; at++) hash = Math.imul(hash ^ run.charCodeAt(at), 0x01000193)
  return hash >>> 0
}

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
