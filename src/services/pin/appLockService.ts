import { isAnyTheftDetectorOn } from '../../models/detectorTraits';
import type { PinResult } from '../../models/pin';
import { updateStore, type Stores, type StoreStates } from '../../stores/stores';
import type { ServiceContext } from '../serviceContext';
import type { PinService } from './pinService';

/** Guards Settings, History and what a detector reacts to while a theft detector may be on. */
export interface AppLockService {
  unlockApp(pin: string): Promise<PinResult>;
  lockApp(): void;
}

export function isAppLocked({
  appLock,
  detectors,
  storageStatus,
}: Pick<StoreStates, 'appLock' | 'detectors' | 'storageStatus'>): boolean {
  const isStateUnknown = storageStatus.unreadRecords.includes('detectors');
  return (isStateUnknown || isAnyTheftDetectorOn(detectors)) && !appLock.isUnlocked;
}

/** Returns a version of `command` that does nothing, and returns undefined, while locked. */
export function guardCommand<Arguments extends unknown[], Result>(
  stores: Stores,
  command: (...args: Arguments) => Result,
): (...args: Arguments) => Result | undefined {
  return (...args) => {
    const isLocked = isAppLocked({
      appLock: stores.appLock.getState(),
      detectors: stores.detectors.getState(),
      storageStatus: stores.storageStatus.getState(),
    });
    return isLocked ? undefined : command(...args);
  };
}

export function createAppLockService(
  { device, stores }: ServiceContext,
  pinService: PinService,
): AppLockService {
  let lockCount = 0;

  function lockApp(): void {
    lockCount += 1;
    updateStore(stores.appLock, { isUnlocked: false });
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
