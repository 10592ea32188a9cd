import { setImmediate as flushPromises } from 'node:timers/promises';
import type { ManualClock } from '../fakes/manualClock';

/** Runs every timer due within `durationMs`, letting promises settle after each. */
export async function advanceClock(clock: ManualClock, durationMs: number): Promise<void> {
  const limitMs = clock.getMonotonicMs() + durationMs;
  do {
    await flushPromises();
  } while (clock.runNextTimer(limitMs));
}
