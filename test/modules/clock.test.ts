import { createPhone, flushPromises } from './phoneHarness';

test('a timer fires while JavaScript timers are suspended', async () => {
  const { device, native } = createPhone('android');
  const callback = jest.fn();
  native.LapwingTimer.waitForDelay.mockResolvedValue();

  device.clock.startTimer(5000, callback);
  await flushPromises();

  expect(callback).toHaveBeenCalledTimes(1);
});

test('monotonic time is the native time since boot, which includes sleep', () => {
  const { device, native } = createPhone('android');
  jest.spyOn(native.LapwingTimer, 'getMonotonicMs').mockReturnValue(3_600_000);

  expect(device.clock.getMonotonicMs()).toBe(3_600_000);
});
