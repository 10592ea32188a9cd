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
): BackgroundService {
  const enqueueTask = createTaskQueue();
  let isRequested = false;
  // An interrupted player can still report that it is playing.
  let wasInterrupted = false;

  async function applyRequest(): Promise<void> {
    if (!isRequested) {
      await applyNativeTimeout(player.stopLoop());
      await audioSession.setKeptActive(false);
    } else if (wasInterrupted || !(await applyNativeTimeout(player.isLoopPlaying()))) {
      await audioSession.setKeptActive(true);
      await applyNativeTimeout(player.startLoop());
      wasInterrupted = false;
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

  NativeConditions.onChange(resumeLoop);
  NativeAudioSession?.onInterruption(() => {
    wasInterrupted = true;
    resumeLoop();
  });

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
