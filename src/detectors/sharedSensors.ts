import type { CancelTimer, Clock } from '../device/clock';
import type { Sensors } from '../device/sensors';
import type { Source, Unsubscribe } from '../device/source';
import { startInterval } from '../utils/timers';

const STALL_TIMEOUT_MS = 2000;

export type SensorId = keyof Sensors;

/** A sensor with any number of subscribers. The hardware is open while it has at least one. */
export interface SharedSensor<Reading> extends Source<Reading> {
  /** Null while the sensor is closed or has not reported yet. */
  getLatestReading(): Reading | null;
}

export type Readings = {
  [Id in SensorId]: Sensors[Id] extends Source<infer Reading> ? Reading : never;
};

export type SharedSensors = { [Id in SensorId]: SharedSensor<Readings[Id]> };

/** What a working sensor emits: a continuous stream, its state on opening, or only rare events. */
type ReportingMode = 'stream' | 'state' | 'events';

export function createSharedSensors(
  sensors: Sensors,
  clock: Clock,
  onStallChange: (id: SensorId, isStalled: boolean) => void,
): SharedSensors {
  function shareSensor<Reading>(
    id: SensorId,
    source: Source<Reading>,
    mode: ReportingMode,
  ): SharedSensor<Reading> {
    return shareSource(
      mode === 'events'
        ? source
        : retryOnStall(source, mode, clock, isStalled => onStallChange(id, isStalled)),
    );
  }

  return {
    accelerometer: shareSensor('accelerometer', sensors.accelerometer, 'stream'),
    microphone: shareSensor('microphone', sensors.microphone, 'stream'),
    proximity: shareSensor('proximity', sensors.proximity, 'state'),
    power: shareSensor('power', sensors.power, 'state'),
    headset: shareSensor('headset', sensors.headset, 'state'),
    wifi: shareSensor('wifi', sensors.wifi, 'state'),
    unlockAttempts: shareSensor('unlockAttempts', sensors.unlockAttempts, 'events'),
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
    const cancelTimer = clock.startTimer(STALL_TIMEOUT_MS, () => finishRead(null));
    const unsubscribe = sensor.subscribe(finishRead);

    function finishRead(reading: Reading | null): void {
      cancelTimer();
      unsubscribe();
      resolve(reading);
    }
  });
}

function shareSource<Reading>(source: Source<Reading>): SharedSensor<Reading> {
  const listeners = new Set<(reading: Reading) => void>();
  let closeSource: Unsubscribe | null = null;
  let latestReading: Reading | null = null;

  return {
    getLatestReading: () => latestReading,
    subscribe(listener) {
      listeners.add(listener);
      closeSource ??= source.subscribe(reading => {
        latestReading = reading;
        listeners.forEach(notifyListener => notifyListener(reading));
      });
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          closeSource?.();
          closeSource = null;
          latestReading = null;
        }
      };
    },
  };
}

/** Reopens `source` every STALL_TIMEOUT_MS for as long as an expected reading is missing. */
function retryOnStall<Reading>(
  source: Source<Reading>,
  mode: ReportingMode,
  clock: Clock,
  onStallChange: (isStalled: boolean) => void,
): Source<Reading> {
  return {
    subscribe(listener) {
      let hasReported = false;
      let isStalled = false;
      let closeSource = source.subscribe(handleReading);
      const cancelWatchdog: CancelTimer = startInterval(clock, STALL_TIMEOUT_MS, () => {
        if (!hasReported) {
          setStalled(true);
          closeSource();
          closeSource = source.subscribe(handleReading);
        } else if (mode === 'state') {
          cancelWatchdog();
        }
        hasReported = false;
      });

      function setStalled(value: boolean): void {
        if (isStalled !== value) {
          isStalled = value;
          onStallChange(value);
        }
      }

      function handleReading(reading: Reading): void {
        hasReported = true;
        setStalled(false);
        listener(reading);
      }

      return () => {
        cancelWatchdog();
        closeSource();
        setStalled(false);
      };
    },
  };
}
