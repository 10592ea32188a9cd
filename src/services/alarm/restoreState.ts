import {
  ALARM_TIMEOUT_MS,
  createOpenEvent,
  isOpenEvent,
  isTheftEvent,
} from '../../models/alarmEvent';
import { DETECTOR_IDS, type DetectorId } from '../../models/detector';
import {
  armDetector,
  closeEvent,
  getOpenEvents,
  applyEventOutcome,
  triggerDetector,
  turnDetectorOff,
  updateEvent,
  type AlarmState,
} from './alarmState';
import { applyHistoryLimit } from '../history/historyLimit';

export interface RestoreOptions {
  /** True if the settings were read and hold no usable PIN hash. */
  isPinMissing: boolean;
  /** Events already ringing in this process. Their monotonic timers decide when they end. */
  ringingEventIds: readonly string[];
}

/** Makes loaded records consistent. A kill can fall between two writes; the events are the truth. */
export function restoreState(
  loadedState: AlarmState,
  { isPinMissing, ringingEventIds }: RestoreOptions,
  nowMs: number,
): AlarmState {
  let state = DETECTOR_IDS.reduce((next, id) => reconcileDetector(next, id, nowMs), loadedState);

  const openEvents = getOpenEvents(state);
  // Each detector keeps its first event in this list. Its other open events are closed.
  const resumableEvents = [
    ...openEvents.filter(event => ringingEventIds.includes(event.id)),
    ...openEvents.filter(
      event => isTheftEvent(event) && nowMs - event.triggeredAt < ALARM_TIMEOUT_MS,
    ),
  ];
  for (const event of openEvents) {
    const keptEvent = resumableEvents.find(({ detectorId }) => detectorId === event.detectorId);
    if (!ringingEventIds.includes(event.id)) {
      state = updateEvent(state, event.id, { wasInterrupted: true });
    }
    if (event !== keptEvent || isPinMissing) {
      state = closeEvent(state, event, 'auto_timeout', nowMs);
    }
  }

  state = isPinMissing
    ? DETECTOR_IDS.reduce(turnDetectorOff, state)
    : getOpenEvents(state).reduce(triggerDetector, state);
  return { ...state, events: applyHistoryLimit(state.events) };
}

/** Applies a closed event that the detector's record missed, or recreates a missing open one. */
function reconcileDetector(state: AlarmState, detectorId: DetectorId, nowMs: number): AlarmState {
  const { state: detectorState, armedAt, openEvent } = state.detectors[detectorId];
  if (detectorState === 'off' || detectorState === 'arming') {
    return state;
  }
  const event = state.events.find(candidate =>
    openEvent
      ? candidate.id === openEvent.id
      : candidate.detectorId === detectorId && candidate.armedAt === armedAt,
  );
  if (event) {
    return isOpenEvent(event) ? state : applyEventOutcome(state, event, nowMs);
  }
  if (openEvent) {
    const rebuiltEvent = createOpenEvent({ ...openEvent, detectorId, armedAt });
    return { ...state, events: [rebuiltEvent, ...state.events] };
  }
  return detectorState === 'triggered' ? armDetector(state, detectorId, nowMs) : state;
}
