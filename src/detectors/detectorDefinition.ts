import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../device/clock';
import type { Capabilities } from '../device/system';
import type { TriggerDetails } from '../models/alarmEvent';
import type { Baseline, PreconditionFailure, Detector } from '../models/detector';
import type { FailCounter } from '../models/failCounter';
import type { Settings } from '../models/settings';
import type { SensorId, SharedSensors } from './sharedSensors';

export interface DetectorEnvironment {
  clock: Clock;
  sensors: SharedSensors;
  failCounter: Pick<StoreApi<FailCounter>, 'getState' | 'setState'>;
  getSettings(): Settings;
  hasScreenLock(): Promise<boolean>;
  /** True while the microphone may be picking up the app's own sound. */
  isSpeakerAudible(): boolean;
}

export interface MonitorContext extends DetectorEnvironment {
  getDetector(): Detector;
  /** Ignored unless the detector is armed. */
  saveBaseline(baseline: Baseline): void;
  /** Ignored unless the detector is armed. */
  triggerAlarm(details: TriggerDetails): void;
}

/** When preconditions are checked: on the Activate tap, and again when the countdown ends. */
export type ArmingPhase = 'activation' | 'countdownEnd';

export type ArmReason = 'countdownEnd' | 'alarmEnd' | 'restore';

/** Runs from Activate until the detector is Off. */
export interface DetectorMonitor {
  /** Called each time the detector enters the armed state. */
  handleArmed?(reason: ArmReason): void;
  stop(): void;
}

/** A detector states only whether it can arm, what its baseline is and when it fires. */
export interface DetectorDefinition {
  sensorId: SensorId;
  capability?: keyof Capabilities;
  permission?: 'microphone' | 'admin';
  checkPreconditions?(
    environment: DetectorEnvironment,
    phase: ArmingPhase,
  ): Promise<PreconditionFailure | null>;
  startMonitor(context: MonitorContext): DetectorMonitor;
}
