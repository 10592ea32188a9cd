import type { Sensors } from '../../src/device/sensors';
import type { Source, Unsubscribe } from '../../src/device/source';
import { openStream } from './callFaults';
import type { FakeProcess } from './fakeProcess';

/** What an open sensor emits through. */
export interface SensorSink<Reading> {
  /** Drops `reading` while the sensor is stalled. */
  emitReading(reading: Reading): void;
  isStalled(): boolean;
}

/** Adds what all sensors share to `openSensor`, which returns the functions that close it. */
export function createSensorSource<Reading>(
  process: FakeProcess,
  id: keyof Sensors,
  openSensor: (sink: SensorSink<Reading>) => Unsubscribe[],
): Source<Reading> {
  const isStalled = (): boolean => process.phone.state.getState().stalledSensors.includes(id);

  return {
    subscribe(listener) {
      const cleanups: Unsubscribe[] = [];
      let isSubscribed = true;

      function emitReading(reading: Reading): void {
        if (isSubscribed && !isStalled()) {
          listener(reading);
        }
      }

      const cancelOpening = openStream(process, `sensors.${id}`, () =>
        cleanups.push(...openSensor({ emitReading, isStalled })),
      );
      cleanups.push(cancelOpening, process.acquireResource('openSensors', id));
      return () => {
        isSubscribed = false;
        cleanups.splice(0).forEach(cleanup => cleanup());
      };
    },
  };
}
