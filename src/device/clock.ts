export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time. The user can change it, so it never times an alarm, a delay or a lockout. */
  getEpochMs(): number;
  /** Counts from boot, and advances also while the phone sleeps or the app is suspended. */
  getMonotonicMs(): number;
  /**
   * A one-shot timer that also fires while the screen is off. It is late by any time for which
   * the phone sleeps or the app is suspended.
   */
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}
