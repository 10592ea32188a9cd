import notifee, {
  AndroidCategory,
  AndroidDefaults,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { AppNotification, NotificationText } from '../device/notifier';
import { createDeferred, type Deferred } from '../utils/promises';

// notifee ignores a service notification whose id differs from the running service's.
const SERVICE_NOTIFICATION_ID = 'foreground-service';
const LAUNCH_APP_ACTION = { id: 'default' };

const CHANNELS = {
  alarm: { id: 'alarm', name: 'Alarms', importance: AndroidImportance.HIGH },
  notice: { id: 'notice', name: 'Notices', importance: AndroidImportance.DEFAULT },
  service: { id: 'service', name: 'Armed detectors', importance: AndroidImportance.LOW },
} satisfies Record<string, AndroidChannel>;

const ALARM_OPTIONS: NotificationAndroid = {
  category: AndroidCategory.ALARM,
  visibility: AndroidVisibility.PUBLIC,
  fullScreenAction: LAUNCH_APP_ACTION,
  ongoing: true,
  autoCancel: false,
};

const SERVICE_TYPE_FLAGS = {
  specialUse: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
  camera: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA,
  microphone: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
};
export type ServiceType = keyof typeof SERVICE_TYPE_FLAGS;

// Pending while the service runs. notifee removes the service from the foreground on resolution.
let serviceTask: Deferred<void> | null = null;

/** notifee parses text as HTML on Android. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

async function displayNotification(
  id: string,
  { title, body }: NotificationText,
  channel: AndroidChannel,
  androidOptions: NotificationAndroid,
): Promise<void> {
  // A channel without `sound` is silent.
  await notifee.createChannel({ ...channel, vibration: false });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId: channel.id,
      // Android 7 has no channels. notifee's own `defaults` include sound and vibration.
      importance: channel.importance,
      defaults: [AndroidDefaults.LIGHTS],
      smallIcon: 'ic_notification',
      pressAction: LAUNCH_APP_ACTION,
      ...androidOptions,
    },
  });
}

export function showNotification({ id, kind, ...text }: AppNotification): Promise<void> {
  return displayNotification(id, text, CHANNELS[kind], kind === 'alarm' ? ALARM_OPTIONS : {});
}

/** notifee.cancelNotification would also write to the databases of scheduled triggers. */
export function cancelNotification(id: string): Promise<void> {
  return notifee.cancelDisplayedNotification(id);
}

/** Starts the Android foreground service, or updates its text and types. */
export async function startService(
  text: NotificationText,
  types: readonly ServiceType[],
): Promise<void> {
  serviceTask ??= createDeferred();
  await displayNotification(SERVICE_NOTIFICATION_ID, text, CHANNELS.service, {
    asForegroundService: true,
    foregroundServiceTypes: types.map(type => SERVICE_TYPE_FLAGS[type]),
    category: AndroidCategory.SERVICE,
    ongoing: true,
    autoCancel: false,
  });
}

export async function stopService(): Promise<void> {
  await notifee.stopForegroundService();
  // An unfinished headless task would keep React Native's timer loop running in the background.
  serviceTask?.resolve();
  serviceTask = null;
}

/** notifee requires both handlers to be registered at startup, outside any component. */
export function registerNotifeeHandlers(): void {
  notifee.registerForegroundService(async () => serviceTask?.promise);
  // A press only launches the app, which selects its screen from the services' state.
  notifee.onBackgroundEvent(async () => {});
}
