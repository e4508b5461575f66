import type { Point } from '@/engine/layout/letterRows'

export interface Bounds {
  left: number
  top: number
  right: number
  bottom: number
}

export function boundsOf(paths: readonly Point[][]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity }
  for (const path of paths) {
    for (const { x, y } of path) {
      if (x < bounds.left) bounds.left = x
      if (x > bounds.right) bounds.right = x
      if (y < bounds.top) bounds.top = y
      if (y > bounds.bottom) bounds.bottom = y
    }
  }
  return bounds
}

export function between(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y)
}

export function lengthOf(path: readonly Point[]): number {
  return path.reduce((sum, point, index) => sum + distance(path[index - 1] ?? point, point), 0)
}

export function transformed(paths: readonly Point[][], scale: number, shift: Point): Point[][] {
  return paths.map((path) => path.map(({ x, y }) => ({ x: x * scale + shift.x, y: y * scale + shift.y })))
}

/** The same path with no segment longer than `longest`. A lone point becomes a segment of no length. */
export function subdivided(path: readonly Point[], longest: number): Point[] {
  const points = [path[0]]
  for (const to of path.length > 1 ? path.slice(1) : path) {
    const from = points[points.length - 1]
    const count = Math.ceil(distance(from, to) / longest)
    for (let step = 1; step < count; step++) points.push(between(from, to, step / count))
    points.push(to)
  }
  return points
}

/** The part of a polygon between two vertical lines. */
export function clipped(polygon: readonly Point[], left: number, right: number): Point[] {
  return clippedAt(clippedAt(polygon, left, 1), right, -1)
}

function clippedAt(polygon: readonly Point[], edge: number, keptSide: 1 | -1): Point[] {
  const kept: Point[] = []
  polygon.forEach((point, index) => {
    const previous = polygon[(index || polygon.length) - 1]
    const isKept = (point.x - edge) * keptSide >= 0
    const wasKept = (previous.x - edge) * keptSide >= 0
    if (isKept !== wasKept) kept.push(between(previous, point, (edge - previous.x) / (point.x - previous.x)))
    if (isKept) kept.push(point)
  })
  return kept
}

/** SVG path data. A path's first point is given twice, so that a lone point shows as a dot. */
export function pathData(paths: readonly Point[][]): string {
  const pair = ({ x, y }: Point) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`
  return paths.map((path) => `M${pair(path[0])}L${path.map(pair).join(' ')}`).join('')
}
