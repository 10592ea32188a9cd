import notifee, {
  AndroidForegroundServiceType,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { AppNotification, NotificationText } from '../device/notifier';
import type { Source } from '../device/source';
import { createDeferred, type Deferred } from '../utils/promises';
import { clock } from './clock';
import { applyNativeTimeout } from './nativeTimeout';
import {
  buildNotification,
  NOTIFICATION_STYLES,
  type NotificationStyle,
} from './notificationStyles';

// notifee ignores a service notification whose id differs from the running service's.
// WatchdogNotifications.kt uses the same id.
const SERVICE_NOTIFICATION_ID = 'foreground-service';

const SERVICE_TYPE_FLAGS = {
  specialUse: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
  camera: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA,
  microphone: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
};
export type ServiceType = keyof typeof SERVICE_TYPE_FLAGS;

// Pending while the service runs. notifee removes the service from the foreground on resolution.
let serviceTask: Deferred<void> | null = null;
const pressListeners = new Set<() => void>();

async function displayNotification(
  id: string,
  text: NotificationText,
  style: NotificationStyle,
): Promise<void> {
  await applyNativeTimeout(notifee.createChannel({ ...style.channel, vibration: false }));
  await applyNativeTimeout(notifee.displayNotification(buildNotification(id, text, style)));
}

export function showNotification({ id, kind, ...text }: AppNotification): Promise<void> {
  return displayNotification(id, text, NOTIFICATION_STYLES[kind]);
}

export async function scheduleNotification(
  { id, kind, ...text }: AppNotification,
  delayMs: number,
): Promise<void> {
  if (Platform.OS !== 'ios') {
    throw new Error(`scheduleNotification is not supported on ${Platform.OS}`);
  }
  const notification = buildNotification(id, text, NOTIFICATION_STYLES[kind]);
  const timestamp = clock.getEpochMs() + delayMs;
  await applyNativeTimeout(
    notifee.createTriggerNotification(notification, { type: TriggerType.TIMESTAMP, timestamp }),
  );
  // iOS replaces a scheduled notification at once, but a shown one only on delivery.
  await applyNativeTimeout(notifee.cancelDisplayedNotification(id));
}

export function cancelNotification(id: string): Promise<void> {
  // On Android notifee.cancelNotification would also write to the databases of scheduled triggers.
  return applyNativeTimeout(
    Platform.OS === 'ios'
      ? notifee.cancelNotification(id)
      : notifee.cancelDisplayedNotification(id),
  );
}

/** Starts the Android foreground service, or updates its text and types. */
export function startNotifeeService(
  text: NotificationText,
  types: readonly ServiceType[],
): Promise<void> {
  serviceTask ??= createDeferred();
  const { channel, android } = NOTIFICATION_STYLES.service;
  const foregroundServiceTypes = types.map(type => SERVICE_TYPE_FLAGS[type]);
  return displayNotification(SERVICE_NOTIFICATION_ID, text, {
    channel,
    android: { ...android, foregroundServiceTypes },
  });
}

/** Also makes notifee forget a service that Android has demoted or stopped. */
export function stopNotifeeService(): Promise<void> {
  // Android does not deliver the stop command to an idle app. Finishing the task works there too,
  // and ends React Native's timer loop in the background.
  serviceTask?.resolve();
  serviceTask = null;
  return applyNativeTimeout(notifee.stopForegroundService());
}

export const serviceNotificationPresses: Source<void> = {
  subscribe(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};

/** Other presses only launch the app, which selects its screen from the services' state. */
function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS && detail.notification?.id === SERVICE_NOTIFICATION_ID) {
    pressListeners.forEach(listener => listener());
  }
}

/** notifee requires its handlers to be registered at startup, outside any component. */
export function registerNotifeeHandlers(): void {
  notifee.registerForegroundService(async () => serviceTask?.promise);
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
}
