import assert from 'node:assert/strict';
import type { AlarmEvent } from '../../../src/models/alarmEvent';
import { EXPOSURE_DELAY_MS } from '../../fakes/fakeCamera';
import { isTheftEvent } from '../rules';
import type { Invariant, Simulation } from '../simulation';

/** Covers the wait for a retry. The captures of concurrent events then take turns. */
const RETRY_DEADLINE_MS = 5000;

/** An alarm gets a photo if the settings ask for one and the camera is usable, and only then. */
export function createPhotoCaptureInvariant(simulation: Simulation): Invariant {
  const { app } = simulation;
  /** The events that were open at a time when the settings asked for their photo. */
  const allowedEventIds = new Set<string>();
  /** The events that this process saw happen, with the settings asking for their photo. */
  const requiredEventIds = new Set<string>();

  function isPhotoEnabled(event: AlarmEvent): boolean {
    const { photoOnEveryAlarm } = app.services.stores.settings.getState();
    return event.detectorId === 'wrong_password' || (photoOnEveryAlarm && isTheftEvent(event));
  }

  function recordOpenEvents(): void {
    const enabledEvents = simulation.getOpenEvents().filter(isPhotoEnabled);
    enabledEvents.forEach(({ id }) => allowedEventIds.add(id));
  }

  return {
    observeProcess() {
      const { events, settings } = app.services.stores;
      requiredEventIds.clear();
      simulation.observeStore(settings, recordOpenEvents);
      simulation.observeStore(events, ({ items }, previous) => {
        recordOpenEvents();
        items
          .filter(({ triggeredAt }) => triggeredAt === app.phone.clock.getEpochMs())
          .filter(
            event => isPhotoEnabled(event) && previous.items.every(({ id }) => id !== event.id),
          )
          .forEach(({ id }) => requiredEventIds.add(id));
      });
    },
    checkApp() {
      const { isForeground, permissions, callFaults } = simulation.getPhone();
      const isCameraUsable =
        isForeground &&
        permissions.camera === 'granted' &&
        !('permissions.checkPermission' in callFaults) &&
        simulation.isHealthy('camera', 'photoDirectory');
      for (const { id, detectorId, outcome, photoId, note } of app.getEvents()) {
        assert.ok(photoId === null || allowedEventIds.has(id), `${detectorId} took a photo`);
        if (outcome === null && requiredEventIds.has(id) && isCameraUsable) {
          simulation.assertWithin(
            RETRY_DEADLINE_MS + simulation.getOpenEvents().length * EXPOSURE_DELAY_MS,
            photoId !== null || note === 'photo_deleted',
            `${detectorId} alarm has no photo`,
          );
        }
      }
    },
  };
}
