import type { Source } from './source';

export interface Capabilities {
  hasAccelerometer: boolean;
  hasProximitySensor: boolean;
  hasMicrophone: boolean;
  hasWifi: boolean;
  hasTorch: boolean;
  reportsUnlockAttempts: boolean;
  /** False on iOS, which suspends the app soon after the screen is locked. */
  runsInBackground: boolean;
}

export interface DisplayPreferences {
  colorScheme: 'light' | 'dark';
  fontScale: number;
  uses24HourClock: boolean;
}

/** A value that is always readable. Subscribers receive its changes. */
export interface ObservableValue<Value> extends Source<Value> {
  getValue(): Value;
}

export interface System {
  getCapabilities(): Promise<Capabilities>;
  hasScreenLock(): Promise<boolean>;
  /** Android: a partial wake lock. iOS: keeps the screen on. */
  setWakeLock(isHeld: boolean): void;
  setShowOverLockScreen(isShown: boolean): void;
  isForeground: ObservableValue<boolean>;
  displayPreferences: ObservableValue<DisplayPreferences>;
}
