/** `literal` is a field that wants its keys and no help: a terminal, a code, a search inside the keyboard. */
export type FieldKind = 'text' | 'password' | 'email' | 'url' | 'number' | 'literal'

/** What the return key does. */
export type FieldAction = 'newline' | 'send' | 'go' | 'search' | 'next' | 'done'

export interface FieldTraits {
  kind: FieldKind
  /** The app asks that nothing be learned. */
  incognito: boolean
  capitals: 'none' | 'sentences' | 'words' | 'all'
  action: FieldAction
}

export const PLAIN_TEXT_FIELD: FieldTraits = { kind: 'text', incognito: false, capitals: 'none', action: 'newline' }

/** The most text that a host reports on each side of the caret, in UTF-16 units. */
export const CONTEXT_LIMIT = 2400

/**
 * The field as the host sees it. A host sends one when the focus, caret or text changes, and once commands have
 * settled. Reports may come late, but their text must be no older than `seq`. A field without context is
 * reported once for each batch of commands: any further report means that something else changed it.
 */
export interface FieldReport {
  /** Changes whenever the focus moves to another field. */
  fieldId: string
  /** The last command that the host carried out or dropped, in any field; 0 before the first. */
  seq: number
  /** Text before the caret or selection, however little the platform gives; null if it gives none. */
  before: string | null
  selected: string
  after: string
  /** True only if `before` is known to begin at the start of the field. */
  reachesStart: boolean
  traits: FieldTraits
}

export type FieldOperation =
  /**
   * Removes `remove` before the caret and `removeAfter` after it, then inserts, replacing any selection. The host
   * drops the whole edit if the text that it can see contradicts either, or if there is a selection and either is
   * not empty.
   */
  | { type: 'edit'; remove: string; removeAfter: string; insert: string }
  /** The platform's own backspace, for a selection or for text that the keyboard cannot see. */
  | { type: 'backspace' }
  /** The field's action, or a new line. */
  | { type: 'enter' }
  /** Moves the caret by UTF-16 units, in reading order. */
  | { type: 'move'; by: number }

/** Commands are carried out in order. One for a field that has lost the focus is dropped. */
export type FieldCommand = FieldOperation & { fieldId: string; seq: number }
