import type { StickerAnimation } from '@/sharing/records'

import { PART_COUNT } from './art'

export const LOOP_MS = 1440

/** The art at one moment, scaled about its centre. It never leaves the sticker's square. */
export interface Pose {
  scaleX: number
  scaleY: number
  /** Downwards, as a share of the sticker's size. */
  shiftY: number
  partsShown: number
}

export const AT_REST: Pose = { scaleX: 1, scaleY: 1, shiftY: 0, partsShown: PART_COUNT }

const PULSE_DEPTH = 0.16
const BOUNCE = { scale: 0.88, height: 0.12, squash: 0.08, perLoop: 2 }
const WRITE_ON_HOLD = 1 / 3

/**
 * The one definition of each animation, for the preview and for the GIF. `phase` runs from 0 to 1 over a loop. At 0
 * the whole art shows, because some chats show only the first frame.
 */
export function poseAt(animation: StickerAnimation, phase: number): Pose {
  'worklet'
  switch (animation) {
    case 'pulse': {
      const scale = 1 - PULSE_DEPTH * Math.sin(Math.PI * phase) ** 2
      return { ...AT_REST, scaleX: scale, scaleY: scale }
    }
    case 'bounce': {
      const flight = (phase * BOUNCE.perLoop + 0.5) % 1
      const height = 4 * flight * (1 - flight)
      const squash = BOUNCE.squash * (1 - height) ** 3
      const shiftY = BOUNCE.height * (0.5 - height) + squash / 2
      return { ...AT_REST, scaleX: BOUNCE.scale + squash, scaleY: BOUNCE.scale - squash, shiftY }
    }
    case 'writeOn': {
      const progress = (phase - WRITE_ON_HOLD) / (1 - WRITE_ON_HOLD)
      return progress < 0 ? AT_REST : { ...AT_REST, partsShown: Math.round(progress * PART_COUNT) }
    }
  }
}
