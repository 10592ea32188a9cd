import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type InterruptionEvent = { isInterrupted: boolean };

export interface Spec extends TurboModule {
  /**
   * Activates or deactivates a session that ignores the silent switch. While `isPlaying`, output
   * is routed to the built-in speaker. `isPlaying` and `isRecording` each imply `isActive`.
   */
  configureSession(isActive: boolean, isPlaying: boolean, isRecording: boolean): Promise<void>;
  /** Enables the events. Call it once. */
  startUpdates(): void;
  /** iOS does not report the end of every interruption. */
  readonly onInterruption: CodegenTypes.EventEmitter<InterruptionEvent>;
  /** Every existing player is unusable, and the session must be configured again. */
  readonly onMediaServicesReset: CodegenTypes.EventEmitter<void>;
}

/** iOS only: null on Android. */
export default TurboModuleRegistry.get<Spec>('LapwingAudioSession');
