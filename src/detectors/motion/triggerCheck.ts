import { getMotionThresholdMps2, type MotionCause, type Vector } from '../../models/motion';
import { MEAN_WINDOW_MS, type Mean } from './meanFilter';
import { getLatestMeans, type MeanHistory } from './meanHistory';
import { classifyMovement, type MovementKind } from './movement';
import { getDistance } from './vectors';

const HOLD_MS = 300;
/** The least time from the first to the last moving mean, so a one-second nudge stays quiet. */
const MIN_MOVEMENT_SPAN_MS = 1200;

/** A kind of movement fires when its means add up to `minTotalMs` within `windowMs`. */
const MOVEMENT_LIMITS: Record<MovementKind, { minTotalMs: number; windowMs: number }> = {
  vertical: { minTotalMs: 1000, windowMs: 2000 },
  // Longer, because a shift of posture looks the same as the first second of a slide.
  anyDirection: { minTotalMs: 1500, windowMs: 3000 },
};

/** Judges the newest mean of `history`. Must be called once for every mean. */
export type TriggerCheck = (
  history: MeanHistory,
  baseline: Vector,
  isInVehicle: boolean,
) => MotionCause | null;

export function createTriggerCheck(): TriggerCheck {
  let holdStartMs: number | null = null;
  const movingMeans: Record<MovementKind, Mean[]> = { vertical: [], anyDirection: [] };

  function checkLifted(mean: Mean, baseline: Vector, isInVehicle: boolean): boolean {
    if (getDistance(mean, baseline) <= getMotionThresholdMps2(isInVehicle)) {
      holdStartMs = null;
      return false;
    }
    holdStartMs ??= mean.timeMs - MEAN_WINDOW_MS;
    // Limiting the hold to continuousMs restarts it after a gap in the samples.
    return Math.min(mean.timeMs - holdStartMs, mean.continuousMs) > HOLD_MS;
  }

  function checkKeptMoving(mean: Mean, kind: MovementKind): boolean {
    const { minTotalMs, windowMs } = MOVEMENT_LIMITS[kind];
    const means = getLatestMeans([...movingMeans[kind], mean], windowMs);
    movingMeans[kind] = means;
    return (
      means.length * MEAN_WINDOW_MS >= minTotalMs &&
      mean.timeMs - means[0].timeMs >= MIN_MOVEMENT_SPAN_MS
    );
  }

  return (history, baseline, isInVehicle) => {
    const mean = history[history.length - 1];
    if (checkLifted(mean, baseline, isInVehicle)) {
      return 'lifted';
    }
    for (const kind of classifyMovement(history, baseline, isInVehicle)) {
      if (checkKeptMoving(mean, kind)) {
        return 'kept_moving';
      }
    }
    return null;
  };
}
