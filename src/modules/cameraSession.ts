import {
  CommonResolutions,
  VisionCamera,
  type CameraController,
  type CameraPhotoOutput,
  type PhotoOutputOptions,
  type TargetCameraPosition,
} from 'react-native-vision-camera';
import { createDeferred, ignoreError, type EnqueueTask } from '../utils/promises';

const PHOTO_OUTPUT_OPTIONS: PhotoOutputOptions = {
  targetResolution: CommonResolutions.FHD_4_3,
  containerFormat: 'jpeg',
  quality: 0.85,
  qualityPrioritization: 'balanced',
};

interface OpenCamera {
  controller: CameraController;
  photoOutput: CameraPhotoOutput;
}

export interface CameraSession {
  /** Rejects if the camera fails, or the session is closed, before it has opened. */
  opened: Promise<OpenCamera>;
  isClosed(): boolean;
  close(): void;
}

/**
 * The session occupies the queue until it is disposed, because on Android configuring or
 * disposing one native session unbinds every other.
 */
export function openCameraSession(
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
    const session = await VisionCamera.createCameraSession(false);
    try {
      // The torch needs the output too: a camera without one does not open.
      const photoOutput = VisionCamera.createPhotoOutput(PHOTO_OUTPUT_OPTIONS);
      const [controller] = await session.configure([
        { input: position, outputs: [{ output: photoOutput, mirrorMode: 'off' }], constraints: [] },
      ]);
      if (isClosed) {
        return;
      }
      // start() resolves before the camera is open.
      session.addOnStartedListener(() => opened.resolve({ controller, photoOutput }));
      session.addOnErrorListener(opened.reject);
      await session.start();
      await closed.promise;
    } finally {
      await session.stop().finally(() => session.dispose());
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
