import { Platform } from 'react-native';
import type { ForegroundServiceRequest, Notifier } from '../device/notifier';
import type { ObservableValue } from '../device/system';
import { createForegroundService } from './foregroundService';
import { cancelNotification, showNotification } from './notifeeClient';
import { createTaskQueue } from '../utils/promises';

export function createNotifier(isForeground: ObservableValue<boolean>): Notifier {
  // Showing takes several native calls, so without the queue a cancel could overtake it.
  const enqueueTask = createTaskQueue();
  const foregroundService = createForegroundService(isForeground);

  async function setServiceRequest(request: ForegroundServiceRequest | null): Promise<void> {
    if (Platform.OS === 'android') {
      await enqueueTask(() => foregroundService.setRequest(request));
    }
  }

  // Completes what Android disallows in the background: starting the service or changing its types.
  isForeground.subscribe(isVisible => {
    if (isVisible) {
      enqueueTask(foregroundService.applyRequest);
    }
  });

  return {
    showNotification: notification => enqueueTask(() => showNotification(notification)),
    cancelNotification: id => enqueueTask(() => cancelNotification(id)),
    startForegroundService: setServiceRequest,
    stopForegroundService: () => setServiceRequest(null),
  };
}
