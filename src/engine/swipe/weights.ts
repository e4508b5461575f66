/** Costs are on the dictionary's scale, −10 ln(probability), and distances are in key widths. */
export const SWIPE_WEIGHTS = {
  /** A row is about this many key widths tall. */
  rowHeight: 1.5,
  /** For the squared distance from a key to the point where the finger lands, lifts, or passes it. */
  landing: 45,
  lifting: 27,
  passing: 14,
  /** For each key width travelled: its squared distance from the line between two keys, and its heading against it. */
  straying: 4,
  heading: 15,
  /** For a letter at a place where the finger did not slow down. */
  haste: 10,
  /** For a letter that needs no movement: a doubled one, or an apostrophe. */
  silent: 2,
  /** What each key width of the path that is still to be explained is expected to cost. */
  remaining: 7,
}
