import { checkSequences } from './checkSequences';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 100);
/** Leaves time to shrink a counterexample. */
const TEST_TIMEOUT_MS = 300_000 + RUN_COUNT * 1000;

test(
  'every invariant holds through random sequences of use, faults and kills',
  () => checkSequences(RUN_COUNT),
  TEST_TIMEOUT_MS,
);
