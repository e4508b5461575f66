/** A value and when it was set. Of two copies, the later one wins. */
interface Stamped<Value> {
  at: number
  value: Value
}

/** Named values that are each set, and merged, on their own. A name that was never set has its default. */
export type StampedMap<Values> = { readonly [Name in keyof Values]?: Stamped<Values[Name]> }

type AnyStampedMap = Record<string, Stamped<unknown> | undefined>

/** The time, or just past `previous` if the clock has stepped back: an edit always beats what its author saw. */
export function stampAfter(previous: number, now: number): number {
  return Math.max(Math.floor(now), previous + 1)
}

export function withValues<Values>(map: StampedMap<Values>, values: Partial<Values>, now: number): StampedMap<Values> {
  const next = { ...map } as AnyStampedMap
  for (const [name, value] of Object.entries(values)) {
    if (value !== undefined) next[name] = { at: stampAfter(next[name]?.at ?? 0, now), value }
  }
  return next as StampedMap<Values>
}

export function valuesOf<Values>(map: StampedMap<Values>): Partial<Values> {
  const source = map as AnyStampedMap
  const values: Record<string, unknown> = {}
  for (const name of Object.keys(source)) values[name] = source[name]?.value
  return values as Partial<Values>
}

/** Joins two maps name by name. Returns `ours` itself if `theirs` adds nothing, so that callers can skip work. */
export function mergeMaps<Value>(
  ours: Readonly<Record<string, Value>>,
  theirs: Readonly<Record<string, Value>>,
  beats: (challenger: Value, holder: Value) => boolean,
): Readonly<Record<string, Value>> {
  const won = Object.keys(theirs).filter((name) => ours[name] === undefined || beats(theirs[name], ours[name]))
  if (won.length === 0) return ours
  const merged = { ...ours }
  for (const name of won) merged[name] = theirs[name]
  return merged
}

export function mergeStamped<Values>(ours: StampedMap<Values>, theirs: StampedMap<Values>): StampedMap<Values> {
  type Entries = Record<string, Stamped<unknown>>
  return mergeMaps(ours as Entries, theirs as Entries, isLater) as StampedMap<Values>
}

function isLater(challenger: Stamped<unknown>, holder: Stamped<unknown>): boolean {
  if (challenger.at !== holder.at) return challenger.at > holder.at
  // Any fixed order settles a tie. Longer first lets a whole record beat its trimmed copy.
  const [a, b] = [JSON.stringify(challenger.value), JSON.stringify(holder.value)]
  return a.length === b.length ? a > b : a.length > b.length
}
