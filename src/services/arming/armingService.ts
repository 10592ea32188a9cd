import type { Unsubscribe } from '../../device/source';
import {
  MAX_ATTEMPT_THRESHOLD,
  MIN_ATTEMPT_THRESHOLD,
  type DetectorId,
} from '../../models/detector';
import type { PinResult } from '../../models/pin';
import { clamp } from '../../utils/clamp';
import { startInterval } from '../../utils/timers';
import type { PermissionService } from '../permissionService';
import type { PinService } from '../pin/pinService';
import type { Preconditions } from './preconditions';
import type { ServiceContext } from '../serviceContext';

const BLOCKER_POLL_INTERVAL_MS = 500;

/** The owner's commands to the detectors and to a ringing alarm. */
export interface ArmingService {
  /** If a precondition fails, the detector stays Off and `armingFailures` holds the reason. */
  activateDetector(id: DetectorId): Promise<void>;
  deactivateDetector(id: DetectorId, pin: string): Promise<PinResult>;
  setAttemptThreshold(threshold: number): void;
  stopAlarmWithPin(pin: string): Promise<PinResult>;
  /** Stops a find or Battery Full ring. Has no effect while a theft alarm rings. */
  stopAlarmWithoutPin(): void;
  dismissFailure(id: DetectorId): void;
  /** Dismisses a refused Activate once the preconditions hold. The reason for a turn-off stays. */
  dismissFailureWhenResolved(id: DetectorId): Unsubscribe;
}

export function createArmingService(
  { device, stores, engine }: ServiceContext,
  preconditions: Preconditions,
  permissions: PermissionService,
  pinService: PinService,
): ArmingService {
  const activatingIds = new Set<DetectorId>();

  function dismissFailure(id: DetectorId): void {
    stores.armingFailures.setState({ [id]: undefined });
  }

  return {
    async activateDetector(id) {
      if (activatingIds.has(id) || stores.detectors.getState()[id].state !== 'off') {
        return;
      }
      activatingIds.add(id);
      const blocker = await preconditions.checkPreconditions(id, 'activation');
      if (blocker) {
        stores.armingFailures.setState({ [id]: { blocker, wasTurnedOff: false } });
      } else {
        dismissFailure(id);
        await permissions.requestPermissionOnce('notifications');
        engine.dispatch({ type: 'activate', detectorId: id });
      }
      activatingIds.delete(id);
    },
    deactivateDetector: (id, pin) =>
      pinService.verifyPin(pin, () => {
        // The detector can fire while the PIN is being verified.
        if (stores.detectors.getState()[id].state === 'triggered') {
          engine.dispatch({ type: 'stopWithPin' });
        }
        engine.dispatch({ type: 'deactivate', detectorId: id });
      }),
    setAttemptThreshold: threshold =>
      engine.dispatch({
        type: 'setThreshold',
        detectorId: 'wrong_password',
        threshold: clamp(threshold, MIN_ATTEMPT_THRESHOLD, MAX_ATTEMPT_THRESHOLD),
      }),
    stopAlarmWithPin: pin =>
      pinService.verifyPin(pin, () => engine.dispatch({ type: 'stopWithPin' })),
    stopAlarmWithoutPin: () => engine.dispatch({ type: 'stopWithoutPin' }),
    dismissFailure,
    dismissFailureWhenResolved: id =>
      startInterval(device.clock, BLOCKER_POLL_INTERVAL_MS, async () => {
        const blocker = await preconditions.checkPreconditions(id, 'activation');
        if (blocker === null && !stores.armingFailures.getState()[id]?.wasTurnedOff) {
          dismissFailure(id);
        }
      }),
  };
}
