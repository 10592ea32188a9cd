import type { CancelTimer, Clock } from '../device/clock';

export class TimeoutError extends Error {}

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise(resolve => clock.startTimer(delayMs, resolve));
}

/** Calls `callback` every `intervalMs`, starting one interval from now. */
export function startInterval(clock: Clock, intervalMs: number, callback: () => void): CancelTimer {
  let cancelTimer = clock.startTimer(intervalMs, handleTick);

  function handleTick(): void {
    cancelTimer = clock.startTimer(intervalMs, handleTick);
    callback();
  }

  return () => cancelTimer();
}

/** Settles like `promise`, or rejects with a TimeoutError after `timeoutMs`. */
export function applyTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  promise: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () =>
      reject(new TimeoutError(`Promise did not settle within timeoutMs=${timeoutMs}`)),
    );
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
