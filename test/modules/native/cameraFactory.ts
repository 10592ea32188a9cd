export const TEMPORARY_PHOTO_PATH = '/cache/VisionCamera_1.jpg';

function createSession(controller: object) {
  const session = {
    /** The camera opens only when a test calls this. */
    emitStarted() {},
    emitError(_error: Error) {},
    configure: jest.fn(async (_connections: object[]) => [controller]),
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
    dispose: jest.fn(),
    addOnStartedListener(listener: () => void) {
      session.emitStarted = listener;
    },
    addOnErrorListener(listener: (error: Error) => void) {
      session.emitError = listener;
    },
  };
  return session;
}

/** vision-camera's root Nitro object. It returns `sessions` in index order. */
export function createCameraFactory(filePaths: Set<string>) {
  const controller = { setTorchMode: jest.fn(async (_mode: string) => {}) };
  const sessions = [createSession(controller), createSession(controller)];
  const photoOutput = {
    capturePhotoToFile: jest.fn(async (_settings: object) => {
      filePaths.add(TEMPORARY_PHOTO_PATH);
      return { filePath: TEMPORARY_PHOTO_PATH };
    }),
  };
  let sessionCount = 0;

  return {
    controller,
    sessions,
    photoOutput,
    createCameraSession: jest.fn(async () => sessions[sessionCount++]),
    createPhotoOutput: () => photoOutput,
    createDeviceFactory: async () => ({
      cameraDevices: [],
      addOnCameraDevicesChangedListener() {},
    }),
  };
}
