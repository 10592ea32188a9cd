import type { DetectorId } from '../models/detector';
import type { DetectorStatus } from '../models/detectorStatus';
import { useStoreState } from './useServices';

export function useDetectorStatus(id: DetectorId): DetectorStatus {
  return useStoreState('statuses')[id];
}
