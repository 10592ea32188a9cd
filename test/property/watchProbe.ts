// Checks "whatever says it is watching would ring" by experiment: it does what a thief would do.
import assert from 'node:assert/strict';
import type { Sensors } from '../../src/device/sensors';
import { DETECTOR_IDS, type DetectorId } from '../../src/models/detector';
import { GRAVITY_MPS2 } from '../signals/motionSignals';
import { createWhistle } from '../signals/soundSignals';
import { DOWNTIME_DELAY_MS, STATUS_DEADLINE_MS, THEFT_DETECTOR_IDS } from './rules';
import type { Simulation } from './simulation';

const WHISTLE_SAMPLES = createWhistle();
/** Motion can take 5 s to get its baseline, and every rule fires within 2 s of its stimulus. */
const TRIGGER_DEADLINE_MS = 7000;

const SENSOR_IDS: Record<DetectorId, keyof Sensors> = {
  motion: 'accelerometer',
  pocket: 'proximity',
  proximity: 'proximity',
  charger: 'power',
  battery_full: 'power',
  headset: 'headset',
  wifi: 'wifi',
  wrong_password: 'unlockAttempts',
  clap_find: 'microphone',
};

/** Clap/Whistle is deaf once a sound plays, and Charger's stimulus turns Battery Full off. */
const PROBE_ORDER: (readonly DetectorId[])[] = [
  ['clap_find'],
  ['battery_full'],
  THEFT_DETECTOR_IDS,
];

/** Does to the phone what detector `id` exists to detect. */
export function applyStimulus({ app }: Simulation, id: DetectorId): void {
  switch (id) {
    case 'motion':
      // A full turn every 4 s leaves any baseline, also with the vehicle mode on.
      return app.phone.playMotion(elapsedMs => {
        const radians = (2 * Math.PI * elapsedMs) / 4000;
        return { x: 0, y: GRAVITY_MPS2 * Math.sin(radians), z: GRAVITY_MPS2 * Math.cos(radians) };
      });
    case 'pocket':
      return app.setPhone({ isSensorCovered: false });
    case 'proximity':
      return app.setPhone({ isSensorCovered: !app.phone.state.getState().isSensorCovered });
    case 'charger':
      return app.setPhone({ isChargerPluggedIn: false });
    case 'battery_full':
      return app.setPhone({ batteryPercent: 100 });
    case 'headset':
      return app.setPhone({ isHeadsetPluggedIn: false });
    case 'wifi':
      return app.setPhone({ isWifiConnected: false });
    case 'wrong_password': {
      const { threshold } = app.services.stores.detectors.getState().wrong_password;
      for (let index = 0; index < threshold; index++) {
        app.phone.attemptUnlock(false);
      }
      return;
    }
    case 'clap_find':
      return app.phone.playAudio(WHISTLE_SAMPLES);
  }
}

/** True if the detector's tile, or the ongoing notification of a sleeping phone, says so. */
export function isShownAsWatching(simulation: Simulation, id: DetectorId): boolean {
  const { app } = simulation;
  const { state, fault } = app.services.stores.statuses.getState()[id];
  if (!simulation.isReady() || state !== 'armed') {
    return false;
  }
  return app.process.isSuspended()
    ? app.getOutputs().foregroundService?.title === 'Keeping watch' &&
        simulation.isHealthy('notifier')
    : fault === null;
}

/**
 * Leaves the phone alone for STATUS_DEADLINE_MS. Each detector that is then shown as
 * watching must fire on its stimulus, and the alarm must be audible.
 */
export async function probeDetectors(simulation: Simulation): Promise<void> {
  const { app } = simulation;
  const isProbed = (id: DetectorId): boolean =>
    isShownAsWatching(simulation, id) &&
    !hasUndetectableFault(simulation, id) &&
    !(id === 'clap_find' && simulation.getOpenEvents().length > 0);
  if (!DETECTOR_IDS.some(isProbed)) {
    return;
  }
  simulation.writeCountUntilKill = Infinity;
  await simulation.advanceTime(STATUS_DEADLINE_MS);

  let hasFired = false;
  for (const groupIds of PROBE_ORDER) {
    const probedIds = groupIds.filter(isProbed);
    await assertDetectorsFire(simulation, probedIds);
    hasFired ||= probedIds.some(id => app.getDetectorState(id) === 'triggered');
  }
  if (hasFired && simulation.isHealthy('speaker')) {
    const isAudibleOrOver = (): boolean =>
      app.getAudibleVolumePercent() > 0 || simulation.getOpenEvents().length === 0;
    assert.ok(
      await simulation.advanceTimeUntil(isAudibleOrOver, DOWNTIME_DELAY_MS),
      'A detector was shown as watching, but its alarm is inaudible',
    );
  }
}

async function assertDetectorsFire(simulation: Simulation, ids: DetectorId[]): Promise<void> {
  // A fault in opening a sensor takes effect only when it is next opened, so it is new to the app.
  const { callFaults } = simulation.getPhone();
  const latentFaultIds = ids.filter(id => `sensors.${SENSOR_IDS[id]}` in callFaults);
  const hasResponded = (id: DetectorId): boolean =>
    simulation.app.getDetectorState(id) === 'triggered' ||
    (latentFaultIds.includes(id) && !isShownAsWatching(simulation, id));

  // Proximity toggles the sensor, so it must come before Pocket, which uncovers it.
  [...ids].reverse().forEach(id => applyStimulus(simulation, id));
  let pendingIds = ids;
  await simulation.advanceTimeUntil(() => {
    pendingIds = pendingIds.filter(id => !hasResponded(id));
    return pendingIds.length === 0;
  }, TRIGGER_DEADLINE_MS);
  assert.equal(pendingIds.length, 0, `Shown as watching, but did not fire: ${pendingIds}`);
}

/** Silence from a sensor that reports only changes counts as healthy. */
function hasUndetectableFault(simulation: Simulation, id: DetectorId): boolean {
  const sensorId = SENSOR_IDS[id];
  const reportsOnlyChanges = sensorId === 'proximity' || sensorId === 'unlockAttempts';
  return reportsOnlyChanges && simulation.getPhone().stalledSensors.includes(sensorId);
}
