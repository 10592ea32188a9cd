import {
  ALARM_TIMEOUT_MS,
  isOpenEvent,
  isTheftEvent,
  type AlarmEvent,
  type Outcome,
} from '../../models/alarmEvent';
import type { Detector, DetectorId, Detectors } from '../../models/detector';
import { clamp } from '../../utils/clamp';

export interface AlarmState {
  detectors: Detectors;
  /** Newest first. */
  events: readonly AlarmEvent[];
}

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
  const events = state.events.map(event => {
    const changes = changesById.get(event.id);
    return changes ? { ...event, ...changes } : event;
  });
  return { ...state, events };
}

export function turnDetectorOff(state: AlarmState, id: DetectorId): AlarmState {
  return updateDetector(state, id, {
    state: 'off',
    armedAt: null,
    baseline: null,
    openEvent: null,
  });
}

/** The baseline is cleared, so the detector needs a new one and then a new change to fire. */
export function armDetector(state: AlarmState, id: DetectorId, armedAt: number): AlarmState {
  return updateDetector(state, id, { state: 'armed', armedAt, baseline: null, openEvent: null });
}

export function triggerDetector(state: AlarmState, event: AlarmEvent): AlarmState {
  return updateDetector(state, event.detectorId, {
    state: 'triggered',
    openEvent: { id: event.id, triggeredAt: event.triggeredAt },
  });
}

/** Moves the detector of a closed event to the state that follows its outcome. */
export function applyEventOutcome(state: AlarmState, event: AlarmEvent, nowMs: number): AlarmState {
  const shouldRearm =
    event.detectorId === 'clap_find' || (isTheftEvent(event) && event.outcome === 'auto_timeout');
  return shouldRearm
    ? armDetector(state, event.detectorId, nowMs)
    : turnDetectorOff(state, event.detectorId);
}

export function closeEvent(
  state: AlarmState,
  event: AlarmEvent,
  outcome: Outcome,
  nowMs: number,
): AlarmState {
  // Clamped because the wall clock can be changed while the alarm rings.
  const stoppedAt = clamp(nowMs, event.triggeredAt, event.triggeredAt + ALARM_TIMEOUT_MS);
  const closedState = updateEvent(state, event.id, { outcome, stoppedAt });
  return applyEventOutcome(closedState, { ...event, outcome }, nowMs);
}

export function getOpenEvents(state: AlarmState): AlarmEvent[] {
  return state.events.filter(isOpenEvent);
}
