import type { NativeFakes } from '../modules/native/nativeFakes';
import { SERVICE_TYPES } from '../modules/native/notifeeModule';
import { advanceTime, flushPromises, setAppState } from '../modules/phoneHarness';
import { startApp } from './adapterApp';

const { SPECIAL_USE, CAMERA, MICROPHONE } = SERVICE_TYPES;
const ARM_DELAY_MS = 5000;

function getClaimedTypes({ serviceManager }: NativeFakes) {
  return serviceManager.notification?.android?.foregroundServiceTypes;
}

async function startWrongPasswordAlarm() {
  const app = await startApp('android', { armedIds: ['wrong_password', 'clap_find'] });
  await setAppState('background');
  await app.failUnlockTwice();
  return app;
}

test('a restored service claims camera and microphone once the permissions are known', async () => {
  const { native } = await startApp('android', { armedIds: ['wrong_password', 'clap_find'] });

  expect(getClaimedTypes(native)).toEqual([SPECIAL_USE, CAMERA, MICROPHONE]);
});

test('a service restored without an activity claims the camera once the app is opened', async () => {
  const { native } = await startApp('android', {
    armedIds: ['wrong_password'],
    prepareNative: fakes =>
      fakes.AppState.getConstants.mockReturnValue({ initialAppState: 'background' }),
  });
  expect(getClaimedTypes(native)).toEqual([SPECIAL_USE]);

  await setAppState('active');

  expect(getClaimedTypes(native)).toEqual([SPECIAL_USE, CAMERA]);
});

test('a detector arms with its service type when the screen is locked after Activate', async () => {
  const { native, services, getStatus } = await startApp('android');
  await services.arming.activateDetector('wrong_password');
  await flushPromises();

  await setAppState('background');
  await advanceTime(ARM_DELAY_MS);

  expect(getStatus('wrong_password').state).toBe('armed');
  expect(getClaimedTypes(native)).toEqual([SPECIAL_USE, CAMERA]);
});

test('Wrong Password waiting alone holds no wake lock and runs no native timer', async () => {
  const { native, armDetector } = await startApp('android');
  await armDetector('wrong_password');
  await setAppState('background');

  await advanceTime(120_000);

  expect(native.LapwingSystem.setWakeLock).toHaveBeenLastCalledWith(false);
  expect(jest.getTimerCount()).toBe(0);
});

describe('two failed unlocks', () => {
  test('start the sound before the camera has opened', async () => {
    const { isSoundPlaying } = await startWrongPasswordAlarm();

    expect(isSoundPlaying()).toBe(true);
  });

  test('save one photo in the private directory', async () => {
    const { native } = await startWrongPasswordAlarm();

    native.CameraFactory.enableAutoOpen();
    await advanceTime(5000);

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
    const { native, enterPin } = await startWrongPasswordAlarm();
    await setAppState('active');

    await enterPin();

    expect(getClaimedTypes(native)).toEqual([SPECIAL_USE, CAMERA, MICROPHONE]);
  });
});
