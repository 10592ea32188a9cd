import type { Device } from '../../device/device';
import { createTaskQueue } from '../../utils/promises';
import { applyTimeout, startInterval } from '../../utils/timers';

const CAPTURE_TIMEOUT_MS = 8000;
/** Two flashes a second, under the photosensitivity limit of three. */
const TORCH_TOGGLE_INTERVAL_MS = 250;

/** The only user of the camera. The torch pauses while a photo is taken. */
export interface CameraService {
  /** Resolves with a temporary path. Rejects with a TimeoutError if the camera hangs. */
  takePhoto(): Promise<string>;
  setTorchBlinking(isBlinking: boolean): void;
}

export function createCameraService({ camera, clock }: Device): CameraService {
  const enqueueTask = createTaskQueue();
  let isBlinkingRequested = false;
  let stopBlinking: (() => void) | null = null;
  let pendingPhotoCount = 0;

  function startBlinking(): () => void {
    const session = camera.openTorchSession();
    let isOn = false;
    const cancelInterval = startInterval(clock, TORCH_TOGGLE_INTERVAL_MS, () => {
      isOn = !isOn;
      session.setTorch(isOn);
    });
    return () => {
      cancelInterval();
      session.close();
    };
  }

  function updateTorch(): void {
    if (isBlinkingRequested && pendingPhotoCount === 0) {
      stopBlinking ??= startBlinking();
    } else {
      stopBlinking?.();
      stopBlinking = null;
    }
  }

  async function capturePhoto(): Promise<string> {
    const session = camera.openPhotoSession();
    try {
      return await applyTimeout(clock, CAPTURE_TIMEOUT_MS, session.capturePhoto());
    } finally {
      session.close();
      pendingPhotoCount -= 1;
      updateTorch();
    }
  }

  return {
    takePhoto() {
      pendingPhotoCount += 1;
      updateTorch();
      return enqueueTask(capturePhoto);
    },
    setTorchBlinking(isBlinking) {
      isBlinkingRequested = isBlinking;
      updateTorch();
    },
  };
}
