import type { Point } from '../layout/letterRows'
import { isLetter, MAX_WORD_LENGTH } from '../text/words'

const REMEMBERED_PLACES = 16

/** Which text before the caret is the user's own, how it was touched, and where they turned down a change. */
export class Authorship {
  /** The offset from which the text up to the caret came from the user's keys. Only that text is ever corrected. */
  ownFrom = 0
  /** One entry for each of the last UTF-16 units before the caret. */
  private touches: (Point | null)[] = []
  private insisted: { text: string; end: number }[] = []
  /** The last word, if we chose its spelling or could not choose among its fixes, while it stands untouched. */
  guess: { text: string; end: number } | null = null

  /** The caret has gone elsewhere, so the remembered offsets mean nothing. */
  reset(caret: number): void {
    this.disown(caret)
    this.insisted = []
  }

  /** Nothing before this offset is known to be the user's. */
  disown(caret: number): void {
    this.ownFrom = caret
    this.touches = []
    this.guess = null
  }

  /** Follows an edit at the caret, which is now at `caret`. A touch belongs to a single inserted unit. */
  follow(removed: number, inserted: number, caret: number, touch: Point | null = null): void {
    this.ownFrom = Math.min(this.ownFrom, caret - inserted)
    if (this.guess && caret - inserted < this.guess.end) this.guess = null
    this.touches.length = Math.max(0, this.touches.length - removed)
    for (let unit = 0; unit < Math.min(inserted, MAX_WORD_LENGTH); unit++) {
      this.touches.push(inserted === 1 ? touch : null)
    }
    if (this.touches.length > 2 * MAX_WORD_LENGTH) this.touches = this.touches.slice(-MAX_WORD_LENGTH)
  }

  lastTouches(length: number): (Point | null)[] {
    const touches: (Point | null)[] = []
    for (let at = this.touches.length - length; at < this.touches.length; at++) touches.push(this.touches[at] ?? null)
    return touches
  }

  /** The user wants this text, ending at this offset, exactly as it is. */
  insist(text: string, end: number): void {
    this.insisted = [...this.insisted.slice(1 - REMEMBERED_PLACES), { text, end }]
  }

  /** Whether this is an insisted text at its place, or whole words of one. */
  isInsisted(text: string, end: number): boolean {
    return this.insisted.some((place) => {
      const at = place.text.length - (place.end - end) - text.length
      if (at < 0 || !place.text.startsWith(text, at)) return false
      return !isLetter(place.text.charAt(at - 1)) && !isLetter(place.text.charAt(at + text.length))
    })
  }

  /** Ends the insistence on any text that ends at this offset. */
  relent(end: number): void {
    this.insisted = this.insisted.filter((place) => place.end !== end)
  }
}
