import type { AccelerometerSample } from '../../device/sensors';
import { MOTION_THRESHOLD_MPS2, type Vector } from '../../models/motion';
import { computeBaseline } from './baseline';
import { createMeanFilter } from './meanFilter';
import { appendMean, type MeanHistory } from './meanHistory';
import { classifyMovement } from './movement';
import { getDistance } from './vectors';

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
  let history: MeanHistory = [];

  return createMeanFilter(mean => {
    history = appendMean(history, mean);
    const baseline = getBaseline() ?? computeBaseline(history);
    const deviationMps2 = getDistance(mean, baseline);
    onReading({
      deviationMps2,
      isMoving:
        deviationMps2 > MOTION_THRESHOLD_MPS2 || classifyMovement(history, baseline).length > 0,
    });
  });
}
