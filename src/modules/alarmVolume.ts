import { startInterval } from '../utils/timers';
import { clock } from './clock';
import NativeAlarmVolume from './specs/NativeAlarmVolume';
import NativeConditions from './specs/NativeConditions';

// The volume keys work on iOS, and on Android while the activity does not have the focus.
const REAPPLY_INTERVAL_MS = 250;

/** The system volume of the alarm. */
export interface AlarmVolume {
  /** Replaces any earlier hold. */
  holdVolume(volumePercent: number, areKeysBlocked: boolean): void;
  /** Ends the hold and restores the user's volume. */
  releaseVolume(): void;
}

export function createAlarmVolume(): AlarmVolume {
  let cancelInterval: (() => void) | null = null;

  function restoreVolume(): void {
    if (!cancelInterval) {
      NativeAlarmVolume.restoreVolume();
    }
  }

  // A killed process leaves the volume raised, and iOS can restore it only without a headset.
  restoreVolume();
  NativeConditions.onChange(restoreVolume);

  return {
    holdVolume(volumePercent, areKeysBlocked) {
      const applyVolume = (): void => NativeAlarmVolume.setVolume(volumePercent / 100);
      cancelInterval?.();
      cancelInterval = startInterval(clock, REAPPLY_INTERVAL_MS, applyVolume);
      NativeAlarmVolume.setVolumeKeysBlocked(areKeysBlocked);
      applyVolume();
    },
    releaseVolume() {
      cancelInterval?.();
      cancelInterval = null;
      NativeAlarmVolume.setVolumeKeysBlocked(false);
      restoreVolume();
    },
  };
}
