import { ACCELEROMETER_INTERVAL_MS } from '../../src/device/sensors';
import { emitDeviceEvent } from './native/nativeEvents';
import { advanceTime, createPhone, flushPromises, recordValues } from './phoneHarness';

function emitSample(timestamp: number, vector = { x: 0, y: 0, z: 9.8 }): void {
  emitDeviceEvent('RNSensorsAccelerometer', { timestamp, ...vector });
}

test('Android samples are already in m/s²', async () => {
  const { values } = await recordValues(createPhone('android').device.sensors.accelerometer);

  emitSample(100, { x: 1, y: -2, z: 9.8 });

  expect(values).toEqual([{ timeMs: 100, x: 1, y: -2, z: 9.8 }]);
});

test("iOS samples are converted from g to m/s², with Android's sign", async () => {
  const { values } = await recordValues(createPhone('ios').device.sensors.accelerometer);

  emitSample(100, { x: 0.5, y: 2, z: -1 });

  expect(values).toEqual([{ timeMs: 100, x: -4.903325, y: -19.6133, z: 9.80665 }]);
});

test('samples delivered in a burst keep their spacing', async () => {
  const { values } = await recordValues(createPhone('android').device.sensors.accelerometer);

  await advanceTime(2000);
  [100, 110, 121].forEach(timestamp => emitSample(timestamp));

  expect(values.map(sample => sample.timeMs)).toEqual([100, 110, 121]);
});

test('the interval is set before the sensor starts', async () => {
  const { device, native } = createPhone('android');
  const { setUpdateInterval, startUpdates } = native.RNSensorsAccelerometer;

  await recordValues(device.sensors.accelerometer);

  expect(setUpdateInterval).toHaveBeenCalledWith(ACCELEROMETER_INTERVAL_MS);
  expect(setUpdateInterval.mock.invocationCallOrder[0]).toBeLessThan(
    startUpdates.mock.invocationCallOrder[0],
  );
});

test('unsubscribing stops the sensor and its samples', async () => {
  const { device, native } = createPhone('android');
  const { values, unsubscribe } = await recordValues(device.sensors.accelerometer);

  unsubscribe();
  emitSample(100);

  expect(native.RNSensorsAccelerometer.stopUpdates).toHaveBeenCalledTimes(1);
  expect(values).toEqual([]);
});

test('subscribing and unsubscribing in one tick leaves the sensor off', async () => {
  const { device, native } = createPhone('android');

  const unsubscribe = device.sensors.accelerometer.subscribe(jest.fn());
  unsubscribe();
  await flushPromises();

  expect(native.RNSensorsAccelerometer.startUpdates).not.toHaveBeenCalled();
});

test('resubscribing in one tick restarts the sensor and delivers each sample once', async () => {
  const { device, native } = createPhone('android');
  const { unsubscribe } = await recordValues(device.sensors.accelerometer);

  unsubscribe();
  const { values } = await recordValues(device.sensors.accelerometer);
  emitSample(100);

  expect(native.RNSensorsAccelerometer.startUpdates).toHaveBeenCalledTimes(2);
  expect(values).toHaveLength(1);
});

test('a missing sensor raises no uncaught error', async () => {
  const { device, native } = createPhone('android');
  native.RNSensorsAccelerometer.isAvailable.mockRejectedValue(new Error('No sensor found'));

  device.sensors.accelerometer.subscribe(jest.fn());

  // RxJS rethrows an unhandled stream error from a timer.
  await expect(advanceTime(1000)).resolves.toBeUndefined();
});
