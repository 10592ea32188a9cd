export interface PhotoSession {
  /** Captures silently once exposure has settled. Resolves with a temporary path; may hang. */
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
 * also while it is opening or capturing.
 */
export interface Camera {
  openPhotoSession(): PhotoSession;
  openTorchSession(): TorchSession;
}
