import { createTypingEngine } from '@/engine/createTypingEngine'
import { MemoryField } from '@/engine/field/MemoryField'
import { LANGS, type Lang } from '@/engine/language'
import type { Point } from '@/engine/layout/letterRows'

import { readAsset } from '../support/assets'

const KEY_INTERVAL_MS = 150

/**
 * Types thousands of short texts on one keyboard, through the real editor, with default settings and Android's Arabic
 * rows. Unlike replay's Typist it has no simulated host, so a bench can time the engine alone.
 */
export class BatchTypist {
  readonly field = new MemoryField()
  private readonly engine = createTypingEngine('android', {
    send: (command) => this.field.apply(command),
    now: () => this.time,
  })
  readonly memory = this.engine.memory
  readonly suggester = this.engine.suggester
  readonly session = this.engine.session
  private time = 0

  constructor(files: (readonly [Lang, ArrayBuffer])[] = LANGS.map((lang) => [lang, readAsset(`${lang}.lex`)])) {
    for (const [lang, buffer] of files) this.suggester.load(lang, buffer)
  }

  get bar(): string[] {
    return this.session.getState().bar.map(({ text }) => text)
  }

  /** Moves to a field that holds this text. */
  begin(lang: Lang, before: string): void {
    this.session.suspend()
    this.field.setText(before)
    this.session.setLanguage(lang)
    this.session.receive(this.field.report())
  }

  press(key: string, touch?: Point): void {
    this.session.type(key, (this.time += KEY_INTERVAL_MS), touch)
  }

  type(text: string, touches: readonly Point[] = []): void {
    text.split('').forEach((key, index) => this.press(key, touches[index]))
  }

  /** Taps a word in the bar, whatever its case. Returns false if it is not there. */
  pick(word: string): boolean {
    const offer = this.session.getState().bar.find(({ text }) => text.toLowerCase() === word.toLowerCase())
    if (offer) this.session.pick(offer)
    return offer !== undefined
  }
}
