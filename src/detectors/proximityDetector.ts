import { defineStateDetector } from './stateDetector';

export const PROXIMITY_CONFIRM_MS = 200;

export const proximityDetector = defineStateDetector({
  sensorId: 'proximity',
  capability: 'hasProximitySensor',
  confirmMs: PROXIMITY_CONFIRM_MS,
  createBaseline: ({ isNear }) => ({ isNear }),
  shouldFire: ({ isNear }, baseline) => isNear !== baseline.isNear,
  handleFire: ({ isNear }, { triggerAlarm }) => triggerAlarm({ cause: isNear ? 'covered' : null }),
});
