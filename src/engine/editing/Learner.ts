import type { FieldMirror } from '../field/FieldMirror'
import { langOfWord } from '../language'
import type { TypingMemory } from '../learning/types'
import type { WordFocus } from './focus'

/** A word counts as kept once this many have followed it. */
const OPEN_TO_RETRACTION = 40
const UNPLACED = -Infinity
const BETWEEN_WORDS = /[^\p{L}\p{M}'’]+/u

/** Decides which words count as kept, and takes them back when they turn out to be deleted. */
export class Learner {
  private recent: { word: string; end: number; retract: () => void }[] = []

  constructor(
    private readonly field: FieldMirror,
    private readonly memory: TypingMemory,
    private readonly now: () => number,
  ) {}

  /** A word left as it was typed, ending at this offset. A slip counts only if the user insisted on it. */
  keepTyped({ head, before, ranking, isOwn, isInsisted }: WordFocus, end: number): void {
    if (!isOwn || (ranking.standing === 'slip' && !isInsisted)) return
    this.record(head, before, ranking.standing !== 'known', end)
  }

  /** Words that came from the dictionaries, by a correction, a pick or a swipe. */
  keepOffered(text: string, before: string, end: number): void {
    let context = before
    for (const word of text.split(' ')) {
      this.record(word, context, false, end)
      context += `${word} `
    }
  }

  /** Takes back the words that reach this offset or lie beyond it. */
  retractFrom(offset: number): void {
    this.retract(({ end }) => end >= offset)
  }

  /** Takes back one use of each word of a deleted text, from among those whose offsets are lost. */
  retractUnplaced(deleted: string): void {
    for (const word of deleted.split(BETWEEN_WORDS)) {
      const use = this.recent.find((entry) => entry.end === UNPLACED && entry.word === word)
      if (use) this.retract((entry) => entry === use)
    }
  }

  /** The caret has gone elsewhere, so the words can no longer be found by offset. */
  loseOffsets(): void {
    for (const entry of this.recent) entry.end = UNPLACED
  }

  /** The message is gone, and with it any chance of deleting its words. */
  settle(): void {
    this.recent = []
  }

  private record(word: string, before: string, isUnknown: boolean, end: number): void {
    const { kind, incognito } = this.field.traits
    const lang = langOfWord(word)
    if (kind !== 'text' || incognito || !lang) return
    const isNew = isUnknown || this.memory.has(word)
    this.recent.push({ word, end, retract: this.memory.record({ word, lang, before, isNew, time: this.now() }) })
    if (this.recent.length > OPEN_TO_RETRACTION) this.recent.shift()
  }

  private retract(isDeleted: (entry: { word: string; end: number }) => boolean): void {
    const deleted = this.recent.filter(isDeleted)
    if (deleted.length === 0) return
    this.recent = this.recent.filter((entry) => !deleted.includes(entry))
    for (const entry of deleted.reverse()) entry.retract()
  }
}
