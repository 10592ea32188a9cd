import { useCallback, useState } from 'react';
import type { LiveReading } from '../services/arming/liveReadings';
import { useVisibleEffect } from './useVisibleEffect';

/** The latest reading, or null before the first. The sensor is open only while it is on screen. */
export function useLiveReading<Reading>(observeReading: LiveReading<Reading>): Reading | null {
  const [reading, setReading] = useState<Reading | null>(null);
  useVisibleEffect(useCallback(() => observeReading(setReading), [observeReading]));
  return reading;
}
