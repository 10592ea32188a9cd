import { defineStateDetector } from './stateDetector';

export const batteryFullDetector = defineStateDetector({
  sensorId: 'power',
  confirmMs: 0,
  checkPrecondition: ({ isPluggedIn }) => (isPluggedIn ? null : 'charger_unplugged'),
  shouldFire: ({ isPluggedIn, isFull, levelPercent }) =>
    isPluggedIn && (isFull || levelPercent >= 100),
});
