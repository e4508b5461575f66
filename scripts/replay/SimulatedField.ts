import { MemoryField } from '@/engine/field/MemoryField'
import type { FieldCommand, FieldReport, FieldTraits } from '@/engine/field/protocol'
import { stepBack } from '@/engine/text/clusters'

/** The ways in which real hosts fall short. With none, the field answers at once and shows everything. */
export interface FieldHabits {
  /** How many commands are still on their way when the next key is pressed. */
  commandLag?: number
  /** How many reports are still on their way when the next key is pressed. */
  reportLag?: number
  /** What is left of a report, once the platform has cut its context. */
  narrow?: (report: FieldReport) => FieldReport
  /** The platform's own backspace takes a letter together with its marks. */
  deletesWholeClusters?: boolean
  /** The field is reported again as the next command leaves, as after a late selection update. */
  repeatsReports?: boolean
}

/** A text field at the far end of an asynchronous host. */
export class SimulatedField {
  readonly field: MemoryField
  onReport: (report: FieldReport) => void = () => {}
  private readonly commands: FieldCommand[] = []
  private readonly reports: FieldReport[] = []

  constructor(
    traits: FieldTraits,
    private readonly habits: FieldHabits = {},
  ) {
    this.field = new MemoryField(traits)
  }

  readonly send = (command: FieldCommand): void => {
    if (this.habits.repeatsReports) this.queueReport()
    this.commands.push(command)
  }

  /** Lets through all but what the habits hold back. */
  advance(commandLag = this.habits.commandLag ?? 0, reportLag = this.habits.reportLag ?? 0): void {
    for (const command of this.commands.splice(0, this.commands.length - commandLag)) {
      this.field.apply(this.asCarriedOut(command))
      this.queueReport()
    }
    for (const report of this.reports.splice(0, this.reports.length - reportLag)) this.onReport(report)
  }

  /** Lets everything through, as a pause in typing does. */
  settle(): void {
    this.advance(0, 0)
  }

  /** A change by the user or the app, made at once, whatever is still on its way. */
  interrupt(change: (field: MemoryField) => void): void {
    change(this.field)
    this.queueReport()
  }

  private asCarriedOut(command: FieldCommand): FieldCommand {
    if (command.type !== 'backspace' || !this.habits.deletesWholeClusters) return command
    const { start, end } = this.field.selection
    const before = start === end ? this.field.text.slice(0, start) : ''
    return { ...command, type: 'edit', remove: before.slice(start - stepBack(before)), removeAfter: '', insert: '' }
  }

  private queueReport(): void {
    const report = this.field.report()
    this.reports.push(this.habits.narrow?.(report) ?? report)
  }
}
