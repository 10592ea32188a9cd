import assert from 'node:assert/strict';
import type { AlarmEvent } from '../../../src/models/alarmEvent';
import type { Invariant, Simulation } from '../simulation';

/**
 * Working storage holds what History shows, and a stored event stays until it is deleted. A kill
 * may lose only an event that storage never accepted.
 */
export function createEventRetentionInvariant(simulation: Simulation): Invariant {
  const { app } = simulation;
  const { deletedEventIds } = simulation.authorization;
  const storedEventIds = new Set<string>();
  let storedText: string | undefined;
  let storedEvents: AlarmEvent[] = [];
  let comparedEvents: readonly AlarmEvent[] | null = null;

  app.phone.disk.subscribe(() => {
    if (app.readStoredText('events') === storedText) {
      return;
    }
    storedText = app.readStoredText('events');
    storedEvents = simulation.readStoredEvents();
    comparedEvents = null;
    // Only damage changes the disk while no process is running.
    if (!app.process.isAlive()) {
      storedEventIds.clear();
    }
    storedEvents.forEach(({ id }) => storedEventIds.add(id));
  });

  return {
    checkApp() {
      const events = app.getEvents();
      if (events === comparedEvents || !simulation.isHealthy('storage')) {
        return;
      }
      comparedEvents = events;
      for (const id of storedEventIds) {
        assert.ok(
          events.some(event => event.id === id) || deletedEventIds.has(id),
          'Event is lost',
        );
      }
      assert.equal(
        JSON.stringify(storedEvents),
        JSON.stringify(events),
        'Stored history differs from the history in memory',
      );
    },
  };
}
