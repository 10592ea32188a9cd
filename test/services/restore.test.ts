import { createLiftSignal } from '../signals/motionSignals';
import { createWhistle } from '../signals/soundSignals';
import { restartAfter, startArmedApp, startRingingApp } from '../support/scenarios';
import { MINUTE_MS, PIN, startTestApp } from '../support/testApp';

describe('after a kill', () => {
  test('an Armed detector is Armed, with the service and the wake lock', async () => {
    const app = await startTestApp();
    await app.armDetectors('motion');
    await app.restartApp();
    await app.advanceTime(5000);
    expect(app.getOutputs()).toMatchObject({
      foregroundService: { body: 'Motion is armed' },
      isWakeLockHeld: true,
    });
  });

  test('a phone that was moved meanwhile rings', async () => {
    const app = await startTestApp();
    await app.armDetectors('motion');
    app.process.kill();
    app.phone.playMotion(createLiftSignal());
    await app.skipTime(MINUTE_MS);
    await app.restartApp();
    await app.advanceTime(1000);
    expect(app.getDetectorState('motion')).toBe('triggered');
  });

  test('a phone that was unplugged meanwhile rings', async () => {
    const app = await startTestApp({ phone: { isChargerPluggedIn: true } });
    await app.armDetectors('charger');
    app.process.kill();
    app.setPhone({ isChargerPluggedIn: false });
    await app.restartApp();
    await app.advanceTime(1000);
    expect(app.getDetectorState('charger')).toBe('triggered');
  });

  test('an Arming detector starts its countdown again', async () => {
    const app = await startTestApp();
    await app.activateDetector('motion');
    await app.advanceTime(4000);
    await app.restartApp();
    await app.advanceTime(4999);
    expect(app.getDetectorState('motion')).toBe('arming');
    await app.advanceTime(1);
    expect(app.getDetectorState('motion')).toBe('armed');
  });

  test('an open theft event rings again, on the same event', async () => {
    const app = await startRingingApp();
    const [{ id }] = app.getEvents();
    await app.restartApp();
    expect(app.getPlayingSounds()).toEqual(['siren']);
    expect(app.getEvents()).toMatchObject([{ id, outcome: null, wasInterrupted: true }]);
  });

  test('a resumed alarm rings for the rest of its 10 minutes', async () => {
    const app = await startRingingApp();
    await app.skipTime(9 * MINUTE_MS);
    await app.restartApp();
    await app.skipTime(MINUTE_MS);
    expect(app.getEvents()).toMatchObject([{ outcome: 'auto_timeout' }]);
  });

  test('an open theft event rings again a day later, and stores the interruption', async () => {
    const app = await startRingingApp();
    await restartAfter(app, 24 * 60 * MINUTE_MS);
    await app.advanceTime(15_000);
    expect(app.getPlayingSounds()).toEqual(['siren']);
    expect(app.getEvents()).toMatchObject([{ outcome: null, interruptedMs: 24 * 60 * MINUTE_MS }]);
  });

  test('an open Battery Full event closes as interrupted, and its detector is Off', async () => {
    const app = await startTestApp({ phone: { isChargerPluggedIn: true } });
    await app.armDetectors('battery_full');
    await app.changePhone({ batteryPercent: 100 });
    await app.restartApp();
    expect(app.getEvents()).toMatchObject([{ endReason: 'interrupted' }]);
    expect(app.getDetectorState('battery_full')).toBe('off');
  });
});

describe('a kill between two writes', () => {
  test('at the trigger leaves the event, which rings at the next start', async () => {
    const app = await startTestApp({ phone: { isChargerPluggedIn: true } });
    await app.armDetectors('charger');
    app.killAfterWrites(1);
    await app.changePhone({ isChargerPluggedIn: false });
    app.setPhone({ isChargerPluggedIn: true });
    expect(JSON.parse(app.readStoredText('detectors')).data.charger.state).toBe('armed');
    await app.restartApp();
    expect(app.getDetectorState('charger')).toBe('triggered');
  });

  test('at the stop leaves the closed event, which turns the detector off', async () => {
    const app = await startRingingApp();
    app.setPhone({ failingWrites: ['detectors'] });
    await app.enterPin(PIN);
    await app.restartApp();
    expect(app.getDetectorState('charger')).toBe('off');
  });

  test('that loses the event still rings, from the detector', async () => {
    const app = await startRingingApp({ phone: { failingWrites: ['events'] } });
    const [{ id }] = app.getEvents();
    await app.restartApp();
    expect(app.getEvents()).toMatchObject([{ id, outcome: null }]);
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });

  test('that leaves an expired event on the detector still resumes the newer alarm', async () => {
    const app = await startRingingApp();
    app.setPhone({ failingWrites: ['detectors'] });
    await app.skipTime(10 * MINUTE_MS);
    await app.waitFor(app.services.appLock.unlockApp(PIN));
    app.services.history.clearHistory();
    await app.changePhone({ isChargerPluggedIn: true });
    await app.changePhone({ isChargerPluggedIn: false });
    await app.restartApp();
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });
});

test('a find event whose end was never stored does not turn Clap/Whistle on again', async () => {
  const app = await startArmedApp(['clap_find']);
  app.phone.playAudio(createWhistle());
  await app.advanceTime(2000);
  app.setPhone({ failingWrites: ['events'] });
  await app.waitFor(app.services.stop.turnOffWithPin(['clap_find'], PIN));
  await app.restartApp();
  expect([app.getEvents()[0].endReason, app.getDetectorState('clap_find')]).toEqual([
    'interrupted',
    'off',
  ]);
});
