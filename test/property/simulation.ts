import { hashSync } from 'bcryptjs';
import assert from 'node:assert/strict';
import type { AlarmEvent } from '../../src/models/alarmEvent';
import type { Detectors } from '../../src/models/detector';
import type { Preferences } from '../../src/models/settings';
import { encodeRecord } from '../../src/services/persistence/recordFormat';
import { startServices } from '../../src/services/startServices';
import type { RecordName } from '../../src/stores/recordStores';
import { createFakeDevice } from '../fakes/fakeDevice';
import type { FakeProcess } from '../fakes/fakeProcess';
import type { PhoneState } from '../fakes/phoneState';
import { TestApp } from '../support/testApp';
import { Authorization } from './authorization';
import { SUBSYSTEMS, type Subsystem } from './subsystems';

/** Six digits each, so that neither can equal a whole timestamp or a whole group of a UUID. */
export const CORRECT_PIN = '982916';
export const WRONG_PIN = '730551';
const PIN_HASH = hashSync(CORRECT_PIN, 4);

const CHECK_INTERVAL_MS = 1000;
const LAUNCH_TIMEOUT_MS = 10_000;

/** In this state the preconditions of every detector hold. */
export const ARMABLE_STATE: Partial<PhoneState> = {
  isChargerPluggedIn: true,
  isChargingPaused: false,
  batteryPercent: 64,
  isHeadsetPluggedIn: true,
  isSensorCovered: true,
  isWifiConnected: true,
};

export interface Setup {
  platform: PhoneState['platform'];
  permissions: Partial<PhoneState['permissions']>;
  preferences: Partial<Preferences>;
}

/** One invariant. Each hook throws if it does not hold. */
export interface Invariant {
  /** Called for each new process, before it has read storage. */
  observeProcess?(): void;
  /** Called after each action and every CHECK_INTERVAL_MS, whatever the state of the process. */
  checkPhone?(): void;
  /** Like checkPhone, but only while the process is ready and not suspended. */
  checkApp?(): void;
  /** Called once every fault is cleared and the owner has turned everything off. */
  checkEnd?(): void;
}

export type InvariantFactory = (simulation: Simulation) => Invariant;

/** Runs the app on a fake phone, and checks the invariants as time advances. */
export class Simulation {
  readonly app: TestApp;
  readonly authorization: Authorization;
  /** Excludes skipped time, in which no timer runs. */
  elapsedMs = 0;
  /** The part of `elapsedMs` in which a process was ready and not suspended. Never overcounted. */
  runTimeMs = 0;
  pendingActivationCount = 0;
  /** The system kills the process right after this many more changes to the disk. */
  writeCountUntilKill = Infinity;
  private readonly invariants: Invariant[];
  private readonly lastFaultTimesMs = new Map<string, number>();
  private readonly deferredErrors: unknown[] = [];
  /** By message, the run time since which an `assertWithin` has failed at every check. */
  private violationStartsMs = new Map<string, number>();
  private previousViolationStartsMs = new Map<string, number>();

  constructor({ platform, permissions, preferences }: Setup, factories: InvariantFactory[]) {
    const app = new TestApp({ phone: { ...ARMABLE_STATE, platform }, permissions });
    app.process.kill();
    app.writeStoredText(
      'settings',
      encodeRecord({ ...preferences, pinHash: PIN_HASH, onboarded: true }),
    );
    app.phone.installApp(process => this.startApp(process));
    this.app = app;
    this.authorization = new Authorization(app);
    this.invariants = factories.map(createInvariant => createInvariant(this));
    app.phone.state.subscribe((_phone, previousPhone) => this.recordFaults(previousPhone));
    app.phone.disk.subscribe(() => {
      this.writeCountUntilKill -= 1;
      if (this.writeCountUntilKill === 0) {
        app.phone.killApp();
      }
    });
  }

  getPhone(): PhoneState {
    return this.app.phone.state.getState();
  }

  isReady(): boolean {
    return this.app.process.isAlive() && this.app.services.stores.startup.getState().isReady;
  }

  isRunning(): boolean {
    return this.isReady() && !this.app.process.isSuspended();
  }

  isRecordRead(name: RecordName): boolean {
    return !this.app.services.stores.storageStatus.getState().unreadRecords.includes(name);
  }

  /** True if each of `subsystems` has had no fault for its recovery time. */
  isHealthy(...subsystems: Subsystem[]): boolean {
    return subsystems.every(subsystem => {
      const { isFaulty, recoveryMs } = SUBSYSTEMS[subsystem];
      const lastFaultMs = this.lastFaultTimesMs.get(subsystem) ?? -Infinity;
      return this.runTimeMs - lastFaultMs >= recoveryMs && !isFaulty(this.getPhone());
    });
  }

