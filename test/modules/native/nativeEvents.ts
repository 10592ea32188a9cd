/** Emits a device event, as a native module does, into the current module registry. */
export function emitDeviceEvent(eventName: string, payload?: unknown): void {
  require('react-native').DeviceEventEmitter.emit(eventName, payload);
}

/** Native callbacks never run before the native call has returned. */
export function invokeAsync(callback: () => void): void {
  Promise.resolve().then(callback);
}

/** A TurboModule event emitter property, with an `emit` method for tests. */
export function createTurboEvent<Payload = void>() {
  const listeners = new Set<(payload: Payload) => void>();

  function addListener(listener: (payload: Payload) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }

  return Object.assign(addListener, {
    emit: (payload: Payload) => listeners.forEach(listener => listener(payload)),
  });
}

/** The methods that NativeEventEmitter requires of a native module. */
export const EMITTER_METHODS = { addListener() {}, removeListeners() {} };
