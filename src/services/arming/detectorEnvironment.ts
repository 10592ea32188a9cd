import type { DetectorEnvironment } from '../../detectors/detectorDefinition';
import { createSharedSensors } from '../../detectors/sensors/sharedSensors';
import type { Sensors } from '../../device/sensors';
import type { Source } from '../../device/source';
import { updateStore } from '../../stores/stores';
import type { SoundService } from '../outputs/soundService';
import type { ServiceContext } from '../serviceContext';

export function createDetectorEnvironment(
  { device, stores, errorLog }: ServiceContext,
  sound: SoundService,
): DetectorEnvironment {
  const sensors: Sensors = {
    ...device.sensors,
    proximity: tapSource(device.sensors.proximity, ({ isNear }) => {
      if (isNear) {
        updateStore(stores.hints, { hasProximityReadNear: true });
      }
    }),
    wifi: tapSource(device.sensors.wifi, ({ ssid }) => {
      if (ssid) {
        errorLog.addSecret(ssid);
      }
    }),
  };

  return {
    clock: device.clock,
    sensors: createSharedSensors(sensors, {
      clock: device.clock,
      onHealthChange: (id, isHealthy) => stores.unhealthySensors.setState({ [id]: !isHealthy }),
      onError: errorLog.logError,
    }),
    failCounter: stores.failCounter,
    getSettings: stores.settings.getState,
    isInVehicle: () => stores.vehicleMode.getState().isOn,
    isSpeakerAudible: sound.isSpeakerAudible,
  };
}

/** Passes each value to `onValue` too, without keeping `source` open. */
function tapSource<Value>(source: Source<Value>, onValue: (value: Value) => void): Source<Value> {
  return {
    subscribe: listener =>
      source.subscribe(value => {
        onValue(value);
        listener(value);
      }),
  };
}
