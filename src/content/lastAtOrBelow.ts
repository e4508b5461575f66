/** The position of the last value that is not above `target`, or 0 if all are. */
export function lastAtOrBelow(sorted: ArrayLike<number>, target: number): number {
  let low = 0
  let high = sorted.length - 1
  while (low < high) {
    const middle = (low + high + 1) >> 1
    if (sorted[middle] <= target) low = middle
    else high = middle - 1
  }
  return low
}
