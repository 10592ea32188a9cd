import { APP_STOPPED_TEXT, PAUSED_BY_CALL_TEXT } from '../../content/notificationText';
import type { NotificationText } from '../../device/notifier';
import type { RestartPolicy } from '../../device/system';
import { isAnyDetectorOn } from '../../models/detector';
import { getFaultKinds } from '../../models/detectorStatus';
import { areRecordsRead } from '../../stores/stores';
import { createRetryingSetter } from '../../utils/retry';
import { createTaskToggle } from '../../utils/taskSet';
import { startInterval } from '../../utils/timers';
import type { Effect } from '../alarm/alarmEngine';
import { createRetryOptions, type ServiceContext } from '../serviceContext';

const RESTART_POLICY: RestartPolicy = {
  maxCrashCount: 3,
  windowMs: 60_000,
  notice: APP_STOPPED_TEXT,
};

const NOTIFICATION_ID = 'watchdog';
const NOTIFICATION_DELAY_MS = 30_000;
const RESCHEDULE_INTERVAL_MS = 10_000;

type SetWatchdog = (isEnabled: boolean) => void;

/** Has the system act if the process stops while a detector is on. */
export function createWatchdogEffect(context: ServiceContext): Effect {
  const setWatchdog =
    context.device.system.platform === 'android'
      ? createRestartWatchdog(context)
      : createNotificationWatchdog(context);

  return ({ state }) => {
    const isNeeded = isAnyDetectorOn(state.detectors);
    // While the stored state is unknown, the previous process's watchdog stays.
    if (isNeeded || areRecordsRead(context.stores, 'detectors')) {
      setWatchdog(isNeeded);
    }
  };
}

function createRestartWatchdog(context: ServiceContext): SetWatchdog {
  return createRetryingSetter(createRetryOptions(context, 'watchdog'), isEnabled =>
    context.device.system.setRestartPolicy(isEnabled ? RESTART_POLICY : null),
  );
}

/** iOS does not restart an app, so a notification is postponed for as long as the app runs. */
function createNotificationWatchdog(context: ServiceContext): SetWatchdog {
  const { clock, notifier } = context.device;
  const setSchedule = createRetryingSetter(
    createRetryOptions(context, 'watchdog'),
    (schedule: { intervalIndex: number; text: NotificationText } | null) =>
      schedule === null
        ? notifier.cancelNotification(NOTIFICATION_ID)
        : notifier.scheduleNotification(
            { id: NOTIFICATION_ID, kind: 'warning', ...schedule.text },
            NOTIFICATION_DELAY_MS,
          ),
  );

  /** Takes effect once per RESCHEDULE_INTERVAL_MS, and when the text changes. */
  function postponeNotification(): void {
    const isInCall = getFaultKinds(context.stores.statuses.getState()).includes('phone_call');
    setSchedule({
      intervalIndex: Math.floor(clock.getMonotonicMs() / RESCHEDULE_INTERVAL_MS),
      text: isInCall ? PAUSED_BY_CALL_TEXT : APP_STOPPED_TEXT,
    });
  }

  const setPostponing = createTaskToggle(() =>
    startInterval(clock, RESCHEDULE_INTERVAL_MS, postponeNotification),
  );

  return isEnabled => {
    setPostponing(isEnabled);
    if (isEnabled) {
      // After a suspension the effects run before the timer does.
      postponeNotification();
    } else {
      setSchedule(null);
    }
  };
}
