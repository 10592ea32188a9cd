import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Loops silence in a new player. The audio session must be active. */
  startLoop(): Promise<void>;
  stopLoop(): Promise<void>;
  isLoopPlaying(): Promise<boolean>;
}

/** iOS only: null on Android. */
export default TurboModuleRegistry.get<Spec>('LapwingSilentAudio');
