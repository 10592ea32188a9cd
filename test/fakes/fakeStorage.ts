import type { KeyValueStorage, PhotoDirectory } from '../../src/device/storage';
import type { FakeProcess } from './fakeProcess';

/** An image source that fails to load without a network request. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

export function createFakeStorage({ phone, callSystem }: FakeProcess): KeyValueStorage {
  function checkFault(fault: 'failingReads' | 'failingWrites', key: string): void {
    if (phone.state.getState()[fault].some(fragment => key.includes(fragment))) {
      throw new Error(`Storage fault ${fault} matches key ${key}`);
    }
  }

  return {
    getItem: key =>
      callSystem(() => {
        checkFault('failingReads', key);
        return phone.disk.getState().items[key] ?? null;
      }),
    setItem: (key, value) =>
      callSystem(() => {
        checkFault('failingWrites', key);
        phone.disk.setState(({ items }) => ({ items: { ...items, [key]: value } }));
      }),
  };
}

export function createFakePhotoDirectory({ phone, callSystem }: FakeProcess): PhotoDirectory {
  return {
    saveFile: (content, fileName) =>
      callSystem(() => {
        if (phone.state.getState().photoFault === 'diskFull') {
          throw new Error(`ENOSPC: cannot write ${fileName}`);
        }
        phone.disk.setState(({ files }) => ({ files: { ...files, [fileName]: content } }));
      }),
    deleteFile: fileName =>
      callSystem(() => {
        const files = { ...phone.disk.getState().files };
        delete files[fileName];
        phone.disk.setState({ files });
      }),
    listFileNames: () => callSystem(() => Object.keys(phone.disk.getState().files)),
    getFileUri: fileName => phone.disk.getState().files[fileName] ?? MISSING_FILE_URI,
  };
}
