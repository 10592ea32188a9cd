import { SERVICE_TYPES } from './native/notifeeModule';
import { createPendingPromise, emitDeviceEvent } from './native/nativeEvents';
import {
  advanceTime,
  createPhone,
  flushPromises,
  HANG_RECOVERY_MS,
  setAppState,
} from './phoneHarness';

const { SPECIAL_USE, CAMERA, MICROPHONE } = SERVICE_TYPES;

const BASIC_REQUEST = {
  title: 'Armed',
  body: 'Motion',
  needsCamera: false,
  needsMicrophone: false,
};
const FULL_REQUEST = { ...BASIC_REQUEST, needsCamera: true, needsMicrophone: true };

function createNotifier() {
  const { device, native } = createPhone('android');
  const { displayNotification } = native.NotifeeApiModule;
  const getClaimedTypes = () =>
    displayNotification.mock.lastCall?.[0].android?.foregroundServiceTypes;
  return { notifier: device.notifier, native, displayNotification, getClaimedTypes };
}

async function startHeadlessTask(): Promise<void> {
  require('../../src/modules/notifeeClient').registerNotifeeHandlers();
  const { AppRegistry } = require('react-native');
  AppRegistry.startHeadlessTask(1, 'app.notifee.foreground-service-headless-task', {});
  await flushPromises();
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
    await notifier.startForegroundService(FULL_REQUEST);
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

  test('an unchanged request does not reach notifee', async () => {
    const { notifier, displayNotification } = createNotifier();

    await notifier.startForegroundService(FULL_REQUEST);
    await notifier.startForegroundService({ ...FULL_REQUEST });

    expect(displayNotification).toHaveBeenCalledTimes(1);
  });

  test("the watchdog starts first, so that notifee's notification replaces its own", async () => {
    const { notifier, native, displayNotification } = createNotifier();

    await notifier.startForegroundService(BASIC_REQUEST);

    expect(native.LapwingWatchdog.startWatchdog.mock.invocationCallOrder[0]).toBeLessThan(
      displayNotification.mock.invocationCallOrder[0],
    );
  });

  test('a stop ends a watchdog that Android started before JavaScript', async () => {
    const { notifier, native } = createNotifier();
    native.serviceManager.startWatchdog();

    await notifier.stopForegroundService();

    expect(native.serviceManager.isWatchdogRunning).toBe(false);
  });

  test('a start that Android ignores rejects', async () => {
    const { notifier, native } = createNotifier();
    native.serviceManager.startOutcome = 'ignored';

    const outcome = notifier.startForegroundService(BASIC_REQUEST).catch(error => error.message);
    await advanceTime(HANG_RECOVERY_MS);

    expect(await outcome).toContain('not running');
  });

  test('a start that hangs does not delay a notification', async () => {
    const { notifier, native } = createNotifier();
    native.LapwingWatchdog.startWatchdog.mockImplementation(createPendingPromise);

    notifier.startForegroundService(BASIC_REQUEST);
    await notifier.showNotification({ id: 'alarm', kind: 'alarm', title: 'Moved', body: 'Open' });

    expect(native.NotifeeApiModule.getShownNotifications()).toHaveLength(1);
  });
});

describe('after a demotion', () => {
  test.each([false, true])('the service starts again safely with isAppIdle=%s', async isAppIdle => {
    const { notifier, native } = createNotifier();
    await notifier.startForegroundService(BASIC_REQUEST);
    await startHeadlessTask();
    native.serviceManager.demoteServices();
    native.serviceManager.isAppIdle = isAppIdle;

    await Promise.all([
      notifier.startForegroundService(BASIC_REQUEST),
      advanceTime(HANG_RECOVERY_MS),
    ]);

    expect(native.serviceManager).toMatchObject({
      hasKilledApp: false,
      isWatchdogRunning: true,
      notification: { body: 'Motion' },
    });
  });

  test('a start in the background does not claim the earlier types', async () => {
    const { notifier, native, getClaimedTypes } = createNotifier();
    await notifier.startForegroundService(FULL_REQUEST);
    await setAppState('background');
    native.serviceManager.demoteServices();

    await Promise.all([notifier.startForegroundService(FULL_REQUEST), advanceTime(1000)]);

    expect(getClaimedTypes()).toEqual([SPECIAL_USE]);
  });
});

describe('headless task', () => {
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
