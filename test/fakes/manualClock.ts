import type { Clock } from '../../src/device/clock';

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** A clock that moves only when told to. */
export interface ManualClock extends Clock {
  /** Runs the earliest timer due by `limitMs`. If there is none, moves to `limitMs` and returns false. */
  runNextTimer(limitMs: number): boolean;
  /** Moves time forward without running timers. Overdue timers run once, when next asked to. */
  skipTime(durationMs: number): void;
  /** Changes the wall clock only, as a user can in the phone's settings. */
  shiftWallClock(offsetMs: number): void;
  getTimerCount(): number;
}

export function createManualClock(initialEpochMs: number): ManualClock {
  const timers = new Set<Timer>();
  let monotonicMs = 0;
  let epochOffsetMs = initialEpochMs;

  return {
    getEpochMs: () => epochOffsetMs + monotonicMs,
    getMonotonicMs: () => monotonicMs,
    startTimer(delayMs, callback) {
      const timer = { dueMs: monotonicMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    runNextTimer(limitMs) {
      let next: Timer | undefined;
      for (const timer of timers) {
        if (timer.dueMs <= limitMs && (!next || timer.dueMs < next.dueMs)) {
          next = timer;
        }
      }
      monotonicMs = Math.max(monotonicMs, next?.dueMs ?? limitMs);
      if (next) {
        timers.delete(next);
        next.callback();
      }
      return next !== undefined;
    },
    skipTime(durationMs) {
      monotonicMs += durationMs;
    },
    shiftWallClock(offsetMs) {
      epochOffsetMs += offsetMs;
    },
    getTimerCount: () => timers.size,
  };
}
