import type { CancelTimer, Clock } from '../device/clock';
import NativeTimer from './specs/NativeTimer';
import { reportError } from './systemLog';

/** Uses a native timer because Android suspends JavaScript timers while the screen is off. */
function startTimer(delayMs: number, callback: () => void): CancelTimer {
  // The native timer cannot be cancelled, so cancelling drops the reference to `callback`.
  let pendingCallback: (() => void) | null = callback;
  NativeTimer.waitForDelay(delayMs)
    .then(() => pendingCallback?.())
    .catch(reportError);
  return () => {
    pendingCallback = null;
  };
}

export const clock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => NativeTimer.getMonotonicMs(),
  startTimer,
};
