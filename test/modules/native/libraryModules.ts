import { EMITTER_METHODS, invokeAsync } from './nativeEvents';
import type { PlatformName } from './nativeFakes';

export function createAccelerometerModule() {
  return {
    ...EMITTER_METHODS,
    isAvailable: jest.fn(async () => {}),
    setUpdateInterval: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
  };
}

export function createAudioRecordModule() {
  return { ...EMITTER_METHODS, init: jest.fn(), start: jest.fn(), stop: jest.fn(async () => {}) };
}

export function createDeviceInfoModule() {
  return {
    ...EMITTER_METHODS,
    getPowerState: jest.fn(async () => ({ batteryState: 'charging', batteryLevel: 0.4 })),
    isHeadphonesConnected: jest.fn(async () => true),
    isWiredHeadphonesConnected: jest.fn(async () => true),
  };
}

export const HOME_WIFI_DETAILS = { ssid: 'Home', ipAddress: '192.168.1.20' };

export function createNetInfoModule(platform: PlatformName) {
  const network = {
    defaultType: 'wifi',
    wifiDetails: HOME_WIFI_DETAILS as { ssid?: string | null; ipAddress?: string },
  };

  function getState(requestedType = network.defaultType) {
    const hasConnection = network.defaultType !== 'none';
    const isDefault = hasConnection && requestedType === network.defaultType;
    const state = {
      type: requestedType,
      details: requestedType === 'wifi' ? network.wifiDetails : {},
    };
    return platform === 'android'
      ? { ...state, isConnected: hasConnection, isInternetReachable: isDefault }
      : { ...state, isConnected: isDefault };
  }

  return {
    ...EMITTER_METHODS,
    network,
    getState,
    configure: jest.fn(),
    getCurrentState: jest.fn(async (requestedType?: string) => getState(requestedType)),
  };
}

/** A permission that is absent from `statuses` is granted. */
export function createPermissionsModule() {
  const statuses: Record<string, string> = {};
  const getStatus = (permission: string) => statuses[permission] ?? 'granted';
  const getNotificationStatus = async () => ({
    status: getStatus('notifications'),
    settings: { sound: true } as { sound?: boolean },
  });
  return {
    statuses,
    check: jest.fn(async (permission: string) => getStatus(permission)),
    request: jest.fn(async (permission: string) => getStatus(permission)),
    requestMultiple: jest.fn(async (permissions: string[]) =>
      Object.fromEntries(permissions.map(permission => [permission, getStatus(permission)])),
    ),
    checkNotifications: jest.fn(getNotificationStatus),
    requestNotifications: jest.fn(getNotificationStatus),
    canUseFullScreenIntent: jest.fn(async () => true),
    openSettings: jest.fn(async (_screen: string) => {}),
  };
}

export function createAsyncStorageModule() {
  const values = new Map<string, string>();
  type OnResult = (errors?: { message: string }[], entries?: unknown[]) => void;
  return {
    values,
    multiGet: jest.fn((keys: string[], onResult: OnResult) => {
      const entries = keys.map(key => [key, values.get(key) ?? null]);
      invokeAsync(() => onResult(undefined, entries));
    }),
    multiSet(entries: [string, string][], onResult: OnResult) {
      entries.forEach(([key, value]) => values.set(key, value));
      invokeAsync(onResult);
    },
  };
}
