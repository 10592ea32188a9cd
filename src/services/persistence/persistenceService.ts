import type { CancelTimer } from '../../device/clock';
import type { Device } from '../../device/device';
import type { Stores } from '../../stores/stores';
import { createTaskQueue } from '../../utils/promises';
import { applyTimeout } from '../../utils/timers';
import { createStoredRecords } from './recordCatalog';
import { encodeRecord } from './recordFormat';
import type { StoredRecord } from './storedRecord';

const STORAGE_TIMEOUT_MS = 5000;
const RETRY_DELAY_MS = 2000;

export interface PersistenceService {
  /**
   * Reads every record into its store and retries those that fail. `onLoad` runs in the same
   * tick as the store updates: after the first attempt, and after each retry that reads anything.
   */
  loadRecords(onLoad: () => void): Promise<void>;
}

export function createPersistenceService(device: Device, stores: Stores): PersistenceService {
  const { clock, storage } = device;
  const records = createStoredRecords(stores);
  const enqueueTask = createTaskQueue();
  let cancelWriteRetry: CancelTimer | null = null;

  function getRecords(readStatus: StoredRecord['readStatus']): StoredRecord[] {
    return records.filter(record => record.readStatus === readStatus);
  }

  async function loadRecords(onLoad: () => void, isRetry = false): Promise<void> {
    const unreadRecords = getRecords('unread');
    const results = await Promise.allSettled(
      unreadRecords.map(({ key }) => applyTimeout(clock, STORAGE_TIMEOUT_MS, storage.getItem(key))),
    );
    results.forEach((result, index) => {
      if (result.status === 'fulfilled') {
        unreadRecords[index].loadText(result.value);
      }
    });
    stores.storageStatus.setState({
      unreadRecords: getRecords('unread').map(record => record.name),
      damagedRecords: getRecords('damaged').map(record => record.name),
    });
    if (results.some(result => result.status === 'rejected')) {
      clock.startTimer(RETRY_DELAY_MS, () => loadRecords(onLoad, true));
    }
    if (!isRetry || results.some(result => result.status === 'fulfilled')) {
      onLoad();
    }
  }

  async function writeChanges(): Promise<void> {
    // One snapshot for the batch, so that no record is ever newer on disk than the events.
    const changes = records
      .map(record => ({ record, state: record.store.getState() }))
      .filter(({ record, state }) => record.readStatus !== 'unread' && state !== record.savedState);
    let hasWriteFailure = false;
    for (const { record, state } of changes) {
      try {
        const write = storage.setItem(record.key, encodeRecord(state));
        await applyTimeout(clock, STORAGE_TIMEOUT_MS, write);
        record.savedState = state;
      } catch {
        hasWriteFailure = true;
      }
    }
    cancelWriteRetry?.();
    cancelWriteRetry = hasWriteFailure ? clock.startTimer(RETRY_DELAY_MS, scheduleWrite) : null;
    stores.storageStatus.setState({ hasWriteFailure });
  }

  function scheduleWrite(): void {
    enqueueTask(writeChanges);
  }

  records.forEach(record => record.store.subscribe(scheduleWrite));

  return { loadRecords };
}
