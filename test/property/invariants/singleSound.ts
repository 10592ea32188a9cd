import assert from 'node:assert/strict';
import type { Invariant, Simulation } from '../simulation';

/** At most one sound plays at any instant. */
export function createSingleSoundInvariant(simulation: Simulation): Invariant {
  const { app } = simulation;

  function checkPlaybacks(): void {
    const soundIds = app.getPlayingSounds();
    assert.ok(soundIds.length <= 1, `Sounds play concurrently: ${soundIds}`);
  }

  return {
    observeProcess: () => app.process.outputs.subscribe(simulation.deferErrors(checkPlaybacks)),
  };
}
