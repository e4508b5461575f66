import type { FieldMirror } from '../field/FieldMirror'
import type { Point } from '../layout/letterRows'
import { endsWithEmoji } from '../text/clusters'
import { continuesAddress, isClosingPunctuation, lastPiece } from '../text/words'
import type { Authorship } from './Authorship'
import { type Focus, RANKING_CONTEXT } from './focus'
import type { HamzaReviser } from './HamzaReviser'
import type { Learner } from './Learner'
import { contextOf, type Respelling, withLastWord } from './respelling'
import { needsSpaceAfter, spacedEdit, swallowsSpace, takesPeriod } from './spacing'
import type { Suggestion } from './state'

const DOUBLE_SPACE_MS = 600

/** A change that the keyboard made by itself. One backspace turns `applied` back into `original`. */
interface AutomaticChange extends Respelling {
  cause: 'word' | 'shortcut' | 'doubleSpace' | 'insertion'
  ownFrom: number
}

/** What the last action left for the next one to act on. Any other action ends it. */
export interface Aftermath {
  change?: AutomaticChange
  /** The space before the caret is ours, not the user's. */
  hasAddedSpace?: boolean
  /** Words went in with no space after them, so a character typed next needs one first. */
  owesSpace?: boolean
  spaceTime?: number
  /** Backspace took the separator after a word, so the user has come back to that word. */
  hasReturnedToWord?: boolean
  /** The other readings of a swipe, the length of the text that one would replace, and our guess before it. */
  alternatives?: { words: readonly string[]; replaces: number; guess: Authorship['guess'] }
}

/** Turns keys, picks and swipes into edits, and reverses the automatic ones. */
export class Editor {
  aftermath: Aftermath = {}

  constructor(
    private readonly field: FieldMirror,
    private readonly authorship: Authorship,
    private readonly learner: Learner,
    private readonly hamza: HamzaReviser,
  ) {}

  type(text: string, focus: Focus, time: number, touch: Point | null): void {
    const last = this.takeAftermath()
    const { before, after } = this.field
    const makesAddress = text === '.' && continuesAddress(after)
    if (text === ' ') this.typeSpace(focus, last, time)
    else if ((last.hasAddedSpace || last.owesSpace) && swallowsSpace(text, before)) {
      this.replace(last.hasAddedSpace ? ' ' : '', text)
    } else if (isClosingPunctuation(text, before) && !makesAddress) this.endWord(focus, text)
    else {
      if (endsWithEmoji(text)) this.keepAsTyped(focus)
      this.typeCharacter(text, last, touch)
    }
  }

  backspace(focus: Focus): void {
    const { change } = this.takeAftermath()
    const { field, authorship, learner } = this
    if (change && field.before.endsWith(change.applied)) {
      const { cause, original } = change
      this.reverse(change, '')
      if (cause !== 'doubleSpace') learner.retractFrom(field.caret - original.length)
      if (cause === 'word' || cause === 'shortcut') authorship.insist(original, field.caret)
      return
    }
    const caret = field.caret
    // A trigger that is typed anew is meant to fire, though it was once restored here.
    if (focus.kind === 'trigger') authorship.relent(caret)
    this.retractRevisited(focus)
    this.retractSelection()
    field.backspace()
    authorship.follow(caret - field.caret, 0, field.caret)
    learner.retractFrom(field.caret)
    this.aftermath.hasReturnedToWord = focus.kind === 'gap'
  }

  deleteWord(focus: Focus): void {
    this.aftermath = {}
    const remove = this.field.selected ? '' : lastPiece(this.field.before)
    if (!remove) return this.backspace(focus)
    this.learner.retractUnplaced(remove)
    this.replace(remove, '')
    this.learner.retractFrom(this.field.caret)
  }

  /** Return applies no change: a message must not leave with one that its writer never saw. */
  enter(focus: Focus): void {
    this.aftermath = {}
    this.keepAsTyped(focus)
    this.retractSelection()
    this.field.enter()
    this.authorship.disown(this.field.caret)
  }

  pick({ text, kind, replaces }: Suggestion, focus: Focus): void {
    const { field } = this
    const start = field.caret - replaces
    const { ownFrom, guess } = this.authorship
    const { alternatives } = this.takeAftermath()
    if (alternatives) this.learner.retractFrom(start + 1)
    const word = focus.kind === 'word' && !alternatives ? focus : null
    if (word && kind !== 'typed') this.retractRevisited(word)
    const replaced = field.before.slice(field.before.length - replaces)
    const revision = kind === 'word' ? this.hamza.revise(replaced, text, alternatives?.guess ?? guess) : null
    const earlier = kind === 'word' ? (word?.joinedCapitals ?? revision) : null
    const before = contextOf(this.field.before, replaced, revision)
    const { original, applied } = withLastWord(earlier, replaced, text)
    const from = field.caret - original.length
    const end = this.insertWords(applied, original.length, word?.tail)
    if (revision) {
      this.aftermath.change = { cause: 'word', original, applied: field.before.slice(from - field.caret), ownFrom }
    }
    if (kind === 'word') this.learner.keepOffered(text, before, end)
    else if (kind === 'typed' && word) this.learner.keepTyped({ ...word, isInsisted: true }, end)
    else {
      this.learner.retractFrom(start + 1)
      this.authorship.disown(field.caret)
    }
    this.authorship.insist(text, end)
  }

