import type { CancelTimer, Clock } from '../device/clock';
import NativeTimer from './specs/NativeTimer';

// React Native installs this global but ships no type for it.
declare const performance: { now(): number };

/** Uses a native timer because Android suspends JavaScript timers while the screen is off. */
function startTimer(delayMs: number, callback: () => void): CancelTimer {
  // The native timer cannot be cancelled, so cancelling drops the reference to `callback`.
  let pendingCallback: (() => void) | null = callback;
  NativeTimer.waitForDelay(delayMs).then(() => pendingCallback?.());
  return () => {
    pendingCallback = null;
  };
}

export const clock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  startTimer,
};
