import {
  restartAfter,
  startArmedApp,
  startRingingApp,
  triggerWrongPassword,
} from '../support/scenarios';
import { MINUTE_MS, PIN, startTestApp } from '../support/testApp';

const STEP_MS = 100;

/** Advances time until the sound starts, for at most 30 s. */
async function measureSilenceMs(app) {
  let silenceMs = 0;
  while (app.getPlayingSounds().length === 0 && silenceMs < 30_000) {
    await app.advanceTime(STEP_MS);
    silenceMs += STEP_MS;
  }
  return silenceMs;
}

async function dropWifi(app) {
  app.setPhone({ isWifiConnected: false });
  await app.advanceTime(1500);
}

describe('the trigger delay', () => {
  const preferences = { triggerDelaySec: 5 };

  test.each([0, 3, 5, 10])('of %i s precedes the sound', async triggerDelaySec => {
    const app = await startRingingApp({ preferences: { triggerDelaySec } });
    expect(await measureSilenceMs(app)).toBe(triggerDelaySec * 1000);
  });

  test('starts with the event stored', async () => {
    const app = await startRingingApp({ preferences });
    expect(JSON.parse(app.readStoredText('events')).data.items).toMatchObject([{ outcome: null }]);
  });

  test('vibrates although Vibration is off', async () => {
    const app = await startRingingApp({ preferences: { ...preferences, vibrate: false } });
    expect(app.getOutputs().isVibrating).toBe(true);
  });

  test('ended by the PIN leaves an event that never sounded', async () => {
    const app = await startRingingApp({ preferences });
    await app.enterPin(PIN);
    expect(app.getEvents()).toMatchObject([{ outcome: 'stopped_pin', ringDurationMs: 0 }]);
  });

  test('is not cancelled by plugging the charger back in', async () => {
    const app = await startRingingApp({ preferences });
    app.setPhone({ isChargerPluggedIn: true });
    expect(await measureSilenceMs(app)).toBe(5000);
  });

  test('is not extended by a second trigger', async () => {
    const app = await startArmedApp(['wifi', 'charger'], {
      preferences,
      phone: { isChargerPluggedIn: true },
    });
    await dropWifi(app);
    app.setPhone({ isChargerPluggedIn: false });
    expect(await measureSilenceMs(app)).toBe(5000);
  });

  test('is forfeited by a restart', async () => {
    const app = await startRingingApp({ preferences });
    await app.restartApp();
    expect(await measureSilenceMs(app)).toBe(0);
  });

  test('does not count towards the timeout', async () => {
    const app = await startRingingApp({ preferences });
    await app.skipTime(10 * MINUTE_MS + 4000);
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });

  test('does not apply to Wrong Password', async () => {
    const app = await startTestApp({ preferences });
    await triggerWrongPassword(app);
    expect(await measureSilenceMs(app)).toBe(0);
  });

  test('does not interrupt a sound that is playing', async () => {
    const app = await startArmedApp(['wifi', 'battery_full'], {
      preferences,
      phone: { isChargerPluggedIn: true },
    });
    await app.changePhone({ batteryPercent: 100 });
    await dropWifi(app);
    expect(await measureSilenceMs(app)).toBe(0);
  });
});

describe('the delay after a downtime', () => {
  test.each([
    [60_000, 0],
    [61_000, 15_000],
  ])('of %i ms is %i ms for a resumed alarm', async (downtimeMs, expectedMs) => {
    const app = await startRingingApp();
    await restartAfter(app, downtimeMs);
    expect(await measureSilenceMs(app)).toBe(expectedMs);
  });

  test('is given once an event', async () => {
    const app = await startRingingApp();
    await restartAfter(app, 2 * MINUTE_MS);
    await restartAfter(app, 2 * MINUTE_MS);
    expect(await measureSilenceMs(app)).toBe(0);
  });

  test.each([
    [13_000, 15_000],
    [14_000, 0],
  ])('for Wi-Fi dropped %i ms after the start is %i ms', async (elapsedMs, expectedMs) => {
    const app = await startArmedApp(['wifi']);
    await restartAfter(app, 2 * MINUTE_MS);
    await app.advanceTime(elapsedMs);
    await dropWifi(app);
    expect(await measureSilenceMs(app)).toBe(expectedMs);
  });

  test('is not added to the trigger delay', async () => {
    const app = await startArmedApp(['wifi'], { preferences: { triggerDelaySec: 10 } });
    await restartAfter(app, 2 * MINUTE_MS);
    await dropWifi(app);
    expect(await measureSilenceMs(app)).toBe(15_000);
  });

  test('is not given to a live wrong code', async () => {
    const app = await startArmedApp(['wifi', 'wrong_password']);
    await restartAfter(app, 2 * MINUTE_MS);
    app.phone.attemptUnlock(false);
    app.phone.attemptUnlock(false);
    expect(await measureSilenceMs(app)).toBe(0);
  });
});

test('a suspension during the trigger delay does not count as ringing', async () => {
  const app = await startRingingApp({
    phone: { platform: 'ios' },
    preferences: { triggerDelaySec: 10 },
  });
  await app.lockScreen();
  app.setPhone({ isInCall: true });
  await app.advanceTime(11 * MINUTE_MS);
  app.setPhone({ isInCall: false });
  await app.advanceTime(10_000);
  expect(app.getPlayingSounds()).toEqual(['siren']);
});

test('a live wrong code after a downtime does not use up the downtime delay', async () => {
  const app = await startArmedApp(['wrong_password']);
  await restartAfter(app, 2 * MINUTE_MS);
  app.phone.attemptUnlock(false);
  app.phone.attemptUnlock(false);
  expect(app.getEvents()).toMatchObject([{ hadDowntimeDelay: false }]);
});
