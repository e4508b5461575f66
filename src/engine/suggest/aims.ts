import type { TypedWord } from './deliberate'
import type { SlipModel } from './SlipModel'

/** Bounds the work, however many touches fell between keys. */
const MAX_AIMS = 6

/** Letters that the user may have been aiming at, and what missing them costs. */
export interface Aim {
  key: string
  slipCost: number
}

/** The likeliest other spellings by touches on a key's edge, for words that the search of the dictionary cannot find. */
export function aimsOf({ key, touches }: TypedWord, slips: SlipModel): Aim[] {
  let aims: Aim[] = [{ key, slipCost: 0 }]
  for (let at = 0; at < key.length; at++) {
    const soFar = aims
    for (const { letter, cost } of slips.nearMisses(key[at], touches[at])) {
      const moved = soFar.map((aim) => ({
        key: aim.key.slice(0, at) + letter + key.slice(at + 1),
        slipCost: aim.slipCost + cost,
      }))
      aims = [...aims, ...moved].sort((a, b) => a.slipCost - b.slipCost).slice(0, MAX_AIMS + 1)
    }
  }
  return aims.slice(1)
}
