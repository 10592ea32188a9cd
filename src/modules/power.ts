import { Platform } from 'react-native';
import { getPowerState } from 'react-native-device-info';
import type { PowerReading } from '../device/sensors';
import { addDeviceInfoListener } from './deviceInfoEvents';
import { createPolledSource } from './polledSource';

const EVENT_NAMES = ['RNDeviceInfo_powerStateDidChange', 'RNDeviceInfo_batteryLevelDidChange'];

async function readPower(): Promise<PowerReading | null> {
  const { batteryLevel, batteryState } = await getPowerState();
  // 'unknown' is "plugged in, not charging" on Android and "no data" on iOS.
  if (batteryLevel === undefined || (Platform.OS === 'ios' && batteryState === 'unknown')) {
    return null;
  }
  return {
    isPluggedIn: batteryState !== 'unplugged',
    isFull: batteryState === 'full',
    isChargingPaused: batteryState === 'unknown',
    levelPercent: Math.round(batteryLevel * 100),
  };
}

/** Ignores the events' payloads: Android reports a level of 100% on every plug and unplug. */
export const power = createPolledSource(
  onChange => addDeviceInfoListener(EVENT_NAMES, onChange),
  readPower,
);
