import fc from 'fast-check';
import { setup } from './arbitraries';
import { INVARIANT_FACTORIES } from './invariants';
import { runSequence } from './runSequence';
import { sequence } from './sequences';
import { Simulation } from './simulation';

/** Rejects with a shrunk counterexample if any of `runCount` sequences violates an invariant. */
export function checkSequences(runCount: number): Promise<void> {
  const property = fc.asyncProperty(setup, sequence, (initialSetup, steps) =>
    runSequence(new Simulation(initialSetup, INVARIANT_FACTORIES), steps),
  );
  return fc.assert(property, {
    numRuns: runCount,
    seed: Number(process.env.PROPERTY_SEED ?? 1),
    // The default bias towards short arrays spends runs on sequences that reach no alarm.
    unbiased: true,
    includeErrorInReport: true,
  });
}
