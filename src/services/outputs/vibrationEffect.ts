import { createTaskToggle } from '../../utils/taskSet';
import { startInterval } from '../../utils/timers';
import { isSoundRequested } from '../alarm/activeAlarm';
import type { Effect } from '../alarm/alarmEngine';
import type { ServiceContext } from '../serviceContext';

/** Each pulse is a new request, because the power button cancels a repeating pattern. */
const PULSE_INTERVAL_MS = 2000;
const PULSE_MS = 1200;

/** Vibrates with the sound if the owner has chosen so, and always as the warning of a delay. */
export function createVibrationEffect({ device, stores }: ServiceContext): Effect {
  const { clock, vibrator } = device;
  const sendPulse = (): void => vibrator.startVibration(PULSE_MS);

  const setVibrating = createTaskToggle(() => {
    const cancelInterval = startInterval(clock, PULSE_INTERVAL_MS, sendPulse);
    sendPulse();
    return () => {
      cancelInterval();
      vibrator.cancelVibration();
    };
  });

  return ({ state: { activeAlarm } }) =>
    setVibrating(
      isSoundRequested(activeAlarm)
        ? stores.settings.getState().vibrate
        : activeAlarm.soundDelay !== null,
    );
}
