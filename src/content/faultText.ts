import type { DetectorId } from '../models/detector';
import type { Fault, FaultKind } from '../models/fault';
import type { GapReason } from '../models/incident';
import type { TimeFormatter } from './format';

interface FaultText {
  /** Fits a tile. */
  label: string;
  /** A sentence without its full stop. */
  reason: string;
  /** What to do, where no button can do it. */
  advice?: string;
}

export const FAULT_TEXT: Record<FaultKind, FaultText> = {
  microphone_missing: {
    label: 'Microphone needed',
    reason: 'Lapwing may no longer use the microphone',
  },
  admin_missing: { label: 'Admin needed', reason: 'Lapwing is no longer a device admin' },
  screen_lock_missing: { label: 'No screen lock', reason: 'The phone has no screen lock' },
  guided_access_missing: {
    label: 'Guided Access off',
    reason: 'Guided Access has ended',
    advice: 'Start it again.',
  },
  background_restricted: {
    label: 'Restricted',
    reason: 'Your phone doesn’t let Lapwing run in the background',
  },
  service_refused: {
    label: 'May be stopped',
    reason: 'Your phone refused to keep Lapwing running in the background',
  },
  phone_call: {
    label: 'In a call',
    reason: 'Your iPhone pauses Lapwing in the background during a call',
  },
  check_failed: {
    label: 'Can’t check',
    reason: 'Lapwing can’t check your phone’s settings',
    advice: 'Lapwing keeps trying.',
  },
  foreground_needed: {
    label: 'Paused',
    reason: 'Your phone keeps the sensor off until you open Lapwing',
  },
  microphone_busy: {
    label: 'Microphone in use',
    reason: 'A call or another app is using the microphone',
    advice: 'Lapwing listens again once it is free.',
  },
  sensor_unresponsive: {
    label: 'Not responding',
    reason: 'The sensor stopped responding',
    advice: 'Lapwing keeps trying.',
  },
  do_not_disturb: { label: 'Silenced', reason: 'Do Not Disturb would silence the alarm' },
  volume_zero: { label: 'Silent', reason: 'The volume is 0, so the alarm will be silent' },
  system_volume_zero: {
    label: 'May be silent',
    reason: 'Your iPhone’s volume is all the way down',
    advice: 'Turn it up before you go, in case Lapwing can’t.',
  },
  waiting_for_rest: {
    label: 'Waiting to lie still',
    reason: 'Waiting for the phone to lie still',
    advice: 'Put it down to keep watch again.',
  },
  waiting_for_pocket: {
    label: 'Waiting for a pocket',
    reason: 'Waiting for the phone to go back in a pocket',
    advice: 'Put it back to keep watch again.',
  },
  waiting_for_charger: {
    label: 'Waiting for the charger',
    reason: 'Waiting for the charger',
    advice: 'Plug it in to keep watch again.',
  },
  waiting_for_headset: {
    label: 'Waiting for the headset',
    reason: 'Waiting for the headset',
    advice: 'Plug it in to keep watch again.',
  },
  waiting_for_wifi: {
    label: 'Waiting for Wi-Fi',
    reason: 'Waiting for Wi-Fi',
    advice: 'Join a network to keep watch again.',
  },
};

/** In the past tense, since a recorded gap says nothing about the present. */
export const GAP_REASON_TEXT: Record<GapReason, string> = {
  app_not_running: 'Lapwing was not running',
  microphone_missing: 'Lapwing was not allowed to use the microphone',
  admin_missing: 'Lapwing was not a device admin',
  screen_lock_missing: 'The phone had no screen lock',
  guided_access_missing: 'Guided Access was off',
  background_restricted: 'Background use was restricted',
  service_refused: 'Your phone refused to keep Lapwing running',
  phone_call: 'A call paused Lapwing',
  check_failed: 'Lapwing could not check your phone’s settings',
  foreground_needed: 'Your phone kept the sensor off',
  microphone_busy: 'The microphone was in use',
  sensor_unresponsive: 'The sensor stopped responding',
  do_not_disturb: 'Do Not Disturb was blocking alarms',
  volume_zero: 'The volume was 0',
  system_volume_zero: 'Your iPhone’s volume was all the way down',
  waiting_for_rest: 'The phone was not lying still',
  waiting_for_pocket: 'The phone was not in a pocket',
  waiting_for_charger: 'The charger was out',
  waiting_for_headset: 'The headset was out',
  waiting_for_wifi: 'There was no Wi-Fi',
};

const SENSOR_NAMES: Record<DetectorId, string> = {
  motion: 'The motion sensor',
  pocket: 'The proximity sensor',
  proximity: 'The proximity sensor',
  charger: 'Charger readings',
  battery_full: 'Battery readings',
  headset: 'Headset readings',
  wifi: 'Wi-Fi readings',
  wrong_password: 'Reports of wrong unlock codes',
  clap_find: 'The microphone',
};

/** "The motion sensor stopped at 2:40 PM". */
export function getFaultReason(
  id: DetectorId,
  { kind, startedAt }: Fault,
  formatTime: TimeFormatter,
): string {
  return kind === 'sensor_unresponsive'
    ? `${SENSOR_NAMES[id]} stopped at ${formatTime(startedAt)}`
    : FAULT_TEXT[kind].reason;
}
