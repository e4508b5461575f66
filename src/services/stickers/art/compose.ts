import type { Point } from '@/engine/layout/letterRows'

import { BORDER, type Part, PART_COUNT, STICKER_SIZE } from './art'
import type { Bounds } from './geometry'

const MARGIN = 2

/** The scale and shift that centre shapes on the sticker, as large as their pen and their border allow. */
export function fitted({ left, top, right, bottom }: Bounds, penWidth: number, largestScale: number) {
  const room = STICKER_SIZE - 2 * (BORDER.width + MARGIN)
  const scale = Math.min(largestScale, room / (Math.max(right - left, bottom - top) + penWidth))
  const shift = { x: (STICKER_SIZE - (left + right) * scale) / 2, y: (STICKER_SIZE - (top + bottom) * scale) / 2 }
  return { scale, shift }
}

export function emptyParts(): Part[] {
  return Array.from({ length: PART_COUNT }, () => ({ lines: [], areas: [] }))
}

/** Deals a path's segments out to the parts. `progressAt` says how far through the writing each one is, from 0 to 1. */
export function dealOut(parts: Part[], path: readonly Point[], progressAt: (from: Point, to: Point) => number): void {
  let owner: Part | undefined
  let line: Point[] = []
  for (let index = 1; index < path.length; index++) {
    const place = Math.floor(progressAt(path[index - 1], path[index]) * parts.length)
    const part = parts[Math.max(0, Math.min(parts.length - 1, place))]
    if (part !== owner) {
      owner = part
      line = [path[index - 1]]
      part.lines.push(line)
    }
    line.push(path[index])
  }
}
