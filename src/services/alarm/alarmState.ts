import {
  END_REASON_OUTCOMES,
  isOpenEvent,
  type AlarmEvent,
  type EndReason,
} from '../../models/alarmEvent';
import type { Detector, DetectorId, Detectors } from '../../models/detector';
import { DETECTOR_TRAITS } from '../../models/detectorTraits';
import type { ActiveAlarm } from '../../stores/runtimeStores';

export interface AlarmState {
  detectors: Detectors;
  /** Newest first. */
  events: readonly AlarmEvent[];
  activeAlarm: ActiveAlarm;
}

const OFF_FIELDS = {
  state: 'off',
  armedAt: null,
  baseline: null,
  isRearmed: false,
  openEvent: null,
} as const;

export function updateDetector(
  state: AlarmState,
  id: DetectorId,
  changes: Partial<Detector>,
): AlarmState {
  return {
    ...state,
    detectors: { ...state.detectors, [id]: { ...state.detectors[id], ...changes } },
  };
}

export function updateEvent(
  state: AlarmState,
  eventId: string,
  changes: Partial<AlarmEvent>,
): AlarmState {
  return updateEvents(state, new Map([[eventId, changes]]));
}

export function updateEvents(
  state: AlarmState,
  changesById: ReadonlyMap<string, Partial<AlarmEvent>>,
): AlarmState {
  if (changesById.size === 0) {
    return state;
  }
  const events = state.events.map(event => {
    const changes = changesById.get(event.id);
    return changes ? { ...event, ...changes } : event;
  });
  return { ...state, events };
}

export function updateActiveAlarm(state: AlarmState, changes: Partial<ActiveAlarm>): AlarmState {
  return { ...state, activeAlarm: { ...state.activeAlarm, ...changes } };
}

export function turnDetectorOff(state: AlarmState, id: DetectorId): AlarmState {
  return updateDetector(state, id, OFF_FIELDS);
}

/** The baseline is cleared, so the detector needs a new one and then a new change to fire. */
export function rearmDetector(
  state: AlarmState,
  id: DetectorId,
  armedAt: number | null,
): AlarmState {
  return updateDetector(state, id, { ...OFF_FIELDS, state: 'armed', armedAt, isRearmed: true });
}

export function triggerDetector(state: AlarmState, event: AlarmEvent): AlarmState {
  const { id, triggeredAt, ringDurationMs, hadDowntimeDelay } = event;
  return updateDetector(state, event.detectorId, {
    state: 'triggered',
    openEvent: { id, triggeredAt, ringDurationMs, hadDowntimeDelay },
  });
}

/** Moves the detector of a closed event to the state that follows its outcome. */
export function applyEventOutcome(state: AlarmState, event: AlarmEvent): AlarmState {
  const { alwaysRearms, needsPin } = DETECTOR_TRAITS[event.detectorId];
  return alwaysRearms || (needsPin && event.outcome !== 'stopped_pin')
    ? rearmDetector(state, event.detectorId, event.stoppedAt)
    : turnDetectorOff(state, event.detectorId);
}

function closeEvent(
  state: AlarmState,
  event: AlarmEvent,
  endReason: EndReason,
  endedAt: number,
): AlarmState {
  const changes = {
    endReason,
    outcome: END_REASON_OUTCOMES[endReason],
    // The wall clock can be set back while the event is open.
    stoppedAt: Math.max(endedAt, event.triggeredAt + (event.ringDurationMs ?? 0)),
  };
  return applyEventOutcome(updateEvent(state, event.id, changes), { ...event, ...changes });
}

export function closeEvents(
  state: AlarmState,
  events: readonly AlarmEvent[],
  endReason: EndReason,
  endedAt: number,
): AlarmState {
  return events.reduce((next, event) => closeEvent(next, event, endReason, endedAt), state);
}

export function getOpenEvents(state: AlarmState): AlarmEvent[] {
  return state.events.filter(isOpenEvent);
}

/** False for an open event that has been loaded and not yet resumed. */
export function isActiveEvent({ activeAlarm }: AlarmState, event: AlarmEvent): boolean {
  return activeAlarm.openEvents.some(({ id }) => id === event.id);
}