  getOpenEvents(): AlarmEvent[] {
    return this.app.getEvents().filter(event => event.outcome === null);
  }

  /** Empty if the stored text is damaged. */
  readStoredEvents(): AlarmEvent[] {
    try {
      return JSON.parse(this.app.readStoredText('events')).data.items;
    } catch {
      return [];
    }
  }

  readStoredDetectors(): Partial<Detectors> {
    const text = this.app.readStoredText('detectors');
    return text ? JSON.parse(text).data : {};
  }

  /** Brings the app to the foreground, and again if a scheduled kill interrupts its launch. */
  async openApp(): Promise<void> {
    let startMs = this.elapsedMs;
    while (!this.isReady() || !this.getPhone().isForeground) {
      if (this.app.process.isAlive() && this.getPhone().isForeground) {
        assert.ok(this.elapsedMs - startMs < LAUNCH_TIMEOUT_MS, 'App did not become ready');
        await this.advanceTime(CHECK_INTERVAL_MS);
      } else {
        this.app.phone.openApp();
        startMs = this.elapsedMs;
        await this.advanceTime(0);
      }
    }
  }

  async advanceTime(durationMs: number): Promise<void> {
    let remainingMs = durationMs;
    do {
      const intervalMs = Math.min(remainingMs, CHECK_INTERVAL_MS);
      const runningProcess = this.isRunning() ? this.app.process : null;
      await this.app.advanceTime(intervalMs);
      remainingMs -= intervalMs;
      this.elapsedMs += intervalMs;
      this.runTimeMs += this.isRunning() && this.app.process === runningProcess ? intervalMs : 0;
      this.checkInvariants();
    } while (remainingMs > 0);
  }

  /** Resolves with whether `predicate` became true within `timeoutMs`. */
  async advanceTimeUntil(predicate: () => boolean, timeoutMs: number): Promise<boolean> {
    const endMs = this.elapsedMs + timeoutMs;
    while (!predicate() && this.elapsedMs < endMs) {
      await this.advanceTime(CHECK_INTERVAL_MS);
    }
    return predicate();
  }

  /** Throws once `condition` has been false at every check for over `deadlineMs` of run time. */
  assertWithin(deadlineMs: number, condition: boolean, message: string): void {
    if (!condition) {
      const startMs = this.previousViolationStartsMs.get(message) ?? this.runTimeMs;
      this.violationStartsMs.set(message, startMs);
      assert.ok(this.runTimeMs - startMs <= deadlineMs, `${message} after ${deadlineMs} ms`);
    }
  }

  /** Defers what `listener` throws to the next check, because the services would catch it. */
  deferErrors<Args extends unknown[]>(listener: (...args: Args) => void): (...args: Args) => void {
    return (...args) => {
      try {
        listener(...args);
      } catch (error) {
        this.deferredErrors.push(error);
      }
    };
  }

  /** Subscribes to a store of the current process for as long as that process is alive. */
  observeStore<State>(
    store: { subscribe(listener: (state: State, previousState: State) => void): unknown },
    listener: (state: State, previousState: State) => void,
  ): void {
    const { process } = this.app;
    store.subscribe(
      this.deferErrors((state, previousState) => {
        if (process.isAlive()) {
          listener(state, previousState);
        }
      }),
    );
  }

  checkEnd(): void {
    this.invariants.forEach(invariant => invariant.checkEnd?.());
  }

  private checkInvariants(): void {
    if (this.deferredErrors.length > 0) {
      throw this.deferredErrors[0];
    }
    this.previousViolationStartsMs = this.violationStartsMs;
    this.violationStartsMs = new Map();
    this.invariants.forEach(invariant => invariant.checkPhone?.());
    if (this.isRunning()) {
      this.invariants.forEach(invariant => invariant.checkApp?.());
    }
  }

  private recordFaults(phone: PhoneState): void {
    for (const [subsystem, { isFaulty }] of Object.entries(SUBSYSTEMS)) {
      if (isFaulty(phone)) {
        // `runTimeMs` advances only at the end of the current interval.
        this.lastFaultTimesMs.set(subsystem, this.runTimeMs + CHECK_INTERVAL_MS);
      }
    }
  }

  private startApp(process: FakeProcess): void {
    const device = createFakeDevice(process);
    Object.assign(this.app, { process, device, services: startServices(device) });
    process.uncaughtErrors.subscribe(error => this.deferredErrors.push(error));
    this.pendingActivationCount = 0;
    this.violationStartsMs.clear();
    this.authorization.handleProcessStart();
    this.invariants.forEach(invariant => invariant.observeProcess?.());
  }
}
