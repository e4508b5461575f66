import { useEffect, useMemo } from 'react'

import { TouchTracker } from '@/engine/touch/TouchTracker'
import type { KeyTarget, TouchSample } from '@/engine/touch/types'

/** What a touch surface reports. Positions are from its own top left. */
export interface FingerListener {
  onFinger(phase: 'down' | 'move' | 'up', finger: number, sample: TouchSample): void
  onCancel(finger: number): void
}

/** Gives the tracker, which has no clock, its wake-up calls. */
function driveTracker(tracker: TouchTracker) {
  let timer: ReturnType<typeof setTimeout> | undefined
  let scheduledFor: number | null = null

  function schedule(now: number) {
    const { deadline } = tracker
    if (deadline === scheduledFor) return
    clearTimeout(timer)
    scheduledFor = deadline
    if (deadline === null) return
    timer = setTimeout(() => {
      tracker.wake()
      schedule(deadline)
    }, deadline - now)
  }

  const listener: FingerListener = {
    onFinger(phase, finger, sample) {
      tracker[phase](finger, sample)
      schedule(sample.time)
    },
    onCancel: (finger) => tracker.cancel(finger),
  }
  return { tracker, listener }
}

export function useTouches(target: KeyTarget, visible: boolean): { tracker: TouchTracker; listener: FingerListener } {
  const touches = useMemo(() => driveTracker(new TouchTracker(target)), [target])
  // A held backspace must not go on deleting after its key has gone, when no lift may ever be reported.
  useEffect(() => () => touches.tracker.cancel(), [touches, visible])
  return touches
}
