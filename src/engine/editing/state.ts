import type { FieldTraits } from '../field/protocol'
import type { Lang } from '../language'

export type ShiftState = 'off' | 'once' | 'locked'
export type KeyPage = 'letters' | 'symbols' | 'moreSymbols'

export interface Suggestion {
  /** Exactly what a tap inserts. */
  text: string
  kind: 'word' | 'typed' | 'transliteration' | 'shortcut'
  /** The trigger of a shortcut. */
  trigger?: string
  /** True for the one that space would apply. */
  isPending: boolean
  /** Holding a learned word forgets it. */
  isLearned: boolean
  /** How much text before the caret a tap replaces, in UTF-16 units. */
  replaces: number
}

/** All that the keys and the bar draw. A field keeps its identity while its value is unchanged. */
export interface TypingState {
  lang: Lang
  shift: ShiftState
  page: KeyPage
  traits: FieldTraits
  /** At most three, best first. The bar draws the best in the middle. */
  bar: readonly Suggestion[]
}
