import { DETECTOR_IDS, type DetectorId, type DetectorState } from './detector';
import type { Fault, FaultKind } from './fault';

/** What every tile, screen and notification says about a detector. */
export interface DetectorStatus {
  /** 'unsupported' and 'microphone_needed' are Off states in which it cannot be activated. */
  state: DetectorState | 'unsupported' | 'microphone_needed';
  /** Set only while arming or armed. An armed detector without a fault is watching. */
  fault: Fault | null;
}

export type DetectorStatuses = Record<DetectorId, DetectorStatus>;

export function getFaultKinds(statuses: DetectorStatuses): FaultKind[] {
  return [...new Set(DETECTOR_IDS.flatMap(id => statuses[id].fault?.kind ?? []))];
}

export function getDetectorIdsWithFault(statuses: DetectorStatuses, kind: FaultKind): DetectorId[] {
  return DETECTOR_IDS.filter(id => statuses[id].fault?.kind === kind);
}
