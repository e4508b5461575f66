import type { Point } from '@/engine/layout/letterRows'

import { BORDER, STICKER_SIZE as SIZE } from '../art/art'
import { boundsOf } from '../art/geometry'
import type { Pose } from '../art/motion'

/** A pixel is one level: clear at 0, fading into the border at `BORDER_LEVEL` and then into the ink at `INK_LEVEL`. */
export const BORDER_LEVEL = 64
export const INK_LEVEL = 255

/** A small rasteriser, since phones have no canvas. Levels only rise, so shapes may be painted in any order. */
export class Sheet {
  private readonly levels = new Uint8Array(SIZE * SIZE)

  /** A segment of ink with its border. The cost is that of its bounding box, so segments should be short. */
  stroke(from: Point, to: Point, penWidth: number): void {
    this.capsule(from, to, penWidth / 2 + BORDER.width, 0, BORDER_LEVEL)
    this.capsule(from, to, penWidth / 2, BORDER_LEVEL, INK_LEVEL)
  }

  /** Fills with hard edges, by the non-zero rule. Stroking the outline softens them. */
  fill(polygons: readonly Point[][]): void {
    const crossings: { x: number; winding: number }[][] = Array.from({ length: SIZE }, () => [])
    for (const polygon of polygons) {
      polygon.forEach((from, index) => {
        const to = polygon[(index + 1) % polygon.length]
        for (let row = Math.round(Math.min(from.y, to.y)); row < Math.round(Math.max(from.y, to.y)); row++) {
          const x = from.x + ((to.x - from.x) * (row + 0.5 - from.y)) / (to.y - from.y)
          crossings[row].push({ x: Math.round(x), winding: Math.sign(to.y - from.y) })
        }
      })
    }
    crossings.forEach((found, row) => {
      found.sort((a, b) => a.x - b.x)
      let winding = 0
      found.forEach(({ x }, index) => {
        if (winding !== 0) this.levels.fill(INK_LEVEL, row * SIZE + found[index - 1].x, row * SIZE + x)
        winding += found[index].winding
      })
    })
  }

  /** What is painted so far, in a pose and `size` pixels square, with each level looked up in `indexOfLevel`. */
  frame({ scaleX, scaleY, shiftY }: Pose, size: number, indexOfLevel: Uint8Array): Uint8Array {
    const { levels } = this
    const source = (pixel: number, scale: number, shift: number) =>
      (((pixel + 0.5) / size - 0.5 - shift) / scale + 0.5) * SIZE - 0.5
    const columns = Array.from({ length: size }, (_, column) => source(column, scaleX, 0))
    const frame = new Uint8Array(size * size)

    for (let row = 0; row < size; row++) {
      const y = source(row, scaleY, shiftY)
      if (y < 0 || y >= SIZE - 1) continue
      const down = y % 1
      const rowStart = (y | 0) * SIZE
      for (let column = 0; column < size; column++) {
        const x = columns[column]
        if (x < 0 || x >= SIZE - 1) continue
        const at = rowStart + (x | 0)
        const upperLeft = levels[at]
        const upperRight = levels[at + 1]
        const lowerLeft = levels[at + SIZE]
        const lowerRight = levels[at + SIZE + 1]
        if ((upperLeft | upperRight | lowerLeft | lowerRight) === 0) continue
        const across = x - (x | 0)
        const upper = upperLeft + (upperRight - upperLeft) * across
        const lower = lowerLeft + (lowerRight - lowerLeft) * across
        frame[row * size + column] = indexOfLevel[(upper + (lower - upper) * down) | 0]
      }
    }
    return frame
  }

  /** Raises the pixels within `radius` of a segment to `full`, fading to `base` over the last pixel. */
  private capsule(from: Point, to: Point, radius: number, base: number, full: number): void {
    const { levels } = this
    const reach = radius + 0.5
    const box = boundsOf([[from, to]])
    const left = Math.max(0, Math.floor(box.left - reach))
    const right = Math.min(SIZE, Math.ceil(box.right + reach))
    const bottom = Math.min(SIZE, Math.ceil(box.bottom + reach))
    const dx = to.x - from.x
    const dy = to.y - from.y
    const squaredLength = dx * dx + dy * dy || 1

    for (let row = Math.max(0, Math.floor(box.top - reach)); row < bottom; row++) {
      const y = row + 0.5 - from.y
      const rowStart = row * SIZE
      for (let at = rowStart + left, end = rowStart + right; at < end; at++) {
        if (levels[at] >= full) continue
        const x = at - rowStart + 0.5 - from.x
        const along = (x * dx + y * dy) / squaredLength
        const nearest = along < 0 ? 0 : along > 1 ? 1 : along
        const offX = x - dx * nearest
        const offY = y - dy * nearest
        const squared = offX * offX + offY * offY
        if (squared >= reach * reach) continue
        const coverage = reach - Math.sqrt(squared)
        const level = coverage >= 1 ? full : base + (full - base) * coverage
        if (level > levels[at]) levels[at] = level
      }
    }
  }
}
