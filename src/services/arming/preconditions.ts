import type { ArmingPhase, DetectorEnvironment } from '../../detectors/detectorDefinition';
import { DETECTOR_DEFINITIONS, isDetectorSupported } from '../../detectors/detectorRegistry';
import { getTurnedOffText } from '../../content/notificationText';
import type { PreconditionFailure, DetectorId } from '../../models/detector';
import { showNotice } from '../status/notices';
import type { ServiceContext } from '../serviceContext';

const FAILURE_VIBRATION_MS = 400;

export interface Preconditions {
  checkPreconditions(id: DetectorId, phase: ArmingPhase): Promise<PreconditionFailure | null>;
  findPermissionBlocker(id: DetectorId): PreconditionFailure | null;
  /** Turns an arming or armed detector off and tells the owner why. */
  abortDetector(id: DetectorId, blocker: PreconditionFailure): void;
}

export function createPreconditions(
  { device, stores, engine }: ServiceContext,
  environment: DetectorEnvironment,
): Preconditions {
  /** A permission that could not be checked does not block: a failed check must not disarm. */
  function findPermissionBlocker(id: DetectorId): PreconditionFailure | null {
    const { permission } = DETECTOR_DEFINITIONS[id];
    const status = permission && stores.permissions.getState()[permission];
    return permission && status && status !== 'granted' ? `${permission}_missing` : null;
  }

  return {
    findPermissionBlocker,
    async checkPreconditions(id, phase) {
      if (!isDetectorSupported(id, stores.capabilities.getState())) {
        return 'unsupported';
      }
      if (phase === 'activation' && stores.settings.getState().pinHash === '') {
        return 'pin_unavailable';
      }
      try {
        const blocker =
          findPermissionBlocker(id) ??
          (await DETECTOR_DEFINITIONS[id].checkPreconditions?.(environment, phase));
        return blocker ?? null;
      } catch {
        return 'sensor_unresponsive';
      }
    },
    abortDetector(id, blocker) {
      stores.armingFailures.setState({ [id]: { blocker, wasTurnedOff: true } });
      device.vibrator.startVibration(FAILURE_VIBRATION_MS);
      showNotice(device.notifier, `turned-off-${id}`, getTurnedOffText(id, blocker));
      engine.dispatch({ type: 'deactivate', detectorId: id });
    },
  };
}
