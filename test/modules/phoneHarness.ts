import type { Device } from '../../src/device/device';
import type { Source } from '../../src/device/source';
import { installNativeModules, type PlatformName } from './native/installNativeModules';
import { emitDeviceEvent } from './native/nativeEvents';

// Modules are loaded inside each test, so with a cold cache the first one also runs Babel.
jest.setTimeout(120_000);

beforeEach(() => {
  jest.useFakeTimers();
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
