import { applyTimeout } from '../../utils/timers';
import type { ServiceContext } from '../serviceContext';
import { STORAGE_RETRY_DELAY_MS, STORAGE_TIMEOUT_MS, type StoredRecord } from './storedRecord';

/**
 * Reads every record into its store and retries those that fail. `onLoad` runs in the same tick as
 * the store updates: after the first attempt, and each time more records have been read.
 */
export async function loadRecords(
  { device: { clock, storage }, stores, errorLog }: ServiceContext,
  records: readonly StoredRecord[],
  onLoad: () => void,
): Promise<void> {
  const receivedTexts = new Map<StoredRecord, string | null>();
  let hasLoaded = false;

  function getUnreadRecords(): StoredRecord[] {
    return records.filter(record => record.readStatus === 'unread');
  }

  async function readRecord(record: StoredRecord): Promise<void> {
    try {
      receivedTexts.set(record, await storage.getItem(record.key));
    } catch (error) {
      errorLog.logError('storage read', error);
    }
  }

  function applyReceivedTexts(): void {
    const newTexts = [...receivedTexts].filter(([record]) => record.readStatus === 'unread');
    receivedTexts.clear();
    if (hasLoaded && newTexts.length === 0) {
      return;
    }
    hasLoaded = true;
    newTexts.forEach(([record, text]) => record.loadText(text));
    stores.storageStatus.setState({
      unreadRecords: records.filter(record => record.readStatus !== 'read').map(({ name }) => name),
      hasNewerFormat: records.some(record => record.readStatus === 'newer'),
    });
    onLoad();
  }

  async function readUnreadRecords(): Promise<void> {
    // An answer that arrives after the timeout is still applied.
    const reads = Promise.all(getUnreadRecords().map(readRecord)).then(applyReceivedTexts);
    try {
      await applyTimeout(clock, STORAGE_TIMEOUT_MS, reads);
    } catch (error) {
      errorLog.logError('storage read', error);
      applyReceivedTexts();
    }
    if (getUnreadRecords().length > 0) {
      clock.startTimer(STORAGE_RETRY_DELAY_MS, readUnreadRecords);
    }
  }

  await readUnreadRecords();
}
