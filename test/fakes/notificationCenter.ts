import type { StoreApi } from 'zustand/vanilla';
import type { CancelTimer, Clock } from '../../src/device/clock';
import type { AppNotification } from '../../src/device/notifier';
import type { PhoneState } from './phoneState';

/** The system's side of notifications. It works whether or not the app is running. */
export interface NotificationCenter {
  /** Without the permission, the notification is dropped with no error. */
  showNotification(notification: AppNotification): void;
  scheduleNotification(notification: AppNotification, delayMs: number): void;
  cancelNotification(id: string): void;
}

export function createNotificationCenter(
  state: StoreApi<PhoneState>,
  clock: Clock,
): NotificationCenter {
  const timersById = new Map<string, CancelTimer>();

  function replaceNotification(
    id: string,
    shown: AppNotification[],
    scheduled: AppNotification[],
  ): void {
    const hasOtherId = (notification: AppNotification): boolean => notification.id !== id;
    timersById.get(id)?.();
    timersById.delete(id);
    state.setState(({ notifications, scheduledNotifications }) => ({
      notifications: [...shown, ...notifications.filter(hasOtherId)],
      scheduledNotifications: [...scheduled, ...scheduledNotifications.filter(hasOtherId)],
    }));
  }

  function showNotification(notification: AppNotification): void {
    const isAllowed = state.getState().permissions.notifications === 'granted';
    replaceNotification(notification.id, isAllowed ? [notification] : [], []);
  }

  return {
    showNotification,
    scheduleNotification(notification, delayMs) {
      replaceNotification(notification.id, [], [notification]);
      timersById.set(
        notification.id,
        clock.startTimer(delayMs, () => showNotification(notification)),
      );
    },
    cancelNotification: id => replaceNotification(id, [], []),
  };
}
