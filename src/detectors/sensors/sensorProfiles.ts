import {
  MICROPHONE_SAMPLE_RATE_HZ,
  type AccelerometerSample,
  type Sensors,
} from '../../device/sensors';
import type { Source } from '../../device/source';
import { MAX_SAMPLE_INTERVAL_MS } from '../motion/meanFilter';

/** The motion rule needs this much without a gap to take a baseline. */
const MIN_CONTINUOUS_MOTION_MS = 1000;
/** Just above 32 g, the widest range of a phone's accelerometer. */
const MAX_ACCELERATION_MPS2 = 320;
/** The shortest whistle. */
const MIN_AUDIO_SAMPLE_COUNT = MICROPHONE_SAMPLE_RATE_HZ / 2;

export type SensorId = keyof Sensors;

export type Readings = {
  [Id in SensorId]: Sensors[Id] extends Source<infer Reading> ? Reading : never;
};

/** Returns true each time the readings since its last true result were enough for a rule to judge. */
type HealthProbe<Reading> = (reading: Reading) => boolean;

/** What a working sensor emits. */
export interface SensorProfile<Reading> {
  /** 'onChange' reports once on opening. 'events' may never report. */
  mode: 'stream' | 'polled' | 'onChange' | 'events';
  /** A reading that fails is dropped. */
  isValid?(reading: Reading): boolean;
  /** By default, every valid reading shows that the sensor is healthy. */
  createHealthProbe?(): HealthProbe<Reading>;
}

export const SENSOR_PROFILES: { [Id in SensorId]: SensorProfile<Readings[Id]> } = {
  accelerometer: {
    mode: 'stream',
    isValid: isValidAcceleration,
    createHealthProbe: createAccelerometerProbe,
  },
  microphone: { mode: 'stream', createHealthProbe: createMicrophoneProbe },
  proximity: { mode: 'onChange' },
  power: {
    mode: 'polled',
    isValid: ({ levelPercent }) => levelPercent >= 0 && levelPercent <= 100,
  },
  headset: { mode: 'polled' },
  wifi: { mode: 'polled' },
  unlockAttempts: { mode: 'events' },
};

/** Even in free fall, noise keeps a real sample from being exactly zero. */
function isValidAcceleration({ timeMs, x, y, z }: AccelerometerSample): boolean {
  const peakMps2 = Math.max(Math.abs(x), Math.abs(y), Math.abs(z));
  return Number.isFinite(timeMs) && peakMps2 > 0 && peakMps2 <= MAX_ACCELERATION_MPS2;
}

function createAccelerometerProbe(): HealthProbe<AccelerometerSample> {
  let previousTimeMs = -Infinity;
  let continuousMs = 0;
  return ({ timeMs }) => {
    const intervalMs = timeMs - previousTimeMs;
    const isGap = intervalMs < 0 || intervalMs > MAX_SAMPLE_INTERVAL_MS;
    previousTimeMs = timeMs;
    continuousMs = isGap ? 0 : continuousMs + intervalMs;
    if (continuousMs < MIN_CONTINUOUS_MOTION_MS) {
      return false;
    }
    continuousMs = 0;
    return true;
  };
}

/** The system mutes a microphone by delivering zeros. */
function createMicrophoneProbe(): HealthProbe<Int16Array> {
  let sampleCount = 0;
  return samples => {
    sampleCount += samples.some(sample => sample !== 0) ? samples.length : 0;
    if (sampleCount < MIN_AUDIO_SAMPLE_COUNT) {
      return false;
    }
    sampleCount = 0;
    return true;
  };
}
