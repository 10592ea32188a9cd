import * as app from './appModules';
import { createCameraFactory } from './cameraFactory';
import { createFileSystemModule } from './fileSystemModule';
import * as library from './libraryModules';
import { createNotifeeModule } from './notifeeModule';
import { createReactNativeModules } from './reactNativeModules';
import { createServiceManager, createWatchdogModule } from './serviceManager';
import { createSoundModule } from './soundModule';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];
export type NativeFakes = ReturnType<typeof createNativeFakes>;

/** The app's modules that exist only on the other platform. */
export const ABSENT_MODULES = {
  android: { LapwingAudioSession: null, LapwingSilentAudio: null },
  ios: { LapwingDeviceAdmin: null, LapwingWatchdog: null },
};

/** The fake native modules by their registered names, and `serviceManager`. */
export function createNativeFakes(platform: PlatformName) {
  const fileSystem = createFileSystemModule();
  const serviceManager = createServiceManager();
  return {
    ...createReactNativeModules(),
    serviceManager,
    CameraFactory: createCameraFactory(fileSystem.filePaths),
    HeadlessJsTaskSupport: { notifyTaskFinished: jest.fn(serviceManager.finishNotifeeTask) },
    LapwingAlarmVolume: app.createAlarmVolumeModule(),
    LapwingAudioSession: app.createAudioSessionModule(),
    LapwingConditions: app.createConditionsModule(platform),
    LapwingDeviceAdmin: app.createDeviceAdminModule(),
    LapwingProximity: app.createProximityModule(),
    LapwingSilentAudio: app.createSilentAudioModule(),
    LapwingSystem: app.createSystemModule(platform),
    LapwingTimer: app.createTimerModule(),
    LapwingWatchdog: createWatchdogModule(serviceManager),
    NotifeeApiModule: createNotifeeModule(serviceManager),
    RNAudioRecord: library.createAudioRecordModule(),
    RNCAsyncStorage: library.createAsyncStorageModule(),
    RNCNetInfo: library.createNetInfoModule(platform),
    RNDeviceInfo: library.createDeviceInfoModule(),
    RNFSManager: fileSystem,
    RNLocalize: { uses24HourClock: jest.fn(() => false) },
    RNPermissions: library.createPermissionsModule(),
    RNSensorsAccelerometer: library.createAccelerometerModule(),
    RNSound: createSoundModule(),
  };
}
