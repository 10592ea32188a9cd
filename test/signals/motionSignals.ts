import { ACCELEROMETER_INTERVAL_MS, type AccelerometerSample } from '../../src/device/sensors';
import type { Vector } from '../../src/models/motion';
import { createRandom } from './random';

/** Acceleration in m/s², gravity included, `elapsedMs` after the signal starts. */
export type MotionSignal = (elapsedMs: number) => Vector;

export const GRAVITY_MPS2 = 9.81;
export const REST_VECTOR: Vector = { x: 0, y: 0, z: GRAVITY_MPS2 };

const NOISE_SEED = 1;
const NOISE_AMPLITUDE_MPS2 = 0.03;

const LIFT_DURATION_MS = 500;
const LIFT_TILT_RADIANS = 0.7;
const LIFT_ACCELERATION_MPS2 = 3;
const TREMOR_AMPLITUDE_MPS2 = 0.15;

const STEP_FREQUENCY_HZ = 1.6;

const KNOCK_TIMES_MS = [150, 600, 1050];
const KNOCK_DURATION_MS = 30;
const KNOCK_AMPLITUDE_MPS2 = 4;

const TAP_DURATION_MS = 25;
const PRESS_DURATION_MS = 110;
/** About 3° of tilt, as when a phone rocks on its camera bump. */
const PRESS_TILT_MPS2 = 0.5;

function getSine(frequencyHz: number, elapsedMs: number, phaseRadians = 0): number {
  return Math.sin((2 * Math.PI * frequencyHz * elapsedMs) / 1000 + phaseRadians);
}

/** A phone lying face up, with sensor noise, plus the acceleration from `getOffset`. */
export function createOffsetSignal(
  getOffset: (elapsedMs: number) => Partial<Vector>,
): MotionSignal {
  const random = createRandom(NOISE_SEED);
  const generateNoise = (): number => (2 * random() - 1) * NOISE_AMPLITUDE_MPS2;
  return elapsedMs => {
    const { x = 0, y = 0, z = 0 } = getOffset(elapsedMs);
    return {
      x: x + generateNoise(),
      y: y + generateNoise(),
      z: GRAVITY_MPS2 + z + generateNoise(),
    };
  };
}

/** Flat on a table. */
export function createRestSignal(): MotionSignal {
  return createOffsetSignal(() => ({}));
}

/** Picked up within half a second, then held tilted with hand tremor. */
export function createLiftSignal(): MotionSignal {
  return createOffsetSignal(elapsedMs => {
    const progress = Math.min(elapsedMs / LIFT_DURATION_MS, 1);
    const tiltRadians = LIFT_TILT_RADIANS * Math.sin((Math.PI / 2) * progress);
    const totalMps2 = GRAVITY_MPS2 + LIFT_ACCELERATION_MPS2 * Math.sin(2 * Math.PI * progress);
    return {
      x: TREMOR_AMPLITUDE_MPS2 * (getSine(9, elapsedMs) + getSine(0.7, elapsedMs)),
      y: totalMps2 * Math.sin(tiltRadians),
      z: totalMps2 * Math.cos(tiltRadians) - GRAVITY_MPS2,
    };
  });
}

/** Carried level at a slow walk. The deviation stays under 1.5 m/s². */
export function createSlowCarrySignal(): MotionSignal {
  return createOffsetSignal(elapsedMs => ({
    x: 0.35 * getSine(STEP_FREQUENCY_HZ / 2, elapsedMs),
    y: 0.55 * getSine(STEP_FREQUENCY_HZ, elapsedMs, Math.PI / 2),
    z: 0.95 * getSine(STEP_FREQUENCY_HZ, elapsedMs),
  }));
}

/** Flat on the table of a train that accelerates and brakes in turn, while it shakes. */
export function createRideSignal(): MotionSignal {
  return createOffsetSignal(elapsedMs => ({
    x: 0.3 * getSine(0.9, elapsedMs) + 0.15 * getSine(2.3, elapsedMs),
    y: 1.8 * getSine(1 / 12, elapsedMs),
    z: 0.25 * getSine(1.4, elapsedMs) + 0.15 * getSine(3.7, elapsedMs),
  }));
}

/** Moves back and forth along `axis` twice a second. */
export function createOscillationSignal(axis: keyof Vector, amplitudeMps2: number): MotionSignal {
  return createOffsetSignal(elapsedMs => ({ [axis]: amplitudeMps2 * getSine(2, elapsedMs) }));
}

export interface PulseOptions {
  startTimesMs: number[];
  durationMs: number;
  amplitudeMps2: number;
}

/** Rest, with a rectangular pulse on the z axis at each of `startTimesMs`. */
export function createPulseSignal({
  startTimesMs,
  durationMs,
  amplitudeMps2,
}: PulseOptions): MotionSignal {
  return createOffsetSignal(elapsedMs => {
    const isInPulse = startTimesMs.some(
      startMs => elapsedMs >= startMs && elapsedMs < startMs + durationMs,
    );
    return { z: isInPulse ? amplitudeMps2 : 0 };
  });
}

/** Three knocks on the table within 1.5 s, then rest. */
export function createKnockSignal(): MotionSignal {
  return createPulseSignal({
    startTimesMs: KNOCK_TIMES_MS,
    durationMs: KNOCK_DURATION_MS,
    amplitudeMps2: KNOCK_AMPLITUDE_MPS2,
  });
}

/** Typing on a phone that lies flat. Each key is a tap, a tilt while pressed, and a rebound. */
export function createTypingSignal(keyIntervalMs: number, tapMps2: number): MotionSignal {
  return createOffsetSignal(elapsedMs => {
    const keyIndex = Math.floor(elapsedMs / keyIntervalMs);
    const sinceTapMs = elapsedMs % keyIntervalMs;
    if (sinceTapMs >= PRESS_DURATION_MS) {
      return { z: sinceTapMs < PRESS_DURATION_MS + TAP_DURATION_MS ? -tapMps2 / 2 : 0 };
    }
    const directionRadians = 2 * keyIndex;
    return {
      x: PRESS_TILT_MPS2 * Math.cos(directionRadians),
      y: PRESS_TILT_MPS2 * Math.sin(directionRadians),
      z: sinceTapMs < TAP_DURATION_MS ? tapMps2 : 0,
    };
  });
}

/** An incoming call: the vibration motor is on for one second in every two. */
export function createBuzzSignal(frequencyHz = 173, amplitudeMps2 = 4): MotionSignal {
  return createOffsetSignal(elapsedMs => {
    const envelopeMps2 = elapsedMs % 2000 < 1000 ? amplitudeMps2 : 0;
    return {
      x: envelopeMps2 * getSine(frequencyHz, elapsedMs),
      y: envelopeMps2 * getSine(frequencyHz, elapsedMs, Math.PI / 2),
    };
  });
}

export interface SamplingOptions {
  durationMs: number;
  /** The timestamp of the first sample. */
  startMs?: number;
  intervalMs?: number;
}

export function sampleSignal(
  signal: MotionSignal,
  { durationMs, startMs = 0, intervalMs = ACCELEROMETER_INTERVAL_MS }: SamplingOptions,
): AccelerometerSample[] {
  return Array.from({ length: Math.ceil(durationMs / intervalMs) }, (_, index) => ({
    timeMs: startMs + index * intervalMs,
    ...signal(index * intervalMs),
  }));
}
