import { isOpenEvent, isTheftEvent, type AlarmEvent } from '../models/alarmEvent';
import { useServices, useStoreState } from './useServices';

/** 'alarm' needs the PIN to stop and 'ringing' does not. 'pinLost': the stored hash was damaged. */
type AppMode = 'alarm' | 'ringing' | 'onboarding' | 'pinLost' | 'main';

/** Oldest first. */
export function useOpenEvents(): AlarmEvent[] {
  return useStoreState('events').items.filter(isOpenEvent).reverse();
}

export function useAppMode(): AppMode {
  const { pin } = useServices();
  const openEvents = useOpenEvents();
  const { onboarded } = useStoreState('settings');
  // isPinMissing also depends on whether the settings have been read.
  useStoreState('storageStatus');

  if (openEvents.length > 0) {
    return openEvents.some(isTheftEvent) ? 'alarm' : 'ringing';
  }
  if (pin.isPinMissing()) {
    return onboarded ? 'pinLost' : 'onboarding';
  }
  return 'main';
}
