import { createPendingPromise } from './native/nativeEvents';
import {
  advanceTime,
  createPhone,
  flushPromises,
  HANG_RECOVERY_MS,
  recordValues,
} from './phoneHarness';

const FAILED_ATTEMPT = { isSuccessful: false, epochMs: 1000 };

test.each([
  ['fails', () => Promise.reject(new Error('Busy'))],
  ['hangs', createPendingPromise],
])('a drain that %s is retried', async (_name, drainWithFault) => {
  const { device, native } = createPhone('android');
  native.LapwingDeviceAdmin.queuedAttempts.push(FAILED_ATTEMPT);
  native.LapwingDeviceAdmin.drainUnlockAttempts.mockImplementationOnce(drainWithFault);
  const { values } = await recordValues(device.sensors.unlockAttempts);

  await advanceTime(1000);

  expect(values).toEqual([[FAILED_ATTEMPT]]);
});

test('waiting for an attempt runs no timer', async () => {
  await recordValues(createPhone('android').device.sensors.unlockAttempts);

  await advanceTime(HANG_RECOVERY_MS);

  expect(jest.getTimerCount()).toBe(0);
});

test('attempts drained after unsubscribing go to the next subscriber', async () => {
  const { device, native } = createPhone('android');
  const firstListener = jest.fn();
  native.LapwingDeviceAdmin.queuedAttempts.push(FAILED_ATTEMPT);
  const unsubscribe = device.sensors.unlockAttempts.subscribe(firstListener);
  unsubscribe();
  await flushPromises();

  const { values } = await recordValues(device.sensors.unlockAttempts);

  expect(firstListener).not.toHaveBeenCalled();
  expect(values).toEqual([[FAILED_ATTEMPT]]);
});

test('iOS emits nothing', async () => {
  const { values } = await recordValues(createPhone('ios').device.sensors.unlockAttempts);

  expect(values).toEqual([]);
});
