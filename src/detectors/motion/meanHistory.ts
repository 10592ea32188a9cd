import type { Mean } from './meanFilter';

/** Returns the means of the `durationMs` that end with the newest of `means`. */
export function getLatestMeans(means: readonly Mean[], durationMs: number): Mean[] {
  return means.filter(mean => means[means.length - 1].timeMs - mean.timeMs < durationMs);
}
