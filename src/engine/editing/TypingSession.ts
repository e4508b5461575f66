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
import { isApostrophe } from '../text/words'
import { Authorship } from './Authorship'
import { barFor, sameBar } from './bar'
import { Editor } from './Editor'
import { type Focus, NOTHING_TO_OFFER, RANKING_CONTEXT, readFocus } from './focus'
import { KeyMode } from './KeyMode'
import { HamzaReviser } from './HamzaReviser'
import { Learner } from './Learner'
import { rewriteAroundCaret } from './rewrite'
import { withShift } from './shift'
import { beforeNextWord } from './spacing'
import type { KeyPage, Suggestion, TypingState } from './state'
import { isInsideVerse } from './verses'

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
  private readonly mode = new KeyMode()
  private readonly learner: Learner
  private readonly editor: Editor
  private settings = DEFAULT_TYPING_SETTINGS
  private shortcuts = new ShortcutIndex([])
  private focus: Focus = NOTHING_TO_OFFER

  constructor(private readonly parts: SessionParts) {
    super({ lang: 'en', shift: 'off', page: 'letters', traits: PLAIN_TEXT_FIELD, bar: [] })
    this.field = new FieldMirror(parts.send)
    this.learner = new Learner(this.field, parts.memory, parts.now)
    const hamza = new HamzaReviser(this.field, this.authorship, this.learner, (word, next) =>
      this.settings.autocorrect ? (parts.words.hamzaBefore(word, next) ?? word) : word,
    )
    this.editor = new Editor(this.field, this.authorship, this.learner, hamza)
  }

  configure(settings: TypingSettings): void {
    if (settings.defaultLang !== this.settings.defaultLang) this.mode.setUsualLang(settings.defaultLang)
    this.settings = settings
    this.refresh()
  }

  setShortcuts(shortcuts: readonly TextShortcut[]): void {
    this.shortcuts = new ShortcutIndex(shortcuts)
    this.refresh()
  }

  receive(report: FieldReport): void {
    const { kind } = this.field.traits
    const news = this.field.receive(report)
    if (news === 'none') return
    if (news === 'field' || report.traits.kind !== kind) this.mode.enterField(report.traits.kind)
    if (news === 'field') this.learner.settle()
    else if (news === 'text' && report.reachesStart && !report.before && !report.selected && !report.after) {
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
    this.mode.reset()
    this.refresh()
  }

  /** One character key or the space bar. `touch` is where a letter was touched. */
  type(text: string, time: number, touch?: Point): void {
    if (text === '') return
    this.editor.type(withShift(text, this.getState().shift), this.focus, time, touch ?? null)
    if (text === ' ' || isApostrophe(text)) this.mode.page = 'letters'
    this.finishKey()
    if (this.focus.kind === 'trigger' && this.focus.head.length === 1) this.showPage('letters')
  }

  backspace(): void {
    this.editor.backspace(this.focus)
    this.finishKey()
  }

  deleteWord(): void {
    this.editor.deleteWord(this.focus)
    this.finishKey()
  }

  enter(): void {
    this.editor.enter(this.focus)
    this.mode.page = 'letters'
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

  pressShift(time: number): void {
    this.mode.pressShift(this.getState().shift, time)
    this.endRestore()
  }

  switchLanguage(): void {
    this.setLanguage(otherLang(this.mode.lang))
  }

  /** A word under way is left as it is. */
  setLanguage(lang: Lang): void {
    this.mode.setLang(lang)
    this.authorship.disown(this.field.caret)
    this.refresh()
    this.endRestore()
  }

  showPage(page: KeyPage): void {
    this.mode.page = page
    this.endRestore()
  }

  /** For keys that leave the text alone, such as the mosque. The space that a pick added is still ours after them. */
  endRestore(): void {
    const { hasAddedSpace, owesSpace } = this.editor.aftermath
    this.editor.aftermath = { hasAddedSpace, owesSpace }
    this.publish()
  }

  /** A tap on the bar. One that arrives after the bar has moved on is ignored. */
  pick({ text, kind }: Suggestion): void {
    const shown = this.getState().bar.find((offer) => offer.text === text && offer.kind === kind)
    if (!shown) return
    this.editor.pick(shown, this.focus)
    this.mode.page = 'letters'
    this.finishKey()
  }

  /** A verse, du'a, date or reply: inserted verbatim with sensible spacing, and never corrected or learned. */
  insertPassage(text: string): void {
    this.editor.insertPassage(text, this.focus)
    this.finishKey()
  }

  /** A passage that one backspace takes back, since its chip lies against the keys and is easily hit by mistake. */
  insertPhrase(text: string): void {
    this.editor.insertPhrase(text, this.focus)
    this.finishKey()
  }

  /** An emoji, with no spacing. */
  insertSymbol(text: string): void {
    this.editor.insertSymbol(text, this.focus)
    this.finishKey()
  }

  acceptsSwipe(): boolean {
    return this.settings.swipe && this.field.traits.kind === 'text' && this.mode.page === 'letters'
  }

  /** Inserts the best reading of a swipe and offers the others. A stray one never lands inside a verse. */
  swipe(path: readonly PathPoint[]): void {
    const { field, mode, settings } = this
    if (!this.acceptsSwipe() || isInsideVerse(field)) return
    const before = beforeNextWord(field.before.slice(-RANKING_CONTEXT))
    const readings = this.parts.swipes.read({
      lang: mode.lang,
      path,
      before,
      islamicCapitals: settings.capitaliseIslamic,
    })
    if (readings.length === 0) return
    const shift = mode.shiftAfter(before, field.traits)
    this.editor.insertSwiped(
      readings.map((word) => withShift(word, shift)),
      this.focus,
    )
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
    const { field, authorship, shortcuts, settings, mode } = this
    this.focus = readFocus({ field, authorship, shortcuts, settings, lang: mode.lang, words: this.parts.words })
    this.publish()
  }

  private finishKey(): void {
    this.mode.releaseShift()
    this.refresh()
  }

  private leavePlace(): void {
    this.editor.aftermath = {}
    this.authorship.reset(this.field.caret)
    this.learner.loseOffsets()
  }

  private publish(): void {
    const { mode, focus } = this
    const { lang, page } = mode
    const { traits, before } = this.field
    const shift = mode.shiftAfter(before, traits)
    const bar = barFor(focus, this.editor.aftermath, () => mode.shiftAfter(beforeNextWord(before), traits), this.parts)
    const last = this.getState()
    const isSameBar = sameBar(bar, last.bar)
    if (isSameBar && lang === last.lang && page === last.page && shift === last.shift && traits === last.traits) return
    this.setState({ lang, page, shift, traits, bar: isSameBar ? last.bar : bar })
  }
}
