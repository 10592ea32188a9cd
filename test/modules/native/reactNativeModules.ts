import { EMITTER_METHODS } from './nativeEvents';

/** React Native's own native modules that its Jest preset omits. */
export function createReactNativeModules() {
  return {
    Appearance: { ...EMITTER_METHODS, getColorScheme: () => 'light' },
    AppState: {
      ...EMITTER_METHODS,
      getConstants: jest.fn(() => ({ initialAppState: 'active' })),
      getCurrentAppState() {},
    },
    Vibration: { vibrate: jest.fn(), cancel: jest.fn() },
  };
}
