import { createPhone } from './phoneHarness';

test('a failed read rejects instead of reading as a missing key', async () => {
  const { device, native } = createPhone('android');
  native.RNCAsyncStorage.multiGet.mockImplementation((_keys, onResult) =>
    onResult([{ message: 'Row too big' }]),
  );

  await expect(device.storage.getItem('events')).rejects.toThrow('Row too big');
});
