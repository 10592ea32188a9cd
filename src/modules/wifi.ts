import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import type { WifiReading } from '../device/sensors';
import type { Source } from '../device/source';
import { startInterval } from '../utils/timers';
import { clock } from './clock';
import { ignoreError } from '../utils/promises';

// Android emits no event when only the SSID changes.
const POLL_INTERVAL_MS = 1000;

function convertToReading(state: NetInfoState): WifiReading {
  return state.type === NetInfoStateType.wifi
    ? { isConnected: true, ssid: state.details.ssid || null }
    : { isConnected: false, ssid: null };
}

/** NetInfo delivers the result to its listeners. The next poll retries a failed read. */
function refreshState(): void {
  NetInfo.refresh().catch(ignoreError);
}

export function createWifi(): Source<WifiReading> {
  NetInfo.configure({
    // By default NetInfo sends periodic HTTP requests to test Internet reachability.
    reachabilityShouldRun: () => false,
    // Applies to iOS, where the SSID is null until the location permission is granted.
    shouldFetchWiFiSSID: true,
  });

  return {
    subscribe(listener) {
      // addEventListener synchronously replays a cached state, whose SSID can be stale.
      let isSubscribed = false;
      const removeListener = NetInfo.addEventListener(state => {
        if (isSubscribed && state.type !== NetInfoStateType.unknown) {
          listener(convertToReading(state));
        }
      });
      isSubscribed = true;

      const cancelPolling = startInterval(clock, POLL_INTERVAL_MS, refreshState);
      refreshState();

      return () => {
        isSubscribed = false;
        cancelPolling();
        removeListener();
      };
    },
  };
}
