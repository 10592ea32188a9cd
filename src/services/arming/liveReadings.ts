import { createMovementMeter, type MovementReading } from '../../detectors/motion/movementMeter';
import type { SharedSensor, SharedSensors } from '../../detectors/sensors/sharedSensors';
import { measurePeakDbfs } from '../../detectors/sound/level';
import {
  MICROPHONE_SAMPLE_RATE_HZ,
  type HeadsetReading,
  type PowerReading,
  type ProximityReading,
  type WifiReading,
} from '../../device/sensors';
import type { Unsubscribe } from '../../device/source';
import type { Stores } from '../../stores/stores';

const LEVEL_WINDOW_SAMPLE_COUNT = MICROPHONE_SAMPLE_RATE_HZ / 10;

/** Opens the sensor and calls `listener` with the current reading, then with each new one. */
export type LiveReading<Reading> = (listener: (reading: Reading) => void) => Unsubscribe;

/** What the Detector screens display. */
export interface LiveReadings {
  observeMovement: LiveReading<MovementReading>;
  observeSoundLevelDbfs: LiveReading<number>;
  observeProximity: LiveReading<ProximityReading>;
  observePower: LiveReading<PowerReading>;
  observeHeadset: LiveReading<HeadsetReading>;
  observeWifi: LiveReading<WifiReading>;
}

export function createLiveReadings(sensors: SharedSensors, stores: Stores): LiveReadings {
  return {
    observeMovement: listener =>
      sensors.accelerometer.subscribe(
        createMovementMeter(
          {
            getBaseline: () => stores.detectors.getState().motion.baseline?.acceleration ?? null,
            isInVehicle: () => stores.vehicleMode.getState().isOn,
          },
          listener,
        ),
      ),
    observeSoundLevelDbfs(listener) {
      let peakDbfs = -Infinity;
      let sampleCount = 0;
      return sensors.microphone.subscribe(samples => {
        peakDbfs = Math.max(peakDbfs, measurePeakDbfs(samples));
        sampleCount += samples.length;
        if (sampleCount >= LEVEL_WINDOW_SAMPLE_COUNT) {
          listener(peakDbfs);
          peakDbfs = -Infinity;
          sampleCount = 0;
        }
      });
    },
    observeProximity: listener => observeState(sensors.proximity, listener),
    observePower: listener => observeState(sensors.power, listener),
    observeHeadset: listener => observeState(sensors.headset, listener),
    observeWifi: listener => observeState(sensors.wifi, listener),
  };
}

function observeState<Reading>(
  sensor: SharedSensor<Reading>,
  listener: (reading: Reading) => void,
): Unsubscribe {
  const latestReading = sensor.getLatestReading();
  if (latestReading !== null) {
    listener(latestReading);
  }
  return sensor.subscribe(listener);
}
