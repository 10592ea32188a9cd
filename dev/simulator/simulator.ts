import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionId } from '../../src/models/permission';
import { startServices, type Services } from '../../src/services/startServices';
import { createFakeDevice } from '../../test/fakes/fakeDevice';
import { createFakePhone, type FakePhone } from '../../test/fakes/fakePhone';
import { createFakeProcess, type FakeProcess } from '../../test/fakes/fakeProcess';
import { DEFAULT_PHONE_STATE, type Disk } from '../../test/fakes/phoneState';
import { createBrowserCamera, type BrowserCamera } from './browserCamera';
import { loadBrowserSpeaker, type BrowserSpeaker } from './browserSpeaker';
import { followColorScheme, persistStore, runInRealTime } from './browserSync';
import { POSE_SIGNALS, type Pose } from './poses';

/** One launch of the app. */
export interface Session {
  process: FakeProcess;
  services: Services;
  launchCount: number;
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
  skipTime(durationMs: number): void;
  /** Kills the app and starts it again, with `disk` in place of its data if given. */
  restartApp(disk?: Disk): void;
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
  persistStore('phone', phone.state);
  persistStore('disk', phone.disk);
  followColorScheme(phone);
  runInRealTime(phone.clock);
  setPose(scene.getState().pose);

  const session = createStore(() => launchApp(1));

  function launchApp(launchCount: number): Session {
    const process = createFakeProcess(phone);
    process.outputs.subscribe(({ playbacks }) => speaker.setPlayback(playbacks.at(0)));
    return { process, services: startServices(createFakeDevice(process)), launchCount };
  }

  function setPose(pose: Pose): void {
    scene.setState({ pose });
    phone.playMotion(POSE_SIGNALS[pose]());
  }

  function restartApp(disk = phone.disk.getState()): void {
    session.getState().process.kill();
    permissionPrompt.setState({ request: null });
    phone.disk.setState(disk);
    phone.state.setState({ isForeground: true });
    session.setState(({ launchCount }) => launchApp(launchCount + 1));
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
    skipTime(durationMs) {
      scene.setState(({ skippedMs }) => ({ skippedMs: skippedMs + durationMs }));
      phone.clock.skipTime(durationMs);
    },
    resetToFirstLaunch() {
      session.getState().process.kill();
      phone.state.setState(({ display }) => ({ ...DEFAULT_PHONE_STATE, display }));
      setPose('resting');
      restartApp(phone.disk.getInitialState());
    },
  };
}
