import { createLiftSignal, createSlowCarrySignal } from '../signals/motionSignals';
import { createWhistle } from '../signals/soundSignals';
import { startArmedApp, startRingingApp } from '../support/scenarios';
import { MINUTE_MS, PIN, startTestApp } from '../support/testApp';

const PLUGGED_IN = { isChargerPluggedIn: true, isHeadsetPluggedIn: true };
const STOPPED_TITLE = 'Lapwing has stopped watching';

const getTitles = app => app.getNotifications().map(({ title }) => title);

describe.each(['android', 'ios'])('on a locked %s phone', platform => {
  test.each([
    ['motion', app => app.phone.playMotion(createLiftSignal())],
    ['charger', app => app.setPhone({ isChargerPluggedIn: false })],
    ['battery_full', app => app.setPhone({ batteryPercent: 100 })],
    ['headset', app => app.setPhone({ isHeadsetPluggedIn: false })],
    ['wifi', app => app.setPhone({ isWifiConnected: false })],
    ['clap_find', app => app.phone.playAudio(createWhistle())],
  ])('%s rings', async (id, causeTrigger) => {
    const app = await startTestApp({ phone: { platform, ...PLUGGED_IN } });
    await app.activateDetector(id);
    await app.lockScreen();
    await app.advanceTime(40_000);
    expect(getTitles(app)).toEqual([]);
    causeTrigger(app);
    await app.advanceTime(3000);
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });
});

describe('on Android', () => {
  const permissions = { batteryExemption: 'requestable' };
  const restarts = [
    ['a system kill', app => app.killApp()],
    ['an update', app => app.updateApp()],
    ['a reboot', app => app.rebootPhone().then(() => app.unlockScreen())],
  ];

  test.each(restarts)('watching resumes by itself after %s', async (_name, restart) => {
    const app = await startArmedApp(['wifi'], { permissions });
    await restart(app);
    await app.advanceTime(5000);
    expect(app.getOutputs().foregroundService?.title).toBe('Keeping watch');
  });

  test.each(restarts)('an alarm rings on after %s', async (_name, restart) => {
    const app = await startRingingApp({ permissions });
    await restart(app);
    await app.advanceTime(2000);
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });

  test('a phone that was moved during a reboot takes a new baseline', async () => {
    const app = await startArmedApp(['motion']);
    await app.rebootPhone();
    app.phone.playMotion(createLiftSignal());
    await app.advanceTime(10_000);
    await app.unlockScreen();
    await app.advanceTime(10_000);
    expect(app.getDetectorState('motion')).toBe('armed');
  });

  test('a reboot before Motion has a baseline makes it wait for the phone to lie still', async () => {
    const app = await startTestApp();
    app.phone.playMotion(createSlowCarrySignal());
    await app.armDetectors('motion');
    await app.rebootPhone();
    await app.unlockScreen();
    await app.advanceTime(10_000);
    expect(app.getOutputs().foregroundService?.body).toBe('Waiting for the phone to lie still');
  });

  test('the unlock after a reboot resets the count of wrong codes', async () => {
    const app = await startArmedApp(['wrong_password']);
    app.phone.attemptUnlock(false);
    await app.advanceTime(0);
    await app.rebootPhone();
    await app.unlockScreen();
    app.phone.attemptUnlock(false);
    expect(app.getDetectorState('wrong_password')).toBe('armed');
  });

  test('an alarm that resumes on a locked phone shows the app again', async () => {
    const app = await startRingingApp();
    await app.lockScreen();
    await app.killApp();
    await app.advanceTime(2000);
    expect(app.phone.state.getState().isForeground).toBe(true);
  });

  test('the service is not stopped while the detectors cannot be read', async () => {
    const app = await startArmedApp(['wifi']);
    app.setPhone({ failingReads: ['detectors'] });
    app.launchProcess();
    const stopForegroundService = jest.spyOn(app.device.notifier, 'stopForegroundService');
    await app.advanceTime(10_000);
    expect(stopForegroundService).not.toHaveBeenCalled();
  });

  test('a microphone that cannot resume in the background gets a notice', async () => {
    const app = await startArmedApp(['clap_find']);
    await app.killApp();
    await app.advanceTime(2000);
    expect(getTitles(app)).toEqual(['Not watching']);
  });

  test('opening the app gives the microphone back for good', async () => {
    const app = await startArmedApp(['clap_find']);
    await app.updateApp();
    await app.openApp();
    await app.lockScreen();
    await app.advanceTime(10_000);
    expect(app.getOutputs().foregroundService?.title).toBe('Keeping watch');
  });

  test('a third crash within a minute gets a notice instead of a restart', async () => {
    const app = await startArmedApp(['wifi']);
    for (let crashCount = 0; crashCount < 3; crashCount++) {
      await app.crashApp();
      await app.advanceTime(5000);
    }
    expect([app.process.isAlive(), getTitles(app)]).toEqual([false, [STOPPED_TITLE]]);
  });

  test('the app is not restarted with nothing on', async () => {
    const app = await startRingingApp();
    await app.enterPin(PIN);
    expect(app.phone.state.getState().restartPolicy).toBeNull();
  });

  test('Wrong Password waits with no wake lock and no timer', async () => {
    const app = await startArmedApp(['wrong_password']);
    await app.advanceTime(1000);
    expect([app.getOutputs().isWakeLockHeld, app.process.getTimerCount()]).toEqual([false, 0]);
  });

  test('wrong codes on a sleeping phone ring and take a photo', async () => {
    const app = await startArmedApp(['wrong_password']);
    await app.lockScreen();
    await app.advanceTime(60 * MINUTE_MS);
    app.phone.attemptUnlock(false);
    app.phone.attemptUnlock(false);
    await app.advanceTime(2000);
    expect([app.getPlayingSounds(), app.getFileNames().length]).toEqual([['siren'], 1]);
  });
});

