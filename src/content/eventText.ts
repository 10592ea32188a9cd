import { type AlarmEvent, type Cause, type EndReason, type PhotoNote } from '../models/alarmEvent';
import { MIN_REPORTED_WRONG_PIN_COUNT } from '../models/pin';
import { DETECTOR_TEXT } from './detectorText';
import { formatCount, formatDuration, formatList, type TimeFormatter } from './format';

const CAUSE_HEADLINES: Partial<Record<Cause, string>> = {
  covered: 'Phone covered',
  network_changed: 'Wi-Fi network changed',
  app_backgrounded: 'Lapwing left the screen',
  clap: 'Heard two claps',
  whistle: 'Heard a whistle',
};

export const PHOTO_NOTE_TEXT: Record<PhotoNote, string> = {
  camera_denied: 'No photo: Lapwing was not allowed to use the camera.',
  camera_timeout: 'No photo: the camera did not respond in time.',
  camera_failed: 'No photo: the camera failed, or another app was using it.',
  foreground_needed: 'No photo: the camera had to wait for the alarm screen, which did not show.',
  save_failed: 'No photo: it could not be saved. Your phone’s storage may be full.',
  capture_interrupted: 'No photo: Lapwing was closed before it could be taken.',
  photo_deleted: 'The photo was deleted.',
};

const END_REASON_LABELS: Record<EndReason, string> = {
  pin: 'Stopped with PIN',
  stop_button: 'Stopped',
  unplugged: 'Stopped when unplugged',
  timeout: 'Stopped after 10 min',
  interrupted: 'Stopped when Lapwing closed',
  pin_lost: 'Stopped because the PIN was lost',
  reported_late: 'Noticed too late to ring',
  unknown: 'Recovered from its photo',
};

export function getEventHeadline({ cause, detectorId }: AlarmEvent): string {
  return (cause && CAUSE_HEADLINES[cause]) ?? DETECTOR_TEXT[detectorId].headline;
}

export function getOutcomeLabel({ outcome, endReason, detectorId }: AlarmEvent): string {
  if (endReason === null) {
    return outcome === null ? 'Ringing' : 'Stopped';
  }
  const wasFound = detectorId === 'clap_find' && endReason === 'stop_button';
  return wasFound ? 'Found' : END_REASON_LABELS[endReason];
}

export function formatFailedAttempts(count: number): string {
  return formatCount(count, 'failed attempt');
}

export function formatWrongPins(count: number): string {
  return formatCount(count, 'wrong PIN');
}

/** The time and outcome, and a second line only if there is more to tell. */
export function getEventCaption(event: AlarmEvent, formatTime: TimeFormatter): string {
  const { failedAttempts, wrongPinCount, wasInterrupted, interruptedMs, note } = event;
  const details = [
    failedAttempts && formatFailedAttempts(failedAttempts),
    wrongPinCount >= MIN_REPORTED_WRONG_PIN_COUNT && formatWrongPins(wrongPinCount),
    wasInterrupted &&
      (interruptedMs > 0 ? `Interrupted for ${formatDuration(interruptedMs)}` : 'Interrupted'),
    note && note !== 'photo_deleted' && 'No photo',
  ].filter(Boolean);
  const firstLine = `${formatTime(event.triggeredAt)} · ${getOutcomeLabel(event)}`;
  return details.length > 0 ? `${firstLine}\n${details.join(' · ')}` : firstLine;
}

export function getTheftAlarmSubtitle(
  firstEvent: AlarmEvent,
  laterEvents: readonly AlarmEvent[],
  formatTime: TimeFormatter,
): string {
  const firstLine = `${getDetectorName(firstEvent)} · ${formatTime(firstEvent.triggeredAt)}`;
  return laterEvents.length > 0
    ? `${firstLine}\nAlso ${formatList(laterEvents.map(getDetectorName))}`
    : firstLine;
}

/** One line for each of `events`. */
export function getDismissibleAlarmSubtitle(
  events: readonly AlarmEvent[],
  formatTime: TimeFormatter,
): string {
  const lines = events.map(event => {
    const source = event.cause ? getEventHeadline(event) : getDetectorName(event);
    return `${source} · ${formatTime(event.triggeredAt)}`;
  });
  return lines.join('\n');
}

function getDetectorName(event: AlarmEvent): string {
  return DETECTOR_TEXT[event.detectorId].name;
}
