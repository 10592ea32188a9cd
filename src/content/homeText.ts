import type { AlarmEvent } from '../models/alarmEvent';
import type { Detectors } from '../models/detector';
import {
  getFaultKinds,
  type DetectorStatus,
  type DetectorStatuses,
} from '../models/detectorStatus';
import type { Incident } from '../models/incident';
import { getArmedSinceLabel, getStatusLabel, VEHICLE_MODE_TEXT } from './detectorText';
import { formatTimeAgo, type TimeFormatter } from './format';

export const UNREAD_HISTORY_CAPTION = 'Can’t be read right now';

interface MotionCaptionInputs {
  status: DetectorStatus;
  armedAt: number | null;
  isInVehicle: boolean;
  formatTime: TimeFormatter;
}

export function getMotionCaption({
  status,
  armedAt,
  isInVehicle,
  formatTime,
}: MotionCaptionInputs): string {
  if (status.state === 'off') {
    return 'Off · Rings if anyone moves it';
  }
  const isWatching = armedAt !== null && !status.fault;
  const label = isWatching ? getArmedSinceLabel(armedAt, formatTime) : getStatusLabel(status);
  return isInVehicle ? `${label}\n${VEHICLE_MODE_TEXT.label}` : label;
}

interface HistoryCaptionInputs {
  events: readonly AlarmEvent[];
  incidents: readonly Incident[];
  detectors: Detectors;
  statuses: DetectorStatuses;
  nowMs: number;
}

export function getHistoryCaption(inputs: HistoryCaptionInputs): string {
  const { events, statuses, nowMs } = inputs;
  if (getFaultKinds(statuses).length === 0 && isHistoryEmptySinceArming(inputs)) {
    return 'Nothing since you armed it';
  }
  if (events.length === 0) {
    return 'No alerts yet';
  }
  const lastTriggeredAt = Math.max(...events.map(event => event.triggeredAt));
  return `Last alert: ${formatTimeAgo(lastTriggeredAt, nowMs)}`;
}

/** False if a detector armed itself again, since its `armedAt` is then not the owner's. */
function isHistoryEmptySinceArming({
  events,
  incidents,
  detectors,
}: HistoryCaptionInputs): boolean {
  const records = Object.values(detectors);
  const armingTimes = records.flatMap(detector => detector.armedAt ?? []);
  if (armingTimes.length === 0 || records.some(detector => detector.isRearmed)) {
    return false;
  }
  const firstArmedAt = Math.min(...armingTimes);
  return (
    events.every(event => event.triggeredAt < firstArmedAt) &&
    incidents.every(incident => incident.endedAt < firstArmedAt)
  );
}
