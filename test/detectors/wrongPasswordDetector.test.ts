import { MINUTE_MS, PIN, startTestApp } from '../support/testApp';

const getFailCount = app => app.services.stores.failCounter.getState().count;

async function startAppWithFailedUnlocks(count) {
  const app = await startTestApp();
  await app.armDetectors('wrong_password');
  for (let index = 0; index < count; index++) {
    app.phone.attemptUnlock(false);
  }
  await app.advanceTime(0);
  return app;
}

test.each([1, 2, 5])('fires at a threshold of %i failed unlocks', async threshold => {
  const app = await startAppWithFailedUnlocks(0);
  app.services.arming.setAttemptThreshold(threshold);
  for (let count = 0; count < threshold; count++) {
    expect(app.getEvents()).toEqual([]);
    app.phone.attemptUnlock(false);
  }
  expect(app.getEvents()).toMatchObject([{ failedAttempts: threshold }]);
});

describe('the fail counter', () => {
  test('resets on a successful unlock', async () => {
    const app = await startAppWithFailedUnlocks(1);
    app.phone.attemptUnlock(true);
    expect(getFailCount(app)).toBe(0);
  });

  test('ignores failures from before arming', async () => {
    const app = await startTestApp();
    app.phone.attemptUnlock(false);
    await app.activateDetector('wrong_password');
    app.phone.attemptUnlock(false);
    await app.advanceTime(5000);
    expect(getFailCount(app)).toBe(0);
  });

  test.each([
    ['the PIN', app => app.enterPin(PIN)],
    ['a timeout', app => app.skipTime(10 * MINUTE_MS)],
    [
      'expiring while the app is dead',
      async app => {
        app.process.kill();
        await app.skipTime(10 * MINUTE_MS);
        await app.restartApp();
      },
    ],
  ])('resets when its alarm ends by %s', async (_name, endAlarm) => {
    const app = await startAppWithFailedUnlocks(2);
    await endAlarm(app);
    expect(getFailCount(app)).toBe(0);
  });

  test('survives a restart', async () => {
    const app = await startAppWithFailedUnlocks(1);
    await app.restartApp();
    expect(getFailCount(app)).toBe(1);
  });

  test('counts the failures queued while the app was dead', async () => {
    const app = await startAppWithFailedUnlocks(1);
    app.process.kill();
    app.phone.attemptUnlock(false);
    await app.restartApp();
    expect(app.getEvents()).toMatchObject([{ failedAttempts: 2 }]);
  });
});

test('failures from while the app was dead ring, but do not photograph whoever opens it', async () => {
  const app = await startAppWithFailedUnlocks(1);
  app.process.kill();
  app.phone.attemptUnlock(false);
  await app.skipTime(MINUTE_MS);
  await app.restartApp();
  await app.advanceTime(2000);
  expect(app.getEvents()).toMatchObject([{ outcome: null, note: 'capture_interrupted' }]);
  expect(app.getFileNames()).toEqual([]);
});
