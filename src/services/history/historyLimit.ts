import {
  isOpenEvent,
  isTheftEvent,
  MAX_EVENT_COUNT,
  type AlarmEvent,
} from '../../models/alarmEvent';

/** Evicts closed events down to MAX_EVENT_COUNT: lowest priority first, then oldest first. */
export function applyHistoryLimit(events: readonly AlarmEvent[]): readonly AlarmEvent[] {
  const excessCount = events.length - MAX_EVENT_COUNT;
  if (excessCount <= 0) {
    return events;
  }
  const eventsByPriority: AlarmEvent[][] = [[], [], []];
  for (const event of events.filter(candidate => !isOpenEvent(candidate)).reverse()) {
    eventsByPriority[getRetentionPriority(event)].push(event);
  }
  const evictedEvents = new Set(eventsByPriority.flat().slice(0, excessCount));
  return events.filter(event => !evictedEvents.has(event));
}

function getRetentionPriority(event: AlarmEvent): 0 | 1 | 2 {
  if (event.photoId !== null) {
    return 2;
  }
  return isTheftEvent(event) ? 1 : 0;
}

/** Puts each of `newEvents` before the first older event, then applies the limit. */
export function insertEvents(
  events: readonly AlarmEvent[],
  newEvents: readonly AlarmEvent[],
): readonly AlarmEvent[] {
  const mergedEvents = [...events];
  for (const event of newEvents) {
    const index = mergedEvents.findIndex(({ triggeredAt }) => triggeredAt <= event.triggeredAt);
    mergedEvents.splice(index === -1 ? mergedEvents.length : index, 0, event);
  }
  return applyHistoryLimit(mergedEvents);
}
