import {
  createOpenEvent,
  isOpenEvent,
  isTheftEvent,
  mergeRingProgress,
  type AlarmEvent,
} from '../../models/alarmEvent';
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
  let state = DETECTOR_IDS.reduce(reconcileDetector, loadedState);
  state = DETECTOR_IDS.reduce((next, id) => rearmAfterReboot(next, id, options.bootId), state);
  state = closeUnresumableEvents(state, options.downSince ?? 0);
  state = resumeEvents(state, options, nowMs);
  if (options.isPinMissing) {
    state = closeEvents(state, getOpenEvents(state), 'pin_lost', nowMs);
    state = getActiveDetectorIds(state.detectors).reduce(turnDetectorOff, state);
  }
  return { ...state, events: applyHistoryLimit(state.events) };
}

/** Applies a closed event that the detector's record missed, or recreates a missing open one. */
function reconcileDetector(state: AlarmState, detectorId: DetectorId): AlarmState {
  const { state: detectorState, armedAt, openEvent } = state.detectors[detectorId];
  if (detectorState === 'off' || detectorState === 'arming') {
    return state;
  }
  const ownEvents = state.events.filter(event => event.detectorId === detectorId);
  const storedOpenEvent = ownEvents.find(isOpenEvent);
  if (storedOpenEvent) {
    // Either record can have missed the latest writes.
    return openEvent?.id === storedOpenEvent.id
      ? updateEvent(state, openEvent.id, mergeRingProgress(storedOpenEvent, openEvent))
      : state;
  }
  const closedEvent = ownEvents.find(event =>
    openEvent ? event.id === openEvent.id : armedAt !== null && event.armedAt === armedAt,
  );
  if (closedEvent) {
    return applyEventOutcome(state, closedEvent);
  }
  if (openEvent) {
    const rebuiltEvent = createOpenEvent({ ...openEvent, detectorId, armedAt });
    return { ...state, events: [rebuiltEvent, ...state.events] };
  }
  return detectorState === 'triggered' ? rearmDetector(state, detectorId, armedAt) : state;
}

/** After a reboot the owner has just unlocked the phone, so an older baseline would ring falsely. */
function rearmAfterReboot(state: AlarmState, id: DetectorId, bootId: string | null): AlarmState {
  const detector = state.detectors[id];
  const hasRebooted = bootId !== null && detector.bootId !== null && detector.bootId !== bootId;
  return hasRebooted && detector.state === 'armed'
    ? rearmDetector(state, id, detector.armedAt)
    : state;
}

/** A detector keeps one open event: the active one, or else its newest theft event. */
function closeUnresumableEvents(state: AlarmState, endedAt: number): AlarmState {
  const openEvents = getOpenEvents(state);
  const candidates = [
    ...openEvents.filter(event => isActiveEvent(state, event)),
    ...openEvents.filter(isTheftEvent),
  ];
  const unresumableEvents = openEvents.filter(
    event => event !== candidates.find(({ detectorId }) => detectorId === event.detectorId),
  );
  return closeEvents(state, unresumableEvents, 'interrupted', endedAt);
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
