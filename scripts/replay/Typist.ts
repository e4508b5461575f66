import { createTypingEngine, type TypingEngine } from '@/engine/createTypingEngine'
import type { MemoryField } from '@/engine/field/MemoryField'
import { LANGS } from '@/engine/language'
import { letterKeys, nearestLetter } from '@/engine/layout/letterRows'
import { DEFAULT_TYPING_SETTINGS } from '@/engine/settings'
import { DEFAULT_SHORTCUTS } from '@/engine/shortcuts/defaults'

import { readAsset } from '../support/assets'
import type { ReplayCase } from './cases'
import { type FieldHabits, SimulatedField } from './SimulatedField'

const KEY_INTERVAL_MS = 150
const ROW_STYLE = 'android'

const dictionaries = new Map<string, ArrayBuffer>()

function dictionary(name: string): ArrayBuffer {
  const buffer = dictionaries.get(name) ?? readAsset(name)
  dictionaries.set(name, buffer)
  return buffer
}

/** Someone at a fresh keyboard, with the shipped data and a field in memory. */
export class Typist {
  readonly engine: TypingEngine
  readonly host: SimulatedField
  /** Called after each key press, with the milliseconds from the press to the edit and the new bar. */
  onPress: (ms: number) => void = () => {}
  private time = 0

  constructor(setup: Omit<ReplayCase, 'steps'> = {}, habits?: FieldHabits) {
    const { field = 'text', before = '', shortcuts = [] } = setup
    this.host = new SimulatedField(
      {
        kind: field === 'incognito' ? 'text' : field,
        incognito: field === 'incognito',
        capitals: setup.sentenceCapitals ? 'sentences' : 'none',
        action: 'newline',
      },
      habits,
    )
    this.engine = createTypingEngine(ROW_STYLE, { send: this.host.send, now: () => this.time })
    const { session, suggester } = this.engine
    for (const lang of LANGS) suggester.load(lang, dictionary(`${lang}.lex`))
    session.configure({ ...DEFAULT_TYPING_SETTINGS, ...setup.settings })
    session.setShortcuts([...DEFAULT_SHORTCUTS, ...shortcuts])
    this.host.onReport = (report) => session.receive(report)
    this.changeField((target) => target.setText(before))
    if (setup.lang) session.setLanguage(setup.lang)
  }

  /** The whole field, once everything has arrived. */
  get text(): string {
    this.host.settle()
    return this.host.field.text
  }

  get bar(): string[] {
    return this.engine.session.getState().bar.map(({ text }) => text)
  }

  /** One key press for each code point. */
  type(text: string): this {
    const { session } = this.engine
    for (const key of text) this.press(() => (key === '\n' ? session.enter() : session.type(key, this.time)))
    return this
  }

  /** A touch on the nearest letter key. */
  tap(x: number, y: number): this {
    const { session } = this.engine
    const letter = nearestLetter(letterKeys(session.getState().lang, ROW_STYLE), { x, y })
    return this.press(() => session.type(letter, this.time, { x, y }))
  }

  /** Each point is x, y and milliseconds. */
  swipe(points: readonly (readonly number[])[]): this {
    const path = points.map(([x, y, time = 0]) => ({ x, y, time }))
    return this.press(() => this.engine.session.swipe(path))
  }

  backspace(): this {
    return this.press(() => this.engine.session.backspace())
  }

  switchLanguage(): this {
    return this.press(() => this.engine.session.switchLanguage())
  }

  pick(word: string): this {
    const { session } = this.engine
    const suggestion = session.getState().bar.find(({ text }) => text === word)
    if (!suggestion) throw new Error(`"${word}" is not in the bar, which shows ${JSON.stringify(this.bar)}`)
    return this.press(() => session.pick(suggestion))
  }

  /** Something that the user or the app does to the field. It takes long enough for the host to catch up. */
  changeField(change: (field: MemoryField) => void): this {
    this.host.settle()
    this.host.interrupt(change)
    this.host.settle()
    return this
  }

  press(action: () => void): this {
    this.time += KEY_INTERVAL_MS
    const start = performance.now()
    action()
    this.host.advance()
    this.onPress(performance.now() - start)
    return this
  }
}
