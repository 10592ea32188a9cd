import { createPhone, recordValues } from './phoneHarness';

test('subscribing starts the sensor and delivers its readings', async () => {
  const { device, native } = createPhone('android');
  const { values } = await recordValues(device.sensors.proximity);

  native.LapwingProximity.onReading.emit({ isNear: true });

  expect(native.LapwingProximity.startUpdates).toHaveBeenCalledTimes(1);
  expect(values).toEqual([{ isNear: false }, { isNear: true }]);
});

test('unsubscribing stops the sensor and its readings', async () => {
  const { device, native } = createPhone('android');
  const { values, unsubscribe } = await recordValues(device.sensors.proximity);

  unsubscribe();
  native.LapwingProximity.onReading.emit({ isNear: true });

  expect(native.LapwingProximity.stopUpdates).toHaveBeenCalledTimes(1);
  expect(values).toEqual([{ isNear: false }]);
});
