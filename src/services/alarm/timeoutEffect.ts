import { getMissedAlarmText } from '../../content/notificationText';
import { ALARM_TIMEOUT_MS } from '../../models/alarmEvent';
import { clamp } from '../../utils/clamp';
import type { Effect } from './alarmEngine';
import { getOpenEvents, type AlarmState } from './alarmState';
import { showNotice } from '../status/notices';
import type { ServiceContext } from '../serviceContext';
import { createTaskSet } from '../../utils/taskSet';

/** Gives each open event its own timeout, and reports the events that ended by it. */
export function createTimeoutEffect({ device, engine }: ServiceContext): Effect {
  const { clock, notifier, system } = device;

  const setTimedEventIds = createTaskSet((eventId: string) => {
    // The age is 0 for a new event. A restored one has used part of its time.
    const event = engine.getRingingEvents().find(({ id }) => id === eventId);
    const ageMs = event ? clamp(clock.getEpochMs() - event.triggeredAt, 0, ALARM_TIMEOUT_MS) : 0;
    return clock.startTimer(ALARM_TIMEOUT_MS - ageMs, () =>
      engine.dispatch({ type: 'timeOut', eventId }),
    );
  });

  return ({ previousState, state, openEvents }) => {
    setTimedEventIds(openEvents.map(event => event.id));

    for (const eventId of getOpenEventIds(previousState)) {
      const event = state.events.find(({ id }) => id === eventId);
      if (event?.outcome === 'auto_timeout') {
        const text = getMissedAlarmText(
          event,
          state.detectors[event.detectorId],
          system.displayPreferences.getValue().uses24HourClock,
        );
        showNotice(notifier, `missed-${event.detectorId}`, text);
      }
    }
  };
}

/** Before a restore, an open event may be named by its detector alone. */
function getOpenEventIds(state: AlarmState): Set<string> {
  const detectorEvents = Object.values(state.detectors).flatMap(({ openEvent }) => openEvent ?? []);
  return new Set([...getOpenEvents(state), ...detectorEvents].map(event => event.id));
}
