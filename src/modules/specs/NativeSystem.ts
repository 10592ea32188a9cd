import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type HardwareFeatures = {
  hasAccelerometer: boolean;
  hasProximitySensor: boolean;
  hasMicrophone: boolean;
  hasWifi: boolean;
  hasFrontCamera: boolean;
  hasTorch: boolean;
  reportsUnlockAttempts: boolean;
};

/** A field is absent if it cannot be read. */
export type NativeLaunchInfo = { bootId?: string; previousExitAt?: number };

export interface Spec extends TurboModule {
  getHardwareFeatures(): Promise<HardwareFeatures>;
  getLaunchInfo(): NativeLaunchInfo;
  /** A partial wake lock. No effect on iOS. */
  setWakeLock(isHeld: boolean): void;
  /** Disables the idle timer. No effect on Android. */
  setKeepScreenOn(isKeptOn: boolean): void;
  /** No effect on iOS. */
  setShowOverLockScreen(isShown: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LapwingSystem');
