import type { FieldMirror } from '../field/FieldMirror'
import { endsAtOpening, isApostrophe, isClosingPunctuation } from '../text/words'
import { isInsideVerse } from './verses'

/** Signs that join the next word to them, as in `al-Quran`, `and/or` and `#eid`. */
const ENDS_IN_JOINER = /\p{L}[-/]$|[#@]$/u
const JOINS_LAST_WORD = /^[:;؛'’/-]$/
const WORD_THEN_SPACE = /[\p{L}\p{Nd}\u064B-\u0652\u0670] $/u

interface SpacedEdit {
  remove: string
  removeAfter: string
  insert: string
  /** The edit ends in a space of ours, which closing punctuation may swallow. */
  addsSpace: boolean
}

/** The text as it will stand before a whole word that is put after it. */
export function beforeNextWord(before: string): string {
  return needsSpaceAfter(before) ? `${before} ` : before
}

/**
 * Whether a sign takes the place of a space that we added. An apostrophe does, as it makes a possessive more often than
 * it opens a quotation. A semicolon does not, as it may start a trigger.
 */
export function swallowsSpace(sign: string, before: string): boolean {
  return sign === ':' || isApostrophe(sign) || isClosingPunctuation(sign, before)
}

/** Whether a second space here ends the sentence. */
export function takesPeriod(field: FieldMirror): boolean {
  return field.traits.kind === 'text' && WORD_THEN_SPACE.test(field.before.slice(-3)) && !isInsideVerse(field)
}

/**
 * The edit that puts whole words at the caret, with a space on each side. `tail` is given when they replace the word
 * under the caret, and is its part after the caret.
 */
export function spacedEdit(field: FieldMirror, text: string, removeBefore = 0, tail?: string): SpacedEdit {
  const removeAfter = tail ?? ''
  const kept = field.before.slice(0, field.before.length - removeBefore)
  const remove = field.before.slice(kept.length)
  if (field.traits.kind !== 'text') return { remove, removeAfter, insert: text, addsSpace: false }

  const lead = removeBefore === 0 && needsSpaceAfter(kept) ? ' ' : ''
  const next = field.after.charAt(removeAfter.length)
  // A space that is already there is not doubled. Replacing a word steps over it; adding one stays before it.
  if (next === ' ' && tail !== undefined) {
    return { remove, removeAfter: `${removeAfter} `, insert: `${lead}${text} `, addsSpace: false }
  }
  const addsSpace = next !== ' ' && !JOINS_LAST_WORD.test(next) && !isClosingPunctuation(next, kept + text)
  return { remove, removeAfter, insert: lead + text + (addsSpace ? ' ' : ''), addsSpace }
}

export function needsSpaceAfter(before: string): boolean {
  return !endsAtOpening(before) && !ENDS_IN_JOINER.test(before.slice(-2))
}
