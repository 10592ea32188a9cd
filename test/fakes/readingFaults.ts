import type { AccelerometerSample } from '../../src/device/sensors';

const TIMESTAMP_JUMP_MS = 3_600_000;

/** A stream with the fault 'slowRate' delivers one of this many readings. */
export const SLOW_RATE_DIVISOR = 50;

/** Setting or clearing 'timestampsAhead' or 'timestampsBehind' is one jump of an hour. */
export const ACCELEROMETER_FAULTS = [
  'none',
  'nan',
  'zeros',
  'frozenTimestamps',
  'timestampsAhead',
  'timestampsBehind',
  'slowRate',
] as const;
export const MICROPHONE_FAULTS = ['none', 'zeros', 'slowRate'] as const;

export type AccelerometerFault = (typeof ACCELEROMETER_FAULTS)[number];
export type MicrophoneFault = (typeof MICROPHONE_FAULTS)[number];

export function corruptSample(
  sample: AccelerometerSample,
  fault: AccelerometerFault,
  previousTimeMs: number,
): AccelerometerSample {
  switch (fault) {
    case 'nan':
      return { ...sample, x: NaN };
    case 'zeros':
      return { ...sample, x: 0, y: 0, z: 0 };
    case 'frozenTimestamps':
      return { ...sample, timeMs: previousTimeMs };
    case 'timestampsAhead':
      return { ...sample, timeMs: sample.timeMs + TIMESTAMP_JUMP_MS };
    case 'timestampsBehind':
      return { ...sample, timeMs: sample.timeMs - TIMESTAMP_JUMP_MS };
    case 'none':
    case 'slowRate':
      return sample;
  }
}
