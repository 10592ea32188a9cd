import type { CancelTimer } from '../../src/device/clock';
import { waitForDelay } from '../../src/utils/timers';
import type { FakeProcess } from './fakeProcess';

const DEFAULT_LATE_DELAY_MS = 8000;

/** 'reject' and 'hang' have no effect on the phone. 'late' takes effect at once. */
const ASYNC_CALL_NAMES = [
  'camera.capturePhoto',
  'notifier.showNotification',
  'notifier.scheduleNotification',
  'notifier.cancelNotification',
  'notifier.startForegroundService',
  'notifier.stopForegroundService',
  'permissions.checkPermission',
  'permissions.requestPermission',
  'permissions.openSettings',
  'permissions.revokeAdmin',
  'photoDirectory.saveFile',
  'photoDirectory.deleteFile',
  'photoDirectory.listFiles',
  'storage.getItem',
  'storage.setItem',
  'system.getCapabilities',
  'system.getAudioStatus',
] as const;

/** These answer through callbacks. 'reject' and 'hang' never start, and 'late' starts late. */
const STREAM_CALL_NAMES = [
  'sensors.accelerometer',
  'sensors.microphone',
  'sensors.proximity',
  'sensors.power',
  'sensors.headset',
  'sensors.wifi',
  'sensors.unlockAttempts',
  'speaker.playSound',
] as const;

/** These can fail only by throwing, which they do in every mode. */
const SYNC_CALL_NAMES = [
  'camera.loadLibrary',
  'camera.openPhotoSession',
  'camera.openTorchSession',
  'camera.setTorch',
  'camera.closeSession',
  'speaker.setVolume',
  'speaker.stop',
  'system.getLaunchInfo',
  'system.isScreenLocked',
  'system.setWakeLock',
  'system.setKeepScreenOn',
  'system.setShowOverLockScreen',
  'system.setRestartPolicy',
  'systemLog.writeError',
  'vibrator.startVibration',
  'vibrator.cancelVibration',
] as const;

export const DEVICE_CALL_NAMES = [...ASYNC_CALL_NAMES, ...STREAM_CALL_NAMES, ...SYNC_CALL_NAMES];
export const CALL_FAULT_MODES = ['throw', 'reject', 'hang', 'late'] as const;

export type AsyncCallName = (typeof ASYNC_CALL_NAMES)[number];
type StreamCallName = (typeof STREAM_CALL_NAMES)[number];
type SyncCallName = (typeof SYNC_CALL_NAMES)[number];
export type DeviceCallName = (typeof DEVICE_CALL_NAMES)[number];

export interface CallFault {
  mode: (typeof CALL_FAULT_MODES)[number];
  /** The first call that meets the fault clears it. */
  isOnce?: boolean;
  /** The delay of mode 'late'. The default is DEFAULT_LATE_DELAY_MS. */
  delayMs?: number;
}

function createFaultError(name: DeviceCallName): Error {
  return new Error(`Injected fault in ${name}`);
}

/** Returns the fault that applies to this call, and throws if its mode is 'throw'. */
function consumeFault(
  { phone, isAlive }: FakeProcess,
  name: DeviceCallName,
): CallFault | undefined {
  const fault = isAlive() ? phone.state.getState().callFaults[name] : undefined;
  if (fault?.isOnce) {
    phone.setCallFault(name, null);
  }
  if (fault?.mode === 'throw') {
    throw createFaultError(name);
  }
  return fault;
}

export function throwIfFaulty(process: FakeProcess, name: SyncCallName): void {
  if (consumeFault(process, name)) {
    throw createFaultError(name);
  }
}

/** Runs `operation` unless the call has a fault or the process is dead. */
export function callSync(process: FakeProcess, name: SyncCallName, operation: () => void): void {
  throwIfFaulty(process, name);
  if (process.isAlive()) {
    operation();
  }
}

export function callAsync<Result>(
  process: FakeProcess,
  name: AsyncCallName,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  const fault = consumeFault(process, name);
  switch (fault?.mode) {
    case 'reject':
      return process.callSystem(() => Promise.reject(createFaultError(name)));
    case 'hang':
      return new Promise(() => {});
    case 'late':
      return process
        .callSystem(operation)
        .finally(() => waitForDelay(process.clock, fault.delayMs ?? DEFAULT_LATE_DELAY_MS));
    default:
      return process.callSystem(operation);
  }
}

/** Calls `onOpen` at once if the call has no fault. Returns a function that cancels a late call. */
export function openStream(
  process: FakeProcess,
  name: StreamCallName,
  onOpen: () => void,
  onReject: () => void = () => {},
): CancelTimer {
  const fault = consumeFault(process, name);
  switch (fault?.mode) {
    case 'reject':
      return process.clock.startTimer(0, onReject);
    case 'hang':
      return () => {};
    case 'late':
      return process.clock.startTimer(fault.delayMs ?? DEFAULT_LATE_DELAY_MS, onOpen);
    default:
      onOpen();
      return () => {};
  }
}
