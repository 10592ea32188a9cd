import { startArmedApp, startRingingApp } from '../support/scenarios';
import { MINUTE_MS, PIN } from '../support/testApp';

const getTitles = app => app.getNotifications().map(({ title }) => title);

describe('a sensor that stalls', () => {
  async function stallWhileLocked(durationMs) {
    const app = await startArmedApp(['wifi']);
    await app.lockScreen();
    app.setPhone({ stalledSensors: ['wifi'] });
    await app.advanceTime(durationMs);
    return app;
  }

  test('for under 30 s posts nothing', async () => {
    expect(getTitles(await stallWhileLocked(29_000))).toEqual([]);
  });

  test('for minutes posts one notice', async () => {
    const app = await stallWhileLocked(0);
    const showNotification = jest.spyOn(app.device.notifier, 'showNotification');
    await app.advanceTime(3 * MINUTE_MS);
    expect(showNotification.mock.calls).toMatchObject([[{ title: 'Not watching' }]]);
  });

  test('and recovers has its notice removed', async () => {
    const app = await stallWhileLocked(40_000);
    await app.changePhone({ stalledSensors: [] });
    expect(getTitles(app)).toEqual([]);
  });

  test('with the app in front posts nothing', async () => {
    const app = await startArmedApp(['wifi']);
    app.setPhone({ stalledSensors: ['wifi'] });
    await app.advanceTime(MINUTE_MS);
    expect(getTitles(app)).toEqual([]);
  });
});

test('a fault of Wrong Password is posted although the phone would sleep', async () => {
  const app = await startArmedApp(['wrong_password']);
  app.phone.setPermission('admin', 'requestable');
  await app.lockScreen();
  await app.advanceTime(31_000);
  expect(getTitles(app)).toEqual(['Not watching']);
});

test('a microphone that a call holds posts nothing', async () => {
  const app = await startArmedApp(['clap_find']);
  await app.leaveApp();
  app.setPhone({ isInCall: true });
  await app.advanceTime(MINUTE_MS);
  expect(getTitles(app)).toEqual([]);
});

test('"Pocket turned off" goes when Pocket is activated again', async () => {
  const app = await startArmedApp(['pocket']);
  expect(getTitles(app)).toEqual(['Pocket turned off']);
  await app.activateDetector('pocket');
  expect(getTitles(app)).toEqual([]);
});

test('a missed alarm goes once History has been opened', async () => {
  const app = await startRingingApp();
  await app.skipTime(10 * MINUTE_MS);
  await app.waitFor(app.services.appLock.unlockApp(PIN));
  app.services.history.markAllSeen();
  await app.advanceTime(0);
  expect(getTitles(app)).toEqual([]);
});

test.each([
  [{ batteryPercent: 14 }, ['Battery under 15%']],
  [{ batteryPercent: 15 }, []],
  [{ batteryPercent: 14, isChargerPluggedIn: true }, []],
])('while armed, %j posts %j', async (changes, expectedTitles) => {
  const app = await startArmedApp(['wifi']);
  app.setPhone(changes);
  await app.advanceTime(10_000);
  expect(getTitles(app)).toEqual(expectedTitles);
});

test('a restart in the background that cannot read the detectors says so', async () => {
  const app = await startArmedApp(['wifi']);
  app.setPhone({ failingReads: ['detectors'] });
  await app.killApp();
  await app.advanceTime(2000);
  expect(getTitles(app)).toEqual(['Lapwing can’t tell what was armed']);
});

test('a battery that was low at an earlier arming posts nothing at the next', async () => {
  const app = await startArmedApp(['wifi'], { phone: { batteryPercent: 10 } });
  await app.waitFor(app.services.stop.turnOffWithPin(['wifi'], PIN));
  await app.changePhone({ batteryPercent: 90 });
  const showNotification = jest.spyOn(app.device.notifier, 'showNotification');
  await app.armDetectors('wifi');
  expect(showNotification).not.toHaveBeenCalled();
});

test('a fault is posted at once if the wake lock cannot be held to time it', async () => {
  const app = await startArmedApp(['wrong_password']);
  app.phone.setCallFault('system.setWakeLock', { mode: 'throw' });
  app.phone.setPermission('admin', 'requestable');
  await app.lockScreen();
  expect(getTitles(app)).toEqual(['Not watching']);
});
