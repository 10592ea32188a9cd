import type { Mean } from './meanFilter';

export const HISTORY_DURATION_MS = 3000;

/** The means of the last HISTORY_DURATION_MS, oldest first. */
export type MeanHistory = readonly Mean[];

interface Timestamped {
  timeMs: number;
}

export function appendToHistory<Entry extends Timestamped>(
  history: readonly Entry[],
  entry: Entry,
): Entry[] {
  return getLatestEntries([...history, entry], HISTORY_DURATION_MS);
}

/** Returns the entries of the last `durationMs`. `entries` must be in time order and not empty. */
export function getLatestEntries<Entry extends Timestamped>(
  entries: readonly Entry[],
  durationMs: number,
): Entry[] {
  const endMs = entries[entries.length - 1].timeMs;
  return entries.slice(entries.findIndex(entry => endMs - entry.timeMs < durationMs));
}
