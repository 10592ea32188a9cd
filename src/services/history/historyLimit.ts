import {
  isOpenEvent,
  isTheftEvent,
  MAX_EVENT_COUNT,
  type AlarmEvent,
} from '../../models/alarmEvent';

/** Evicts closed events down to MAX_EVENT_COUNT: lowest priority first, then oldest first. */
export function applyHistoryLimit(events: readonly AlarmEvent[]): readonly AlarmEvent[] {
  if (events.length <= MAX_EVENT_COUNT) {
    return events;
  }
  const keptEvents = [...events];
  for (const priority of [0, 1, 2]) {
    // This runs between a trigger and its sound, so it stops as soon as enough are evicted.
    for (let index = keptEvents.length - 1; index >= 0; index--) {
      const event = keptEvents[index];
      if (getRetentionPriority(event) === priority && !isOpenEvent(event)) {
        keptEvents.splice(index, 1);
        if (keptEvents.length === MAX_EVENT_COUNT) {
          return keptEvents;
        }
      }
    }
  }
  return keptEvents;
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
