import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../src/device/clock';
import type { Source, Unsubscribe } from '../../src/device/source';
import type { FakePhone } from './fakePhone';
import { IDLE_OUTPUTS, type PhoneState, type ProcessOutputs } from './phoneState';
import { canKeepRunning, isServiceRestricted } from './platformRules';
import { createProcessScheduler } from './processScheduler';

/** How long after an exempt launch Android allows a service to start from the background. */
const LAUNCH_EXEMPTION_MS = 20_000;
/** The app's native code holds a wake lock for this long after a launch in the background. */
const LAUNCH_WAKE_LOCK_MS = 30_000;

/** 'exempt' is a launch in the background that may start a foreground service. */
export type LaunchKind = 'user' | 'background' | 'exempt';

type ResourceList = 'playbacks' | 'openSensors' | 'cameraSessions';

/** One run of the app. Once killed, it receives no callbacks and cannot change the phone. */
export interface FakeProcess {
  phone: FakePhone;
  clock: Clock;
  outputs: StoreApi<ProcessOutputs>;
  /** Errors that escape a timer or a listener. With no subscriber they are rethrown. */
  uncaughtErrors: Source<unknown>;
  /** Changes made during a suspension arrive on resuming, as one change to the latest value. */
  observePhone<Value>(
    selectValue: (state: PhoneState) => Value,
    listener: (value: Value) => void,
  ): Unsubscribe;
  /** Adds `resource` to an output list. The returned function removes it and is idempotent. */
  acquireResource<List extends ResourceList>(
    list: List,
    resource: ProcessOutputs[List][number],
  ): () => void;
  /** Runs `operation` as a system call, which does not complete while suspended or after a kill. */
  callSystem<Result>(operation: () => Result | Promise<Result>): Promise<Result>;
  hasLaunchExemption(): boolean;
  getTimerCount(): number;
  /** True while iOS has suspended the process, or Android's CPU sleeps. */
  isSuspended(): boolean;
  isAlive(): boolean;
  /** Ends the process, with no automatic restart. */
  kill(): void;
}

export function createFakeProcess(phone: FakePhone, launchKind: LaunchKind = 'user'): FakeProcess {
  const outputs = createStore(() => IDLE_OUTPUTS);
  const errorListeners = new Set<(error: unknown) => void>();
  const scheduler = createProcessScheduler(phone.clock, reportUncaughtError);
  const launchMs = phone.clock.getMonotonicMs();
  const subscriptions = new Set([
    phone.state.subscribe(applyPlatformRules),
    outputs.subscribe(applyPlatformRules),
  ]);
  let isAlive = true;
  let cancelLaunchWakeLock =
    launchKind === 'user'
      ? null
      : phone.clock.startTimer(LAUNCH_WAKE_LOCK_MS, releaseLaunchWakeLock);
  applyPlatformRules();

  function releaseLaunchWakeLock(): void {
    cancelLaunchWakeLock = null;
    applyPlatformRules();
  }

  function reportUncaughtError(error: unknown): void {
    if (errorListeners.size === 0) {
      throw error;
    }
    errorListeners.forEach(listener => listener(error));
  }

  function applyPlatformRules(): void {
    if (outputs.getState().foregroundService && isServiceRestricted(phone.state.getState())) {
      outputs.setState({ foregroundService: null });
    }
    const hasLaunchWakeLock = cancelLaunchWakeLock !== null;
    scheduler.setRunnable(
      hasLaunchWakeLock || canKeepRunning(phone.state.getState(), outputs.getState()),
    );
  }

  return {
    phone,
    outputs,
    clock: {
      getEpochMs: phone.clock.getEpochMs,
      getMonotonicMs: phone.clock.getMonotonicMs,
      startTimer: scheduler.startTimer,
    },
    uncaughtErrors: {
      subscribe(listener) {
        errorListeners.add(listener);
        return () => errorListeners.delete(listener);
      },
    },
    observePhone(selectValue, listener) {
      let lastValue = selectValue(phone.state.getState());
      const unsubscribe = phone.state.subscribe(() => scheduler.dispatchCallback(emitChange));
      subscriptions.add(unsubscribe);

      function emitChange(): void {
        const value = selectValue(phone.state.getState());
        if (subscriptions.has(unsubscribe) && value !== lastValue) {
          lastValue = value;
          listener(value);
        }
      }

      return () => {
        subscriptions.delete(unsubscribe);
        unsubscribe();
      };
    },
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
      if (!isAlive) {
        return new Promise(() => {});
      }
      try {
        return await operation();
      } finally {
        await new Promise<void>(scheduler.dispatchCallback);
      }
    },
    hasLaunchExemption: () =>
      launchKind === 'exempt' && phone.clock.getMonotonicMs() - launchMs <= LAUNCH_EXEMPTION_MS,
    getTimerCount: scheduler.getTimerCount,
    isSuspended: scheduler.isSuspended,
    isAlive: () => isAlive,
    kill() {
      if (isAlive) {
        isAlive = false;
        scheduler.stop();
        cancelLaunchWakeLock?.();
        subscriptions.forEach(unsubscribe => unsubscribe());
        outputs.setState(IDLE_OUTPUTS);
        phone.state.setState({ previousExitAt: phone.clock.getEpochMs() });
      }
    },
  };
}
