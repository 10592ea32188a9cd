import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Sets the alarm stream to `level` (0 to 1). The first call stores the user's level on disk. */
  setVolume(level: number): void;
  /** Restores the stored level, if any, also one stored by a process that was killed. */
  restoreVolume(): void;
}

/** Android only: null on iOS, which has no API for the system volume. */
export default TurboModuleRegistry.get<Spec>('LapwingAlarmVolume');
