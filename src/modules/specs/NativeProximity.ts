import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type ProximityEvent = { isNear: boolean };

export interface Spec extends TurboModule {
  /** Emits the current state, then every change. */
  startUpdates(): void;
  stopUpdates(): void;
  readonly onReading: CodegenTypes.EventEmitter<ProximityEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LapwingProximity');
