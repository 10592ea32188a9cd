import {
  createMovementMeter,
  type MovementReading,
} from '../../../src/detectors/motion/movementMeter';
import { MOTION_THRESHOLD_MPS2, type Vector } from '../../../src/models/motion';
import {
  createKnockSignal,
  createRestSignal,
  createSlowCarrySignal,
  REST_VECTOR,
  sampleSignal,
  type MotionSignal,
} from '../../signals/motionSignals';
import { createSteadySignal } from './ruleHarness';

/** Returns the readings of the first 3 s of `signal`. */
function collectReadings(signal: MotionSignal, baseline: Vector | null): MovementReading[] {
  const readings: MovementReading[] = [];
  const pushSample = createMovementMeter(
    { getBaseline: () => baseline, isInVehicle: () => false },
    reading => readings.push(reading),
  );
  sampleSignal(signal, { durationMs: 3010 }).forEach(pushSample);
  return readings;
}

describe('createMovementMeter', () => {
  test('gives ten readings a second', () => {
    expect(collectReadings(createRestSignal(), null)).toHaveLength(30);
  });

  test('measures from the baseline when there is one', () => {
    const readings = collectReadings(createSteadySignal({ x: 3, y: 4 }), REST_VECTOR);
    expect(readings[29]).toMatchObject({ deviationMps2: expect.closeTo(5, 1), isMoving: true });
  });

  test("measures from the last second's average when there is no baseline", () => {
    const readings = collectReadings(createSteadySignal({ x: 3, y: 4 }), null);
    expect(readings[29]).toMatchObject({ deviationMps2: expect.closeTo(0, 1), isMoving: false });
  });

  test('reports a slow carry under the threshold as moving', () => {
    const readings = collectReadings(createSlowCarrySignal(), REST_VECTOR).filter(
      reading => reading.isMoving && reading.deviationMps2 < MOTION_THRESHOLD_MPS2,
    );
    expect(readings.length).toBeGreaterThan(20);
  });

  test('shows knocks in the deviation without reporting movement', () => {
    const readings = collectReadings(createKnockSignal(), REST_VECTOR);
    const peaks = readings.filter(reading => reading.deviationMps2 > 1);
    expect(peaks.map(reading => reading.isMoving)).toEqual([false, false, false]);
  });
});
