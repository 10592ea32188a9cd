import type { AndroidChannel, Notification } from '@notifee/react-native';
import { EMITTER_METHODS, invokeAsync } from './nativeEvents';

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

export function createNetworkState(type: string, details: { ssid?: string | null } = {}) {
  return { type, isConnected: type !== 'none' && type !== 'unknown', details };
}

export function createNetInfoModule() {
  return {
    ...EMITTER_METHODS,
    configure: jest.fn(),
    getCurrentState: jest.fn(async () => createNetworkState('wifi', { ssid: 'Home' })),
  };
}

/** The values of Android's ServiceInfo.FOREGROUND_SERVICE_TYPE_* constants. */
export const SERVICE_TYPES = { SPECIAL_USE: 0x40000000, CAMERA: 0x40, MICROPHONE: 0x80 };

export function createNotifeeModule() {
  return {
    ...EMITTER_METHODS,
    createChannel: jest.fn(async (_channel: AndroidChannel) => {}),
    displayNotification: jest.fn(async (_notification: Notification) => {}),
    cancelAllNotificationsWithIds: jest.fn(async (_ids: string[]) => {}),
    cancelDisplayedNotification: jest.fn(async (_id: string) => {}),
    stopForegroundService: jest.fn(async () => {}),
  };
}

/** A permission that is absent from `statuses` is granted. */
export function createPermissionsModule() {
  const statuses: Record<string, string> = {};
  const getStatus = (permission: string) => statuses[permission] ?? 'granted';
  const getNotificationStatus = async () => ({ status: getStatus('notifications'), settings: {} });
  return {
    statuses,
    check: jest.fn(async (permission: string) => getStatus(permission)),
    request: jest.fn(async (permission: string) => getStatus(permission)),
    requestMultiple: jest.fn(async (permissions: string[]) =>
      Object.fromEntries(permissions.map(permission => [permission, getStatus(permission)])),
    ),
    checkNotifications: getNotificationStatus,
    requestNotifications: getNotificationStatus,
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
