import type { CancelTimer, Clock } from '../../src/device/clock';

/** How long a process still runs once nothing keeps it running. */
export const SUSPEND_DELAY_MS = 2000;

interface Timer {
  delayMs: number;
  dueMs: number;
  callback(): void;
  cancelPhoneTimer?: CancelTimer;
}

/** Runs one process's callbacks, and holds them back while it is suspended. */
export interface ProcessScheduler {
  /** Time spent suspended does not count towards `delayMs`. */
  startTimer: Clock['startTimer'];
  /** Runs `callback` now, or on resuming if suspended. */
  dispatchCallback(callback: () => void): void;
  /** True resumes at once. False suspends after SUSPEND_DELAY_MS. */
  setRunnable(isRunnable: boolean): void;
  isSuspended(): boolean;
  getTimerCount(): number;
  /** No callback runs afterwards. */
  stop(): void;
}

export function createProcessScheduler(
  phoneClock: Clock,
  handleError: (error: unknown) => void,
): ProcessScheduler {
  const timers = new Set<Timer>();
  const deferredCallbacks: (() => void)[] = [];
  let cancelSuspension: CancelTimer | null = null;
  let suspendedAtMs: number | null = null;
  let isStopped = false;

  function dispatchCallback(callback: () => void): void {
    if (isStopped) {
      return;
    }
    if (suspendedAtMs !== null) {
      deferredCallbacks.push(callback);
      return;
    }
    try {
      callback();
    } catch (error) {
      handleError(error);
    }
  }

  function scheduleTimer(timer: Timer): void {
    timer.cancelPhoneTimer = phoneClock.startTimer(
      timer.dueMs - phoneClock.getMonotonicMs(),
      () => {
        timers.delete(timer);
        dispatchCallback(timer.callback);
      },
    );
  }

  function scheduleSuspension(): CancelTimer {
    const dueMs = phoneClock.getMonotonicMs() + SUSPEND_DELAY_MS;
    return phoneClock.startTimer(SUSPEND_DELAY_MS, () => {
      suspendedAtMs = dueMs;
      timers.forEach(timer => timer.cancelPhoneTimer?.());
    });
  }

  function resumeCallbacks(): void {
    cancelSuspension?.();
    cancelSuspension = null;
    if (suspendedAtMs === null) {
      return;
    }
    for (const timer of timers) {
      const remainingMs = Math.min(timer.delayMs, timer.dueMs - suspendedAtMs);
      timer.dueMs = phoneClock.getMonotonicMs() + remainingMs;
      scheduleTimer(timer);
    }
    suspendedAtMs = null;
    deferredCallbacks.splice(0).forEach(dispatchCallback);
  }

  return {
    dispatchCallback,
    startTimer(delayMs, callback) {
      const timer: Timer = { delayMs, dueMs: phoneClock.getMonotonicMs() + delayMs, callback };
      if (!isStopped) {
        timers.add(timer);
        if (suspendedAtMs === null) {
          scheduleTimer(timer);
        }
      }
      return () => {
        timers.delete(timer);
        timer.cancelPhoneTimer?.();
      };
    },
    setRunnable(isRunnable) {
      if (isRunnable) {
        resumeCallbacks();
      } else {
        cancelSuspension ??= scheduleSuspension();
      }
    },
    isSuspended: () => suspendedAtMs !== null,
    getTimerCount: () => timers.size,
    stop() {
      isStopped = true;
      cancelSuspension?.();
      timers.forEach(timer => timer.cancelPhoneTimer?.());
      timers.clear();
    },
  };
}
