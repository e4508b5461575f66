import { keyAt, type PlacedKey } from '../layout/geometry'
import { opensPanel } from '../layout/keys'
import { Observable } from '../Observable'
import { BackspaceGesture } from './BackspaceGesture'
import { CommandGesture } from './CommandGesture'
import { SpaceGesture } from './SpaceGesture'
import { TextGesture } from './TextGesture'
import { type Gesture, type KeyTarget, NEAR_MISS, NO_FEEDBACK, type TouchFeedback, type TouchSample } from './types'

/** A finger that lands this soon after a tap is part of fast typing. */
const HURRIED_WITHIN_MS = 250
/** A key looks pressed this long after its lift, so the briefest tap is seen and the letter's frame has less to draw. */
const LINGER_MS = 80

/**
 * Turns the fingers on the key area into key presses and gestures. A finger that lands finishes the one before
 * it, so keys come out in the order that they were pressed, however the fingers overlap or lift.
 */
export class TouchTracker extends Observable<TouchFeedback> {
  private current: { finger: number; gesture: Gesture } | null = null
  private lastTapTime = -Infinity

  constructor(private readonly target: KeyTarget) {
    super(NO_FEEDBACK)
  }

  /** When the caller must call `wake`, on the clock of the samples. */
  get deadline(): number | null {
    if (this.current) return this.current.gesture.deadline
    return this.getState() === NO_FEEDBACK ? null : this.lastTapTime + LINGER_MS
  }

  down(finger: number, sample: TouchSample): void {
    this.finish(sample.time)
    this.target.vibrate()
    this.current = { finger, gesture: this.begin(sample) }
    this.publish()
  }

  move(finger: number, sample: TouchSample): void {
    if (this.current?.finger !== finger) return
    this.current.gesture.move(sample)
    this.publish()
  }

  up(finger: number, sample: TouchSample): void {
    if (this.current?.finger !== finger) return
    const { gesture } = this.current
    gesture.move(sample)
    this.finish(sample.time)
    if (gesture.feedback.kind !== 'pressed') this.publish()
  }

  /** The system took this finger away or, with none named, the keys are going: nothing is typed. */
  cancel(finger = this.current?.finger): void {
    if (this.current?.finger !== finger) return
    this.current = null
    this.publish()
  }

  wake(): void {
    if (this.deadline === null) return
    this.current?.gesture.wake()
    this.publish()
  }

  /** In mid-flow a low space must not open the panel under it, where the next letters would land on a du'a. */
  private keyMeant({ x, y, time }: TouchSample): PlacedKey {
    const layout = this.target.layout()
    const placed = keyAt(layout, { x, y })
    const mayBeLow = opensPanel(placed.key) && time - this.lastTapTime < NEAR_MISS.withinMs
    return mayBeLow ? keyAt(layout, { x, y: y - NEAR_MISS.points }) : placed
  }

  private begin(sample: TouchSample): Gesture {
    const placed = this.keyMeant(sample)
    if (placed.key.kind === 'text') {
      const pace = sample.time - this.lastTapTime < HURRIED_WITHIN_MS ? 'hurried' : 'calm'
      return new TextGesture(this.target, placed, sample, pace)
    }
    if (placed.key.id === 'space') return new SpaceGesture(this.target, placed, sample)
    if (placed.key.id === 'backspace') return new BackspaceGesture(this.target, placed, sample.time)
    return new CommandGesture(this.target, placed, sample.time)
  }

  private finish(time: number): void {
    const gesture = this.current?.gesture
    this.current = null
    if (gesture?.feedback.kind === 'pressed') this.lastTapTime = time
    gesture?.finish(time)
  }

  private publish(): void {
    const feedback = this.current?.gesture.feedback ?? NO_FEEDBACK
    if (feedback !== this.getState()) this.setState(feedback)
  }
}
