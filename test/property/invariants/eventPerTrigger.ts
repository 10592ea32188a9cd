import assert from 'node:assert/strict';
import { DETECTOR_IDS, type DetectorId, type Detectors } from '../../../src/models/detector';
import type { Invariant, Simulation } from '../simulation';

/** Every trigger has exactly one event, and every event has a trigger. */
export function createEventPerTriggerInvariant(simulation: Simulation): Invariant {
  const { app } = simulation;
  const triggeredEventIds = new Set<string>();

  function getOpenEventIds(detectorId: DetectorId): string[] {
    return simulation
      .getOpenEvents()
      .filter(event => event.detectorId === detectorId)
      .map(event => event.id);
  }

  function recordTriggers(detectors: Detectors, previousDetectors: Detectors): void {
    for (const id of DETECTOR_IDS) {
      if (previousDetectors[id].state === 'armed' && detectors[id].state === 'triggered') {
        const eventIds = getOpenEventIds(id);
        assert.equal(eventIds.length, 1, `Trigger of ${id} has ${eventIds.length} events`);
        triggeredEventIds.add(eventIds[0]);
      }
    }
  }

  return {
    observeProcess() {
      const { detectors, events } = app.services.stores;
      simulation.observeStore(detectors, recordTriggers);
      // Wrong unlock codes that are learned late get an event without a trigger.
      simulation.observeStore(events, ({ items }) =>
        items
          .filter(({ endReason }) => endReason === 'reported_late')
          .forEach(({ id }) => triggeredEventIds.add(id)),
      );
    },
    checkApp() {
      const eventIds = app.getEvents().map(event => event.id);
      assert.equal(new Set(eventIds).size, eventIds.length, 'History has duplicate event ids');
      assert.ok(
        eventIds.every(id => triggeredEventIds.has(id)),
        'History has an event without a trigger',
      );
      for (const id of DETECTOR_IDS) {
        const state = app.getDetectorState(id);
        const openCount = getOpenEventIds(id).length;
        const expectedCount = state === 'triggered' ? 1 : 0;
        assert.equal(openCount, expectedCount, `${id} is ${state} with ${openCount} open events`);
      }
    },
  };
}
