import {
  ABSENT_MODULES,
  createNativeFakes,
  type NativeFakes,
  type PlatformName,
} from './nativeFakes';

// Jest resolves `.ios.js` files, so these are redirected to the file that Metro would choose.
const PLATFORM_SPECIFIC_MODULES = [
  'react-native/Libraries/Utilities/Platform',
  '../../../node_modules/react-native-permissions/dist/commonjs/methods',
  '../../../node_modules/react-native-permissions/dist/commonjs/permissions',
];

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

  const fakes = createNativeFakes(platform);
  const nativeModules = require('react-native').NativeModules;
  const platformConstants = nativeModules.PlatformConstants.getConstants();
  Object.assign(nativeModules, fakes, ABSENT_MODULES[platform]);
  if (platform === 'android') {
    nativeModules.PlatformConstants = {
      getConstants: () => ({ ...platformConstants, Version: androidApiLevel }),
    };
  }

  // Nitro is vision-camera's bridge to native code.
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: { createHybridObject: (name: string) => nativeModules[name] },
    getHostComponent: () => null,
  }));
  return fakes;
}
