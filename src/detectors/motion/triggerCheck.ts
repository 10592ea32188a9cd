import { MOTION_THRESHOLD_MPS2, type MotionCause, type Vector } from '../../models/motion';
import { MEAN_WINDOW_MS, type Mean } from './meanFilter';
import { getLatestMeans } from './meanHistory';
import { isMoving } from './movement';
import { getDistance } from './vectors';

const HOLD_MS = 300;
const MOVEMENT_WINDOW_MS = 2000;
const MIN_MOVEMENT_MS = 1000;

/** Judges the newest mean of `lastSecond`. Must be called once for every mean. */
export type TriggerCheck = (lastSecond: readonly Mean[], baseline: Vector) => MotionCause | null;

export function createTriggerCheck(): TriggerCheck {
  let holdStartMs: number | null = null;
  let movingMeans: Mean[] = [];

  function checkLifted(mean: Mean, baseline: Vector): boolean {
    if (getDistance(mean, baseline) <= MOTION_THRESHOLD_MPS2) {
      holdStartMs = null;
      return false;
    }
    holdStartMs ??= mean.timeMs - MEAN_WINDOW_MS;
    return Math.min(mean.timeMs - holdStartMs, mean.continuousMs) > HOLD_MS;
  }

  function checkKeptMoving(mean: Mean, lastSecond: readonly Mean[]): boolean {
    if (!isMoving(lastSecond)) {
      return false;
    }
    movingMeans = getLatestMeans([...movingMeans, mean], MOVEMENT_WINDOW_MS);
    return movingMeans.length * MEAN_WINDOW_MS >= MIN_MOVEMENT_MS;
  }

  return (lastSecond, baseline) => {
    const mean = lastSecond[lastSecond.length - 1];
    if (checkLifted(mean, baseline)) {
      return 'lifted';
    }
    return checkKeptMoving(mean, lastSecond) ? 'kept_moving' : null;
  };
}
