import { type AlarmEvent, type Cause, type EndReason, type PhotoNote } from '../models/alarmEvent';
import { DETECTOR_TEXT } from './detectorText';
import { formatCount } from './format';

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
