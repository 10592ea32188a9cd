import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { PhoneState, ProcessOutputs } from '../test/fakes/phoneState';
import type { Session, Simulator } from './simulator/simulator';

const POLL_INTERVAL_MS = 200;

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

function startPolling(onPoll: () => void): () => void {
  const intervalId = setInterval(onPoll, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Follows text that depends on the phone's clock, which has no change event. */
export function usePolledText(getText: () => string): string {
  return useSyncExternalStore(startPolling, getText);
}
