import { createLiftSignal, createRideSignal } from '../signals/motionSignals';
import { restartAfter } from '../support/scenarios';
import { MINUTE_MS, PIN, startTestApp } from '../support/testApp';

const isVehicleModeOn = app => app.services.stores.vehicleMode.getState().isOn;

async function startAppWithVehicleMode(isOn = true) {
  const app = await startTestApp();
  app.services.arming.setVehicleMode(isOn);
  await app.advanceTime(0);
  return app;
}

test.each([
  [false, 'triggered'],
  [true, 'armed'],
])('with isOn=%s, a ride leaves Motion %s', async (isOn, expectedState) => {
  const app = await startAppWithVehicleMode(isOn);
  await app.armDetectors('motion');
  app.phone.playMotion(createRideSignal());
  await app.advanceTime(30_000);
  expect(app.getDetectorState('motion')).toBe(expectedState);
});

test('an event keeps the limit that was in force', async () => {
  const app = await startAppWithVehicleMode();
  await app.armDetectors('motion');
  app.phone.playMotion(createLiftSignal());
  await app.advanceTime(5000);
  expect(app.getEvents()).toMatchObject([{ traceThreshold: 4 }]);
});

test.each([
  [59, true],
  [60, false],
])('%i minutes after Motion went Off, isOn=%s', async (minutes, expected) => {
  const app = await startAppWithVehicleMode();
  await app.armDetectors('motion');
  await app.skipTime(120 * MINUTE_MS);
  await app.waitFor(app.services.stop.turnOffWithPin(['motion'], PIN));
  await app.skipTime(minutes * MINUTE_MS);
  expect(isVehicleModeOn(app)).toBe(expected);
});

test.each([
  [59, true],
  [60, false],
])('after the app was closed for %i minutes, isOn=%s', async (minutes, expected) => {
  const app = await startAppWithVehicleMode();
  await restartAfter(app, minutes * MINUTE_MS);
  expect(isVehicleModeOn(app)).toBe(expected);
});
