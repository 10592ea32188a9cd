import type {
  AppNotification,
  BackgroundAccess,
  ForegroundServiceRequest,
} from '../../src/device/notifier';
import type { SystemPermissionStatus } from '../../src/device/permissions';
import type { Sensors, UnlockAttempt } from '../../src/device/sensors';
import type { PlaybackRequest } from '../../src/device/speaker';
import type { DisplayPreferences, RestartPolicy } from '../../src/device/system';
import type { PermissionId } from '../../src/models/permission';
import type { SoundId } from '../../src/models/settings';
import type { CallFault, DeviceCallName } from './callFaults';
import type { AccelerometerFault, MicrophoneFault } from './readingFaults';

export interface PhoneFaults {
  callFaults: Partial<Record<DeviceCallName, CallFault>>;
  accelerometerFault: AccelerometerFault;
  microphoneFault: MicrophoneFault;
  stalledSensors: readonly (keyof Sensors)[];
  failingSounds: readonly SoundId[];
  /** Storage keys that contain one of these strings fail. */
  failingReads: readonly string[];
  failingWrites: readonly string[];
  /** How long each storage and photo directory call takes. */
  storageDelayMs: number;
  photoFault: 'none' | 'hang' | 'error' | 'diskFull';
  areNotificationsFailing: boolean;
  /** The system refuses every start of the foreground service, and Android stops a running one. */
  isServiceRefused: boolean;
}

/** The phone and its surroundings. It outlives the app's process. */
export interface PhoneState extends PhoneFaults {
  platform: 'android' | 'ios';
  isForeground: boolean;
  isLocked: boolean;
  isScreenOn: boolean;
  /** True if the app is the top screen under the lock screen, so that an unlock shows it. */
  isAppUnderLockScreen: boolean;
  display: DisplayPreferences;
  permissions: Record<PermissionId, SystemPermissionStatus>;
  notifications: readonly AppNotification[];
  scheduledNotifications: readonly AppNotification[];
  serviceNotificationPressCount: number;
  queuedUnlockAttempts: readonly UnlockAttempt[];

  restartPolicy: RestartPolicy | null;
  /** Android starts nothing of a force-stopped app until the user opens it. */
  isForceStopped: boolean;
  isBeforeFirstUnlock: boolean;
  bootCount: number;
  previousExitAt: number | null;

  isChargerPluggedIn: boolean;
  batteryPercent: number;
  isBatteryReportedFull: boolean;
  /** Charging is held at a limit. Only Android reports it. */
  isChargingPaused: boolean;
  isHeadsetPluggedIn: boolean;
  isWifiConnected: boolean;
  ssid: string;
  isSensorCovered: boolean;
  isInCall: boolean;
  /** iOS only. */
  mediaVolumePercent: number;
  /** iOS ignores the app's attempts to set the media volume. */
  isMediaVolumeFixed: boolean;

  hasAccelerometer: boolean;
  hasProximitySensor: boolean;
  hasMicrophone: boolean;
  hasWifi: boolean;
  hasFrontCamera: boolean;
  hasTorch: boolean;
}

export interface Disk {
  items: Record<string, string>;
  /** The content of each photo by file name. */
  files: Record<string, string>;
  /** The modification time of each photo in epoch ms. The default is `initialEpochMs`. */
  fileTimes?: Record<string, number>;
}

/** What one process of the app holds or drives. */
export interface ProcessOutputs {
  playbacks: readonly PlaybackRequest[];
  openSensors: readonly (keyof Sensors)[];
  cameraSessions: readonly ('photo' | 'torch')[];
  isTorchOn: boolean;
  isVibrating: boolean;
  isRecording: boolean;
  /** Android only: the latest request, and the service types that are claimed. */
  foregroundService: (ForegroundServiceRequest & BackgroundAccess) | null;
  /** iOS only. */
  isSilentAudioPlaying: boolean;
  /** Android only. */
  isWakeLockHeld: boolean;
  /** iOS only: auto-lock is disabled. */
  isScreenKeptOn: boolean;
  isShownOverLockScreen: boolean;
}

export const NO_FAULTS: PhoneFaults = {
  callFaults: {},
  accelerometerFault: 'none',
  microphoneFault: 'none',
  stalledSensors: [],
  failingSounds: [],
  failingReads: [],
  failingWrites: [],
  storageDelayMs: 0,
  photoFault: 'none',
  areNotificationsFailing: false,
  isServiceRefused: false,
};

export const DEFAULT_PHONE_STATE: PhoneState = {
  platform: 'android',
  isForeground: true,
  isLocked: false,
  isScreenOn: true,
  isAppUnderLockScreen: false,
  display: { colorScheme: 'light', fontScale: 1, uses24HourClock: false },
  permissions: {
    notifications: 'granted',
    fullScreen: 'granted',
    camera: 'granted',
    microphone: 'granted',
    location: 'granted',
    admin: 'granted',
    screenLock: 'granted',
    background: 'granted',
    batteryExemption: 'granted',
    powerManager: 'unavailable',
    doNotDisturb: 'granted',
    guidedAccess: 'granted',
  },
  notifications: [],
  scheduledNotifications: [],
  serviceNotificationPressCount: 0,
  queuedUnlockAttempts: [],
  restartPolicy: null,
  isForceStopped: false,
  isBeforeFirstUnlock: false,
  bootCount: 1,
  previousExitAt: null,
  isChargerPluggedIn: false,
  batteryPercent: 64,
  isBatteryReportedFull: false,
  isChargingPaused: false,
  isHeadsetPluggedIn: false,
  isWifiConnected: true,
  ssid: 'Home',
  isSensorCovered: false,
  isInCall: false,
  mediaVolumePercent: 80,
  isMediaVolumeFixed: false,
  hasAccelerometer: true,
  hasProximitySensor: true,
  hasMicrophone: true,
  hasWifi: true,
  hasFrontCamera: true,
  hasTorch: true,
  ...NO_FAULTS,
};

export const IDLE_OUTPUTS: ProcessOutputs = {
  playbacks: [],
  openSensors: [],
  cameraSessions: [],
  isTorchOn: false,
  isVibrating: false,
  isRecording: false,
  foregroundService: null,
  isSilentAudioPlaying: false,
  isWakeLockHeld: false,
  isScreenKeptOn: false,
  isShownOverLockScreen: false,
};
