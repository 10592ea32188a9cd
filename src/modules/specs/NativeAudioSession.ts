import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Activates a session that ignores the silent switch, or deactivates it when both arguments
   * are false. While `isPlaying`, output is routed to the built-in speaker.
   */
  configureSession(isPlaying: boolean, isRecording: boolean): Promise<void>;
}

/** iOS only: null on Android. */
export default TurboModuleRegistry.get<Spec>('LapwingAudioSession');
