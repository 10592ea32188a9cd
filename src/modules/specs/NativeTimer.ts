import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves after `delayMs` on a monotonic clock, also while the screen is off. */
  waitForDelay(delayMs: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LapwingTimer');
