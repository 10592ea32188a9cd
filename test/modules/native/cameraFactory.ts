export const TEMPORARY_PHOTO_PATH = '/cache/VisionCamera_1.jpg';
const MAX_SESSION_COUNT = 4;

function createSession(controller: object) {
  const session = {
    /** The camera opens only when this is called. */
    emitStarted() {},
    emitError(_error: Error) {},
    emitInterruption(_reason: string) {},
    configure: jest.fn(async (_connections: object[]) => [controller]),
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
    dispose: jest.fn(),
    addOnStartedListener(listener: () => void) {
      session.emitStarted = listener;
    },
    addOnInterruptionStartedListener(listener: (reason: string) => void) {
      session.emitInterruption = listener;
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
  const sessions = Array.from({ length: MAX_SESSION_COUNT }, () => createSession(controller));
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
    /** Makes each session open as soon as it is started. */
    enableAutoOpen() {
      sessions.forEach(session =>
        session.start.mockImplementation(async () => session.emitStarted()),
      );
    },
    createCameraSession: jest.fn(async () => sessions[sessionCount++]),
    createPhotoOutput: () => photoOutput,
    createDeviceFactory: async () => ({
      cameraDevices: [],
      addOnCameraDevicesChangedListener() {},
    }),
  };
}
