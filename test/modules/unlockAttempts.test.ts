import { createPhone, flushPromises, recordValues } from './phoneHarness';

const FAILED_ATTEMPT = { isSuccessful: false, epochMs: 1000 };
const SUCCESSFUL_ATTEMPT = { isSuccessful: true, epochMs: 2000 };

test('queued attempts are emitted first, then each new one', async () => {
  const { device, native } = createPhone('android');
  native.LapwingDeviceAdmin.queuedAttempts.push(FAILED_ATTEMPT);
  const { values } = await recordValues(device.sensors.unlockAttempts);

  native.LapwingDeviceAdmin.queuedAttempts.push(SUCCESSFUL_ATTEMPT);
  native.LapwingDeviceAdmin.onUnlockAttemptQueued.emit();
  await flushPromises();

  expect(values).toEqual([FAILED_ATTEMPT, SUCCESSFUL_ATTEMPT]);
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
  expect(values).toEqual([FAILED_ATTEMPT]);
});

test('iOS emits nothing', async () => {
  const { values } = await recordValues(createPhone('ios').device.sensors.unlockAttempts);

  expect(values).toEqual([]);
});
