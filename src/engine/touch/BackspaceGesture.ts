import type { PlacedKey } from '../layout/geometry'
import { type Gesture, type KeyTarget, LONG_PRESS_MS, type TouchFeedback } from './types'

const FIRST_REPEAT_MS = 100
const FASTEST_REPEAT_MS = 45
const SPEED_UP_MS = 8
/** About a second of single characters, so that a short hold never takes a whole word by surprise. */
const REPEATS_BEFORE_WORDS = 16
const WORD_REPEAT_MS = 220

/** Deletes on landing. Held, it repeats faster and faster, and then takes whole words. */
export class BackspaceGesture implements Gesture {
  readonly feedback: TouchFeedback
  deadline: number
  private repeats = 0

  constructor(
    private readonly target: KeyTarget,
    private readonly placed: PlacedKey,
    time: number,
  ) {
    this.feedback = { kind: 'pressed', placed }
    this.deadline = time + LONG_PRESS_MS
    target.press(placed.key, time)
  }

  wake(): void {
    if (this.repeats < REPEATS_BEFORE_WORDS) this.target.press(this.placed.key, this.deadline)
    else this.target.deleteWord()
    const characterDelay = Math.max(FASTEST_REPEAT_MS, FIRST_REPEAT_MS - this.repeats * SPEED_UP_MS)
    this.deadline += ++this.repeats < REPEATS_BEFORE_WORDS ? characterDelay : WORD_REPEAT_MS
  }

  move(): void {}

  finish(): void {}
}
