import { FieldMirror } from '../field/FieldMirror'
import { type FieldCommand, type FieldReport, PLAIN_TEXT_FIELD } from '../field/protocol'
import { type Lang, otherLang } from '../language'
import type { PathPoint, Point } from '../layout/letterRows'
import type { TypingMemory } from '../learning/types'
import { Observable } from '../Observable'
import { DEFAULT_TYPING_SETTINGS, type TypingSettings } from '../settings'
import { ShortcutIndex } from '../shortcuts/ShortcutIndex'
import type { TextShortcut } from '../shortcuts/triggers'
import type { SwipeSource, WordSource } from '../suggest/types'
import { stepBack, stepForward } from '../text/clusters'
import { endsAtOpening, isApostrophe } from '../text/words'
import { Authorship } from './Authorship'
import { barFor, barOfWords, sameBar } from './bar'
import { Editor } from './Editor'
import { type Focus, NOTHING_TO_OFFER, RANKING_CONTEXT, readFocus } from './focus'
import { Learner } from './Learner'
import { rewriteAroundCaret } from './rewrite'
import { automaticShift, withShift } from './shift'
import type { KeyPage, ShiftState, Suggestion, TypingState } from './state'

const DOUBLE_SHIFT_MS = 400

export interface SessionParts {
  send(command: FieldCommand): void
  words: WordSource
  swipes: SwipeSource
  memory: TypingMemory
  /** Unix milliseconds, for the dates of learned words. */
  now(): number
}

/** One keyboard at work: it takes keys and the host's reports, and gives edits and the state to draw. */
export class TypingSession extends Observable<TypingState> {
  private readonly field: FieldMirror
  private readonly authorship = new Authorship()
  private readonly learner: Learner
  private readonly editor: Editor
  private settings = DEFAULT_TYPING_SETTINGS
  private shortcuts = new ShortcutIndex([])
  private focus: Focus = NOTHING_TO_OFFER
  private lang: Lang = 'en'
  private page: KeyPage = 'letters'
  /** The user's own choice, which overrides the field's until the next key. A lock stays. */
  private chosenShift: ShiftState | null = null
  private shiftTime = -Infinity

  constructor(private readonly parts: SessionParts) {
    super({ lang: 'en', shift: 'off', page: 'letters', traits: PLAIN_TEXT_FIELD, bar: [] })
    this.field = new FieldMirror(parts.send)
    this.learner = new Learner(this.field, parts.memory, parts.now)
    this.editor = new Editor(this.field, this.authorship, this.learner)
  }

  configure(settings: TypingSettings): void {
    const hasNewDefault = settings.defaultLang !== this.settings.defaultLang
    this.settings = settings
    if (hasNewDefault) this.setLanguage(settings.defaultLang)
    else this.refresh()
  }

  setShortcuts(shortcuts: readonly TextShortcut[]): void {
    this.shortcuts = new ShortcutIndex(shortcuts)
    this.refresh()
  }

  receive(report: FieldReport): void {
    const news = this.field.receive(report)
    if (news === 'none') return
    if (news === 'field') {
      this.page = 'letters'
      this.chosenShift = null
      this.learner.settle()
    } else if (news === 'text' && report.reachesStart && !report.before && !report.selected && !report.after) {
      // The app emptied the field, so the message was sent, and its last word was kept.
      if (this.focus.kind === 'word') this.learner.keepTyped(this.focus, 0)
      this.learner.settle()
    }
    if (news !== 'detail') this.leavePlace()
    this.refresh()
  }

  /** The keyboard has hidden. It keeps nothing of the text. */
  suspend(): void {
    this.field.forget()
    this.learner.settle()
    this.leavePlace()
    this.page = 'letters'
    this.chosenShift = null
    this.refresh()
  }

  /** One character key or the space bar. `touch` is where a letter was touched. */
  type(text: string, time: number, touch?: Point): void {
    if (text === '') return
    this.editor.type(withShift(text, this.getState().shift), this.focus, time, touch ?? null)
    if (text === ' ' || isApostrophe(text)) this.page = 'letters'
    this.finishKey()
    if (this.focus.kind === 'trigger' && this.focus.head.length === 1) this.showPage('letters')
  }

  backspace(): void {
    this.editor.backspace()
    this.finishKey()
  }

  deleteWord(): void {
    this.editor.deleteWord()
    this.finishKey()
  }

  enter(): void {
    this.editor.enter(this.focus)
    this.page = 'letters'
    this.finishKey()
  }

  /** Moves by whole characters, in reading order. */
  moveCaret(steps: number): void {
    const { field } = this
    for (let step = 0; step < Math.abs(steps); step++) {
      if (steps > 0) field.move(field.selected ? 0 : stepForward(field.after) || 1)
      else if (field.before || field.selected || !field.reachesStart) field.move(-(stepBack(field.before) || 1))
    }
    this.leavePlace()
    this.finishKey()
  }

