import type { StoreApi } from 'zustand/vanilla';
import type { CancelTimer, Clock } from '../../src/device/clock';
import type { AppLifecycle } from './appLifecycle';
import type { NotificationCenter } from './notificationCenter';
import type { PhoneState } from './phoneState';

const LOCK_SCREEN_TIMEOUT_MS = 10_000;

/** The lock screen, the launcher and the notification shade. */
export interface ScreenControls {
  /** Presses the side button, which turns the screen off. */
  lockScreen(): void;
  /** Enters the correct code. The app returns to the foreground if it was there before. */
  unlockScreen(): void;
  /** Turns the screen on. Android reports the attempt to an admin, if there is a screen lock. */
  attemptUnlock(isSuccessful: boolean): void;
  /** Unlocks the phone and starts a process first, where needed. */
  openApp(): void;
  leaveApp(): void;
  /** Android's full-screen intent. On an unlocked phone it has no effect. */
  openAppOverLockScreen(): void;
  pressNotification(id: string): void;
  /** Has no effect unless Android's foreground service is running. */
  pressServiceNotification(): void;
}

export function createScreenControls(
  state: StoreApi<PhoneState>,
  clock: Clock,
  notificationCenter: NotificationCenter,
  { getProcess, launchProcess }: AppLifecycle,
): ScreenControls {
  let cancelScreenTimeout: CancelTimer | undefined;

  function lockScreen(): void {
    cancelScreenTimeout?.();
    state.setState(({ isForeground, isAppUnderLockScreen }) => ({
      isLocked: true,
      isScreenOn: false,
      isForeground: false,
      isAppUnderLockScreen: isForeground || isAppUnderLockScreen,
    }));
  }

  /** The screen stays on while the app is shown over the lock screen. */
  function restartScreenTimeout(): void {
    cancelScreenTimeout?.();
    cancelScreenTimeout = clock.startTimer(LOCK_SCREEN_TIMEOUT_MS, () =>
      state.getState().isForeground ? restartScreenTimeout() : lockScreen(),
    );
  }

  function wakeLockScreen(): void {
    const isShown = getProcess()?.outputs.getState().isShownOverLockScreen === true;
    restartScreenTimeout();
    state.setState({
      isScreenOn: true,
      isForeground: isShown && state.getState().isAppUnderLockScreen,
    });
  }

  function dismissLockScreen(): void {
    cancelScreenTimeout?.();
    state.setState(({ isAppUnderLockScreen }) => ({
      isLocked: false,
      isScreenOn: true,
      isBeforeFirstUnlock: false,
      isForeground: isAppUnderLockScreen && getProcess() !== null,
      isAppUnderLockScreen: false,
    }));
  }

  function attemptUnlock(isSuccessful: boolean): void {
    const { platform, permissions, isLocked, isBeforeFirstUnlock } = state.getState();
    if (isLocked && isSuccessful) {
      dismissLockScreen();
    } else if (isLocked) {
      wakeLockScreen();
    }
    const hasPermissions = permissions.admin === 'granted' && permissions.screenLock === 'granted';
    if (platform === 'android' && hasPermissions && !isBeforeFirstUnlock) {
      const attempt = { isSuccessful, epochMs: clock.getEpochMs() };
      state.setState({ queuedUnlockAttempts: [...state.getState().queuedUnlockAttempts, attempt] });
    }
  }

  function openApp(): void {
    if (state.getState().isLocked) {
      attemptUnlock(true);
    }
    state.setState({ isForeground: true });
    if (!getProcess()) {
      launchProcess();
    }
  }

  function openAppOverLockScreen(): void {
    if (state.getState().isLocked) {
      state.setState({ isAppUnderLockScreen: true });
      wakeLockScreen();
    }
  }

  function openAppFromNotification(): void {
    if (state.getState().isLocked && getProcess()?.outputs.getState().isShownOverLockScreen) {
      openAppOverLockScreen();
    } else {
      openApp();
    }
  }

  return {
    lockScreen,
    attemptUnlock,
    openApp,
    openAppOverLockScreen,
    unlockScreen: () => attemptUnlock(true),
    leaveApp: () => state.setState({ isForeground: false, isAppUnderLockScreen: false }),
    pressNotification(id) {
      const notification = state.getState().notifications.find(shown => shown.id === id);
      if (!notification) {
        throw new Error(`No notification with id=${id} is shown`);
      }
      if (notification.kind !== 'alarm') {
        notificationCenter.cancelNotification(id);
      }
      openAppFromNotification();
    },
    pressServiceNotification() {
      if (getProcess()?.outputs.getState().foregroundService) {
        openAppFromNotification();
        state.setState({
          serviceNotificationPressCount: state.getState().serviceNotificationPressCount + 1,
        });
      }
    },
  };
}
