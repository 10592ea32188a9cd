import {
  createOpenEvent,
  isOpenEvent,
  isTheftEvent,
  mergeRingProgress,
  type AlarmEvent,
} from '../../models/alarmEvent';
import { hasRebooted } from '../../models/boot';
import type { SoundDelay } from '../../models/countdown';
import { DETECTOR_IDS, getActiveDetectorIds, type DetectorId } from '../../models/detector';
import { MIN_GAP_MS } from '../../models/incident';
import { applyHistoryLimit } from '../history/historyLimit';
import { startSoundDelay } from './activeAlarm';
import {
  applyEventOutcome,
  closeEvents,
  getOpenEvents,
  isActiveEvent,
  rearmDetector,
  turnDetectorOff,
  updateDetector,
  updateEvent,
  type AlarmState,
} from './alarmState';

export interface RestoreOptions {
  /** True if the settings were read and hold no usable PIN hash. */
  isPinMissing: boolean;
  bootId: string | null;
  /** The epoch time at which the previous process was last running. Null if unknown. */
  downSince: number | null;
  /** The delay for an alarm that resumes after more than MIN_GAP_MS. */
  downtimeDelay: SoundDelay;
}

/** Makes loaded records consistent. A kill can fall between two writes; the events are the truth. */
export function restoreState(
  loadedState: AlarmState,
  options: RestoreOptions,
  nowMs: number,
): AlarmState {
  let state = DETECTOR_IDS.reduce(restoreOpenEvent, loadedState);
  state = closeUnresumableEvents(state, options.downSince ?? 0);
  state = DETECTOR_IDS.reduce(applyMissedOutcome, state);
  state = getActiveDetectorIds(state.detectors).reduce(
    (next, id) => applyBootId(next, id, options.bootId),
    state,
  );
  state = resumeEvents(state, options, nowMs);
  if (options.isPinMissing) {
    state = closeEvents(state, getOpenEvents(state), 'pin_lost', nowMs);
    state = getActiveDetectorIds(state.detectors).reduce(turnDetectorOff, state);
  }
  return { ...state, events: applyHistoryLimit(state.events) };
}

/** Completes the events from the detector's copy. Either record can have missed the latest writes. */
function restoreOpenEvent(state: AlarmState, detectorId: DetectorId): AlarmState {
  const { armedAt, openEvent } = state.detectors[detectorId];
  if (!openEvent) {
    return state;
  }
  const event = state.events.find(({ id }) => id === openEvent.id);
  if (!event) {
    const rebuiltEvent = createOpenEvent({ ...openEvent, detectorId, armedAt });
    return { ...state, events: [rebuiltEvent, ...state.events] };
  }
  return isOpenEvent(event)
    ? updateEvent(state, event.id, mergeRingProgress(event, openEvent))
    : state;
}

/** Applies the closed event, if there is one, that ended the arming in the detector's record. */
function applyMissedOutcome(state: AlarmState, detectorId: DetectorId): AlarmState {
  const { state: detectorState, armedAt, openEvent } = state.detectors[detectorId];
  if (detectorState === 'off' || detectorState === 'arming') {
    return state;
  }
  const ownEvents = state.events.filter(event => event.detectorId === detectorId);
  if (ownEvents.some(isOpenEvent)) {
    return state;
  }
  const closedEvent = ownEvents.find(event =>
    openEvent ? event.id === openEvent.id : armedAt !== null && event.armedAt === armedAt,
  );
  if (closedEvent) {
    return applyEventOutcome(state, closedEvent);
  }
  return detectorState === 'triggered' ? rearmDetector(state, detectorId, armedAt) : state;
}

/** After a reboot the owner has just unlocked the phone, so an older baseline would ring falsely. */
function applyBootId(state: AlarmState, id: DetectorId, bootId: string | null): AlarmState {
  const detector = state.detectors[id];
  const nextState = detector.bootId === bootId ? state : updateDetector(state, id, { bootId });
  return detector.state === 'armed' && hasRebooted(detector.bootId, bootId)
    ? rearmDetector(nextState, id, detector.armedAt)
    : nextState;
}

/**
 * A detector keeps one open event: the active one, or else its newest theft event. The detectors
 * are left as they are, since such an event can belong to an earlier arming.
 */
function closeUnresumableEvents(state: AlarmState, endedAt: number): AlarmState {
  const openEvents = getOpenEvents(state);
  const candidates = [
    ...openEvents.filter(event => isActiveEvent(state, event)),
    ...openEvents.filter(isTheftEvent),
  ];
  const unresumableEvents = openEvents.filter(
    event => event !== candidates.find(({ detectorId }) => detectorId === event.detectorId),
  );
  return { ...state, events: closeEvents(state, unresumableEvents, 'interrupted', endedAt).events };
}

function resumeEvents(state: AlarmState, options: RestoreOptions, nowMs: number): AlarmState {
  const resumedEvents = getOpenEvents(state).filter(event => !isActiveEvent(state, event));
  if (resumedEvents.length === 0) {
    return state;
  }
  const lastAliveAt = Math.max(options.downSince ?? 0, ...resumedEvents.map(getAccountedUntil));
  const downtimeMs = Math.max(0, nowMs - lastAliveAt);
  const resumedState = resumedEvents.reduce(
    (next, { id, interruptedMs }) =>
      updateEvent(next, id, { wasInterrupted: true, interruptedMs: interruptedMs + downtimeMs }),
    state,
  );
  const isDelayed = downtimeMs > MIN_GAP_MS && !resumedEvents.some(event => event.hadDowntimeDelay);
  return isDelayed ? startSoundDelay(resumedState, options.downtimeDelay) : resumedState;
}

/** The epoch time up to which the event's own record accounts for the time since its trigger. */
function getAccountedUntil({ triggeredAt, ringDurationMs, interruptedMs }: AlarmEvent): number {
  return triggeredAt + (ringDurationMs ?? 0) + interruptedMs;
}
