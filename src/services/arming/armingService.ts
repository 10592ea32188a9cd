import type { DetectorEnvironment } from '../../detectors/detectorDefinition';
import type { Unsubscribe } from '../../device/source';
import {
  MAX_ATTEMPT_THRESHOLD,
  MIN_ATTEMPT_THRESHOLD,
  type DetectorId,
} from '../../models/detector';
import { isTheftDetector } from '../../models/detectorTraits';
import { updateStore } from '../../stores/stores';
import { clamp } from '../../utils/clamp';
import { startInterval } from '../../utils/timers';
import type { PermissionService } from '../permissionService';
import { guardCommand } from '../pin/appLockService';
import type { PinService } from '../pin/pinService';
import type { ServiceContext } from '../serviceContext';
import { checkPreconditions } from './preconditions';

const PRECONDITION_POLL_INTERVAL_MS = 500;

/**
 * 'refused': `armingFailures` holds the reason. 'pin_required': verify the PIN, then call it again.
 * 'ignored': the detector is on, or a later call took over.
 */
export type ActivationResult = 'started' | 'refused' | 'pin_required' | 'ignored';

/** The owner's commands that turn a detector on or change what it reacts to. */
export interface ArmingService {
  activateDetector(id: DetectorId): Promise<ActivationResult>;
  /** Has no effect while the app is locked. */
  setAttemptThreshold(threshold: number): void;
  /** Has no effect while the app is locked. */
  setVehicleMode(isOn: boolean): void;
  dismissFailure(id: DetectorId): void;
  /** Dismisses a refused Activate once the preconditions hold. The reason for a turn-off stays. */
  dismissFailureWhenResolved(id: DetectorId): Unsubscribe;
}

export function createArmingService(
  context: ServiceContext,
  environment: DetectorEnvironment,
  permissions: PermissionService,
  pinService: PinService,
): ArmingService {
  const { device, launchInfo, stores, engine } = context;
  const latestActivations = new Map<DetectorId, symbol>();

  function dismissFailure(id: DetectorId): void {
    updateStore(stores.armingFailures, { [id]: undefined });
  }

  async function activateDetector(id: DetectorId): Promise<ActivationResult> {
    const activation = Symbol(id);
    const isObsolete = (): boolean =>
      latestActivations.get(id) !== activation || stores.detectors.getState()[id].state !== 'off';
    latestActivations.set(id, activation);

    const reason = await checkPreconditions(context, environment, id, 'activation');
    if (isObsolete()) {
      return 'ignored';
    }
    if (reason) {
      stores.armingFailures.setState({ [id]: { reason, wasTurnedOff: false } });
      return 'refused';
    }
    dismissFailure(id);
    if (isTheftDetector(id) && pinService.isConfirmationNeeded()) {
      return 'pin_required';
    }
    await permissions.requestPermissionOnce('notifications');
    if (isObsolete()) {
      return 'ignored';
    }
    engine.dispatch({ type: 'activate', detectorId: id, bootId: launchInfo.bootId });
    return 'started';
  }

  return {
    activateDetector,
    setAttemptThreshold: guardCommand(stores, threshold =>
      engine.dispatch({
        type: 'setThreshold',
        detectorId: 'wrong_password',
        threshold: clamp(threshold, MIN_ATTEMPT_THRESHOLD, MAX_ATTEMPT_THRESHOLD),
      }),
    ),
    setVehicleMode: guardCommand(stores, isOn =>
      stores.vehicleMode.setState({ isOn, expiresAt: null }),
    ),
    dismissFailure,
    dismissFailureWhenResolved: id =>
      startInterval(device.clock, PRECONDITION_POLL_INTERVAL_MS, async () => {
        const reason = await checkPreconditions(context, environment, id, 'activation');
        if (reason === null && !stores.armingFailures.getState()[id]?.wasTurnedOff) {
          dismissFailure(id);
        }
      }),
  };
}
