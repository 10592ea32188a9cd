import type { PinResult } from '../../models/pin';
import type { PinService } from './pinService';
import type { ServiceContext } from '../serviceContext';

/** Guards Settings, History and the attempt threshold while a theft detector is on. */
export interface AccessService {
  unlockAccess(pin: string): Promise<PinResult>;
  lockAccess(): void;
}

export function createAccessService(
  { device, stores }: ServiceContext,
  pinService: PinService,
): AccessService {
  let lockCount = 0;

  function lockAccess(): void {
    lockCount += 1;
    stores.access.setState({ isUnlocked: false });
  }

  device.system.isForeground.subscribe(isForeground => {
    if (!isForeground) {
      lockAccess();
    }
  });

  return {
    lockAccess,
    unlockAccess(pin) {
      // The user can leave the screen or the app while the PIN is being verified.
      const initialLockCount = lockCount;
      return pinService.verifyPin(pin, () =>
        stores.access.setState({ isUnlocked: lockCount === initialLockCount }),
      );
    },
  };
}
