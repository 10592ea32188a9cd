import type { Device } from '../../../src/device/device';
import type { Source } from '../../../src/device/source';
import type { PlatformName } from '../../modules/native/nativeFakes';

/** The status of each setting once `restrictSetting` has changed it, and its platform. */
export const RESTRICTED_SETTINGS = [
  { id: 'screenLock', platform: 'android', status: 'blocked' },
  { id: 'background', platform: 'android', status: 'blocked' },
  { id: 'doNotDisturb', platform: 'android', status: 'blocked' },
  { id: 'batteryExemption', platform: 'android', status: 'requestable' },
  { id: 'powerManager', platform: 'android', status: 'requestable' },
  { id: 'fullScreen', platform: 'android', status: 'requestable' },
  { id: 'admin', platform: 'android', status: 'requestable' },
  { id: 'guidedAccess', platform: 'ios', status: 'blocked' },
] as const;
export type RestrictedSetting = (typeof RESTRICTED_SETTINGS)[number];
export type PolledSensorId = 'power' | 'headset' | 'wifi';
export type HangingCall = 'showNotification' | 'startForegroundService' | 'playSound';

/**
 * A Device and the phone around it. It starts in the foreground with every permission granted,
 * charging at 40%, with a headset plugged in and on the Wi-Fi network "Home".
 */
export interface ContractPhone {
  device: Device;
  advanceTime(durationMs: number): Promise<void>;
  shiftWallClock(offsetMs: number): void;
  leaveApp(): void;
  lockScreen(): void;
  startCall(): void;
  disconnectSensor(id: PolledSensorId): void;
  attemptUnlock(isSuccessful: boolean): void;
  restrictSetting(setting: RestrictedSetting): void;
  occupyCamera(): void;
  removeSirenFile(): void;
  hangNextCall(name: HangingCall): void;
  /** The system ends the foreground service or the silent audio, without an event. */
  stopServiceExternally(): void;
  pressServiceNotification(): void;
  isServiceRunning(): boolean;
  getNotificationTitles(): string[];
  /** The system volume in percent for each playing sound. */
  getPlayingVolumes(): number[];
}

export type DefineCases = (createPhone: () => ContractPhone, platform: PlatformName) => void;

/** Returns the list to which `source`'s values are appended. */
export function collectValues<Value>(source: Source<Value>): Value[] {
  const values: Value[] = [];
  source.subscribe(value => values.push(value));
  return values;
}

/** Settles like `promise`, after enough time for any call to have finished. */
export async function waitForResult<Result>(
  phone: ContractPhone,
  promise: Promise<Result>,
): Promise<Result> {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  await phone.advanceTime(5000);
  if (!isSettled) {
    throw new Error('The promise did not settle within 5000 simulated ms');
  }
  return promise;
}
