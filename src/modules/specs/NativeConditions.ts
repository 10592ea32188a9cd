import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type Conditions = {
  hasUsbAudioOutput: boolean;
  // Android only.
  isAlarmMuted?: boolean;
  isBackgroundRestricted?: boolean;
  isMicrophoneBusy?: boolean;
  // iOS only.
  isGuidedAccessEnabled?: boolean;
  /** From 0 to 1. It can be stale while the audio session is inactive. */
  mediaVolume?: number;
};

/** System state that the app reads and cannot change. */
export interface Spec extends TurboModule {
  getConditions(): Promise<Conditions>;
  isScreenLocked(): boolean;
  /** Enables `onChange`. Call it once. */
  startUpdates(): void;
  /** A condition, the screen's state or a low battery may have changed. */
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LapwingConditions');
