import { lastCluster } from '../text/clusters'
import { CONTEXT_LIMIT, type FieldCommand, type FieldReport, type FieldTraits, PLAIN_TEXT_FIELD } from './protocol'

/** More than a report shows, so that a report never needs the far text. */
const NEAR = CONTEXT_LIMIT + 600

/** A text field in memory. It is the reference for how a host carries out commands and reports the result. */
export class MemoryField {
  /** The text far before the caret, kept apart so that an edit costs the same in a field of any length. */
  private far = ''
  private before = ''
  private selected = ''
  private after = ''
  private seq = 0

  constructor(
    public traits: FieldTraits = PLAIN_TEXT_FIELD,
    public fieldId = 'memory',
  ) {}

  get text(): string {
    return this.far + this.before + this.selected + this.after
  }

  get selection(): { start: number; end: number } {
    const start = this.far.length + this.before.length
    return { start, end: start + this.selected.length }
  }

  /** A change that the keyboard did not make. The caret goes to the end unless a selection is given. */
  setText(text: string, start = text.length, end = start): void {
    const from = Math.max(0, Math.min(start, end))
    const to = Math.max(0, start, end)
    this.splitBefore(text.slice(0, from))
    this.selected = text.slice(from, to)
    this.after = text.slice(to)
  }

  select(start: number, end = start): void {
    this.setText(this.text, start, end)
  }

  /** Returns false for a command that was dropped. An action other than a new line is the caller's to perform. */
  apply(command: FieldCommand): boolean {
    this.seq = command.seq
    if (command.fieldId !== this.fieldId) return false
    switch (command.type) {
      case 'edit':
        return this.edit(command.remove, command.removeAfter, command.insert)
      case 'backspace':
        return this.edit(this.selected ? '' : lastCluster(this.before), '', '')
      case 'enter':
        return this.traits.action !== 'newline' || this.edit('', '', '\n')
      case 'move':
        this.select(this.selection[command.by < 0 ? 'start' : 'end'] + command.by)
        return true
    }
  }

  report(): FieldReport {
    const isSecret = this.traits.kind === 'password'
    return {
      fieldId: this.fieldId,
      seq: this.seq,
      before: isSecret ? null : this.before.slice(-CONTEXT_LIMIT),
      selected: isSecret ? '' : this.selected.slice(0, CONTEXT_LIMIT),
      after: isSecret ? '' : this.after.slice(0, CONTEXT_LIMIT),
      reachesStart: !isSecret && this.before.length <= CONTEXT_LIMIT,
      traits: this.traits,
    }
  }

  private edit(remove: string, removeAfter: string, insert: string): boolean {
    if (this.selected && (remove || removeAfter)) return false
    if (this.far && this.before.length - remove.length <= CONTEXT_LIMIT)
      this.splitBefore(this.far + this.before, remove)
    if (!this.before.endsWith(remove) || !this.after.startsWith(removeAfter)) return false
    this.before = this.before.slice(0, this.before.length - remove.length) + insert
    this.selected = ''
    this.after = this.after.slice(removeAfter.length)
    if (this.before.length > 2 * NEAR) this.splitBefore(this.far + this.before)
    return true
  }

  private splitBefore(text: string, toRemove = ''): void {
    this.far = text.slice(0, -NEAR - toRemove.length)
    this.before = text.slice(this.far.length)
  }
}
