import { shallow } from 'zustand/vanilla/shallow';
import type { CancelTimer, Clock } from '../device/clock';

const RETRY_DELAY_MS = 2000;

/**
 * Returns a setter that calls `applyValue` for the first value and for each one that differs from
 * the last. A rejected call is retried until it succeeds or a newer value replaces it.
 */
export function createRetryingSetter<Value>(
  clock: Clock,
  applyValue: (value: Value) => Promise<void> | void,
): (value: Value) => void {
  let latestUpdate: { value: Value } | null = null;
  let cancelRetry: CancelTimer | null = null;

  function applyUpdate(update: { value: Value }): void {
    applyValue(update.value)?.catch(() => {
      if (update === latestUpdate) {
        cancelRetry = clock.startTimer(RETRY_DELAY_MS, () => applyUpdate(update));
      }
    });
  }

  return value => {
    if (latestUpdate === null || !shallow(latestUpdate.value, value)) {
      cancelRetry?.();
      latestUpdate = { value };
      applyUpdate(latestUpdate);
    }
  };
}
