import type { FieldMirror } from '../field/FieldMirror'
import type { Point } from '../layout/letterRows'
import { lastCluster } from '../text/clusters'
import { isClosingPunctuation, isLetter, isSpace, MAX_WORD_LENGTH, trailingWord } from '../text/words'
import type { Authorship } from './Authorship'
import { type Focus, RANKING_CONTEXT } from './focus'
import type { Learner } from './Learner'
import { spacedEdit } from './spacing'
import type { Suggestion } from './state'

const DOUBLE_SPACE_MS = 600
const WORD_THEN_SPACE = /[\p{L}\p{Nd}\u064B-\u0652\u0670] $/u
const DIGIT = /\p{Nd}/u

/** A change that the keyboard made by itself. One backspace turns `applied` back into `original`. */
interface AutomaticChange {
  cause: 'word' | 'shortcut' | 'doubleSpace' | 'swipe'
  original: string
  applied: string
  ownFrom: number
}

/** What the last action left for the next one to act on. Any other action ends it. */
interface Aftermath {
  change?: AutomaticChange
  /** The space before the caret is ours, not the user's. */
  hasAddedSpace?: boolean
  /** Words went in with no space after them, so a character typed next needs one first. */
  owesSpace?: boolean
  spaceTime?: number
  /** The other readings of a swipe, and the length of the text that one would replace. */
  alternatives?: { words: readonly string[]; replaces: number }
}

/** Turns keys, picks and swipes into edits, and reverses the automatic ones. */
export class Editor {
  aftermath: Aftermath = {}

  constructor(
    private readonly field: FieldMirror,
    private readonly authorship: Authorship,
    private readonly learner: Learner,
  ) {}

  type(text: string, focus: Focus, time: number, touch: Point | null): void {
    const last = this.takeAftermath()
    if (text === ' ') this.typeSpace(focus, last, time)
    else if (!isClosingPunctuation(text)) this.typeCharacter(text, last, touch)
    else if (last.hasAddedSpace) this.replace(' ', text)
    else this.endWord(focus, text)
  }

  backspace(): void {
    const { change } = this.takeAftermath()
    const { field } = this
    if (change && field.before.endsWith(change.applied)) {
      this.reverse(change, '')
      this.learner.retractFrom(field.caret - change.original.length + 1)
      if (change.original) this.authorship.insist(change.original, field.caret)
      return
    }
    const caret = field.caret
    this.retractSelection()
    field.backspace()
    this.authorship.follow(caret - field.caret, 0, field.caret)
    this.learner.retractFrom(field.caret)
  }

  /** Deletes the word or symbol before the caret, with the spaces that follow it. */
  deleteWord(): void {
    this.aftermath = {}
    const { before, selected } = this.field
    let end = before.length
    while (end > 0 && before.length - end < MAX_WORD_LENGTH && isSpace(before[end - 1])) end--
    const rest = before.slice(0, end)
    const remove = (trailingWord(rest) || lastCluster(rest)) + before.slice(end)
    if (selected || !remove) return this.backspace()
    this.replace(remove, '')
    this.learner.retractFrom(this.field.caret)
  }

  /** Return applies no change: a message must not leave with one that its writer never saw. */
  enter(focus: Focus): void {
    this.aftermath = {}
    if (focus.kind === 'word') this.learner.keepTyped(focus, this.field.caret)
    this.retractSelection()
    this.field.enter()
    this.authorship.disown(this.field.caret)
  }

  pick({ text, kind, replaces }: Suggestion, focus: Focus): void {
    const { field } = this
    const start = field.caret - replaces
    const before = field.before.slice(0, field.before.length - replaces).slice(-RANKING_CONTEXT)
    const { alternatives } = this.takeAftermath()
    if (alternatives) this.learner.retractFrom(start + 1)
    const end = this.insertWords(text, replaces, focus.kind === 'word' && !alternatives ? focus.tail : undefined)
    if (kind === 'word') this.learner.keepOffered(text, before, end)
    else if (kind === 'typed' && focus.kind === 'word') this.learner.keepTyped({ ...focus, isInsisted: true }, end)
    else {
      this.learner.retractFrom(start + 1)
      this.authorship.disown(field.caret)
    }
    this.authorship.insist(text, end)
  }

