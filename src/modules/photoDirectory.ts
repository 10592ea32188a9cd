import RNFS from 'react-native-fs';
import type { PhotoDirectory } from '../device/storage';
import { applyNativeTimeout } from './nativeTimeout';
import {
  deleteEmptyCaptureFiles,
  listTemporaryPhotos,
  PHOTO_EXTENSION_PATTERN,
} from './temporaryPhotos';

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

async function moveIntoDirectory(sourcePath: string, fileName: string): Promise<void> {
  await RNFS.mkdir(DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true });
  await RNFS.moveFile(sourcePath, getFilePath(fileName));
}

/** Saves the photos of a process that was killed between capturing and saving. */
export async function recoverTemporaryPhotos(): Promise<void> {
  for (const { path, name } of await listTemporaryPhotos()) {
    const fileName = name.replace(PHOTO_EXTENSION_PATTERN, '.jpg');
    await applyNativeTimeout(moveIntoDirectory(path, fileName));
  }
  await deleteEmptyCaptureFiles();
}

/** A listing waits for `photoRecovery`, so that it includes the recovered photos. */
export function createPhotoDirectory(photoRecovery: Promise<void>): PhotoDirectory {
  return {
    async saveFile(temporaryPath, fileName) {
      try {
        await moveIntoDirectory(temporaryPath, fileName);
      } catch (error) {
        // Android copies when renaming fails, so a full disk can leave a partial destination file.
        await Promise.allSettled([temporaryPath, getFilePath(fileName)].map(deleteFileIfExists));
        throw error;
      }
    },
    deleteFile: fileName => deleteFileIfExists(getFilePath(fileName)),
    async listFiles() {
      await photoRecovery;
      const files = (await RNFS.exists(DIRECTORY_PATH)) ? await RNFS.readDir(DIRECTORY_PATH) : [];
      return files.map(({ name, mtime }) => ({
        fileName: name,
        modifiedAt: mtime?.getTime() ?? 0,
      }));
    },
    getFileUri: fileName => `file://${getFilePath(fileName)}`,
  };
}
