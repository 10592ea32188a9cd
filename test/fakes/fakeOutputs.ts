import type { Camera } from '../../src/device/camera';
import type { CancelTimer } from '../../src/device/clock';
import type { AppNotification, Notifier } from '../../src/device/notifier';
import type { Speaker, Vibrator } from '../../src/device/speaker';
import { waitForDelay } from '../../src/utils/timers';
import type { FakeProcess } from './fakeProcess';

const EXPOSURE_DELAY_MS = 500;

export function createFakeSpeaker({ phone, clock, acquireResource }: FakeProcess): Speaker {
  return {
    playSound(request, onEnd) {
      if (phone.state.getState().failingSounds.includes(request.soundId)) {
        return clock.startTimer(0, () => onEnd('failed'));
      }
      const releaseSpeaker = acquireResource('playbacks', request);
      if (request.isLooping) {
        return releaseSpeaker;
      }
      const cancelTimer = clock.startTimer(
        phone.options.getSoundDurationMs(request.soundId),
        () => {
          releaseSpeaker();
          onEnd('finished');
        },
      );
      return () => {
        cancelTimer();
        releaseSpeaker();
      };
    },
  };
}

export function createFakeVibrator({ clock, outputs }: FakeProcess): Vibrator {
  let cancelTimer: CancelTimer | undefined;

  function cancelVibration(): void {
    cancelTimer?.();
    outputs.setState({ isVibrating: false });
  }

  return {
    cancelVibration,
    startVibration(durationMs) {
      cancelTimer?.();
      cancelTimer = clock.startTimer(durationMs, cancelVibration);
      outputs.setState({ isVibrating: true });
    },
  };
}

/** A photo's temporary path is its content, which the fake photo directory then stores. */
export function createFakeCamera({ phone, clock, outputs, acquireResource }: FakeProcess): Camera {
  async function capturePhoto(): Promise<string> {
    await waitForDelay(clock, EXPOSURE_DELAY_MS);
    const { photoFault, permissions } = phone.state.getState();
    if (photoFault === 'error' || permissions.camera !== 'granted') {
      throw new Error('Camera could not be opened');
    }
    return photoFault === 'hang' ? new Promise(() => {}) : phone.options.captureImage();
  }

  return {
    openPhotoSession: () => ({ capturePhoto, close: acquireResource('cameraSessions', 'photo') }),
    openTorchSession() {
      const releaseCamera = acquireResource('cameraSessions', 'torch');
      return {
        setTorch: isTorchOn => outputs.setState({ isTorchOn }),
        close() {
          outputs.setState({ isTorchOn: false });
          releaseCamera();
        },
      };
    },
  };
}

export function createFakeNotifier({ phone, outputs, callSystem }: FakeProcess): Notifier {
  function callNotificationManager(operation: () => void): Promise<void> {
    return callSystem(() => {
      if (phone.state.getState().areNotificationsFailing) {
        throw new Error('Notification manager is unavailable');
      }
      operation();
    });
  }

  function replaceNotification(id: string, replacements: AppNotification[]): void {
    phone.state.setState(({ notifications }) => ({
      notifications: [...replacements, ...notifications.filter(shown => shown.id !== id)],
    }));
  }

  return {
    showNotification: notification =>
      callNotificationManager(() => replaceNotification(notification.id, [notification])),
    cancelNotification: id => callNotificationManager(() => replaceNotification(id, [])),
    startForegroundService: request =>
      callNotificationManager(() => {
        const isAndroid = phone.state.getState().platform === 'android';
        outputs.setState({ foregroundService: isAndroid ? request : null });
      }),
    stopForegroundService: () =>
      callNotificationManager(() => outputs.setState({ foregroundService: null })),
  };
}
