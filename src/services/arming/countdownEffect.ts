import { getDetectorIdsInState, type DetectorId } from '../../models/detector';
import type { Effect } from '../alarm/alarmEngine';
import type { Preconditions } from './preconditions';
import type { ServiceContext } from '../serviceContext';
import { createTaskSet } from '../../utils/taskSet';

/** Runs the countdown of each arming detector, and turns off those that have lost a permission. */
export function createCountdownEffect(
  { device: { clock }, stores, engine }: ServiceContext,
  preconditions: Preconditions,
): Effect {
  const setCountdownIds = createTaskSet((id: DetectorId) => {
    const durationMs = stores.settings.getState().armDelaySec * 1000;
    const endMonotonicMs = clock.getMonotonicMs() + durationMs;
    let isCancelled = false;

    async function finishCountdown(): Promise<void> {
      const blocker = await preconditions.checkPreconditions(id, 'countdownEnd');
      if (isCancelled) {
        return;
      }
      if (blocker) {
        preconditions.abortDetector(id, blocker);
      } else {
        engine.dispatch({ type: 'arm', detectorId: id });
      }
    }

    const cancelTimer = clock.startTimer(durationMs, finishCountdown);
    stores.countdowns.setState({ [id]: { endMonotonicMs, durationMs } });
    return () => {
      isCancelled = true;
      cancelTimer();
      stores.countdowns.setState({ [id]: undefined });
    };
  });

  return ({ state }) => {
    const armingIds = getDetectorIdsInState(state.detectors, 'arming');
    setCountdownIds(armingIds);

    for (const id of [...armingIds, ...getDetectorIdsInState(state.detectors, 'armed')]) {
      const blocker = preconditions.findPermissionBlocker(id);
      if (blocker) {
        preconditions.abortDetector(id, blocker);
      }
    }
  };
}
