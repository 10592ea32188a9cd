import type { LiveReading, LiveReadings } from '../../services/arming/liveReadings';

/** Ten seconds, at ten readings a second. */
const READING_COUNT = 100;

type MovementReading =
  LiveReadings['observeMovement'] extends LiveReading<infer Reading> ? Reading : never;

export interface MovementTrace {
  /** Oldest first, compressed by `compressDeviation`. */
  deviationsMps2: readonly number[];
  thresholdMps2: number;
  isMoving: boolean;
  /** Positive until the movement that fired the trial rule has scrolled out of the trace. */
  remainingHoldCount: number;
}

export function createMovementTrace(thresholdMps2: number): MovementTrace {
  return {
    deviationsMps2: new Array<number>(READING_COUNT).fill(0),
    thresholdMps2,
    isMoving: false,
    remainingHoldCount: 0,
  };
}

export function appendReading(
  { deviationsMps2, remainingHoldCount }: MovementTrace,
  { deviationMps2, thresholdMps2, isMoving, hasTriggered }: MovementReading,
): MovementTrace {
  const restartsHold = hasTriggered || (isMoving && remainingHoldCount > 0);
  return {
    deviationsMps2: [...deviationsMps2.slice(1), compressDeviation(deviationMps2, thresholdMps2)],
    thresholdMps2,
    isMoving,
    remainingHoldCount: restartsHold ? READING_COUNT : Math.max(remainingHoldCount - 1, 0),
  };
}

/** Maps what exceeds `thresholdMps2` to under twice that, so that a lift's peak is not clipped. */
function compressDeviation(deviationMps2: number, thresholdMps2: number): number {
  return deviationMps2 <= thresholdMps2
    ? deviationMps2
    : thresholdMps2 * (2 - thresholdMps2 / deviationMps2);
}
