import assert from 'node:assert/strict';
import { DETECTOR_IDS, type DetectorId } from '../../src/models/detector';
import { DEFAULT_PHONE_STATE, NO_FAULTS } from '../fakes/phoneState';
import { createRestSignal } from '../signals/motionSignals';
import { performAction } from './phoneActions';
import { LOCKOUT_MS, STATUS_DEADLINE_MS, VEHICLE_MODE_EXPIRY_MS } from './rules';
import type { Step } from './sequences';
import { ARMABLE_STATE, type Simulation } from './simulation';
import { performUserAction } from './userActions';
import { probeDetectors } from './watchProbe';

/** Longer than any subsystem takes to recover. */
const SETTLE_MS = 20_000;

/** Runs `steps`, then checks that the app recovers once the faults are cleared and can be left idle. */
export async function runSequence(simulation: Simulation, steps: Step[]): Promise<void> {
  for (const { action, delayMs } of steps) {
    await performAction(simulation, action);
    await simulation.advanceTime(0);
    await simulation.advanceTime(delayMs);
  }
  await probeDetectors(simulation);
  await clearFaults(simulation);
  await assertStatusesRecover(simulation);
  await probeDetectors(simulation);
  await turnEverythingOff(simulation);
  await simulation.app.skipTime(VEHICLE_MODE_EXPIRY_MS);
  simulation.checkEnd();
}

async function clearFaults(simulation: Simulation): Promise<void> {
  const { app } = simulation;
  const { permissions, isInCall, mediaVolumePercent } = DEFAULT_PHONE_STATE;
  simulation.writeCountUntilKill = Infinity;
  app.setPhone({ ...NO_FAULTS, ...ARMABLE_STATE, permissions, isInCall, mediaVolumePercent });
  app.phone.playMotion(createRestSignal());
  app.phone.unlockScreen();
  await simulation.openApp();
  await simulation.advanceTimeUntil(() => simulation.isHealthy('storage'), SETTLE_MS);
}

/** On a working phone, only the owner's own volume setting is a reason not to be watching. */
async function assertStatusesRecover(simulation: Simulation): Promise<void> {
  const { statuses } = simulation.app.services.stores;
  const describeFault = (id: DetectorId): string[] => {
    const { fault } = statuses.getState()[id];
    return fault && fault.kind !== 'volume_zero' ? [`${id}: ${fault.kind}`] : [];
  };
  const getFaults = (): string[] => DETECTOR_IDS.flatMap(describeFault);
  const hasRecovered = await simulation.advanceTimeUntil(
    () => getFaults().length === 0,
    STATUS_DEADLINE_MS,
  );
  assert.ok(hasRecovered, `Faults are shown on a working phone: ${getFaults()}`);
}

async function turnEverythingOff(simulation: Simulation): Promise<void> {
  const { app } = simulation;
  // PIN checks that are still queued can start a lockout.
  await simulation.advanceTime(1000);
  await simulation.advanceTimeUntil(
    () => !app.services.stores.pinLockout.getState().countdown,
    LOCKOUT_MS,
  );
  await simulation.advanceTimeUntil(() => simulation.pendingActivationCount === 0, SETTLE_MS);
  performUserAction(simulation, {
    type: 'enterCorrectPin',
    purpose: 'turnOff',
    detectorIds: DETECTOR_IDS,
  });
  await simulation.advanceTime(SETTLE_MS);
  const activeIds = DETECTOR_IDS.filter(id => app.getDetectorState(id) !== 'off');
  assert.equal(activeIds.length, 0, `The correct PIN did not turn off: ${activeIds}`);
}
