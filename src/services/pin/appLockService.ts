import type { PinResult } from '../../models/pin';
import type { PinService } from './pinService';
import type { ServiceContext } from '../serviceContext';

/** Guards Settings, History and the attempt threshold while a theft detector is on. */
export interface AppLockService {
  unlockApp(pin: string): Promise<PinResult>;
  lockApp(): void;
}

export function createAppLockService(
  { device, stores }: ServiceContext,
  pinService: PinService,
): AppLockService {
  let lockCount = 0;

  function lockApp(): void {
    lockCount += 1;
    stores.appLock.setState({ isUnlocked: false });
  }

  device.system.isForeground.subscribe(isForeground => {
    if (!isForeground) {
      lockApp();
    }
  });

  return {
    lockApp,
    unlockApp(pin) {
      // The user can leave the screen or the app while the PIN is being verified.
      const initialLockCount = lockCount;
      return pinService.verifyPin(pin, () =>
        stores.appLock.setState({ isUnlocked: lockCount === initialLockCount }),
      );
    },
  };
}
