import { isWiredHeadphonesConnected } from 'react-native-device-info';
import type { HeadsetReading } from '../device/sensors';
import type { Source } from '../device/source';
import type { AudioSession } from './audioSession';
import { createDeviceInfoSource } from './deviceInfoSource';

export function createHeadset(audioSession: AudioSession): Source<HeadsetReading> {
  async function readHeadset(): Promise<HeadsetReading | null> {
    const isPluggedIn = await isWiredHeadphonesConnected();
    // iOS reports the output route, so a route forced to the speaker hides a connected headset.
    return !isPluggedIn && audioSession.isSpeakerForced() ? null : { isPluggedIn };
  }

  return createDeviceInfoSource(['RNDeviceInfo_headphoneWiredConnectionDidChange'], readHeadset);
}
