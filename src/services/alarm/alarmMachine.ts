import {
  createOpenEvent,
  isOpenEvent,
  isTheftEvent,
  type AlarmEvent,
  type EndReason,
  type TriggerDetails,
} from '../../models/alarmEvent';
import type { SoundDelay } from '../../models/countdown';
import type { Baseline, DetectorId, DetectorState } from '../../models/detector';
import { isTheftDetector } from '../../models/detectorTraits';
import { applyHistoryLimit, insertEvents } from '../history/historyLimit';
import { countRingTime, getRemainingRingMs, startSoundDelay, syncActiveAlarm } from './activeAlarm';
import {
  closeEvents,
  getOpenEvents,
  turnDetectorOff,
  updateActiveAlarm,
  updateDetector,
  updateEvent,
  updateEvents,
  type AlarmState,
} from './alarmState';
import { restoreState, type RestoreOptions } from './restoreState';

/** The fields of an event that do not affect the alarm. */
export type EventAnnotation = Partial<Pick<AlarmEvent, 'photoId' | 'note' | 'isSeen'>>;

type DetectorInput = { detectorId: DetectorId } & (
  | { type: 'activate'; bootId: string | null }
  | { type: 'arm' }
  | { type: 'deactivate' }
  | { type: 'setBaseline'; baseline: Baseline }
  | { type: 'setThreshold'; threshold: number }
  | { type: 'trigger'; eventId: string; details: TriggerDetails; soundDelay: SoundDelay | null }
  | { type: 'addFailedAttempts'; count: number }
  | { type: 'endDismissibleAlarm'; endReason: EndReason }
);

type EventInput =
  | { type: 'stopWithPin' }
  | { type: 'stopWithoutPin' }
  | { type: 'countWrongPin' }
  | { type: 'skipSoundDelay' }
  /** Closes the events that have rung for ALARM_TIMEOUT_MS. */
  | { type: 'tick' }
  | { type: 'addClosedEvents'; events: readonly AlarmEvent[] }
  | { type: 'annotateEvents'; annotationsById: ReadonlyMap<string, EventAnnotation> }
  | { type: 'deleteEvents'; eventIds: ReadonlySet<string> }
  | ({ type: 'restore' } & RestoreOptions);

/** 'refresh' changes no state. It reruns the effects after something that they read has changed. */
export type AlarmInput = DetectorInput | EventInput | { type: 'refresh' };

/** The states in which a detector accepts each input. In any other, the input is ignored. */
const ACCEPTING_STATES: Record<DetectorInput['type'], readonly DetectorState[]> = {
  activate: ['off'],
  arm: ['arming'],
  deactivate: ['arming', 'armed'],
  setBaseline: ['armed'],
  setThreshold: ['off', 'arming', 'armed'],
  trigger: ['armed'],
  addFailedAttempts: ['triggered'],
  endDismissibleAlarm: ['triggered'],
};

/** The state machine of all detectors. Pure: `now` is the time of the input on both clocks. */
export function getNextState(
  state: AlarmState,
  input: AlarmInput,
  now: { epochMs: number; monotonicMs: number },
): AlarmState {
  if (input.type === 'refresh' || ('detectorId' in input && !isAccepted(state, input))) {
    return state;
  }
  const countedState = countRingTime(state, now.monotonicMs);
  const nextState =
    'detectorId' in input
      ? applyDetectorInput(countedState, input, now.epochMs)
      : applyEventInput(countedState, input, now.epochMs);
  return syncActiveAlarm(nextState, now.monotonicMs);
}

function isAccepted(state: AlarmState, { type, detectorId }: DetectorInput): boolean {
  return ACCEPTING_STATES[type].includes(state.detectors[detectorId].state);
}

function applyDetectorInput(state: AlarmState, input: DetectorInput, nowMs: number): AlarmState {
  const { detectorId } = input;
  const getOwnOpenEvents = (): AlarmEvent[] =>
    getOpenEvents(state).filter(event => event.detectorId === detectorId);

  switch (input.type) {
    case 'activate':
      return updateDetector(state, detectorId, { state: 'arming', bootId: input.bootId });
    case 'arm':
      return updateDetector(state, detectorId, { state: 'armed', armedAt: nowMs });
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
      return startSoundDelay({ ...state, events }, input.soundDelay);
    }
    case 'addFailedAttempts':
      return getOwnOpenEvents().reduce(
        (next, { id, failedAttempts }) =>
          updateEvent(next, id, { failedAttempts: (failedAttempts ?? 0) + input.count }),
        state,
      );
    case 'endDismissibleAlarm':
      return isTheftDetector(detectorId)
        ? state
        : closeEvents(state, getOwnOpenEvents(), input.endReason, nowMs);
  }
}

function applyEventInput(state: AlarmState, input: EventInput, nowMs: number): AlarmState {
  const openEvents = getOpenEvents(state);
  switch (input.type) {
    case 'stopWithPin':
      return closeEvents(state, openEvents, 'pin', nowMs);
    case 'stopWithoutPin':
      return openEvents.some(isTheftEvent)
        ? state
        : closeEvents(state, openEvents, 'stop_button', nowMs);
    case 'countWrongPin':
      return openEvents.reduce(
        (next, event) => updateEvent(next, event.id, { wrongPinCount: event.wrongPinCount + 1 }),
        state,
      );
    case 'skipSoundDelay':
      return updateActiveAlarm(state, { soundDelay: null });
    case 'tick': {
      const expiredEvents = openEvents.filter(event => getRemainingRingMs(event) <= 0);
      return closeEvents(state, expiredEvents, 'timeout', nowMs);
    }
    case 'addClosedEvents':
      return { ...state, events: insertEvents(state.events, input.events) };
    case 'annotateEvents':
      return updateEvents(state, input.annotationsById);
    case 'deleteEvents':
      return {
        ...state,
        events: state.events.filter(event => isOpenEvent(event) || !input.eventIds.has(event.id)),
      };
    case 'restore':
      return restoreState(state, input, nowMs);
  }
}
