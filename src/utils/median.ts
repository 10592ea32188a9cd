/** `values` must not be empty. */
export function getMedian(values: ArrayLike<number>): number {
  const sorted = new Float64Array(values).sort();
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
}
