import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type InterruptionEvent = { isInterrupted: boolean };

export interface Spec extends TurboModule {
  /**
   * Activates or deactivates a session that ignores the silent switch. While `isPlaying`, output
   * is routed to the built-in speaker. `isPlaying` and `isRecording` each imply `isActive`.
   */
  configureSession(isActive: boolean, isPlaying: boolean, isRecording: boolean): Promise<void>;
  /** Enables `onInterruption`. Call it once. */
  startUpdates(): void;
  /** iOS does not report the end of every interruption. */
  readonly onInterruption: CodegenTypes.EventEmitter<InterruptionEvent>;
}

/** iOS only: null on Android. */
export default TurboModuleRegistry.get<Spec>('LapwingAudioSession');
