import type { DetectorId } from '../../src/models/detector';
import type { TestApp } from '../support/testApp';
import { PIN_WAIVER_MS } from './rules';

/** A call that was given the correct PIN and has not resolved yet. */
export interface PinCall {
  purpose: 'stopAlarm' | 'turnOff' | 'unlockApp' | 'changePin';
  detectorIds: readonly DetectorId[];
}

/** What the holder of the phone is entitled to do, judged only by what they have entered. */
export class Authorization {
  readonly pendingPinCalls = new Set<PinCall>();
  /** The theft detectors that were activated and have not been turned off legitimately. */
  readonly protectedDetectorIds = new Set<DetectorId>();
  /** The events that an authorized command has deleted. */
  readonly deletedEventIds = new Set<string>();
  /** The events whose photo an authorized command has deleted, with or without the event. */
  readonly deletedPhotoEventIds = new Set<string>();
  /** Set during the synchronous part of a command. 'waived' allows only turning off. */
  currentCommand: 'authorized' | 'waived' | 'unauthorized' | null = null;
  /** Monotonic. */
  lastCorrectPinMs = -Infinity;
  private isUnlocked = false;
  private waiverEndMs = -Infinity;

  constructor(private readonly app: TestApp) {
    app.phone.state.subscribe(({ isForeground }) => {
      if (!isForeground) {
        this.revokeAccess();
      }
    });
  }

  handleProcessStart(): void {
    this.pendingPinCalls.clear();
    this.revokeAccess();
  }

  setUnlocked(isUnlocked: boolean): void {
    this.isUnlocked = isUnlocked && this.app.phone.state.getState().isForeground;
  }

  /** Call it when a PIN has stopped an alarm. */
  startWaiver(): void {
    const { state, clock } = this.app.phone;
    if (state.getState().isForeground && !state.getState().isLocked) {
      this.waiverEndMs = clock.getMonotonicMs() + PIN_WAIVER_MS;
    }
  }

  /** Runs a command of Settings or History. `command` is told whether it is authorized. */
  runGuardedCommand(command: (isAuthorized: boolean) => void): void {
    const isAuthorized = this.isUnlocked || this.protectedDetectorIds.size === 0;
    this.currentCommand = isAuthorized ? 'authorized' : 'unauthorized';
    command(isAuthorized);
    this.currentCommand = null;
  }

  runTurnOffWithoutPin(command: () => void): void {
    const isWaived = this.app.phone.clock.getMonotonicMs() <= this.waiverEndMs;
    this.currentCommand = isWaived ? 'waived' : 'unauthorized';
    command();
    this.currentCommand = null;
  }

  hasPendingPinCall(predicate: (call: PinCall) => boolean = () => true): boolean {
    return [...this.pendingPinCalls].some(predicate);
  }

  private revokeAccess(): void {
    this.isUnlocked = false;
    this.waiverEndMs = -Infinity;
  }
}
