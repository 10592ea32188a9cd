import { clock } from './clock';
import { createTaskQueue, ignoreError } from '../utils/promises';
import NativeAudioSession from './specs/NativeAudioSession';

// The reported output route can lag a change of the session.
const ROUTE_SETTLE_MS = 1000;

/** The iOS audio session, shared by speaker and microphone. It has no effect on Android. */
export interface AudioSession {
  /** Each setter also reactivates an interrupted session, and never rejects. */
  setPlaying(isPlaying: boolean): Promise<void>;
  setRecording(isRecording: boolean): Promise<void>;
  isSpeakerForced(): boolean;
}

export function createAudioSession(): AudioSession {
  const enqueueTask = createTaskQueue();
  const requestedUsage = { isPlaying: false, isRecording: false };
  let speakerForcedUntilMs = -Infinity;

  // Applies the latest request, so a stop and a start in one tick never deactivate the session.
  async function configureSession(): Promise<void> {
    if (!NativeAudioSession) {
      return;
    }
    const { isPlaying, isRecording } = requestedUsage;
    if (isPlaying) {
      speakerForcedUntilMs = Infinity;
    }
    // Activation fails during a phone call. Playback and recording are both retried later.
    await NativeAudioSession.configureSession(isPlaying, isRecording).catch(ignoreError);
    if (!isPlaying && speakerForcedUntilMs === Infinity) {
      speakerForcedUntilMs = clock.getMonotonicMs() + ROUTE_SETTLE_MS;
    }
  }

  return {
    setPlaying(isPlaying) {
      requestedUsage.isPlaying = isPlaying;
      return enqueueTask(configureSession);
    },
    setRecording(isRecording) {
      requestedUsage.isRecording = isRecording;
      return enqueueTask(configureSession);
    },
    isSpeakerForced: () => clock.getMonotonicMs() < speakerForcedUntilMs,
  };
}
