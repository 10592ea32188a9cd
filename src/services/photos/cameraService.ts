import type { TorchSession } from '../../device/camera';
import { hasActiveDetector, type DetectorTraits } from '../../models/detectorTraits';
import { isPermissionMissing } from '../../models/permission';
import type { Settings } from '../../models/settings';
import type { Stores } from '../../stores/stores';
import { createTaskQueue } from '../../utils/promises';
import { retryUntilDone } from '../../utils/retry';
import { createTaskToggle } from '../../utils/taskSet';
import { applyTimeout, startInterval, waitForDelay } from '../../utils/timers';
import { createRetryOptions, type ServiceContext } from '../serviceContext';

/** Loading blocks the thread, so an alarm that resumes at start-up gets to start its sound first. */
const LIBRARY_LOAD_DELAY_MS = 500;
const CAPTURE_TIMEOUT_MS = 8000;
/** Two flashes a second, under the photosensitivity limit of three. */
const TORCH_TOGGLE_INTERVAL_MS = 250;

/** The only user of the camera. The torch pauses while a photo is taken. */
export interface CameraService {
  /** Loads the library ahead of an alarm. Idempotent. */
  preloadLibrary(): void;
  /** False while the app is in the background without the camera service type. */
  isAccessible(): boolean;
  /** Resolves with a temporary path. Rejects with a TimeoutError if the camera hangs. */
  takePicture(): Promise<string>;
  setTorchBlinking(isBlinking: boolean): void;
}

export function shouldTakePhoto(traits: DetectorTraits, settings: Settings): boolean {
  return traits.alwaysTakesPhoto || (traits.needsPin && settings.photoOnEveryAlarm);
}

/** True if the alarm of a detector that is on would use the camera. */
export function isCameraNeeded(stores: Stores): boolean {
  const settings = stores.settings.getState();
  return (
    !isPermissionMissing(stores.permissions.getState().camera) &&
    hasActiveDetector(
      stores.detectors.getState(),
      traits => settings.flash || shouldTakePhoto(traits, settings),
    )
  );
}

export function createCameraService(context: ServiceContext): CameraService {
  const { stores, errorLog } = context;
  const { camera, clock, system } = context.device;
  const retryOptions = createRetryOptions(context, 'camera');
  const enqueueTask = createTaskQueue();
  let preload: Promise<void> | null = null;
  let isPreloadDone = false;
  let isBlinkingRequested = false;
  let pendingPictureCount = 0;

  function preloadLibrary(): Promise<void> {
    preload ??= waitForDelay(clock, LIBRARY_LOAD_DELAY_MS).then(() => {
      errorLog.catchError('camera', camera.loadLibrary);
      isPreloadDone = true;
      updateTorch();
    });
    return preload;
  }

  /** Repeats the load, which is instant unless the preload failed. */
  function openSession<Session>(open: () => Session): Session {
    camera.loadLibrary();
    return open();
  }

  const setBlinking = createTaskToggle(() => {
    const openTorch = (): TorchSession | undefined =>
      errorLog.catchError('torch', () => openSession(camera.openTorchSession));
    let session = openTorch();
    let isOn = false;
    const cancelInterval = startInterval(clock, TORCH_TOGGLE_INTERVAL_MS, () => {
      isOn = !isOn;
      session ??= openTorch();
      session?.setTorch(isOn);
    });
    return () => {
      cancelInterval();
      retryUntilDone(retryOptions, () => session?.close());
    };
  });

  function updateTorch(): void {
    setBlinking(isBlinkingRequested && isPreloadDone && pendingPictureCount === 0);
  }

  async function runPhotoSession(): Promise<string> {
    await preloadLibrary();
    const session = openSession(camera.openPhotoSession);
    try {
      return await applyTimeout(clock, CAPTURE_TIMEOUT_MS, session.capturePhoto());
    } finally {
      retryUntilDone(retryOptions, session.close);
    }
  }

  return {
    preloadLibrary,
    isAccessible() {
      const hasServiceAccess =
        stores.foregroundService.getState().access?.hasCamera === true &&
        !stores.failingCalls.getState().foregroundService;
      return system.isForeground.getValue() || hasServiceAccess;
    },
    takePicture() {
      pendingPictureCount += 1;
      updateTorch();
      return enqueueTask(runPhotoSession).finally(() => {
        pendingPictureCount -= 1;
        updateTorch();
      });
    },
    setTorchBlinking(isBlinking) {
      isBlinkingRequested = isBlinking;
      updateTorch();
    },
  };
}
