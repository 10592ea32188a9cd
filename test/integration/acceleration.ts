import { ACCELEROMETER_INTERVAL_MS } from '../../src/device/sensors';
import type { Vector } from '../../src/models/motion';
import type { PlatformName } from '../modules/native/nativeFakes';
import { advanceTime } from '../modules/phoneHarness';

export const FLAT_MPS2 = { x: 0, y: 0, z: 9.8 };
export const TILTED_MPS2 = { x: 0, y: 5, z: 8.4 };
const MPS2_PER_NATIVE_UNIT = { android: 1, ios: -9.80665 };

/** Returns a function that emits native accelerometer events of one vector for `durationMs`. */
export function createAccelerationEmitter(
  platform: PlatformName,
  emitEvent: (eventName: string, payload: unknown) => void,
) {
  const scale = 1 / MPS2_PER_NATIVE_UNIT[platform];
  return async ({ x, y, z }: Vector, durationMs: number): Promise<void> => {
    const vector = { x: x * scale, y: y * scale, z: z * scale };
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += ACCELEROMETER_INTERVAL_MS) {
      emitEvent('RNSensorsAccelerometer', { timestamp: performance.now(), ...vector });
      await advanceTime(ACCELEROMETER_INTERVAL_MS);
    }
  };
}
