import { ACCELEROMETER_INTERVAL_MS, type Sensors } from '../../src/device/sensors';
import type { Source } from '../../src/device/source';
import { startInterval } from '../../src/utils/timers';
import { convertMsToSampleCount } from '../signals/audioSynthesis';
import type { FakeProcess } from './fakeProcess';
import type { PhoneState } from './phoneState';

const BATCH_INTERVAL_MS = 100;

export function createFakeSensors(process: FakeProcess): Sensors {
  const { phone, clock } = process;

  /** A 'stream' emits every BATCH_INTERVAL_MS. A 'state' emits on opening and on each change. */
  function createSensor<Reading>(
    id: keyof Sensors,
    mode: 'stream' | 'state',
    readSensor: (state: PhoneState) => readonly Reading[],
  ): Source<Reading> {
    return {
      subscribe(listener) {
        let isOpen = true;

        function emitReadings(): void {
          const state = phone.state.getState();
          for (const reading of state.stalledSensors.includes(id) ? [] : readSensor(state)) {
            if (isOpen) {
              listener(reading);
            }
          }
        }

        const cleanups =
          mode === 'stream'
            ? [startInterval(clock, BATCH_INTERVAL_MS, emitReadings)]
            : [
                clock.startTimer(0, emitReadings),
                process.observePhone(state => state, emitReadings),
              ];
        const releaseSensor = process.acquireResource('openSensors', id);
        if (id === 'microphone') {
          phone.discardAudio();
        }
        return () => {
          isOpen = false;
          cleanups.forEach(cleanup => cleanup());
          releaseSensor();
        };
      },
    };
  }

  return {
    accelerometer: createSensor('accelerometer', 'stream', () =>
      Array.from({ length: BATCH_INTERVAL_MS / ACCELEROMETER_INTERVAL_MS }, (_, index) => {
        const batchStartMs = clock.getMonotonicMs() - BATCH_INTERVAL_MS;
        const timeMs = batchStartMs + (index + 1) * ACCELEROMETER_INTERVAL_MS;
        return { timeMs, ...phone.readAcceleration(timeMs) };
      }),
    ),
    microphone: createSensor('microphone', 'stream', () => [
      phone.readAudio(convertMsToSampleCount(BATCH_INTERVAL_MS)),
    ]),
    proximity: createSensor('proximity', 'state', state => [{ isNear: state.isSensorCovered }]),
    power: createSensor('power', 'state', state => [
      {
        isPluggedIn: state.isChargerPluggedIn,
        isFull: state.isBatteryReportedFull,
        levelPercent: state.batteryPercent,
      },
    ]),
    headset: createSensor('headset', 'state', state => [{ isPluggedIn: state.isHeadsetPluggedIn }]),
    wifi: createSensor('wifi', 'state', ({ isWifiConnected, ssid, permissions }) => {
      const isReadable = isWifiConnected && ssid !== '' && permissions.location === 'granted';
      return [{ isConnected: isWifiConnected, ssid: isReadable ? ssid : null }];
    }),
    unlockAttempts: createSensor('unlockAttempts', 'state', ({ queuedUnlockAttempts }) => {
      if (queuedUnlockAttempts.length > 0) {
        phone.state.setState({ queuedUnlockAttempts: [] });
      }
      return queuedUnlockAttempts;
    }),
  };
}
