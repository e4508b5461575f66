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
  heading: 22,
  /** For a letter at a place where the finger did not slow down. */
  haste: 4,
  /** For a pause with no letter, by the logarithm of how much the finger slowed. */
  pause: 110,
  /** For a letter that needs no movement: a doubled one, or an apostrophe. */
  silent: 2,
  /** What each key width of the path that is still to be explained is expected to cost. */
  remaining: 6,
  /** The share of the pauses still to come that are expected to have no letter. */
  idlePauses: 0.7,
  /** What a word's cost in context counts for. Arabic's many forms leave its model thinner, so it is trusted less. */
  context: { en: 1, ar: 0.85 },
  /** For an Arabic dialect word in a sentence that has had none, and taken off for one in a sentence that has. */
  register: 11,
}

/** Costs are summed as whole sixteenths, since an interpreter is much quicker with small integers. */
export const GRAIN = 16

/** A squared distance, growing only linearly past a key's width, as wide misses are commoner than a bell curve says. */
export function missOf(squared: number): number {
  return squared < 1 ? squared : 2 * Math.sqrt(squared) - 1
}
