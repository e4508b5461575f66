import { type Box, centreOf, clamp, nearestBox, type Position } from './box'
import type { KeyLayout, PlacedKey } from './geometry'

/** The alternatives of a long press, laid out. `cells` are in the order of the key's list. */
export interface AlternativesMenu {
  box: Box
  cells: readonly { text: string; box: Box }[]
}

const EDGE = 2
const PADDING = 4
/** A keyboard this wide has room for any menu in one row, and in landscape it has no room for two. */
const ONE_ROW_FROM = 560
const MOST_COLUMNS = 6

/** A box of this size just above a key, moved as far as it must be to stay inside the keyboard. */
function above(layout: KeyLayout, face: Box, left: number, width: number, height: number): Box {
  return {
    left: clamp(left, EDGE, layout.size.width - EDGE - width),
    top: Math.max(EDGE - layout.size.headroom, face.top - height - PADDING),
    width,
    height,
  }
}

/** Where the enlarged copy of a pressed key goes, clear of the finger. */
export function previewBox(layout: KeyLayout, { face }: PlacedKey): Box {
  const width = face.width + 14
  return above(layout, face, centreOf(face).x - width / 2, width, Math.min(layout.rowHeight, 56))
}

/** The first alternative lies over the key, and the others spread out from it. */
export function alternativesMenu(layout: KeyLayout, { face }: PlacedKey, texts: readonly string[]): AlternativesMenu {
  const rows = layout.size.width >= ONE_ROW_FROM ? 1 : Math.ceil(texts.length / MOST_COLUMNS)
  const columns = Math.ceil(texts.length / rows)
  const width = texts.some((text) => text.length > 2) ? 56 : clamp(layout.keyWidth, 38, 52)
  // Lower cells keep a menu of the top row clear of the finger.
  const room = (face.top + layout.size.headroom - EDGE - 3 * PADDING) / rows
  const height = clamp(Math.floor(Math.min(room, rows > 1 ? 48 : layout.rowHeight - 7)), 36, 52)
  const { x } = centreOf(face)
  const left = x - (Math.floor((columns - 1) / 2) + 0.5) * width - PADDING
  const box = above(layout, face, left, columns * width + 2 * PADDING, rows * height + 2 * PADDING)

  const offCentre = (cellLeft: number) => Math.round(Math.abs(cellLeft + width / 2 - x))
  const lefts = Array.from({ length: columns }, (_, column) => box.left + PADDING + column * width).sort(
    (a, b) => offCentre(a) - offCentre(b) || b - a,
  )
  const cells = texts.map((text, index) => {
    const top = box.top + PADDING + (rows - 1 - Math.floor(index / columns)) * height
    return { text, box: { left: lefts[index % columns], top, width, height } }
  })
  return { box, cells }
}

export function alternativeAt(menu: AlternativesMenu, position: Position): string {
  return nearestBox(menu.cells, (cell) => cell.box, position).text
}
