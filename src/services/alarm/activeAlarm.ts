import { ALARM_TIMEOUT_MS, isTheftEvent, type AlarmEvent } from '../../models/alarmEvent';
import type { SoundDelay } from '../../models/countdown';
import type { ActiveAlarm } from '../../stores/runtimeStores';
import {
  getOpenEvents,
  isActiveEvent,
  triggerDetector,
  updateActiveAlarm,
  updateEvents,
  type AlarmState,
} from './alarmState';

export function isSoundRequested({ openEvents, soundDelay }: ActiveAlarm): boolean {
  return openEvents.length > 0 && soundDelay === null;
}

export function getRemainingRingMs(event: AlarmEvent): number {
  return ALARM_TIMEOUT_MS - (event.ringDurationMs ?? 0);
}

/** Has no effect during an alarm: a sound that is playing goes on, and a delay is not extended. */
export function startSoundDelay(state: AlarmState, soundDelay: SoundDelay | null): AlarmState {
  const isIdle = state.activeAlarm.openEvents.length === 0;
  return isIdle ? updateActiveAlarm(state, { soundDelay }) : state;
}

/** Adds the time for which the sound was requested to each active event, and ends a due delay. */
export function countRingTime(state: AlarmState, monotonicMs: number): AlarmState {
  const { openEvents, soundDelay, countedUntilMs } = state.activeAlarm;
  if (soundDelay) {
    // A suspension can make this call late, and the sound is requested only after it.
    const isDue = monotonicMs >= soundDelay.endMonotonicMs;
    return isDue ? updateActiveAlarm(state, { soundDelay: null }) : state;
  }
  if (openEvents.length === 0) {
    return state;
  }
  const elapsedMs = Math.round(monotonicMs - countedUntilMs);
  const changes = getOpenEvents(state)
    .filter(event => isActiveEvent(state, event))
    .map(event => {
      const ringDurationMs = Math.min((event.ringDurationMs ?? 0) + elapsedMs, ALARM_TIMEOUT_MS);
      return [event.id, { ringDurationMs }] as const;
    });
  return updateEvents(state, new Map(changes));
}

/** Makes the open events the active ones, and copies each to its detector's record. */
export function syncActiveAlarm(previousState: AlarmState, monotonicMs: number): AlarmState {
  const state = markDowntimeDelay(previousState);
  const openEvents = getOpenEvents(state);
  return updateActiveAlarm(openEvents.reduce(triggerDetector, state), {
    openEvents,
    soundDelay: openEvents.some(isTheftEvent) ? state.activeAlarm.soundDelay : null,
    countedUntilMs: monotonicMs,
  });
}

function markDowntimeDelay(state: AlarmState): AlarmState {
  if (state.activeAlarm.soundDelay?.reason !== 'downtime') {
    return state;
  }
  const changes = getOpenEvents(state).map(({ id }) => [id, { hadDowntimeDelay: true }] as const);
  return updateEvents(state, new Map(changes));
}
