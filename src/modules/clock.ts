import type { CancelTimer, Clock } from '../device/clock';
import NativeTimer from './specs/NativeTimer';
import { reportError } from './systemLog';

// A timer that is overdue by this much fires with the next one, in case its native timer was lost.
const MAX_LATENESS_MS = 1000;

interface Timer {
  dueAtMs: number;
  callback(): void;
}

// A native timer cannot be cancelled, so cancelling removes the entry.
const pendingTimers = new Map<number, Timer>();
let nextTimerId = 0;

function fireTimer(timerId: number): void {
  const timer = pendingTimers.get(timerId);
  pendingTimers.delete(timerId);
  timer?.callback();
}

function handleNativeTimer(timerId: number): void {
  fireTimer(timerId);
  const nowMs = NativeTimer.getMonotonicMs();
  for (const [pendingId, { dueAtMs }] of pendingTimers) {
    if (nowMs - dueAtMs > MAX_LATENESS_MS) {
      fireTimer(pendingId);
    }
  }
}

/** Uses a native timer because Android suspends JavaScript timers while the screen is off. */
function startTimer(delayMs: number, callback: () => void): CancelTimer {
  const timerId = nextTimerId++;
  pendingTimers.set(timerId, { dueAtMs: NativeTimer.getMonotonicMs() + delayMs, callback });
  NativeTimer.waitForDelay(delayMs)
    .then(() => handleNativeTimer(timerId))
    .catch(reportError);
  return () => {
    pendingTimers.delete(timerId);
  };
}

export const clock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => NativeTimer.getMonotonicMs(),
  startTimer,
};
