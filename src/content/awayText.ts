import { isUnseenEvent, type AlarmEvent } from '../models/alarmEvent';
import type { DetectorId } from '../models/detector';
import type { Incident } from '../models/incident';
import { DETECTOR_TEXT } from './detectorText';
import {
  formatFailedAttempts,
  formatWrongPins,
  getEventHeadline,
  getOutcomeLabel,
} from './eventText';
import { GAP_REASON_TEXT } from './faultText';
import { formatDuration, formatList, formatRelativeTime, formatTimeRange } from './format';
import { WRONG_PINS_CAPTION } from './incidentText';

/** One line of "While you were away". */
export interface AwayEntry {
  id: string;
  subject: DetectorId | Incident['kind'];
  title: string;
  caption: string;
}

interface TimeOptions {
  nowMs: number;
  uses24HourClock: boolean;
}

/** What the owner has not seen yet. Alarms come before incidents, since they matter more. */
export function getAwayEntries(
  events: readonly AlarmEvent[],
  incidents: readonly Incident[],
  timeOptions: TimeOptions,
): AwayEntry[] {
  const unseenIncidents = incidents.filter(incident => !incident.isSeen);
  return [
    ...events.filter(isUnseenEvent).map(event => describeEvent(event, timeOptions)),
    ...unseenIncidents.map(incident => describeIncident(incident, timeOptions)),
  ];
}

function describeEvent(event: AlarmEvent, { nowMs, uses24HourClock }: TimeOptions): AwayEntry {
  const { ringDurationMs, wasInterrupted, failedAttempts, wrongPinCount, photoId } = event;
  const time = formatRelativeTime(event.triggeredAt, nowMs, uses24HourClock);
  const details = [
    ringDurationMs ? `Rang for ${formatDuration(ringDurationMs)}` : getOutcomeLabel(event),
    wasInterrupted && 'interrupted',
    failedAttempts && formatFailedAttempts(failedAttempts),
    wrongPinCount && formatWrongPins(wrongPinCount),
    photoId && 'photo',
  ];
  return {
    id: event.id,
    subject: event.detectorId,
    title: `${getEventHeadline(event)} at ${time}`,
    caption: details.filter(Boolean).join(' · '),
  };
}

function describeIncident(incident: Incident, { nowMs, uses24HourClock }: TimeOptions): AwayEntry {
  const { id, kind: subject } = incident;
  if (incident.kind === 'wrong_pins') {
    const time = formatRelativeTime(incident.startedAt, nowMs, uses24HourClock);
    const title = `${formatWrongPins(incident.wrongPinCount)} at ${time}`;
    return { id, subject, title, caption: WRONG_PINS_CAPTION };
  }
  const names = formatList(incident.detectorIds.map(detectorId => DETECTOR_TEXT[detectorId].name));
  return {
    id,
    subject,
    title: `Not watching from ${formatTimeRange(incident, nowMs, uses24HourClock)}`,
    caption: [names, GAP_REASON_TEXT[incident.reason]].filter(Boolean).join(' · '),
  };
}
