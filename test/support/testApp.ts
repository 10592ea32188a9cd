import { hashSync } from 'bcryptjs';
import type { Device } from '../../src/device/device';
import type { Unsubscribe } from '../../src/device/source';
import type { AlarmEvent } from '../../src/models/alarmEvent';
import type { DetectorId, DetectorState } from '../../src/models/detector';
import type { IntruderPhoto } from '../../src/models/intruderPhoto';
import type { PinResult } from '../../src/models/pin';
import type { Preferences, SoundId } from '../../src/models/settings';
import { encodeRecord } from '../../src/services/persistence/recordFormat';
import { startServices, type Services } from '../../src/services/startServices';
import type { RecordName } from '../../src/stores/recordStores';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFakePhone, type FakePhone } from '../fakes/fakePhone';
import type { FakeProcess } from '../fakes/fakeProcess';
import type { PhoneState, ProcessOutputs } from '../fakes/phoneState';
import { getAudibleVolumePercent } from '../fakes/platformRules';
import { advanceClock } from './advanceClock';

export const PIN = '1234';
export const WRONG_PIN = '9999';
export const START_EPOCH_MS = new Date(2027, 0, 15, 14, 0).getTime();
export const MINUTE_MS = 60_000;

/** The minimum bcrypt cost keeps the tests fast. */
const PIN_HASH = hashSync(PIN, 4);
const SETTLE_STEP_MS = 16;
const SETTLE_TIMEOUT_MS = 20_000;

export interface TestAppOptions {
  phone?: Partial<PhoneState>;
  permissions?: Partial<PhoneState['permissions']>;
  preferences?: Partial<Preferences>;
  isFirstLaunch?: boolean;
}

/** The real services on a fake phone, with no screen mounted. */
export class TestApp {
  readonly phone: FakePhone = createFakePhone({
    initialEpochMs: START_EPOCH_MS,
    promptForPermission: async () => true,
    captureImage: async () => 'jpeg-content',
    getSoundDurationMs: () => 3000,
  });
  // These three belong to the latest process, and are replaced at each launch.
  process!: FakeProcess;
  device!: Device;
  services!: Services;

  constructor({ phone = {}, permissions, preferences, isFirstLaunch }: TestAppOptions) {
    this.setPhone(phone);
    this.setPhone({ permissions: { ...this.phone.state.getState().permissions, ...permissions } });
    if (!isFirstLaunch) {
      const settings = { pinHash: PIN_HASH, onboarded: true, ...preferences };
      this.writeStoredText('settings', encodeRecord(settings));
    }
    this.phone.installApp(process => {
      this.process = process;
      this.device = createFakeDevice(process);
      this.services = startServices(this.device);
    });
    this.launchProcess();
  }

  /** Kills the process if it is running, and starts a new one on the same phone. */
  launchProcess(): void {
    this.phone.launchProcess();
  }

  /** Like launchProcess, but waits until the stored state is restored. */
  async restartApp(): Promise<void> {
    this.launchProcess();
    await this.waitFor(this.services.ready);
  }

  lockScreen(): Promise<void> {
    return this.runPhoneAction(this.phone.lockScreen);
  }

  unlockScreen(): Promise<void> {
    return this.runPhoneAction(this.phone.unlockScreen);
  }

  openApp(): Promise<void> {
    return this.runPhoneAction(this.phone.openApp);
  }

  leaveApp(): Promise<void> {
    return this.runPhoneAction(this.phone.leaveApp);
  }

  pressServiceNotification(): Promise<void> {
    return this.runPhoneAction(this.phone.pressServiceNotification);
  }

  killApp(): Promise<void> {
    return this.runPhoneAction(this.phone.killApp);
  }

  crashApp(): Promise<void> {
    return this.runPhoneAction(this.phone.crashApp);
  }

  forceStopApp(): Promise<void> {
    return this.runPhoneAction(this.phone.forceStopApp);
  }

  updateApp(): Promise<void> {
    return this.runPhoneAction(this.phone.updateApp);
  }

