import { isAnyTheftDetectorOn } from '../models/detectorTraits';
import { useStoreState } from './useServices';

/** True while Settings, History and the attempt threshold need the PIN. */
export function useIsAccessLocked(): boolean {
  const { isUnlocked } = useStoreState('appLock');
  return isAnyTheftDetectorOn(useStoreState('detectors')) && !isUnlocked;
}
