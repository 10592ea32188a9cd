import { v4 as createUuid } from 'uuid';
import type {
  ArmReason,
  DetectorEnvironment,
  DetectorMonitor,
  MonitorContext,
} from '../../detectors/detectorDefinition';
import { DETECTOR_DEFINITIONS } from '../../detectors/detectorRegistry';
import { createClosedEvent } from '../../models/alarmEvent';
import {
  DETECTOR_IDS,
  type Detector,
  type DetectorId,
  type DetectorState,
} from '../../models/detector';
import type { Effect } from '../alarm/alarmEngine';
import { triggerAlarm } from '../alarm/triggerAlarm';
import type { ServiceContext } from '../serviceContext';
import { abortDetector } from './preconditions';

/** By the state that the detector was in before. Only a restore goes from off to armed. */
const ARM_REASONS: Record<DetectorState, ArmReason> = {
  off: 'restore',
  arming: 'countdownEnd',
  // Events that are read late can show that its alarm has ended.
  armed: 'alarmEnd',
  triggered: 'alarmEnd',
};

/** One effect per detector, so that an error in one leaves the others running. */
export function createMonitorEffects(
  context: ServiceContext,
  environment: DetectorEnvironment,
): Record<string, Effect> {
  return Object.fromEntries(
    DETECTOR_IDS.map(id => [
      `${id} monitor`,
      createMonitorEffect(id, createMonitorContext(context, environment, id)),
    ]),
  );
}

/** Keeps the detector's monitor running while it is not Off. */
function createMonitorEffect(id: DetectorId, monitorContext: MonitorContext): Effect {
  let monitor: DetectorMonitor | null = null;
  let previous: Pick<Detector, 'state' | 'armedAt'> = { state: 'off', armedAt: null };

  return ({ state: { detectors } }) => {
    const { state, armedAt } = detectors[id];
    if (state === 'off') {
      monitor?.stop();
      monitor = null;
    } else {
      monitor ??= DETECTOR_DEFINITIONS[id].startMonitor(monitorContext);
      if (state === 'armed' && (previous.state !== 'armed' || previous.armedAt !== armedAt)) {
        monitor.handleArmed?.(ARM_REASONS[previous.state]);
      }
    }
    previous = detectors[id];
  };
}

function createMonitorContext(
  context: ServiceContext,
  environment: DetectorEnvironment,
  detectorId: DetectorId,
): MonitorContext {
  const { launchInfo, stores } = context;
  const { dispatch } = context.engine;
  return {
    ...environment,
    bootId: launchInfo.bootId,
    getDetector: () => stores.detectors.getState()[detectorId],
    saveBaseline: baseline => dispatch({ type: 'setBaseline', detectorId, baseline }),
    triggerAlarm: details => triggerAlarm(context, detectorId, details),
    abortDetector: reason => abortDetector(context, detectorId, reason),
    endAlarm: endReason => dispatch({ type: 'endDismissibleAlarm', detectorId, endReason }),
    addFailedAttempts: count => dispatch({ type: 'addFailedAttempts', detectorId, count }),
    skipSoundDelay: () => dispatch({ type: 'skipSoundDelay' }),
    recordLateTrigger(details) {
      const fields = { ...details, id: createUuid(), detectorId, ringDurationMs: 0 };
      dispatch({ type: 'addClosedEvents', events: [createClosedEvent(fields, 'reported_late')] });
    },
  };
}
