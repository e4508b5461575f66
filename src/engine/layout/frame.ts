/** How the keyboard's height is shared out, in points. */
export interface Frame {
  /** Depends on the screen alone, so that no field, panel or setting makes the chat jump. */
  height: number
  barHeight: number
  /** Zero in landscape, where the slim row's keys join the space row. */
  slimRowHeight: number
  /** The phrases lie beside the suggestions. */
  isLandscape: boolean
}

export const PHRASE_ROW_HEIGHT = 36

const LANDSCAPE_BELOW = 530
const LANDSCAPE_SHARE = 0.55
const LANDSCAPE_MOST = 222
const SMALL_PHONE_BELOW = 640
const TABLET = { width: 600, height: 740 }

function upright(barHeight: number, rowHeight: number, slimRowHeight: number): Frame {
  const height = barHeight + PHRASE_ROW_HEIGHT + 4 * rowHeight + slimRowHeight
  return { height, barHeight, slimRowHeight, isLandscape: false }
}

export function keyboardFrame(width: number, screenHeight: number): Frame {
  if (screenHeight < LANDSCAPE_BELOW) {
    const height = Math.min(LANDSCAPE_MOST, Math.floor(screenHeight * LANDSCAPE_SHARE))
    return { height, barHeight: 38, slimRowHeight: 0, isLandscape: true }
  }
  if (width >= TABLET.width && screenHeight >= TABLET.height) return upright(44, 64, 46)
  return upright(38, screenHeight < SMALL_PHONE_BELOW ? 44 : 51, 36)
}
