import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BackgroundAccess } from '../device/notifier';
import type { Sensors } from '../device/sensors';
import type { AudioStatus, Capabilities } from '../device/system';
import type { AlarmEvent } from '../models/alarmEvent';
import type { Countdown, SoundDelay } from '../models/countdown';
import { DETECTOR_IDS, type DetectorId, type PreconditionFailure } from '../models/detector';
import type { DetectorStatuses } from '../models/detectorStatus';
import type { PermissionId, PermissionStatus } from '../models/permission';
import type { SoundId } from '../models/settings';
import type { ListState, RecordName } from './recordStores';

export interface ActiveAlarm {
  /** The events that are open in this process, newest first. */
  openEvents: readonly AlarmEvent[];
  soundDelay: SoundDelay | null;
  /** The monotonic time up to which their ring durations are counted. */
  countedUntilMs: number;
}

export interface ArmingFailure {
  reason: PreconditionFailure;
  /** False if Activate was refused; true if the detector was on and had to be turned off. */
  wasTurnedOff: boolean;
}

export interface PhoneConditions extends AudioStatus {
  /** Unplugged and under LOW_BATTERY_PERCENT. */
  isBatteryLow: boolean;
  /** The level at which the phone has stopped charging by itself, if it has. */
  chargeLimitPercent: number | null;
}

/** The device calls that a status depends on. A permission id stands for its check. */
export type MonitoredCall = PermissionId | 'audioStatus' | 'foregroundService' | 'wakeLock';

export type FaultNoticePhase = 'none' | 'pending' | 'due';

export interface StorageStatus {
  /** The app runs on their defaults and does not write them. */
  unreadRecords: readonly RecordName[];
  /** True if a record is unread because a later release wrote it. */
  hasNewerFormat: boolean;
  hasWriteFailure: boolean;
}

export interface ErrorLogEntry {
  /** The part of the app that failed. */
  source: string;
  message: string;
  occurrenceCount: number;
  lastOccurredAt: number;
}

/** State that lasts as long as the process. */
export interface RuntimeStores {
  startup: StoreApi<{ isReady: boolean }>;
  /** Incomplete until the phone has answered; a missing entry counts as supported. */
  capabilities: StoreApi<Partial<Capabilities>>;
  /** A permission has no entry until it has been checked. */
  permissions: StoreApi<Partial<Record<PermissionId, PermissionStatus>>>;
  conditions: StoreApi<PhoneConditions>;
  unhealthySensors: StoreApi<Partial<Record<keyof Sensors, boolean>>>;
  /** True from a call's failure until it succeeds again. */
  failingCalls: StoreApi<Partial<Record<MonitoredCall, boolean>>>;
  /** `access` is null until the service has started. */
  foregroundService: StoreApi<{ access: BackgroundAccess | null }>;
  statuses: StoreApi<DetectorStatuses>;
  /** 'pending': a fault is being timed. 'due': its notification is shown. */
  faultNotice: StoreApi<{ phase: FaultNoticePhase }>;
  activeAlarm: StoreApi<ActiveAlarm>;
  /** When the latest downtime of over MIN_GAP_MS ended. */
  downtime: StoreApi<{ endMonotonicMs?: number }>;
  armingFailures: StoreApi<Partial<Record<DetectorId, ArmingFailure>>>;
  countdowns: StoreApi<Partial<Record<DetectorId, Countdown>>>;
  /** `isRequested`: the ongoing notification was tapped, and the keypad has not opened yet. */
  turnOff: StoreApi<{ isRequested: boolean; isPinWaived: boolean }>;
  pinLockout: StoreApi<{ countdown?: Countdown }>;
  appLock: StoreApi<{ isUnlocked: boolean }>;
  preview: StoreApi<{ soundId?: SoundId }>;
  storageStatus: StoreApi<StorageStatus>;
  errorLog: StoreApi<ListState<ErrorLogEntry>>;
}

export function createRuntimeStores(recordNames: readonly RecordName[]): RuntimeStores {
  const offStatuses = DETECTOR_IDS.map(id => [id, { state: 'off', fault: null }]);
  return {
    startup: createStore(() => ({ isReady: false })),
    capabilities: createStore(() => ({})),
    permissions: createStore(() => ({})),
    conditions: createStore<PhoneConditions>(() => ({
      isMicrophoneBusy: false,
      mediaVolumePercent: null,
      isBatteryLow: false,
      chargeLimitPercent: null,
    })),
    unhealthySensors: createStore(() => ({})),
    failingCalls: createStore(() => ({})),
    foregroundService: createStore<{ access: BackgroundAccess | null }>(() => ({ access: null })),
    statuses: createStore<DetectorStatuses>(() => Object.fromEntries(offStatuses)),
    faultNotice: createStore<{ phase: FaultNoticePhase }>(() => ({ phase: 'none' })),
    activeAlarm: createStore<ActiveAlarm>(() => ({
      openEvents: [],
      soundDelay: null,
      countedUntilMs: 0,
    })),
    downtime: createStore(() => ({})),
    armingFailures: createStore(() => ({})),
    countdowns: createStore(() => ({})),
    turnOff: createStore(() => ({ isRequested: false, isPinWaived: false })),
    pinLockout: createStore(() => ({})),
    appLock: createStore(() => ({ isUnlocked: false })),
    preview: createStore(() => ({})),
    storageStatus: createStore<StorageStatus>(() => ({
      unreadRecords: recordNames,
      hasNewerFormat: false,
      hasWriteFailure: false,
    })),
    errorLog: createStore<ListState<ErrorLogEntry>>(() => ({ items: [] })),
  };
}
