import type { ObservableValue } from '../device/system';
import { createTaskQueue } from '../utils/promises';
import type { AudioSession } from './audioSession';
import type { BackgroundService } from './backgroundService';
import { applyNativeTimeout } from './nativeTimeout';
import NativeAudioSession from './specs/NativeAudioSession';
import NativeConditions from './specs/NativeConditions';
import type { Spec as SilentPlayer } from './specs/NativeSilentAudio';
import { reportError } from './systemLog';

/** Keeps iOS from suspending the app, by looping silence. */
export function createSilentAudio(
  player: SilentPlayer,
  audioSession: AudioSession,
  isForeground: ObservableValue<boolean>,
): BackgroundService {
  const enqueueTask = createTaskQueue();
  let isRequested = false;

  async function startLoop(): Promise<void> {
    await audioSession.setKeptActive(true);
    await applyNativeTimeout(player.startLoop());
  }

  async function startLoopWithFallback(): Promise<void> {
    try {
      await startLoop();
    } catch (error) {
      // The fallback gives up the microphone, and an app in the foreground is not suspended.
      if (isForeground.getValue()) {
        throw error;
      }
      audioSession.enablePlaybackFallback();
      await startLoop();
    }
  }

  async function applyRequest(): Promise<void> {
    if (!isRequested) {
      await applyNativeTimeout(player.stopLoop());
      await audioSession.setKeptActive(false);
    } else if (!(await applyNativeTimeout(player.isLoopPlaying()))) {
      await startLoopWithFallback();
    }
  }

  // Without audio, iOS suspends the app before the services' next periodic call.
  function resumeLoop(): void {
    if (isRequested) {
      enqueueTask(applyRequest).catch((error: unknown) => {
        if (!audioSession.isInterrupted()) {
          reportError(error);
        }
      });
    }
  }

  // After an interruption or a reset, the player can still report that it is playing.
  function replacePlayer(): void {
    enqueueTask(() => applyNativeTimeout(player.stopLoop())).catch(reportError);
    resumeLoop();
  }

  NativeConditions.onChange(resumeLoop);
  NativeAudioSession?.onInterruption(replacePlayer);
  NativeAudioSession?.onMediaServicesReset(replacePlayer);

  return {
    async startService({ needsMicrophone }) {
      isRequested = true;
      await enqueueTask(applyRequest);
      return { hasCamera: false, hasMicrophone: needsMicrophone };
    },
    stopService() {
      isRequested = false;
      return enqueueTask(applyRequest);
    },
  };
}
