import { HOME_WIFI_DETAILS } from './native/libraryModules';
import { createPendingPromise, emitDeviceEvent } from './native/nativeEvents';
import { PLATFORMS } from './native/nativeFakes';
import { advanceTime, createPhone, flushPromises, recordValues } from './phoneHarness';

const HOME_READING = { isConnected: true, ssid: 'Home' };
const DISCONNECTED_READING = { isConnected: false, ssid: null };

describe.each(PLATFORMS)('%s', platform => {
  test.each([
    ['a router without Internet', 'cellular', HOME_WIFI_DETAILS, HOME_READING],
    ['an IPv6-only network', 'wifi', { ssid: 'Home' }, HOME_READING],
    ['an empty SSID', 'wifi', { ssid: '' }, { isConnected: true, ssid: null }],
    ['an unreadable SSID', 'wifi', {}, { isConnected: true, ssid: null }],
    ['no address', 'cellular', {}, DISCONNECTED_READING],
    ['the unspecified address', 'none', { ipAddress: '0.0.0.0' }, DISCONNECTED_READING],
    ['a link-local address', 'cellular', { ipAddress: '169.254.3.4' }, DISCONNECTED_READING],
  ])('reads %s', async (_name, defaultType, wifiDetails, expectedReading) => {
    const { device, native } = createPhone(platform);
    Object.assign(native.RNCNetInfo.network, { defaultType, wifiDetails });

    const { values } = await recordValues(device.sensors.wifi);

    expect(values[0]).toEqual(expectedReading);
  });

  test('a network event causes a read before the next poll', async () => {
    const { device, native } = createPhone(platform);
    const { values } = await recordValues(device.sensors.wifi);

    Object.assign(native.RNCNetInfo.network, { defaultType: 'none', wifiDetails: {} });
    emitDeviceEvent('netInfo.networkStatusDidChange', native.RNCNetInfo.getState());
    await flushPromises();

    expect(values.at(-1)).toEqual(DISCONNECTED_READING);
  });

  test('a read that hangs does not block the next', async () => {
    const { device, native } = createPhone(platform);
    const { values } = await recordValues(device.sensors.wifi);
    native.RNCNetInfo.getCurrentState.mockImplementationOnce(createPendingPromise);

    native.RNCNetInfo.network.wifiDetails = { ssid: 'Cafe' };
    await advanceTime(2000);

    expect(values.at(-1)).toEqual({ isConnected: true, ssid: 'Cafe' });
  });
});

test('unsubscribing discards a pending read and stops polling', async () => {
  const { device, native } = createPhone('android');
  const listener = jest.fn();

  const unsubscribe = device.sensors.wifi.subscribe(listener);
  unsubscribe();
  native.RNCNetInfo.getCurrentState.mockClear();
  await advanceTime(5000);

  expect(listener).not.toHaveBeenCalled();
  expect(native.RNCNetInfo.getCurrentState).not.toHaveBeenCalled();
});

test('iOS is configured to read the SSID', () => {
  const { configure } = createPhone('ios').native.RNCNetInfo;

  expect(configure.mock.calls).toMatchObject([[{ shouldFetchWiFiSSID: true }]]);
});

test('no reachability request is sent', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network is off'));
  await recordValues(createPhone('ios').device.sensors.wifi);

  await advanceTime(61_000);

  expect(fetchSpy).not.toHaveBeenCalled();
});
