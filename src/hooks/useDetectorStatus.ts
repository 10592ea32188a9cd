import type { DetectorId, DetectorStatus } from '../models/detector';
import { getDetectorStatus } from '../services/status/detectorStatus';
import { useStoreState } from './useServices';

export function useDetectorStatus(id: DetectorId): DetectorStatus {
  return getDetectorStatus(id, useStoreState('detectors')[id].state, {
    capabilities: useStoreState('capabilities'),
    permissions: useStoreState('permissions'),
    stalledSensors: useStoreState('stalledSensors'),
  });
}
