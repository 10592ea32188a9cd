import type { AccelerometerSample } from '../../device/sensors';
import { MOTION_THRESHOLD_MPS2, type Vector } from '../../models/motion';
import { createMeanFilter, type Mean } from './meanFilter';
import { getLatestMeans } from './meanHistory';
import { isMoving, REFERENCE_WINDOW_MS } from './movement';
import { getAverageVector, getDistance } from './vectors';

export interface MovementReading {
  /** The distance from the baseline, or from the last second's average when there is none. */
  deviationMps2: number;
  /** True when an armed rule would count this reading towards either trigger. */
  isMoving: boolean;
}

/** Turns raw samples into one reading per mean, for the live trace. */
export function createMovementMeter(
  getBaseline: () => Vector | null,
  onReading: (reading: MovementReading) => void,
): (sample: AccelerometerSample) => void {
  let lastSecond: Mean[] = [];

  return createMeanFilter(mean => {
    lastSecond = getLatestMeans([...lastSecond, mean], REFERENCE_WINDOW_MS);
    const deviationMps2 = getDistance(mean, getBaseline() ?? getAverageVector(lastSecond));
    onReading({
      deviationMps2,
      isMoving: deviationMps2 > MOTION_THRESHOLD_MPS2 || isMoving(lastSecond),
    });
  });
}
