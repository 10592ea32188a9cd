import { isWakeLockNeeded } from '../../models/detectorTraits';
import { createRetryingSetter } from '../../utils/retry';
import type { Effect } from '../alarm/alarmEngine';
import {
  createMonitoredRetryOptions,
  createRetryOptions,
  type ServiceContext,
} from '../serviceContext';

/** Holds the wake lock while a sensor or a timer must run with the screen off. */
export function createWakeLockEffect(context: ServiceContext): Effect {
  const { device, stores } = context;
  const setWakeLock = createRetryingSetter(
    createMonitoredRetryOptions(context, 'wake lock', 'wakeLock'),
    device.system.setWakeLock,
  );
  return ({ state }) =>
    setWakeLock(
      isWakeLockNeeded(state.detectors) || stores.faultNotice.getState().phase === 'pending',
    );
}

/** Shows the app over the lock screen while an event is open. */
export function createLockScreenEffect(context: ServiceContext): Effect {
  const setShowOverLockScreen = createRetryingSetter(
    createRetryOptions(context, 'lock screen'),
    context.device.system.setShowOverLockScreen,
  );
  return ({ state }) => setShowOverLockScreen(state.activeAlarm.openEvents.length > 0);
}
