import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { PhoneState, ProcessOutputs } from '../test/fakes/phoneState';
import type { Session, Simulator } from './simulator/simulator';

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  const simulator = useContext(SimulatorContext);
  if (simulator === null) {
    throw new Error('useSimulator must be called inside SimulatorContext');
  }
  return simulator;
}

export function useSession(): Session {
  return useStore(useSimulator().session);
}

export function useOutputs(): ProcessOutputs {
  return useStore(useSession().process.outputs);
}

export function usePhoneState(): [PhoneState, (changes: Partial<PhoneState>) => void] {
  const { state } = useSimulator().phone;
  return [useStore(state), state.setState];
}
