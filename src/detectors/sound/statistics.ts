/** Returns the upper median of the non-empty `values`. */
export function getMedian(values: ArrayLike<number>): number {
  const sorted = new Float64Array(values).sort();
  return sorted[Math.floor(sorted.length / 2)];
}
