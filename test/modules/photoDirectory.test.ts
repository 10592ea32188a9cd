import { createPhone } from './phoneHarness';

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
