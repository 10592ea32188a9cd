import { getDefaultTurnOffIds } from '../../src/models/detectorTraits';
import { startArmedApp } from '../support/scenarios';
import { PIN } from '../support/testApp';

test('one PIN turns off the chosen detectors only', async () => {
  const ids = ['motion', 'wifi', 'wrong_password'];
  const app = await startArmedApp(ids);
  await app.waitFor(app.services.stop.turnOffWithPin(['motion', 'wifi'], PIN));
  expect(ids.map(id => app.getDetectorState(id))).toEqual(['off', 'off', 'armed']);
});

test.each([
  [['motion', 'wrong_password', 'clap_find'], ['motion']],
  [['wrong_password'], ['wrong_password']],
])('with %j on, %j is preselected', (activeIds, expectedIds) => {
  expect(getDefaultTurnOffIds(activeIds)).toEqual(expectedIds);
});

test('a tap on the ongoing notification requests the keypad', async () => {
  const app = await startArmedApp(['wifi']);
  await app.leaveApp();
  await app.pressServiceNotification();
  expect(app.services.stores.turnOff.getState().isRequested).toBe(true);
});

describe('turning off without a second PIN', () => {
  let app;

  beforeEach(async () => {
    app = await startArmedApp(['wifi', 'charger'], { phone: { isChargerPluggedIn: true } });
  });

  async function stopChargerAlarm() {
    await app.changePhone({ isChargerPluggedIn: false });
    await app.enterPin(PIN);
  }

  function turnOffWifi() {
    app.services.stop.turnOffWithoutPin(['wifi']);
    return app.getDetectorState('wifi');
  }

  test('works within 10 s of stopping an alarm', async () => {
    await stopChargerAlarm();
    await app.advanceTime(9900);
    expect(turnOffWifi()).toBe('off');
  });

  test.each([
    ['10 s', () => app.advanceTime(10_000)],
    ['leaving the app and returning', () => app.leaveApp().then(() => app.openApp())],
    ['activating a detector', () => app.activateDetector('motion')],
    ['a restart', () => app.restartApp()],
  ])('is refused after %s', async (_name, endWaiver) => {
    await stopChargerAlarm();
    await endWaiver();
    expect(turnOffWifi()).toBe('armed');
  });

  test('is refused when the alarm was stopped over the lock screen', async () => {
    await app.lockScreen();
    await app.changePhone({ isChargerPluggedIn: false });
    // This keeps the app in the foreground after the alarm.
    app.phone.setCallFault('system.setShowOverLockScreen', { mode: 'throw' });
    await app.enterPin(PIN);
    expect(turnOffWifi()).toBe('armed');
  });

  test('is refused after a PIN that stopped no alarm', async () => {
    await app.enterPin(PIN);
    expect(turnOffWifi()).toBe('armed');
  });
});
