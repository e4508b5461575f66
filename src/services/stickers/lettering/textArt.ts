import type { Point } from '@/engine/layout/letterRows'

import { type Art, PART_COUNT } from '../art/art'
import { dealOut, emptyParts, fitted } from '../art/compose'
import { boundsOf, clipped, subdivided, transformed } from '../art/geometry'
import type { Direction, Typesetter } from './Typesetter'

/** Just enough to soften the edges of the filled letters. */
const PEN_WIDTH = 1
const LARGEST_EM = 260
/** In ems, between the lowest ink of a line and the highest of the next. */
const LINE_GAP = 0.16
const MAX_LINES = 3
/** A further line must make the letters this much larger, so that short phrases stay on one. */
const WORTH_A_LINE = 1.2
const LONGEST_SEGMENT = 4
/** Neighbouring slices of a letter overlap by this much, or the preview would show a seam between them. */
const OVERLAP = 1

type Line = Point[][]

/** Text as large as it fits, written on line by line in its own direction. Null if it has nothing to show. */
export function textArt(text: string, typesetter: Typesetter): Art | null {
  const direction = typesetter.directionOf(text)
  const lines = bestLayout(text.split(' '), (line) => typesetter.outlines(line, direction))
  return lines.length > 0 ? writtenOn(lines, direction) : null
}

/** Every way to break words into `count` lines. */
function breaks(words: string[], count: number): string[][] {
  if (count === 1) return [[words.join(' ')]]
  return words
    .slice(1)
    .flatMap((_, last) =>
      breaks(words.slice(last + 1), count - 1).map((rest) => [words.slice(0, last + 1).join(' '), ...rest]),
    )
}

function bestLayout(words: string[], outlinesOf: (line: string) => Line): Line[] {
  const shaped = new Map<string, ReturnType<typeof measured>>()
  const shape = (line: string) => shaped.get(line) ?? shaped.set(line, measured(outlinesOf(line))).get(line)!

  let best = { score: 0, lines: [] as ReturnType<typeof measured>[] }
  for (let count = 1; count <= MAX_LINES; count++) {
    for (const texts of breaks(words, count)) {
      const lines = texts.map(shape).filter(({ outlines }) => outlines.length > 0)
      const width = Math.max(...lines.map((line) => line.width))
      const height = lines.reduce((sum, line) => sum + LINE_GAP + line.height, -LINE_GAP)
      const score = 1 / Math.max(width, height) / WORTH_A_LINE ** count
      if (score > best.score) best = { score, lines }
    }
  }

  let top = 0
  const stacked = best.lines.map(({ outlines, bounds, height }) => {
    const shift = { x: -(bounds.left + bounds.right) / 2, y: top - bounds.top }
    top += height + LINE_GAP
    return transformed(outlines, 1, shift)
  })
  const { scale, shift } = fitted(boundsOf(stacked.flat()), PEN_WIDTH / LARGEST_EM, LARGEST_EM)
  return stacked.map((line) => transformed(line, scale, shift))
}

function measured(outlines: Line) {
  const bounds = boundsOf(outlines)
  return { outlines, bounds, width: bounds.right - bounds.left, height: bounds.bottom - bounds.top }
}

/** Lays the lines end to end and cuts them into upright slices of one width. */
function writtenOn(lines: Line[], direction: Direction): Art {
  const measuredLines = lines.map(measured)
  const total = measuredLines.reduce((sum, { width }) => sum + width, 0)
  const sign = direction === 'rtl' ? -1 : 1
  const parts = emptyParts()

  let written = 0
  for (const { outlines, bounds, width } of measuredLines) {
    const origin = (direction === 'rtl' ? bounds.right : bounds.left) - sign * written
    for (const outline of outlines) {
      dealOut(parts, subdivided(outline, LONGEST_SEGMENT), ({ x }) => ((x - origin) * sign) / total)
    }
    parts.forEach(({ areas }, index) => {
      const edges = [index, index + 1].map((edge) => origin + (sign * edge * total) / PART_COUNT)
      const slices = outlines.map((outline) =>
        clipped(outline, Math.min(...edges) - OVERLAP, Math.max(...edges) + OVERLAP),
      )
      areas.push(...slices.filter(({ length }) => length > 2))
    })
    written += width
  }
  return { penWidth: PEN_WIDTH, parts }
}
