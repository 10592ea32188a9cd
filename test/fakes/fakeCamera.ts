import type { Camera, PhotoSession, TorchSession } from '../../src/device/camera';
import { waitForDelay } from '../../src/utils/timers';
import { callAsync, callSync, throwIfFaulty } from './callFaults';
import type { FakeProcess } from './fakeProcess';
import { canOpenCamera } from './platformRules';

export const EXPOSURE_DELAY_MS = 1000;

/** A photo's temporary path is its content, which the fake photo directory then stores. */
export function createFakeCamera(process: FakeProcess): Camera {
  const { phone, clock, outputs } = process;
  let isLibraryLoaded = false;

  function hasAccess(): boolean {
    return canOpenCamera(phone.state.getState(), outputs.getState());
  }

  function isFrontCameraAvailable(): boolean {
    const { hasFrontCamera, photoFault } = phone.state.getState();
    return hasAccess() && hasFrontCamera && photoFault !== 'error';
  }

  function acquireCamera(kind: 'photo' | 'torch'): () => void {
    if (!isLibraryLoaded && process.isAlive()) {
      throw new Error(`A ${kind} session was opened before loadLibrary returned`);
    }
    return process.acquireResource('cameraSessions', kind);
  }

  function openPhotoSession(): PhotoSession {
    throwIfFaulty(process, 'camera.openPhotoSession');
    const releaseCamera = acquireCamera('photo');
    const exposureEndMs = clock.getMonotonicMs() + EXPOSURE_DELAY_MS;
    let isOpen = isFrontCameraAvailable();

    return {
      capturePhoto: () =>
        callAsync(process, 'camera.capturePhoto', async () => {
          await waitForDelay(clock, Math.max(0, exposureEndMs - clock.getMonotonicMs()));
          if (!isOpen || !isFrontCameraAvailable()) {
            throw new Error('Camera is not open');
          }
          const isHanging = phone.state.getState().photoFault === 'hang';
          return isHanging ? new Promise<string>(() => {}) : phone.options.captureImage();
        }),
      close: () =>
        callSync(process, 'camera.closeSession', () => {
          isOpen = false;
          releaseCamera();
        }),
    };
  }

  function openTorchSession(): TorchSession {
    throwIfFaulty(process, 'camera.openTorchSession');
    const releaseCamera = acquireCamera('torch');
    const unsubscribe = process.observePhone(hasAccess, () =>
      outputs.setState({ isTorchOn: false }),
    );
    let isOpen = hasAccess();

    return {
      setTorch: isOn =>
        callSync(process, 'camera.setTorch', () =>
          outputs.setState({ isTorchOn: isOn && isOpen && hasAccess() }),
        ),
      close: () =>
        callSync(process, 'camera.closeSession', () => {
          isOpen = false;
          unsubscribe();
          outputs.setState({ isTorchOn: false });
          releaseCamera();
        }),
    };
  }

  return {
    openPhotoSession,
    openTorchSession,
    loadLibrary: () =>
      callSync(process, 'camera.loadLibrary', () => {
        isLibraryLoaded = true;
      }),
  };
}
