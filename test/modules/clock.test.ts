import { advanceTime, createPhone, flushPromises } from './phoneHarness';

test('a timer fires after its delay', async () => {
  const { device } = createPhone('android');
  const callback = jest.fn();
  device.clock.startTimer(5000, callback);

  await advanceTime(4999);
  expect(callback).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('a timer fires while JavaScript timers are suspended', async () => {
  const { device, native } = createPhone('android');
  const callback = jest.fn();
  native.LapwingTimer.waitForDelay.mockResolvedValue();

  device.clock.startTimer(5000, callback);
  await flushPromises();

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a cancelled timer does not fire', async () => {
  const { device } = createPhone('android');
  const callback = jest.fn();
  const cancelTimer = device.clock.startTimer(5000, callback);

  cancelTimer();
  await advanceTime(5000);

  expect(callback).not.toHaveBeenCalled();
});

test('a wall-clock change does not move monotonic time', () => {
  const { clock } = createPhone('android').device;
  const initialMonotonicMs = clock.getMonotonicMs();

  jest.setSystemTime(1234);

  expect(clock.getEpochMs()).toBe(1234);
  expect(clock.getMonotonicMs()).toBe(initialMonotonicMs);
});
