import { createPhone } from './phoneHarness';

test('a written value is read back', async () => {
  const { storage } = createPhone('android').device;

  await storage.setItem('settings', '{}');

  expect(await storage.getItem('settings')).toBe('{}');
});

test('a missing key reads as null', async () => {
  expect(await createPhone('android').device.storage.getItem('settings')).toBeNull();
});

test('a failed read rejects instead of reading as a missing key', async () => {
  const { device, native } = createPhone('android');
  native.RNCAsyncStorage.multiGet.mockImplementation((_keys, onResult) =>
    onResult([{ message: 'Row too big' }]),
  );

  await expect(device.storage.getItem('events')).rejects.toThrow('Row too big');
});
