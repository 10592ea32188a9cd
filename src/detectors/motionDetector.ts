import type { DetectorDefinition } from './detectorDefinition';
import { createMotionRule } from './motion/motionRule';

export const motionDetector: DetectorDefinition = {
  sensorId: 'accelerometer',
  capability: 'hasAccelerometer',
  startMonitor({ sensors, getDetector, isInVehicle, saveBaseline, triggerAlarm }) {
    const rule = createMotionRule({
      isInVehicle,
      onBaseline: acceleration => saveBaseline({ acceleration }),
      onTrigger: triggerAlarm,
    });
    return {
      handleArmed() {
        const { baseline, isRearmed } = getDetector();
        if (baseline?.acceleration) {
          rule.armWithBaseline(baseline.acceleration);
        } else if (isRearmed) {
          rule.armWhenStill();
        } else {
          rule.armAfterCountdown();
        }
      },
      stop: sensors.accelerometer.subscribe(rule.pushSample),
    };
  },
};
