import type { PlacedKey } from '../layout/geometry'
import type { Gesture, KeyTarget, TouchFeedback, TouchSample } from './types'

/** Points of travel for each step of the caret: about one letter's width, so that it keeps up with the finger. */
const STEP = 10
const DRAG_FROM = 16
/** A thumb in a hurry skids, so a touch this brief is a drag only if it goes a long way. */
const SKID = { ms: 140, points: 64 }

/** A tap types a space. A sideways drag moves the caret the way that the finger goes. */
export class SpaceGesture implements Gesture {
  readonly feedback: TouchFeedback
  readonly deadline = null
  /** `forward` is the sign of x that goes on in reading order. */
  private drag: { x: number; forward: number } | null = null

  constructor(
    private readonly target: KeyTarget,
    private readonly placed: PlacedKey,
    private readonly start: TouchSample,
  ) {
    this.feedback = { kind: 'pressed', placed }
  }

  wake(): void {}

  move({ x, time }: TouchSample): void {
    if (!this.drag) {
      const travel = x - this.start.x
      if (Math.abs(travel) < (time - this.start.time < SKID.ms ? SKID.points : DRAG_FROM)) return
      this.drag = {
        x: this.start.x + Math.sign(travel) * (DRAG_FROM - STEP),
        forward: this.target.isRightToLeft() ? -1 : 1,
      }
    }
    const steps = Math.trunc((x - this.drag.x) / STEP)
    if (steps === 0) return
    this.drag.x += steps * STEP
    this.target.moveCaret(steps * this.drag.forward)
  }

  finish(time: number): void {
    if (!this.drag) this.target.press(this.placed.key, time)
  }
}
