import type { FieldMirror } from '../field/FieldMirror'
import { endsAtOpening, isClosingPunctuation } from '../text/words'

export interface SpacedEdit {
  remove: string
  removeAfter: string
  insert: string
  /** The edit ends in a space of ours, which closing punctuation may swallow. */
  addsSpace: boolean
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

  const lead = removeBefore > 0 || endsAtOpening(kept) ? '' : ' '
  const next = field.after.charAt(removeAfter.length)
  // A space that is already there is not doubled. Replacing a word steps over it; adding one stays before it.
  if (next === ' ' && tail !== undefined) {
    return { remove, removeAfter: `${removeAfter} `, insert: `${lead}${text} `, addsSpace: false }
  }
  const addsSpace = next !== ' ' && !isClosingPunctuation(next)
  return { remove, removeAfter, insert: lead + text + (addsSpace ? ' ' : ''), addsSpace }
}
