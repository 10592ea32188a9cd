import type { DeviceCallName } from '../fakes/callFaults';
import type { PhoneState } from '../fakes/phoneState';

function hasCallFault(phone: PhoneState, ...namePrefixes: string[]): boolean {
  return (Object.keys(phone.callFaults) as DeviceCallName[]).some(name =>
    namePrefixes.some(prefix => name.startsWith(prefix)),
  );
}

/** `recoveryMs` covers the timeout or late answer of a call that met the fault, and its retry. */
export const SUBSYSTEMS = {
  storage: {
    recoveryMs: 7500,
    isFaulty: (phone: PhoneState) =>
      phone.failingReads.length > 0 ||
      phone.failingWrites.length > 0 ||
      phone.storageDelayMs > 0 ||
      hasCallFault(phone, 'storage.'),
  },
  photoDirectory: {
    recoveryMs: 13_500,
    isFaulty: (phone: PhoneState) =>
      phone.photoFault === 'diskFull' ||
      phone.storageDelayMs > 0 ||
      hasCallFault(phone, 'photoDirectory.'),
  },
  camera: {
    recoveryMs: 8500,
    isFaulty: (phone: PhoneState) => phone.photoFault !== 'none' || hasCallFault(phone, 'camera.'),
  },
  speaker: {
    recoveryMs: 17_500,
    isFaulty: (phone: PhoneState) =>
      phone.failingSounds.includes('siren') || hasCallFault(phone, 'speaker.'),
  },
  notifier: {
    recoveryMs: 7500,
    isFaulty: (phone: PhoneState) =>
      phone.areNotificationsFailing || hasCallFault(phone, 'notifier.', 'system.setRestartPolicy'),
  },
  wakeLock: {
    recoveryMs: 2500,
    isFaulty: (phone: PhoneState) => hasCallFault(phone, 'system.setWakeLock'),
  },
};

export type Subsystem = keyof typeof SUBSYSTEMS;
