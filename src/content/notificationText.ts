import type { NotificationText } from '../device/notifier';
import { isTheftEvent, type AlarmEvent } from '../models/alarmEvent';
import type { PreconditionFailure, Detector, DetectorId, Detectors } from '../models/detector';
import { PRECONDITION_TEXT, DETECTOR_TEXT } from './detectorText';
import { getEventHeadline } from './eventText';
import { formatTime } from './format';
import { getWatchSummary } from './watchSummary';

export function getServiceText(detectors: Detectors): NotificationText {
  const { title, body } = getWatchSummary(detectors);
  return { title, body };
}

export function getAlarmText(event: AlarmEvent, detector: Detector): NotificationText {
  const ssid = detector.baseline?.ssid;
  const action = isTheftEvent(event) ? 'Tap to enter your PIN.' : 'Tap to stop the sound.';
  return { title: getEventHeadline(event), body: ssid ? `Left “${ssid}”. ${action}` : action };
}

export function getMissedAlarmText(
  event: AlarmEvent,
  detector: Detector,
  uses24HourClock: boolean,
): NotificationText {
  const { name } = DETECTOR_TEXT[event.detectorId];
  const time = formatTime(event.triggeredAt, uses24HourClock);
  const status = detector.state === 'off' ? 'is now off' : 'is armed again';
  return {
    title: `Missed alarm: ${name}`,
    body: `${getEventHeadline(event)} at ${time}. ${name} ${status}.`,
  };
}

export function getTurnedOffText(id: DetectorId, blocker: PreconditionFailure): NotificationText {
  return {
    title: `${DETECTOR_TEXT[id].name} turned off`,
    body: PRECONDITION_TEXT[blocker].explanation,
  };
}
