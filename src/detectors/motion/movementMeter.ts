import type { AccelerometerSample } from '../../device/sensors';
import type { Vector } from '../../models/motion';
import { computeBaseline } from './baseline';
import { getMotionLimits } from './limits';
import { createMeanFilter } from './meanFilter';
import { appendToHistory, type MeanHistory } from './meanHistory';
import { createMotionRule } from './motionRule';
import { classifyMovement, measureMovement } from './movement';

export interface MovementReading {
  /** The distance from the baseline, or from the last second's average until there is one. */
  deviationMps2: number;
  /** The deviation limit in force. */
  thresholdMps2: number;
  /** True when an armed rule in still surroundings would count this reading towards a trigger. */
  isMoving: boolean;
  /** True on the reading at which the trial rule fired. Always false while there is a baseline. */
  hasTriggered: boolean;
}

export interface MovementMeterOptions {
  /** The armed detector's baseline. While it is null, the meter runs a trial rule of its own. */
  getBaseline(): Vector | null;
  isInVehicle(): boolean;
}

/** Turns raw samples into one reading per mean, for the live trace. */
export function createMovementMeter(
  { getBaseline, isInVehicle }: MovementMeterOptions,
  onReading: (reading: MovementReading) => void,
): (sample: AccelerometerSample) => void {
  let history: MeanHistory = [];
  let trialBaseline: Vector | null = null;
  let hasTrialTriggered = false;

  const trialRule = createMotionRule({
    isInVehicle,
    onBaseline(baseline) {
      trialBaseline = baseline;
    },
    onTrigger() {
      hasTrialTriggered = true;
      trialRule.armWhenStill();
    },
  });
  trialRule.armWhenStill();

  const pushToMeanFilter = createMeanFilter(mean => {
    history = appendToHistory(history, mean);
    const armedBaseline = getBaseline();
    const baseline = armedBaseline ?? trialBaseline ?? computeBaseline(history);
    const movement = measureMovement(history, baseline);
    const limits = getMotionLimits(isInVehicle(), 0);
    onReading({
      deviationMps2: movement.deviationMps2,
      thresholdMps2: limits.deviationMps2,
      isMoving:
        movement.deviationMps2 > limits.deviationMps2 ||
        classifyMovement(movement, limits).length > 0,
      hasTriggered: hasTrialTriggered && armedBaseline === null,
    });
  });

  return sample => {
    hasTrialTriggered = false;
    trialRule.pushSample(sample);
    pushToMeanFilter(sample);
  };
}
