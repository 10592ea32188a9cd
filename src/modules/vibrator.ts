import { Vibration } from 'react-native';
import type { Vibrator } from '../device/speaker';

/** iOS ignores `durationMs` and vibrates for a fixed time. */
export const vibrator: Vibrator = {
  startVibration: durationMs => Vibration.vibrate(durationMs),
  cancelVibration: () => Vibration.cancel(),
};
