import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../src/device/clock';
import type { Unsubscribe } from '../../src/device/source';
import type { FakePhone } from './fakePhone';
import { IDLE_OUTPUTS, type PhoneState, type ProcessOutputs } from './phoneState';

type ResourceList = 'playbacks' | 'openSensors' | 'cameraSessions';

/** One run of the app. Once killed, it receives no callbacks and cannot change the phone. */
export interface FakeProcess {
  phone: FakePhone;
  clock: Clock;
  outputs: StoreApi<ProcessOutputs>;
  observePhone<Value>(
    selectValue: (state: PhoneState) => Value,
    listener: (value: Value) => void,
  ): Unsubscribe;
  /** Adds `resource` to an output list. The returned function removes it and is idempotent. */
  acquireResource<List extends ResourceList>(
    list: List,
    resource: ProcessOutputs[List][number],
  ): () => void;
  /** Runs `operation` as an asynchronous system call, which never completes after a kill. */
  callSystem<Result>(operation: () => Result | Promise<Result>): Promise<Result>;
  isAlive(): boolean;
  kill(): void;
}

export function createFakeProcess(phone: FakePhone): FakeProcess {
  const outputs = createStore(() => IDLE_OUTPUTS);
  const cleanups = new Set<() => void>();
  let isAlive = true;

  function registerCleanup(cleanup: () => void): () => void {
    if (isAlive) {
      cleanups.add(cleanup);
    } else {
      cleanup();
    }
    return () => {
      cleanups.delete(cleanup);
      cleanup();
    };
  }

  return {
    phone,
    outputs,
    clock: {
      getEpochMs: phone.clock.getEpochMs,
      getMonotonicMs: phone.clock.getMonotonicMs,
      startTimer(delayMs, callback) {
        const cancelTimer = registerCleanup(
          phone.clock.startTimer(delayMs, () => {
            cancelTimer();
            callback();
          }),
        );
        return cancelTimer;
      },
    },
    observePhone: (selectValue, listener) =>
      registerCleanup(
        phone.state.subscribe((state, previousState) => {
          if (selectValue(state) !== selectValue(previousState)) {
            listener(selectValue(state));
          }
        }),
      ),
    acquireResource(list, resource) {
      let isHeld = true;
      outputs.setState({ [list]: [...outputs.getState()[list], resource] });
      return () => {
        if (isHeld) {
          isHeld = false;
          const resources: unknown[] = [...outputs.getState()[list]];
          resources.splice(resources.indexOf(resource), 1);
          outputs.setState({ [list]: resources });
        }
      };
    },
    async callSystem(operation) {
      if (isAlive) {
        const result = await operation();
        if (isAlive) {
          return result;
        }
      }
      return new Promise(() => {});
    },
    isAlive: () => isAlive,
    kill() {
      isAlive = false;
      cleanups.forEach(cleanup => cleanup());
      outputs.setState(IDLE_OUTPUTS);
    },
  };
}
