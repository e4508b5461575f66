const LEFT_TO_RIGHT_MARK = '\u200E'
const RANGE_START = /\p{Nd}[\p{Nd}:.]*-/gu

/**
 * Keeps ranges in one piece: after Arabic, or in Arabic digits, 112:1-4 is drawn as 4-112:1. For the screen only,
 * since inserted text carries no invisible marks.
 */
export function withWholeRanges(text: string): string {
  // A hyphen joins the digits 0–9 by itself, but never Arabic ones.
  const hyphen = `${LEFT_TO_RIGHT_MARK}-${LEFT_TO_RIGHT_MARK}`
  return text.replace(
    RANGE_START,
    (start) => LEFT_TO_RIGHT_MARK + (/^\d/.test(start) ? start : start.replace('-', hyphen)),
  )
}
