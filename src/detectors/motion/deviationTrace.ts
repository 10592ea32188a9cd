import type { Vector } from '../../models/motion';
import { MEAN_WINDOW_MS, type Mean } from './meanFilter';
import { getDistance } from './vectors';

export const TRACE_DURATION_MS = 3000;
const TRACE_LENGTH = TRACE_DURATION_MS / MEAN_WINDOW_MS;

/**
 * Returns one deviation per window, oldest first, rounded to 0.01 m/s². `means` spans at most
 * TRACE_DURATION_MS. A window without samples repeats the previous value, or is 0 if there is none.
 */
export function buildDeviationTrace(means: readonly Mean[], baseline: Vector): number[] {
  const endMs = means[means.length - 1].timeMs;
  const trace = new Array<number>(TRACE_LENGTH).fill(0);
  for (const mean of means) {
    const index = TRACE_LENGTH - 1 - Math.floor((endMs - mean.timeMs) / MEAN_WINDOW_MS);
    trace.fill(Math.round(getDistance(mean, baseline) * 100) / 100, index);
  }
  return trace;
}
