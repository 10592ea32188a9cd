import RNFS from 'react-native-fs';
import type { CameraController } from 'react-native-vision-camera';
import type { Camera, TorchSession } from '../device/camera';
import { waitForDelay } from '../utils/timers';
import { openCameraSession, type CameraSession } from './cameraSession';
import { clock } from './clock';
import { createTaskQueue, ignoreError } from '../utils/promises';

// The first frames are dark until auto-exposure converges.
const EXPOSURE_SETTLE_MS = 500;
const TEMPORARY_FILE_PREFIX = 'VisionCamera_';

async function deleteTemporaryPhotos(): Promise<void> {
  const files = await RNFS.readDir(RNFS.TemporaryDirectoryPath);
  const photos = files.filter(file => file.name.startsWith(TEMPORARY_FILE_PREFIX));
  await Promise.all(photos.map(photo => RNFS.unlink(photo.path)));
}

async function capturePhoto(session: CameraSession): Promise<string> {
  const { photoOutput } = await session.opened;
  await waitForDelay(clock, EXPOSURE_SETTLE_MS);
  if (session.isClosed()) {
    throw new Error('Camera session closed before the capture');
  }

  const { filePath } = await photoOutput
    .capturePhotoToFile({ enableShutterSound: false, flashMode: 'off' }, {})
    .catch(async (error: unknown) => {
      // The library creates the file before capturing, and its error does not name the path.
      await deleteTemporaryPhotos().catch(ignoreError);
      throw error;
    });

  if (session.isClosed()) {
    await RNFS.unlink(filePath);
    throw new Error('Camera session closed during the capture');
  }
  return filePath;
}

/** Torch failures are ignored: the alarm continues without its flash. */
function createTorchSession(session: CameraSession): TorchSession {
  let openController: CameraController | undefined;
  session.opened.then(({ controller }) => {
    openController = controller;
  }, ignoreError);

  return {
    setTorch(isOn) {
      if (!session.isClosed()) {
        openController?.setTorchMode(isOn ? 'on' : 'off').catch(ignoreError);
      }
    },
    close: session.close,
  };
}

export function createCamera(): Camera {
  const enqueueTask = createTaskQueue();
  // A process killed between capturing and saving leaves its photo in the temporary directory.
  enqueueTask(deleteTemporaryPhotos);

  return {
    openPhotoSession() {
      const session = openCameraSession(enqueueTask, 'front');
      return { capturePhoto: () => capturePhoto(session), close: session.close };
    },
    openTorchSession: () => createTorchSession(openCameraSession(enqueueTask, 'back')),
  };
}
