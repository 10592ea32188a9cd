import type { Vector } from '../../models/motion';
import type { MotionLimits } from './limits';
import { TREMOR_SPREAD_MPS2, type Mean } from './meanFilter';
import { getLatestEntries, type MeanHistory } from './meanHistory';
import { getDistance, getMagnitude, getMedianVector } from './vectors';

const REFERENCE_WINDOW_MS = 2000;
/** Several times the sensor noise that remains in a mean. */
const NOISE_FLOOR_MPS2 = 0.15;

/** The measures of one mean. The reference is the per-axis median of the last 2 s. */
export interface Movement extends Omit<Mean, keyof Vector> {
  /** The distance from the baseline. */
  deviationMps2: number;
  /** The distance from the reference. */
  distanceMps2: number;
  /** The difference in magnitude from the reference. */
  verticalMps2: number;
  /** The least of the distances from the baseline, the reference and the previous mean. */
  changeMps2: number;
}

export type MovementKind = 'vertical' | 'anyDirection';

/** Measures the newest mean of `history`, which must not be empty. */
export function measureMovement(history: MeanHistory, baseline: Vector): Movement {
  const mean = history[history.length - 1];
  const previousMean = history[Math.max(history.length - 2, 0)];
  // The reference is a median because one large jolt would shift an average for the whole window.
  const reference = getMedianVector(getLatestEntries(history, REFERENCE_WINDOW_MS));
  const deviationMps2 = getDistance(mean, baseline);
  const distanceMps2 = getDistance(mean, reference);
  return {
    timeMs: mean.timeMs,
    continuousMs: mean.continuousMs,
    spreadMps2: mean.spreadMps2,
    deviationMps2,
    distanceMps2,
    verticalMps2: Math.abs(getMagnitude(mean) - getMagnitude(reference)),
    // A phone at rest can be far from the reference: between rapid knocks, or just after a tilt.
    changeMps2: Math.min(deviationMps2, distanceMps2, getDistance(mean, previousMean)),
  };
}

/** Returns the kinds of sustained movement that `movement` counts towards. */
export function classifyMovement(movement: Movement, limits: MotionLimits): MovementKind[] {
  if (movement.changeMps2 <= NOISE_FLOOR_MPS2 || isVibration(movement)) {
    return [];
  }
  const kinds: MovementKind[] = [];
  if (movement.verticalMps2 > limits.sustainedVerticalMps2) {
    kinds.push('vertical');
  }
  if (movement.distanceMps2 > limits.sustainedDistanceMps2) {
    kinds.push('anyDirection');
  }
  return kinds;
}

/** Vibration and knocks spread the samples further than they shift the mean. */
export function isVibration({ spreadMps2, distanceMps2 }: Movement): boolean {
  return spreadMps2 > distanceMps2 + TREMOR_SPREAD_MPS2;
}

/** The total spread over the total distance. The shorter the pulses in a signal, the higher it is. */
export function computeSpreadRatio(movements: readonly Movement[]): number {
  const spreadSumMps2 = movements.reduce((sum, movement) => sum + movement.spreadMps2, 0);
  const distanceSumMps2 = movements.reduce((sum, movement) => sum + movement.distanceMps2, 0);
  return spreadSumMps2 / distanceSumMps2;
}
