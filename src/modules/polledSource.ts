import { POLL_INTERVAL_MS } from '../device/sensors';
import type { Source, Unsubscribe } from '../device/source';
import { startInterval } from '../utils/timers';
import { clock } from './clock';
import { reportError } from './systemLog';

/**
 * Calls `readValue` on subscription, on each change event and periodically, because an event's
 * payload can be wrong and the state can lag the event. A null or failed read emits nothing.
 */
export function createPolledSource<Value>(
  addChangeListener: (onChange: () => void) => Unsubscribe,
  readValue: () => Promise<Value | null>,
): Source<Value> {
  // Only the first of consecutive failures is reported, also across subscriptions.
  let isFailing = false;

  async function tryReadValue(): Promise<Value | null> {
    try {
      const value = await readValue();
      isFailing = false;
      return value;
    } catch (error) {
      if (!isFailing) {
        isFailing = true;
        reportError(error);
      }
      return null;
    }
  }

  return {
    subscribe(listener) {
      let isSubscribed = true;
      let readCount = 0;
      let emittedReadIndex = -1;

      async function emitValue(): Promise<void> {
        const readIndex = readCount++;
        const value = await tryReadValue();
        if (isSubscribed && value !== null && readIndex > emittedReadIndex) {
          emittedReadIndex = readIndex;
          listener(value);
        }
      }

      function startRead(): void {
        if (isSubscribed) {
          emitValue().catch(reportError);
        }
      }

      const removeChangeListener = addChangeListener(startRead);
      const cancelPolling = startInterval(clock, POLL_INTERVAL_MS, startRead);
      startRead();

      return () => {
        isSubscribed = false;
        cancelPolling();
        removeChangeListener();
      };
    },
  };
}
