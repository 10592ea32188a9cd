import { createDeferred } from '../../src/utils/promises';
import { TEMPORARY_PHOTO_PATH } from './native/cameraFactory';
import { createPendingPromise } from './native/nativeEvents';
import {
  advanceTime,
  createPhone,
  flushPromises,
  HANG_RECOVERY_MS,
  reportedErrors,
} from './phoneHarness';

const EXPOSURE_SETTLE_MS = 1000;

function createCamera() {
  const { device, native } = createPhone('android');
  device.camera.loadLibrary();
  return {
    camera: device.camera,
    filePaths: native.RNFSManager.filePaths,
    createEmptyFile: native.RNFSManager.createEmptyFile,
    ...native.CameraFactory,
  };
}

describe('photo', () => {
  /** `outcome` resolves with the photo's path or the capture's error. */
  async function startCapture(fixture = createCamera()) {
    const photoSession = fixture.camera.openPhotoSession();
    const outcome = photoSession.capturePhoto().catch((error: Error) => error);
    await flushPromises();
    return { ...fixture, nativeSession: fixture.sessions[0], photoSession, outcome };
  }

  test('uses the front camera', async () => {
    const { nativeSession } = await startCapture();

    expect(nativeSession.configure.mock.lastCall?.[0]).toMatchObject([{ input: 'front' }]);
  });

  test('captures without shutter sound or flash', async () => {
    const { nativeSession, photoOutput, outcome } = await startCapture();

    nativeSession.emitStarted();
    await advanceTime(EXPOSURE_SETTLE_MS);

    expect(await outcome).toBe(TEMPORARY_PHOTO_PATH);
    expect(photoOutput.capturePhotoToFile.mock.lastCall?.[0]).toEqual({
      enableShutterSound: false,
      flashMode: 'off',
    });
  });

  test('waits for the camera to open and for exposure to settle', async () => {
    const { nativeSession, photoOutput } = await startCapture();

    await advanceTime(3000);
    nativeSession.emitStarted();
    await advanceTime(EXPOSURE_SETTLE_MS - 1);

    expect(photoOutput.capturePhotoToFile).not.toHaveBeenCalled();
  });

  test('rejects on a camera error', async () => {
    const { nativeSession, outcome } = await startCapture();

    nativeSession.emitError(new Error('Camera is disabled'));

    expect(await outcome).toEqual(new Error('Camera is disabled'));
  });

  test('rejects when another app is using the camera', async () => {
    const { nativeSession, outcome } = await startCapture();

    nativeSession.emitInterruption('video-device-in-use-by-another-client');

    expect(await outcome).toHaveProperty('message', expect.stringContaining('unavailable'));
  });

  test('rejects and disposes the session when configuration fails', async () => {
    const fixture = createCamera();
    fixture.sessions[0].configure.mockRejectedValue(new Error('No front camera'));

    const { nativeSession, outcome } = await startCapture(fixture);

    expect(await outcome).toEqual(new Error('No front camera'));
    expect(nativeSession.dispose).toHaveBeenCalledTimes(1);
  });

  test('closing disposes a camera that never opened', async () => {
    const { nativeSession, photoSession, outcome } = await startCapture();

    photoSession.close();
    await flushPromises();

    expect(await outcome).toBeInstanceOf(Error);
    expect(nativeSession.dispose).toHaveBeenCalledTimes(1);
  });

  test('a photo that arrives after closing is deleted', async () => {
    const { nativeSession, photoSession, photoOutput, filePaths, outcome } = await startCapture();
    const capture = createDeferred<{ filePath: string }>();
    photoOutput.capturePhotoToFile.mockReturnValue(capture.promise);
    nativeSession.emitStarted();
    await advanceTime(EXPOSURE_SETTLE_MS);

    photoSession.close();
    filePaths.add(TEMPORARY_PHOTO_PATH);
    capture.resolve({ filePath: TEMPORARY_PHOTO_PATH });

    expect(await outcome).toBeInstanceOf(Error);
    expect([...filePaths]).toEqual([]);
  });

  test('a failed capture deletes its empty file and no photo', async () => {
    const { nativeSession, photoOutput, filePaths, createEmptyFile, outcome } =
      await startCapture();
    filePaths.add('/cache/VisionCamera_0.jpg');
    photoOutput.capturePhotoToFile.mockImplementation(async () => {
      createEmptyFile(TEMPORARY_PHOTO_PATH);
      throw new Error('ENOSPC');
    });

    nativeSession.emitStarted();
    await advanceTime(EXPOSURE_SETTLE_MS);

    expect(await outcome).toEqual(new Error('ENOSPC'));
    expect([...filePaths]).toEqual(['/cache/VisionCamera_0.jpg']);
  });
});

describe('torch', () => {
  async function openTorch() {
    const { camera, controller, sessions } = createCamera();
    const torchSession = camera.openTorchSession();
    await flushPromises();
    return { controller, nativeSession: sessions[0], torchSession };
  }

  test('uses the back camera', async () => {
    const { nativeSession } = await openTorch();

    expect(nativeSession.configure.mock.lastCall?.[0]).toMatchObject([{ input: 'back' }]);
  });

  test('switches only while the camera is open', async () => {
    const { controller, nativeSession, torchSession } = await openTorch();

    torchSession.setTorch(true);
    nativeSession.emitStarted();
    await flushPromises();
    torchSession.setTorch(false);
    torchSession.setTorch(true);
    torchSession.close();
    torchSession.setTorch(true);

    expect(controller.setTorchMode.mock.calls).toEqual([['off'], ['on']]);
  });

  test('reports a failing torch once', async () => {
    const { controller, nativeSession, torchSession } = await openTorch();
    controller.setTorchMode.mockRejectedValue(new Error('No flash unit'));
    nativeSession.emitStarted();
    await flushPromises();

    torchSession.setTorch(true);
    torchSession.setTorch(false);
    await flushPromises();

    expect(reportedErrors).toEqual([new Error('No flash unit')]);
  });
});

describe('sessions', () => {
  test('the next session is created only after the previous one is disposed', async () => {
    const { camera, sessions, createCameraSession } = createCamera();
    const stopResult = createDeferred();
    sessions[0].stop.mockReturnValue(stopResult.promise);
    const torchSession = camera.openTorchSession();
    await flushPromises();

    torchSession.close();
    camera.openPhotoSession();
    await flushPromises();
    expect(createCameraSession).toHaveBeenCalledTimes(1);

    stopResult.resolve();
    await flushPromises();
    expect(sessions[0].dispose).toHaveBeenCalledTimes(1);
    expect(sessions[1].start).toHaveBeenCalledTimes(1);
  });

  test.each(['configure', 'start', 'stop'] as const)(
    'a session whose %s call hangs does not block the next',
    async methodName => {
      const { camera, sessions } = createCamera();
      sessions[0][methodName].mockImplementation(createPendingPromise);
      const torchSession = camera.openTorchSession();
      await flushPromises();

      torchSession.close();
      camera.openPhotoSession();
      await advanceTime(HANG_RECOVERY_MS);

      expect(sessions[1].start).toHaveBeenCalledTimes(1);
    },
  );

  test('a session that is opened and closed in one tick never uses the camera', async () => {
    const { camera, createCameraSession } = createCamera();

    camera.openTorchSession().close();
    await flushPromises();

    expect(createCameraSession).not.toHaveBeenCalled();
  });
});
