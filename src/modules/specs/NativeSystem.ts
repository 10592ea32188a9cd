import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type HardwareFeatures = {
  hasAccelerometer: boolean;
  hasProximitySensor: boolean;
  hasMicrophone: boolean;
  hasWifi: boolean;
  hasTorch: boolean;
  reportsUnlockAttempts: boolean;
};

export interface Spec extends TurboModule {
  getHardwareFeatures(): Promise<HardwareFeatures>;
  /** Android: a partial wake lock. iOS: disables the idle timer. */
  setWakeLock(isHeld: boolean): void;
  /** No effect on iOS. */
  setShowOverLockScreen(isShown: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LapwingSystem');
