import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Sensors } from '../device/sensors';
import type { Capabilities } from '../device/system';
import type { PreconditionFailure, DetectorId } from '../models/detector';
import type { PermissionId, PermissionStatus } from '../models/permission';
import type { SoundId } from '../models/settings';
import type { RecordName } from './recordStores';

export interface ArmingFailure {
  blocker: PreconditionFailure;
  /** False if Activate was refused; true if the detector was on and had to be turned off. */
  wasTurnedOff: boolean;
}

export interface Countdown {
  endMonotonicMs: number;
  durationMs: number;
}

export interface StorageStatus {
  unreadRecords: readonly RecordName[];
  damagedRecords: readonly RecordName[];
  hasWriteFailure: boolean;
}

/** State that lasts as long as the process. */
export interface RuntimeStores {
  startup: StoreApi<{ isReady: boolean }>;
  /** Empty until the phone has answered; a missing entry counts as supported. */
  capabilities: StoreApi<Partial<Capabilities>>;
  /** A permission has no entry until it has been checked. */
  permissions: StoreApi<Partial<Record<PermissionId, PermissionStatus>>>;
  armingFailures: StoreApi<Partial<Record<DetectorId, ArmingFailure>>>;
  countdowns: StoreApi<Partial<Record<DetectorId, Countdown>>>;
  stalledSensors: StoreApi<Partial<Record<keyof Sensors, boolean>>>;
  pinLockout: StoreApi<{ countdown?: Countdown }>;
  appLock: StoreApi<{ isUnlocked: boolean }>;
  preview: StoreApi<{ soundId?: SoundId }>;
  storageStatus: StoreApi<StorageStatus>;
}

export function createRuntimeStores(): RuntimeStores {
  return {
    startup: createStore(() => ({ isReady: false })),
    capabilities: createStore(() => ({})),
    permissions: createStore(() => ({})),
    armingFailures: createStore(() => ({})),
    countdowns: createStore(() => ({})),
    stalledSensors: createStore(() => ({})),
    pinLockout: createStore(() => ({})),
    appLock: createStore(() => ({ isUnlocked: false })),
    preview: createStore(() => ({})),
    storageStatus: createStore<StorageStatus>(() => ({
      unreadRecords: [],
      damagedRecords: [],
      hasWriteFailure: false,
    })),
  };
}
