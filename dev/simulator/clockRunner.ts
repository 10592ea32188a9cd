import { createTaskQueue } from '../../src/utils/promises';
import type { ManualClock } from '../../test/fakes/manualClock';

const TICK_MS = 10;
/** Promises settle between steps, so a step is shorter than any of the app's timeouts. */
const STEP_MS = 200;
/** More microtasks than the longest promise chain between two of the app's timers. */
const MICROTASK_COUNT = 200;
/** The rest of a longer pause, as when the computer sleeps, is skipped and not replayed. */
const MAX_CATCH_UP_MS = 120_000;

/** Uses no macrotask, so the browser handles no input and paints nothing between steps. */
async function flushMicrotasks(): Promise<void> {
  for (let index = 0; index < MICROTASK_COUNT; index++) {
    await Promise.resolve();
  }
}

async function runTimers(clock: ManualClock, durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= STEP_MS) {
    const limitMs = clock.getMonotonicMs() + Math.min(remainingMs, STEP_MS);
    while (clock.runNextTimer(limitMs)) {
      // Each iteration runs one timer.
    }
    if (remainingMs > STEP_MS) {
      await flushMicrotasks();
    }
  }
}

/** Runs `clock` in real time. The returned function runs a further `durationMs` at once. */
export function startClockRunner(clock: ManualClock): (durationMs: number) => Promise<void> {
  const enqueueTask = createTaskQueue();
  const advanceTime = (durationMs: number): Promise<void> =>
    enqueueTask(() => runTimers(clock, durationMs));
  let lastTickMs = Math.round(performance.now());

  setInterval(() => {
    const elapsedMs = Math.round(performance.now()) - lastTickMs;
    lastTickMs += elapsedMs;
    clock.skipTime(Math.max(0, elapsedMs - MAX_CATCH_UP_MS));
    advanceTime(Math.min(elapsedMs, MAX_CATCH_UP_MS));
  }, TICK_MS);
  return advanceTime;
}
