export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time. The user can change it, so it is only for records and display. */
  getEpochMs(): number;
  getMonotonicMs(): number;
  /** A one-shot timer on the monotonic clock that also fires while the screen is off. */
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}
