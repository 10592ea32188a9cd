import {
  ALARM_TIMEOUT_MS,
  type AlarmEvent,
  type Cause,
  type PhotoNote,
} from '../models/alarmEvent';
import { DETECTOR_TEXT } from './detectorText';
import { formatCount } from './format';

const CAUSE_HEADLINES: Partial<Record<Cause, string>> = {
  covered: 'Phone covered',
  network_changed: 'Wi-Fi network changed',
  clap: 'Heard two claps',
  whistle: 'Heard a whistle',
};

export const PHOTO_NOTE_TEXT: Record<PhotoNote, string> = {
  camera_denied: 'No photo: Lapwing was not allowed to use the camera.',
  camera_timeout: 'No photo: the camera did not respond in time.',
  camera_failed: 'No photo: the camera failed, or another app was using it.',
  save_failed: 'No photo: it could not be saved. Your phone’s storage may be full.',
  capture_interrupted: 'No photo: Lapwing was closed before it could be taken.',
  photo_deleted: 'The photo was deleted.',
};

export function getEventHeadline({ cause, detectorId }: AlarmEvent): string {
  return (cause && CAUSE_HEADLINES[cause]) ?? DETECTOR_TEXT[detectorId].headline;
}

export function getOutcomeLabel({
  outcome,
  detectorId,
  triggeredAt,
  stoppedAt,
}: AlarmEvent): string {
  switch (outcome) {
    case null:
      return 'Ringing';
    case 'stopped_pin':
      return 'Stopped with PIN';
    case 'find_stopped':
      return detectorId === 'clap_find' ? 'Found' : 'Stopped';
    case 'auto_timeout':
      return stoppedAt !== null && stoppedAt - triggeredAt < ALARM_TIMEOUT_MS
        ? 'Stopped when Lapwing closed'
        : 'Stopped after 10 min';
  }
}

export function formatFailedAttempts(count: number): string {
  return formatCount(count, 'failed attempt');
}
