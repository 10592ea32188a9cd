import { waitForDelay } from '../../src/utils/timers';
import { startAppWithEvents, startRingingApp } from '../support/scenarios';
import { MINUTE_MS, startTestApp } from '../support/testApp';

const getSettings = app => app.services.stores.settings.getState();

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

test('watching writes only the heartbeat, every 10 s', async () => {
  const app = await startTestApp();
  await app.armDetectors('motion', 'clap_find');
  await app.advanceTime(2000);
  const setItem = jest.spyOn(app.device.storage, 'setItem');
  await app.advanceTime(MINUTE_MS);
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(Array(6).fill('lapwing.heartbeat'));
});

test('a key is not written again until its last write has finished', async () => {
  const app = await startTestApp();
  app.setPhone({ storageDelayMs: 100 });
  const readStoredVolume = () => JSON.parse(app.readStoredText('settings')).data.volume;
  app.services.settings.updatePreferences({ volume: 10 });
  await app.advanceTime(0);
  app.services.settings.updatePreferences({ volume: 20 });
  await app.advanceTime(99);
  expect(readStoredVolume()).toBe(10);
  await app.advanceTime(1);
  expect(readStoredVolume()).toBe(20);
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
    const app = await startAppWithEvents(3);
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

  test('a repaired record is written back', async () => {
    const app = await startAppWithEvents(2);
    await restartWithStoredText(app, 'events', app.readStoredText('events').slice(0, -20));
    expect(JSON.parse(app.readStoredText('events')).data.items).toHaveLength(1);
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
    expect(app.getEvents()).toMatchObject([{ endReason: 'pin_lost' }]);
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

test('a write that lands after its timeout does not replace a newer one for good', async () => {
  const app = await startTestApp();
  const { setItem } = app.device.storage;
  jest.spyOn(app.device.storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await waitForDelay(app.device.clock, 20_000);
    await setItem(key, value);
  });
  app.services.settings.updatePreferences({ volume: 10 });
  await app.advanceTime(0);
  app.services.settings.updatePreferences({ volume: 20 });
  await app.advanceTime(30_000);
  expect(JSON.parse(app.readStoredText('settings')).data.volume).toBe(20);
});
