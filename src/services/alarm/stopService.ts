import { isAnyDetectorOn, type DetectorId } from '../../models/detector';
import type { PinResult } from '../../models/pin';
import { updateStore } from '../../stores/stores';
import type { PinService } from '../pin/pinService';
import { isPinWaived } from '../pin/pinWaiverEffect';
import type { ServiceContext } from '../serviceContext';

/** The owner's commands that stop an alarm or turn detectors off. */
export interface StopService {
  stopAlarmWithPin(pin: string): Promise<PinResult>;
  /** Stops a find or Battery Full alarm. Has no effect while a theft event is open. */
  stopAlarmWithoutPin(): void;
  turnOffWithPin(ids: readonly DetectorId[], pin: string): Promise<PinResult>;
  /** Returns false, and has no effect, unless the `turnOff` store's `isPinWaived` is true. */
  turnOffWithoutPin(ids: readonly DetectorId[]): boolean;
  /** Resets the `turnOff` store's `isRequested`. */
  clearTurnOffRequest(): void;
}

export function createStopService(context: ServiceContext, pinService: PinService): StopService {
  const { device, stores, engine } = context;

  function turnOffDetectors(ids: readonly DetectorId[]): void {
    ids.forEach(detectorId => engine.dispatch({ type: 'deactivate', detectorId }));
  }

  device.notifier.serviceNotificationPresses.subscribe(() => {
    const hasDetectorOn = isAnyDetectorOn(stores.detectors.getState());
    const isAlarmOpen = stores.activeAlarm.getState().openEvents.length > 0;
    updateStore(stores.turnOff, { isRequested: hasDetectorOn && !isAlarmOpen });
  });

  return {
    stopAlarmWithPin: pin => pinService.verifyPin(pin),
    stopAlarmWithoutPin: () => engine.dispatch({ type: 'stopWithoutPin' }),
    turnOffWithPin: (ids, pin) => pinService.verifyPin(pin, () => turnOffDetectors(ids)),
    turnOffWithoutPin(ids) {
      const isAllowed = isPinWaived(context);
      if (isAllowed) {
        turnOffDetectors(ids);
      }
      return isAllowed;
    },
    clearTurnOffRequest: () => updateStore(stores.turnOff, { isRequested: false }),
  };
}
