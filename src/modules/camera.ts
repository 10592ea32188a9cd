import RNFS from 'react-native-fs';
import type { CameraController, TargetCameraPosition } from 'react-native-vision-camera';
import type { Camera, TorchSession } from '../device/camera';
import { createTaskQueue } from '../utils/promises';
import { waitForDelay } from '../utils/timers';
import { loadCameraLibrary, type CameraLibrary } from './cameraLibrary';
import { openCameraSession, type CameraSession } from './cameraSession';
import { clock } from './clock';
import { reportError } from './systemLog';
import { deleteEmptyCaptureFiles } from './temporaryPhotos';

// The first frames are dark until auto-exposure converges.
const EXPOSURE_SETTLE_MS = 1000;

async function capturePhoto(session: CameraSession): Promise<string> {
  const { photoOutput } = await session.opened;
  await waitForDelay(clock, EXPOSURE_SETTLE_MS);
  if (session.isClosed()) {
    throw new Error('Camera session closed before the capture');
  }

  const { filePath } = await photoOutput
    .capturePhotoToFile({ enableShutterSound: false, flashMode: 'off' }, {})
    .catch(async (error: unknown) => {
      // The error does not name the file. After closing, an empty one can be the next session's.
      if (!session.isClosed()) {
        await deleteEmptyCaptureFiles().catch(reportError);
      }
      throw error;
    });

  if (session.isClosed()) {
    await RNFS.unlink(filePath);
    throw new Error('Camera session closed during the capture');
  }
  return filePath;
}

/** A torch failure is only reported: the alarm continues without its flash. */
function createTorchSession(session: CameraSession): TorchSession {
  let openController: CameraController | undefined;
  let hasFailed = false;

  function reportFirstError(error: unknown): void {
    if (!hasFailed && !session.isClosed()) {
      hasFailed = true;
      reportError(error);
    }
  }

  session.opened.then(({ controller }) => {
    openController = controller;
  }, reportFirstError);

  return {
    setTorch(isOn) {
      if (!session.isClosed()) {
        openController?.setTorchMode(isOn ? 'on' : 'off').catch(reportFirstError);
      }
    },
    close: session.close,
  };
}

/** No session opens before `photoRecovery` has settled, which would otherwise move its photo. */
export function createCamera(photoRecovery: Promise<void>): Camera {
  const enqueueTask = createTaskQueue();
  let library: CameraLibrary | undefined;
  enqueueTask(() => photoRecovery);

  function openSession(position: TargetCameraPosition): CameraSession {
    if (!library) {
      throw new Error('loadLibrary must succeed before a camera session is opened');
    }
    return openCameraSession(library, enqueueTask, position);
  }

  return {
    loadLibrary() {
      library ??= loadCameraLibrary();
    },
    openPhotoSession() {
      const session = openSession('front');
      return { capturePhoto: () => capturePhoto(session), close: session.close };
    },
    openTorchSession: () => createTorchSession(openSession('back')),
  };
}
