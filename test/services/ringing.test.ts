import { IDLE_OUTPUTS } from '../fakes/phoneState';
import { startRingingApp } from '../support/scenarios';
import { MINUTE_MS, PIN, START_EPOCH_MS, startTestApp, WRONG_PIN } from '../support/testApp';

/** Counts how often a boolean output turns on within `durationMs`. */
async function countRisingEdges(app, output, durationMs) {
  let edgeCount = 0;
  app.process.outputs.subscribe((outputs, previous) => {
    edgeCount += outputs[output] && !previous[output] ? 1 : 0;
  });
  await app.advanceTime(durationMs);
  return edgeCount;
}

describe('a trigger', () => {
  test('loops the chosen sound at the set volume', async () => {
    const app = await startRingingApp({ preferences: { soundId: 'rooster', volume: 40 } });
    expect(app.getOutputs().playbacks).toEqual([
      { soundId: 'rooster', volumePercent: 40, isLooping: true },
    ]);
  });

  test('requests the sound before any other output', async () => {
    const app = await startTestApp();
    await app.armDetectors('wifi');
    const { speaker, vibrator, notifier, storage } = app.device;
    await app.advanceTime(100);
    const spies = [
      jest.spyOn(speaker, 'playSound'),
      jest.spyOn(vibrator, 'startVibration'),
      jest.spyOn(notifier, 'showNotification'),
      jest.spyOn(storage, 'setItem'),
    ];
    await app.changePhone({ isWifiConnected: false });
    const [soundOrder, ...otherOrders] = spies.map(spy => spy.mock.invocationCallOrder[0]);
    expect(soundOrder).toBeLessThan(Math.min(...otherOrders));
  });

  test('honours volume 0', async () => {
    const app = await startRingingApp({ preferences: { volume: 0 } });
    expect(app.getOutputs().playbacks).toMatchObject([{ volumePercent: 0 }]);
  });

  test('stores an open event', async () => {
    const app = await startRingingApp();
    expect(JSON.parse(app.readStoredText('events')).data.items).toMatchObject([
      {
        detectorId: 'charger',
        armedAt: START_EPOCH_MS + 5000,
        triggeredAt: START_EPOCH_MS + 5500,
        stoppedAt: null,
        outcome: null,
      },
    ]);
  });

  test('shows an alarm notification and the app over the lock screen', async () => {
    const app = await startRingingApp();
    expect(app.getNotifications()).toMatchObject([{ kind: 'alarm', title: 'Charger unplugged' }]);
    expect(app.getOutputs().isShownOverLockScreen).toBe(true);
  });

  test('sounds although storage and notifications fail', async () => {
    const app = await startRingingApp({
      phone: { failingWrites: ['lapwing'], areNotificationsFailing: true },
    });
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });

  test('sounds although storage hangs', async () => {
    const app = await startTestApp();
    await app.armDetectors('wifi');
    await app.changePhone({ isWifiConnected: false, storageDelayMs: MINUTE_MS });
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });

  test('retries a notification that failed', async () => {
    const app = await startRingingApp({ phone: { areNotificationsFailing: true } });
    await app.changePhone({ areNotificationsFailing: false });
    expect(app.getNotifications()).toMatchObject([{ kind: 'alarm' }]);
  });

  test.each([
    [true, 5],
    [false, 0],
  ])('with vibrate=%s starts %i pulses in 10 s', async (vibrate, expectedCount) => {
    const app = await startRingingApp({ preferences: { vibrate } });
    expect(await countRisingEdges(app, 'isVibrating', 10_000)).toBe(expectedCount);
  });

  test.each([
    [true, 20],
    [false, 0],
  ])('with flash=%s blinks the torch %i times in 10 s', async (flash, expectedCount) => {
    const app = await startRingingApp({ preferences: { flash } });
    expect(await countRisingEdges(app, 'isTorchOn', 10_000)).toBe(expectedCount);
  });
});

describe('a sound that fails', () => {
  test('falls back to the siren', async () => {
    const app = await startRingingApp({
      preferences: { soundId: 'rooster' },
      phone: { failingSounds: ['rooster'] },
    });
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });

  test('is retried when the siren fails too', async () => {
    const app = await startRingingApp({ phone: { failingSounds: ['siren'] } });
    await app.changePhone({ failingSounds: [] });
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });
});

describe('a preview', () => {
  test('plays once', async () => {
    const app = await startTestApp();
    app.services.sound.startPreview('doorbell');
    expect(app.getPlayingSounds()).toEqual(['doorbell']);
    await app.advanceTime(3000);
    expect(app.services.stores.preview.getState().soundId).toBeUndefined();
  });

  test('replaces the one before it', async () => {
    const app = await startTestApp();
    app.services.sound.startPreview('doorbell');
    app.services.sound.startPreview('train');
    expect(app.getPlayingSounds()).toEqual(['train']);
  });

  test('follows the volume', async () => {
    const app = await startTestApp();
    app.services.sound.startPreview('doorbell');
    app.services.settings.updatePreferences({ volume: 30 });
    expect(app.getOutputs().playbacks).toMatchObject([{ volumePercent: 30 }]);
  });

  test('is cut off by an alarm', async () => {
    const app = await startTestApp();
    await app.armDetectors('wifi');
    app.services.sound.startPreview('doorbell');
    await app.changePhone({ isWifiConnected: false });
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });

  test('whose stop failed is stopped before the next sound starts', async () => {
    const app = await startTestApp();
    app.services.sound.startPreview('rooster');
    app.phone.setCallFault('speaker.stop', { mode: 'throw', isOnce: true });
    app.services.sound.stopPreview();
    app.services.sound.startPreview('train');
    expect(app.getPlayingSounds()).toEqual(['train']);
  });

  test('cannot replace or stop an alarm', async () => {
    const app = await startRingingApp();
    app.services.sound.startPreview('doorbell');
    app.services.sound.stopPreview();
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });
});

describe('a theft alarm', () => {
  test('records its stop and its wrong PINs on the event', async () => {
    const app = await startRingingApp();
    await app.enterPin(WRONG_PIN);
    await app.enterPin(PIN);
    expect(app.getEvents()).toMatchObject([
      { outcome: 'stopped_pin', stoppedAt: app.phone.clock.getEpochMs(), wrongPinCount: 1 },
    ]);
  });

  test('is stopped by the correct PIN although storage hangs', async () => {
    const app = await startRingingApp();
    app.setPhone({ storageDelayMs: MINUTE_MS });
    app.services.stop.stopAlarmWithPin(PIN);
    await app.advanceTime(50);
    expect(app.getPlayingSounds()).toEqual([]);
  });

  test('leaves nothing running after the correct PIN', async () => {
    const app = await startRingingApp({ preferences: { flash: true } });
    await app.enterPin(PIN);
    expect(app.getOutputs()).toEqual(IDLE_OUTPUTS);
    expect(app.getNotifications()).toEqual([]);
    expect(app.phone.clock.getTimerCount()).toBe(0);
  });

  test.each([
    ['a wrong PIN', app => app.enterPin(WRONG_PIN)],
    ['Stop', app => app.services.stop.stopAlarmWithoutPin()],
    ['clearing the history', app => app.services.history.clearHistory()],
    ['plugging the charger back in', app => app.changePhone({ isChargerPluggedIn: true })],
    ['plugging in a headset', app => app.changePhone({ isHeadsetPluggedIn: true })],
    ['leaving the app', app => app.changePhone({ isForeground: false })],
  ])('is not ended by %s', async (_name, performAction) => {
    const app = await startRingingApp();
    await performAction(app);
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });
});
