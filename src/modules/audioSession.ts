import { AppState } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { createTaskQueue } from '../utils/promises';
import { applyTimeout } from '../utils/timers';
import { clock } from './clock';
import { applyNativeTimeout } from './nativeTimeout';
import NativeAudioSession from './specs/NativeAudioSession';
import { reportError } from './systemLog';

// The reported output route can lag a change of the session.
const ROUTE_SETTLE_MS = 1000;
// After this, playback and recording start without waiting for the session.
const ACTIVATION_TIMEOUT_MS = 1000;

interface SessionUsage {
  isKeptActive: boolean;
  isPlaying: boolean;
  isRecording: boolean;
}

/**
 * The iOS audio session, shared by the speaker, the microphone and the silent audio. Each setter
 * also reactivates an interrupted session. It has no effect on Android.
 */
export interface AudioSession {
  /** Never rejects. */
  setPlaying(isPlaying: boolean): Promise<void>;
  /** Never rejects. */
  setRecording(isRecording: boolean): Promise<void>;
  /** Leaves the output route alone. Rejects if the session cannot be configured. */
  setKeptActive(isKeptActive: boolean): Promise<void>;
  /**
   * iOS can refuse the PlayAndRecord category in the background or during a call. After this call
   * the setters use Playback, without the microphone or the forced speaker, until the usage or the
   * app state changes or an interruption ends.
   */
  enablePlaybackFallback(): void;
  isSpeakerForced(): boolean;
  isInterrupted(): boolean;
}

export function createAudioSession(): AudioSession {
  const enqueueTask = createTaskQueue();
  const usage: SessionUsage = { isKeptActive: false, isPlaying: false, isRecording: false };
  let speakerForcedUntilMs = -Infinity;
  let isInterrupted = false;
  let isFallbackEnabled = false;

  AppState.addEventListener('change', () => {
    isFallbackEnabled = false;
  });
  NativeAudioSession?.onInterruption(event => {
    isInterrupted = event.isInterrupted;
    isFallbackEnabled &&= isInterrupted;
  });
  NativeAudioSession?.startUpdates();

  // Applies the latest usage, so a stop and a start in one tick never deactivate the session.
  async function configureSession(): Promise<void> {
    if (!NativeAudioSession) {
      return;
    }
    const isActive = usage.isKeptActive || usage.isPlaying || usage.isRecording;
    const isPlaying = usage.isPlaying && !isFallbackEnabled;
    const isRecording = usage.isRecording && !isFallbackEnabled;
    if (isPlaying) {
      speakerForcedUntilMs = Infinity;
    }
    try {
      await applyNativeTimeout(
        NativeAudioSession.configureSession(isActive, isPlaying, isRecording),
      );
      isInterrupted = false;
    } finally {
      if (!isPlaying && speakerForcedUntilMs === Infinity) {
        speakerForcedUntilMs = clock.getMonotonicMs() + ROUTE_SETTLE_MS;
      }
    }
  }

  function updateUsage(changes: Partial<SessionUsage>): Promise<void> {
    isFallbackEnabled &&= shallow(usage, { ...usage, ...changes });
    Object.assign(usage, changes);
    return enqueueTask(configureSession);
  }

  async function tryUpdateUsage(changes: Partial<SessionUsage>): Promise<void> {
    try {
      await applyTimeout(clock, ACTIVATION_TIMEOUT_MS, updateUsage(changes));
    } catch (error) {
      // Activation is expected to fail during a call. Playback and recording are retried later.
      if (!isInterrupted) {
        reportError(error);
      }
    }
  }

  return {
    setPlaying: isPlaying => tryUpdateUsage({ isPlaying }),
    setRecording: isRecording => tryUpdateUsage({ isRecording }),
    setKeptActive: isKeptActive => updateUsage({ isKeptActive }),
    enablePlaybackFallback() {
      isFallbackEnabled = true;
    },
    isSpeakerForced: () => clock.getMonotonicMs() < speakerForcedUntilMs,
    isInterrupted: () => isInterrupted,
  };
}
