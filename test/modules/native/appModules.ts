import type { QueuedUnlockAttempt } from '../../../src/modules/specs/NativeDeviceAdmin';
import type { ProximityEvent } from '../../../src/modules/specs/NativeProximity';
import type { HardwareFeatures } from '../../../src/modules/specs/NativeSystem';
import { createTurboEvent } from './nativeEvents';

export const USER_ALARM_LEVEL = 0.3;

export function createTimerModule() {
  return {
    waitForDelay: jest.fn(
      (delayMs: number) => new Promise<void>(resolve => setTimeout(resolve, delayMs)),
    ),
  };
}

export function createSystemModule() {
  const features: HardwareFeatures = {
    hasAccelerometer: true,
    hasProximitySensor: true,
    hasMicrophone: true,
    hasWifi: true,
    hasTorch: true,
    reportsUnlockAttempts: true,
  };
  return {
    features,
    getHardwareFeatures: async () => features,
    setWakeLock: jest.fn(),
    setShowOverLockScreen: jest.fn(),
  };
}

export function createProximityModule() {
  return {
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
    onReading: createTurboEvent<ProximityEvent>(),
  };
}

export function createAlarmVolumeModule() {
  const stream = { level: USER_ALARM_LEVEL };
  return {
    stream,
    setVolume(level: number) {
      stream.level = level;
    },
    restoreVolume() {
      stream.level = USER_ALARM_LEVEL;
    },
  };
}

export function createAudioSessionModule() {
  return { configureSession: jest.fn(async (_isPlaying: boolean, _isRecording: boolean) => {}) };
}

export function createDeviceAdminModule() {
  const queuedAttempts: QueuedUnlockAttempt[] = [];
  return {
    queuedAttempts,
    hasScreenLock: async () => true,
    isAdminActive: jest.fn(async () => false),
    requestAdmin: jest.fn(async () => true),
    revokeAdmin: jest.fn(async () => {}),
    drainUnlockAttempts: async () => queuedAttempts.splice(0),
    onUnlockAttemptQueued: createTurboEvent(),
    onAdminChanged: createTurboEvent(),
  };
}
