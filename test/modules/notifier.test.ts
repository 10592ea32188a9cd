import type { AppNotification } from '../../src/device/notifier';
import type { PlatformName } from './native/nativeFakes';
import { createPhone, flushPromises, recordValues } from './phoneHarness';

const ALARM: AppNotification = { id: 'alarm', kind: 'alarm', title: 'Phone moved', body: 'Open' };
const NOTICE: AppNotification = { ...ALARM, id: 'notice', kind: 'notice' };
const WARNING: AppNotification = { ...ALARM, id: 'warning', kind: 'warning' };
const MARKUP_NOTICE = { ...NOTICE, title: 'A & B', body: '<b>Cafe</b>\n&lt;' };
const LAUNCH_ACTION = { id: 'default', launchActivity: 'default' };

async function showNotification(platform: PlatformName, notification: AppNotification) {
  const { device, native } = createPhone(platform);
  await device.notifier.showNotification(notification);
  return {
    channel: native.NotifeeApiModule.createChannel.mock.lastCall?.[0],
    displayed: native.NotifeeApiModule.displayNotification.mock.lastCall?.[0],
  };
}

test('an alarm opens the app full screen and cannot be dismissed', async () => {
  const { displayed } = await showNotification('android', ALARM);

  expect(displayed?.android).toMatchObject({
    fullScreenAction: LAUNCH_ACTION,
    ongoing: true,
    autoCancel: false,
  });
});

test("an alarm's channel has the high importance that a full-screen intent requires", async () => {
  const { channel, displayed } = await showNotification('android', ALARM);

  const { AndroidImportance } = require('@notifee/react-native');
  expect(channel).toMatchObject({
    id: displayed?.android?.channelId,
    importance: AndroidImportance.HIGH,
  });
});

test('a notice can be dismissed and does not open full screen', async () => {
  const { displayed } = await showNotification('android', NOTICE);

  expect(displayed?.android).toMatchObject({ ongoing: false, autoCancel: true });
  expect(displayed?.android).not.toHaveProperty('fullScreenAction');
});

describe.each([ALARM, NOTICE])('kind $kind', notification => {
  test("has the app's icon and opens the app on a press", async () => {
    const { displayed } = await showNotification('android', notification);

    expect(displayed?.android).toMatchObject({
      smallIcon: 'ic_notification',
      pressAction: LAUNCH_ACTION,
    });
  });

  test('has a silent channel', async () => {
    const { channel } = await showNotification('android', notification);

    expect(channel).toMatchObject({ vibration: false });
    expect(channel).not.toHaveProperty('sound');
  });
});

test("a warning's channel has the system sound", async () => {
  const { channel } = await showNotification('android', WARNING);

  expect(channel).toMatchObject({ sound: 'default' });
});

describe('iOS', () => {
  test.each([ALARM, WARNING])(
    'kind $kind is time-sensitive and has a sound',
    async notification => {
      const { displayed } = await showNotification('ios', notification);

      expect(displayed?.ios).toMatchObject({
        interruptionLevel: 'timeSensitive',
        sound: 'default',
      });
    },
  );

  test('a notice is silent', async () => {
    const { displayed } = await showNotification('ios', NOTICE);

    expect(displayed?.ios).not.toHaveProperty('sound');
  });

  test('an alarm shows no banner over the app', async () => {
    const { displayed } = await showNotification('ios', ALARM);

    // notifee falls back to `alert`, which is a banner, unless `banner` or `list` is set.
    expect(displayed?.ios?.foregroundPresentationOptions).toMatchObject({
      banner: false,
      list: true,
    });
  });
});

test.each([
  ['PRESS', 'foreground-service', 1],
  ['PRESS', 'notice', 0],
  ['DISMISSED', 'foreground-service', 0],
])('a background %s event of %s counts as %i service presses', async (typeName, id, count) => {
  const { device } = createPhone('android');
  require('../../src/modules/notifeeClient').registerNotifeeHandlers();
  const { values } = await recordValues(device.notifier.serviceNotificationPresses);
  const { EventType } = require('@notifee/react-native');
  const event = { type: EventType[typeName], detail: { notification: { id } } };

  require('react-native').AppRegistry.startHeadlessTask(1, 'app.notifee.notification-event', event);
  await flushPromises();

  expect(values).toHaveLength(count);
});

test('markup is escaped on Android, where notifee parses HTML', async () => {
  const { displayed } = await showNotification('android', MARKUP_NOTICE);

  expect(displayed).toMatchObject({
    title: 'A &amp; B',
    body: '&lt;b&gt;Cafe&lt;/b&gt;<br>&amp;lt;',
  });
});

test('text is unchanged on iOS', async () => {
  const { displayed } = await showNotification('ios', MARKUP_NOTICE);

  expect(displayed).toMatchObject({ title: MARKUP_NOTICE.title, body: MARKUP_NOTICE.body });
});

test('a cancel does not overtake the preceding show', async () => {
  const { device, native } = createPhone('android');
  const { displayNotification, cancelAllNotificationsWithIds } = native.NotifeeApiModule;

  device.notifier.showNotification(ALARM);
  await device.notifier.cancelNotification(ALARM.id);

  expect(cancelAllNotificationsWithIds.mock.lastCall?.[0]).toEqual([ALARM.id]);
  expect(displayNotification.mock.invocationCallOrder[0]).toBeLessThan(
    cancelAllNotificationsWithIds.mock.invocationCallOrder[0],
  );
});

test('a failed call rejects without blocking the next', async () => {
  const { device, native } = createPhone('android');
  native.NotifeeApiModule.displayNotification.mockRejectedValueOnce(new Error('Invalid icon'));

  await expect(device.notifier.showNotification(NOTICE)).rejects.toThrow('Invalid icon');
  await expect(device.notifier.showNotification(ALARM)).resolves.toBeUndefined();
});
