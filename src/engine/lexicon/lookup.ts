/** The first place in `start` to `end` of a sorted list whose value is `value` or more. */
export function lowerBound<T>(sorted: ArrayLike<T>, value: T, start = 0, end = sorted.length): number {
  while (start < end) {
    const middle = (start + end) >> 1
    if (sorted[middle] < value) start = middle + 1
    else end = middle
  }
  return start
}

/** 32-bit FNV-1a. Packed files and saved data hold its results, so it must never change. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5 | 0
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193)
  return hash
}
