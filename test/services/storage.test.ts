import { recordPhotoEvent, startRingingApp, triggerCharger } from '../support/scenarios';
import { MINUTE_MS, PIN, startTestApp } from '../support/testApp';

const getSettings = app => app.services.stores.settings.getState();

async function startAppWithEvents(eventCount) {
  const app = await startTestApp();
  for (let index = 0; index < eventCount; index++) {
    await triggerCharger(app);
    await app.enterPin(PIN);
  }
  return app;
}

async function restartWithStoredText(app, name, text) {
  app.process.kill();
  app.writeStoredText(name, text);
  await app.restartApp();
}

test('a first launch has the default settings', async () => {
  const app = await startTestApp({ isFirstLaunch: true });
  expect(getSettings(app)).toMatchObject({
    soundId: 'siren',
    volume: 100,
    vibrate: true,
    flash: false,
    armDelaySec: 5,
    clapSensitivity: 'med',
    findMode: 'both',
  });
});

test('sensor readings write nothing', async () => {
  const app = await startTestApp();
  await app.armDetectors('motion', 'clap_find');
  await app.advanceTime(2000);
  const disk = app.phone.disk.getState();
  await app.advanceTime(MINUTE_MS);
  expect(app.phone.disk.getState()).toBe(disk);
});

describe('damaged data', () => {
  test('a record is repaired field by field', async () => {
    const app = await startTestApp({ preferences: { soundId: 'rooster', volume: 'loud' } });
    expect(getSettings(app)).toMatchObject({ soundId: 'rooster', volume: 100 });
  });

  test('truncated settings keep the PIN and never yield a truncated volume', async () => {
    const app = await startTestApp();
    app.services.settings.updatePreferences({ volume: 85 });
    await app.advanceTime(0);
    const text = app.readStoredText('settings');
    const { pinHash } = getSettings(app);
    for (let length = text.indexOf('"pinSalt"'); length <= text.length; length++) {
      await restartWithStoredText(app, 'settings', text.slice(0, length));
      expect(getSettings(app).pinHash).toBe(pinHash);
      expect([85, 100]).toContain(getSettings(app).volume);
    }
  });

  test('history truncated at any byte starts with every whole event', async () => {
    const app = await startAppWithEvents(2);
    await recordPhotoEvent(app);
    const events = app.getEvents();
    const text = app.readStoredText('events');
    for (let length = 0; length <= text.length; length++) {
      const truncatedText = text.slice(0, length);
      await restartWithStoredText(app, 'events', truncatedText);
      const wholeEvents = events.filter(event => truncatedText.includes(JSON.stringify(event)));
      expect(app.getEvents()).toEqual(wholeEvents);
    }
    expect(app.getEvents()).toHaveLength(3);
  });

  test('history corrupted in the middle keeps the events on both sides', async () => {
    const app = await startAppWithEvents(3);
    const [newest, middle, oldest] = app.getEvents();
    await restartWithStoredText(
      app,
      'events',
      app.readStoredText('events').replace(middle.id, '"]'),
    );
    expect(app.getEvents()).toEqual([newest, oldest]);
  });

  test.each(['', 'null', '[]', '42', '{"data":7}', '\u0000\u0001'])(
    'detectors stored as %j are all Off',
    async text => {
      const app = await startTestApp();
      await restartWithStoredText(app, 'detectors', text);
      expect(app.getDetectorState('motion')).toBe('off');
    },
  );

  test('without a usable PIN hash, detectors go Off and history stays', async () => {
    const app = await startRingingApp();
    await restartWithStoredText(app, 'settings', '{"version":1,"data":{"pinHash":"broken"}}');
    expect(app.services.pin.isPinMissing()).toBe(true);
    expect(app.getDetectorState('charger')).toBe('off');
    expect(app.getEvents()).toMatchObject([{ outcome: 'auto_timeout' }]);
  });
});

describe('a failed read', () => {
  async function restartWithFailingRead(app, name) {
    app.setPhone({ failingReads: [name] });
    await app.restartApp();
  }

  test('of the settings neither asks for a new PIN nor ends an alarm', async () => {
    const app = await startRingingApp();
    await restartWithFailingRead(app, 'settings');
    expect(app.services.pin.isPinMissing()).toBe(false);
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });

  test('of the settings is retried until the PIN works again', async () => {
    const app = await startRingingApp();
    await restartWithFailingRead(app, 'settings');
    expect(await app.enterPin(PIN)).toBe('unavailable');
    await app.changePhone({ failingReads: [] });
    expect(await app.enterPin(PIN)).toBe('correct');
  });

  test('of the settings merges what was changed meanwhile', async () => {
    const app = await startTestApp({ preferences: { soundId: 'rooster' } });
    await restartWithFailingRead(app, 'settings');
    app.services.settings.updatePreferences({ volume: 30 });
    await app.changePhone({ failingReads: [] });
    await app.restartApp();
    expect(getSettings(app)).toMatchObject({ soundId: 'rooster', volume: 30 });
  });

  test('of the history blocks writes to it', async () => {
    const app = await startAppWithEvents(2);
    const text = app.readStoredText('events');
    await restartWithFailingRead(app, 'events');
    await triggerCharger(app);
    expect(app.readStoredText('events')).toBe(text);
  });

  test('of the history merges the events added meanwhile', async () => {
    const app = await startAppWithEvents(2);
    await restartWithFailingRead(app, 'events');
    await triggerCharger(app);
    await app.changePhone({ failingReads: [] });
    const outcomes = JSON.parse(app.readStoredText('events')).data.items.map(item => item.outcome);
    expect(outcomes).toEqual([null, 'stopped_pin', 'stopped_pin']);
  });

  test('of the history does not duplicate or reopen an alarm stopped meanwhile', async () => {
    const app = await startRingingApp();
    await restartWithFailingRead(app, 'events');
    expect(app.getPlayingSounds()).toEqual(['siren']);
    await app.enterPin(PIN);
    await app.changePhone({ failingReads: [] });
    expect(app.getEvents()).toMatchObject([{ outcome: 'stopped_pin' }]);
  });
});

describe('a failed write', () => {
  test('is reported', async () => {
    const app = await startRingingApp({ phone: { failingWrites: ['events'] } });
    expect(app.services.stores.storageStatus.getState().hasWriteFailure).toBe(true);
  });

  test('is retried until it lands', async () => {
    const app = await startRingingApp({ phone: { failingWrites: ['events'] } });
    await app.changePhone({ failingWrites: [] });
    expect(JSON.parse(app.readStoredText('events')).data.items).toEqual(app.getEvents());
    expect(app.services.stores.storageStatus.getState().hasWriteFailure).toBe(false);
  });
});
