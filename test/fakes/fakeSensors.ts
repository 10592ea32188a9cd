import {
  POLL_INTERVAL_MS,
  type PowerReading,
  type Sensors,
  type WifiReading,
} from '../../src/device/sensors';
import type { Source, Unsubscribe } from '../../src/device/source';
import { startInterval } from '../../src/utils/timers';
import type { FakeProcess } from './fakeProcess';
import { createFakeAccelerometer, createFakeMicrophone } from './fakeStreamSensors';
import type { PhoneState } from './phoneState';
import { canReadProximity } from './platformRules';
import { createSensorSource } from './sensorSource';

function readPower(state: PhoneState): PowerReading {
  const { platform, isChargerPluggedIn: isPluggedIn, isBatteryReportedFull: isFull } = state;
  return {
    isPluggedIn,
    isFull,
    isChargingPaused: platform === 'android' && isPluggedIn && !isFull && state.isChargingPaused,
    levelPercent: state.batteryPercent,
  };
}

/** The SSID needs the location permission, which applies only while the app is in use. */
function readWifi({ isWifiConnected, ssid, permissions, isForeground }: PhoneState): WifiReading {
  const hasAccess = permissions.location === 'granted' && isForeground;
  return {
    isConnected: isWifiConnected,
    ssid: isWifiConnected && hasAccess && ssid !== '' ? ssid : null,
  };
}

export function createFakeSensors(process: FakeProcess): Sensors {
  const { phone, clock, outputs } = process;

  /** Calls `listener` once after opening, then on each change of the selected value. */
  function observeFromOpening(
    selectValue: (state: PhoneState) => unknown,
    listener: () => void,
  ): Unsubscribe[] {
    return [clock.startTimer(0, listener), process.observePhone(selectValue, listener)];
  }

  function createPolledSensor<Reading>(
    id: keyof Sensors,
    readSensor: (state: PhoneState) => Reading,
  ): Source<Reading> {
    return createSensorSource(process, id, ({ emitReading }) => {
      const pollSensor = (): void => emitReading(readSensor(phone.state.getState()));
      return [
        ...observeFromOpening(state => JSON.stringify(readSensor(state)), pollSensor),
        startInterval(clock, POLL_INTERVAL_MS, pollSensor),
      ];
    });
  }

  return {
    accelerometer: createFakeAccelerometer(process),
    microphone: createFakeMicrophone(process),
    power: createPolledSensor('power', readPower),
    headset: createPolledSensor('headset', state => ({ isPluggedIn: state.isHeadsetPluggedIn })),
    wifi: createPolledSensor('wifi', readWifi),
    proximity: createSensorSource(process, 'proximity', ({ emitReading, isStalled }) => {
      let wasNear: boolean | null = null;
      const readProximity = (state: PhoneState): boolean | null =>
        !isStalled() && canReadProximity(state, outputs.getState()) ? state.isSensorCovered : null;

      function emitChange(): void {
        const isNear = readProximity(phone.state.getState());
        if (isNear !== null && isNear !== wasNear) {
          wasNear = isNear;
          emitReading({ isNear });
        }
      }

      const unsubscribe = outputs.subscribe((current, previous) => {
        if (current.foregroundService && !previous.foregroundService) {
          clock.startTimer(0, emitChange);
        }
      });
      return [...observeFromOpening(readProximity, emitChange), unsubscribe];
    }),
    unlockAttempts: createSensorSource(process, 'unlockAttempts', ({ emitReading, isStalled }) =>
      observeFromOpening(
        state => !isStalled() && state.queuedUnlockAttempts,
        () => {
          const attempts = phone.state.getState().queuedUnlockAttempts;
          if (attempts.length > 0 && !isStalled()) {
            phone.state.setState({ queuedUnlockAttempts: [] });
            emitReading(attempts);
          }
        },
      ),
    ),
  };
}
