import type { BackgroundAccess, ForegroundServiceRequest } from '../device/notifier';

/** A platform's means of keeping the app running. Calls take effect in call order. */
export interface BackgroundService {
  startService(request: ForegroundServiceRequest): Promise<BackgroundAccess>;
  stopService(): Promise<void>;
}
