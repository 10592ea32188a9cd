import { collectValues, waitForResult, type DefineCases } from './contractPhone';

const WARNING = { id: 'stopped', kind: 'warning', title: 'Stopped', body: 'Open' } as const;
const REQUEST = { title: 'Armed', body: 'Motion', needsCamera: true, needsMicrophone: true };

const defineAndroidCases: DefineCases = createPhone => {
  test('a service that starts in the background has neither camera nor microphone', async () => {
    const phone = createPhone();
    phone.leaveApp();

    const access = await phone.device.notifier.startForegroundService(REQUEST);

    expect(access).toEqual({ hasCamera: false, hasMicrophone: false });
  });

  test('a press on the service notification is emitted', async () => {
    const phone = createPhone();
    await phone.device.notifier.startForegroundService(REQUEST);
    const presses = collectValues(phone.device.notifier.serviceNotificationPresses);

    phone.pressServiceNotification();

    expect(presses).toHaveLength(1);
  });

  test('scheduling rejects', async () => {
    const { notifier } = createPhone().device;

    await expect(notifier.scheduleNotification(WARNING, 30_000)).rejects.toThrow('not supported');
  });
};

const defineIosCases: DefineCases = createPhone => {
  test('scheduling again postpones a notification', async () => {
    const phone = createPhone();
    await phone.device.notifier.scheduleNotification(WARNING, 30_000);
    await phone.advanceTime(10_000);

    await phone.device.notifier.scheduleNotification(WARNING, 30_000);
    await phone.advanceTime(29_000);
    expect(phone.getNotificationTitles()).toEqual([]);

    await phone.advanceTime(1000);
    expect(phone.getNotificationTitles()).toEqual(['Stopped']);
  });

  test('scheduling removes a shown notification with the same id', async () => {
    const phone = createPhone();
    await phone.device.notifier.showNotification(WARNING);

    await phone.device.notifier.scheduleNotification(WARNING, 30_000);

    expect(phone.getNotificationTitles()).toEqual([]);
  });

  test('cancelling removes a scheduled notification', async () => {
    const phone = createPhone();
    await phone.device.notifier.scheduleNotification(WARNING, 30_000);

    await phone.device.notifier.cancelNotification(WARNING.id);
    await phone.advanceTime(30_000);

    expect(phone.getNotificationTitles()).toEqual([]);
  });
};

export const defineNotifierCases: DefineCases = (createPhone, platform) => {
  test('a notification replaces one with the same id', async () => {
    const phone = createPhone();

    phone.device.notifier.showNotification(WARNING);
    await phone.device.notifier.showNotification({ ...WARNING, title: 'Replaced' });

    expect(phone.getNotificationTitles()).toEqual(['Replaced']);
  });

  test('a cancel takes effect after an unfinished show', async () => {
    const phone = createPhone();

    phone.device.notifier.showNotification(WARNING);
    await waitForResult(phone, phone.device.notifier.cancelNotification(WARNING.id));

    expect(phone.getNotificationTitles()).toEqual([]);
  });

  test('a show that hangs does not block the next', async () => {
    const phone = createPhone();
    phone.hangNextCall('showNotification');
    phone.device.notifier.showNotification({ ...WARNING, title: 'Lost' });

    await waitForResult(phone, phone.device.notifier.showNotification(WARNING));

    expect(phone.getNotificationTitles()).toEqual(['Stopped']);
  });

  test('the service runs from its start to its stop', async () => {
    const phone = createPhone();

    await phone.device.notifier.startForegroundService(REQUEST);
    expect(phone.isServiceRunning()).toBe(true);

    await phone.device.notifier.stopForegroundService();
    expect(phone.isServiceRunning()).toBe(false);
  });

  test('the service keeps in the background the access that it got in the foreground', async () => {
    const phone = createPhone();
    await phone.device.notifier.startForegroundService(REQUEST);
    phone.leaveApp();

    const access = await phone.device.notifier.startForegroundService(REQUEST);

    expect(access).toEqual({ hasCamera: platform === 'android', hasMicrophone: true });
  });

  test('an unchanged request starts a service that the system has stopped', async () => {
    const phone = createPhone();
    await phone.device.notifier.startForegroundService(REQUEST);
    phone.stopServiceExternally();

    await waitForResult(phone, phone.device.notifier.startForegroundService(REQUEST));

    expect(phone.isServiceRunning()).toBe(true);
  });

  test('a start that hangs does not block the next', async () => {
    const phone = createPhone();
    phone.hangNextCall('startForegroundService');
    Promise.allSettled([phone.device.notifier.startForegroundService(REQUEST)]);

    await waitForResult(phone, phone.device.notifier.startForegroundService(REQUEST));

    expect(phone.isServiceRunning()).toBe(true);
  });

  const definePlatformCases = platform === 'android' ? defineAndroidCases : defineIosCases;
  definePlatformCases(createPhone, platform);
};
