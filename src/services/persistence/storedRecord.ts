import type { StoreApi } from 'zustand/vanilla';
import type { RecordName } from '../../stores/recordStores';
import type { DecodedRecord } from './recordFormat';

/** Binds one store to one storage key. */
export interface StoredRecord {
  name: RecordName;
  key: string;
  readStatus: 'unread' | 'intact' | 'damaged';
  /** The state that storage is known to hold. Null while it holds damaged text. */
  savedState: object | null;
  store: Pick<StoreApi<object>, 'getState' | 'subscribe'>;
  /** Puts the result of a successful read into the store. */
  loadText(text: string | null): void;
}

export interface RecordCodec<State> {
  decodeText(text: string): DecodedRecord<State>;
  /** Combines the stored state with changes that were made before it could be read. */
  mergeStates(stored: State, current: State, initial: State): State;
}

export function createStoredRecord<State extends object>(
  name: RecordName,
  store: StoreApi<State>,
  codec: RecordCodec<State>,
): StoredRecord {
  const initial = store.getInitialState();
  const record: StoredRecord = {
    name,
    key: `lapwing.${name}`,
    readStatus: 'unread',
    savedState: initial,
    store,
    loadText(text) {
      const decoded = text === null ? { state: initial, isDamaged: false } : codec.decodeText(text);
      const current = store.getState();
      record.readStatus = decoded.isDamaged ? 'damaged' : 'intact';
      record.savedState = decoded.isDamaged ? null : decoded.state;
      store.setState(
        current === initial ? decoded.state : codec.mergeStates(decoded.state, current, initial),
        true,
      );
    },
  };
  return record;
}
