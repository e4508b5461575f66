import type { KeyPage } from '../editing/state'
import type { FieldAction, FieldKind } from '../field/protocol'
import type { Lang } from '../language'
import type { RowStyle } from './letterRows'

export interface TextKey {
  kind: 'text'
  id: string
  text: string
  /** What a long press offers. The first is typed unless the finger slides to another. */
  alternatives: readonly string[]
}

export interface PageKey {
  kind: 'page'
  id: KeyPage
  label: string
}

const PANEL_NAMES = ['settings', 'islamic', 'pictures'] as const
export type PanelName = (typeof PANEL_NAMES)[number]

export interface CommandKey {
  kind: 'command'
  id: 'shift' | 'backspace' | 'space' | 'enter' | 'language' | 'nextKeyboard' | PanelName
}

/** A key's `id` is unique within its layout, and is its text for a key that types. */
export type Key = TextKey | PageKey | CommandKey

/** A key's share of its row. A row is stretched to the keyboard's width, so only the proportions matter. */
export interface Slot {
  key: Key
  width: number
  /** Blank room on each side, which still answers to this key. */
  before?: number
  after?: number
}

/** Everything that decides which keys there are. */
export interface LayoutChoice {
  lang: Lang
  page: KeyPage
  fieldKind: FieldKind
  action: FieldAction
  rowStyle: RowStyle
  arabicDigits: boolean
  hasNextKeyboardKey: boolean
  hasPicturesKey: boolean
  /** Keys for a search inside a panel: they have a colon, and no slim row or way into another panel. */
  isSearch: boolean
}

export function textKey(text: string, alternatives: readonly string[] = []): TextKey {
  return { kind: 'text', id: text, text, alternatives }
}

export function opensPanel({ id }: Key): boolean {
  return PANEL_NAMES.some((name) => name === id)
}

export function commandKey(id: CommandKey['id']): CommandKey {
  return { kind: 'command', id }
}
