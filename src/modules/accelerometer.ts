import { Platform } from 'react-native';
import sensors, { SensorTypes, setUpdateIntervalForType } from 'react-native-sensors';
import { ACCELEROMETER_INTERVAL_MS, type AccelerometerSample } from '../device/sensors';
import type { Source } from '../device/source';
import { ignoreError } from '../utils/promises';

const STANDARD_GRAVITY_MPS2 = 9.80665;

// Android reports m/s². iOS reports g, with the opposite sign.
const MPS2_PER_NATIVE_UNIT = Platform.OS === 'ios' ? -STANDARD_GRAVITY_MPS2 : 1;

export const accelerometer: Source<AccelerometerSample> = {
  subscribe(listener) {
    // Android fixes the hardware rate when the sensor starts, so the interval is set first.
    setUpdateIntervalForType(SensorTypes.accelerometer, ACCELEROMETER_INTERVAL_MS);
    const subscription = sensors.accelerometer.subscribe({
      next: ({ timestamp, x, y, z }) =>
        listener({
          // The library is patched to report the sensor event's monotonic time.
          timeMs: timestamp,
          x: x * MPS2_PER_NATIVE_UNIT,
          y: y * MPS2_PER_NATIVE_UNIT,
          z: z * MPS2_PER_NATIVE_UNIT,
        }),
      // A missing sensor is a stream error. The subscriber sees it as a stall.
      error: ignoreError,
    });
    return () => subscription.unsubscribe();
  },
};
