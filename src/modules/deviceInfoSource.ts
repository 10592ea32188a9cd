import { NativeEventEmitter, NativeModules } from 'react-native';
import type { Source } from '../device/source';
import { startInterval } from '../utils/timers';
import { clock } from './clock';

const POLL_INTERVAL_MS = 1000;

// react-native-device-info wraps its events only in hooks, which do not run outside React.
const deviceInfoEmitter = new NativeEventEmitter(NativeModules.RNDeviceInfo);

/**
 * Calls `readValue` on subscription, on each of `eventNames` and periodically, because an event's
 * payload can be wrong and the state can lag the event. A null or failed read emits nothing.
 */
export function createDeviceInfoSource<Value>(
  eventNames: readonly string[],
  readValue: () => Promise<Value | null>,
): Source<Value> {
  return {
    subscribe(listener) {
      let isSubscribed = true;

      async function emitValue(): Promise<void> {
        const value = await readValue().catch(() => null);
        if (isSubscribed && value !== null) {
          listener(value);
        }
      }

      const subscriptions = eventNames.map(name => deviceInfoEmitter.addListener(name, emitValue));
      const cancelPolling = startInterval(clock, POLL_INTERVAL_MS, emitValue);
      emitValue();

      return () => {
        isSubscribed = false;
        cancelPolling();
        subscriptions.forEach(subscription => subscription.remove());
      };
    },
  };
}
