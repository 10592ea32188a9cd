import type {
  AppNotification,
  BackgroundAccess,
  ForegroundServiceRequest,
  Notifier,
} from '../../src/device/notifier';
import { callAsync, type AsyncCallName } from './callFaults';
import type { FakeProcess } from './fakeProcess';
import { isServiceRestricted } from './platformRules';

export function createFakeNotifier(process: FakeProcess): Notifier {
  const { phone, outputs } = process;
  const { notificationCenter } = phone;
  const isAndroid = (): boolean => phone.state.getState().platform === 'android';

  function callNotifier<Result>(name: AsyncCallName, operation: () => Result): Promise<Result> {
    return callAsync(process, name, () => {
      if (phone.state.getState().areNotificationsFailing) {
        throw new Error('Notification manager is unavailable');
      }
      return operation();
    });
  }

  function showNotification(notification: AppNotification): void {
    const { permissions, notifications } = phone.state.getState();
    const isNewAlarm =
      notification.kind === 'alarm' && notifications.every(({ id }) => id !== notification.id);
    const hasPermissions =
      permissions.notifications === 'granted' && permissions.fullScreen === 'granted';
    notificationCenter.showNotification(notification);
    if (isAndroid() && isNewAlarm && hasPermissions) {
      process.clock.startTimer(0, phone.openAppOverLockScreen);
    }
  }

  function startAndroidService(request: ForegroundServiceRequest): BackgroundAccess {
    const state = phone.state.getState();
    const { isForeground, permissions } = state;
    const service = outputs.getState().foregroundService;
    const isExempt = process.hasLaunchExemption() || permissions.batteryExemption === 'granted';
    if (isServiceRestricted(state) || !(service || isForeground || isExempt)) {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    // A running service keeps the types that it claimed in the foreground.
    const canClaimCamera = isForeground || service?.hasCamera === true;
    const canClaimMicrophone = isForeground || service?.hasMicrophone === true;
    const access = {
      hasCamera: request.needsCamera && canClaimCamera && permissions.camera === 'granted',
      hasMicrophone:
        request.needsMicrophone && canClaimMicrophone && permissions.microphone === 'granted',
    };
    outputs.setState({ foregroundService: { ...request, ...access } });
    return access;
  }

  function startSilentAudio({ needsMicrophone }: ForegroundServiceRequest): BackgroundAccess {
    const { isInCall, isServiceRefused } = phone.state.getState();
    if (isInCall || isServiceRefused) {
      throw new Error('AVAudioSessionErrorCodeInsufficientPriority');
    }
    outputs.setState({ isSilentAudioPlaying: true });
    return { hasCamera: false, hasMicrophone: needsMicrophone };
  }

  return {
    showNotification: notification =>
      callNotifier('notifier.showNotification', () => showNotification(notification)),
    scheduleNotification: (notification, delayMs) =>
      callNotifier('notifier.scheduleNotification', () => {
        if (isAndroid()) {
          throw new Error('scheduleNotification is not supported on Android');
        }
        notificationCenter.scheduleNotification(notification, delayMs);
      }),
    cancelNotification: id =>
      callNotifier('notifier.cancelNotification', () => notificationCenter.cancelNotification(id)),
    startForegroundService: request =>
      callNotifier('notifier.startForegroundService', () =>
        isAndroid() ? startAndroidService(request) : startSilentAudio(request),
      ),
    stopForegroundService: () =>
      callNotifier('notifier.stopForegroundService', () =>
        outputs.setState({ foregroundService: null, isSilentAudioPlaying: false }),
      ),
    serviceNotificationPresses: {
      subscribe: listener =>
        process.observePhone(
          state => state.serviceNotificationPressCount,
          () => listener(),
        ),
    },
  };
}
