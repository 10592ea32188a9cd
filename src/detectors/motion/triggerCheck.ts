import type { MotionCause } from '../../models/motion';
import type { MotionLimits } from './limits';
import { MEAN_WINDOW_MS } from './meanFilter';
import { getLatestEntries } from './meanHistory';
import { computeSpreadRatio, isVibration, type Movement, type MovementKind } from './movement';

const HOLD_MS = 300;

/** A jolt under 200 ms overlaps at most three windows. */
const QUICK_MEAN_COUNT = 4;
/** A lift builds up gradually, whereas a jolt is many times the sway or buzz that precedes it. */
const QUICK_MAX_GROWTH_RATIO = 20;
/** The ratio of pulses that fill half of each window. A knock is shorter. */
const QUICK_MAX_SPREAD_RATIO = 1;

/** The least time from the first to the last moving mean, so a one-second nudge stays quiet. */
const SUSTAINED_MIN_SPAN_MS = 1200;
/** Lower than for a quick lift, because the soft taps of typing reach the sustained limits. */
const SUSTAINED_MAX_SPREAD_RATIO = 0.8;
/** A kind of movement fires when its means add up to `minTotalMs` within `windowMs`. */
const SUSTAINED_DURATIONS: Record<MovementKind, { minTotalMs: number; windowMs: number }> = {
  vertical: { minTotalMs: 900, windowMs: 2000 },
  // Longer, because a shift of posture looks the same as the first second of a slide.
  anyDirection: { minTotalMs: 1500, windowMs: 3000 },
};

export interface ClassifiedMovement extends Movement {
  /** By the limits that were in force at `timeMs`. */
  kinds: MovementKind[];
}

/** Judges the newest of `movements`, which holds the last 3 s, oldest first. */
export function findTriggerCause(
  movements: readonly ClassifiedMovement[],
  limits: MotionLimits,
): MotionCause | null {
  const newest = movements[movements.length - 1];
  if (newest.deviationMps2 > limits.deviationMps2) {
    const movementsSinceGap = getLatestEntries(movements, newest.continuousMs);
    if (isDeviationHeld(movementsSinceGap, limits) || isQuickLift(movementsSinceGap, limits)) {
      return 'lifted';
    }
  }
  return newest.kinds.some(kind => isSustained(kind, movements)) ? 'kept_moving' : null;
}

function isDeviationHeld(movements: readonly Movement[], limits: MotionLimits): boolean {
  const endMs = movements[movements.length - 1].timeMs;
  for (const { timeMs, deviationMps2 } of [...movements].reverse()) {
    if (deviationMps2 <= limits.deviationMps2) {
      return false;
    }
    if (endMs - timeMs + MEAN_WINDOW_MS > HOLD_MS) {
      return true;
    }
  }
  return false;
}

function isQuickLift(movements: readonly Movement[], limits: MotionLimits): boolean {
  if (movements.length < QUICK_MEAN_COUNT) {
    return false;
  }
  const latest = movements.slice(-QUICK_MEAN_COUNT);
  const newest = latest[latest.length - 1];
  const isOverLimit =
    newest.distanceMps2 > limits.quickDistanceMps2 ||
    newest.verticalMps2 > limits.quickVerticalMps2;
  const peakDistanceMps2 = Math.max(...latest.map(movement => movement.distanceMps2));
  const isGradual = latest.every(
    ({ changeMps2, distanceMps2 }) =>
      changeMps2 > limits.quickChangeMps2 &&
      distanceMps2 * QUICK_MAX_GROWTH_RATIO > peakDistanceMps2,
  );
  const isSmooth = !isVibration(newest) && computeSpreadRatio(latest) <= QUICK_MAX_SPREAD_RATIO;
  // A 50 Hz sensor aliases a running vibration motor to means that resemble a lift.
  const wasVibrating = latest[0].spreadMps2 > limits.deviationMps2;
  return isOverLimit && isGradual && isSmooth && !wasVibrating;
}

function isSustained(kind: MovementKind, movements: readonly ClassifiedMovement[]): boolean {
  const { minTotalMs, windowMs } = SUSTAINED_DURATIONS[kind];
  const matches = getLatestEntries(movements, windowMs).filter(movement =>
    movement.kinds.includes(kind),
  );
  return (
    matches.length * MEAN_WINDOW_MS >= minTotalMs &&
    matches[matches.length - 1].timeMs - matches[0].timeMs >= SUSTAINED_MIN_SPAN_MS &&
    computeSpreadRatio(matches) <= SUSTAINED_MAX_SPREAD_RATIO
  );
}
