import { DETECTOR_IDS } from '../../models/detector';
import { isForegroundOnly } from '../../models/detectorTraits';
import { createRetryingSetter } from '../../utils/retry';
import type { Effect } from '../alarm/alarmEngine';
import { triggerAlarm } from '../alarm/triggerAlarm';
import { createRetryOptions, type ServiceContext } from '../serviceContext';
import { abortDetector } from './preconditions';

/**
 * Keeps the screen on for the detectors whose sensor stops in the background. Leaving the
 * foreground would disable them, so it aborts their countdown and triggers them once armed.
 */
export function createForegroundOnlyEffect(context: ServiceContext): Effect {
  const { system } = context.device;
  const detectorIds = DETECTOR_IDS.filter(id => isForegroundOnly(id, system.platform));
  const setKeepScreenOn = createRetryingSetter(
    createRetryOptions(context, 'idle timer'),
    system.setKeepScreenOn,
  );

  system.isForeground.subscribe(isForeground => {
    for (const id of isForeground ? [] : detectorIds) {
      const { state } = context.stores.detectors.getState()[id];
      if (state === 'arming') {
        abortDetector(context, id, 'app_backgrounded');
      } else if (state === 'armed') {
        triggerAlarm(context, id, { cause: 'app_backgrounded' });
      }
    }
  });

  return ({ state }) =>
    setKeepScreenOn(detectorIds.some(id => state.detectors[id].state !== 'off'));
}
