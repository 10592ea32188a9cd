import assert from 'node:assert/strict';
import { DETECTOR_TEXT } from '../../../src/content/detectorText';
import { getEventHeadline } from '../../../src/content/eventText';
import type { AppNotification, NotificationText } from '../../../src/device/notifier';
import { DETECTOR_IDS, type DetectorId, type DetectorState } from '../../../src/models/detector';
import { isTheftEvent, STATUS_DEADLINE_MS } from '../rules';
import type { Invariant, Simulation } from '../simulation';

const FAULT_TITLES = ['Not watching', 'Partly watching', 'Alarm can’t be heard'];

function findNamedDetector(text: string): DetectorId {
  const detectorId = DETECTOR_IDS.find(id => text.includes(DETECTOR_TEXT[id].name));
  assert.ok(detectorId, `Notification "${text}" names no detector`);
  return detectorId;
}

/** No notification, judged by its text, contradicts the phone or the app's screens. */
export function createNotificationTruthInvariant(simulation: Simulation): Invariant {
  const { app } = simulation;

  function hasDetectorIn(...states: DetectorState[]): boolean {
    return DETECTOR_IDS.some(id => states.includes(app.getDetectorState(id)));
  }

  function hasFault(): boolean {
    return Object.values(app.services.stores.statuses.getState()).some(({ fault }) => fault);
  }

  function isAlarmTextTrue({ title, body }: NotificationText): boolean {
    const openEvents = simulation.getOpenEvents();
    return (
      openEvents.some(event => getEventHeadline(event) === title) &&
      openEvents.some(isTheftEvent) === body.includes('PIN')
    );
  }

  function isTitleTrue(title: string): boolean {
    const phone = simulation.getPhone();
    if (FAULT_TITLES.includes(title)) {
      return hasFault();
    }
    if (title.endsWith(' turned off')) {
      return app.getDetectorState(findNamedDetector(title)) === 'off';
    }
    if (title.startsWith('Missed alarm: ')) {
      const detectorId = findNamedDetector(title);
      return app
        .getEvents()
        .some(event => event.detectorId === detectorId && event.outcome === 'auto_timeout');
    }
    switch (title) {
      case 'Keeping watch':
        return hasDetectorIn('armed') && !hasDetectorIn('arming', 'triggered') && !hasFault();
      case 'Getting ready':
        return hasDetectorIn('arming') && !hasDetectorIn('triggered');
      case 'Alarm':
        return hasDetectorIn('triggered');
      case 'Battery under 15%':
        return phone.batteryPercent < 15 && !phone.isChargerPluggedIn;
      case 'Charging stopped at 80%':
      case 'Charging stopped at 100%':
        return phone.isChargingPaused && app.getDetectorState('battery_full') === 'armed';
      case 'Lapwing has stopped watching':
      case 'Lapwing can’t tell what was armed':
        return !simulation.isRecordRead('detectors');
      default:
        assert.fail(`Notification "${title}" has no rule`);
    }
  }

  function checkNotification(notification: NotificationText & Partial<AppNotification>): void {
    const { kind, title } = notification;
    simulation.assertWithin(
      STATUS_DEADLINE_MS,
      kind === 'alarm' ? isAlarmTextTrue(notification) : isTitleTrue(title),
      `Notification "${title}" is false`,
    );
  }

  return {
    checkApp() {
      if (simulation.isHealthy('notifier')) {
        const { foregroundService } = app.getOutputs();
        app.getNotifications().forEach(checkNotification);
        if (foregroundService) {
          checkNotification(foregroundService);
        }
      }
    },
  };
}
