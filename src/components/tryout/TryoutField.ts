import { MemoryField } from '@/engine/field/MemoryField'
import type { FieldCommand, FieldReport } from '@/engine/field/protocol'
import { Observable } from '@/engine/Observable'

import { TRYOUT_KINDS, type TryoutKind } from './fieldKinds'

interface FieldContents {
  kind: TryoutKind
  text: string
  start: number
  end: number
  /** False after the person has changed the input directly, when it has nothing to catch up with. */
  isFromKeys: boolean
}

/** The text behind the test field. It lives outside React, so that a key redraws nothing around the field. */
export class TryoutField extends Observable<FieldContents> {
  private readonly field = new MemoryField(TRYOUT_KINDS.message.traits, 'message')
  private readonly drafts = new Map<TryoutKind, string>()

  constructor() {
    super({ kind: 'message', text: '', start: 0, end: 0, isFromKeys: false })
  }

  report(): FieldReport {
    return this.field.report()
  }

  apply(command: FieldCommand): void {
    this.field.apply(command)
    this.publish({ isFromKeys: true })
  }

  /** The person moved the caret, pasted, or typed on another keyboard. */
  changeDirectly(text: string, start: number, end: number): void {
    const now = this.getState()
    if (text === now.text && start === now.start && end === now.end) return
    this.field.setText(text, start, end)
    this.publish({ isFromKeys: false })
  }

  /** Each kind is a field of its own, which keeps its text unless that is a password. */
  choose(kind: TryoutKind): void {
    const left = this.getState()
    if (left.kind !== 'password') this.drafts.set(left.kind, left.text)
    this.field.fieldId = kind
    this.field.traits = TRYOUT_KINDS[kind].traits
    this.field.setText(this.drafts.get(kind) ?? '')
    this.publish({ kind, isFromKeys: true })
  }

  private publish(change: Partial<FieldContents>): void {
    this.setState({ ...this.getState(), text: this.field.text, ...this.field.selection, ...change })
  }
}
