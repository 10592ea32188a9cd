import type { DetectorEnvironment } from '../../detectors/detectorDefinition';
import { createCountdown } from '../../models/countdown';
import { getDetectorIdsInState, type DetectorId } from '../../models/detector';
import { createTaskSet } from '../../utils/taskSet';
import type { Effect } from '../alarm/alarmEngine';
import type { ServiceContext } from '../serviceContext';
import { abortDetector, checkPreconditions } from './preconditions';

const SUCCESS_VIBRATION_MS = 80;

/** Runs the countdown of each arming detector. */
export function createCountdownEffect(
  context: ServiceContext,
  environment: DetectorEnvironment,
): Effect {
  const { stores, engine } = context;
  const { clock, vibrator } = context.device;

  function armDetector(id: DetectorId): void {
    engine.dispatch({ type: 'arm', detectorId: id });
    vibrator.startVibration(SUCCESS_VIBRATION_MS);
    const { usedDetectorIds } = stores.hints.getState();
    if (!usedDetectorIds.includes(id)) {
      stores.hints.setState({ usedDetectorIds: [...usedDetectorIds, id] });
    }
  }

  const setCountdownIds = createTaskSet((id: DetectorId) => {
    const durationMs = stores.settings.getState().armDelaySec * 1000;
    let isCancelled = false;

    async function finishCountdown(): Promise<void> {
      const failure = await checkPreconditions(context, environment, id, 'countdownEnd');
      if (isCancelled) {
        return;
      }
      if (failure) {
        abortDetector(context, id, failure);
      } else {
        armDetector(id);
      }
    }

    const cancelTimer = clock.startTimer(durationMs, finishCountdown);
    stores.countdowns.setState({ [id]: createCountdown(clock.getMonotonicMs(), durationMs) });
    return () => {
      isCancelled = true;
      cancelTimer();
      stores.countdowns.setState({ [id]: undefined });
    };
  });

  return ({ state }) => setCountdownIds(getDetectorIdsInState(state.detectors, 'arming'));
}
