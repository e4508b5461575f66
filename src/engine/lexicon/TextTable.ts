import type { Sections } from './format'
import { hashText, lowerBound } from './lookup'

const MAX_TEXT_LENGTH = 200

/** Short texts by key: mixed-case spellings and transliterations. */
export class TextTable {
  constructor(private readonly sections: Sections) {}

  get(key: string): string | null {
    const { textKeys, textStarts, texts } = this.sections
    const hash = hashText(key)
    const index = lowerBound(textKeys, hash)
    if (textKeys[index] !== hash) return null
    const units = texts.subarray(textStarts[index], textStarts[index + 1])
    return String.fromCharCode(...units.subarray(0, MAX_TEXT_LENGTH))
  }
}
