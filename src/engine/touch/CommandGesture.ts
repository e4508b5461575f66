import { distanceToBox } from '../layout/box'
import type { PlacedKey } from '../layout/geometry'
import { commandKey } from '../layout/keys'
import { type Gesture, type KeyTarget, LONG_PRESS_MS, NO_FEEDBACK, type TouchFeedback, type TouchSample } from './types'

/** A finger that strays this many points from the key has thought better of it. */
const CALL_OFF_DISTANCE = 36
/** Longer than other holds, since leaving the keyboard by accident costs more than a wrong letter. */
const NEXT_KEYBOARD_HOLD_MS = LONG_PRESS_MS + 200

/** A key that acts once, when the finger lifts. Holding the language key leads to the next system keyboard. */
export class CommandGesture implements Gesture {
  feedback: TouchFeedback
  deadline: number | null

  constructor(
    private readonly target: KeyTarget,
    private readonly placed: PlacedKey,
    time: number,
  ) {
    this.feedback = { kind: 'pressed', placed }
    this.deadline = placed.key.id === 'language' ? time + NEXT_KEYBOARD_HOLD_MS : null
  }

  wake(): void {
    if (this.deadline !== null) this.target.press(commandKey('nextKeyboard'), this.deadline)
    this.callOff()
  }

  move(sample: TouchSample): void {
    if (distanceToBox(this.placed.cell, sample) > CALL_OFF_DISTANCE) this.callOff()
  }

  finish(time: number): void {
    if (this.feedback !== NO_FEEDBACK) this.target.press(this.placed.key, time)
  }

  private callOff(): void {
    this.feedback = NO_FEEDBACK
    this.deadline = null
  }
}
