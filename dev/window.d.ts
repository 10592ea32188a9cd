import type { Simulator } from './simulator/simulator';

declare global {
  interface Window {
    /** For the browser tests and the developer console. */
    simulator: Simulator;
  }
}
