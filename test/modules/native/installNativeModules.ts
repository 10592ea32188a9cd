import * as app from './appModules';
import { createCameraFactory } from './cameraFactory';
import { createFileSystemModule } from './fileSystemModule';
import * as library from './libraryModules';
import { createReactNativeModules } from './reactNativeModules';
import { createSoundModule } from './soundModule';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];
export type NativeFakes = ReturnType<typeof createNativeFakes>;

// Jest resolves `.ios.js` files, so these are redirected to the file that Metro would choose.
const PLATFORM_SPECIFIC_MODULES = [
  'react-native/Libraries/Utilities/Platform',
  '../../../node_modules/react-native-permissions/dist/commonjs/methods',
  '../../../node_modules/react-native-permissions/dist/commonjs/permissions',
];

function createNativeFakes() {
  const fileSystem = createFileSystemModule();
  return {
    ...createReactNativeModules(),
    CameraFactory: createCameraFactory(fileSystem.filePaths),
    LapwingAlarmVolume: app.createAlarmVolumeModule(),
    LapwingAudioSession: app.createAudioSessionModule(),
    LapwingDeviceAdmin: app.createDeviceAdminModule(),
    LapwingProximity: app.createProximityModule(),
    LapwingSystem: app.createSystemModule(),
    LapwingTimer: app.createTimerModule(),
    NotifeeApiModule: library.createNotifeeModule(),
    RNAudioRecord: library.createAudioRecordModule(),
    RNCAsyncStorage: library.createAsyncStorageModule(),
    RNCNetInfo: library.createNetInfoModule(),
    RNDeviceInfo: library.createDeviceInfoModule(),
    RNFSManager: fileSystem,
    RNLocalize: { uses24HourClock: jest.fn(() => false) },
    RNPermissions: library.createPermissionsModule(),
    RNSensorsAccelerometer: library.createAccelerometerModule(),
    RNSound: createSoundModule(),
  };
}

/**
 * Resets the module registry and installs fake native modules for `platform`. The JavaScript of
 * each device library runs unchanged on top of them.
 */
export function installNativeModules(platform: PlatformName, androidApiLevel = 36): NativeFakes {
  jest.resetModules();
  jest.dontMock('react-native/Libraries/AppState/AppState');
  jest.dontMock('react-native/Libraries/Vibration/Vibration');
  for (const path of PLATFORM_SPECIFIC_MODULES) {
    jest.doMock(path, () => jest.requireActual(`${path}.${platform}.js`));
  }

  const fakes = createNativeFakes();
  const nativeModules = require('react-native').NativeModules;
  const platformConstants = nativeModules.PlatformConstants.getConstants();
  const platformOverrides = {
    android: {
      LapwingAudioSession: null,
      PlatformConstants: {
        getConstants: () => ({ ...platformConstants, Version: androidApiLevel }),
      },
    },
    ios: { LapwingAlarmVolume: null, LapwingDeviceAdmin: null },
  };
  Object.assign(nativeModules, fakes, platformOverrides[platform]);

  // Nitro is vision-camera's bridge to native code.
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: { createHybridObject: (name: string) => nativeModules[name] },
    getHostComponent: () => null,
  }));
  return fakes;
}
