import type { AndroidChannel, Notification, TimestampTrigger } from '@notifee/react-native';
import { EMITTER_METHODS } from './nativeEvents';
import type { ServiceManager } from './serviceManager';

/** The values of Android's ServiceInfo.FOREGROUND_SERVICE_TYPE_* constants. */
export const SERVICE_TYPES = { SPECIAL_USE: 0x40000000, CAMERA: 0x40, MICROPHONE: 0x80 };

/** NotifeeApiModule. `getShownNotifications` does not list the service's notification. */
export function createNotifeeModule(serviceManager: ServiceManager) {
  const shownById = new Map<string | undefined, Notification>();
  const timersById = new Map<string | undefined, ReturnType<typeof setTimeout>>();

  function showNotification(notification: Notification): void {
    clearTimeout(timersById.get(notification.id));
    shownById.set(notification.id, notification);
  }

  return {
    ...EMITTER_METHODS,
    getShownNotifications: () => [...shownById.values()],
    createChannel: jest.fn(async (_channel: AndroidChannel) => {}),
    displayNotification: jest.fn(async (notification: Notification) =>
      notification.android?.asForegroundService
        ? serviceManager.startNotifeeService(notification)
        : showNotification(notification),
    ),
    async createTriggerNotification(notification: Notification, { timestamp }: TimestampTrigger) {
      clearTimeout(timersById.get(notification.id));
      const timer = setTimeout(() => showNotification(notification), timestamp - Date.now());
      timersById.set(notification.id, timer);
    },
    // Android's cancel method. The next two are those of iOS.
    cancelAllNotificationsWithIds: jest.fn(async (ids: string[]) =>
      ids.forEach(id => shownById.delete(id)),
    ),
    async cancelDisplayedNotification(id: string) {
      shownById.delete(id);
    },
    async cancelNotification(id: string) {
      clearTimeout(timersById.get(id));
      shownById.delete(id);
    },
    stopForegroundService: jest.fn(async () => serviceManager.stopNotifeeService()),
    isBatteryOptimizationEnabled: jest.fn(async () => false),
    openBatteryOptimizationSettings: jest.fn(async () => {}),
    getPowerManagerInfo: jest.fn(async () => ({ activity: null as string | null })),
    openPowerManagerSettings: jest.fn(async () => {}),
  };
}
