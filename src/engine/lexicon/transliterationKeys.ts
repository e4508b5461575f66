import { wordKey } from './wordKey'

// Each kind of key has its own first character, as they share the table of texts with the mixed-case spellings.

export function exactTransliterationKey(latin: string): string {
  return `=${wordKey(latin)
    .trim()
    .replace(/[\s-]+/g, ' ')}`
}

/** One key for the ways that people romanise the same sounds: long vowels, doubled letters, apostrophes, a final h. */
export function looseTransliterationKey(exactKey: string): string {
  const sounds = exactKey
    .replace(/'/g, '')
    .replace(/ee/g, 'i')
    .replace(/o[ou]?/g, 'u')
    .replace(/[ae][iy]/g, 'ay')
    .replace(/(.)\1+/g, '$1')
    .replace(/ah\b/g, 'a')
  return `~${sounds}`
}
