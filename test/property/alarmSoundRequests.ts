import type { Simulation } from './simulation';

/** Calls `listener` each time the current process asks the speaker for a looping sound. */
export function observeAlarmSoundRequests(simulation: Simulation, listener: () => void): void {
  const { device, process } = simulation.app;
  const { playSound } = device.speaker;
  const notifyListener = simulation.deferErrors(listener);
  device.speaker.playSound = (request, callbacks) => {
    if (request.isLooping && process.isAlive()) {
      notifyListener();
    }
    return playSound(request, callbacks);
  };
}
