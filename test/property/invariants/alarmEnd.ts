import assert from 'node:assert/strict';
import type { AlarmEvent } from '../../../src/models/alarmEvent';
import type { DetectorId } from '../../../src/models/detector';
import { observeAlarmSoundRequests } from '../alarmSoundRequests';
import { ALARM_TIMEOUT_MS, isTheftEvent } from '../rules';
import type { Invariant, Simulation } from '../simulation';

/** The ring time is stored "every few seconds", so a kill or a suspension may add this much. */
const RING_TIME_TOLERANCE_MS = 5000;

interface Alarm {
  detectorId: DetectorId;
  /** How long its sound has been requested, over all processes. */
  ringMs: number;
  /** The part of `ringMs` that the current process must know of. */
  knownRingMs: number;
  /** The part of `ringMs` that storage must hold. */
  storedRingMs: number;
}

/** A theft alarm ends only by the correct PIN or after 10 minutes of ringing, also across a kill. */
export function createAlarmEndInvariant(simulation: Simulation): Invariant {
  const { app, authorization } = simulation;
  const alarmsByEventId = new Map<string, Alarm>();
  /** An alarm may ring again if a kill lost the write of its end. It may then end at any time. */
  const endedEventIds = new Set<string>();
  /** The theft events that are open in the current process. */
  let openEventIds: string[] = [];
  /** Monotonic. Null while no sound is requested. */
  let countedUntilMs: number | null = null;
  let launchMs = 0;

  function stopTracking(eventId: string): void {
    alarmsByEventId.delete(eventId);
    endedEventIds.add(eventId);
  }

  function countRingTime(): void {
    if (countedUntilMs === null) {
      return;
    }
    const nowMs = app.phone.clock.getMonotonicMs();
    for (const [eventId, alarm] of alarmsByEventId) {
      const ringMs = openEventIds.includes(eventId) ? nowMs - countedUntilMs : 0;
      alarm.ringMs += ringMs;
      alarm.knownRingMs += ringMs;
    }
    countedUntilMs = app.process.isAlive() ? nowMs : null;
  }

  function isEndAllowed({ ringMs }: Alarm, { outcome, detectorId }: AlarmEvent): boolean {
    if (outcome === 'stopped_pin') {
      return authorization.hasPendingPinCall();
    }
    // The detector fired again while this event was unreadable, and the newer alarm rings on.
    const isSuperseded = simulation.getOpenEvents().some(event => event.detectorId === detectorId);
    return outcome === 'auto_timeout' && (ringMs >= ALARM_TIMEOUT_MS || isSuperseded);
  }

  function handleEventsChange(): void {
    countRingTime();
    const openEvents = simulation.getOpenEvents();
    const openTheftEvents = openEvents.filter(isTheftEvent);
    openEventIds = openTheftEvents.map(({ id }) => id);
    countedUntilMs = openEvents.length > 0 ? countedUntilMs : null;
    for (const { id, detectorId } of openTheftEvents) {
      if (!alarmsByEventId.has(id) && !endedEventIds.has(id)) {
        alarmsByEventId.set(id, { detectorId, ringMs: 0, knownRingMs: 0, storedRingMs: 0 });
      }
    }
    for (const event of app.getEvents()) {
      const alarm = alarmsByEventId.get(event.id);
      if (alarm && event.outcome !== null) {
        assert.ok(
          isEndAllowed(alarm, event),
          `${event.detectorId} alarm ended: endReason=${event.endReason}, ringMs=${alarm.ringMs}`,
        );
        stopTracking(event.id);
      }
    }
  }

  function isAlarmStored(eventId: string, { detectorId }: Alarm): boolean {
    return (
      simulation.readStoredEvents().some(({ id }) => id === eventId) ||
      simulation.readStoredDetectors()[detectorId]?.openEvent?.id === eventId
    );
  }

  return {
    observeProcess() {
      launchMs = app.phone.clock.getMonotonicMs();
      openEventIds = [];
      for (const [eventId, alarm] of alarmsByEventId) {
        alarm.knownRingMs = alarm.storedRingMs;
        if (!isAlarmStored(eventId, alarm)) {
          stopTracking(eventId);
        }
      }
      simulation.observeStore(app.services.stores.events, handleEventsChange);
      observeAlarmSoundRequests(simulation, () => {
        countedUntilMs ??= app.phone.clock.getMonotonicMs();
      });
      // A kill resets the outputs.
      app.process.outputs.subscribe(countRingTime);
    },
    checkApp() {
      countRingTime();
      const isStorageHealthy = simulation.isHealthy('storage');
      for (const [eventId, alarm] of alarmsByEventId) {
        const isOpen = openEventIds.includes(eventId);
        // A correct PIN may also end an alarm whose record is still unread.
        if (!isOpen && authorization.lastCorrectPinMs > launchMs) {
          stopTracking(eventId);
          continue;
        }
        assert.ok(isOpen || !isStorageHealthy, `${alarm.detectorId} alarm is missing`);
        simulation.assertWithin(
          RING_TIME_TOLERANCE_MS,
          !isOpen || alarm.knownRingMs < ALARM_TIMEOUT_MS,
          `${alarm.detectorId} alarm is past its timeout`,
        );
        if (isStorageHealthy) {
          const ringMs = Math.min(alarm.knownRingMs, ALARM_TIMEOUT_MS);
          alarm.storedRingMs = ringMs - RING_TIME_TOLERANCE_MS;
        }
      }
    },
  };
}
