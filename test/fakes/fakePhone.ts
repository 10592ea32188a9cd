import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SystemPermissionStatus } from '../../src/device/permissions';
import type { Vector } from '../../src/models/motion';
import type { PermissionId } from '../../src/models/permission';
import type { SoundId } from '../../src/models/settings';
import { concatSamples } from '../signals/audioSynthesis';
import { createRestSignal, type MotionSignal } from '../signals/motionSignals';
import { createRoomNoise } from '../signals/soundSignals';
import { createManualClock, type ManualClock } from './manualClock';
import { DEFAULT_PHONE_STATE, type Disk, type PhoneState } from './phoneState';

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
export interface FakePhone {
  options: PhoneOptions;
  clock: ManualClock;
  state: StoreApi<PhoneState>;
  disk: StoreApi<Disk>;
  setPermission(id: PermissionId, status: SystemPermissionStatus): void;
  attemptUnlock(isSuccessful: boolean): void;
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
  let motion = { signal: createRestSignal(), startMs: 0 };
  let queuedAudio: Int16Array = new Int16Array(0);
  let noiseIndex = 0;

  return {
    options,
    clock,
    state,
    disk: createStore<Disk>(() => ({ items: {}, files: {} })),
    setPermission(id, status) {
      state.setState(({ permissions }) => ({ permissions: { ...permissions, [id]: status } }));
    },
    attemptUnlock(isSuccessful) {
      const attempt = { isSuccessful, epochMs: clock.getEpochMs() };
      state.setState({ queuedUnlockAttempts: [...state.getState().queuedUnlockAttempts, attempt] });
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
}
