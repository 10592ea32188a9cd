import { installNativeModules } from './native/installNativeModules';
import { createPendingPromise } from './native/nativeEvents';
import {
  advanceTime,
  createPhone,
  flushPromises,
  HANG_RECOVERY_MS,
  loadDevice,
} from './phoneHarness';

const TEMPORARY_PATH = '/cache/capture.jpg';

function createDirectory() {
  const { device, native } = createPhone('android');
  native.RNFSManager.filePaths.add(TEMPORARY_PATH);
  return { directory: device.photoDirectory, fileSystem: native.RNFSManager };
}

test('saving moves the file to the path that its URI names', async () => {
  const { directory, fileSystem } = createDirectory();

  await directory.saveFile(TEMPORARY_PATH, 'a.jpg');

  expect([...fileSystem.filePaths]).toEqual(['/files/photos/a.jpg']);
  expect(directory.getFileUri('a.jpg')).toBe('file:///files/photos/a.jpg');
});

test('the directory is excluded from iOS backups', async () => {
  const { device, native } = createPhone('ios');

  await device.photoDirectory.saveFile(TEMPORARY_PATH, 'a.jpg');

  expect(native.RNFSManager.mkdir).toHaveBeenCalledWith('/files/photos', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a failed save leaves neither the temporary file nor a partial copy', async () => {
  const { directory, fileSystem } = createDirectory();
  fileSystem.moveFile.mockImplementation(async (_sourcePath, destinationPath) => {
    fileSystem.filePaths.add(destinationPath);
    throw new Error('ENOSPC');
  });

  await expect(directory.saveFile(TEMPORARY_PATH, 'a.jpg')).rejects.toThrow('ENOSPC');

  expect([...fileSystem.filePaths]).toEqual([]);
});

test('deleting rejects when the file remains', async () => {
  const { directory, fileSystem } = createDirectory();
  await directory.saveFile(TEMPORARY_PATH, 'a.jpg');
  fileSystem.unlink.mockRejectedValue(new Error('EACCES'));

  await expect(directory.deleteFile('a.jpg')).rejects.toThrow('EACCES');
});

describe('the temporary directory at startup', () => {
  test.each([
    ['android', 'VisionCamera_1.jpg', 'VisionCamera_1.jpg'],
    ['ios', '7B1E.jpeg', '7B1E.jpg'],
  ] as const)('%s: %s is in the first listing as %s', async (platform, temporaryName, fileName) => {
    installNativeModules(platform).RNFSManager.filePaths.add(`/cache/${temporaryName}`);

    const files = await loadDevice().photoDirectory.listFiles();

    expect(files).toMatchObject([{ fileName }]);
  });

  test('only an empty capture file is deleted', async () => {
    const { filePaths, createEmptyFile } = installNativeModules('android').RNFSManager;
    createEmptyFile(TEMPORARY_PATH);
    createEmptyFile('/cache/unrelated.tmp');

    loadDevice();
    await flushPromises();

    expect([...filePaths]).toEqual(['/cache/unrelated.tmp']);
  });

  test('a photo that cannot be moved stays for the next startup', async () => {
    const { filePaths, moveFile } = installNativeModules('android').RNFSManager;
    filePaths.add(TEMPORARY_PATH);
    moveFile.mockRejectedValue(new Error('ENOSPC'));

    loadDevice();
    await flushPromises();

    expect([...filePaths]).toEqual([TEMPORARY_PATH]);
  });

  test('a move that hangs does not block the listing', async () => {
    const { filePaths, moveFile } = installNativeModules('android').RNFSManager;
    filePaths.add(TEMPORARY_PATH);
    moveFile.mockImplementation(createPendingPromise);

    const listing = loadDevice().photoDirectory.listFiles();
    await advanceTime(HANG_RECOVERY_MS);

    expect(await listing).toEqual([]);
  });
});
