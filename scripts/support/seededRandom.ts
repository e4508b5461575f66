/** Numbers between 0 and 1, never either, that are the same in every run. Any 32-bit integer is a seed. */
export function seededRandom(seed: number): () => number {
  return () => ((seed = (Math.imul(seed, 1664525) + 1013904223) | 0) + 2 ** 31 + 0.5) / 2 ** 32
}
