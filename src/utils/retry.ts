import { shallow } from 'zustand/vanilla/shallow';
import type { CancelTimer, Clock } from '../device/clock';
import { ignoreError } from './promises';
import { applyTimeout, TimeoutError } from './timers';

const CALL_TIMEOUT_MS = 5000;
const RETRY_DELAY_MS = 2000;

export interface RetryOptions {
  clock: Clock;
  onError(error: unknown): void;
}

/** Calls `operation` now, and again after each throw, rejection or timeout until it succeeds. */
export function retryUntilDone(options: RetryOptions, operation: () => Promise<void> | void): void {
  createRetryingSetter(options, operation)(undefined);
}

/**
 * Returns a setter that calls `applyValue` for the first value and for each one that differs from
 * the last. A call that throws, rejects or times out is retried until a newer value replaces it.
 */
export function createRetryingSetter<Value>(
  { clock, onError }: RetryOptions,
  applyValue: (value: Value) => Promise<void> | void,
): (value: Value) => void {
  let latestUpdate: { value: Value } | null = null;
  let cancelRetry: CancelTimer | null = null;

  async function applyUpdate(value: Value): Promise<void> {
    const update = { value };
    latestUpdate = update;
    cancelRetry?.();
    let call: Promise<void> | void = undefined;
    try {
      call = applyValue(value);
      if (call) {
        await applyTimeout(clock, CALL_TIMEOUT_MS, call);
      }
    } catch (error) {
      onError(error);
      if (update === latestUpdate) {
        cancelRetry = clock.startTimer(RETRY_DELAY_MS, () => applyUpdate(value));
      }
      if (error instanceof TimeoutError) {
        call?.then(() => handleLateSuccess(value), ignoreError);
      }
    }
  }

  /** A late call either makes its retry unnecessary, or has overwritten a newer value. */
  function handleLateSuccess(value: Value): void {
    if (latestUpdate && !shallow(latestUpdate.value, value)) {
      applyUpdate(latestUpdate.value);
    } else {
      cancelRetry?.();
      latestUpdate = { value };
    }
  }

  return value => {
    if (latestUpdate === null || !shallow(latestUpdate.value, value)) {
      applyUpdate(value);
    }
  };
}
