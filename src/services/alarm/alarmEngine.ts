import type { CancelTimer, Clock } from '../../device/clock';
import type { Stores } from '../../stores/stores';
import type { ErrorLog } from '../errors/errorLog';
import { getNextState, type AlarmInput } from './alarmMachine';
import type { AlarmState } from './alarmState';

const EFFECT_RETRY_DELAY_MS = 1000;

export interface StateTransition {
  input: AlarmInput;
  previousState: AlarmState;
  state: AlarmState;
}

/** Reconciles one part of the phone with the state. It runs after every transition. */
export type Effect = (transition: StateTransition) => void;

export interface AlarmEngine {
  /** An input that an effect dispatches is applied after the current transition's last effect. */
  dispatch(input: AlarmInput): void;
  /** Reruns the effects in a microtask. It has no effect until the stored state is restored. */
  requestRefresh(): void;
  /** Effects run in the order of their keys. One that throws is logged under its key and rerun. */
  setEffects(effects: Record<string, Effect>): void;
}

/** Runs the state machine on the detector, event and active alarm stores. */
export function createAlarmEngine(clock: Clock, stores: Stores, errorLog: ErrorLog): AlarmEngine {
  const pendingInputs: AlarmInput[] = [];
  let namedEffects: [string, Effect][] = [];
  let cancelEffectRetry: CancelTimer | null = null;
  let isDispatching = false;
  let isRefreshPending = false;
  let isRestored = false;

  function applyInput(input: AlarmInput): void {
    const previousState = {
      detectors: stores.detectors.getState(),
      events: stores.events.getState().items,
      activeAlarm: stores.activeAlarm.getState(),
    };
    const now = { epochMs: clock.getEpochMs(), monotonicMs: clock.getMonotonicMs() };
    const state = getNextState(previousState, input, now);
    if (state.events !== previousState.events) {
      stores.events.setState({ items: state.events });
    }
    stores.detectors.setState(state.detectors, true);
    stores.activeAlarm.setState(state.activeAlarm, true);
    runEffects({ input, previousState, state });
  }

  function runEffects(transition: StateTransition): void {
    for (const [name, applyEffect] of namedEffects) {
      try {
        applyEffect(transition);
      } catch (error) {
        errorLog.logError(`${name} effect`, error);
        cancelEffectRetry?.();
        cancelEffectRetry = clock.startTimer(EFFECT_RETRY_DELAY_MS, requestRefresh);
      }
    }
  }

  function dispatch(input: AlarmInput): void {
    isRestored ||= input.type === 'restore';
    pendingInputs.push(input);
    if (isDispatching) {
      return;
    }
    isDispatching = true;
    // The loop also visits the inputs that effects append.
    for (const pendingInput of pendingInputs) {
      errorLog.catchError(`${pendingInput.type} input`, () => applyInput(pendingInput));
    }
    pendingInputs.length = 0;
    isDispatching = false;
  }

  async function requestRefresh(): Promise<void> {
    if (isRestored && !isRefreshPending) {
      isRefreshPending = true;
      await Promise.resolve();
      isRefreshPending = false;
      dispatch({ type: 'refresh' });
    }
  }

  return {
    dispatch,
    requestRefresh,
    setEffects(effects) {
      namedEffects = Object.entries(effects);
    },
  };
}
