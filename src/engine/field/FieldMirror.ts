import { lastCluster } from '../text/clusters'
import {
  CONTEXT_LIMIT,
  type FieldCommand,
  type FieldOperation,
  type FieldReport,
  type FieldTraits,
  PLAIN_TEXT_FIELD,
} from './protocol'

/**
 * What a report meant. `none`: it told us nothing new. `detail`: it agreed with our copy and added to it.
 * `text`: something else changed the text or moved the caret. `field`: the focus is in another field.
 */
type FieldNews = 'none' | 'detail' | 'text' | 'field'

/** The keyboard's own copy of the text near the caret. It runs ahead of the host and is corrected by its reports. */
export class FieldMirror {
  before = ''
  selected = ''
  after = ''
  reachesStart = false
  traits: FieldTraits = PLAIN_TEXT_FIELD
  /** The caret's distance from an arbitrary origin. Offsets can be compared until the next `text` or `field` news. */
  caret = 0

  private fieldId = ''
  private sent = 0
  private reported = 0
  private shownLength = 0

  constructor(private readonly deliver: (command: FieldCommand) => void) {}

  receive(report: FieldReport): FieldNews {
    const isNewField = report.fieldId !== this.fieldId
    if (!isNewField && report.seq < this.sent) return 'none'
    const isEcho = report.seq !== this.reported
    const hasNewTraits = !sameTraits(report.traits, this.traits)
    // Where a host shows only a paragraph, the app may have deleted the part that it has stopped showing.
    const showsLess = !isEcho && (report.before?.length ?? 0) < this.shownLength
    this.shownLength = report.before?.length ?? 0
    this.fieldId = report.fieldId
    this.sent = Math.max(this.sent, report.seq)
    this.reported = report.seq
    if (hasNewTraits) this.traits = report.traits

    if (isNewField || !this.agreesWith(report, isEcho)) {
      this.before = report.before ?? ''
      this.selected = report.selected
      this.after = report.after
      this.reachesStart = report.reachesStart
      return isNewField ? 'field' : 'text'
    }
    if (showsLess) this.forget()
    this.selected = report.selected
    return this.absorb(report) || showsLess || hasNewTraits ? 'detail' : 'none'
  }

  /** Replaces the selection, or the given text on each side of the caret. */
  edit(remove: string, insert: string, removeAfter = ''): void {
    this.changeCopy(remove.length, insert)
    this.after = this.after.slice(removeAfter.length)
    this.send({ type: 'edit', remove, removeAfter, insert })
  }

  /** Deletes the selection or one cluster. */
  backspace(): void {
    const cluster = this.selected ? '' : lastCluster(this.before)
    // A cluster at the edge of what we can see may be only part of one, so the platform deletes that.
    if (cluster && (cluster.length < this.before.length || this.reachesStart)) return this.edit(cluster, '')
    this.changeCopy(cluster.length, '')
    this.send({ type: 'backspace' })
  }

  enter(): void {
    if (this.traits.action === 'newline') this.changeCopy(0, '\n')
    else this.forget()
    this.send({ type: 'enter' })
  }

  /** Moves from the start of a selection when going back, and otherwise from its end. */
  move(by: number): void {
    const text = this.before + this.selected + this.after
    const target = this.before.length + (by < 0 ? 0 : this.selected.length) + by
    if (target < 0 || target > text.length) this.forget()
    else {
      this.caret += target - this.before.length
      this.before = text.slice(0, target)
      this.selected = ''
      this.after = text.slice(target)
    }
    this.send({ type: 'move', by })
  }

  /** Drops the copy, as when the keyboard hides: the next report starts afresh. */
  forget(): void {
    this.before = this.selected = this.after = ''
    this.reachesStart = false
  }

  private agreesWith({ before, selected, after, reachesStart }: FieldReport, isEcho: boolean): boolean {
    if (before === null) return isEcho
    if (selected !== this.selected || !(after.startsWith(this.after) || this.after.startsWith(after))) return false
    if (before.length > this.before.length) return isEcho && !this.reachesStart && before.endsWith(this.before)
    if (reachesStart) return before === this.before
    // iOS gives no text at the start of a paragraph, which must not pass for any other place.
    if (before === '' && !isEcho) return this.before === '' || this.before.endsWith('\n')
    return this.before.endsWith(before)
  }

  /** Takes whatever more an agreeing report shows, and says whether there was any. */
  private absorb({ before, after, reachesStart }: FieldReport): boolean {
    if (before === null) return false
    const showsMore = before.length > this.before.length || after !== this.after
    if (before.length > this.before.length) this.before = before
    this.reachesStart ||= reachesStart
    this.after = after
    return showsMore
  }

  private changeCopy(removed: number, insert: string): void {
    let kept = this.before.slice(0, this.before.length - removed)
    if (kept.length > 2 * CONTEXT_LIMIT) {
      kept = kept.slice(-CONTEXT_LIMIT)
      this.reachesStart = false
    }
    this.before = kept + insert
    this.selected = ''
    this.caret += insert.length - removed
  }

  private send(operation: FieldOperation): void {
    this.deliver({ ...operation, fieldId: this.fieldId, seq: ++this.sent })
  }
}

function sameTraits(a: FieldTraits, b: FieldTraits): boolean {
  return a.kind === b.kind && a.incognito === b.incognito && a.capitals === b.capitals && a.action === b.action
}
