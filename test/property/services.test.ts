import fc from 'fast-check';
import { setup } from './arbitraries';
import { INVARIANT_FACTORIES } from './invariants';
import { runSequence } from './runSequence';
import { sequence } from './sequences';
import { Simulation } from './simulation';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 100);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
/** Leaves time to shrink a counterexample. */
const TEST_TIMEOUT_MS = 300_000 + RUN_COUNT * 1000;

test(
  'every invariant holds through random sequences of use, faults and kills',
  async () => {
    const property = fc.asyncProperty(setup, sequence, (initialSetup, steps) =>
      runSequence(new Simulation(initialSetup, INVARIANT_FACTORIES), steps),
    );
    await fc.assert(property, {
      numRuns: RUN_COUNT,
      seed: SEED,
      // The default bias towards short arrays spends runs on sequences that reach no alarm.
      unbiased: true,
      includeErrorInReport: true,
    });
  },
  TEST_TIMEOUT_MS,
);
