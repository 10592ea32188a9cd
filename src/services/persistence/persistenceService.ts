import type { CancelTimer } from '../../device/clock';
import type { RecordName } from '../../stores/recordStores';
import { updateStore } from '../../stores/stores';
import { createTaskQueue } from '../../utils/promises';
import { applyTimeout } from '../../utils/timers';
import type { ServiceContext } from '../serviceContext';
import { createStoredRecords } from './recordCatalog';
import { encodeRecord } from './recordFormat';
import { loadRecords } from './recordLoader';
import { STORAGE_RETRY_DELAY_MS, STORAGE_TIMEOUT_MS, type StoredRecord } from './storedRecord';

/** Writes every change of a record store, in order, and retries until it is stored. */
export interface PersistenceService {
  /** `onLoad` runs after the first attempt, and each time more records have been read. */
  loadRecords(onLoad: () => void): Promise<void>;
  /** Writes a record, changed or not. Resolves with whether that succeeded. */
  saveRecord(name: RecordName): Promise<boolean>;
}

export function createPersistenceService(context: ServiceContext): PersistenceService {
  const { stores, errorLog } = context;
  const { clock, storage } = context.device;
  const records = createStoredRecords(stores);
  const enqueueTask = createTaskQueue();
  let cancelWriteRetry: CancelTimer | null = null;
  let isWriteQueued = false;

  async function storeState(record: StoredRecord, state: object): Promise<void> {
    record.savedState = null;
    await storage.setItem(record.key, encodeRecord(state));
    record.savedState = state;
    // A write that lands after its timeout can replace a newer one.
    if (state !== record.store.getState()) {
      scheduleWrite();
    }
  }

  /** Resolves with whether the write succeeded in time. */
  async function writeRecord(record: StoredRecord, state: object): Promise<boolean> {
    try {
      await applyTimeout(clock, STORAGE_TIMEOUT_MS, storeState(record, state));
      return true;
    } catch (error) {
      errorLog.logError('storage write', error);
      updateStore(stores.storageStatus, { hasWriteFailure: true });
      cancelWriteRetry?.();
      cancelWriteRetry = clock.startTimer(STORAGE_RETRY_DELAY_MS, scheduleWrite);
      return false;
    }
  }

  async function writeChanges(): Promise<void> {
    isWriteQueued = false;
    cancelWriteRetry?.();
    // One snapshot for the batch, so that no record is ever newer on disk than the events.
    const changes = records
      .map(record => ({ record, state: record.store.getState() }))
      .filter(({ record, state }) => record.readStatus === 'read' && state !== record.savedState);
    let hasWriteFailure = false;
    for (const { record, state } of changes) {
      if (!(await writeRecord(record, state))) {
        hasWriteFailure = true;
      }
    }
    updateStore(stores.storageStatus, { hasWriteFailure });
  }

  function scheduleWrite(): void {
    if (!isWriteQueued) {
      isWriteQueued = true;
      enqueueTask(writeChanges);
    }
  }

  records.forEach(record => record.store.subscribe(scheduleWrite));

  return {
    loadRecords: onLoad => loadRecords(context, records, onLoad),
    saveRecord: name =>
      enqueueTask(async () => {
        const record = records.find(candidate => candidate.name === name);
        return record?.readStatus === 'read' && writeRecord(record, record.store.getState());
      }),
  };
}
