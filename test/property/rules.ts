// The product's rules are restated here, not imported, so that a wrong change to src fails a test.
import type { AlarmEvent } from '../../src/models/alarmEvent';
import { DETECTOR_IDS, type DetectorId } from '../../src/models/detector';
import { MINUTE_MS } from '../support/testApp';

export const ALARM_TIMEOUT_MS = 10 * MINUTE_MS;
export const DOWNTIME_DELAY_MS = 15_000;
export const LOCKOUT_MS = 30_000;
export const MAX_WRONG_PIN_COUNT = 5;
export const PIN_WAIVER_MS = 10_000;
export const VEHICLE_MODE_EXPIRY_MS = 60 * MINUTE_MS;
/** How long a status or a notification may be out of date. */
export const STATUS_DEADLINE_MS = 10_000;

export const THEFT_DETECTOR_IDS: readonly DetectorId[] = DETECTOR_IDS.filter(
  id => id !== 'battery_full' && id !== 'clap_find',
);

export function isTheftEvent({ detectorId }: AlarmEvent): boolean {
  return THEFT_DETECTOR_IDS.includes(detectorId);
}
