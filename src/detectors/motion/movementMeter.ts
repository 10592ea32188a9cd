import type { AccelerometerSample } from '../../device/sensors';
import { getMotionThresholdMps2, type Vector } from '../../models/motion';
import { computeBaseline } from './baseline';
import { createMeanFilter } from './meanFilter';
import { appendMean, type MeanHistory } from './meanHistory';
import { createMotionRule } from './motionRule';
import { classifyMovement } from './movement';
import { getDistance } from './vectors';

export interface MovementReading {
  /** The distance from the baseline, or from the last second's average until there is one. */
  deviationMps2: number;
  /** The deviation limit in force. */
  thresholdMps2: number;
  /** True when an armed rule would count this reading towards a trigger. */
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
    history = appendMean(history, mean);
    const armedBaseline = getBaseline();
    const baseline = armedBaseline ?? trialBaseline ?? computeBaseline(history);
    const deviationMps2 = getDistance(mean, baseline);
    const thresholdMps2 = getMotionThresholdMps2(isInVehicle());
    onReading({
      deviationMps2,
      thresholdMps2,
      isMoving:
        deviationMps2 > thresholdMps2 ||
        classifyMovement(history, baseline, isInVehicle()).length > 0,
      hasTriggered: hasTrialTriggered && armedBaseline === null,
    });
  });

  return sample => {
    hasTrialTriggered = false;
    trialRule.pushSample(sample);
    pushToMeanFilter(sample);
  };
}
