import { randomBytes } from 'node:crypto';
import { createContext, runInContext, type Script } from 'node:vm';
import { invokeAsync } from '../../modules/native/nativeEvents';
import {
  ABSENT_MODULES,
  type NativeFakes,
  type PlatformName,
} from '../../modules/native/nativeFakes';

/** A new V8 context has these, and the app cannot rely on Hermes for them. */
const V8_ONLY_GLOBALS = [
  'Atomics',
  'FinalizationRegistry',
  'SharedArrayBuffer',
  'WebAssembly',
  'console',
];
const ERROR_LOG_LEVEL = 3;
const SCREEN_METRICS = { width: 400, height: 800, scale: 2, fontScale: 1 };

type CallableModule = Record<string, (...args: unknown[]) => void>;

/** The native modules that Jest's preset replaces in the other tests. */
function createCoreModules(loggedErrors: string[]) {
  return {
    DeviceInfo: {
      getConstants: () => ({ Dimensions: { window: SCREEN_METRICS, screen: SCREEN_METRICS } }),
    },
    ExceptionsManager: {
      reportException({ isFatal, message }: { isFatal: boolean; message: string }) {
        if (isFatal) {
          loggedErrors.push(`Fatal: ${message}`);
        }
      },
    },
    NativeMicrotasksCxx: { queueMicrotask: invokeAsync },
    NativeReactNativeFeatureFlagsCxx: {
      enableIntersectionObserverByDefault: () => false,
      enableMutationObserverByDefault: () => false,
    },
    PlatformConstants: { getConstants: () => ({ Version: 36, osVersion: '26.0' }) },
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64'),
    },
    SourceCode: { getConstants: () => ({ scriptURL: 'assets://index.bundle' }) },
  };
}

/**
 * Runs `bundle` as a process without a screen does. Its only globals are those of the language
 * and those that Hermes and React Native's host install.
 */
export function runBundle(bundle: Script, platform: PlatformName, native: NativeFakes) {
  const loggedErrors: string[] = [];
  const callableModules: Record<string, () => CallableModule> = {};
  const context = createContext({
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
    RN$Bridgeless: true,
    RN$registerCallableModule(name: string, getModule: () => CallableModule) {
      callableModules[name] = getModule;
    },
    nativeLoggingHook(message: string, level: number) {
      if (level >= ERROR_LOG_LEVEL) {
        loggedErrors.push(message);
      }
    },
    nativeModuleProxy: {
      ...createCoreModules(loggedErrors),
      ...native,
      ...ABSENT_MODULES[platform],
    },
    nativePerformanceNow: () => performance.now(),
    // JavaScript timers never fire, as on Android with the screen off.
    setTimeout: () => 0,
    clearTimeout() {},
    setInterval: () => 0,
    clearInterval() {},
  });
  V8_ONLY_GLOBALS.forEach(name => runInContext(`delete globalThis.${name}`, context));
  bundle.runInContext(context);

  return {
    loggedErrors,
    emitDeviceEvent: (eventName: string, payload: unknown) =>
      callableModules.RCTDeviceEventEmitter().emit(eventName, payload),
  };
}
