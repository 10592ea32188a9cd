/** Returns the nearest-rank value at `fraction`, from 0 to 1, of the non-empty `values`. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  const sorted = new Float64Array(values).sort();
  return sorted[Math.round((sorted.length - 1) * fraction)];
}

export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5);
}
