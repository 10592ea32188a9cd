import type { Device } from '../../device/device';
import type { Stores } from '../../stores/stores';
import { redactText } from './redactText';

const MAX_ENTRY_COUNT = 50;
const STACK_FRAME_PATTERN = /^ +at .+$/gm;

/** Keeps the latest errors in the `errorLog` store, and writes each new one to the system log. */
export interface ErrorLog {
  /** Never throws. `source` names the part of the app that failed. */
  logError(source: string, error: unknown): void;
  /** Returns the result of `operation`, or logs what it throws and returns undefined. */
  catchError<Result>(source: string, operation: () => Result): Result | undefined;
  /** Keeps `text` out of every later entry. */
  addSecret(text: string): void;
}

export function createErrorLog({ clock, systemLog }: Device, stores: Stores): ErrorLog {
  const secrets = new Set<string>();
  let isLogging = false;

  function addEntry(source: string, error: unknown): void {
    const message = redactText(String(error), secrets);
    const { items } = stores.errorLog.getState();
    const earlierEntry = items.find(entry => entry.source === source && entry.message === message);
    const entry = {
      source,
      message,
      occurrenceCount: (earlierEntry?.occurrenceCount ?? 0) + 1,
      lastOccurredAt: clock.getEpochMs(),
    };
    const otherEntries = items.filter(item => item !== earlierEntry);
    stores.errorLog.setState({ items: [entry, ...otherEntries].slice(0, MAX_ENTRY_COUNT) });
    if (!earlierEntry) {
      systemLog.writeError([`${source}: ${message}`, ...getStackFrames(error)].join('\n'));
    }
  }

  function logError(source: string, error: unknown): void {
    // A subscriber of the log that throws would otherwise be logged without end.
    if (isLogging) {
      return;
    }
    isLogging = true;
    try {
      addEntry(source, error);
    } catch {
      // The system log itself failed, so there is nowhere left to report to.
    }
    isLogging = false;
  }

  return {
    logError,
    catchError(source, operation) {
      try {
        return operation();
      } catch (error) {
        logError(source, error);
        return undefined;
      }
    },
    addSecret: text => secrets.add(text),
  };
}

function getStackFrames(error: unknown): string[] {
  return (error instanceof Error && error.stack?.match(STACK_FRAME_PATTERN)) || [];
}
