import { startInterval } from '../utils/timers';
import { clock } from './clock';
import NativeAlarmVolume from './specs/NativeAlarmVolume';

// The volume keys lower the alarm stream while it plays.
const REAPPLY_INTERVAL_MS = 250;

/** Restores the user's alarm stream level, also one left changed by a killed process. */
export function restoreAlarmVolume(): void {
  NativeAlarmVolume?.restoreVolume();
}

/** Holds Android's alarm stream at `volumePercent` until the returned function is called. */
export function holdAlarmVolume(volumePercent: number): () => void {
  const alarmStream = NativeAlarmVolume;
  if (!alarmStream) {
    return () => {};
  }
  const applyVolume = (): void => alarmStream.setVolume(volumePercent / 100);
  applyVolume();
  const cancelInterval = startInterval(clock, REAPPLY_INTERVAL_MS, applyVolume);
  return () => {
    cancelInterval();
    restoreAlarmVolume();
  };
}

/** The player's own gain, from 0 to 1. It is the only volume control that iOS offers. */
export function getPlayerGain(volumePercent: number): number {
  if (!NativeAlarmVolume) {
    return volumePercent / 100;
  }
  // Android's alarm stream has a minimum level above 0, so only the player can be muted.
  return volumePercent === 0 ? 0 : 1;
}
