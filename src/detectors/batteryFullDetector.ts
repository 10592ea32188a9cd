import { isFullyCharged } from '../models/power';
import { POWER_CONFIRM_MS } from './chargerDetector';
import type { DetectorDefinition } from './detectorDefinition';
import { defineStateDetector } from './stateDetector';

const chargeDetector = defineStateDetector({
  sensorId: 'power',
  confirmMs: POWER_CONFIRM_MS,
  checkPrecondition(reading, phase) {
    if (!reading.isPluggedIn) {
      return 'charger_unplugged';
    }
    return phase === 'activation' && isFullyCharged(reading) ? 'already_full' : null;
  },
  shouldFire: reading => !reading.isPluggedIn || isFullyCharged(reading),
  handleFire: ({ isPluggedIn }, { triggerAlarm, abortDetector }) =>
    isPluggedIn ? triggerAlarm({}) : abortDetector('unplugged_before_full'),
});

export const batteryFullDetector: DetectorDefinition = {
  ...chargeDetector,
  startMonitor(context) {
    const monitor = chargeDetector.startMonitor(context);
    const unsubscribe = context.sensors.power.subscribe(({ isPluggedIn }) => {
      if (!isPluggedIn) {
        context.endAlarm('unplugged');
      }
    });
    return {
      // It never waits for the charger: found unplugged after a reboot, it turns off.
      handleArmed: () => context.saveBaseline({}),
      stop() {
        unsubscribe();
        monitor.stop();
      },
    };
  },
};
