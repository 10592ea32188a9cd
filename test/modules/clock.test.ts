import { createPendingPromise } from './native/nativeEvents';
import { advanceTime, createPhone, flushPromises } from './phoneHarness';

test('a timer fires while JavaScript timers are suspended', async () => {
  const { device, native } = createPhone('android');
  const callback = jest.fn();
  native.LapwingTimer.waitForDelay.mockResolvedValue();

  device.clock.startTimer(5000, callback);
  await flushPromises();

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a timer whose native timer is lost fires with a later one', async () => {
  const { device, native } = createPhone('android');
  const callback = jest.fn();
  native.LapwingTimer.waitForDelay.mockImplementationOnce(createPendingPromise);

  device.clock.startTimer(100, callback);
  device.clock.startTimer(2000, jest.fn());
  await advanceTime(2000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('monotonic time is the native time since boot, which includes sleep', () => {
  const { device, native } = createPhone('android');
  jest.spyOn(native.LapwingTimer, 'getMonotonicMs').mockReturnValue(3_600_000);

  expect(device.clock.getMonotonicMs()).toBe(3_600_000);
});
