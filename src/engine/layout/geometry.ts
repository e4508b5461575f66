import { type Box, centreOf, clamp, nearestBox, type Position } from './box'
import type { Key, LayoutChoice, Slot } from './keys'
import { letterKeys, type Point } from './letterRows'
import { mainRows, slimRow } from './rows'

export interface KeyAreaSize {
  width: number
  height: number
  /** The part of `height` that the slim row takes; zero for none. */
  slimRowHeight: number
  /** How far above the keys something may be drawn before it would pass the keyboard's top edge. */
  headroom: number
}

export interface PlacedKey {
  key: Key
  /** What is drawn. */
  face: Box
  /** What answers to a finger: the face and the gaps around it. */
  cell: Box
  /** For a letter: its centre in letter-row coordinates, and how many points one of their units is across. */
  letter?: { centre: Point; unit: number }
}

export interface KeyLayout {
  choice: LayoutChoice
  size: KeyAreaSize
  keys: readonly PlacedKey[]
  /** The size of a top-row key with its gaps: the yardstick for gestures. */
  keyWidth: number
  rowHeight: number
}

interface RowSpace {
  cell: Box
  gap: number
  faceTop: number
  faceHeight: number
}

const span = (slot: Slot | number) =>
  typeof slot === 'number' ? slot : (slot.before ?? 0) + slot.width + (slot.after ?? 0)

function placeRow(row: readonly (Slot | number)[], { cell, gap, faceTop, faceHeight }: RowSpace): PlacedKey[] {
  const unit = cell.width / row.reduce<number>((sum, slot) => sum + span(slot), 0)
  let right = 0
  return row.flatMap((slot) => {
    const left = right
    right += span(slot) * unit
    if (typeof slot === 'number') return []
    const faceLeft = left + (slot.before ?? 0) * unit + gap / 2
    const face = { left: faceLeft, top: faceTop, width: slot.width * unit - gap, height: faceHeight }
    return [{ key: slot.key, face, cell: { ...cell, left, width: right - left } }]
  })
}

export function layOutKeys(choice: LayoutChoice, size: KeyAreaSize): KeyLayout {
  const { width, height, slimRowHeight } = size
  const rows = mainRows(choice, slimRowHeight > 0)
  const rowHeight = (height - slimRowHeight) / rows.length
  const keyWidth = width / Math.max(10, rows[0].length)
  const rowGap = clamp(Math.round(rowHeight * 0.18), 5, 10)
  // Arabic has eleven keys in a row and wide letters, so on a phone its keys stand closer.
  const gap = keyWidth < 37 && rows[0].length > 10 ? 4 : clamp(Math.round(keyWidth * 0.15), 5, 8)
  const centres = letterKeys(choice.lang, choice.rowStyle)

  const keys = rows.flatMap((row, index) => {
    const cell = { left: 0, top: index * rowHeight, width, height: rowHeight }
    return placeRow(row, { cell, gap, faceTop: cell.top + Math.ceil(rowGap / 2), faceHeight: rowHeight - rowGap })
  })
  for (const placed of keys) {
    const centre = centres.find(({ letter }) => letter === placed.key.id)
    if (centre) placed.letter = { centre, unit: placed.face.width + gap }
  }
  if (slimRowHeight > 0) {
    const cell = { left: 0, top: height - slimRowHeight, width, height: slimRowHeight }
    keys.push(...placeRow(slimRow(choice), { cell, gap, faceTop: cell.top + 3, faceHeight: slimRowHeight - 6 }))
  }
  return { choice, size, keys, keyWidth, rowHeight }
}

/** There are no dead gaps: every position, even one outside the area, belongs to a key. */
export function keyAt(layout: KeyLayout, position: Position): PlacedKey {
  return nearestBox(layout.keys, (placed) => placed.cell, position)
}

/**
 * A position on the letters page in the coordinates of `letterRows`. It is measured from the nearest letter,
 * because a row that shares its width with backspace has narrower keys than those coordinates assume.
 */
export function toLetterPoint(layout: KeyLayout, position: Position): Point {
  const { face, letter } = nearestBox(
    layout.keys.filter((placed) => placed.letter),
    (placed) => placed.cell,
    position,
  )
  if (!letter) throw new Error('This page has no letters.')
  return { x: letter.centre.x + (position.x - centreOf(face).x) / letter.unit, y: position.y / layout.rowHeight }
}
