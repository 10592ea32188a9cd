import type { CancelTimer } from '../../device/clock';
import { isAnyDetectorOn } from '../../models/detector';
import { updateStore } from '../../stores/stores';
import type { Effect } from '../alarm/alarmEngine';
import type { ServiceContext } from '../serviceContext';
import type { AppLockService } from './appLockService';

const WAIVER_MS = 10_000;

export function isPinWaived(context: ServiceContext): boolean {
  return context.stores.turnOff.getState().isPinWaived && isVisibleAndUnlocked(context);
}

/**
 * Lets "Turn off" skip the PIN for WAIVER_MS after a PIN has stopped an alarm. Activating a
 * detector or a new trigger ends the waiver and locks the app, since the owner may have left.
 */
export function createPinWaiverEffect(context: ServiceContext, appLock: AppLockService): Effect {
  const { clock, system } = context.device;
  let cancelTimer: CancelTimer | null = null;

  function setPinWaived(isWaived: boolean): void {
    cancelTimer?.();
    cancelTimer = isWaived ? clock.startTimer(WAIVER_MS, () => setPinWaived(false)) : null;
    updateStore(context.stores.turnOff, { isPinWaived: isWaived });
  }

  system.isForeground.subscribe(() => setPinWaived(false));

  return ({ input, previousState, state }) => {
    if (input.type === 'activate' || input.type === 'trigger') {
      setPinWaived(false);
      appLock.lockApp();
    } else if (!isAnyDetectorOn(state.detectors)) {
      setPinWaived(false);
    } else if (input.type === 'stopWithPin' && previousState.activeAlarm.openEvents.length > 0) {
      setPinWaived(isVisibleAndUnlocked(context));
    }
  };
}

function isVisibleAndUnlocked({ device: { system }, errorLog }: ServiceContext): boolean {
  const isScreenLocked = errorLog.catchError('screen lock', system.isScreenLocked) ?? true;
  return system.isForeground.getValue() && !isScreenLocked;
}
