import type { Notifier } from '../device/notifier';
import type { ObservableValue } from '../device/system';
import { createTaskQueue } from '../utils/promises';
import type { AudioSession } from './audioSession';
import type { BackgroundService } from './backgroundService';
import { createForegroundService } from './foregroundService';
import {
  cancelNotification,
  scheduleNotification,
  serviceNotificationPresses,
  showNotification,
} from './notifeeClient';
import { createSilentAudio } from './silentAudio';
import NativeSilentAudio from './specs/NativeSilentAudio';
import NativeWatchdog from './specs/NativeWatchdog';

function createBackgroundService(
  audioSession: AudioSession,
  isForeground: ObservableValue<boolean>,
): BackgroundService {
  if (NativeWatchdog) {
    return createForegroundService(NativeWatchdog, isForeground);
  }
  if (NativeSilentAudio) {
    return createSilentAudio(NativeSilentAudio, audioSession);
  }
  throw new Error('Neither LapwingWatchdog nor LapwingSilentAudio is registered');
}

export function createNotifier(
  audioSession: AudioSession,
  isForeground: ObservableValue<boolean>,
): Notifier {
  // Showing takes several native calls, so without the queue a cancel could overtake it. The
  // service has its own queue, so that a slow start does not delay an alarm's notification.
  const enqueueTask = createTaskQueue();
  const backgroundService = createBackgroundService(audioSession, isForeground);

  return {
    showNotification: notification => enqueueTask(() => showNotification(notification)),
    scheduleNotification: (notification, delayMs) =>
      enqueueTask(() => scheduleNotification(notification, delayMs)),
    cancelNotification: id => enqueueTask(() => cancelNotification(id)),
    startForegroundService: backgroundService.startService,
    stopForegroundService: backgroundService.stopService,
    serviceNotificationPresses,
  };
}
