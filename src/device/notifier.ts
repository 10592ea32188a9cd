import type { Source } from './source';

/** Plain text: an adapter must not interpret markup in it. */
export interface NotificationText {
  title: string;
  body: string;
}

export interface AppNotification extends NotificationText {
  /** A notification replaces an earlier one with the same id, whether shown or scheduled. */
  id: string;
  /**
   * 'alarm' cannot be dismissed and opens the app full screen. 'warning' reports lost protection,
   * with the system's notification sound. 'notice' is silent.
   */
  kind: 'alarm' | 'warning' | 'notice';
}

export interface ForegroundServiceRequest extends NotificationText {
  /** The adapter claims each of these only in the foreground, and with its permission granted. */
  needsCamera: boolean;
  needsMicrophone: boolean;
}

/** What the app may use in the background while the service runs. */
export interface BackgroundAccess {
  hasCamera: boolean;
  hasMicrophone: boolean;
}

/**
 * Calls for one notification id take effect in call order, and so do the foreground service's.
 * There is no order between them otherwise. Tapping any notification opens the app.
 */
export interface Notifier {
  showNotification(notification: AppNotification): Promise<void>;
  /** The system shows it after `delayMs`, whether or not the app is running. iOS only. */
  scheduleNotification(notification: AppNotification, delayMs: number): Promise<void>;
  /** Removes a shown or scheduled notification. */
  cancelNotification(id: string): Promise<void>;
  /**
   * Keeps the app running in the background: Android's foreground service, or silent audio on
   * iOS. Idempotent, and cheap when nothing has changed. It starts a service that the system has
   * stopped, and rejects if the service is not running afterwards.
   */
  startForegroundService(request: ForegroundServiceRequest): Promise<BackgroundAccess>;
  stopForegroundService(): Promise<void>;
  /** Emits when the service's ongoing notification is tapped. */
  serviceNotificationPresses: Source<void>;
}
