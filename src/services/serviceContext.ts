import type { Device } from '../device/device';
import type { LaunchInfo } from '../device/system';
import type { MonitoredCall } from '../stores/runtimeStores';
import { createStores, updateStore, type Stores } from '../stores/stores';
import type { RetryOptions } from '../utils/retry';
import { createAlarmEngine, type AlarmEngine } from './alarm/alarmEngine';
import { containDeviceErrors, containSubscriberErrors } from './errors/containErrors';
import { createErrorLog, type ErrorLog } from './errors/errorLog';

const UNKNOWN_LAUNCH: LaunchInfo = { bootId: null, previousExitAt: null };

/** What every service shares. */
export interface ServiceContext {
  device: Device;
  launchInfo: LaunchInfo;
  stores: Stores;
  engine: AlarmEngine;
  errorLog: ErrorLog;
}

export function createServiceContext(rawDevice: Device): ServiceContext {
  const stores = createStores();
  const errorLog = createErrorLog(rawDevice, stores);
  rawDevice.systemLog.uncaughtErrors.subscribe(error => errorLog.logError('uncaught', error));
  containSubscriberErrors(stores, errorLog);
  const device = containDeviceErrors(rawDevice, errorLog);
  return {
    device,
    launchInfo: errorLog.catchError('launch info', device.system.getLaunchInfo) ?? UNKNOWN_LAUNCH,
    stores,
    engine: createAlarmEngine(device.clock, stores, errorLog),
    errorLog,
  };
}

/** Retry options that log each failure under `source`. */
export function createRetryOptions(
  { device, errorLog }: ServiceContext,
  source: string,
): RetryOptions {
  return { clock: device.clock, onError: error => errorLog.logError(source, error) };
}

/** Like createRetryOptions, and also keeps the entry of `call` in the `failingCalls` store. */
export function createMonitoredRetryOptions(
  context: ServiceContext,
  source: string,
  call: MonitoredCall,
): RetryOptions {
  return {
    ...createRetryOptions(context, source),
    onResult: isSuccessful => updateStore(context.stores.failingCalls, { [call]: !isSuccessful }),
  };
}
