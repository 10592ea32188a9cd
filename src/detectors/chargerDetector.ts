import { defineStateDetector } from './stateDetector';

export const POWER_CONFIRM_MS = 500;

export const chargerDetector = defineStateDetector({
  sensorId: 'power',
  confirmMs: POWER_CONFIRM_MS,
  checkPrecondition: ({ isPluggedIn }) => (isPluggedIn ? null : 'charger_unplugged'),
  shouldFire: ({ isPluggedIn }) => !isPluggedIn,
});
