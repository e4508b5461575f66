import type { Position } from '../layout/box'
import type { KeyLayout, PlacedKey } from '../layout/geometry'
import type { Key } from '../layout/keys'
import type { PathPoint, Point } from '../layout/letterRows'
import type { AlternativesMenu } from '../layout/popups'

/** Where a finger is, and when, in milliseconds on any steady clock. */
export interface TouchSample extends Position {
  time: number
}

/** What the fingers act on. */
export interface KeyTarget {
  /** The keys as they are now, which may be ahead of what is drawn: one key can change the page under the next. */
  layout(): KeyLayout
  /** `touch` comes with a tapped letter. */
  press(key: Key, time: number, touch?: Point): void
  deleteWord(): void
  moveCaret(steps: number): void
  /** Whether the text at the caret runs from the right. */
  isRightToLeft(): boolean
  acceptsSwipe(): boolean
  swipe(path: PathPoint[]): void
  vibrate(): void
}

/** What is drawn over the keys while a finger is down. */
export type TouchFeedback =
  | { kind: 'none' }
  | { kind: 'pressed'; placed: PlacedKey }
  /** `chosen` is null once the finger has slid away. */
  | { kind: 'alternatives'; placed: PlacedKey; menu: AlternativesMenu; chosen: string | null }
  | { kind: 'trail'; points: readonly TouchSample[] }

export const NO_FEEDBACK: TouchFeedback = { kind: 'none' }

/** One finger's doings, from landing to lifting. */
export interface Gesture {
  /** Keeps its identity until there is something new to draw. */
  readonly feedback: TouchFeedback
  /** When `wake` is due, if the gesture is waiting for the finger to be held. */
  readonly deadline: number | null
  wake(): void
  move(sample: TouchSample): void
  /** The finger has lifted, or another has landed. */
  finish(time: number): void
}

export const LONG_PRESS_MS = 400

/**
 * A touch this many points into a phrase's chip or a panel's key, which is about a third of it, is a key that was
 * missed if it comes this soon after the last. It takes longer to stop typing and aim elsewhere.
 */
export const NEAR_MISS = { points: 12, withinMs: 600 }
