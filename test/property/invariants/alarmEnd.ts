import assert from 'node:assert/strict';
import type { AlarmEvent } from '../../../src/models/alarmEvent';
import { MINUTE_MS } from '../../support/testApp';
import type { Invariant, Simulation } from '../simulation';

// Restated rather than imported, so that a wrong change to the models fails the test.
const TIMEOUT_MS = 10 * MINUTE_MS;
const NON_THEFT_DETECTOR_IDS = ['battery_full', 'clap_find'];

interface Alarm {
  event: AlarmEvent;
  /** Monotonic. Null from a kill until the alarm rings again. */
  deadlineMs: number | null;
}

/** A theft alarm sounds until the correct PIN or its timeout, also across a kill. */
export function createAlarmEndInvariant(simulation: Simulation): Invariant {
  const { app } = simulation;
  const { clock } = app.phone;
  const alarms = new Map<string, Alarm>();
  /** An alarm may ring again if a kill lost the write of its end. It may then end at any time. */
  const endedEventIds = new Set<string>();

  function getOpenTheftEvents(): AlarmEvent[] {
    return app
      .getEvents()
      .filter(
        event => event.outcome === null && !NON_THEFT_DETECTOR_IDS.includes(event.detectorId),
      );
  }

  /** Only the wall clock carries over from one process to the next. */
  function getRemainingMs({ event, deadlineMs }: Alarm): number {
    return deadlineMs === null
      ? TIMEOUT_MS - Math.max(0, clock.getEpochMs() - event.triggeredAt)
      : deadlineMs - clock.getMonotonicMs();
  }

  function isEndAllowed(alarm: Alarm, { outcome, detectorId }: AlarmEvent): boolean {
    if (outcome === 'stopped_pin') {
      return simulation.hasPendingCall('correctPin');
    }
    // The detector fired again while this event was unreadable, and the newer alarm rings on.
    const isSuperseded = getOpenTheftEvents().some(event => event.detectorId === detectorId);
    return outcome === 'auto_timeout' && (getRemainingMs(alarm) <= 0 || isSuperseded);
  }

  function trackAlarms(): void {
    for (const event of getOpenTheftEvents().filter(({ id }) => !endedEventIds.has(id))) {
      const alarm = alarms.get(event.id) ?? { event, deadlineMs: null };
      alarm.deadlineMs ??= clock.getMonotonicMs() + getRemainingMs(alarm);
      alarms.set(event.id, alarm);
    }
    for (const event of app.getEvents()) {
      const alarm = alarms.get(event.id);
      if (alarm && event.outcome !== null) {
        assert.ok(
          isEndAllowed(alarm, event),
          `${event.detectorId} alarm ended as ${event.outcome} without the PIN or a timeout`,
        );
        alarms.delete(event.id);
        endedEventIds.add(event.id);
      }
    }
  }

  return {
    observeProcess() {
      for (const [eventId, alarm] of alarms) {
        alarm.deadlineMs = null;
        if (!simulation.storedEventIds.has(eventId)) {
          alarms.delete(eventId);
        }
      }
      app.services.stores.events.subscribe(simulation.deferErrors(trackAlarms));
    },
    checkStep() {
      trackAlarms();
      const openEvents = getOpenTheftEvents();
      for (const [eventId, alarm] of alarms) {
        const { detectorId } = alarm.event;
        if (alarm.deadlineMs !== null || simulation.isHealthy('storage')) {
          assert.ok(
            openEvents.some(({ id }) => id === eventId),
            `${detectorId} alarm is missing`,
          );
          assert.ok(getRemainingMs(alarm) > 0, `${detectorId} alarm outlasted its timeout`);
        }
      }
      if (openEvents.length > 0 && simulation.isHealthy('speaker')) {
        assert.ok(app.getOutputs().playbacks[0]?.isLooping, 'Theft alarm is open but silent');
      }
    },
  };
}
