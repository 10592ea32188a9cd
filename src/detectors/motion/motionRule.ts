import type { AccelerometerSample } from '../../device/sensors';
import { getMotionThresholdMps2, type MotionCause, type Vector } from '../../models/motion';
import { BASELINE_WINDOW_MS, computeBaseline, isSteady } from './baseline';
import { buildDeviationTrace } from './deviationTrace';
import { createMeanFilter, MEAN_WINDOW_MS, type Mean } from './meanFilter';
import { appendMean, type MeanHistory } from './meanHistory';
import { createTriggerCheck, type TriggerCheck } from './triggerCheck';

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
  /** Null until the first mean, since samples are the rule's only source of time. */
  startMs: number | null;
}

interface ArmedState {
  baseline: Vector | null;
  /** Null once `baseline` is final. */
  search: BaselineSearch | null;
  checkTrigger: TriggerCheck;
}

export function createMotionRule({
  isInVehicle,
  onBaseline,
  onTrigger,
}: MotionRuleOptions): MotionRule {
  let history: MeanHistory = [];
  let state: ArmedState | null = null;

  function handleMean(mean: Mean): void {
    history = appendMean(history, mean);
    if (!state) {
      return;
    }
    const { baseline, search, checkTrigger } = state;

    if (baseline) {
      const cause = checkTrigger(history, baseline, isInVehicle());
      if (cause) {
        state = null;
        onTrigger({
          cause,
          trace: buildDeviationTrace(history, baseline),
          traceThreshold: getMotionThresholdMps2(isInVehicle()),
        });
        return;
      }
    }

    if (search) {
      search.startMs ??= mean.timeMs - MEAN_WINDOW_MS;
      const elapsedMs = mean.timeMs - search.startMs;
      const hasSteadySecond = elapsedMs >= BASELINE_WINDOW_MS && isSteady(history);
      if (hasSteadySecond || elapsedMs >= search.timeoutMs) {
        state.search = null;
        state.baseline = computeBaseline(history);
        onBaseline(state.baseline);
      }
    }
  }

  function enterArmedState(baseline: Vector | null, search: BaselineSearch | null): void {
    state = { baseline, search, checkTrigger: createTriggerCheck() };
  }

  return {
    pushSample: createMeanFilter(handleMean),
    armAfterCountdown() {
      const provisionalBaseline = isSteady(history) ? computeBaseline(history) : null;
      enterArmedState(provisionalBaseline, { timeoutMs: BASELINE_TIMEOUT_MS, startMs: null });
      if (provisionalBaseline) {
        onBaseline(provisionalBaseline);
      }
    },
    armWithBaseline(baseline) {
      enterArmedState(baseline, null);
    },
    armWhenStill() {
      enterArmedState(null, { timeoutMs: Infinity, startMs: null });
    },
  };
}
