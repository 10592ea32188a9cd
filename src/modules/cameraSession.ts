import type {
  CameraController,
  CameraPhotoOutput,
  TargetCameraPosition,
} from 'react-native-vision-camera';
import { createDeferred, ignoreError, type EnqueueTask } from '../utils/promises';
import type { CameraLibrary } from './cameraLibrary';
import { applyNativeTimeout } from './nativeTimeout';
import { reportError } from './systemLog';

interface OpenCamera {
  controller: CameraController;
  photoOutput: CameraPhotoOutput;
}

export interface CameraSession {
  /** Rejects if the camera fails, is busy or is closed before it has opened. */
  opened: Promise<OpenCamera>;
  isClosed(): boolean;
  close(): void;
}

/**
 * The session occupies the queue until it is disposed, because on Android configuring or
 * disposing one native session unbinds every other.
 */
export function openCameraSession(
  { CommonResolutions, VisionCamera }: CameraLibrary,
  enqueueTask: EnqueueTask,
  position: TargetCameraPosition,
): CameraSession {
  const opened = createDeferred<OpenCamera>();
  const closed = createDeferred();
  let isClosed = false;

  async function runSession(): Promise<void> {
    if (isClosed) {
      return;
    }
    const session = await applyNativeTimeout(VisionCamera.createCameraSession(false));
    try {
      // The torch needs the output too: a camera without one does not open.
      const photoOutput = VisionCamera.createPhotoOutput({
        targetResolution: CommonResolutions.FHD_4_3,
        containerFormat: 'jpeg',
        quality: 0.85,
        qualityPrioritization: 'balanced',
      });
      const outputs = [{ output: photoOutput, mirrorMode: 'off' as const }];
      const [controller] = await applyNativeTimeout(
        session.configure([{ input: position, outputs, constraints: [] }]),
      );
      if (isClosed) {
        return;
      }
      // start() resolves before the camera is open.
      session.addOnStartedListener(() => opened.resolve({ controller, photoOutput }));
      session.addOnErrorListener(opened.reject);
      // The library reports a camera that is in use as an interruption, not as an error.
      session.addOnInterruptionStartedListener(reason =>
        opened.reject(new Error(`Camera is unavailable: position=${position}, reason=${reason}`)),
      );
      await applyNativeTimeout(session.start());
      await closed.promise;
    } finally {
      await applyNativeTimeout(session.stop())
        .finally(() => session.dispose())
        .catch(reportError);
    }
  }

  enqueueTask(runSession).catch(opened.reject);
  // A session can be closed before anything awaits `opened`.
  opened.promise.catch(ignoreError);

  return {
    opened: opened.promise,
    isClosed: () => isClosed,
    close() {
      isClosed = true;
      opened.reject(new Error(`Camera session closed before it opened: position=${position}`));
      closed.resolve();
    },
  };
}
