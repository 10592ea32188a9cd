import moment from 'moment';
import type { NotificationText } from '../device/notifier';
import { isTheftEvent, type AlarmEvent } from '../models/alarmEvent';
import type { Detector, DetectorId, PreconditionFailure } from '../models/detector';
import type { DetectorStatuses } from '../models/detectorStatus';
import { LOW_BATTERY_PERCENT } from '../models/power';
import { DETECTOR_TEXT, PRECONDITION_TEXT } from './detectorText';
import { getEventHeadline } from './eventText';
import { formatTime, type TimeFormatter } from './format';
import { getFaultSummary, getWatchSummary } from './watchSummary';

export const APP_STOPPED_TEXT: NotificationText = {
  title: 'Lapwing has stopped watching',
  body: 'Open Lapwing to keep watch again.',
};

export const PAUSED_BY_CALL_TEXT: NotificationText = {
  title: APP_STOPPED_TEXT.title,
  body: 'A call has paused it. If this is still here after the call, open Lapwing.',
};

export const STATE_UNKNOWN_TEXT: NotificationText = {
  title: 'Lapwing can’t tell what was armed',
  body: 'Its saved data can’t be read. Open Lapwing to check.',
};

export const LOW_BATTERY_TEXT: NotificationText = {
  title: `Battery under ${LOW_BATTERY_PERCENT}%`,
  body: 'Lapwing can’t keep watch once the phone switches off.',
};

export function getServiceText(
  statuses: DetectorStatuses,
  formatFaultTime: TimeFormatter,
  isInVehicle: boolean,
): NotificationText {
  const { title, body } = getWatchSummary(statuses, formatFaultTime, isInVehicle);
  return { title, body };
}

export function getFaultText(
  statuses: DetectorStatuses,
  formatFaultTime: TimeFormatter,
): NotificationText {
  const { title, body } = getFaultSummary(statuses, formatFaultTime);
  return { title, body: `${body}. Tap to open Lapwing.` };
}

export function getAlarmText(
  event: AlarmEvent,
  detector: Detector,
  openEvents: readonly AlarmEvent[],
): NotificationText {
  const ssid = detector.baseline?.ssid;
  const action = openEvents.some(isTheftEvent)
    ? 'Tap to enter your PIN.'
    : 'Tap to open Lapwing, then tap Stop.';
  return { title: getEventHeadline(event), body: ssid ? `Left “${ssid}”. ${action}` : action };
}

/** It names the date, since the notification can stay for days. */
export function getMissedAlarmText(event: AlarmEvent, uses24HourClock: boolean): NotificationText {
  const time = formatTime(event.triggeredAt, uses24HourClock);
  const date = moment(event.triggeredAt).format('dddd, D MMMM');
  return {
    title: `Missed alarm: ${DETECTOR_TEXT[event.detectorId].name}`,
    body: `${getEventHeadline(event)} at ${time} on ${date}.`,
  };
}

export function getTurnedOffText(id: DetectorId, reason: PreconditionFailure): NotificationText {
  return {
    title: `${DETECTOR_TEXT[id].name} turned off`,
    body: PRECONDITION_TEXT[reason].explanation,
  };
}

export function getChargeLimitText(levelPercent: number): NotificationText {
  return {
    title: `Charging stopped at ${levelPercent}%`,
    body: 'Your phone is holding the battery at its limit, so Battery Full may not ring.',
  };
}
