import type { Vector } from '../../models/motion';
import { getLatestMeans, type MeanHistory } from './meanHistory';
import { getDistance, getMagnitude, getMedianVector } from './vectors';

const REFERENCE_WINDOW_MS = 2000;
/** Several times the sensor noise that remains in a mean. */
const NOISE_FLOOR_MPS2 = 0.15;
/** About 3° of tilt, which the sway of someone who sits or stands still rarely exceeds. */
const SWAY_LIMIT_MPS2 = 0.5;
/** The spread that hand tremor adds to the samples of one mean. */
const TREMOR_SPREAD_MPS2 = 0.3;
/** Above the vertical shaking of a train or bus. */
const VEHICLE_VERTICAL_LIMIT_MPS2 = 1.5;

export type MovementKind = 'vertical' | 'anyDirection';

/** Returns the kinds of movement that the newest mean of `history` shows. */
export function classifyMovement(
  history: MeanHistory,
  baseline: Vector,
  isInVehicle: boolean,
): MovementKind[] {
  if (history.length < 2) {
    return [];
  }
  const [previousMean, mean] = history.slice(-2);

  // A phone at rest can be far from the reference: between rapid knocks, or just after a tilt.
  const isAtBaseline = getDistance(mean, baseline) <= NOISE_FLOOR_MPS2;
  const isUnchanged = getDistance(mean, previousMean) <= NOISE_FLOOR_MPS2;
  if (isAtBaseline || isUnchanged) {
    return [];
  }

  // The reference is a median because one large jolt would shift an average for the whole window.
  const reference = getMedianVector(getLatestMeans(history, REFERENCE_WINDOW_MS));
  const distanceMps2 = getDistance(mean, reference);

  // Vibration and knocks spread the samples further than they shift the mean.
  if (mean.spreadMps2 > distanceMps2 + TREMOR_SPREAD_MPS2) {
    return [];
  }

  const kinds: MovementKind[] = [];
  // Tilt leaves the magnitude unchanged, so this test needs no allowance for sway.
  if (
    Math.abs(getMagnitude(mean) - getMagnitude(reference)) >
    (isInVehicle ? VEHICLE_VERTICAL_LIMIT_MPS2 : NOISE_FLOOR_MPS2)
  ) {
    kinds.push('vertical');
  }
  if (!isInVehicle && distanceMps2 > SWAY_LIMIT_MPS2) {
    kinds.push('anyDirection');
  }
  return kinds;
}
