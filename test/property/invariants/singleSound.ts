import assert from 'node:assert/strict';
import type { ProcessOutputs } from '../../fakes/phoneState';
import type { Invariant, Simulation } from '../simulation';

/** No sound starts while another plays, unless the speaker refuses to stop that one. */
export function createSingleSoundInvariant(simulation: Simulation): Invariant {
  const { app } = simulation;

  function checkPlaybacks({ playbacks }: ProcessOutputs, previous: ProcessOutputs): void {
    const hasStarted = playbacks.length > previous.playbacks.length;
    if (hasStarted && !('speaker.stop' in simulation.getPhone().callFaults)) {
      assert.equal(playbacks.length, 1, `Sounds play concurrently: ${app.getPlayingSounds()}`);
    }
  }

  return {
    observeProcess: () => app.process.outputs.subscribe(simulation.deferErrors(checkPlaybacks)),
  };
}