  insertPassage(text: string, focus: Focus): void {
    this.keepAsTyped(focus)
    this.insertWords(text)
    this.authorship.disown(this.field.caret)
  }

  insertPhrase(text: string, focus: Focus): void {
    const { field } = this
    const { ownFrom } = this.authorship
    const caret = field.caret
    this.insertPassage(text, focus)
    this.aftermath.change = {
      cause: 'insertion',
      original: '',
      applied: field.before.slice(caret - field.caret),
      ownFrom,
    }
  }

  insertSymbol(text: string, focus: Focus): void {
    this.aftermath = {}
    this.keepAsTyped(focus)
    this.replace('', text)
  }

  /** The space that comes with a swiped word ends the word before it, as the space bar would. */
  insertSwiped([word, ...others]: readonly string[], focus: Focus): void {
    const { field } = this
    const { ownFrom, guess } = this.authorship
    const caret = field.caret
    const respelling = needsSpaceAfter(field.before) ? this.finishWord(focus, word) : this.hamza.revise('', word)
    if (respelling) this.replace(respelling.original, respelling.applied)
    const original = respelling?.original ?? ''
    const end = this.insertWords(word)
    const applied = field.before.slice(caret - original.length - field.caret)
    const replaces = field.caret - end + word.length
    this.learner.keepOffered(word, field.before.slice(0, -replaces).slice(-RANKING_CONTEXT), end)
    this.authorship.insist(word, end)
    this.authorship.guess = { text: word, end }
    this.aftermath.change = { cause: 'insertion', original, applied, ownFrom }
    this.aftermath.alternatives = { words: others, replaces, guess }
  }

  private typeSpace(focus: Focus, last: Aftermath, time: number): void {
    const isSecondSpace = last.spaceTime !== undefined && time - last.spaceTime <= DOUBLE_SPACE_MS
    if (isSecondSpace && takesPeriod(this.field)) return this.applyChange('doubleSpace', ' ', '. ')
    // After a pick or a swipe the space is already there, and it now becomes the user's.
    if (!last.hasAddedSpace) this.endWord(focus, ' ')
    this.aftermath.spaceTime = time
  }

  private typeCharacter(text: string, { change, owesSpace }: Aftermath, touch: Point | null): void {
    const { field } = this
    if (owesSpace) this.replace('', ' ')
    if (!field.before.endsWith('.') || field.selected || !continuesAddress(text)) return this.replace('', text, touch)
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
      return
    }
    const respelling = this.finishWord(focus)
    if (respelling) this.applyChange('word', respelling.original, respelling.applied + separator)
    else this.replace('', separator)
    if (focus.kind !== 'word') return
    const isUndecided = focus.isOwn && !focus.isInsisted && focus.ranking.standing === 'slip'
    if (focus.change || isUndecided) this.authorship.guess = { text: focus.change ?? focus.head, end: field.caret - 1 }
  }

  /** Counts the word at the caret as it is going to stand, and returns the change that is due. */
  private finishWord(focus: Focus, next?: string): Respelling | null {
    if (focus.kind === 'trigger') return null
    if (focus.kind === 'gap') return focus.joinedCapitals
    const { head, isOwn, isInsisted } = focus
    const change = focus.change && next ? this.hamza.spell(focus.change, next) : focus.change
    const revision = isOwn && !isInsisted ? this.hamza.revise(head, change ?? head) : null
    const earlier = focus.joinedCapitals ?? revision
    const before = contextOf(this.field.before, head, revision)
    if (change === null) {
      this.keepAsTyped({ ...focus, before })
      return earlier
    }
    this.learner.keepOffered(change, before, this.field.caret - head.length + change.length)
    return withLastWord(earlier, head, change)
  }

  private keepAsTyped(focus: Focus): void {
    if (focus.kind === 'word') this.learner.keepTyped(focus, this.field.caret)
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
    if (this.field.selected) this.learner.retractUnplaced(this.field.selected)
  }

  private retractRevisited(focus: Focus): void {
    if (focus.kind === 'word' && !focus.isOwn) this.learner.retractUnplaced(focus.head + focus.tail)
  }

  private takeAftermath(): Aftermath {
    const last = this.aftermath
    this.aftermath = {}
    return last
  }
}
