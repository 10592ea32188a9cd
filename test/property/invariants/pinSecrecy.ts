import assert from 'node:assert/strict';
import type { Disk } from '../../fakes/phoneState';
import { CORRECT_PIN, WRONG_PIN, type Invariant, type Simulation } from '../simulation';

const PIN_PATTERN = new RegExp(`\\b(${CORRECT_PIN}|${WRONG_PIN})\\b`);

/** No write and no line of the system log contains the PIN, or a wrong attempt at it. */
export function createPinSecrecyInvariant(simulation: Simulation): Invariant {
  const { disk, systemLog } = simulation.app.phone;

  function checkWrite({ items }: Disk, previousDisk: Disk): void {
    for (const [key, text] of Object.entries(items)) {
      if (text !== previousDisk.items[key]) {
        assert.doesNotMatch(text, PIN_PATTERN, `Storage key ${key} contains a PIN`);
      }
    }
  }

  disk.subscribe(simulation.deferErrors(checkWrite));
  return {
    checkEnd: () => assert.doesNotMatch(systemLog.join('\n'), PIN_PATTERN),
  };
}
