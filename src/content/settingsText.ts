import type { PermissionId, PermissionStatus } from '../models/permission';
import type { ClapSensitivity, FindMode, SoundId } from '../models/settings';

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

export const PERMISSION_TEXT: Record<PermissionId, { name: string; purpose: string }> = {
  notifications: { name: 'Notifications', purpose: 'Show alarms outside the app' },
  fullScreen: { name: 'Full-screen alarm', purpose: 'Opens the keypad over the lock screen' },
  camera: { name: 'Camera', purpose: 'Takes the photo and blinks the flash' },
  microphone: { name: 'Microphone', purpose: 'Hears your clap or whistle' },
  location: { name: 'Location', purpose: 'Optional. Reads only the Wi-Fi name' },
  admin: { name: 'Device admin', purpose: 'Reports wrong unlock codes' },
  screenLock: { name: 'Screen lock', purpose: 'Wrong Password needs one' },
  background: { name: 'Background use', purpose: 'Keeps watch with the screen off' },
  batteryExemption: { name: 'Unrestricted battery', purpose: 'Keeps Android from pausing Lapwing' },
  powerManager: { name: 'Maker’s battery manager', purpose: 'Allow Lapwing to start by itself' },
  doNotDisturb: { name: 'Alarms in Do Not Disturb', purpose: 'Lets the alarm be heard' },
  guidedAccess: { name: 'Guided Access', purpose: 'Pocket and Proximity need it' },
};

export const PERMISSION_STATUS_LABELS: Record<Exclude<PermissionStatus, 'unavailable'>, string> = {
  granted: 'Allowed',
  undetermined: 'Not asked yet',
  denied: 'Denied',
};
