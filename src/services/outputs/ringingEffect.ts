import type { Device } from '../../device/device';
import { startInterval } from '../../utils/timers';
import type { Effect } from '../alarm/alarmEngine';
import type { ServiceContext } from '../serviceContext';
import type { SoundService } from './soundService';

/** Each pulse is a new request, because the power button cancels a repeating pattern. */
const VIBRATION_INTERVAL_MS = 2000;
const VIBRATION_PULSE_MS = 1200;

/** Plays the sound and vibrates while any event is open. */
export function createRingingEffect(
  { device, stores }: ServiceContext,
  sound: SoundService,
): Effect {
  let stopVibrating: (() => void) | null = null;

  return ({ openEvents }) => {
    const isRinging = openEvents.length > 0;
    sound.setAlarmRinging(isRinging);
    if (isRinging && stores.settings.getState().vibrate) {
      stopVibrating ??= startVibrating(device);
    } else {
      stopVibrating?.();
      stopVibrating = null;
    }
  };
}

function startVibrating({ clock, vibrator }: Device): () => void {
  const sendPulse = (): void => vibrator.startVibration(VIBRATION_PULSE_MS);
  const cancelInterval = startInterval(clock, VIBRATION_INTERVAL_MS, sendPulse);
  sendPulse();
  return () => {
    cancelInterval();
    vibrator.cancelVibration();
  };
}
