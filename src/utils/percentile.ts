/** Interpolates linearly between the closest ranks. Returns NaN when `values` is empty. */
export function getPercentile(values: ArrayLike<number>, percent: number): number {
  const sorted = new Float64Array(values).sort();
  const rank = ((sorted.length - 1) * percent) / 100;
  const lower = sorted[Math.floor(rank)];
  const upper = sorted[Math.ceil(rank)];
  return lower + (upper - lower) * (rank - Math.floor(rank));
}
