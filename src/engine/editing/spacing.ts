import type { FieldMirror } from '../field/FieldMirror'
import { endsAtOpening, isClosingPunctuation } from '../text/words'

export interface SpacedEdit {
  remove: string
  removeAfter: string
  insert: string
  /** The edit ends in a space of ours, which closing punctuation may swallow. */
  addsSpace: boolean
}

/** The edit that puts whole words at the caret, in place of some text around it, with a space on each side. */
export function spacedEdit(field: FieldMirror, text: string, removeBefore = 0, removeAfter = ''): SpacedEdit {
  const kept = field.before.slice(0, field.before.length - removeBefore)
  const remove = field.before.slice(kept.length)
  if (field.traits.kind !== 'text') return { remove, removeAfter, insert: text, addsSpace: false }

  const lead = removeBefore > 0 || endsAtOpening(kept) ? '' : ' '
  const next = field.after.charAt(removeAfter.length)
  // A space that is already there is stepped over, not doubled. A host takes no removal beside a selection.
  if (next === ' ' && !field.selected) {
    return { remove, removeAfter: `${removeAfter} `, insert: `${lead}${text} `, addsSpace: false }
  }
  const addsSpace = next !== ' ' && !isClosingPunctuation(next)
  return { remove, removeAfter, insert: lead + text + (addsSpace ? ' ' : ''), addsSpace }
}
