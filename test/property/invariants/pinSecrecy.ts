import assert from 'node:assert/strict';
import { CORRECT_PIN, WRONG_PIN, type Invariant, type Simulation } from '../simulation';

const PIN_PATTERN = new RegExp(`\\b(${CORRECT_PIN}|${WRONG_PIN})\\b`);

/** No write contains the PIN, or a wrong attempt at it. */
export function createPinSecrecyInvariant(simulation: Simulation): Invariant {
  const { disk } = simulation.app.phone;

  function checkDisk(): void {
    assert.doesNotMatch(JSON.stringify(disk.getState()), PIN_PATTERN, 'Storage contains a PIN');
  }

  disk.subscribe(simulation.deferErrors(checkDisk));
  return { checkEnd: checkDisk };
}
