import type { ForegroundServiceRequest } from '../device/notifier';
import type { ObservableValue } from '../device/system';
import { waitForDelay } from '../utils/timers';
import { clock } from './clock';
import { startService, stopService, type ServiceType } from './notifeeClient';
import { permissions } from './permissions';

// notifee's stop resolves before the service is destroyed, and its teardown would end a new one.
const RESTART_DELAY_MS = 1000;
const BASE_TYPES: readonly ServiceType[] = ['specialUse'];

/** Calls must not overlap. */
export interface ForegroundService {
  /** Starts or updates the service, or stops it when `request` is null. */
  setRequest(request: ForegroundServiceRequest | null): Promise<void>;
  /** Applies the current request again, with the permissions and visibility of this moment. */
  applyRequest(): Promise<void>;
}

async function getGrantedTypes(request: ForegroundServiceRequest): Promise<ServiceType[]> {
  const types = [...BASE_TYPES];
  if (request.needsCamera && (await permissions.checkPermission('camera')) === 'granted') {
    types.push('camera');
  }
  if (request.needsMicrophone && (await permissions.checkPermission('microphone')) === 'granted') {
    types.push('microphone');
  }
  return types;
}

export function createForegroundService(isForeground: ObservableValue<boolean>): ForegroundService {
  let currentRequest: ForegroundServiceRequest | null = null;
  let runningTypes: readonly ServiceType[] | null = null;
  let restartDelay = Promise.resolve();

  async function applyRequest(): Promise<void> {
    if (currentRequest) {
      await restartDelay;
      const grantedTypes = await getGrantedTypes(currentRequest);
      const claimedTypes = runningTypes ?? BASE_TYPES;
      // Any change claims every type again, and on Android 14+ claiming camera or microphone from
      // the background crashes the app. Dropping a type alone would race the returning lock screen.
      const needsNewType = grantedTypes.some(type => !claimedTypes.includes(type));
      const types = needsNewType && isForeground.getValue() ? grantedTypes : claimedTypes;
      await startService(currentRequest, types);
      runningTypes = types;
    } else if (runningTypes) {
      await stopService();
      runningTypes = null;
      restartDelay = waitForDelay(clock, RESTART_DELAY_MS);
    }
  }

  return {
    setRequest(request) {
      currentRequest = request;
      return applyRequest();
    },
    applyRequest,
  };
}
