import simplify from 'simplify-js'

import type { Point } from '@/engine/layout/letterRows'

import { type Art, PART_COUNT } from './art'
import { dealOut, emptyParts, fitted } from './compose'
import { boundsOf, distance, lengthOf, subdivided, transformed } from './geometry'

export const MAX_STROKES = 200

/** The pad that strokes are measured on, whatever its size on the screen. */
export const PAD = { width: 360, height: 220, penWidth: 8 }

const LARGEST_SCALE = 2
const LONGEST_SEGMENT = 24
/** How far a stored stroke may stray from the finger's path: too little to see. */
const TOLERANCE = 0.35

/** A finger's path as it is kept: on the pad, and without the points that add nothing. */
export function strokeOf(path: readonly Point[]): Point[] {
  const within = (value: number, limit: number) => Math.round(Math.max(0, Math.min(limit, value)) * 10) / 10
  const onPad = path.map(({ x, y }) => ({ x: within(x, PAD.width), y: within(y, PAD.height) }))
  return simplify(onPad, TOLERANCE, true)
}

/** One or more strokes, written on in the order and the direction in which they were drawn. */
export function drawingArt(strokes: readonly Point[][]): Art {
  const { scale, shift } = fitted(boundsOf(strokes), PAD.penWidth, LARGEST_SCALE)
  const penWidth = PAD.penWidth * scale
  const paths = transformed(strokes, scale, shift)
  // Putting the pen down counts as a short way, so that dots take their turn too.
  const total = paths.reduce((sum, path) => sum + penWidth + lengthOf(path), 0)
  const longest = Math.min(LONGEST_SEGMENT, total / PART_COUNT)

  const parts = emptyParts()
  let written = 0
  for (const path of paths) {
    dealOut(parts, subdivided(path, longest), (from, to) => {
      const progress = written / total
      written += distance(from, to)
      return progress
    })
    written += penWidth
  }
  return { penWidth, parts }
}
