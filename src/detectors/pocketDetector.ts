import { PROXIMITY_CONFIRM_MS } from './proximityDetector';
import { defineStateDetector } from './stateDetector';

export const pocketDetector = defineStateDetector({
  sensorId: 'proximity',
  capability: 'hasProximitySensor',
  confirmMs: PROXIMITY_CONFIRM_MS,
  // The phone goes into the pocket during the countdown, so activation has no precondition.
  checkPrecondition: ({ isNear }, phase) =>
    isNear || phase === 'activation' ? null : 'sensor_uncovered',
  shouldFire: ({ isNear }) => !isNear,
});
