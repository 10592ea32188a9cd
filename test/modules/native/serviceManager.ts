import type { Notification } from '@notifee/react-native';

export type ServiceManager = ReturnType<typeof createServiceManager>;

/** Android's side of the two foreground services, and the static state of notifee's. */
export function createServiceManager() {
  let hasNotifeeId = false;

  const manager = {
    /** 'ignored' is a start that neither fails nor takes effect. */
    startOutcome: 'started' as 'started' | 'refused' | 'ignored',
    /** Android delivers no stop command to the service of an idle app. */
    isAppIdle: false,
    isWatchdogRunning: false,
    /** Null unless notifee's service is in the foreground. */
    notification: null as Notification | null,
    /** Set by a start that is not followed by startForeground. */
    hasKilledApp: false,

    startWatchdog(): void {
      if (manager.startOutcome === 'refused') {
        throw new Error('Android refused to start the foreground service');
      }
      manager.isWatchdogRunning = manager.startOutcome === 'started';
    },
    startNotifeeService(notification: Notification): void {
      if (hasNotifeeId && !manager.notification) {
        manager.hasKilledApp = true;
      } else if (manager.notification || manager.startOutcome === 'started') {
        manager.notification = notification;
      }
      hasNotifeeId = true;
    },
    stopNotifeeService(): void {
      manager.notification = null;
      hasNotifeeId &&= manager.isAppIdle;
    },
    finishNotifeeTask(): void {
      manager.notification = null;
      hasNotifeeId = false;
    },
    demoteServices(): void {
      manager.isWatchdogRunning = false;
      manager.notification = null;
    },
  };
  return manager;
}

export function createWatchdogModule(manager: ServiceManager) {
  return {
    setRestartPolicy: jest.fn(),
    clearRestartPolicy: jest.fn(),
    startWatchdog: jest.fn(async () => manager.startWatchdog()),
    stopWatchdog() {
      manager.isWatchdogRunning = false;
    },
    areServicesRunning: jest.fn(
      async () => manager.isWatchdogRunning && manager.notification !== null,
    ),
  };
}
