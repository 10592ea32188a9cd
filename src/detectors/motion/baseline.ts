import type { Vector } from '../../models/motion';
import { getLatestMeans, type MeanHistory } from './meanHistory';
import { getAverageVector, getDistance } from './vectors';

export const BASELINE_WINDOW_MS = 1000;
/** About 3° of tilt, so a phone worn by someone who sits or stands still is steady. */
const STEADY_TOLERANCE_MPS2 = 0.5;

/** The average of the last second of `history`, which must not be empty. */
export function computeBaseline(history: MeanHistory): Vector {
  return getAverageVector(getLatestMeans(history, BASELINE_WINDOW_MS));
}

/** True when `history` ends with a second that has no gap and no mean far from its average. */
export function isSteady(history: MeanHistory): boolean {
  if (history.length === 0 || history[history.length - 1].continuousMs < BASELINE_WINDOW_MS) {
    return false;
  }
  const average = computeBaseline(history);
  return getLatestMeans(history, BASELINE_WINDOW_MS).every(
    mean => getDistance(mean, average) <= STEADY_TOLERANCE_MPS2,
  );
}
