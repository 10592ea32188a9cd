export interface PhotoSession {
  /**
   * Captures silently once exposure has settled, about 1 s after opening. Resolves with a
   * temporary path, and rejects if the camera is busy.
   */
  capturePhoto(): Promise<string>;
  close(): void;
}

export interface TorchSession {
  /** Has no effect until the camera is open, or if it fails to open. */
  setTorch(isOn: boolean): void;
  close(): void;
}

/**
 * The caller closes one session before it opens the next. A session can be closed at any time,
 * also while it is opening or capturing. In the background the camera opens only while the
 * foreground service has the camera type.
 */
export interface Camera {
  /** Idempotent. The first call blocks the thread. Sessions are opened only after it has returned. */
  loadLibrary(): void;
  openPhotoSession(): PhotoSession;
  openTorchSession(): TorchSession;
}