  insertPassage(text: string): void {
    this.insertWords(text)
    this.authorship.disown(this.field.caret)
  }

  insertSymbol(text: string): void {
    this.aftermath = {}
    this.replace('', text)
    this.authorship.disown(this.field.caret)
  }

  insertSwiped([word, ...others]: readonly string[]): void {
    const { field } = this
    const { ownFrom } = this.authorship
    const start = field.caret
    const end = this.insertWords(word)
    const applied = field.before.slice(start - field.caret)
    const replaces = field.caret - end + word.length
    this.learner.keepOffered(word, field.before.slice(0, -replaces).slice(-RANKING_CONTEXT), end)
    this.authorship.insist(word, end)
    this.aftermath.change = { cause: 'swipe', original: '', applied, ownFrom }
    this.aftermath.alternatives = { words: others, replaces }
  }

  private typeSpace(focus: Focus, last: Aftermath, time: number): void {
    const { before, traits } = this.field
    const isSecondSpace = last.spaceTime !== undefined && time - last.spaceTime <= DOUBLE_SPACE_MS
    if (isSecondSpace && traits.kind === 'text' && WORD_THEN_SPACE.test(before.slice(-3))) {
      return this.applyChange('doubleSpace', ' ', '. ')
    }
    // After a pick or a swipe the space is already there, and it now becomes the user's.
    if (!last.hasAddedSpace) this.endWord(focus, ' ')
    this.aftermath.spaceTime = time
  }

  private typeCharacter(text: string, { change, owesSpace }: Aftermath, touch: Point | null): void {
    const { field } = this
    if (owesSpace) this.replace('', ' ')
    const continuesAddress = field.before.endsWith('.') && !field.selected && (isLetter(text[0]) || DIGIT.test(text))
    if (!continuesAddress) return this.replace('', text, touch)
    this.learner.retractFrom(field.caret - 1)
    if (change?.cause === 'word' && field.before.endsWith(change.applied)) this.reverse(change, `.${text}`)
    else this.replace('', text, touch)
  }

  private endWord(focus: Focus, separator: string): void {
    const { field } = this
    if (focus.kind === 'trigger' && focus.change !== null && separator === ' ') {
      this.applyChange('shortcut', focus.head, focus.change + separator)
      this.authorship.disown(field.caret)
      this.authorship.insist(focus.change, field.caret - 1)
    } else if (focus.kind === 'word' && focus.change !== null) {
      this.applyChange('word', focus.head, focus.change + separator)
      this.learner.keepOffered(focus.change, focus.before, field.caret - 1)
    } else {
      if (focus.kind === 'word') this.learner.keepTyped(focus, field.caret)
      this.replace('', separator)
    }
  }

  private applyChange(cause: AutomaticChange['cause'], original: string, applied: string): void {
    const { ownFrom } = this.authorship
    this.replace(original, applied)
    this.aftermath.change = { cause, original, applied, ownFrom }
  }

  private reverse({ original, applied, ownFrom }: AutomaticChange, suffix: string): void {
    this.replace(applied, original + suffix)
    this.authorship.ownFrom = ownFrom
  }

  /** Inserts with sensible spacing, and returns the offset at which the words end. */
  private insertWords(text: string, replaces = 0, tail?: string): number {
    const { remove, removeAfter, insert, addsSpace } = spacedEdit(this.field, text, replaces, tail)
    const end = this.field.caret - remove.length + insert.lastIndexOf(text) + text.length
    this.replace(remove, insert, null, removeAfter)
    this.aftermath = { hasAddedSpace: addsSpace, owesSpace: this.field.traits.kind === 'text' && !insert.endsWith(' ') }
    return end
  }

  private replace(remove: string, insert: string, touch: Point | null = null, removeAfter = ''): void {
    this.retractSelection()
    this.field.edit(remove, insert, removeAfter)
    this.authorship.follow(remove.length, insert.length, this.field.caret, touch)
  }

  private retractSelection(): void {
    if (this.field.selected) this.learner.retractWithin(this.field.selected)
  }

  private takeAftermath(): Aftermath {
    const last = this.aftermath
    this.aftermath = {}
    return last
  }
}
