import { shallow } from 'zustand/vanilla/shallow';
import type { CancelTimer, Clock } from '../device/clock';
import { ignoreError } from './promises';
import { applyTimeout } from './timers';

const DEFAULT_TIMEOUT_MS = 5000;
const RETRY_DELAY_MS = 2000;

export interface RetryOptions {
  clock: Clock;
  timeoutMs?: number;
  onError(error: unknown): void;
  /** Called as calls succeed or fail, but never for a call older than one already reported. */
  onResult?(isSuccessful: boolean): void;
}

/**
 * Returns a function that calls `operation`, and resolves once that call has settled or timed out.
 * A call that throws, rejects or times out is retried until it succeeds or a newer call starts.
 */
export function createRetryingCall<Argument = void>(
  { clock, timeoutMs = DEFAULT_TIMEOUT_MS, onError, onResult }: RetryOptions,
  operation: (argument: Argument) => Promise<void> | void,
): (argument: Argument) => Promise<void> {
  let latestCallNumber = 0;
  let reportedCallNumber = 0;
  let cancelRetry: CancelTimer | null = null;

  function reportResult(callNumber: number, isSuccessful: boolean): void {
    if (callNumber >= reportedCallNumber) {
      reportedCallNumber = callNumber;
      onResult?.(isSuccessful);
    }
  }

  function handleLateSuccess(callNumber: number): void {
    if (callNumber === latestCallNumber) {
      cancelRetry?.();
      reportResult(callNumber, true);
    }
  }

  async function callOperation(argument: Argument): Promise<void> {
    const callNumber = ++latestCallNumber;
    cancelRetry?.();
    let call: Promise<void> | void | undefined;
    try {
      call = operation(argument);
      if (call) {
        await applyTimeout(clock, timeoutMs, call);
      }
      reportResult(callNumber, true);
    } catch (error) {
      onError(error);
      reportResult(callNumber, false);
      if (callNumber === latestCallNumber) {
        cancelRetry = clock.startTimer(RETRY_DELAY_MS, () => callOperation(argument));
      }
      call?.then(() => handleLateSuccess(callNumber), ignoreError);
    }
  }

  return callOperation;
}

/** Calls `operation` now, and again after each throw, rejection or timeout until it succeeds. */
export function retryUntilDone(options: RetryOptions, operation: () => Promise<void> | void): void {
  createRetryingCall(options, operation)();
}

/** Like createRetryingCall, but skips a value that is shallowly equal to the previous one. */
export function createRetryingSetter<Value>(
  options: RetryOptions,
  applyValue: (value: Value) => Promise<void> | void,
): (value: Value) => void {
  const callApplyValue = createRetryingCall(options, applyValue);
  let previous: { value: Value } | null = null;
  return value => {
    if (previous === null || !shallow(previous.value, value)) {
      previous = { value };
      callApplyValue(value);
    }
  };
}
