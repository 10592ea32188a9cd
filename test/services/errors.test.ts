import { DEVICE_CALL_NAMES } from '../fakes/callFaults';
import { IDLE_OUTPUTS } from '../fakes/phoneState';
import { startArmedApp, startRingingApp } from '../support/scenarios';
import { MINUTE_MS, PIN, startTestApp } from '../support/testApp';

const getLogEntries = app => app.services.stores.errorLog.getState().items;

function throwError() {
  throw new Error('Injected failure');
}

describe.each([
  ['throw', DEVICE_CALL_NAMES],
  // Silence is healthy for unlock attempts, so their adapter has the deadline.
  ['hang', DEVICE_CALL_NAMES.filter(name => name !== 'sensors.unlockAttempts')],
])('one %s', (mode, callNames) => {
  test.each(callNames)('of %s leaves an alarm complete', async callName => {
    const app = await startArmedApp(['wifi', 'wrong_password'], { preferences: { flash: true } });
    app.process.kill();
    app.phone.setCallFault(callName, { mode, isOnce: true });
    await app.restartApp();
    await app.advanceTime(10_000);
    app.setPhone({ isWifiConnected: false });
    app.phone.attemptUnlock(false);
    app.phone.attemptUnlock(false);
    await app.advanceTime(30_000);

    expect({
      ...app.getOutputs(),
      alarmNotificationCount: app.getNotifications().length,
      photoCount: app.getFileNames().length,
    }).toMatchObject({
      playbacks: [{ soundId: 'siren' }],
      foregroundService: { title: 'Alarm' },
      isWakeLockHeld: true,
      isShownOverLockScreen: true,
      alarmNotificationCount: 2,
      photoCount: 1,
    });
  });

  test.each(callNames)('of %s leaves nothing running after the PIN', async callName => {
    const app = await startRingingApp({ preferences: { flash: true } });
    app.phone.setCallFault(callName, { mode, isOnce: true });
    await app.enterPin(PIN);
    await app.advanceTime(10_000);
    expect([app.getOutputs(), app.getNotifications()]).toEqual([IDLE_OUTPUTS, []]);
  });
});

test.each(['storage.getItem', 'permissions.checkPermission', 'system.getCapabilities'])(
  'the screens open although %s always hangs',
  async callName => {
    const app = await startTestApp();
    app.phone.setCallFault(callName, { mode: 'hang' });
    app.launchProcess();
    await app.advanceTime(5000);
    expect(app.services.stores.startup.getState().isReady).toBe(true);
  },
);

test('an alarm times out although the vibrator always throws', async () => {
  const app = await startRingingApp({
    phone: { callFaults: { 'vibrator.startVibration': { mode: 'throw' } } },
  });
  await app.skipTime(10 * MINUTE_MS);
  expect(app.getEvents()).toMatchObject([{ endReason: 'timeout' }]);
});

test('a sound that always takes 5 s to load is heard in the end', async () => {
  const app = await startRingingApp({
    phone: { callFaults: { 'speaker.playSound': { mode: 'late', delayMs: 5000 } } },
  });
  await app.advanceTime(15_000);
  expect(app.getAudibleVolumePercent()).toBe(100);
});

test('a store subscriber that throws does not stop an alarm', async () => {
  const app = await startArmedApp(['wifi']);
  Object.values(app.services.stores).forEach(store => store.subscribe(throwError));
  await app.changePhone({ isWifiConnected: false });
  expect(app.getPlayingSounds()).toEqual(['siren']);
});

test('a live reading that throws does not stop its detector', async () => {
  const app = await startTestApp();
  app.services.liveReadings.observeWifi(throwError);
  await app.armDetectors('wifi');
  await app.changePhone({ isWifiConnected: false });
  expect(app.getPlayingSounds()).toEqual(['siren']);
});

describe('the error log', () => {
  test('receives an uncaught error', async () => {
    const app = await startTestApp();
    app.device.clock.startTimer(0, throwError);
    await app.advanceTime(0);
    expect(getLogEntries(app)).toMatchObject([
      { source: 'uncaught', message: 'Error: Injected failure' },
    ]);
  });

  test('counts a repeated error, and writes it to the system log once', async () => {
    const app = await startTestApp();
    app.services.errorLog.logError('test', 'Repeated');
    app.services.errorLog.logError('test', 'Repeated');
    expect(getLogEntries(app)).toMatchObject([{ occurrenceCount: 2 }]);
    expect(app.phone.systemLog).toEqual(['test: Repeated']);
  });

  test('keeps the newest 50 entries', async () => {
    const app = await startTestApp();
    for (let index = 0; index < 60; index++) {
      app.services.errorLog.logError('test', `Error ${index}`);
    }
    expect(getLogEntries(app).at(-1)?.message).toBe('Error 10');
  });

  test.each([
    ['a PIN', 'Invalid value 4829', 'Invalid value <redacted>'],
    ['a quoted name', 'Cannot show “Cafe”', 'Cannot show <redacted>'],
    ['the network name', 'No route on Home', 'No route on <redacted>'],
    ['samples', 'Invalid chunk 12,-7,301,44,-9', 'Invalid chunk <redacted>'],
    ['Base64 audio', `Invalid chunk ${'AbC+'.repeat(20)}`, 'Invalid chunk <redacted>'],
  ])('redacts %s', async (_name, message, expected) => {
    const app = await startArmedApp(['wifi']);
    app.services.errorLog.logError('test', message);
    expect(app.phone.systemLog).toEqual([`test: ${expected}`]);
  });
});
