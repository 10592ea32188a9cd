import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionId } from '../../src/models/permission';
import { startServices, type Services } from '../../src/services/startServices';
import { createFakeDevice } from '../../test/fakes/fakeDevice';
import { createFakePhone, type FakePhone } from '../../test/fakes/fakePhone';
import type { FakeProcess } from '../../test/fakes/fakeProcess';
import { DEFAULT_PHONE_STATE, type Disk, type PhoneState } from '../../test/fakes/phoneState';
import { getAudibleVolumePercent } from '../../test/fakes/platformRules';
import { createBrowserCamera, type BrowserCamera } from './browserCamera';
import { loadBrowserSpeaker, type BrowserSpeaker } from './browserSpeaker';
import { followColorScheme, persistStore } from './browserSync';
import { startClockRunner } from './clockRunner';
import { POSE_SIGNALS, type Pose } from './poses';

const INITIAL_PHONE_STATE: PhoneState = {
  ...DEFAULT_PHONE_STATE,
  permissions: { ...DEFAULT_PHONE_STATE.permissions, guidedAccess: 'blocked' },
};

/** The latest launch of the app. Its process may have ended. */
export interface Session {
  process: FakeProcess;
  services: Services;
  launchCount: number;
  /** False until the process first comes to the foreground. */
  hasScreen: boolean;
}

interface PermissionRequest {
  id: PermissionId;
  sendAnswer(isAllowed: boolean): void;
}

interface Scene {
  pose: Pose;
  /** How far the phone's wall clock is ahead of the computer's. */
  skippedMs: number;
}

/** The fake phone, connected to the browser's time, storage, speaker and camera. */
export interface Simulator {
  phone: FakePhone;
  speaker: BrowserSpeaker;
  camera: BrowserCamera;
  session: StoreApi<Session>;
  scene: StoreApi<Scene>;
  permissionPrompt: StoreApi<{ request: PermissionRequest | null }>;
  setPose(pose: Pose): void;
  /** Runs every timer and sensor reading of the next `durationMs` at once. */
  advanceTime(durationMs: number): Promise<void>;
  shiftWallClock(offsetMs: number): void;
  /** Kills the app and opens it again, with `disk` in place of its data if given. */
  restartApp(disk?: Disk): void;
  setPlatform(platform: PhoneState['platform']): void;
  resetToFirstLaunch(): void;
}

export async function createSimulator(): Promise<Simulator> {
  const speaker = await loadBrowserSpeaker();
  const camera = createBrowserCamera();
  const permissionPrompt = createStore<{ request: PermissionRequest | null }>(() => ({
    request: null,
  }));
  const scene = createStore<Scene>(() => ({ pose: 'resting', skippedMs: 0 }));
  persistStore('scene', scene);

  const phone = createFakePhone({
    initialEpochMs: Date.now() + scene.getState().skippedMs,
    captureImage: camera.captureImage,
    getSoundDurationMs: speaker.getDurationMs,
    promptForPermission: id =>
      new Promise<boolean>(sendAnswer =>
        permissionPrompt.setState({ request: { id, sendAnswer } }),
      ).finally(() => permissionPrompt.setState({ request: null })),
  });
  phone.state.setState(INITIAL_PHONE_STATE);
  persistStore('phone', phone.state);
  persistStore('disk', phone.disk);
  // Closing the page records no exit time, and ends the timers of scheduled notifications.
  phone.state.setState({ previousExitAt: null, scheduledNotifications: [] });
  followColorScheme(phone);
  setPose(scene.getState().pose);
  const advanceClock = startClockRunner(phone.clock);

  // openApp fills the store before it returns.
  const session = createStore(() => ({ launchCount: 0 }) as Session);
  phone.installApp(startSession);
  phone.openApp();
  phone.state.subscribe(handlePhoneChange);

  function startSession(process: FakeProcess): void {
    session.setState({
      process,
      services: startServices(createFakeDevice(process)),
      launchCount: session.getState().launchCount + 1,
      hasScreen: phone.state.getState().isForeground,
    });
    process.outputs.subscribe(updateSpeaker);
  }

  function handlePhoneChange({ isForeground }: PhoneState): void {
    updateSpeaker();
    if (!phone.getProcess()) {
      permissionPrompt.setState({ request: null });
    } else if (isForeground && !session.getState().hasScreen) {
      session.setState({ hasScreen: true });
    }
  }

  function updateSpeaker(): void {
    const outputs = session.getState().process.outputs.getState();
    const volumePercent = getAudibleVolumePercent(phone.state.getState(), outputs);
    const playback = outputs.playbacks.at(0);
    speaker.setPlayback(playback && { ...playback, volumePercent });
  }

  function setPose(pose: Pose): void {
    scene.setState({ pose });
    phone.playMotion(POSE_SIGNALS[pose]());
  }

  function addClockOffset(offsetMs: number): void {
    scene.setState(({ skippedMs }) => ({ skippedMs: skippedMs + offsetMs }));
  }

  function restartApp(disk = phone.disk.getState()): void {
    phone.getProcess()?.kill();
    phone.disk.setState(disk, true);
    phone.openApp();
  }

  /** Ends the process and removes all that it has registered with the system. */
  function clearSystemState(): void {
    phone.getProcess()?.kill();
    const { notifications, scheduledNotifications } = phone.state.getState();
    for (const { id } of [...notifications, ...scheduledNotifications]) {
      phone.notificationCenter.cancelNotification(id);
    }
    phone.state.setState({ restartPolicy: null, queuedUnlockAttempts: [] });
  }

  return {
    phone,
    speaker,
    camera,
    session,
    scene,
    permissionPrompt,
    setPose,
    restartApp,
    advanceTime(durationMs) {
      addClockOffset(durationMs);
      return advanceClock(durationMs);
    },
    shiftWallClock(offsetMs) {
      addClockOffset(offsetMs);
      phone.clock.shiftWallClock(offsetMs);
    },
    setPlatform(platform) {
      clearSystemState();
      phone.state.setState({ platform });
      restartApp();
    },
    resetToFirstLaunch() {
      clearSystemState();
      phone.state.setState(({ display }) => ({ ...INITIAL_PHONE_STATE, display }));
      setPose('resting');
      restartApp(phone.disk.getInitialState());
    },
  };
}
