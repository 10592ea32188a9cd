import type { NotificationText } from './notifier';
import type { Source } from './source';

export interface Capabilities {
  hasAccelerometer: boolean;
  hasProximitySensor: boolean;
  hasMicrophone: boolean;
  hasWifi: boolean;
  hasFrontCamera: boolean;
  hasTorch: boolean;
  reportsUnlockAttempts: boolean;
}

export interface DisplayPreferences {
  colorScheme: 'light' | 'dark';
  fontScale: number;
  uses24HourClock: boolean;
}

export interface AudioStatus {
  /** True while a call or another app holds the microphone. */
  isMicrophoneBusy: boolean;
  /** iOS: the media volume, which an alarm may be unable to raise. Null on Android. */
  mediaVolumePercent: number | null;
}

export interface LaunchInfo {
  /** Changes when the phone restarts, and not with the wall clock. Null if it cannot be read. */
  bootId: string | null;
  /** The epoch time at which the previous process ended, where the system records it. */
  previousExitAt: number | null;
}

/** At the `maxCrashCount`th crash or kill within `windowMs`, `notice` replaces the restart. */
export interface RestartPolicy {
  maxCrashCount: number;
  windowMs: number;
  /** Also shown when the system refuses the restart. The next `setRestartPolicy` removes it. */
  notice: NotificationText;
}

/** A value that is always readable. Subscribers receive its changes. */
export interface ObservableValue<Value> extends Source<Value> {
  getValue(): Value;
}

export interface System {
  platform: 'android' | 'ios';
  getCapabilities(): Promise<Capabilities>;
  getAudioStatus(): Promise<AudioStatus>;
  getLaunchInfo(): LaunchInfo;
  /** True also while the app is shown over Android's lock screen. */
  isScreenLocked(): boolean;
  /** Android's partial wake lock. No effect on iOS. */
  setWakeLock(isHeld: boolean): void;
  /** Disables the idle timer on iOS. No effect on Android. */
  setKeepScreenOn(isKeptOn: boolean): void;
  setShowOverLockScreen(isShown: boolean): void;
  /**
   * While a policy is set, Android starts the services without a screen after a kill, a crash, an
   * update, a reboot or a wrong unlock code. It outlives the process. No effect on iOS.
   */
  setRestartPolicy(policy: RestartPolicy | null): void;
  /**
   * Emits when a permission, the audio status or a low battery may have changed, and when the
   * screen turns off. Most changes of a runtime permission are not reported.
   */
  conditionChanges: Source<void>;
  /** False only in the background: iOS's 'inactive' state counts as foreground. */
  isForeground: ObservableValue<boolean>;
  displayPreferences: ObservableValue<DisplayPreferences>;
}
