import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { AppNotification, NotificationText } from '../device/notifier';

export interface NotificationStyle {
  /** A channel without `sound` is silent. */
  channel: AndroidChannel;
  android?: NotificationAndroid;
  ios?: NotificationIOS;
}

const LAUNCH_APP_ACTION = { id: 'default' };
const URGENT_IOS_OPTIONS: NotificationIOS = {
  sound: 'default',
  interruptionLevel: 'timeSensitive',
};

export const NOTIFICATION_STYLES: Record<AppNotification['kind'] | 'service', NotificationStyle> = {
  alarm: {
    channel: { id: 'alarm', name: 'Alarms', importance: AndroidImportance.HIGH },
    android: {
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      fullScreenAction: LAUNCH_APP_ACTION,
      ongoing: true,
      autoCancel: false,
    },
    ios: {
      ...URGENT_IOS_OPTIONS,
      // In the foreground a banner would cover the Alarm screen.
      foregroundPresentationOptions: { banner: false, list: true, sound: false },
    },
  },
  warning: {
    channel: {
      id: 'warning',
      name: 'Warnings',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    android: { defaults: [AndroidDefaults.LIGHTS, AndroidDefaults.SOUND] },
    ios: URGENT_IOS_OPTIONS,
  },
  notice: {
    channel: { id: 'notice', name: 'Notices', importance: AndroidImportance.DEFAULT },
  },
  service: {
    // WatchdogNotifications.kt uses the same channel.
    channel: { id: 'service', name: 'Armed detectors', importance: AndroidImportance.LOW },
    android: {
      asForegroundService: true,
      category: AndroidCategory.SERVICE,
      ongoing: true,
      autoCancel: false,
    },
  },
};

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

export function buildNotification(
  id: string,
  { title, body }: NotificationText,
  { channel, android, ios = {} }: NotificationStyle,
): Notification {
  return {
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
      ...android,
    },
    ios,
  };
}
