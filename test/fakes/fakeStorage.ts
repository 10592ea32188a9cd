import type { KeyValueStorage, PhotoDirectory } from '../../src/device/storage';
import { waitForDelay } from '../../src/utils/timers';
import { callAsync, type AsyncCallName } from './callFaults';
import type { FakeProcess } from './fakeProcess';

/** An image source that fails to load without a network request. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

/** `operation` takes effect at once, and its result arrives after storageDelayMs. */
function callDisk<Result>(
  process: FakeProcess,
  name: AsyncCallName,
  operation: () => Result,
): Promise<Result> {
  const { storageDelayMs } = process.phone.state.getState();
  return callAsync(process, name, async () => {
    const result = operation();
    if (storageDelayMs > 0) {
      await waitForDelay(process.clock, storageDelayMs);
    }
    return result;
  });
}

export function createFakeStorage(process: FakeProcess): KeyValueStorage {
  const { phone } = process;

  function checkFault(fault: 'failingReads' | 'failingWrites', key: string): void {
    if (phone.state.getState()[fault].some(fragment => key.includes(fragment))) {
      throw new Error(`Storage fault ${fault} matches key ${key}`);
    }
  }

  return {
    getItem: key =>
      callDisk(process, 'storage.getItem', () => {
        checkFault('failingReads', key);
        return phone.disk.getState().items[key] ?? null;
      }),
    setItem: (key, value) =>
      callDisk(process, 'storage.setItem', () => {
        checkFault('failingWrites', key);
        phone.disk.setState(({ items }) => ({ items: { ...items, [key]: value } }));
      }),
  };
}

export function createFakePhotoDirectory(process: FakeProcess): PhotoDirectory {
  const { phone } = process;
  return {
    saveFile: (content, fileName) =>
      callDisk(process, 'photoDirectory.saveFile', () => {
        if (phone.state.getState().photoFault === 'diskFull') {
          throw new Error(`ENOSPC: cannot write ${fileName}`);
        }
        phone.disk.setState(({ files, fileTimes }) => ({
          files: { ...files, [fileName]: content },
          fileTimes: { ...fileTimes, [fileName]: phone.clock.getEpochMs() },
        }));
      }),
    deleteFile: fileName =>
      callDisk(process, 'photoDirectory.deleteFile', () => {
        const files = { ...phone.disk.getState().files };
        delete files[fileName];
        phone.disk.setState({ files });
      }),
    listFiles: () =>
      callDisk(process, 'photoDirectory.listFiles', () => {
        const { files, fileTimes } = phone.disk.getState();
        return Object.keys(files).map(fileName => ({
          fileName,
          modifiedAt: fileTimes?.[fileName] ?? phone.options.initialEpochMs,
        }));
      }),
    getFileUri: fileName => phone.disk.getState().files[fileName] ?? MISSING_FILE_URI,
  };
}
