import { DETECTOR_DEFINITIONS, isDetectorSupported } from '../../detectors/detectorRegistry';
import type { DetectorId, DetectorState, DetectorStatus } from '../../models/detector';
import type { StoreStates } from '../../stores/stores';

export function getDetectorStatus(
  id: DetectorId,
  state: DetectorState,
  phone: Pick<StoreStates, 'capabilities' | 'permissions' | 'stalledSensors'>,
): DetectorStatus {
  const { sensorId, permission } = DETECTOR_DEFINITIONS[id];
  if (state !== 'off') {
    return phone.stalledSensors[sensorId] ? 'unresponsive' : state;
  }
  if (!isDetectorSupported(id, phone.capabilities)) {
    return 'unsupported';
  }
  const isMicrophoneDenied =
    permission === 'microphone' && phone.permissions.microphone === 'denied';
  return isMicrophoneDenied ? 'microphone_needed' : 'off';
}
