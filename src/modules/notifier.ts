import type { Notifier } from '../device/notifier';
import type { ObservableValue } from '../device/system';
import { createTaskQueue, type EnqueueTask } from '../utils/promises';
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
    return createSilentAudio(NativeSilentAudio, audioSession, isForeground);
  }
  throw new Error('Neither LapwingWatchdog nor LapwingSilentAudio is registered');
}

export function createNotifier(
  audioSession: AudioSession,
  isForeground: ObservableValue<boolean>,
): Notifier {
  const queuesById = new Map<string, EnqueueTask>();
  const backgroundService = createBackgroundService(audioSession, isForeground);

  // Showing takes several native calls, so without a queue a cancel could overtake it. Each id has
  // its own, so that a call that hangs does not delay an alarm's notification.
  function enqueueTask(id: string, task: () => Promise<void>): Promise<void> {
    const enqueueForId = queuesById.get(id) ?? createTaskQueue();
    queuesById.set(id, enqueueForId);
    return enqueueForId(task);
  }

  return {
    showNotification: notification =>
      enqueueTask(notification.id, () => showNotification(notification)),
    scheduleNotification: (notification, delayMs) =>
      enqueueTask(notification.id, () => scheduleNotification(notification, delayMs)),
    cancelNotification: id => enqueueTask(id, () => cancelNotification(id)),
    startForegroundService: backgroundService.startService,
    stopForegroundService: backgroundService.stopService,
    serviceNotificationPresses,
  };
}
