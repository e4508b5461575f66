/** A strip takes only the room of the bar and the phrases, so that the keys stay put when it opens and closes. */
export interface StripProps {
  /** `tall` is that of both rows, `low` that of a bar without phrases, and `line` the one row of landscape. */
  shape: 'tall' | 'low' | 'line'
  onClose(): void
}
