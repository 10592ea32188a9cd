import { IDLE_OUTPUTS } from '../fakes/phoneState';
import { createLiftSignal } from '../signals/motionSignals';
import { MINUTE_MS, PIN, startTestApp, WRONG_PIN } from '../support/testApp';

const getFailure = (app, id) => app.services.stores.armingFailures.getState()[id];

describe('the arming delay', () => {
  test.each([5, 10, 15])('goes from Arming to Armed after %i s', async armDelaySec => {
    const app = await startTestApp({ preferences: { armDelaySec } });
    await app.activateDetector('motion');
    await app.advanceTime(armDelaySec * 1000 - 1);
    expect(app.getDetectorState('motion')).toBe('arming');
    await app.advanceTime(1);
    expect(app.getDetectorState('motion')).toBe('armed');
  });

  test('is not shortened by setting the clock forward', async () => {
    const app = await startTestApp();
    await app.activateDetector('motion');
    app.phone.clock.shiftWallClock(60 * MINUTE_MS);
    await app.advanceTime(4000);
    expect(app.getDetectorState('motion')).toBe('arming');
  });

  test('runs with the foreground service and the wake lock already on', async () => {
    const app = await startTestApp();
    await app.activateDetector('motion');
    expect(app.getOutputs()).toMatchObject({
      isWakeLockHeld: true,
      foregroundService: { body: 'Motion is arming', needsCamera: false, needsMicrophone: false },
    });
  });

  test('ends with a short buzz', async () => {
    const app = await startTestApp();
    await app.armDetectors('motion');
    expect(app.getOutputs().isVibrating).toBe(true);
    await app.advanceTime(100);
    expect(app.getOutputs().isVibrating).toBe(false);
  });

  test('ignores movement', async () => {
    const app = await startTestApp();
    await app.activateDetector('motion');
    app.phone.playMotion(createLiftSignal());
    await app.advanceTime(4900);
    expect(app.getEvents()).toEqual([]);
  });

  test('is not restarted by a second Activate', async () => {
    const app = await startTestApp();
    await app.activateDetector('motion');
    await app.advanceTime(3000);
    await app.activateDetector('motion');
    await app.advanceTime(2000);
    expect(app.getDetectorState('motion')).toBe('armed');
  });
});

describe('preconditions', () => {
  test.each([
    ['charger', 'charger_unplugged', { isChargerPluggedIn: false }],
    ['battery_full', 'charger_unplugged', { isChargerPluggedIn: false }],
    ['headset', 'headset_unplugged', { isHeadsetPluggedIn: false }],
    ['wifi', 'wifi_disconnected', { isWifiConnected: false }],
    ['wrong_password', 'unsupported', { platform: 'ios' }],
    ['motion', 'unsupported', { hasAccelerometer: false }],
    ['proximity', 'sensor_unresponsive', { stalledSensors: ['proximity'] }],
    ['pocket', 'sensor_unresponsive', { stalledSensors: ['proximity'] }],
    ['motion', 'pin_unavailable', { failingReads: ['settings'] }],
  ])('%s stays Off with %s', async (id, reason, phone) => {
    const app = await startTestApp({ phone });
    await app.activateDetector(id);
    expect(app.getDetectorState(id)).toBe('off');
    expect(getFailure(app, id)).toEqual({ reason, wasTurnedOff: false });
  });

  test('a failure at the end of the delay turns the detector off, buzzes and says why', async () => {
    const app = await startTestApp({ phone: { isChargerPluggedIn: true } });
    await app.activateDetector('charger');
    app.setPhone({ isChargerPluggedIn: false });
    await app.advanceTime(5000);
    expect(app.getDetectorState('charger')).toBe('off');
    expect(app.getOutputs().isVibrating).toBe(true);
    expect(getFailure(app, 'charger')).toEqual({
      reason: 'charger_unplugged',
      wasTurnedOff: true,
    });
    expect(app.getNotifications()).toMatchObject([{ title: 'Charger turned off' }]);
  });

  test.each([
    ['motion', { stalledSensors: ['accelerometer'] }],
    ['clap_find', { microphoneFault: 'zeros' }],
  ])('%s goes Off at the end of the delay with %j', async (id, phone) => {
    const app = await startTestApp({ phone });
    await app.armDetectors(id);
    expect(getFailure(app, id)).toEqual({ reason: 'sensor_unresponsive', wasTurnedOff: true });
  });

  test('Pocket needs the sensor covered only when the delay ends', async () => {
    const app = await startTestApp();
    await app.activateDetector('pocket');
    expect(app.getDetectorState('pocket')).toBe('arming');
    await app.advanceTime(5000);
    expect(getFailure(app, 'pocket')).toEqual({ reason: 'sensor_uncovered', wasTurnedOff: true });
  });

  test('a failure is dismissed once its precondition holds', async () => {
    const app = await startTestApp();
    await app.activateDetector('charger');
    app.services.arming.dismissFailureWhenResolved('charger');
    await app.advanceTime(2000);
    expect(getFailure(app, 'charger')).toBeDefined();
    await app.changePhone({ isChargerPluggedIn: true });
    expect(getFailure(app, 'charger')).toBeUndefined();
  });

  test('the reason why Pocket turned off stays, although it could be activated again', async () => {
    const app = await startTestApp();
    await app.armDetectors('pocket');
    app.services.arming.dismissFailureWhenResolved('pocket');
    await app.advanceTime(2000);
    expect(getFailure(app, 'pocket')).toMatchObject({ reason: 'sensor_uncovered' });
  });
});

describe('Deactivate', () => {
  test('with a wrong PIN leaves the detector Armed', async () => {
    const app = await startTestApp();
    await app.armDetectors('motion');
    await app.waitFor(app.services.stop.turnOffWithPin(['motion'], WRONG_PIN));
    expect(app.getDetectorState('motion')).toBe('armed');
  });

  test('also stops a detector that fires while the PIN is being verified', async () => {
    const app = await startTestApp({ phone: { isChargerPluggedIn: true } });
    await app.armDetectors('charger');
    app.setPhone({ isChargerPluggedIn: false });
    await app.advanceTime(490);
    await app.waitFor(app.services.stop.turnOffWithPin(['charger'], PIN));
    expect(app.getEvents()).toMatchObject([{ outcome: 'stopped_pin' }]);
    expect(app.getDetectorState('charger')).toBe('off');
  });

  test('does not pause detection while a wrong PIN is being verified', async () => {
    const app = await startTestApp({ phone: { isChargerPluggedIn: true } });
    await app.armDetectors('charger');
    app.setPhone({ isChargerPluggedIn: false });
    await app.advanceTime(490);
    await app.waitFor(app.services.stop.turnOffWithPin(['charger'], WRONG_PIN));
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });

  test.each([
    ['Arming', 1000],
    ['Armed', 6000],
  ])('from %s leaves no sensor, timer, service or wake lock', async (_state, elapsedMs) => {
    const app = await startTestApp();
    await app.activateDetector('motion');
    await app.advanceTime(elapsedMs);
    await app.waitFor(app.services.stop.turnOffWithPin(['motion'], PIN));
    expect(app.getOutputs()).toEqual(IDLE_OUTPUTS);
    expect(app.phone.clock.getTimerCount()).toBe(0);
  });
});
