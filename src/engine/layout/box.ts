/** A place on the key area, in points from its top left. */
export interface Position {
  x: number
  y: number
}

export interface Box {
  left: number
  top: number
  width: number
  height: number
}

export function centreOf({ left, top, width, height }: Box): Position {
  return { x: left + width / 2, y: top + height / 2 }
}

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value))
}

/** Zero inside the box. */
export function distanceToBox({ left, top, width, height }: Box, { x, y }: Position): number {
  return Math.hypot(x - clamp(x, left, left + width), y - clamp(y, top, top + height))
}

/** The item whose box holds the position or, failing that, lies nearest to it. */
export function nearestBox<Item>(items: readonly Item[], boxOf: (item: Item) => Box, position: Position): Item {
  let nearest = items[0]
  let least = Infinity
  for (const item of items) {
    const distance = distanceToBox(boxOf(item), position)
    if (distance < least) [nearest, least] = [item, distance]
  }
  return nearest
}
