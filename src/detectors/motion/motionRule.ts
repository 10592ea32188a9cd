import type { AccelerometerSample } from '../../device/sensors';
import type { MotionCause, Vector } from '../../models/motion';
import { createBackgroundEstimator, type BackgroundEstimator } from './background';
import { BASELINE_WINDOW_MS, computeBaseline, isSteady } from './baseline';
import { buildDeviationTrace } from './deviationTrace';
import { getMotionLimits } from './limits';
import { createMeanFilter, type Mean } from './meanFilter';
import { appendToHistory, getLatestEntries, type MeanHistory } from './meanHistory';
import { classifyMovement, measureMovement } from './movement';
import { findTriggerCause, type ClassifiedMovement } from './triggerCheck';

const BASELINE_TIMEOUT_MS = 5000;

export interface MotionTrigger {
  cause: MotionCause;
  /** The last 3 s of deviation in m/s², as 30 values, oldest first. */
  trace: number[];
  /** The deviation limit in force at the trigger, in m/s². */
  traceThreshold: number;
}

export interface MotionRuleOptions {
  /** Read at each mean, since the setting can change while the rule is armed. */
  isInVehicle(): boolean;
  /** Called at most twice per arming: for the countdown's last second, and for the final value. */
  onBaseline(baseline: Vector): void;
  onTrigger(trigger: MotionTrigger): void;
}

/** Idle until one of the arm methods is called, and again after `onTrigger`. */
export interface MotionRule {
  /** Takes every raw sample, also while idle. */
  pushSample(sample: AccelerometerSample): void;
  /**
   * Takes the first steady second as the baseline, or the latest second after 5 s. Until then the
   * countdown's last second serves as the baseline, if it was steady.
   */
  armAfterCountdown(): void;
  /** Judges against a stored `baseline` from the next mean on. */
  armWithBaseline(baseline: Vector): void;
  /** Takes the first steady second as the baseline, without a timeout. */
  armWhenStill(): void;
}

interface BaselineSearch {
  timeoutMs: number;
  /** Excludes gaps, so a jump in the timestamps does not end the search. */
  elapsedMs: number;
}

interface ArmedState {
  baseline: Vector | null;
  /** Null once `baseline` is final. */
  search: BaselineSearch | null;
  background: BackgroundEstimator;
  /** The last 3 s since the first baseline, oldest first. */
  movements: ClassifiedMovement[];
}

export function createMotionRule({
  isInVehicle,
  onBaseline,
  onTrigger,
}: MotionRuleOptions): MotionRule {
  let history: MeanHistory = [];
  let armedState: ArmedState | null = null;

  function handleMean(mean: Mean): void {
    const previousTimeMs = history[history.length - 1]?.timeMs ?? -Infinity;
    history = appendToHistory(history, mean);

    if (armedState?.baseline) {
      const trigger = checkTrigger(armedState, armedState.baseline);
      if (trigger) {
        armedState = null;
        onTrigger(trigger);
        return;
      }
    }

    if (armedState?.search) {
      const { search } = armedState;
      search.elapsedMs += Math.min(mean.timeMs - previousTimeMs, mean.continuousMs);
      const hasSteadySecond =
        search.elapsedMs >= BASELINE_WINDOW_MS && isSteady(history, isInVehicle());
      if (hasSteadySecond || search.elapsedMs >= search.timeoutMs) {
        armedState.search = null;
        setBaseline(armedState, hasSteadySecond);
      }
    }
  }

  function checkTrigger(state: ArmedState, baseline: Vector): MotionTrigger | null {
    const movement = measureMovement(history, baseline);
    const backgroundMps2 = state.background.updateEstimate(movement.verticalMps2);
    const limits = getMotionLimits(isInVehicle(), backgroundMps2);
    const kinds = classifyMovement(movement, limits);
    state.movements = appendToHistory(state.movements, { ...movement, kinds });

    const cause = findTriggerCause(state.movements, limits);
    if (!cause) {
      return null;
    }
    const trace = buildDeviationTrace(history, baseline);
    return { cause, trace, traceThreshold: limits.deviationMps2 };
  }

  function setBaseline(state: ArmedState, isSteadySecond: boolean): void {
    // A second that is unsteady, or follows the first baseline, may be part of a theft.
    if (isSteadySecond && !state.baseline) {
      state.background.initializeFromMeans(getLatestEntries(history, BASELINE_WINDOW_MS));
    }
    state.baseline = computeBaseline(history);
    onBaseline(state.baseline);
  }

  return {
    pushSample: createMeanFilter(handleMean),
    armAfterCountdown() {
      armedState = createArmedState(null, { timeoutMs: BASELINE_TIMEOUT_MS, elapsedMs: 0 });
      if (isSteady(history, isInVehicle())) {
        setBaseline(armedState, true);
      }
    },
    armWithBaseline(baseline) {
      armedState = createArmedState(baseline, null);
    },
    armWhenStill() {
      armedState = createArmedState(null, { timeoutMs: Infinity, elapsedMs: 0 });
    },
  };
}

function createArmedState(baseline: Vector | null, search: BaselineSearch | null): ArmedState {
  return { baseline, search, background: createBackgroundEstimator(), movements: [] };
}
