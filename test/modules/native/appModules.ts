import type { InterruptionEvent } from '../../../src/modules/specs/NativeAudioSession';
import type { Conditions } from '../../../src/modules/specs/NativeConditions';
import type { QueuedUnlockAttempt } from '../../../src/modules/specs/NativeDeviceAdmin';
import type { ProximityEvent } from '../../../src/modules/specs/NativeProximity';
import type { HardwareFeatures, NativeLaunchInfo } from '../../../src/modules/specs/NativeSystem';
import { createTurboEvent, invokeAsync } from './nativeEvents';
import type { PlatformName } from './nativeFakes';

export const USER_ALARM_LEVEL = 0.3;

export function createTimerModule() {
  return {
    getMonotonicMs: () => performance.now(),
    waitForDelay: jest.fn(
      (delayMs: number) => new Promise<void>(resolve => setTimeout(resolve, delayMs)),
    ),
  };
}

export function createSystemModule(platform: PlatformName) {
  const features: HardwareFeatures = {
    hasAccelerometer: true,
    hasProximitySensor: true,
    hasMicrophone: true,
    hasWifi: true,
    hasFrontCamera: true,
    hasTorch: true,
    reportsUnlockAttempts: platform === 'android',
  };
  return {
    getHardwareFeatures: async () => features,
    getLaunchInfo: jest.fn((): NativeLaunchInfo => ({ bootId: '1' })),
    setWakeLock: jest.fn(),
    setKeepScreenOn: jest.fn(),
    setShowOverLockScreen: jest.fn(),
  };
}

export function createConditionsModule(platform: PlatformName) {
  const conditions: Conditions = {
    hasUsbAudioOutput: false,
    ...(platform === 'android'
      ? { isAlarmMuted: false, isBackgroundRestricted: false, isMicrophoneBusy: false }
      : { isGuidedAccessEnabled: true, mediaVolume: 0.8 }),
  };
  const onChange = createTurboEvent({ isEnabled: false });
  return {
    conditions,
    getConditions: async () => ({ ...conditions }),
    isScreenLocked: jest.fn(() => false),
    startUpdates: onChange.enable,
    onChange,
  };
}

export function createProximityModule() {
  const onReading = createTurboEvent<ProximityEvent>();
  return {
    startUpdates: jest.fn(() => invokeAsync(() => onReading.emit({ isNear: false }))),
    stopUpdates: jest.fn(),
    onReading,
  };
}

export function createAlarmVolumeModule() {
  const stream = { level: USER_ALARM_LEVEL, areKeysBlocked: false };
  return {
    stream,
    setVolume(level: number) {
      stream.level = level;
    },
    restoreVolume() {
      stream.level = USER_ALARM_LEVEL;
    },
    setVolumeKeysBlocked(isBlocked: boolean) {
      stream.areKeysBlocked = isBlocked;
    },
  };
}

export function createAudioSessionModule() {
  const onInterruption = createTurboEvent<InterruptionEvent>({ isEnabled: false });
  return {
    configureSession: jest.fn(
      async (_isActive: boolean, _isPlaying: boolean, _isRecording: boolean) => {},
    ),
    startUpdates: onInterruption.enable,
    onInterruption,
    onMediaServicesReset: createTurboEvent(),
  };
}

export function createSilentAudioModule() {
  const player = { isPlaying: false };
  return {
    player,
    startLoop: jest.fn(async () => {
      player.isPlaying = true;
    }),
    async stopLoop() {
      player.isPlaying = false;
    },
    isLoopPlaying: jest.fn(async () => player.isPlaying),
  };
}

export function createDeviceAdminModule() {
  const queuedAttempts: QueuedUnlockAttempt[] = [];
  const onUnlockAttemptQueued = createTurboEvent();
  return {
    queuedAttempts,
    reportAttempt(isSuccessful: boolean) {
      queuedAttempts.push({ isSuccessful, epochMs: Date.now() });
      onUnlockAttemptQueued.emit();
    },
    hasScreenLock: jest.fn(async () => true),
    isAdminActive: jest.fn(async () => false),
    requestAdmin: jest.fn(async () => true),
    revokeAdmin: jest.fn(async () => {}),
    drainUnlockAttempts: jest.fn(async () => queuedAttempts.splice(0)),
    onUnlockAttemptQueued,
    onAdminChanged: createTurboEvent(),
  };
}
