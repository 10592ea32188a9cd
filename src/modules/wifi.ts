import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import type { WifiReading } from '../device/sensors';
import type { Source } from '../device/source';
import { createPolledSource } from './polledSource';

// The unspecified address and the link-local range.
const UNASSIGNED_ADDRESS_PATTERN = /^(0\.0\.0\.0|169\.254\.)/;

/** Names the interface: other reads are cached, or wait for an earlier one that may hang. */
async function readWifi(): Promise<WifiReading | null> {
  const state = await NetInfo.fetch(NetInfoStateType.wifi);
  if (state.type !== NetInfoStateType.wifi) {
    return null;
  }
  const { ipAddress, ssid } = state.details;
  // Without Internet the default network turns cellular, and the interface keeps its address.
  const hasAddress = !!ipAddress && !UNASSIGNED_ADDRESS_PATTERN.test(ipAddress);
  // An IPv6-only network has no `ipAddress`. Android's `isConnected` is true for any interface.
  const isDefaultNetwork = Platform.OS === 'ios' ? state.isConnected : state.isInternetReachable;
  return hasAddress || isDefaultNetwork
    ? { isConnected: true, ssid: ssid || null }
    : { isConnected: false, ssid: null };
}

export function createWifi(): Source<WifiReading> {
  NetInfo.configure({
    // By default NetInfo sends periodic HTTP requests to test Internet reachability.
    reachabilityShouldRun: () => false,
    // Applies to iOS, where the SSID is null until the location permission is granted.
    shouldFetchWiFiSSID: true,
  });
  return createPolledSource(NetInfo.addEventListener, readWifi);
}