  rebootPhone(): Promise<void> {
    return this.runPhoneAction(this.phone.rebootPhone);
  }

  /** Runs `action` and lets promises settle. If it starts a process, waits until that is ready. */
  private async runPhoneAction(action: () => void): Promise<void> {
    const previousProcess = this.process;
    action();
    await (this.process === previousProcess
      ? this.advanceTime(0)
      : this.waitFor(this.services.ready));
  }

  /** Kills the process right after `writeCount` more changes to storage or the photo directory. */
  killAfterWrites(writeCount: number): Unsubscribe {
    let remainingCount = writeCount;
    const unsubscribe = this.phone.disk.subscribe(() => {
      remainingCount -= 1;
      if (remainingCount === 0) {
        unsubscribe();
        this.process.kill();
      }
    });
    return unsubscribe;
  }

  advanceTime(durationMs: number): Promise<void> {
    return advanceClock(this.phone.clock, durationMs);
  }

  /** Like advanceTime, but without the sensor samples and interval ticks in between. */
  async skipTime(durationMs: number): Promise<void> {
    this.phone.clock.skipTime(durationMs);
    await this.advanceTime(0);
  }

  /** Advances time until `promise` settles. */
  async waitFor<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => (isSettled = true));
    await this.advanceTime(0);
    for (let elapsedMs = 0; !isSettled; elapsedMs += SETTLE_STEP_MS) {
      if (elapsedMs > SETTLE_TIMEOUT_MS) {
        throw new Error(`Promise did not settle within ${SETTLE_TIMEOUT_MS} simulated ms`);
      }
      await this.advanceTime(SETTLE_STEP_MS);
    }
    return promise;
  }

  async activateDetector(id: DetectorId): Promise<void> {
    await this.waitFor(this.services.arming.activateDetector(id));
  }

  /** Activates each detector and waits for the countdown. */
  async armDetectors(...ids: DetectorId[]): Promise<void> {
    for (const id of ids) {
      await this.activateDetector(id);
    }
    await this.advanceTime(this.services.stores.settings.getState().armDelaySec * 1000);
  }

  /** Enters `pin` as the Alarm screen does. */
  enterPin(pin: string): Promise<PinResult> {
    return this.waitFor(this.services.stop.stopAlarmWithPin(pin));
  }

  setPhone(changes: Partial<PhoneState>): void {
    this.phone.state.setState(changes);
  }

  /** Applies `changes` and waits for longer than any detector takes to confirm one. */
  async changePhone(changes: Partial<PhoneState>): Promise<void> {
    this.setPhone(changes);
    await this.advanceTime(2000);
  }

  getDetectorState(id: DetectorId): DetectorState {
    return this.services.stores.detectors.getState()[id].state;
  }

  getEvents(): readonly AlarmEvent[] {
    return this.services.stores.events.getState().items;
  }

  getPhotos(): readonly IntruderPhoto[] {
    return this.services.stores.photos.getState().items;
  }

  getOutputs(): ProcessOutputs {
    return this.process.outputs.getState();
  }

  getPlayingSounds(): SoundId[] {
    return this.getOutputs().playbacks.map(playback => playback.soundId);
  }

  /** 0 if nothing plays or the system mutes it. */
  getAudibleVolumePercent(): number {
    return getAudibleVolumePercent(this.phone.state.getState(), this.getOutputs());
  }

  getNotifications(): PhoneState['notifications'] {
    return this.phone.state.getState().notifications;
  }

  getFileNames(): string[] {
    return Object.keys(this.phone.disk.getState().files);
  }

  readStoredText(name: RecordName): string {
    return this.phone.disk.getState().items[`lapwing.${name}`];
  }

  writeStoredText(name: RecordName, text: string): void {
    this.phone.disk.setState(({ items }) => ({ items: { ...items, [`lapwing.${name}`]: text } }));
  }
}

export async function startTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const app = new TestApp(options);
  await app.waitFor(app.services.ready);
  return app;
}
