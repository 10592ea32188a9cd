import {
  createMovementMeter,
  type MovementReading,
} from '../../../src/detectors/motion/movementMeter';
import { MOTION_THRESHOLD_MPS2, type Vector } from '../../../src/models/motion';
import {
  createKnockSignal,
  createLiftSignal,
  createRestSignal,
  createSlowCarrySignal,
  REST_VECTOR,
  sampleSignal,
  type MotionSignal,
} from '../../signals/motionSignals';
import { createSteadySignal } from './ruleHarness';

/** Plays each of `signals` for 3 s, which is 30 readings. */
function collectReadings(
  signals: MotionSignal[],
  baseline: Vector | null,
  isInVehicle = false,
): MovementReading[] {
  const readings: MovementReading[] = [];
  const pushSample = createMovementMeter(
    { getBaseline: () => baseline, isInVehicle: () => isInVehicle },
    reading => readings.push(reading),
  );
  signals
    .flatMap((signal, index) => sampleSignal(signal, { startMs: index * 3000, durationMs: 3000 }))
    .forEach(pushSample);
  // A window is completed by the sample that follows it.
  pushSample({ timeMs: signals.length * 3000, ...REST_VECTOR });
  return readings;
}

function countTriggers(readings: MovementReading[]): number {
  return readings.filter(reading => reading.hasTriggered).length;
}

describe('createMovementMeter', () => {
  test('gives ten readings a second', () => {
    expect(collectReadings([createRestSignal()], null)).toHaveLength(30);
  });

  test('measures from the baseline when there is one', () => {
    const readings = collectReadings([createSteadySignal({ x: 3, y: 4 })], REST_VECTOR);
    expect(readings[29]).toMatchObject({ deviationMps2: expect.closeTo(5, 1), isMoving: true });
  });

  test("measures from the last second's average until there is a baseline", () => {
    const readings = collectReadings([createSteadySignal({ x: 3, y: 4 })], null);
    expect(readings[5]).toMatchObject({ deviationMps2: expect.closeTo(0, 1), isMoving: false });
  });

  test('reports a slow carry under the threshold as moving', () => {
    const readings = collectReadings([createSlowCarrySignal()], REST_VECTOR).filter(
      reading => reading.isMoving && reading.deviationMps2 < MOTION_THRESHOLD_MPS2,
    );
    expect(readings.length).toBeGreaterThan(20);
  });

  test('shows knocks in the deviation without reporting movement', () => {
    const readings = collectReadings([createKnockSignal()], REST_VECTOR);
    const peaks = readings.filter(reading => reading.deviationMps2 > 1);
    expect(peaks.map(reading => reading.isMoving)).toEqual([false, false, false]);
  });

  test.each([
    [false, { thresholdMps2: 1.5, isMoving: true }],
    [true, { thresholdMps2: 4, isMoving: false }],
  ])('uses the limit in force when isInVehicle is %s', (isInVehicle, expectedReading) => {
    const readings = collectReadings([createSteadySignal({ x: 3 })], REST_VECTOR, isInVehicle);
    expect(readings[29]).toMatchObject(expectedReading);
  });
});

describe('the trial rule', () => {
  test('reports a trigger on the reading at which the rule fires', () => {
    const readings = collectReadings([createRestSignal(), createSteadySignal({ x: 3 })], null);
    expect(readings.findIndex(reading => reading.hasTriggered)).toBe(33);
  });

  test('measures the deviation from its own baseline', () => {
    const readings = collectReadings([createRestSignal(), createSteadySignal({ x: 3 })], null);
    expect(readings[40].deviationMps2).toBeCloseTo(3, 1);
  });

  test('fires once on a carry that continues', () => {
    const signals = [createRestSignal(), createSlowCarrySignal(), createSlowCarrySignal()];
    expect(countTriggers(collectReadings(signals, null))).toBe(1);
  });

  test('fires again after the phone has been still', () => {
    const signals = [
      createRestSignal(),
      createSlowCarrySignal(),
      createRestSignal(),
      createLiftSignal(),
    ];
    expect(countTriggers(collectReadings(signals, null))).toBe(2);
  });

  test('stays quiet on knocks', () => {
    expect(countTriggers(collectReadings([createRestSignal(), createKnockSignal()], null))).toBe(0);
  });

  test('uses the vehicle limits', () => {
    const signals = [createRestSignal(), createSteadySignal({ x: 3 })];
    expect(countTriggers(collectReadings(signals, null, true))).toBe(0);
  });

  test('reports no trigger while the detector has a baseline', () => {
    const signals = [createRestSignal(), createLiftSignal()];
    expect(countTriggers(collectReadings(signals, REST_VECTOR))).toBe(0);
  });
});
