import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The system volume of the alarm: Android's alarm stream, or the speaker's media volume on iOS. */
export interface Spec extends TurboModule {
  /** Sets the volume to `level` (0 to 1). The first call stores the user's level on disk. */
  setVolume(level: number): void;
  /** Restores the stored level, if any, also one stored by a process that was killed. */
  restoreVolume(): void;
  /** Consumes the volume keys while the activity has the focus. No effect on iOS. */
  setVolumeKeysBlocked(isBlocked: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LapwingAlarmVolume');
