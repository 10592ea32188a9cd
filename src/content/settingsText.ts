import type { PermissionId, PermissionStatus } from '../models/permission';
import type { ClapSensitivity, FindMode, Preferences, SoundId } from '../models/settings';
import { FAULT_TEXT } from './faultText';
import { formatCount } from './format';

export const SOUND_NAMES: Record<SoundId, string> = {
  siren: 'Police siren',
  doorbell: 'Doorbell',
  baby: 'Baby laughter',
  clock: 'Alarm clock',
  train: 'Train bell',
  whistle: 'Whistle',
  rooster: 'Rooster',
};

export const SENSITIVITY_LABELS: Record<ClapSensitivity, string> = {
  low: 'Low',
  med: 'Medium',
  high: 'High',
};

export const FIND_MODE_TEXT: Record<FindMode, { label: string; status: string }> = {
  clap: { label: 'Clap', status: 'Listening for two claps' },
  whistle: { label: 'Whistle', status: 'Listening for a whistle' },
  both: { label: 'Both', status: 'Listening for two claps or a whistle' },
};

export const SILENT_VOLUME_TEXT = `${FAULT_TEXT.volume_zero.reason}.`;

export const PHOTO_SWITCH_TEXT = {
  label: 'Photo on every theft alarm',
  captions: {
    android: 'One silent front photo',
    ios: 'One front photo, once Lapwing is on screen',
  },
};

export const ARMING_DELAY_TEXT = {
  label: 'Arming delay',
  caption: 'Time to put the phone down after you tap Activate.',
};

export const TRIGGER_DELAY_TEXT = {
  label: 'Trigger delay',
  caption:
    'Time to enter your PIN before a theft alarm sounds. A thief gets that time too. Wrong Password never waits.',
};

export const REVOKE_ADMIN_TEXT = {
  title: 'Give up device admin?',
  message: 'Wrong Password turns off, and Lapwing is easier to stop, until you allow it again.',
  confirmLabel: 'Give up admin',
};

export const ERROR_LOG_TEXT = {
  title: 'Error log',
  empty: 'No errors',
  emptyMessage: 'Nothing unexpected has happened since Lapwing started.',
  explanation:
    'What went wrong since Lapwing started, newest first. The log stays on this phone and holds no PIN, sound or network name.',
};

export const NEWER_FORMAT_TEXT =
  'Your data was saved by a later version of Lapwing, and is untouched. Update Lapwing to use it.';

interface PermissionText {
  name: string;
  purpose: string;
  /** For a setting of the phone, which is never asked for or denied. */
  statusLabels?: { granted: string; missing: string };
}

export const PERMISSION_TEXT: Record<PermissionId, PermissionText> = {
  notifications: { name: 'Notifications', purpose: 'Show alarms outside the app' },
  fullScreen: {
    name: 'Full-screen alarm',
    purpose: 'Opens the keypad over the lock screen',
    statusLabels: { granted: 'Allowed', missing: 'Not allowed' },
  },
  camera: { name: 'Camera', purpose: 'Takes the photo and blinks the flash' },
  microphone: { name: 'Microphone', purpose: 'Hears your clap or whistle' },
  location: { name: 'Location', purpose: 'Optional. Reads only the Wi-Fi name' },
  admin: {
    name: 'Device admin',
    purpose: 'Makes every theft detector harder to stop, and reports wrong unlock codes',
  },
  screenLock: {
    name: 'Screen lock',
    purpose: 'Wrong Password needs one',
    statusLabels: { granted: 'Set', missing: 'Not set' },
  },
  background: {
    name: 'Background use',
    purpose: 'Keeps watch with the screen off',
    statusLabels: { granted: 'Allowed', missing: 'Restricted' },
  },
  batteryExemption: {
    name: 'Unrestricted battery',
    purpose: 'Keeps Android from pausing Lapwing',
    statusLabels: { granted: 'Allowed', missing: 'Not allowed' },
  },
  powerManager: {
    name: 'Maker’s battery manager',
    purpose: 'Let Lapwing start by itself and show on the lock screen',
    statusLabels: { granted: 'Allowed', missing: 'Check it once' },
  },
  doNotDisturb: {
    name: 'Alarms in Do Not Disturb',
    purpose: 'Lets the alarm be heard',
    statusLabels: { granted: 'Allowed', missing: 'Silenced' },
  },
  guidedAccess: {
    name: 'Guided Access',
    purpose: 'Only Pocket and Proximity need it. Set it up in Settings, under Accessibility',
    statusLabels: { granted: 'On', missing: 'Off' },
  },
};

const PERMISSION_STATUS_LABELS = {
  granted: 'Allowed',
  undetermined: 'Not asked yet',
  denied: 'Denied',
};

export function getPermissionStatusLabel(
  id: PermissionId,
  status: Exclude<PermissionStatus, 'unavailable'>,
): string {
  const label = PERMISSION_TEXT[id].statusLabels?.[status === 'granted' ? 'granted' : 'missing'];
  return label ?? PERMISSION_STATUS_LABELS[status];
}

export function formatDelay(delaySec: number): string {
  return delaySec === 0 ? 'None' : `${delaySec} s`;
}

export function getCameraNeededText({
  flash,
  photoOnEveryAlarm,
}: Pick<Preferences, 'flash' | 'photoOnEveryAlarm'>): string {
  if (flash && photoOnEveryAlarm) {
    return 'Without the camera there is no photo, and the flash can’t blink.';
  }
  return flash
    ? 'The flash can’t blink without the camera.'
    : 'Without the camera there is no photo.';
}

export function getErrorCountText(errorCount: number): string {
  return errorCount === 0
    ? ERROR_LOG_TEXT.empty
    : `${formatCount(errorCount, 'error')} since Lapwing started`;
}
