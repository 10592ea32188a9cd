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
  const app = await startTestApp();
  app.services.arming.setAttemptThreshold(threshold);
  await app.armDetectors('wrong_password');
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

test('the event counts the wrong codes that follow the threshold', async () => {
  const app = await startAppWithFailedUnlocks(6);
  expect(app.getEvents()).toMatchObject([{ failedAttempts: 6 }]);
});

test('wrong codes count although the clock was set back to before arming', async () => {
  const app = await startAppWithFailedUnlocks(1);
  app.phone.clock.shiftWallClock(-60 * MINUTE_MS);
  app.phone.attemptUnlock(false);
  expect(app.getPlayingSounds()).toEqual(['siren']);
});

test('wrong codes from before arming do not count when they are delivered late', async () => {
  const app = await startAppWithFailedUnlocks(0);
  const attempt = { isSuccessful: false, epochMs: app.phone.clock.getEpochMs() - MINUTE_MS };
  await app.changePhone({ queuedUnlockAttempts: [attempt, attempt] });
  expect(app.getEvents()).toEqual([]);
});

describe('two wrong codes while the app is dead', () => {
  let app;
  let failedAt;

  beforeEach(async () => {
    app = await startAppWithFailedUnlocks(0);
    await app.forceStopApp();
    failedAt = app.phone.clock.getEpochMs();
    const attempt = { isSuccessful: false, epochMs: failedAt };
    app.setPhone({ queuedUnlockAttempts: [attempt, attempt] });
  });

  function queueAttempt(isSuccessful) {
    const attempt = { isSuccessful, epochMs: app.phone.clock.getEpochMs() };
    app.setPhone({
      queuedUnlockAttempts: [...app.phone.state.getState().queuedUnlockAttempts, attempt],
    });
  }

  test('become a closed event at their own time after more than 10 minutes', async () => {
    await app.skipTime(10 * MINUTE_MS + 1000);
    await app.openApp();
    expect(app.getEvents()).toMatchObject([
      { triggeredAt: failedAt, endReason: 'reported_late', ringDurationMs: 0, failedAttempts: 2 },
    ]);
  });

  test('do not ring when a successful unlock has followed', async () => {
    queueAttempt(true);
    await app.openApp();
    expect(app.getEvents()).toMatchObject([{ endReason: 'reported_late' }]);
  });

  test('are not added to a wrong code of the next day', async () => {
    await app.skipTime(24 * 60 * MINUTE_MS);
    queueAttempt(false);
    await app.restartApp();
    expect(app.getEvents()).toMatchObject([{ endReason: 'reported_late', failedAttempts: 2 }]);
    expect(getFailCount(app)).toBe(1);
  });

  test('ring after 15 s of keypad when they are learned 5 minutes late', async () => {
    await app.skipTime(5 * MINUTE_MS);
    await app.restartApp();
    await app.advanceTime(14_900);
    expect(app.getPlayingSounds()).toEqual([]);
    await app.advanceTime(100);
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });

  test('ring at once when a live wrong code follows', async () => {
    await app.skipTime(5 * MINUTE_MS);
    await app.restartApp();
    queueAttempt(false);
    await app.advanceTime(0);
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });
});
