import { isAppLocked } from '../services/pin/appLockService';
import { useStoreState } from './useServices';

/** True while Settings, History and what a detector reacts to need the PIN. */
export function useIsAppLocked(): boolean {
  return isAppLocked({
    appLock: useStoreState('appLock'),
    detectors: useStoreState('detectors'),
    storageStatus: useStoreState('storageStatus'),
  });
}

/** True while the stored detectors cannot be read, so that any of them may be on. */
export function useIsDetectorStateUnknown(): boolean {
  return useStoreState('storageStatus').unreadRecords.includes('detectors');
}
