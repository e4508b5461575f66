import type { FieldKind, FieldTraits } from '../field/protocol'
import type { Lang } from '../language'
import { automaticShift } from './shift'
import type { KeyPage, ShiftState } from './state'

const DOUBLE_SHIFT_MS = 400
const LATIN_FIELDS: readonly FieldKind[] = ['email', 'url', 'password']

/** Which keys are showing: their language, page and shift. */
export class KeyMode {
  page: KeyPage = 'letters'
  /** The language of messages, to which the keys return after an address or a password. */
  private usualLang: Lang = 'en'
  /** The language of an address or a password, which starts as English and lasts only for that field. */
  private fieldLang: Lang | null = null
  /** The user's own choice, which overrides the field's until the next key. A lock stays. */
  private chosenShift: ShiftState | null = null
  private shiftTime = -Infinity

  get lang(): Lang {
    return this.fieldLang ?? this.usualLang
  }

  enterField(kind: FieldKind): void {
    this.fieldLang = LATIN_FIELDS.includes(kind) ? 'en' : null
    this.reset()
  }

  setUsualLang(lang: Lang): void {
    this.usualLang = lang
  }

  setLang(lang: Lang): void {
    if (this.fieldLang) this.fieldLang = lang
    else this.usualLang = lang
    this.reset()
  }

  reset(): void {
    this.page = 'letters'
    this.chosenShift = null
  }

  /** Two quick presses lock it. */
  pressShift(shown: ShiftState, time: number): void {
    const isDoubleTap = shown !== 'locked' && time - this.shiftTime <= DOUBLE_SHIFT_MS
    this.chosenShift = isDoubleTap ? 'locked' : shown === 'off' ? 'once' : 'off'
    this.shiftTime = shown === 'locked' ? -Infinity : time
  }

  releaseShift(): void {
    if (this.chosenShift !== 'locked') this.chosenShift = null
    this.shiftTime = -Infinity
  }

  shiftAfter(before: string, traits: FieldTraits): ShiftState {
    return this.lang === 'en' ? (this.chosenShift ?? automaticShift(traits, before)) : 'off'
  }
}
