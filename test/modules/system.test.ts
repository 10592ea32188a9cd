import { emitDeviceEvent } from './native/nativeEvents';
import { createPhone, recordValues, setAppState } from './phoneHarness';

function emitWindowMetrics(width: number, fontScale: number): void {
  emitDeviceEvent('didUpdateDimensions', { window: { width, height: 800, scale: 2, fontScale } });
}

test.each([
  ['android', true],
  ['ios', false],
] as const)(
  '%s has its hardware features and runsInBackground=%s',
  async (platform, runsInBackground) => {
    const { device, native } = createPhone(platform);

    expect(await device.system.getCapabilities()).toEqual({
      ...native.LapwingSystem.features,
      runsInBackground,
    });
  },
);

test('only Android reports a screen lock', async () => {
  expect(await createPhone('android').device.system.hasScreenLock()).toBe(true);
  expect(await createPhone('ios').device.system.hasScreenLock()).toBe(false);
});

test.each(['setWakeLock', 'setShowOverLockScreen'] as const)('%s calls the native module', name => {
  const { device, native } = createPhone('android');

  device.system[name](true);
  device.system[name](false);

  expect(native.LapwingSystem[name].mock.calls).toEqual([[true], [false]]);
});

describe('isForeground', () => {
  test('emits each change once', async () => {
    const { values } = await recordValues(createPhone('android').device.system.isForeground);

    await setAppState('background');
    await setAppState('background');
    await setAppState('active');

    expect(values).toEqual([false, true]);
  });

  test('stays true while iOS is inactive', async () => {
    const { isForeground } = createPhone('ios').device.system;

    await setAppState('inactive');

    expect(isForeground.getValue()).toBe(true);
  });
});

describe('displayPreferences', () => {
  test('follows the color scheme', async () => {
    const { values } = await recordValues(createPhone('ios').device.system.displayPreferences);

    emitDeviceEvent('appearanceChanged', { colorScheme: 'dark' });

    expect(values).toMatchObject([{ colorScheme: 'dark' }]);
  });

  test('follows the font scale', async () => {
    const { values } = await recordValues(createPhone('ios').device.system.displayPreferences);

    emitWindowMetrics(400, 1.3);

    expect(values).toMatchObject([{ fontScale: 1.3 }]);
  });

  test('reads the clock format again when the app returns', async () => {
    const { device, native } = createPhone('android');
    await setAppState('background');

    native.RNLocalize.uses24HourClock.mockReturnValue(true);
    await setAppState('active');

    expect(device.system.displayPreferences.getValue().uses24HourClock).toBe(true);
  });

  test('keeps its identity through an event that changes no preference', () => {
    const { displayPreferences } = createPhone('ios').device.system;
    const initialValue = displayPreferences.getValue();

    emitWindowMetrics(900, initialValue.fontScale);

    expect(displayPreferences.getValue()).toBe(initialValue);
  });
});
