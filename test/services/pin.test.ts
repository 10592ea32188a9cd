import { startRingingApp } from '../support/scenarios';
import { MINUTE_MS, PIN, startTestApp, WRONG_PIN } from '../support/testApp';

async function startAppWithNewPin(pin) {
  const app = await startTestApp({ isFirstLaunch: true });
  await app.waitFor(app.services.pin.createPin(pin));
  return app;
}

async function enterWrongPins(app, count) {
  for (let index = 0; index < count; index++) {
    await app.enterPin(WRONG_PIN);
  }
}

describe('a new PIN', () => {
  test('is stored only as a salted bcrypt hash of cost 6', async () => {
    const app = await startAppWithNewPin('482916');
    const { pinHash, pinSalt } = JSON.parse(app.readStoredText('settings')).data;
    expect(pinSalt).toMatch(/^\$2b\$06\$.{22}$/);
    expect(pinHash.startsWith(pinSalt)).toBe(true);
    expect(JSON.stringify(app.phone.disk.getState())).not.toContain('482916');
  });

  test('gets a new salt each time', async () => {
    const first = await startAppWithNewPin(PIN);
    const second = await startAppWithNewPin(PIN);
    expect(first.readStoredText('settings')).not.toBe(second.readStoredText('settings'));
  });

  test('keeps its leading zeros', async () => {
    const app = await startAppWithNewPin('001234');
    expect(await app.enterPin('1234')).toBe('wrong');
    expect(await app.enterPin('001234')).toBe('correct');
  });

  test.each(['123', '1234567', '12a4', ''])('is rejected when it is "%s"', async pin => {
    await expect(startAppWithNewPin(pin)).rejects.toThrow('pin must be 4 to 6 decimal digits');
  });

  test('cannot overwrite an existing one', async () => {
    const app = await startTestApp();
    await app.waitFor(app.services.pin.createPin('5678'));
    expect(await app.enterPin('5678')).toBe('wrong');
  });
});

describe('Change PIN', () => {
  test('replaces the PIN', async () => {
    const app = await startTestApp();
    await app.waitFor(app.services.pin.changePin(PIN, '5678'));
    await app.restartApp();
    expect(await app.enterPin(PIN)).toBe('wrong');
    expect(await app.enterPin('5678')).toBe('correct');
  });

  test('keeps the old PIN, and says so, when the new one cannot be stored', async () => {
    const app = await startTestApp({ phone: { failingWrites: ['settings'] } });
    expect(await app.waitFor(app.services.pin.changePin(PIN, '5678'))).toBe('not_saved');
    await app.changePhone({ failingWrites: [] });
    await app.restartApp();
    expect(await app.enterPin(PIN)).toBe('correct');
  });

  test('needs the old PIN', async () => {
    const app = await startTestApp();
    await app.waitFor(app.services.pin.changePin(WRONG_PIN, '5678'));
    expect(await app.enterPin('5678')).toBe('wrong');
  });
});

