import RNFS from 'react-native-fs';
import type { PhotoDirectory } from '../device/storage';

const DIRECTORY_PATH = `${RNFS.DocumentDirectoryPath}/photos`;

function getFilePath(fileName: string): string {
  return `${DIRECTORY_PATH}/${fileName}`;
}

async function deleteFileIfExists(path: string): Promise<void> {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    // unlink rejects on a missing file, on Android without an error code.
    if (await RNFS.exists(path)) {
      throw error;
    }
  }
}

export const photoDirectory: PhotoDirectory = {
  async saveFile(temporaryPath, fileName) {
    const destinationPath = getFilePath(fileName);
    try {
      await RNFS.mkdir(DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true });
      await RNFS.moveFile(temporaryPath, destinationPath);
    } catch (error) {
      // Android copies when renaming fails, so a full disk can leave a partial destination file.
      await Promise.allSettled([temporaryPath, destinationPath].map(deleteFileIfExists));
      throw error;
    }
  },
  deleteFile: fileName => deleteFileIfExists(getFilePath(fileName)),
  async listFiles() {
    const files = (await RNFS.exists(DIRECTORY_PATH)) ? await RNFS.readDir(DIRECTORY_PATH) : [];
    return files.map(({ name, mtime }) => ({ fileName: name, modifiedAt: mtime?.getTime() ?? 0 }));
  },
  getFileUri: fileName => `file://${getFilePath(fileName)}`,
};
