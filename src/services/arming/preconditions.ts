import type { ArmingPhase, DetectorEnvironment } from '../../detectors/detectorDefinition';
import { DETECTOR_DEFINITIONS, isDetectorSupported } from '../../detectors/detectorRegistry';
import type { DetectorId, PreconditionFailure } from '../../models/detector';
import type { ServiceContext } from '../serviceContext';
import { findPermissionFault } from '../status/detectorStatus';

const FAILURE_VIBRATION_MS = 400;

/** Resolves with the first precondition that fails, or with null. */
export async function checkPreconditions(
  { stores }: ServiceContext,
  environment: DetectorEnvironment,
  id: DetectorId,
  phase: ArmingPhase,
): Promise<PreconditionFailure | null> {
  const definition = DETECTOR_DEFINITIONS[id];
  if (!isDetectorSupported(id, stores.capabilities.getState())) {
    return 'unsupported';
  }
  if (phase === 'activation' && stores.settings.getState().pinHash === '') {
    return 'pin_unavailable';
  }
  const permissionFault = findPermissionFault(id, stores.permissions.getState());
  if (permissionFault) {
    return permissionFault;
  }
  if (stores.unhealthySensors.getState()[definition.sensorId]) {
    return 'sensor_unresponsive';
  }
  return definition.checkPreconditions?.(environment, phase) ?? null;
}

/** Turns an arming or armed detector off and tells the owner why. */
export function abortDetector(
  { device, stores, engine }: ServiceContext,
  id: DetectorId,
  reason: PreconditionFailure,
): void {
  stores.armingFailures.setState({ [id]: { reason, wasTurnedOff: true } });
  device.vibrator.startVibration(FAILURE_VIBRATION_MS);
  engine.dispatch({ type: 'deactivate', detectorId: id });
}
