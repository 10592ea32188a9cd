import type { Clock } from '../../device/clock';
import type { AlarmEvent } from '../../models/alarmEvent';
import type { Stores } from '../../stores/stores';
import { getNextState, type AlarmInput } from './alarmMachine';
import { getOpenEvents, type AlarmState } from './alarmState';

export interface StateTransition {
  input: AlarmInput;
  previousState: AlarmState;
  state: AlarmState;
  openEvents: readonly AlarmEvent[];
}

/** Brings one part of the phone into line with the state. It runs after every step. */
export type Effect = (step: StateTransition) => void;

export interface AlarmEngine {
  /** An input that an effect dispatches is applied after the current step's last effect. */
  dispatch(input: AlarmInput): void;
  /** Effects run in the order in which they were added. */
  addEffects(...effects: Effect[]): void;
  /** The open events as of the last step. */
  getRingingEvents(): readonly AlarmEvent[];
}

/** Runs the state machine on the detector and event stores. */
export function createAlarmEngine(clock: Clock, stores: Stores): AlarmEngine {
  const effects: Effect[] = [];
  const pendingInputs: AlarmInput[] = [];
  let isDispatching = false;
  let openEvents: readonly AlarmEvent[] = [];

  function runStep(input: AlarmInput): void {
    const previousState = {
      detectors: stores.detectors.getState(),
      events: stores.events.getState().items,
    };
    const state = getNextState(previousState, input, clock.getEpochMs());
    if (state.events !== previousState.events) {
      stores.events.setState({ items: state.events });
    }
    stores.detectors.setState(state.detectors, true);
    openEvents = getOpenEvents(state);
    const step = { input, previousState, state, openEvents };
    effects.forEach(applyEffect => applyEffect(step));
  }

  return {
    dispatch(input) {
      pendingInputs.push(input);
      if (isDispatching) {
        return;
      }
      isDispatching = true;
      try {
        for (let next = pendingInputs.shift(); next; next = pendingInputs.shift()) {
          runStep(next);
        }
      } finally {
        isDispatching = false;
      }
    },
    addEffects: (...newEffects) => effects.push(...newEffects),
    getRingingEvents: () => openEvents,
  };
}
