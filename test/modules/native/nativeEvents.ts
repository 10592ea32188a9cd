/** Emits a device event, as a native module does, into the current module registry. */
export function emitDeviceEvent(eventName: string, payload?: unknown): void {
  require('react-native').DeviceEventEmitter.emit(eventName, payload);
}

/** Native callbacks never run before the native call has returned. */
export function invokeAsync(callback: () => void): void {
  Promise.resolve().then(callback);
}

/** The result of a native call that hangs. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

/** A TurboModule event emitter property, with `emit` and `enable` methods for tests. */
export function createTurboEvent<Payload = void>({ isEnabled } = { isEnabled: true }) {
  const listeners = new Set<(payload: Payload) => void>();

  function addListener(listener: (payload: Payload) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }

  return Object.assign(addListener, {
    enable() {
      isEnabled = true;
    },
    emit(payload: Payload) {
      if (isEnabled) {
        listeners.forEach(listener => listener(payload));
      }
    },
  });
}

/** The methods that NativeEventEmitter requires of a native module. */
export const EMITTER_METHODS = { addListener() {}, removeListeners() {} };
