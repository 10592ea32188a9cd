import { isTheftEvent, type AlarmEvent } from '../models/alarmEvent';
import { useServices, useStoreState } from './useServices';

/** Only 'theftAlarm' needs the PIN to stop. 'pinLost': the stored hash was damaged. */
type AppMode = 'theftAlarm' | 'dismissibleAlarm' | 'onboarding' | 'pinLost' | 'main';

/** Oldest first. */
export function useOpenEvents(): AlarmEvent[] {
  return [...useStoreState('activeAlarm').openEvents].reverse();
}

export function useAppMode(): AppMode {
  const { pin } = useServices();
  const openEvents = useOpenEvents();
  const { onboarded } = useStoreState('settings');
  // isPinMissing also depends on whether the settings have been read.
  useStoreState('storageStatus');

  if (openEvents.length > 0) {
    return openEvents.some(isTheftEvent) ? 'theftAlarm' : 'dismissibleAlarm';
  }
  if (pin.isPinMissing()) {
    return onboarded ? 'pinLost' : 'onboarding';
  }
  return 'main';
}
