import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** A sticky foreground service that starts JavaScript when Android restarts it. */
export interface Spec extends TurboModule {
  /** Stores the policy on disk and removes the notice of an earlier one. */
  setRestartPolicy(maxCrashCount: number, windowMs: number, title: string, body: string): void;
  clearRestartPolicy(): void;
  /** Shows a notification that notifee's service replaces. Android can also refuse it silently. */
  startWatchdog(): Promise<void>;
  stopWatchdog(): void;
  /** True if both the watchdog and notifee's service are foreground services. */
  areServicesRunning(): Promise<boolean>;
}

/** Android only: null on iOS. */
export default TurboModuleRegistry.get<Spec>('LapwingWatchdog');
