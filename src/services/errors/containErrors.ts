import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '../../device/device';
import type { Source } from '../../device/source';
import type { Stores } from '../../stores/stores';
import type { ErrorLog } from './errorLog';

/** Makes a subscriber that throws harmless to the writer and to the other subscribers. */
export function containSubscriberErrors(stores: Stores, { catchError }: ErrorLog): void {
  for (const [name, store] of Object.entries<Pick<StoreApi<object>, 'subscribe'>>({ ...stores })) {
    const { subscribe } = store;
    store.subscribe = listener =>
      subscribe((state, previousState) =>
        catchError(`${name} subscriber`, () => listener(state, previousState)),
      );
  }
}

/**
 * Returns a device whose timers and system events log what their callbacks throw, and whose
 * vibrator never throws. The other outputs are retried by their users.
 */
export function containDeviceErrors(device: Device, { catchError }: ErrorLog): Device {
  const { clock, system, vibrator } = device;

  function containListeners<Value>(name: string, source: Source<Value>): Source<Value> {
    return {
      subscribe: listener => source.subscribe(value => catchError(name, () => listener(value))),
    };
  }

  return {
    ...device,
    clock: {
      ...clock,
      startTimer: (delayMs, callback) =>
        clock.startTimer(delayMs, () => catchError('timer', callback)),
    },
    system: {
      ...system,
      conditionChanges: containListeners('conditionChanges', system.conditionChanges),
      isForeground: {
        ...system.isForeground,
        ...containListeners('isForeground', system.isForeground),
      },
    },
    vibrator: {
      startVibration: durationMs =>
        catchError('vibrator', () => vibrator.startVibration(durationMs)),
      cancelVibration: () => catchError('vibrator', () => vibrator.cancelVibration()),
    },
  };
}
