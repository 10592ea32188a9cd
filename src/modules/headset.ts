import { isWiredHeadphonesConnected } from 'react-native-device-info';
import type { HeadsetReading } from '../device/sensors';
import type { Source } from '../device/source';
import type { AudioSession } from './audioSession';
import { addDeviceInfoListener } from './deviceInfoEvents';
import { createPolledSource } from './polledSource';
import NativeConditions from './specs/NativeConditions';

const EVENT_NAMES = ['RNDeviceInfo_headphoneWiredConnectionDidChange'];

export function createHeadset(audioSession: AudioSession): Source<HeadsetReading> {
  async function readHeadset(): Promise<HeadsetReading | null> {
    // The library misses USB audio on iOS, and USB adapters on Android.
    const isPluggedIn =
      (await isWiredHeadphonesConnected()) ||
      (await NativeConditions.getConditions()).hasUsbAudioOutput;
    // iOS reports the output route, so a route forced to the speaker hides a connected headset.
    return !isPluggedIn && audioSession.isSpeakerForced() ? null : { isPluggedIn };
  }

  return createPolledSource(onChange => addDeviceInfoListener(EVENT_NAMES, onChange), readHeadset);
}
