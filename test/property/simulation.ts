import { hashSync } from 'bcryptjs';
import type { AlarmEvent } from '../../src/models/alarmEvent';
import { encodeRecord } from '../../src/services/persistence/recordFormat';
import type { PhoneState } from '../fakes/phoneState';
import { TestApp } from '../support/testApp';

/** Six digits each, so that neither can equal a whole timestamp or a whole group of a UUID. */
export const CORRECT_PIN = '482916';
export const WRONG_PIN = '730551';
const PIN_HASH = hashSync(CORRECT_PIN, 4);

/** How long the services may take to retry. A storage call can first take 5 s to time out. */
const RECOVERY_TIMES_MS = { storage: 7500, speaker: 1000, notifier: 2000 };

const FAULT_PREDICATES = {
  storage: (phone: PhoneState) =>
    phone.failingReads.length > 0 || phone.failingWrites.length > 0 || phone.storageDelayMs > 0,
  speaker: (phone: PhoneState) => phone.failingSounds.includes('siren'),
  notifier: (phone: PhoneState) => phone.areNotificationsFailing,
};
type Subsystem = keyof typeof FAULT_PREDICATES;

type CallKind = 'activation' | 'correctPin' | 'wrongPin';

/** One invariant. Each hook throws if it does not hold. */
export interface Invariant {
  /** Called for each new process, before it has read storage. */
  observeProcess?(): void;
  /** Called after each step that leaves the app running. */
  checkStep?(): void;
  /** Called once every fault is cleared and the owner has turned everything off. */
  checkEnd?(): void;
}

/** The app under test, and what the invariants need to know about the steps so far. */
export class Simulation {
  readonly app = new TestApp({
    phone: { isChargerPluggedIn: true, isHeadsetPluggedIn: true, isSensorCovered: true },
  });
  readonly deletedEventIds = new Set<string>();
  readonly deletedPhotoEventIds = new Set<string>();
  /** Every event that the stored history has held at some time. */
  readonly storedEventIds = new Set<string>();
  private readonly pendingCalls = new Map<Promise<unknown>, CallKind>();
  private readonly lastFaultTimesMs = new Map<string, number>();
  private readonly invariants: Invariant[];
  private readonly deferredErrors: unknown[] = [];
  private skippedMs = 0;

  constructor(invariantFactories: ((simulation: Simulation) => Invariant)[]) {
    const { app } = this;
    app.process.kill();
    app.writeStoredText('settings', encodeRecord({ pinHash: PIN_HASH, onboarded: true }));
    app.phone.state.subscribe((_phone, previousPhone) => {
      for (const [subsystem, isFaulty] of Object.entries(FAULT_PREDICATES)) {
        if (isFaulty(previousPhone)) {
          this.lastFaultTimesMs.set(subsystem, this.getRunTimeMs());
        }
      }
    });
    app.phone.disk.subscribe(() =>
      this.readStoredEvents().forEach(({ id }) => this.storedEventIds.add(id)),
    );
    this.invariants = invariantFactories.map(createInvariant => createInvariant(this));
  }

  isRunning(): boolean {
    return this.app.process.isAlive() && this.app.services.stores.startup.getState().isReady;
  }

  /** Starts the app unless it is running, and again if a scheduled kill interrupts the start. */
  async openApp(): Promise<void> {
    while (!this.isRunning()) {
      if (!this.app.process.isAlive()) {
        this.pendingCalls.clear();
        this.app.launchProcess();
        this.invariants.forEach(invariant => invariant.observeProcess?.());
      }
      await this.app.advanceTime(this.app.phone.state.getState().storageDelayMs);
    }
  }

  readStoredEvents(): AlarmEvent[] {
    const text = this.app.readStoredText('events');
    return text ? JSON.parse(text).data.items : [];
  }

  /** An open event cannot be deleted. */
  recordDeletion(events: readonly AlarmEvent[]): void {
    events
      .filter(event => event.outcome !== null)
      .forEach(({ id }) => this.deletedEventIds.add(id));
  }

  trackCall(kind: CallKind, call: Promise<unknown>): void {
    this.pendingCalls.set(call, kind);
    call.then(
      () => this.pendingCalls.delete(call),
      error => this.deferredErrors.push(error),
    );
  }

  hasPendingCall(kind: CallKind): boolean {
    return [...this.pendingCalls.values()].includes(kind);
  }

  skipTime(durationMs: number): Promise<void> {
    this.skippedMs += durationMs;
    return this.app.skipTime(durationMs);
  }

  /** Excludes skipped time, in which no retry runs. */
  private getRunTimeMs(): number {
    return this.app.phone.clock.getMonotonicMs() - this.skippedMs;
  }

  /** True if `subsystem` has had no fault for its recovery time. */
  isHealthy(subsystem: Subsystem): boolean {
    const { state } = this.app.phone;
    const lastFaultMs = this.lastFaultTimesMs.get(subsystem) ?? -Infinity;
    return (
      !FAULT_PREDICATES[subsystem](state.getState()) &&
      this.getRunTimeMs() - lastFaultMs >= RECOVERY_TIMES_MS[subsystem]
    );
  }

  /** Defers what `listener` throws to checkStep, because the services could catch it. */
  deferErrors<Args extends unknown[]>(listener: (...args: Args) => void): (...args: Args) => void {
    return (...args) => {
      try {
        listener(...args);
      } catch (error) {
        this.deferredErrors.push(error);
      }
    };
  }

  checkStep(): void {
    if (this.deferredErrors.length > 0) {
      throw this.deferredErrors[0];
    }
    if (this.isRunning()) {
      this.invariants.forEach(invariant => invariant.checkStep?.());
    }
  }

  checkEnd(): void {
    this.checkStep();
    this.invariants.forEach(invariant => invariant.checkEnd?.());
  }
}
