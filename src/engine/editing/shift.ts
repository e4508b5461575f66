import type { FieldTraits } from '../field/protocol'
import { capitalise, startsSentence } from '../text/sentences'
import { endsAtOpening } from '../text/words'
import type { ShiftState } from './state'

/** The shift that a field asks for after this text. */
export function automaticShift({ kind, capitals }: FieldTraits, before: string): ShiftState {
  if (kind !== 'text' || capitals === 'none') return 'off'
  const isCapital = capitals === 'all' || (capitals === 'words' ? endsAtOpening(before) : startsSentence(before))
  return isCapital ? 'once' : 'off'
}

export function withShift(text: string, shift: ShiftState): string {
  if (shift === 'off') return text
  return shift === 'locked' ? text.toUpperCase() : capitalise(text)
}
