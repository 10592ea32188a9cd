import { shallow } from 'zustand/vanilla/shallow';
import type {
  BackgroundAccess,
  ForegroundServiceRequest,
  NotificationText,
} from '../device/notifier';
import type { ObservableValue } from '../device/system';
import { createTaskQueue } from '../utils/promises';
import { waitForDelay } from '../utils/timers';
import type { BackgroundService } from './backgroundService';
import { clock } from './clock';
import { applyNativeTimeout } from './nativeTimeout';
import { startNotifeeService, stopNotifeeService, type ServiceType } from './notifeeClient';
import { permissions } from './permissions';
import type { Spec as Watchdog } from './specs/NativeWatchdog';

// notifee's stop resolves before the service is destroyed, and its teardown would end a new one.
const TEARDOWN_MS = 1000;
// notifee's start resolves before the service runs, and also if Android ignores the start.
const START_POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 2000;
const BASE_TYPES: readonly ServiceType[] = ['specialUse'];

interface ServiceState extends NotificationText {
  types: readonly ServiceType[];
}

async function isGranted(id: 'camera' | 'microphone'): Promise<boolean> {
  return (await applyNativeTimeout(permissions.checkPermission(id))) === 'granted';
}

async function getGrantedTypes(request: ForegroundServiceRequest): Promise<ServiceType[]> {
  const types = [...BASE_TYPES];
  if (request.needsCamera && (await isGranted('camera'))) {
    types.push('camera');
  }
  if (request.needsMicrophone && (await isGranted('microphone'))) {
    types.push('microphone');
  }
  return types;
}

/** Runs notifee's foreground service, and beside it the watchdog that restarts a killed app. */
export function createForegroundService(
  watchdog: Watchdog,
  isForeground: ObservableValue<boolean>,
): BackgroundService {
  const enqueueTask = createTaskQueue();
  let appliedState: ServiceState | null = null;
  let isNotifeeStarted = false;
  let teardownEndMs = -Infinity;

  function areServicesRunning(): Promise<boolean> {
    return applyNativeTimeout(watchdog.areServicesRunning());
  }

  // Any change claims every type again, and on Android 14+ claiming camera or microphone from the
  // background crashes the app. Dropping a type alone would race the returning lock screen.
  async function selectTypes(request: ForegroundServiceRequest): Promise<readonly ServiceType[]> {
    const claimedTypes = appliedState?.types ?? BASE_TYPES;
    const grantedTypes = isForeground.getValue() ? await getGrantedTypes(request) : [];
    const needsNewType = grantedTypes.some(type => !claimedTypes.includes(type));
    return needsNewType && isForeground.getValue() ? grantedTypes : claimedTypes;
  }

  async function applyRequest(request: ForegroundServiceRequest): Promise<BackgroundAccess> {
    const types = await selectTypes(request);
    const state = { title: request.title, body: request.body, types };
    if (!shallow(state, appliedState)) {
      isNotifeeStarted = true;
      await startNotifeeService(state, types);
      appliedState = state;
    }
    return { hasCamera: types.includes('camera'), hasMicrophone: types.includes('microphone') };
  }

  async function resetNotifee(): Promise<void> {
    appliedState = null;
    if (isNotifeeStarted) {
      await stopNotifeeService();
      isNotifeeStarted = false;
      teardownEndMs = clock.getMonotonicMs() + TEARDOWN_MS;
    }
  }

  async function waitForTeardown(): Promise<void> {
    const remainingMs = teardownEndMs - clock.getMonotonicMs();
    if (remainingMs > 0) {
      await applyNativeTimeout(waitForDelay(clock, remainingMs));
    }
  }

  async function waitForServices(): Promise<void> {
    for (let elapsedMs = 0; !(await areServicesRunning()); elapsedMs += START_POLL_INTERVAL_MS) {
      if (elapsedMs >= START_TIMEOUT_MS) {
        throw new Error(`Foreground service is not running: timeoutMs=${START_TIMEOUT_MS}`);
      }
      await applyNativeTimeout(waitForDelay(clock, START_POLL_INTERVAL_MS));
    }
  }

  async function startService(request: ForegroundServiceRequest): Promise<BackgroundAccess> {
    if (appliedState && (await areServicesRunning())) {
      return applyRequest(request);
    }
    // notifee keeps the notification id of a service that Android has demoted or stopped. It would
    // treat the next start as an update and skip startForeground, for which Android kills the app.
    await resetNotifee();
    await waitForTeardown();
    await applyNativeTimeout(watchdog.startWatchdog());
    const access = await applyRequest(request);
    await waitForServices();
    return access;
  }

  function stopService(): Promise<void> {
    watchdog.stopWatchdog();
    return resetNotifee();
  }

  return {
    startService: request => enqueueTask(() => startService(request)),
    stopService: () => enqueueTask(stopService),
  };
}
