import type { Vector } from '../../models/motion';
import { MEAN_WINDOW_MS } from './meanFilter';
import { HISTORY_DURATION_MS, type MeanHistory } from './meanHistory';
import { getDistance } from './vectors';

const TRACE_LENGTH = HISTORY_DURATION_MS / MEAN_WINDOW_MS;

/**
 * Returns one deviation per window, oldest first, rounded to 0.01 m/s². A window without samples
 * repeats the previous value, or is 0 if there is none.
 */
export function buildDeviationTrace(history: MeanHistory, baseline: Vector): number[] {
  const endMs = history[history.length - 1].timeMs;
  const trace = new Array<number>(TRACE_LENGTH).fill(0);
  for (const mean of history) {
    const index = TRACE_LENGTH - 1 - Math.floor((endMs - mean.timeMs) / MEAN_WINDOW_MS);
    trace.fill(Math.round(getDistance(mean, baseline) * 100) / 100, index);
  }
  return trace;
}
