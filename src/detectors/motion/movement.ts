import type { Mean } from './meanFilter';
import { getAverageVector, getDistance, getMedianVector } from './vectors';

/** The length of a baseline, and of the recent history that movement is measured against. */
export const REFERENCE_WINDOW_MS = 1000;
const MOVEMENT_THRESHOLD_MPS2 = 0.5;

export function isSteady(lastSecond: readonly Mean[]): boolean {
  if (!lastSecond.some(mean => mean.continuousMs >= REFERENCE_WINDOW_MS)) {
    return false;
  }
  const average = getAverageVector(lastSecond);
  return lastSecond.every(mean => getDistance(mean, average) <= MOVEMENT_THRESHOLD_MPS2);
}

export function isMoving(lastSecond: readonly Mean[]): boolean {
  const mean = lastSecond[lastSecond.length - 1];
  const distanceMps2 = getDistance(mean, getMedianVector(lastSecond));
  return distanceMps2 > MOVEMENT_THRESHOLD_MPS2 && distanceMps2 > mean.spreadMps2;
}
