/** Plain text: an adapter must not interpret markup in it. */
export interface NotificationText {
  title: string;
  body: string;
}

export interface AppNotification extends NotificationText {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  /** 'alarm' cannot be dismissed and opens the app full screen. Both kinds are silent. */
  kind: 'alarm' | 'notice';
}

export interface ForegroundServiceRequest extends NotificationText {
  /** The adapter claims each of these only if its permission is granted at that moment. */
  needsCamera: boolean;
  needsMicrophone: boolean;
}

/** Calls take effect in call order. Tapping any notification opens the app. */
export interface Notifier {
  showNotification(notification: AppNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Starts the service, or updates it when it is running. No effect on iOS. */
  startForegroundService(request: ForegroundServiceRequest): Promise<void>;
  stopForegroundService(): Promise<void>;
}
