import type { Clock } from '../../device/clock';
import type { Sensors } from '../../device/sensors';
import type { Source } from '../../device/source';
import {
  HEALTH_CHECK_INTERVAL_MS,
  openSensorConnection,
  type ConnectionOptions,
  type SensorConnection,
} from './sensorConnection';
import { SENSOR_PROFILES, type Readings, type SensorId } from './sensorProfiles';

/** A sensor with any number of subscribers. The hardware is open while it has at least one. */
export interface SharedSensor<Reading> extends Source<Reading> {
  /** Null while the sensor is closed, is unhealthy or has not reported yet. */
  getLatestReading(): Reading | null;
  /** Has the current state emitted again. A polled sensor is read anew, asynchronously. */
  requestReading(): void;
  /** Reopens an unhealthy sensor now, instead of at its next health check. */
  retryIfUnhealthy(): void;
}

export type SharedSensors = { [Id in SensorId]: SharedSensor<Readings[Id]> };

interface SharedSensorsOptions {
  clock: Clock;
  onHealthChange(id: SensorId, isHealthy: boolean): void;
  /** Receives what a sensor or one of its subscribers throws. */
  onError(id: SensorId, error: unknown): void;
}

export function createSharedSensors(
  sensors: Sensors,
  { clock, onHealthChange, onError }: SharedSensorsOptions,
): SharedSensors {
  const sources: { [Id in SensorId]: Source<Readings[Id]> } = sensors;

  function shareSensor<Id extends SensorId>(id: Id): SharedSensor<Readings[Id]> {
    return createSharedSensor<Readings[Id]>({
      clock,
      source: sources[id],
      profile: SENSOR_PROFILES[id],
      onHealthChange: isHealthy => onHealthChange(id, isHealthy),
      onError: error => onError(id, error),
    });
  }

  return {
    accelerometer: shareSensor('accelerometer'),
    microphone: shareSensor('microphone'),
    proximity: shareSensor('proximity'),
    power: shareSensor('power'),
    headset: shareSensor('headset'),
    wifi: shareSensor('wifi'),
    unlockAttempts: shareSensor('unlockAttempts'),
  };
}

/** Resolves with the current reading, or with null if the sensor does not report in time. */
export function readSensor<Reading>(
  sensor: SharedSensor<Reading>,
  clock: Clock,
): Promise<Reading | null> {
  const latestReading = sensor.getLatestReading();
  if (latestReading !== null) {
    return Promise.resolve(latestReading);
  }
  return new Promise(resolve => {
    const cancelTimer = clock.startTimer(HEALTH_CHECK_INTERVAL_MS, () => finishRead(null));
    const unsubscribe = sensor.subscribe(finishRead);

    function finishRead(reading: Reading | null): void {
      cancelTimer();
      unsubscribe();
      resolve(reading);
    }
  });
}

function createSharedSensor<Reading>(
  options: Omit<ConnectionOptions<Reading>, 'onReading'>,
): SharedSensor<Reading> {
  const listeners = new Set<(reading: Reading) => void>();
  let connection: SensorConnection | null = null;
  let latestReading: Reading | null = null;

  function emitReading(reading: Reading): void {
    latestReading = reading;
    listeners.forEach(notifyListener => {
      try {
        notifyListener(reading);
      } catch (error) {
        options.onError(error);
      }
    });
  }

  return {
    getLatestReading: () => (connection?.isHealthy() ? latestReading : null),
    requestReading() {
      if (options.profile.mode === 'polled') {
        connection?.reopen();
      } else if (latestReading !== null) {
        emitReading(latestReading);
      }
    },
    retryIfUnhealthy() {
      if (connection?.isHealthy() === false) {
        connection.reopen();
      }
    },
    subscribe(listener) {
      const isFirstListener = listeners.size === 0;
      listeners.add(listener);
      if (isFirstListener) {
        connection = openSensorConnection({ ...options, onReading: emitReading });
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          connection?.close();
          connection = null;
          latestReading = null;
        }
      };
    },
  };
}
