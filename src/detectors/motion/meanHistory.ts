import type { Mean } from './meanFilter';

export const HISTORY_DURATION_MS = 3000;

/** The means of the last HISTORY_DURATION_MS, oldest first. */
export type MeanHistory = readonly Mean[];

export function appendMean(history: MeanHistory, mean: Mean): MeanHistory {
  return getLatestMeans([...history, mean], HISTORY_DURATION_MS);
}

/** Returns the means of the `durationMs` that end with the newest of `means`. */
export function getLatestMeans(means: readonly Mean[], durationMs: number): Mean[] {
  return means.filter(mean => means[means.length - 1].timeMs - mean.timeMs < durationMs);
}
