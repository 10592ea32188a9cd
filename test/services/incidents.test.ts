import { restartAfter, startArmedApp, startRingingApp } from '../support/scenarios';
import { MINUTE_MS, PIN, startTestApp, WRONG_PIN } from '../support/testApp';

const getIncidents = app => app.services.stores.incidents.getState().items;

function getGaps(app) {
  return getIncidents(app).map(({ reason, startedAt, endedAt }) => ({
    reason,
    minutes: Math.round((endedAt - startedAt) / MINUTE_MS),
  }));
}

async function enterPins(app, pins) {
  for (const pin of pins) {
    await app.enterPin(pin);
  }
}

describe('a gap', () => {
  async function stallSensor(durationMs) {
    const app = await startArmedApp(['wifi']);
    app.setPhone({ stalledSensors: ['wifi'] });
    await app.advanceTime(durationMs);
    return app;
  }

  test('is not stored for a fault of under a minute', async () => {
    const app = await stallSensor(55_000);
    await app.changePhone({ stalledSensors: [] });
    expect(getGaps(app)).toEqual([]);
  });

  test('lasts as long as its fault', async () => {
    const app = await stallSensor(3 * MINUTE_MS);
    await app.changePhone({ stalledSensors: [] });
    await app.advanceTime(2 * MINUTE_MS);
    expect(getGaps(app)).toEqual([{ reason: 'sensor_unresponsive', minutes: 3 }]);
  });

  test('survives a kill during its fault', async () => {
    const app = await stallSensor(2.2 * MINUTE_MS);
    await app.restartApp();
    expect(getGaps(app)).toEqual([{ reason: 'sensor_unresponsive', minutes: 2 }]);
  });

  test.each(['wifi', 'wrong_password'])('covers a downtime while %s is armed', async id => {
    const app = await startArmedApp([id]);
    await app.skipTime(60 * MINUTE_MS);
    await restartAfter(app, 40 * MINUTE_MS);
    expect(getGaps(app)).toEqual([{ reason: 'app_not_running', minutes: 40 }]);
  });

  test('covers the suspension of an iPhone app', async () => {
    const app = await startArmedApp(['wifi'], { phone: { platform: 'ios' } });
    await app.lockScreen();
    await app.skipTime(5 * MINUTE_MS);
    await app.openApp();
    expect(getGaps(app)).toEqual([{ reason: 'app_not_running', minutes: 5 }]);
  });

  test('spans two faults that are each under a minute, and names the longer', async () => {
    const app = await stallSensor(25_000);
    app.setPhone({ isServiceRefused: true, stalledSensors: [] });
    await app.advanceTime(50_000);
    await app.changePhone({ isServiceRefused: false });
    expect(getGaps(app)).toEqual([{ reason: 'service_refused', minutes: 1 }]);
  });

  test('spans a fault and a downtime that are each under a minute', async () => {
    const app = await stallSensor(55_000);
    await restartAfter(app, 20_000);
    expect(getGaps(app)).toEqual([{ reason: 'sensor_unresponsive', minutes: 1 }]);
  });

  test('is one entry for a reboot and the waiting that follows it', async () => {
    const app = await startArmedApp(['charger', 'wifi'], { phone: { isChargerPluggedIn: true } });
    await app.rebootPhone();
    app.setPhone({ isChargerPluggedIn: false, isWifiConnected: false });
    await app.advanceTime(3 * MINUTE_MS);
    await app.unlockScreen();
    await app.advanceTime(2 * MINUTE_MS);
    expect(getGaps(app)).toEqual([{ reason: 'app_not_running', minutes: 5 }]);
  });

  test('is separate from one that ended before the app watched again', async () => {
    const app = await startArmedApp(['wifi']);
    await restartAfter(app, 2 * MINUTE_MS);
    await app.advanceTime(30_000);
    await restartAfter(app, 3 * MINUTE_MS);
    expect(getGaps(app).map(({ minutes }) => minutes)).toEqual([3, 2]);
  });

  test('keeps its length when the clock changes during it', async () => {
    const app = await stallSensor(2 * MINUTE_MS);
    app.phone.clock.shiftWallClock(60 * MINUTE_MS);
    await app.advanceTime(MINUTE_MS);
    expect(getGaps(app)).toEqual([{ reason: 'sensor_unresponsive', minutes: 3 }]);
  });

  describe('that the owner has opened during its fault', () => {
    let app;

    beforeEach(async () => {
      app = await stallSensor(2 * MINUTE_MS);
      await app.waitFor(app.services.appLock.unlockApp(PIN));
      app.services.history.markAllSeen();
      await app.advanceTime(0);
    });

    test('stays seen while the fault continues', async () => {
      await app.advanceTime(MINUTE_MS);
      expect(getIncidents(app)).toMatchObject([{ isSeen: true }]);
    });

    test('stays deleted while the fault continues', async () => {
      app.services.history.clearHistory();
      await app.advanceTime(MINUTE_MS);
      expect(getIncidents(app)).toEqual([]);
    });

    test('is unseen again once a downtime extends it', async () => {
      await restartAfter(app, 40 * MINUTE_MS);
      expect(getIncidents(app)).toMatchObject([{ isSeen: false }]);
    });
  });

  test('is not stored for a downtime with nothing on', async () => {
    const app = await startTestApp();
    await restartAfter(app, 40 * MINUTE_MS);
    expect(getGaps(app)).toEqual([]);
  });

  test('is not stored for sleep while Wrong Password waits', async () => {
    const app = await startArmedApp(['wrong_password']);
    await app.lockScreen();
    await app.advanceTime(480 * MINUTE_MS);
    await app.unlockScreen();
    expect(getGaps(app)).toEqual([]);
  });

  test('is not stored for a change of the clock', async () => {
    const app = await startArmedApp(['wifi']);
    await app.lockScreen();
    app.phone.clock.shiftWallClock(60 * MINUTE_MS);
    await app.advanceTime(MINUTE_MS);
    expect(getGaps(app)).toEqual([]);
  });
});

describe('wrong PINs', () => {
  test('are stored as one run across lockouts', async () => {
    const app = await startArmedApp(['wifi']);
    await enterPins(app, Array(5).fill(WRONG_PIN));
    await app.advanceTime(30_000);
    await enterPins(app, [WRONG_PIN, PIN]);
    expect(getIncidents(app)).toMatchObject([
      { kind: 'wrong_pins', wrongPinCount: 6, isSeen: false },
    ]);
  });

  test('are not stored unless three are consecutive', async () => {
    const app = await startArmedApp(['wifi']);
    await enterPins(app, [WRONG_PIN, WRONG_PIN, PIN, WRONG_PIN, WRONG_PIN]);
    expect(getIncidents(app)).toEqual([]);
  });

  test('are not stored again when an event has counted them', async () => {
    const app = await startRingingApp();
    await enterPins(app, [WRONG_PIN, WRONG_PIN, WRONG_PIN]);
    expect(getIncidents(app)).toEqual([]);
  });
});
