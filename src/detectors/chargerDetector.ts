import { defineStateDetector } from './stateDetector';

export const chargerDetector = defineStateDetector({
  sensorId: 'power',
  confirmMs: 500,
  checkPrecondition: ({ isPluggedIn }) => (isPluggedIn ? null : 'charger_unplugged'),
  shouldFire: ({ isPluggedIn }) => !isPluggedIn,
});
