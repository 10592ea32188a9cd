import type { StoreApi } from 'zustand/vanilla';
import type { RecordName } from '../../stores/recordStores';
import { FORMAT_VERSION, migrateFields } from './migrations';
import { readFormatVersion, type DecodedRecord, type MigrateFields } from './recordFormat';

export const STORAGE_TIMEOUT_MS = 5000;
export const STORAGE_RETRY_DELAY_MS = 2000;

/** Binds one store to one storage key. */
export interface StoredRecord {
  name: RecordName;
  key: string;
  /** Only a 'read' record is written. A 'newer' one is in the format of a later release. */
  readStatus: 'unread' | 'read' | 'newer';
  /** The state that storage is known to hold, undamaged and in the current format. */
  savedState: object | null;
  store: Pick<StoreApi<object>, 'getState' | 'subscribe'>;
  /** Puts the result of a successful read into the store. */
  loadText(text: string | null): void;
}

export interface RecordCodec<State> {
  decodeText(text: string, migrate: MigrateFields): DecodedRecord<State>;
  /** Combines the stored state with changes that were made before it could be read. */
  mergeStates(stored: State, current: State, initial: State): State;
}

export function createStoredRecord<State extends object>(
  name: RecordName,
  store: StoreApi<State>,
  codec: RecordCodec<State>,
): StoredRecord {
  const initial = store.getInitialState();

  function loadState(stored: State, needsRewrite: boolean): void {
    const current = store.getState();
    record.readStatus = 'read';
    record.savedState = needsRewrite ? null : stored;
    store.setState(
      current === initial ? stored : codec.mergeStates(stored, current, initial),
      true,
    );
  }

  function loadText(text: string | null): void {
    if (text === null) {
      loadState(initial, false);
      return;
    }
    const version = readFormatVersion(text);
    if (version > FORMAT_VERSION) {
      record.readStatus = 'newer';
      return;
    }
    const decoded = codec.decodeText(text, fields => migrateFields(name, version, fields));
    loadState(decoded.state, decoded.isDamaged || version < FORMAT_VERSION);
  }

  const record: StoredRecord = {
    name,
    key: `lapwing.${name}`,
    readStatus: 'unread',
    savedState: initial,
    store,
    loadText,
  };
  return record;
}
