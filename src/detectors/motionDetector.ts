import type { DetectorDefinition } from './detectorDefinition';
import { createMotionRule } from './motion/motionRule';

export const motionDetector: DetectorDefinition = {
  sensorId: 'accelerometer',
  capability: 'hasAccelerometer',
  startMonitor({ sensors, getDetector, saveBaseline, triggerAlarm }) {
    const rule = createMotionRule({
      isInVehicle: () => false,
      onBaseline: acceleration => saveBaseline({ acceleration }),
      onTrigger: triggerAlarm,
    });
    return {
      handleArmed(reason) {
        const storedBaseline = getDetector().baseline?.acceleration;
        if (reason === 'countdownEnd') {
          rule.armAfterCountdown();
        } else if (storedBaseline) {
          rule.armWithBaseline(storedBaseline);
        } else {
          rule.armWhenStill();
        }
      },
      stop: sensors.accelerometer.subscribe(rule.pushSample),
    };
  },
};
