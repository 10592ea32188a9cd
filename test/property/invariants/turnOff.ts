import assert from 'node:assert/strict';
import type { DetectorId, Detectors, DetectorState } from '../../../src/models/detector';
import { PIN_WAIVER_MS, THEFT_DETECTOR_IDS } from '../rules';
import type { Invariant, Simulation } from '../simulation';

/** A theft detector goes Off only with the PIN, under its waiver, or by failing its countdown. */
export function createTurnOffInvariant(simulation: Simulation): Invariant {
  const { app, authorization } = simulation;
  const { protectedDetectorIds } = authorization;
  /** For each protected detector, its `armedAt` values. Empty during the countdown. */
  const armedTimesById = new Map<DetectorId, Set<number | null>>();

  function hasBeenArmed(id: DetectorId): boolean {
    return (armedTimesById.get(id)?.size ?? 0) > 0;
  }

  function stopProtecting(id: DetectorId): void {
    protectedDetectorIds.delete(id);
    armedTimesById.delete(id);
  }

  function isTurnOffAllowed(id: DetectorId, previousState: DetectorState): boolean {
    const { currentCommand } = authorization;
    if (currentCommand !== null) {
      const isRevokingAdmin = currentCommand === 'authorized' && id === 'wrong_password';
      return previousState !== 'triggered' && (currentCommand === 'waived' || isRevokingAdmin);
    }
    return authorization.hasPendingPinCall(
      ({ purpose, detectorIds }) =>
        previousState === 'triggered' || (purpose === 'turnOff' && detectorIds.includes(id)),
    );
  }

  function handleTurnOff(id: DetectorId, previousState: DetectorState): void {
    const failure = app.services.stores.armingFailures.getState()[id];
    const hasFailedCountdown = previousState === 'arming' && failure?.wasTurnedOff;
    assert.ok(
      hasFailedCountdown || isTurnOffAllowed(id, previousState),
      `${id} went from ${previousState} to off without the PIN`,
    );
    stopProtecting(id);
  }

  /** A countdown can be made to fail, so restarting one is as good as turning off. */
  function handleCountdownStart(id: DetectorId): void {
    const pinAgeMs = app.phone.clock.getMonotonicMs() - authorization.lastCorrectPinMs;
    assert.ok(
      !hasBeenArmed(id) || pinAgeMs <= PIN_WAIVER_MS,
      `${id} went from armed to arming without the PIN`,
    );
    protectedDetectorIds.add(id);
    armedTimesById.set(id, new Set());
  }

  function handleDetectorsChange(detectors: Detectors, previousDetectors: Detectors): void {
    for (const id of THEFT_DETECTOR_IDS) {
      const { state, armedAt } = detectors[id];
      const previousState = previousDetectors[id].state;
      if (state === 'arming' && previousState !== 'arming') {
        handleCountdownStart(id);
      } else if (state === 'armed' && previousState !== 'off') {
        armedTimesById.get(id)?.add(armedAt);
      } else if (state === 'off' && previousState !== 'off' && protectedDetectorIds.has(id)) {
        handleTurnOff(id, previousState);
      }
    }
  }

  /** A kill loses whatever storage had not accepted. */
  function applyStoredState(): void {
    const storedDetectors = simulation.readStoredDetectors();
    for (const [id, armedTimes] of armedTimesById) {
      const stored = storedDetectors[id];
      if (stored?.state === 'arming') {
        armedTimes.clear();
      } else if (!stored || !armedTimes.has(stored.armedAt)) {
        stopProtecting(id);
      }
    }
  }

  return {
    observeProcess() {
      const { activeAlarm, detectors } = app.services.stores;
      applyStoredState();
      simulation.observeStore(detectors, handleDetectorsChange);
      simulation.observeStore(activeAlarm, ({ openEvents }, previous) => {
        const hasEnded = openEvents.length === 0 && previous.openEvents.length > 0;
        if (hasEnded && authorization.hasPendingPinCall()) {
          authorization.startWaiver();
        }
      });
    },
    checkApp() {
      if (!simulation.isRecordRead('detectors') && !simulation.isHealthy('storage')) {
        return;
      }
      for (const id of protectedDetectorIds) {
        assert.notEqual(app.getDetectorState(id), 'off', `${id} is off, but no PIN turned it off`);
      }
    },
  };
}
