import { createNetworkState } from './native/libraryModules';
import { emitDeviceEvent } from './native/nativeEvents';
import { advanceTime, createPhone, recordValues } from './phoneHarness';

const HOME_READING = { isConnected: true, ssid: 'Home' };
const CAFE_STATE = createNetworkState('wifi', { ssid: 'Cafe' });

function emitNetworkType(type: string): void {
  emitDeviceEvent('netInfo.networkStatusDidChange', createNetworkState(type));
}

test('the current network is emitted first', async () => {
  const { values } = await recordValues(createPhone('android').device.sensors.wifi);

  expect(values[0]).toEqual(HOME_READING);
});

test.each(['cellular', 'none'])('the type %s reads as disconnected', async type => {
  const { values } = await recordValues(createPhone('android').device.sensors.wifi);

  emitNetworkType(type);

  expect(values.at(-1)).toEqual({ isConnected: false, ssid: null });
});

test('the type unknown is not a reading', async () => {
  const { values } = await recordValues(createPhone('android').device.sensors.wifi);

  emitNetworkType('unknown');

  expect(values.at(-1)).toEqual(HOME_READING);
});

test.each([{}, { ssid: null }, { ssid: '' }])('details %j give a null SSID', async details => {
  const { device, native } = createPhone('android');
  native.RNCNetInfo.getCurrentState.mockResolvedValue(createNetworkState('wifi', details));

  const { values } = await recordValues(device.sensors.wifi);

  expect(values[0]).toEqual({ isConnected: true, ssid: null });
});

test('polling finds an SSID change, which has no event', async () => {
  const { device, native } = createPhone('android');
  const { values } = await recordValues(device.sensors.wifi);

  native.RNCNetInfo.getCurrentState.mockResolvedValue(CAFE_STATE);
  await advanceTime(1000);

  expect(values.at(-1)).toEqual({ isConnected: true, ssid: 'Cafe' });
});

test("a new subscription does not receive the library's cached state", async () => {
  const { device, native } = createPhone('android');
  const { unsubscribe } = await recordValues(device.sensors.wifi);
  unsubscribe();
  native.RNCNetInfo.getCurrentState.mockResolvedValue(CAFE_STATE);

  const { values } = await recordValues(device.sensors.wifi);

  expect(values).toEqual([{ isConnected: true, ssid: 'Cafe' }]);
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
