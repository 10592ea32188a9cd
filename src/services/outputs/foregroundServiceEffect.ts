import { shallow } from 'zustand/vanilla/shallow';
import { getServiceText } from '../../content/notificationText';
import type { ForegroundServiceRequest } from '../../device/notifier';
import type { Source } from '../../device/source';
import { getActiveDetectorIds, isAnyDetectorOn, type Detectors } from '../../models/detector';
import { usesMicrophone } from '../../models/detectorTraits';
import { isPermissionMissing } from '../../models/permission';
import { areRecordsRead, updateStore } from '../../stores/stores';
import { createRetryingSetter } from '../../utils/retry';
import type { Effect } from '../alarm/alarmEngine';
import { isCameraNeeded } from '../photos/cameraService';
import { createMonitoredRetryOptions, type ServiceContext } from '../serviceContext';
import { createTimeFormatter } from './timeFormatter';

/** A new `checkCount` has an unchanged request applied again. */
type ServiceUpdate = (ForegroundServiceRequest & { checkCount: number }) | null;

/**
 * Runs the foreground service while any detector is on. It is requested again at each of `checks`,
 * because the system can stop it, and allows more types once the app is visible.
 */
export function createForegroundServiceEffect(
  context: ServiceContext,
  checks: Source<void>,
): Effect {
  const { device, stores, engine } = context;
  const { notifier } = device;
  const formatTime = createTimeFormatter(device);
  let checkCount = 0;
  let isRequested = false;

  async function applyUpdate(update: ServiceUpdate): Promise<void> {
    isRequested = update !== null;
    if (update === null) {
      updateStore(stores.foregroundService, { access: null });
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
    if (isRequested && !shallow(access, stores.foregroundService.getState().access)) {
      stores.foregroundService.setState({ access });
    }
  }

  function createUpdate(detectors: Detectors): ServiceUpdate {
    const isListening = getActiveDetectorIds(detectors).some(usesMicrophone);
    return {
      ...getServiceText(stores.statuses.getState(), formatTime, stores.vehicleMode.getState().isOn),
      needsCamera: isCameraNeeded(stores),
      needsMicrophone:
        isListening && !isPermissionMissing(stores.permissions.getState().microphone),
      checkCount,
    };
  }

  const setService = createRetryingSetter(
    createMonitoredRetryOptions(context, 'foreground service', 'foregroundService'),
    applyUpdate,
  );
  checks.subscribe(() => {
    checkCount += 1;
    engine.requestRefresh();
  });

  return ({ state: { detectors } }) => {
    if (isAnyDetectorOn(detectors)) {
      setService(createUpdate(detectors));
    } else if (isRequested || areRecordsRead(stores, 'detectors')) {
      // Until the stored state is known, the service that restarted the process keeps running.
      setService(null);
    }
  };
}
