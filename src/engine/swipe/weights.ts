/** Costs are on the dictionary's scale, −10 ln(probability), and distances are in key widths. */
export const SWIPE_WEIGHTS = {
  /** What a row's height counts for. Rows are taller than this, but fingers also stray more up and down. */
  rowHeight: 1.3,
  /** For the squared distance from a key to the point where the finger lands, lifts, or passes it. */
  landing: 65,
  lifting: 27,
  passing: 20,
  /** For each key width travelled: its squared distance from the line between two keys, and its heading against it. */
  straying: 3,
  heading: 25,
  /** For a letter at a place where the finger did not slow down. */
  haste: 4,
  /** For a pause with no letter, by the logarithm of how much the finger slowed. */
  pause: 80,
  /** For a letter that needs no movement: a doubled one, or an apostrophe. */
  silent: 2,
  /** What each key width of the path that is still to be explained is expected to cost. */
  remaining: 6,
  /** The share of the pauses still to come that are expected to have no letter. */
  idlePauses: 0.7,
}
