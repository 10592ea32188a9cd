import { defineStateDetector } from './stateDetector';

export const headsetDetector = defineStateDetector({
  sensorId: 'headset',
  confirmMs: 500,
  checkPrecondition: ({ isPluggedIn }) => (isPluggedIn ? null : 'headset_unplugged'),
  shouldFire: ({ isPluggedIn }) => !isPluggedIn,
});
