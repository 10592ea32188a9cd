import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SystemPermissionStatus } from '../../src/device/permissions';
import type { Vector } from '../../src/models/motion';
import type { PermissionId } from '../../src/models/permission';
import type { SoundId } from '../../src/models/settings';
import { concatSamples } from '../signals/audioSynthesis';
import { createRestSignal, type MotionSignal } from '../signals/motionSignals';
import { createRoomNoise } from '../signals/soundSignals';
import { createAppLifecycle, type AppLifecycle } from './appLifecycle';
import type { CallFault, DeviceCallName } from './callFaults';
import { createFakeProcess } from './fakeProcess';
import { createManualClock, type ManualClock } from './manualClock';
import { createNotificationCenter, type NotificationCenter } from './notificationCenter';
import { DEFAULT_PHONE_STATE, type Disk, type PhoneState } from './phoneState';
import { createScreenControls, type ScreenControls } from './screenControls';

const ROOM_NOISE = createRoomNoise(1000);

/** What the phone cannot decide by itself. */
export interface PhoneOptions {
  initialEpochMs: number;
  /** Resolves with whether the user allows the permission. */
  promptForPermission(id: PermissionId): Promise<boolean>;
  /** Resolves with the content of a photo. */
  captureImage(): Promise<string>;
  getSoundDurationMs(soundId: SoundId): number;
}

/** A simulated phone. Tests and the browser panel act on it; the app sees only a Device. */
export interface FakePhone extends AppLifecycle, ScreenControls {
  options: PhoneOptions;
  clock: ManualClock;
  state: StoreApi<PhoneState>;
  disk: StoreApi<Disk>;
  notificationCenter: NotificationCenter;
  /** The lines that the app has written to the system log. */
  systemLog: string[];
  setPermission(id: PermissionId, status: SystemPermissionStatus): void;
  /** A null `fault` clears it. */
  setCallFault(name: DeviceCallName, fault: CallFault | null): void;
  playMotion(signal: MotionSignal): void;
  readAcceleration(monotonicMs: number): Vector;
  /** Queues `samples` for the microphone, which hears a quiet room otherwise. */
  playAudio(samples: Int16Array): void;
  readAudio(sampleCount: number): Int16Array;
  discardAudio(): void;
}

export function createFakePhone(options: PhoneOptions): FakePhone {
  const clock = createManualClock(options.initialEpochMs);
  const state = createStore(() => DEFAULT_PHONE_STATE);
  const notificationCenter = createNotificationCenter(state, clock);
  const lifecycle = createAppLifecycle(state, clock, notificationCenter, launchKind =>
    createFakeProcess(phone, launchKind),
  );
  let motion = { signal: createRestSignal(), startMs: 0 };
  let queuedAudio: Int16Array = new Int16Array(0);
  let noiseIndex = 0;

  const phone: FakePhone = {
    ...lifecycle,
    ...createScreenControls(state, clock, notificationCenter, lifecycle),
    options,
    clock,
    state,
    disk: createStore<Disk>(() => ({ items: {}, files: {} })),
    notificationCenter,
    systemLog: [],
    setPermission(id, status) {
      state.setState(({ permissions }) => ({ permissions: { ...permissions, [id]: status } }));
    },
    setCallFault(name, fault) {
      const callFaults = { ...state.getState().callFaults };
      delete callFaults[name];
      state.setState({ callFaults: fault ? { ...callFaults, [name]: fault } : callFaults });
    },
    playMotion(signal) {
      motion = { signal, startMs: clock.getMonotonicMs() };
    },
    readAcceleration: monotonicMs => motion.signal(Math.max(0, monotonicMs - motion.startMs)),
    playAudio(samples) {
      queuedAudio = concatSamples(queuedAudio, samples);
    },
    readAudio(sampleCount) {
      if (noiseIndex + sampleCount > ROOM_NOISE.length) {
        noiseIndex = 0;
      }
      const chunk = ROOM_NOISE.slice(noiseIndex, noiseIndex + sampleCount);
      noiseIndex += sampleCount;
      chunk.set(queuedAudio.subarray(0, sampleCount));
      queuedAudio = queuedAudio.subarray(sampleCount);
      return chunk;
    },
    discardAudio() {
      queuedAudio = new Int16Array(0);
    },
  };
  return phone;
}
