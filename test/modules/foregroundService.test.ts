import type { PlatformName } from './native/installNativeModules';
import { SERVICE_TYPES } from './native/libraryModules';
import { emitDeviceEvent } from './native/nativeEvents';
import { advanceTime, createPhone, flushPromises, setAppState } from './phoneHarness';

const { SPECIAL_USE, CAMERA, MICROPHONE } = SERVICE_TYPES;

const BASIC_REQUEST = {
  title: 'Armed',
  body: 'Motion',
  needsCamera: false,
  needsMicrophone: false,
};
const FULL_REQUEST = { ...BASIC_REQUEST, needsCamera: true, needsMicrophone: true };

function createNotifier(platform: PlatformName = 'android') {
  const { device, native } = createPhone(platform);
  const { displayNotification } = native.NotifeeApiModule;
  const getClaimedTypes = () =>
    displayNotification.mock.lastCall?.[0].android?.foregroundServiceTypes;
  return { notifier: device.notifier, native, displayNotification, getClaimedTypes };
}

describe('service types', () => {
  test.each([
    { request: BASIC_REQUEST, expectedTypes: [SPECIAL_USE] },
    { request: FULL_REQUEST, expectedTypes: [SPECIAL_USE, CAMERA, MICROPHONE] },
  ])('only the needed types are claimed: $expectedTypes', async ({ request, expectedTypes }) => {
    const { notifier, getClaimedTypes } = createNotifier();

    await notifier.startForegroundService(request);

    expect(getClaimedTypes()).toEqual(expectedTypes);
  });

  test.each([
    ['android.permission.CAMERA', [SPECIAL_USE, MICROPHONE]],
    ['android.permission.RECORD_AUDIO', [SPECIAL_USE, CAMERA]],
  ])('the type for %s is not claimed when it is denied', async (permission, expectedTypes) => {
    const { notifier, native, getClaimedTypes } = createNotifier();
    native.RNPermissions.statuses[permission] = 'denied';

    await notifier.startForegroundService(FULL_REQUEST);

    expect(getClaimedTypes()).toEqual(expectedTypes);
  });

  test('types requested in the background are claimed once the app is visible', async () => {
    const { notifier, getClaimedTypes } = createNotifier();
    await setAppState('background');

    await notifier.startForegroundService(FULL_REQUEST);
    expect(getClaimedTypes()).toEqual([SPECIAL_USE]);

    await setAppState('active');
    expect(getClaimedTypes()).toEqual([SPECIAL_USE, CAMERA, MICROPHONE]);
  });

  test('an update in the background keeps the running types', async () => {
    const { notifier, getClaimedTypes } = createNotifier();
    await notifier.startForegroundService({ ...BASIC_REQUEST, needsCamera: true });
    await setAppState('background');

    await notifier.startForegroundService({ ...BASIC_REQUEST, needsMicrophone: true });

    expect(getClaimedTypes()).toEqual([SPECIAL_USE, CAMERA]);
  });

  test('a type that is no longer needed stays claimed', async () => {
    const { notifier, getClaimedTypes } = createNotifier();
    await notifier.startForegroundService(FULL_REQUEST);

    await notifier.startForegroundService({ ...FULL_REQUEST, needsCamera: false });

    expect(getClaimedTypes()).toEqual([SPECIAL_USE, CAMERA, MICROPHONE]);
  });

  test('a restarted service does not inherit the earlier types', async () => {
    const { notifier, getClaimedTypes } = createNotifier();
    await notifier.startForegroundService(FULL_REQUEST);
    await notifier.stopForegroundService();
    await advanceTime(1000);

    await notifier.startForegroundService(BASIC_REQUEST);

    expect(getClaimedTypes()).toEqual([SPECIAL_USE]);
  });

  test('no type is added when the app is hidden during the permission check', async () => {
    const { notifier, native, getClaimedTypes } = createNotifier();
    native.RNPermissions.check.mockImplementation(async () => {
      emitDeviceEvent('appStateDidChange', { app_state: 'background' });
      return 'granted';
    });

    await notifier.startForegroundService(FULL_REQUEST);

    expect(getClaimedTypes()).toEqual([SPECIAL_USE]);
  });
});

describe('lifecycle', () => {
  test('an update reuses the notification id and does not stop the service', async () => {
    const { notifier, native, displayNotification } = createNotifier();

    await notifier.startForegroundService(BASIC_REQUEST);
    await notifier.startForegroundService({ ...BASIC_REQUEST, body: 'Pocket' });

    const [[initial], [updated]] = displayNotification.mock.calls;
    expect(updated).toMatchObject({
      id: initial.id,
      body: 'Pocket',
      android: { asForegroundService: true },
    });
    expect(native.NotifeeApiModule.stopForegroundService).not.toHaveBeenCalled();
  });

  test('a start right after a stop waits for the teardown', async () => {
    const { notifier, displayNotification } = createNotifier();
    await notifier.startForegroundService(BASIC_REQUEST);

    notifier.stopForegroundService();
    notifier.startForegroundService(BASIC_REQUEST);
    await advanceTime(999);
    expect(displayNotification).toHaveBeenCalledTimes(1);

    await advanceTime(1);
    expect(displayNotification).toHaveBeenCalledTimes(2);
  });

  test('a start that Android refuses in the background is retried once visible', async () => {
    const { notifier, displayNotification } = createNotifier();
    await setAppState('background');
    displayNotification.mockRejectedValueOnce(new Error('Start not allowed'));
    await expect(notifier.startForegroundService(BASIC_REQUEST)).rejects.toThrow('not allowed');

    await setAppState('active');

    expect(displayNotification).toHaveBeenCalledTimes(2);
  });

  test('a stopped service stays stopped when the app becomes visible', async () => {
    const { notifier, native, displayNotification } = createNotifier();
    await notifier.startForegroundService(BASIC_REQUEST);
    await setAppState('background');
    await notifier.stopForegroundService();

    await setAppState('active');
    await advanceTime(5000);

    expect(displayNotification).toHaveBeenCalledTimes(1);
    expect(native.NotifeeApiModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('iOS shows no service notification', async () => {
    const { notifier, displayNotification } = createNotifier('ios');

    await notifier.startForegroundService(FULL_REQUEST);

    expect(displayNotification).not.toHaveBeenCalled();
  });
});

describe('headless task', () => {
  async function startHeadlessTask(): Promise<void> {
    require('../../src/modules/notifeeClient').registerNotifeeHandlers();
    const { AppRegistry } = require('react-native');
    AppRegistry.startHeadlessTask(1, 'app.notifee.foreground-service-headless-task', {});
    await flushPromises();
  }

  test('runs until the service is stopped', async () => {
    const { notifier, native } = createNotifier();
    await notifier.startForegroundService(BASIC_REQUEST);
    await startHeadlessTask();
    await notifier.startForegroundService(FULL_REQUEST);
    expect(native.HeadlessJsTaskSupport.notifyTaskFinished).not.toHaveBeenCalled();

    await notifier.stopForegroundService();
    await flushPromises();

    expect(native.HeadlessJsTaskSupport.notifyTaskFinished).toHaveBeenCalledTimes(1);
  });

  test('finishes at once when it starts after the service was stopped', async () => {
    const { notifier, native } = createNotifier();
    await notifier.startForegroundService(BASIC_REQUEST);
    await notifier.stopForegroundService();

    await startHeadlessTask();

    expect(native.HeadlessJsTaskSupport.notifyTaskFinished).toHaveBeenCalledTimes(1);
  });
});
