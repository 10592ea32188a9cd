import { recordPhotoEvent } from '../support/scenarios';
import { PIN, startTestApp, WRONG_PIN } from '../support/testApp';

const GUARDED_COMMANDS = Object.entries({
  updatePreferences: ({ services }) => services.settings.updatePreferences({ volume: 0 }),
  setAttemptThreshold: ({ services }) => services.arming.setAttemptThreshold(5),
  setVehicleMode: ({ services }) => services.arming.setVehicleMode(true),
  revokeAdmin: ({ services }) => services.permissions.revokeAdmin(),
  clearHistory: ({ services }) => services.history.clearHistory(),
  markAllSeen: ({ services }) => services.history.markAllSeen(),
  deleteEvent: app => app.services.history.deleteEvent(app.getEvents()[0].id),
  deletePhoto: app => app.services.history.deletePhoto(app.getPhotos()[0]),
});

function getGuardedState(app) {
  const { settings, detectors, vehicleMode } = app.services.stores;
  return [
    settings.getState(),
    detectors.getState().wrong_password.threshold,
    vehicleMode.getState().isOn,
    app.phone.state.getState().permissions.admin,
    app.getEvents(),
  ];
}

describe.each([
  ['during the countdown', app => app.activateDetector('wifi')],
  ['while armed', app => app.armDetectors('wifi')],
  [
    'while the detectors are unread',
    app => {
      app.setPhone({ failingReads: ['detectors'] });
      return app.restartApp();
    },
  ],
])('%s', (_name, lockApp) => {
  let app;
  let initialState;

  beforeEach(async () => {
    app = await startTestApp();
    await recordPhotoEvent(app);
    await lockApp(app);
    initialState = getGuardedState(app);
  });

  test.each(GUARDED_COMMANDS)('%s has no effect', async (_command, runCommand) => {
    runCommand(app);
    await app.advanceTime(0);
    expect(getGuardedState(app)).toEqual(initialState);
  });

  test.each(GUARDED_COMMANDS)('%s takes effect after the PIN', async (_command, runCommand) => {
    await app.waitFor(app.services.appLock.unlockApp(PIN));
    runCommand(app);
    await app.advanceTime(0);
    expect(getGuardedState(app)).not.toEqual(initialState);
  });
});

describe('access to Settings and History', () => {
  const isUnlocked = app => app.services.stores.appLock.getState().isUnlocked;

  test.each([
    [PIN, true],
    [WRONG_PIN, false],
  ])('after PIN %s has isUnlocked=%s', async (pin, expected) => {
    const app = await startTestApp();
    await app.waitFor(app.services.appLock.unlockApp(pin));
    expect(isUnlocked(app)).toBe(expected);
  });

  test('locks again on leaving the app', async () => {
    const app = await startTestApp();
    await app.waitFor(app.services.appLock.unlockApp(PIN));
    app.setPhone({ isForeground: false });
    expect(isUnlocked(app)).toBe(false);
  });

  test('stays locked if the owner leaves while the PIN is being verified', async () => {
    const app = await startTestApp();
    const verification = app.services.appLock.unlockApp(PIN);
    app.services.appLock.lockApp();
    await app.waitFor(verification);
    expect(isUnlocked(app)).toBe(false);
  });
});
