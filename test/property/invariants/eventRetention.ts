import assert from 'node:assert/strict';
import type { Invariant, Simulation } from '../simulation';

/**
 * An event stays until it is deleted, and working storage holds it by the end of its step. A kill
 * may lose only an event that storage never accepted.
 */
export function createEventRetentionInvariant(simulation: Simulation): Invariant {
  const { app, deletedEventIds, storedEventIds } = simulation;
  const processEventIds = new Set<string>();

  function checkRetention(expectedIds: Set<string>): void {
    const eventIds = new Set(app.getEvents().map(event => event.id));
    for (const id of expectedIds) {
      assert.ok(eventIds.has(id) || deletedEventIds.has(id), `Event ${id} is lost`);
    }
  }

  return {
    observeProcess() {
      processEventIds.clear();
      app.services.stores.events.subscribe(({ items }) =>
        items.forEach(event => processEventIds.add(event.id)),
      );
    },
    checkStep() {
      checkRetention(processEventIds);
      if (simulation.isHealthy('storage')) {
        checkRetention(storedEventIds);
        assert.equal(
          JSON.stringify(simulation.readStoredEvents()),
          JSON.stringify(app.getEvents()),
          'Stored history differs from the history in memory',
        );
      }
    },
  };
}
