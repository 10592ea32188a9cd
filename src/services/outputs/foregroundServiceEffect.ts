import { getServiceText } from '../../content/notificationText';
import type { ForegroundServiceRequest } from '../../device/notifier';
import type { Source } from '../../device/source';
import { getActiveDetectorIds, type Detectors } from '../../models/detector';
import { hasActiveDetector } from '../../models/detectorTraits';
import { isPermissionMissing } from '../../models/permission';
import { updateStore } from '../../stores/stores';
import { createRetryingSetter } from '../../utils/retry';
import type { Effect } from '../alarm/alarmEngine';
import { isCameraNeeded } from '../photos/cameraService';
import type { ServiceContext } from '../serviceContext';

/** A new `checkCount` has an unchanged request applied again. */
type ServiceUpdate = (ForegroundServiceRequest & { checkCount: number }) | null;

/**
 * Runs the foreground service while any detector is on. It is requested again at each of `checks`,
 * because the system can stop it, and allows more types once the app is visible.
 */
export function createForegroundServiceEffect(
  { device, stores, engine, errorLog }: ServiceContext,
  checks: Source<void>,
): Effect {
  const { clock, notifier, system } = device;
  const stoppedState = stores.foregroundService.getInitialState();
  let checkCount = 0;
  let isRequested = false;

  async function applyUpdate(update: ServiceUpdate): Promise<void> {
    isRequested = update !== null;
    if (update === null) {
      updateStore(stores.foregroundService, stoppedState);
      await notifier.stopForegroundService();
      return;
    }
    const { title, body, needsCamera, needsMicrophone } = update;
    const access = await notifier.startForegroundService({
      title,
      body,
      needsCamera,
      needsMicrophone,
    });
    if (isRequested) {
      updateStore(stores.foregroundService, { ...access, status: 'running' });
    }
  }

  function handleError(error: unknown): void {
    errorLog.logError('foreground service', error);
    if (isRequested) {
      updateStore(stores.foregroundService, { ...stoppedState, status: 'refused' });
    }
  }

  function createUpdate(detectors: Detectors): ServiceUpdate {
    const { uses24HourClock } = system.displayPreferences.getValue();
    const usesMicrophone = hasActiveDetector(detectors, traits =>
      traits.requiredPermissions.includes('microphone'),
    );
    return {
      ...getServiceText(stores.statuses.getState(), uses24HourClock),
      needsCamera: isCameraNeeded(stores),
      needsMicrophone:
        usesMicrophone && !isPermissionMissing(stores.permissions.getState().microphone),
      checkCount,
    };
  }

  const setService = createRetryingSetter({ clock, onError: handleError }, applyUpdate);
  checks.subscribe(() => {
    checkCount += 1;
    engine.requestRefresh();
  });

  return ({ state: { detectors } }) =>
    setService(getActiveDetectorIds(detectors).length > 0 ? createUpdate(detectors) : null);
}
