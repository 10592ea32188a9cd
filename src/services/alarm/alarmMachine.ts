import {
  ALARM_TIMEOUT_MS,
  createOpenEvent,
  isOpenEvent,
  isTheftEvent,
  type AlarmEvent,
  type TriggerDetails,
} from '../../models/alarmEvent';
import type { Baseline, DetectorId, DetectorState } from '../../models/detector';
import {
  armDetector,
  closeEvent,
  getOpenEvents,
  triggerDetector,
  turnDetectorOff,
  updateDetector,
  updateEvent,
  updateEvents,
  type AlarmState,
} from './alarmState';
import { applyHistoryLimit } from '../history/historyLimit';
import { restoreState, type RestoreOptions } from './restoreState';

/** The photo of an event, or the reason why it has none. */
export type PhotoResult = Pick<AlarmEvent, 'photoId' | 'note'>;

type DetectorInput = { detectorId: DetectorId } & (
  | { type: 'activate' }
  | { type: 'arm' }
  | { type: 'deactivate' }
  | { type: 'setBaseline'; baseline: Baseline }
  | { type: 'setThreshold'; threshold: number }
  | { type: 'trigger'; eventId: string; details: TriggerDetails }
);

type EventInput =
  | { type: 'stopWithPin' }
  | { type: 'stopWithoutPin' }
  | { type: 'countWrongPin' }
  | { type: 'timeOut'; eventId: string }
  | { type: 'setPhotos'; resultsByEventId: ReadonlyMap<string, PhotoResult> }
  | { type: 'deleteEvents'; eventIds: ReadonlySet<string> }
  | ({ type: 'restore' } & RestoreOptions)
  /** Changes no state. It reruns the effects after a setting or a permission has changed. */
  | { type: 'refresh' };

export type AlarmInput = DetectorInput | EventInput;

/** The states in which a detector accepts each input. In any other, the input is ignored. */
const ACCEPTING_STATES: Record<DetectorInput['type'], readonly DetectorState[]> = {
  activate: ['off'],
  arm: ['arming'],
  deactivate: ['arming', 'armed'],
  setBaseline: ['armed'],
  setThreshold: ['off', 'arming', 'armed'],
  trigger: ['armed'],
};

/** The state machine of all detectors. Pure: `nowMs` is the epoch time of the input. */
export function getNextState(state: AlarmState, input: AlarmInput, nowMs: number): AlarmState {
  if (!('detectorId' in input)) {
    return applyEventInput(state, input, nowMs);
  }
  const isAccepted = ACCEPTING_STATES[input.type].includes(state.detectors[input.detectorId].state);
  return isAccepted ? applyDetectorInput(state, input, nowMs) : state;
}

function applyDetectorInput(state: AlarmState, input: DetectorInput, nowMs: number): AlarmState {
  const { detectorId } = input;
  switch (input.type) {
    case 'activate':
      return updateDetector(state, detectorId, { state: 'arming' });
    case 'arm':
      return armDetector(state, detectorId, nowMs);
    case 'deactivate':
      return turnDetectorOff(state, detectorId);
    case 'setBaseline':
      return updateDetector(state, detectorId, { baseline: input.baseline });
    case 'setThreshold':
      return updateDetector(state, detectorId, { threshold: input.threshold });
    case 'trigger': {
      const event = createOpenEvent({
        id: input.eventId,
        detectorId,
        triggeredAt: nowMs,
        armedAt: state.detectors[detectorId].armedAt,
        ...input.details,
      });
      const events = applyHistoryLimit([event, ...state.events]);
      return triggerDetector({ ...state, events }, event);
    }
  }
}

function applyEventInput(state: AlarmState, input: EventInput, nowMs: number): AlarmState {
  switch (input.type) {
    case 'stopWithPin':
      return getOpenEvents(state).reduce(
        (next, event) => closeEvent(next, event, 'stopped_pin', nowMs),
        state,
      );
    case 'stopWithoutPin': {
      const openEvents = getOpenEvents(state);
      return openEvents.some(isTheftEvent)
        ? state
        : openEvents.reduce((next, event) => closeEvent(next, event, 'find_stopped', nowMs), state);
    }
    case 'countWrongPin':
      return getOpenEvents(state).reduce(
        (next, event) => updateEvent(next, event.id, { wrongPinCount: event.wrongPinCount + 1 }),
        state,
      );
    case 'timeOut':
      return timeOutEvent(state, input.eventId, nowMs);
    case 'setPhotos':
      return updateEvents(state, input.resultsByEventId);
    case 'deleteEvents':
      return {
        ...state,
        events: state.events.filter(event => isOpenEvent(event) || !input.eventIds.has(event.id)),
      };
    case 'restore':
      return restoreState(state, input, nowMs);
    case 'refresh':
      return state;
  }
}

function timeOutEvent(state: AlarmState, eventId: string, nowMs: number): AlarmState {
  const event = getOpenEvents(state).find(({ id }) => id === eventId);
  if (!event) {
    return state;
  }
  const closedState = closeEvent(state, event, 'auto_timeout', nowMs);
  return updateEvent(closedState, eventId, { stoppedAt: event.triggeredAt + ALARM_TIMEOUT_MS });
}
