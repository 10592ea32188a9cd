import { hashSync } from 'bcryptjs';
import type { DetectorId } from '../../src/models/detector';
import { encodeRecord } from '../../src/services/persistence/recordFormat';
import type { Services } from '../../src/services/startServices';
import { installNativeModules } from './native/installNativeModules';
import { SERVICE_TYPES } from './native/notifeeModule';
import { advanceTime, flushPromises, loadDevice, setAppState } from './phoneHarness';

const { SPECIAL_USE, CAMERA, MICROPHONE } = SERVICE_TYPES;
const PIN = '1234';
const ARM_DELAY_MS = 5000;
const EXPOSURE_SETTLE_MS = 500;
const PIN_CHECK_TIMEOUT_MS = 1000;

/** Starts the real services on the real Android adapters, with `armedIds` stored as armed. */
async function startApp(armedIds: DetectorId[]) {
  const native = installNativeModules('android');
  const settings = { onboarded: true, pinHash: hashSync(PIN, 4) };
  const detectors = Object.fromEntries(
    armedIds.map(id => [id, { state: 'armed', armedAt: Date.now() }]),
  );
  native.RNCAsyncStorage.values.set('lapwing.settings', encodeRecord(settings));
  native.RNCAsyncStorage.values.set('lapwing.detectors', encodeRecord(detectors));
  native.LapwingDeviceAdmin.isAdminActive.mockResolvedValue(true);
  const { startServices } = require('../../src/services/startServices');
  const services: Services = startServices(loadDevice());
  await flushPromises();

  function getClaimedTypes() {
    return native.NotifeeApiModule.displayNotification.mock.calls
      .map(([notification]) => notification.android)
      .filter(options => options?.asForegroundService)
      .at(-1)?.foregroundServiceTypes;
  }

  async function emitFailedUnlock(): Promise<void> {
    native.LapwingDeviceAdmin.queuedAttempts.push({ isSuccessful: false, epochMs: Date.now() });
    native.LapwingDeviceAdmin.onUnlockAttemptQueued.emit();
    await flushPromises();
  }

  async function enterPin(): Promise<void> {
    services.arming.stopAlarmWithPin(PIN);
    await advanceTime(PIN_CHECK_TIMEOUT_MS);
  }

  return { native, services, getClaimedTypes, emitFailedUnlock, enterPin };
}

async function startWrongPasswordAlarm() {
  const app = await startApp(['wrong_password', 'clap_find']);
  await setAppState('background');
  await app.emitFailedUnlock();
  await app.emitFailedUnlock();
  return app;
}

test('a restored service claims camera and microphone once the permissions are known', async () => {
  const { getClaimedTypes } = await startApp(['wrong_password', 'clap_find']);

  expect(getClaimedTypes()).toEqual([SPECIAL_USE, CAMERA, MICROPHONE]);
});

test('a detector arms with its service type when the screen is locked after Activate', async () => {
  const { services, getClaimedTypes } = await startApp([]);
  await services.arming.activateDetector('wrong_password');
  await flushPromises();

  await setAppState('background');
  await advanceTime(ARM_DELAY_MS);

  expect(services.stores.detectors.getState().wrong_password.state).toBe('armed');
  expect(getClaimedTypes()).toEqual([SPECIAL_USE, CAMERA]);
});

describe('two failed unlocks', () => {
  test('start the sound before the camera has opened', async () => {
    const { native } = await startWrongPasswordAlarm();

    expect(native.RNSound.getPlayers()).toMatchObject([{ isPlaying: true }]);
  });

  test('save one photo in the private directory', async () => {
    const { native } = await startWrongPasswordAlarm();

    native.CameraFactory.sessions[0].emitStarted();
    await advanceTime(EXPOSURE_SETTLE_MS);

    expect([...native.RNFSManager.filePaths]).toEqual([expect.stringMatching('^/files/photos/')]);
  });
});

describe('the PIN entered over the lock screen', () => {
  test('returns the app behind the lock screen', async () => {
    const { native, enterPin } = await startWrongPasswordAlarm();
    await setAppState('active');

    await enterPin();

    expect(native.LapwingSystem.setShowOverLockScreen).toHaveBeenLastCalledWith(false);
  });

  test('does not change the service types while the lock screen returns', async () => {
    const { getClaimedTypes, enterPin } = await startWrongPasswordAlarm();
    await setAppState('active');

    await enterPin();

    expect(getClaimedTypes()).toEqual([SPECIAL_USE, CAMERA, MICROPHONE]);
  });
});
