import { distanceToBox } from '../layout/box'
import { keyAt, type KeyLayout, type PlacedKey, toLetterPoint } from '../layout/geometry'
import { textKey } from '../layout/keys'
import { alternativeAt, alternativesMenu } from '../layout/popups'
import { type Gesture, type KeyTarget, LONG_PRESS_MS, type TouchFeedback, type TouchSample } from './types'

/**
 * How far, in keys, and for how long a finger must travel before it is no longer a tap. Fingers skid most in the
 * middle of fast typing, so more is asked then.
 */
const LEAVES_TAP = { calm: { keys: 0.7, ms: 60 }, hurried: { keys: 1.5, ms: 130 } }
/** No skid goes this far, however brief. */
const SURELY_NO_TAP_KEYS = 2.5
/** Within this many keys of where it landed, a finger is being held still. */
const STILL_KEYS = 0.4
/** An open menu keeps its first choice until the finger has moved this many keys. */
const MENU_SLOP_KEYS = 0.25
const MENU_CALL_OFF_ROWS = 1.5
/** Bounds the memory of a finger that never lifts. No word takes this many samples. */
const MOST_SAMPLES = 2000
const TRAIL_SAMPLES = 24

/** A finger on a key that types. It is a tap until it is held for the alternatives, or travels and so swipes. */
export class TextGesture implements Gesture {
  feedback: TouchFeedback
  deadline: number | null = null
  private readonly layout: KeyLayout
  private readonly canSwipe: boolean
  private samples: TouchSample[] = []

  constructor(
    private readonly target: KeyTarget,
    private placed: PlacedKey,
    private start: TouchSample,
    private readonly pace: keyof typeof LEAVES_TAP,
  ) {
    this.layout = target.layout()
    this.canSwipe = placed.letter !== undefined && target.acceptsSwipe()
    this.feedback = this.landOn(placed, start)
  }

  wake(): void {
    const { placed, alternatives } = this
    this.deadline = null
    this.feedback = {
      kind: 'alternatives',
      placed,
      menu: alternativesMenu(this.layout, placed, alternatives),
      chosen: alternatives[0],
    }
    this.target.vibrate()
  }

  move(sample: TouchSample): void {
    if (this.feedback.kind === 'alternatives') return this.choose(this.feedback, sample)
    if (this.samples.length < MOST_SAMPLES) this.samples.push(sample)
    if (this.keysFromStart(sample) > STILL_KEYS) this.deadline = null
    if (this.feedback.kind !== 'trail' && !this.hasLeftTap(sample)) return

    if (this.canSwipe) {
      this.feedback = { kind: 'trail', points: this.samples.slice(-TRAIL_SAMPLES) }
    } else {
      const under = keyAt(this.layout, sample)
      if (under.key.kind === 'text') this.feedback = this.landOn(under, sample)
    }
  }

  finish(time: number): void {
    const { feedback, layout, placed, start, target } = this
    if (feedback.kind === 'trail') {
      target.swipe(this.samples.map((sample) => ({ ...toLetterPoint(layout, sample), time: sample.time - start.time })))
    } else if (feedback.kind === 'alternatives' && time - start.time >= LONG_PRESS_MS) {
      if (feedback.chosen !== null) target.press(textKey(feedback.chosen), time)
    } else {
      // This includes a menu that opened only because a busy thread heard of the lift too late.
      target.press(placed.key, time, placed.letter && toLetterPoint(layout, start))
    }
  }

  private get alternatives(): readonly string[] {
    return this.placed.key.kind === 'text' ? this.placed.key.alternatives : []
  }

  private landOn(placed: PlacedKey, sample: TouchSample): TouchFeedback {
    this.placed = placed
    this.start = sample
    this.samples = [sample]
    this.deadline = this.alternatives.length > 0 ? sample.time + LONG_PRESS_MS : null
    return { kind: 'pressed', placed }
  }

  private keysFromStart({ x, y }: TouchSample): number {
    return Math.hypot((x - this.start.x) / this.layout.keyWidth, (y - this.start.y) / this.layout.rowHeight)
  }

  private hasLeftTap(sample: TouchSample): boolean {
    if (keyAt(this.layout, sample) === this.placed) return false
    const keys = this.keysFromStart(sample)
    const least = LEAVES_TAP[this.pace]
    return keys >= SURELY_NO_TAP_KEYS || (keys >= least.keys && sample.time - this.start.time >= least.ms)
  }

  private choose(open: Extract<TouchFeedback, { kind: 'alternatives' }>, sample: TouchSample): void {
    if (open.chosen === this.alternatives[0] && this.keysFromStart(sample) < MENU_SLOP_KEYS) return
    const distance = Math.min(distanceToBox(open.menu.box, sample), distanceToBox(open.placed.cell, sample))
    const chosen = distance > MENU_CALL_OFF_ROWS * this.layout.rowHeight ? null : alternativeAt(open.menu, sample)
    if (chosen !== open.chosen) this.feedback = { ...open, chosen }
  }
}
