import {
  getAlarmText,
  getChargeLimitText,
  getFaultText,
  getMissedAlarmText,
  getTurnedOffText,
  LOW_BATTERY_TEXT,
  STATE_UNKNOWN_TEXT,
} from '../../content/notificationText';
import type { AppNotification, NotificationText } from '../../device/notifier';
import { DETECTOR_IDS, isAnyDetectorOn } from '../../models/detector';
import { areRecordsRead } from '../../stores/stores';
import { createRetryingSetter } from '../../utils/retry';
import type { Effect } from '../alarm/alarmEngine';
import type { AlarmState } from '../alarm/alarmState';
import { createRetryOptions, type ServiceContext } from '../serviceContext';
import { createTimeFormatter } from './timeFormatter';

type TextSetter = (text: NotificationText | null) => void;

/** Derives every notification from the state, so that each goes when it stops being true. */
export function createNotificationEffect(context: ServiceContext): Effect {
  const { stores } = context;
  const { notifier, system } = context.device;
  const formatTime = createTimeFormatter(context.device);
  const settersById = new Map<string, TextSetter>();

  function setNotification(
    id: string,
    kind: AppNotification['kind'],
    text: NotificationText | null,
  ): void {
    let setText = settersById.get(id);
    if (!setText) {
      setText = createRetryingSetter(createRetryOptions(context, 'notification'), value =>
        value ? notifier.showNotification({ id, kind, ...value }) : notifier.cancelNotification(id),
      );
      settersById.set(id, setText);
      // Removes what a killed process left. Android opens the app only for a new notification.
      setText(null);
    }
    setText(text);
  }

  function updateAlarms({ activeAlarm, detectors }: AlarmState): void {
    for (const id of DETECTOR_IDS) {
      const event = activeAlarm.openEvents.find(({ detectorId }) => detectorId === id);
      const text = event ? getAlarmText(event, detectors[id], activeAlarm.openEvents) : null;
      setNotification(`alarm-${id}`, 'alarm', text);
    }
  }

  function updateWarnings({ detectors }: AlarmState): void {
    const isFaultDue = stores.faultNotice.getState().phase === 'due';
    const faultText = isFaultDue ? getFaultText(stores.statuses.getState(), formatTime) : null;
    setNotification('not-watching', 'warning', faultText);

    const isStateUnknown = !areRecordsRead(stores, 'detectors') && !system.isForeground.getValue();
    setNotification('state-unknown', 'warning', isStateUnknown ? STATE_UNKNOWN_TEXT : null);

    const { isBatteryLow, chargeLimitPercent } = stores.conditions.getState();
    const isAtRisk = isBatteryLow && isAnyDetectorOn(detectors);
    setNotification('low-battery', 'warning', isAtRisk ? LOW_BATTERY_TEXT : null);

    const isAtLimit = detectors.battery_full.state === 'armed' && chargeLimitPercent !== null;
    setNotification(
      'charge-limit',
      'warning',
      isAtLimit ? getChargeLimitText(chargeLimitPercent) : null,
    );

    for (const id of DETECTOR_IDS) {
      const failure = stores.armingFailures.getState()[id];
      const isTurnedOff = failure?.wasTurnedOff && detectors[id].state === 'off';
      const text = isTurnedOff ? getTurnedOffText(id, failure.reason) : null;
      setNotification(`turned-off-${id}`, 'warning', text);
    }
  }

  function updateMissedAlarms({ events }: AlarmState): void {
    const { uses24HourClock } = system.displayPreferences.getValue();
    const missedEvents = events.filter(
      ({ endReason, isSeen }) =>
        !isSeen && (endReason === 'timeout' || endReason === 'reported_late'),
    );
    for (const id of DETECTOR_IDS) {
      const event = missedEvents.find(({ detectorId }) => detectorId === id);
      const text = event ? getMissedAlarmText(event, uses24HourClock) : null;
      setNotification(`missed-${id}`, 'notice', text);
    }
  }

  return ({ state }) => {
    updateAlarms(state);
    updateWarnings(state);
    updateMissedAlarms(state);
  };
}
