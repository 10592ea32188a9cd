import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from '../device/device';
import { accelerometer } from './accelerometer';
import { createAudioSession } from './audioSession';
import { createCamera } from './camera';
import { clock } from './clock';
import { createHeadset } from './headset';
import { createMicrophone } from './microphone';
import { createNotifier } from './notifier';
import { permissions } from './permissions';
import { createPhotoDirectory, recoverTemporaryPhotos } from './photoDirectory';
import { power } from './power';
import { proximity } from './proximity';
import { createSpeaker } from './speaker';
import { createSystem } from './system';
import { reportError, systemLog } from './systemLog';
import { createUnlockAttempts } from './unlockAttempts';
import { vibrator } from './vibrator';
import { createWifi } from './wifi';

/** Call it once per process: the adapters own process-wide native state. */
export function createPhoneDevice(): Device {
  const audioSession = createAudioSession();
  const system = createSystem(audioSession);
  const photoRecovery = recoverTemporaryPhotos().catch(reportError);

  return {
    camera: createCamera(photoRecovery),
    clock,
    notifier: createNotifier(audioSession, system.isForeground),
    permissions,
    photoDirectory: createPhotoDirectory(photoRecovery),
    sensors: {
      accelerometer,
      headset: createHeadset(audioSession),
      microphone: createMicrophone(audioSession),
      power,
      proximity,
      unlockAttempts: createUnlockAttempts(),
      wifi: createWifi(),
    },
    speaker: createSpeaker(audioSession),
    storage: AsyncStorage,
    system,
    systemLog,
    vibrator,
  };
}
