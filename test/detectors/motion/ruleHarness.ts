import {
  createMotionRule,
  type MotionRule,
  type MotionTrigger,
} from '../../../src/detectors/motion/motionRule';
import type { Vector } from '../../../src/models/motion';
import {
  createOffsetSignal,
  createRestSignal,
  GRAVITY_MPS2,
  sampleSignal,
  type MotionSignal,
} from '../../signals/motionSignals';

/** Every position of an event within a 100 ms window, at a 10 ms sample interval. */
export const PHASES_MS = [0, 10, 20, 30, 40, 50, 60, 70, 80, 90];

export interface RuleHarness {
  rule: MotionRule;
  baselines: Vector[];
  triggers: MotionTrigger[];
  /** Feeds `signal` to the rule, continuing from the end of the previous call. */
  playSignal(signal: MotionSignal, durationMs: number, intervalMs?: number): void;
  /** Advances time without samples. */
  skipTime(durationMs: number): void;
}

export function createHarness(isInVehicle = () => false): RuleHarness {
  const baselines: Vector[] = [];
  const triggers: MotionTrigger[] = [];
  const rule = createMotionRule({
    isInVehicle,
    onBaseline: baseline => baselines.push(baseline),
    onTrigger: trigger => triggers.push(trigger),
  });
  // Phones report a fractional time since boot.
  let startMs = 86_400_123.25;

  return {
    rule,
    baselines,
    triggers,
    playSignal(signal, durationMs, intervalMs) {
      sampleSignal(signal, { startMs, durationMs, intervalMs }).forEach(rule.pushSample);
      startMs += durationMs;
    },
    skipTime(durationMs) {
      startMs += durationMs;
    },
  };
}

/** A rule with its final baseline, at rest, `phaseMs` into a window. */
export function createArmedHarness(phaseMs = 0, isInVehicle = () => false): RuleHarness {
  const harness = createHarness(isInVehicle);
  harness.rule.armAfterCountdown();
  harness.playSignal(createRestSignal(), 4000 + phaseMs);
  return harness;
}

export function createSteadySignal(offset: Partial<Vector>): MotionSignal {
  return createOffsetSignal(() => offset);
}

/** The sum of two signals, with gravity counted once. */
export function addSignals(firstSignal: MotionSignal, secondSignal: MotionSignal): MotionSignal {
  return elapsedMs => {
    const first = firstSignal(elapsedMs);
    const second = secondSignal(elapsedMs);
    return { x: first.x + second.x, y: first.y + second.y, z: first.z + second.z - GRAVITY_MPS2 };
  };
}
