import type { AppNotification, ForegroundServiceRequest } from '../../src/device/notifier';
import type { SystemPermissionStatus } from '../../src/device/permissions';
import type { Sensors, UnlockAttempt } from '../../src/device/sensors';
import type { PlaybackRequest } from '../../src/device/speaker';
import type { DisplayPreferences } from '../../src/device/system';
import type { PermissionId } from '../../src/models/permission';
import type { SoundId } from '../../src/models/settings';

/** The phone and its surroundings. It outlives the app's process. */
export interface PhoneState {
  platform: 'android' | 'ios';
  isForeground: boolean;
  display: DisplayPreferences;
  permissions: Record<PermissionId, SystemPermissionStatus>;
  notifications: readonly AppNotification[];
  queuedUnlockAttempts: readonly UnlockAttempt[];

  isChargerPluggedIn: boolean;
  batteryPercent: number;
  isBatteryReportedFull: boolean;
  isHeadsetPluggedIn: boolean;
  isWifiConnected: boolean;
  ssid: string;
  isSensorCovered: boolean;

  hasScreenLock: boolean;
  hasAccelerometer: boolean;
  hasProximitySensor: boolean;
  hasMicrophone: boolean;
  hasWifi: boolean;
  hasTorch: boolean;

  stalledSensors: readonly (keyof Sensors)[];
  failingSounds: readonly SoundId[];
  /** Storage keys that contain one of these strings fail. */
  failingReads: readonly string[];
  failingWrites: readonly string[];
  /** How long each storage and photo directory call takes. */
  storageDelayMs: number;
  photoFault: 'none' | 'hang' | 'error' | 'diskFull';
  areNotificationsFailing: boolean;
}

export interface Disk {
  items: Record<string, string>;
  /** The content of each photo by file name. */
  files: Record<string, string>;
}

/** What one process of the app holds or drives. */
export interface ProcessOutputs {
  playbacks: readonly PlaybackRequest[];
  openSensors: readonly (keyof Sensors)[];
  cameraSessions: readonly ('photo' | 'torch')[];
  isTorchOn: boolean;
  isVibrating: boolean;
  foregroundService: ForegroundServiceRequest | null;
  isWakeLockHeld: boolean;
  isShownOverLockScreen: boolean;
}

export const DEFAULT_PHONE_STATE: PhoneState = {
  platform: 'android',
  isForeground: true,
  display: { colorScheme: 'light', fontScale: 1, uses24HourClock: false },
  permissions: {
    notifications: 'granted',
    fullScreen: 'granted',
    camera: 'granted',
    microphone: 'granted',
    location: 'granted',
    admin: 'granted',
  },
  notifications: [],
  queuedUnlockAttempts: [],
  isChargerPluggedIn: false,
  batteryPercent: 64,
  isBatteryReportedFull: false,
  isHeadsetPluggedIn: false,
  isWifiConnected: true,
  ssid: 'Home',
  isSensorCovered: false,
  hasScreenLock: true,
  hasAccelerometer: true,
  hasProximitySensor: true,
  hasMicrophone: true,
  hasWifi: true,
  hasTorch: true,
  stalledSensors: [],
  failingSounds: [],
  failingReads: [],
  failingWrites: [],
  storageDelayMs: 0,
  photoFault: 'none',
  areNotificationsFailing: false,
};

export const IDLE_OUTPUTS: ProcessOutputs = {
  playbacks: [],
  openSensors: [],
  cameraSessions: [],
  isTorchOn: false,
  isVibrating: false,
  foregroundService: null,
  isWakeLockHeld: false,
  isShownOverLockScreen: false,
};
