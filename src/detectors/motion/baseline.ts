import { getMotionThresholdMps2, type Vector } from '../../models/motion';
import { TREMOR_SPREAD_MPS2 } from './meanFilter';
import { getLatestEntries, type MeanHistory } from './meanHistory';
import { getAverageVector, getDistance } from './vectors';

export const BASELINE_WINDOW_MS = 1000;
/**
 * The tolerance of a steady second, relative to the deviation limit. By default it is about 3° of
 * tilt, so a phone worn by someone who sits or stands still is steady.
 */
const STEADY_TOLERANCE_RATIO = 1 / 3;

/**
 * Averages the last second of `history`, which must not be empty. Means whose spread shows the
 * vibration motor or a knock are excluded.
 */
export function computeBaseline(history: MeanHistory): Vector {
  const means = getLatestEntries(history, BASELINE_WINDOW_MS);
  const maxSpreadMps2 = Math.min(...means.map(mean => mean.spreadMps2)) + TREMOR_SPREAD_MPS2;
  return getAverageVector(means.filter(mean => mean.spreadMps2 <= maxSpreadMps2));
}

/** True when `history` ends with a second that has no gap and no mean far from its baseline. */
export function isSteady(history: MeanHistory, isInVehicle: boolean): boolean {
  if (history.length === 0 || history[history.length - 1].continuousMs < BASELINE_WINDOW_MS) {
    return false;
  }
  const baseline = computeBaseline(history);
  const toleranceMps2 = STEADY_TOLERANCE_RATIO * getMotionThresholdMps2(isInVehicle);
  return getLatestEntries(history, BASELINE_WINDOW_MS).every(
    mean => getDistance(mean, baseline) <= toleranceMps2,
  );
}
