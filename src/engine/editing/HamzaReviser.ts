import type { FieldMirror } from '../field/FieldMirror'
import { withBareAlefs } from '../text/arabic'
import type { Authorship } from './Authorship'
import type { Learner } from './Learner'
import { contextOf, type Respelling } from './respelling'

/** Lets a word settle the hamza that we guessed for the word before it: انا is أنا, but إنا before لله. */
export class HamzaReviser {
  constructor(
    private readonly field: FieldMirror,
    private readonly authorship: Authorship,
    private readonly learner: Learner,
    readonly spell: (word: string, next: string) => string,
  ) {}

  /** The change that is due now that `head`, which ends at the caret, is to be `word`. Its spelling is counted anew. */
  revise(head: string, word: string, guess = this.authorship.guess): Respelling | null {
    const { before, caret } = this.field
    if (guess?.end !== caret - head.length - 1) return null
    const spelling = this.spell(guess.text, word)
    const applied = `${spelling} ${head}`
    const original = before.slice(-applied.length)
    if (original === applied || withBareAlefs(original) !== withBareAlefs(applied)) return null
    this.learner.retractFrom(guess.end)
    this.learner.keepOffered(spelling, contextOf(before, original, null), guess.end)
    return { original, applied }
  }
}
