import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** The time since boot. Unlike `performance.now()`, it includes sleep. */
  getMonotonicMs(): number;
  /** Resolves after `delayMs`, also while the screen is off. Sleep does not count. */
  waitForDelay(delayMs: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LapwingTimer');
