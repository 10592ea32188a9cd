import moment from 'moment';
import type { Incident } from '../models/incident';
import { DETECTOR_TEXT } from './detectorText';
import { formatWrongPins } from './eventText';
import { GAP_REASON_TEXT } from './faultText';
import { formatDuration, formatList, formatRelativeTime, formatTime } from './format';

export const WRONG_PINS_CAPTION = 'Typed on Lapwing’s keypad';

/** For a row under the heading of the day on which `incident` started. */
export function getIncidentSummary(
  incident: Incident,
  nowMs: number,
  uses24HourClock: boolean,
): { title: string; caption: string } {
  const { startedAt, endedAt } = incident;
  const startTime = formatTime(startedAt, uses24HourClock);
  if (incident.kind === 'wrong_pins') {
    return {
      title: formatWrongPins(incident.wrongPinCount),
      caption: `${startTime} · ${WRONG_PINS_CAPTION}`,
    };
  }
  const endTime = moment(endedAt).isSame(startedAt, 'day')
    ? formatTime(endedAt, uses24HourClock)
    : formatRelativeTime(endedAt, nowMs, uses24HourClock);
  const names = formatList(incident.detectorIds.map(id => DETECTOR_TEXT[id].name));
  const extent = [formatDuration(endedAt - startedAt), names].filter(Boolean).join(' · ');
  return {
    title: `Not watching\nfrom ${startTime} to ${endTime}`,
    caption: `${extent}\n${GAP_REASON_TEXT[incident.reason]}`,
  };
}