  /** Two quick presses lock it. */
  pressShift(time: number): void {
    const { shift } = this.getState()
    const isDoubleTap = shift !== 'locked' && time - this.shiftTime <= DOUBLE_SHIFT_MS
    this.chosenShift = isDoubleTap ? 'locked' : shift === 'off' ? 'once' : 'off'
    this.shiftTime = shift === 'locked' ? -Infinity : time
    this.endRestore()
    this.publish()
  }

  switchLanguage(): void {
    this.setLanguage(otherLang(this.lang))
  }

  /** A word under way is left as it is. */
  setLanguage(lang: Lang): void {
    this.lang = lang
    this.page = 'letters'
    this.chosenShift = null
    this.endRestore()
    this.authorship.disown(this.field.caret)
    this.refresh()
  }

  showPage(page: KeyPage): void {
    this.page = page
    this.endRestore()
    this.publish()
  }

  /** A tap on the bar. One that arrives after the bar has moved on is ignored. */
  pick({ text, kind }: Suggestion): void {
    const shown = this.getState().bar.find((offer) => offer.text === text && offer.kind === kind)
    if (!shown) return
    this.editor.pick(shown, this.focus)
    this.page = 'letters'
    this.finishKey()
  }

  /** A phrase, verse, du'a, date or reply: inserted verbatim with sensible spacing, and never corrected or learned. */
  insertPassage(text: string): void {
    this.editor.insertPassage(text)
    this.finishKey()
  }

  /** An emoji, with no spacing. */
  insertSymbol(text: string): void {
    this.editor.insertSymbol(text)
    this.finishKey()
  }

  acceptsSwipe(): boolean {
    return this.settings.swipe && this.field.traits.kind === 'text' && this.page === 'letters'
  }

  /** Inserts the best reading of a swipe and offers the others. */
  swipe(path: readonly PathPoint[]): void {
    if (!this.acceptsSwipe()) return
    const { lang, settings } = this
    const visible = this.field.before.slice(-RANKING_CONTEXT)
    const before = endsAtOpening(visible) ? visible : `${visible} `
    const readings = this.parts.swipes.read({ lang, path, before, islamicCapitals: settings.capitaliseIslamic })
    if (readings.length === 0) return
    const shift = this.shiftAfter(before)
    this.editor.insertSwiped(readings.map((word) => withShift(word, shift)))
    this.finishKey()
  }

  /** The text that the keyboard can see, with any selection counted as before the caret. */
  visibleText(): { before: string; after: string; reachesStart: boolean } {
    const { before, selected, after, reachesStart } = this.field
    return { before: before + selected, after, reachesStart }
  }

  /** Rewrites the visible text (`before + after`), unless it is no longer `expected`. */
  replaceVisibleText(expected: string, next: string): boolean {
    const { before, after } = this.visibleText()
    if (before + after !== expected) return false
    if (next === expected) return true
    rewriteAroundCaret(this.field, next)
    this.leavePlace()
    this.finishKey()
    return true
  }

  /** Works out the bar again, as when a dictionary arrives or a word is forgotten. */
  refresh(): void {
    const { field, authorship, shortcuts, settings, lang } = this
    this.focus = readFocus({ field, authorship, shortcuts, settings, lang, words: this.parts.words })
    this.publish()
  }

  private finishKey(): void {
    if (this.chosenShift !== 'locked') this.chosenShift = null
    this.shiftTime = -Infinity
    this.refresh()
  }

  /** For keys that leave the text alone. The space that a pick added is still ours after them. */
  private endRestore(): void {
    const { hasAddedSpace, owesSpace } = this.editor.aftermath
    this.editor.aftermath = { hasAddedSpace, owesSpace }
  }

  private leavePlace(): void {
    this.editor.aftermath = {}
    this.authorship.reset(this.field.caret)
    this.learner.loseOffsets()
  }

  private shiftAfter(before: string): ShiftState {
    return this.lang === 'en' ? (this.chosenShift ?? automaticShift(this.field.traits, before)) : 'off'
  }

  private publish(): void {
    const { lang, page } = this
    const { traits, before } = this.field
    const { words, memory } = this.parts
    const { alternatives } = this.editor.aftermath
    const shift = this.shiftAfter(before)
    const bar = alternatives?.words.length
      ? barOfWords(alternatives.words, alternatives.replaces, memory)
      : barFor(this.focus, shift, words, memory)
    const last = this.getState()
    const isSameBar = sameBar(bar, last.bar)
    if (isSameBar && lang === last.lang && page === last.page && shift === last.shift && traits === last.traits) return
    this.setState({ lang, page, shift, traits, bar: isSameBar ? last.bar : bar })
  }
}
