import { Platform } from 'react-native';
import { getPowerState } from 'react-native-device-info';
import type { PowerReading } from '../device/sensors';
import { createDeviceInfoSource } from './deviceInfoSource';

async function readPower(): Promise<PowerReading | null> {
  const { batteryLevel, batteryState } = await getPowerState();
  // 'unknown' is "plugged in, not charging" on Android and "no data" on iOS.
  if (batteryLevel === undefined || (Platform.OS === 'ios' && batteryState === 'unknown')) {
    return null;
  }
  const isPluggedIn = batteryState !== 'unplugged';
  const levelPercent = Math.round(batteryLevel * 100);
  const isFull = isPluggedIn && (batteryState === 'full' || levelPercent === 100);
  return { isPluggedIn, isFull, levelPercent };
}

/** Ignores the events' payloads: Android reports a level of 100% on every plug and unplug. */
export const power = createDeviceInfoSource(
  ['RNDeviceInfo_powerStateDidChange', 'RNDeviceInfo_batteryLevelDidChange'],
  readPower,
);
