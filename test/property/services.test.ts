import fc from 'fast-check';
import type { Unsubscribe } from '../../src/device/source';
import { DETECTOR_IDS } from '../../src/models/detector';
import { performAction } from './actions';
import { NO_FAULTS, sequence, type Step } from './arbitraries';
import { createAlarmEndInvariant } from './invariants/alarmEnd';
import { createEventPerTriggerInvariant } from './invariants/eventPerTrigger';
import { createEventRetentionInvariant } from './invariants/eventRetention';
import { createIdleInvariant } from './invariants/idle';
import { createPhotoRetentionInvariant } from './invariants/photoRetention';
import { createPinSecrecyInvariant } from './invariants/pinSecrecy';
import { createSingleSoundInvariant } from './invariants/singleSound';
import { CORRECT_PIN, Simulation } from './simulation';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 100);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
/** Leaves time to shrink a counterexample. */
const TEST_TIMEOUT_MS = 300_000 + RUN_COUNT * 1000;

/** Longer than a countdown on a stalled sensor, a hung capture or a storage timeout and retry. */
const SETTLE_MS = 9000;
const LOCKOUT_MS = 30_000;

const INVARIANT_FACTORIES = [
  createSingleSoundInvariant,
  createAlarmEndInvariant,
  createEventPerTriggerInvariant,
  createEventRetentionInvariant,
  createPhotoRetentionInvariant,
  createPinSecrecyInvariant,
  createIdleInvariant,
];

async function runSteps(simulation: Simulation, steps: Step[]): Promise<void> {
  let cancelKill: Unsubscribe | undefined;
  for (const { killAfterWriteCount, action, delayMs } of steps) {
    if (killAfterWriteCount !== null) {
      cancelKill?.();
      cancelKill = simulation.app.killAfterWrites(killAfterWriteCount);
    }
    await performAction(simulation, action);
    await simulation.app.advanceTime(delayMs);
    simulation.checkStep();
  }
  cancelKill?.();
}

async function clearFaults(simulation: Simulation): Promise<void> {
  simulation.app.setPhone(NO_FAULTS);
  await simulation.openApp();
  await simulation.app.advanceTime(SETTLE_MS);
}

async function turnEverythingOff(simulation: Simulation): Promise<void> {
  const { app } = simulation;
  await simulation.skipTime(LOCKOUT_MS);
  const stopCall = app.services.arming.stopAlarmWithPin(CORRECT_PIN);
  simulation.trackCall('correctPin', stopCall);
  await app.waitFor(stopCall);
  for (const id of DETECTOR_IDS) {
    if (app.getDetectorState(id) !== 'off') {
      const deactivateCall = app.services.arming.deactivateDetector(id, CORRECT_PIN);
      simulation.trackCall('correctPin', deactivateCall);
      await app.waitFor(deactivateCall);
    }
  }
  await app.advanceTime(SETTLE_MS);
}

test(
  'every invariant holds through random sequences of use, faults and kills',
  async () => {
    const property = fc.asyncProperty(sequence, async steps => {
      const simulation = new Simulation(INVARIANT_FACTORIES);
      await runSteps(simulation, steps);
      await clearFaults(simulation);
      simulation.checkStep();
      await turnEverythingOff(simulation);
      simulation.checkEnd();
    });
    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED, includeErrorInReport: true });
  },
  TEST_TIMEOUT_MS,
);
