import { getAlarmText, getServiceText } from '../../content/notificationText';
import type { ForegroundServiceRequest, NotificationText } from '../../device/notifier';
import { DETECTOR_IDS, type Detectors } from '../../models/detector';
import type { Effect } from '../alarm/alarmEngine';
import type { ServiceContext } from '../serviceContext';
import { createRetryingSetter } from '../../utils/retryingSetter';

/** Keeps the process awake while any detector is on, and shows each open event outside the app. */
export function createBackgroundEffect({ device, stores }: ServiceContext): Effect {
  const { clock, notifier, system } = device;
  const setWakeLock = createRetryingSetter(clock, system.setWakeLock);
  const setShowOverLockScreen = createRetryingSetter(clock, system.setShowOverLockScreen);
  const setService = createRetryingSetter(clock, (request: ForegroundServiceRequest | null) =>
    request ? notifier.startForegroundService(request) : notifier.stopForegroundService(),
  );
  // The first value of each output also cancels a notification left by a killed process.
  const alarmOutputs = DETECTOR_IDS.map(detectorId => {
    const id = `alarm-${detectorId}`;
    const setText = createRetryingSetter(clock, (text: NotificationText | null) =>
      text
        ? notifier.showNotification({ id, kind: 'alarm', ...text })
        : notifier.cancelNotification(id),
    );
    return { detectorId, setText };
  });

  function createServiceRequest(detectors: Detectors): ForegroundServiceRequest {
    const { camera, microphone } = stores.permissions.getState();
    const usesCamera = stores.settings.getState().flash || detectors.wrong_password.state !== 'off';
    return {
      ...getServiceText(detectors),
      needsCamera: usesCamera && camera === 'granted',
      needsMicrophone: detectors.clap_find.state !== 'off' && microphone === 'granted',
    };
  }

  return ({ state: { detectors }, openEvents }) => {
    const isAnyDetectorOn = DETECTOR_IDS.some(id => detectors[id].state !== 'off');
    setShowOverLockScreen(openEvents.length > 0);
    for (const { detectorId, setText } of alarmOutputs) {
      const event = openEvents.find(candidate => candidate.detectorId === detectorId);
      setText(event ? getAlarmText(event, detectors[detectorId]) : null);
    }
    setService(isAnyDetectorOn ? createServiceRequest(detectors) : null);
    setWakeLock(isAnyDetectorOn);
  };
}
