import { useCallback, useState } from 'react';
import type { Sensors } from '../device/sensors';
import type { LiveReading } from '../services/arming/liveReadings';
import { useStoreState } from './useServices';
import { useVisibleEffect } from './useVisibleEffect';

/**
 * The latest reading, or null before the first and while `sensorId` is unhealthy. The sensor is
 * open only while it is on screen.
 */
export function useLiveReading<Reading>(
  sensorId: keyof Sensors,
  observeReading: LiveReading<Reading>,
): Reading | null {
  const [reading, setReading] = useState<Reading | null>(null);
  useVisibleEffect(useCallback(() => observeReading(setReading), [observeReading]));
  return useStoreState('unhealthySensors')[sensorId] ? null : reading;
}
