import { v4 as createUuid } from 'uuid';
import type {
  ArmReason,
  DetectorEnvironment,
  DetectorMonitor,
} from '../../detectors/detectorDefinition';
import { DETECTOR_DEFINITIONS } from '../../detectors/detectorRegistry';
import { DETECTOR_IDS, type DetectorId, type DetectorState } from '../../models/detector';
import type { Effect } from '../alarm/alarmEngine';
import type { ServiceContext } from '../serviceContext';

/** By the state that the detector was in before. Only a restore goes from off to armed. */
const ARM_REASONS: Record<Exclude<DetectorState, 'armed'>, ArmReason> = {
  off: 'restore',
  arming: 'countdownEnd',
  triggered: 'alarmEnd',
};

/** Keeps a watch running for each detector that is not Off. */
export function createMonitorEffect(
  { stores, engine }: ServiceContext,
  environment: DetectorEnvironment,
): Effect {
  const watches = new Map<DetectorId, DetectorMonitor>();
  let watchedDetectors = stores.detectors.getInitialState();

  function startMonitor(detectorId: DetectorId): DetectorMonitor {
    return DETECTOR_DEFINITIONS[detectorId].startMonitor({
      ...environment,
      getDetector: () => stores.detectors.getState()[detectorId],
      saveBaseline: baseline => engine.dispatch({ type: 'setBaseline', detectorId, baseline }),
      triggerAlarm: details =>
        engine.dispatch({ type: 'trigger', detectorId, eventId: createUuid(), details }),
    });
  }

  function updateWatch(id: DetectorId, fromState: DetectorState, toState: DetectorState): void {
    if (toState === 'off') {
      watches.get(id)?.stop();
      watches.delete(id);
      return;
    }
    const watch = watches.get(id) ?? startMonitor(id);
    watches.set(id, watch);
    if (toState === 'armed' && fromState !== 'armed') {
      watch.handleArmed?.(ARM_REASONS[fromState]);
    }
  }

  return ({ state: { detectors } }) => {
    DETECTOR_IDS.forEach(id => updateWatch(id, watchedDetectors[id].state, detectors[id].state));
    watchedDetectors = detectors;
  };
}
