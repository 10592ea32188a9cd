import type { Device } from '../../src/device/device';
import type { Source } from '../../src/device/source';
import { installNativeModules } from './native/installNativeModules';
import { type PlatformName } from './native/nativeFakes';
import { emitDeviceEvent } from './native/nativeEvents';

/** Longer than the adapters' timeout for a native call. */
export const HANG_RECOVERY_MS = 5000;

// Modules are loaded inside each test, so with a cold cache the first one also runs Babel.
jest.setTimeout(120_000);

/** The errors that have reached React Native's global handler in the current test. */
export const reportedErrors: unknown[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  reportedErrors.length = 0;
  ErrorUtils.setGlobalHandler(error => reportedErrors.push(error));
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Creates the real adapters on the native fakes that were installed last. */
export function loadDevice(): Device {
  return require('../../src/modules/phoneDevice').createPhoneDevice();
}

export function createPhone(platform: PlatformName, androidApiLevel?: number) {
  const native = installNativeModules(platform, androidApiLevel);
  return { native, device: loadDevice() };
}

export function advanceTime(durationMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function flushPromises(): Promise<void> {
  return advanceTime(0);
}

export async function setAppState(state: 'active' | 'inactive' | 'background'): Promise<void> {
  emitDeviceEvent('appStateDidChange', { app_state: state });
  await flushPromises();
}

/** Subscribes to `source` and waits until its asynchronous setup has finished. */
export async function recordValues<Value>(source: Source<Value>) {
  const values: Value[] = [];
  const unsubscribe = source.subscribe(value => values.push(value));
  await flushPromises();
  return { values, unsubscribe };
}

export function createPlaybackCallbacks() {
  return { onStart: jest.fn(), onEnd: jest.fn() };
}
