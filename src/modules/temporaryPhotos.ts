import RNFS, { type ReadDirItem } from 'react-native-fs';
import { applyNativeTimeout } from './nativeTimeout';

/** The camera library writes `.jpg` on Android and `.jpeg` on iOS. Nothing else writes either. */
export const PHOTO_EXTENSION_PATTERN = /\.jpe?g$/;

async function listCaptureFiles(): Promise<ReadDirItem[]> {
  const files = await applyNativeTimeout(RNFS.readDir(RNFS.TemporaryDirectoryPath));
  return files.filter(file => PHOTO_EXTENSION_PATTERN.test(file.name));
}

/** The photos that have been captured and not saved. */
export async function listTemporaryPhotos(): Promise<ReadDirItem[]> {
  return (await listCaptureFiles()).filter(file => file.size > 0);
}

/** On Android the camera library creates the file before it captures. */
export async function deleteEmptyCaptureFiles(): Promise<void> {
  const emptyFiles = (await listCaptureFiles()).filter(file => file.size === 0);
  await applyNativeTimeout(Promise.all(emptyFiles.map(file => RNFS.unlink(file.path))));
}