describe('on iOS', () => {
  const phone = { platform: 'ios', isSensorCovered: true };

  test('a killed app is reported within 30 s', async () => {
    const app = await startArmedApp(['wifi'], { phone });
    await app.advanceTime(MINUTE_MS);
    await app.killApp();
    await app.advanceTime(30_000);
    expect(getTitles(app)).toEqual([STOPPED_TITLE]);
  });

  test('that report goes when the app is opened', async () => {
    const app = await startArmedApp(['wifi'], { phone });
    await app.killApp();
    await app.advanceTime(30_000);
    await app.openApp();
    expect(getTitles(app)).toEqual([]);
  });

  test('Wrong Password does not arm while the capabilities cannot be read', async () => {
    const callFaults = { 'system.getCapabilities': { mode: 'reject' } };
    const app = await startArmedApp(['wrong_password'], { phone: { ...phone, callFaults } });
    expect(app.getDetectorState('wrong_password')).toBe('off');
  });

  test('nothing is reported once every detector is Off', async () => {
    const app = await startRingingApp({ phone });
    await app.enterPin(PIN);
    await app.killApp();
    await app.advanceTime(MINUTE_MS);
    expect(getTitles(app)).toEqual([]);
  });

  test.each([
    ['motion', false],
    ['pocket', true],
    ['proximity', true],
  ])('%s has isScreenKeptOn=%s', async (id, expected) => {
    const app = await startArmedApp([id], { phone });
    expect(app.getOutputs().isScreenKeptOn).toBe(expected);
  });

  describe.each(['pocket', 'proximity'])('%s', id => {
    const getFailureReason = app => app.services.stores.armingFailures.getState()[id]?.reason;

    test('does not arm without Guided Access', async () => {
      const app = await startArmedApp([id], { phone, permissions: { guidedAccess: 'blocked' } });
      expect(getFailureReason(app)).toBe('guided_access_missing');
    });

    test('aborts its countdown in the background', async () => {
      const app = await startTestApp({ phone });
      await app.activateDetector(id);
      await app.lockScreen();
      expect([app.getDetectorState(id), getFailureReason(app)]).toEqual([
        'off',
        'app_backgrounded',
      ]);
    });

    test('rings in the background once armed', async () => {
      const app = await startArmedApp([id], { phone });
      await app.lockScreen();
      expect(app.getEvents()).toMatchObject([{ outcome: null, cause: 'app_backgrounded' }]);
    });
  });
});
