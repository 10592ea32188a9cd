import { installNativeModules } from './native/installNativeModules';
import { emitDeviceEvent } from './native/nativeEvents';
import { createPhone, loadDevice, recordValues, setAppState } from './phoneHarness';

function emitWindowMetrics(width: number, fontScale: number): void {
  emitDeviceEvent('didUpdateDimensions', { window: { width, height: 800, scale: 2, fontScale } });
}

test.each([
  [{}, { bootId: null, previousExitAt: null }],
  [
    { bootId: '7', previousExitAt: 1000 },
    { bootId: '7', previousExitAt: 1000 },
  ],
])('the native launch info %j reads as %j', (nativeInfo, expectedInfo) => {
  const { device, native } = createPhone('android');
  native.LapwingSystem.getLaunchInfo.mockReturnValue(nativeInfo);

  expect(device.system.getLaunchInfo()).toEqual(expectedInfo);
});

describe('setRestartPolicy', () => {
  test('passes the limits and the notice to the watchdog', () => {
    const { device, native } = createPhone('android');
    const notice = { title: 'Stopped', body: 'Open' };

    device.system.setRestartPolicy({ maxCrashCount: 3, windowMs: 60_000, notice });

    expect(native.LapwingWatchdog.setRestartPolicy.mock.calls).toEqual([
      [3, 60_000, 'Stopped', 'Open'],
    ]);
  });

  test('null clears the stored policy', () => {
    const { device, native } = createPhone('android');

    device.system.setRestartPolicy(null);

    expect(native.LapwingWatchdog.clearRestartPolicy).toHaveBeenCalledTimes(1);
  });
});

test.each(['setWakeLock', 'setKeepScreenOn', 'setShowOverLockScreen'] as const)(
  '%s calls the native module',
  name => {
    const { device, native } = createPhone('android');

    device.system[name](true);
    device.system[name](false);

    expect(native.LapwingSystem[name].mock.calls).toEqual([[true], [false]]);
  },
);

describe('isForeground', () => {
  test('emits each change once', async () => {
    const { values } = await recordValues(createPhone('android').device.system.isForeground);

    await setAppState('background');
    await setAppState('background');
    await setAppState('active');

    expect(values).toEqual([false, true]);
  });

  test('is false in a process that starts without an activity', () => {
    const native = installNativeModules('android');
    native.AppState.getConstants.mockReturnValue({ initialAppState: 'background' });

    expect(loadDevice().system.isForeground.getValue()).toBe(false);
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
