import {
  createLiftSignal,
  createRestSignal,
  createSlowCarrySignal,
} from '../signals/motionSignals';
import { createWhistle } from '../signals/soundSignals';
import { startRingingApp, triggerCharger } from '../support/scenarios';
import { MINUTE_MS, PIN, startTestApp } from '../support/testApp';

const TIMEOUT_MS = 10 * MINUTE_MS;

test('an alarm stops by itself after 10 minutes', async () => {
  const app = await startRingingApp();
  await app.advanceTime(TIMEOUT_MS - 1);
  expect(app.getPlayingSounds()).toEqual(['siren']);
  await app.advanceTime(1);
  expect(app.getPlayingSounds()).toEqual([]);
  expect(app.getEvents()).toMatchObject([{ outcome: 'auto_timeout' }]);
});

test('setting the clock forward does not end an alarm', async () => {
  const app = await startRingingApp();
  app.phone.clock.shiftWallClock(60 * MINUTE_MS);
  await app.advanceTime(MINUTE_MS);
  expect(app.getPlayingSounds()).toEqual(['siren']);
});

test('setting the clock back does not change how long a timed-out alarm rang', async () => {
  const app = await startRingingApp();
  app.phone.clock.shiftWallClock(-60 * MINUTE_MS);
  await app.skipTime(TIMEOUT_MS);
  expect(app.getEvents()).toMatchObject([{ endReason: 'timeout', ringDurationMs: TIMEOUT_MS }]);
});

test.each([60, -60])(
  'an event keeps its ring time when the clock shifts by %i min',
  async minutes => {
    const app = await startRingingApp();
    await app.advanceTime(2000);
    app.phone.clock.shiftWallClock(minutes * MINUTE_MS);
    await app.enterPin(PIN);
    expect(app.getEvents()[0].ringDurationMs).toBeCloseTo(2000, -2);
  },
);

test('setting the clock forward and restarting does not end an alarm', async () => {
  const app = await startRingingApp();
  app.phone.clock.shiftWallClock(11 * MINUTE_MS);
  await app.restartApp();
  await app.advanceTime(15_000);
  expect(app.getPlayingSounds()).toEqual(['siren']);
});

test.each(['events', 'detectors'])(
  'the ring time survives a kill while %s cannot be written',
  async name => {
    const app = await startRingingApp();
    app.setPhone({ failingWrites: [name] });
    await app.skipTime(9 * MINUTE_MS);
    await app.restartApp();
    await app.skipTime(MINUTE_MS);
    expect(app.getEvents()).toMatchObject([{ endReason: 'timeout' }]);
  },
);

test('each event has its own 10 minutes', async () => {
  const app = await startTestApp();
  await app.armDetectors('wifi');
  await triggerCharger(app);
  await app.skipTime(4 * MINUTE_MS);
  await app.changePhone({ isWifiConnected: false });
  await app.skipTime(6 * MINUTE_MS);
  expect(app.getEvents()).toMatchObject([{ outcome: null }, { outcome: 'auto_timeout' }]);
});

test('a notification says what was missed', async () => {
  const app = await startRingingApp();
  await app.skipTime(TIMEOUT_MS);
  expect(app.getNotifications()).toMatchObject([
    {
      title: 'Missed alarm: Charger',
      body: 'Charger unplugged at 2:00 PM on Friday, 15 January.',
    },
  ]);
});

test('the foreground service and the wake lock stay on through a timeout', async () => {
  const app = await startRingingApp();
  const observedValues = new Set();
  app.process.outputs.subscribe(({ foregroundService, isWakeLockHeld }) =>
    observedValues.add(foregroundService !== null && isWakeLockHeld),
  );
  await app.skipTime(TIMEOUT_MS);
  expect([...observedValues]).toEqual([true]);
});

describe('after a timeout', () => {
  test('Charger stays Armed and quiet while the cable is out, even across a restart', async () => {
    const app = await startRingingApp();
    await app.skipTime(TIMEOUT_MS);
    await app.restartApp();
    await app.advanceTime(5000);
    expect(app.getDetectorState('charger')).toBe('armed');
  });

  test('Charger fires again once the cable has gone in and out', async () => {
    const app = await startRingingApp();
    await app.skipTime(TIMEOUT_MS);
    await app.changePhone({ isChargerPluggedIn: true });
    await app.changePhone({ isChargerPluggedIn: false });
    expect(app.getEvents()).toHaveLength(2);
  });

  test('Charger stays quiet if the cable only flickers in', async () => {
    const app = await startRingingApp();
    await app.skipTime(TIMEOUT_MS);
    app.setPhone({ isChargerPluggedIn: true });
    await app.advanceTime(400);
    await app.changePhone({ isChargerPluggedIn: false });
    expect(app.getEvents()).toHaveLength(1);
  });

  test('Charger fires again if the cable went back in while it rang', async () => {
    const app = await startRingingApp();
    await app.changePhone({ isChargerPluggedIn: true });
    await app.skipTime(TIMEOUT_MS);
    await app.changePhone({ isChargerPluggedIn: false });
    expect(app.getEvents()).toHaveLength(2);
  });

  test('Motion waits for the phone to lie still before it can fire', async () => {
    const app = await startTestApp();
    await app.armDetectors('motion');
    app.phone.playMotion(createSlowCarrySignal());
    await app.advanceTime(8000);
    await app.skipTime(TIMEOUT_MS);
    await app.restartApp();
    await app.advanceTime(20_000);
    expect(app.getDetectorState('motion')).toBe('armed');

    app.phone.playMotion(createRestSignal());
    await app.advanceTime(3000);
    app.phone.playMotion(createLiftSignal());
    await app.advanceTime(2000);
    expect(app.getEvents()).toMatchObject([{ outcome: null }, { outcome: 'auto_timeout' }]);
  });

  test('Clap/Whistle is Armed again', async () => {
    const app = await startTestApp();
    await app.armDetectors('clap_find');
    await app.advanceTime(1000);
    app.phone.playAudio(createWhistle());
    await app.advanceTime(2000);
    await app.skipTime(TIMEOUT_MS);
    expect(app.getEvents()).toMatchObject([{ outcome: 'auto_timeout' }]);
    expect(app.getDetectorState('clap_find')).toBe('armed');
  });

  test('Battery Full is Off', async () => {
    const app = await startTestApp({ phone: { isChargerPluggedIn: true } });
    await app.armDetectors('battery_full');
    await app.changePhone({ batteryPercent: 100 });
    await app.skipTime(TIMEOUT_MS);
    expect(app.getDetectorState('battery_full')).toBe('off');
  });
});