describe('the lockout', () => {
  test('refuses even the correct PIN for 30 s after 5 wrong ones', async () => {
    const app = await startRingingApp();
    await enterWrongPins(app, 5);
    await app.advanceTime(29_999);
    expect(await app.enterPin(PIN)).toBe('locked');
    await app.advanceTime(1);
    expect(await app.enterPin(PIN)).toBe('correct');
  });

  test('publishes its countdown', async () => {
    const app = await startTestApp();
    await enterWrongPins(app, 5);
    expect(app.services.stores.pinLockout.getState().countdown).toEqual({
      endMonotonicMs: app.phone.clock.getMonotonicMs() + 30_000,
      durationMs: 30_000,
    });
  });

  test('counts wrong PINs across all prompts', async () => {
    const app = await startTestApp();
    await enterWrongPins(app, 2);
    await app.waitFor(app.services.appLock.unlockApp(WRONG_PIN));
    await app.waitFor(app.services.stop.turnOffWithPin(['motion'], WRONG_PIN));
    await app.waitFor(app.services.pin.changePin(WRONG_PIN, '5678'));
    expect(await app.enterPin(PIN)).toBe('locked');
  });

  test('starts counting again after a correct PIN', async () => {
    const app = await startTestApp();
    await enterWrongPins(app, 4);
    await app.enterPin(PIN);
    await enterWrongPins(app, 4);
    expect(await app.enterPin(PIN)).toBe('correct');
  });

  test('starts counting again when it ends', async () => {
    const app = await startTestApp();
    await enterWrongPins(app, 5);
    await app.advanceTime(30_000);
    await enterWrongPins(app, 4);
    expect(await app.enterPin(PIN)).toBe('correct');
  });

  test('starts counting again after 10 minutes without an attempt', async () => {
    const app = await startTestApp();
    await enterWrongPins(app, 4);
    await app.skipTime(10 * MINUTE_MS);
    await enterWrongPins(app, 4);
    expect(await app.enterPin(PIN)).toBe('correct');
  });

  test('keeps counting when only the clock moves 10 minutes', async () => {
    const app = await startTestApp();
    await enterWrongPins(app, 4);
    app.phone.clock.shiftWallClock(10 * MINUTE_MS);
    await enterWrongPins(app, 1);
    expect(await app.enterPin(PIN)).toBe('locked');
  });

  test('is not ended by a restart while the count cannot be stored', async () => {
    const app = await startRingingApp();
    app.setPhone({ failingWrites: ['lapwing'] });
    await enterWrongPins(app, 5);
    await app.restartApp();
    expect(await app.enterPin(PIN)).toBe('locked');
  });

  test('starts a fresh 30 s after a restart', async () => {
    const app = await startTestApp();
    await enterWrongPins(app, 5);
    await app.advanceTime(25_000);
    await app.restartApp();
    await app.advanceTime(25_000);
    expect(await app.enterPin(PIN)).toBe('locked');
  });

  test('is not ended by setting the clock forward', async () => {
    const app = await startTestApp();
    await enterWrongPins(app, 5);
    app.phone.clock.shiftWallClock(60 * MINUTE_MS);
    expect(await app.enterPin(PIN)).toBe('locked');
  });

  test('counts an attempt although the app is killed before it is hashed', async () => {
    const app = await startTestApp();
    await enterWrongPins(app, 4);
    app.services.pin.verifyPin(WRONG_PIN);
    await app.advanceTime(0);
    await app.restartApp();
    expect(await app.enterPin(PIN)).toBe('locked');
  });

  test('holds against attempts that are submitted at the same time', async () => {
    const app = await startTestApp();
    const pins = [...Array(5).fill(WRONG_PIN), PIN];
    const results = await app.waitFor(
      Promise.all(pins.map(pin => app.services.pin.verifyPin(pin))),
    );
    expect(results.at(-1)).toBe('locked');
  });
});

describe('activating a theft detector', () => {
  const DAY_MS = 24 * 60 * MINUTE_MS;
  const activate = (app, id = 'motion') => app.waitFor(app.services.arming.activateDetector(id));

  test('needs the PIN after a wrong one, also once the lockout has ended', async () => {
    const app = await startTestApp();
    await enterWrongPins(app, 5);
    await app.advanceTime(30_000);
    expect(await activate(app)).toBe('pin_required');
  });

  test('starts once the PIN has been entered', async () => {
    const app = await startTestApp();
    await enterWrongPins(app, 1);
    await app.enterPin(PIN);
    expect(await activate(app)).toBe('started');
  });

  test.each([
    [29, 'started'],
    [30, 'pin_required'],
  ])('%i days after the PIN was set is %s', async (dayCount, expected) => {
    const app = await startAppWithNewPin(PIN);
    await app.skipTime(dayCount * DAY_MS);
    await app.restartApp();
    expect(await activate(app)).toBe(expected);
  });

  test('differs from Clap/Whistle, which starts after a wrong PIN', async () => {
    const app = await startTestApp();
    await enterWrongPins(app, 1);
    expect(await activate(app, 'clap_find')).toBe('started');
  });
});

test('setting the clock forward and restarting does not reset the count of wrong PINs', async () => {
  const app = await startTestApp();
  for (let attemptCount = 0; attemptCount < 4; attemptCount++) {
    await app.enterPin(WRONG_PIN);
  }
  app.phone.clock.shiftWallClock(60 * MINUTE_MS);
  await app.restartApp();
  await app.enterPin(WRONG_PIN);
  expect(await app.enterPin(PIN)).toBe('locked');
});
