import { applyTimeout } from '../utils/timers';
import { clock } from './clock';

const NATIVE_TIMEOUT_MS = 3000;

/** For each native call that a task queue waits on, so that one that hangs cannot block it. */
export function applyNativeTimeout<Result>(nativeCall: Promise<Result>): Promise<Result> {
  return applyTimeout(clock, NATIVE_TIMEOUT_MS, nativeCall);
}
