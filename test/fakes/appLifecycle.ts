import type { StoreApi } from 'zustand/vanilla';
import type { CancelTimer, Clock } from '../../src/device/clock';
import type { RestartPolicy } from '../../src/device/system';
import type { FakeProcess, LaunchKind } from './fakeProcess';
import type { NotificationCenter } from './notificationCenter';
import type { PhoneState } from './phoneState';

export const RESTART_DELAY_MS = 1000;
export const RESTART_NOTICE_ID = 'restart-notice';

/** How the system starts and ends the app's process. */
export interface AppLifecycle {
  /** Sets the code that each new process runs. */
  installApp(startApp: (process: FakeProcess) => void): void;
  /** The running process, if there is one. */
  getProcess(): FakeProcess | null;
  /** Replaces any running process, and leaves the screen and `isForeground` as they are. */
  launchProcess(): void;
  /** A kill by the system. With a restart policy, a process starts after RESTART_DELAY_MS. */
  killApp(): void;
  /** The restart policy treats a crash like a kill. */
  crashApp(): void;
  /** Android's Force stop, or a swipe in iOS's app switcher. */
  forceStopApp(): void;
  updateApp(): void;
  /** Leaves the phone locked. With a restart policy, a process starts at the first unlock. */
  rebootPhone(): void;
}

export function createAppLifecycle(
  state: StoreApi<PhoneState>,
  clock: Clock,
  notificationCenter: NotificationCenter,
  createProcess: (launchKind: LaunchKind) => FakeProcess,
): AppLifecycle {
  let startApp: ((process: FakeProcess) => void) | undefined;
  let latestProcess: FakeProcess | undefined;
  let cancelRestart: CancelTimer | undefined;
  let crashTimesMs: number[] = [];

  state.subscribe((phone, previous) => {
    const newAttempts = phone.queuedUnlockAttempts.slice(previous.queuedUnlockAttempts.length);
    if (previous.isBeforeFirstUnlock && !phone.isBeforeFirstUnlock) {
      launchInBackground('exempt');
    } else if (newAttempts.some(attempt => !attempt.isSuccessful)) {
      launchInBackground('background');
    }
  });

  function getProcess(): FakeProcess | null {
    return latestProcess?.isAlive() ? latestProcess : null;
  }

  function launchProcess(launchKind: LaunchKind): void {
    cancelRestart?.();
    latestProcess?.kill();
    latestProcess = createProcess(launchKind);
    state.setState({ isForceStopped: false });
    startApp?.(latestProcess);
  }

  function showRestartNotice({ notice }: RestartPolicy): void {
    notificationCenter.showNotification({ ...notice, id: RESTART_NOTICE_ID, kind: 'warning' });
  }

  function launchInBackground(launchKind: LaunchKind): void {
    const { restartPolicy, isForceStopped, isBeforeFirstUnlock, permissions } = state.getState();
    if (restartPolicy === null || isForceStopped || isBeforeFirstUnlock || getProcess()) {
      return;
    }
    if (permissions.background === 'granted') {
      launchProcess(launchKind);
    } else {
      showRestartNotice(restartPolicy);
    }
  }

  function endProcess(changes: Partial<PhoneState> = {}): void {
    cancelRestart?.();
    latestProcess?.kill();
    state.setState({ isForeground: false, isAppUnderLockScreen: false, ...changes });
  }

  function killApp(): void {
    const outputs = getProcess()?.outputs.getState();
    if (!outputs) {
      return;
    }
    endProcess();
    const { restartPolicy } = state.getState();
    if (restartPolicy === null) {
      return;
    }
    const nowMs = clock.getMonotonicMs();
    crashTimesMs = [
      ...crashTimesMs.filter(timeMs => nowMs - timeMs < restartPolicy.windowMs),
      nowMs,
    ];
    if (crashTimesMs.length >= restartPolicy.maxCrashCount) {
      showRestartNotice(restartPolicy);
    } else {
      // Android exempts the restart of a sticky service only if it was a foreground service.
      const launchKind = outputs.foregroundService ? 'exempt' : 'background';
      cancelRestart = clock.startTimer(RESTART_DELAY_MS, () => launchInBackground(launchKind));
    }
  }

  /** Android removes the notifications of a package that it stops. */
  function stopPackage(): void {
    endProcess(state.getState().platform === 'android' ? { notifications: [] } : {});
  }

  return {
    getProcess,
    killApp,
    crashApp: killApp,
    installApp(callback) {
      startApp = callback;
    },
    launchProcess: () => launchProcess('user'),
    forceStopApp() {
      stopPackage();
      state.setState({ isForceStopped: true });
    },
    updateApp() {
      stopPackage();
      launchInBackground('exempt');
    },
    rebootPhone() {
      crashTimesMs = [];
      endProcess({
        bootCount: state.getState().bootCount + 1,
        previousExitAt: null,
        notifications: [],
        isBeforeFirstUnlock: true,
        isLocked: true,
        isScreenOn: false,
      });
    },
  };
}
