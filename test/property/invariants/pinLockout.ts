import assert from 'node:assert/strict';
import { LOCKOUT_MS, MAX_WRONG_PIN_COUNT } from '../rules';
import type { Invariant, Simulation } from '../simulation';

/** At most 5 wrong PINs in a row are checked in any 30 s, over all prompts and across a kill. */
export function createPinLockoutInvariant(simulation: Simulation): Invariant {
  const { app } = simulation;
  /** Monotonic. */
  let wrongPinTimesMs: number[] = [];

  const recordResult = simulation.deferErrors((result: string) => {
    const nowMs = app.phone.clock.getMonotonicMs();
    if (result === 'correct') {
      wrongPinTimesMs = [];
    } else if (result === 'wrong') {
      wrongPinTimesMs = [...wrongPinTimesMs.filter(timeMs => nowMs - timeMs < LOCKOUT_MS), nowMs];
      assert.ok(
        wrongPinTimesMs.length <= MAX_WRONG_PIN_COUNT,
        `${wrongPinTimesMs.length} wrong PINs were checked within ${LOCKOUT_MS} ms`,
      );
    }
  });

  return {
    observeProcess() {
      // The count reaches a new process only through storage.
      if (!simulation.isHealthy('storage')) {
        wrongPinTimesMs = [];
      }
      const { pin } = app.services;
      const { verifyPin, changePin } = pin;
      const observeResult = <Result extends string>(call: Promise<Result>): Promise<Result> => {
        call.then(recordResult);
        return call;
      };
      pin.verifyPin = (...args) => observeResult(verifyPin(...args));
      pin.changePin = (...args) => observeResult(changePin(...args));
    },
  };
}
