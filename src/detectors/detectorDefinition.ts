import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../device/clock';
import type { Capabilities } from '../device/system';
import type { EndReason, TriggerDetails } from '../models/alarmEvent';
import type { Baseline, Detector, PreconditionFailure } from '../models/detector';
import type { FailCounter } from '../models/failCounter';
import type { Settings } from '../models/settings';
import type { SensorId } from './sensors/sensorProfiles';
import type { SharedSensors } from './sensors/sharedSensors';

export interface DetectorEnvironment {
  clock: Clock;
  sensors: SharedSensors;
  failCounter: Pick<StoreApi<FailCounter>, 'getState' | 'setState'>;
  getSettings(): Settings;
  isInVehicle(): boolean;
  /** True while the microphone may be picking up the app's own sound. */
  isSpeakerAudible(): boolean;
}

export interface MonitorContext extends DetectorEnvironment {
  bootId: string | null;
  getDetector(): Detector;
  /** Ignored unless the detector is armed. */
  saveBaseline(baseline: Baseline): void;
  /** Ignored unless the detector is armed. */
  triggerAlarm(details: TriggerDetails): void;
  /** Turns the detector off and tells the owner why. */
  abortDetector(reason: PreconditionFailure): void;
  /** Closes the detector's open event, if it has one. Has no effect on a theft alarm. */
  endAlarm(reason: EndReason): void;
  /** Adds `count` to the detector's open event's `failedAttempts`. */
  addFailedAttempts(count: number): void;
  /** Starts the sound of an open alarm now. */
  skipSoundDelay(): void;
  /** Stores a closed event for a trigger that was learned too late to ring. */
  recordLateTrigger(details: TriggerDetails & { triggeredAt: number }): void;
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
  checkPreconditions?(
    environment: DetectorEnvironment,
    phase: ArmingPhase,
  ): Promise<PreconditionFailure | null>;
  startMonitor(context: MonitorContext): DetectorMonitor;
}
