import { createPhone, recordValues } from './phoneHarness';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

describe.each([
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['android', 'location', FINE_LOCATION],
  ['android', 'notifications', 'android.permission.POST_NOTIFICATIONS'],
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'location', 'ios.permission.LOCATION_WHEN_IN_USE'],
  ['ios', 'notifications', 'notifications'],
] as const)('%s %s', (platform, id, nativeName) => {
  test('a denied check reads as requestable', async () => {
    const { device, native } = createPhone(platform);
    native.RNPermissions.statuses[nativeName] = 'denied';

    expect(await device.permissions.checkPermission(id)).toBe('requestable');
  });

  test('a request returns the resulting status', async () => {
    const { device, native } = createPhone(platform);
    expect(await device.permissions.requestPermission(id)).toBe('granted');

    native.RNPermissions.statuses[nativeName] = 'blocked';
    expect(await device.permissions.requestPermission(id)).toBe('blocked');
  });
});

test('fine location is requested together with coarse location', async () => {
  const { device, native } = createPhone('android');

  await device.permissions.requestPermission('location');

  expect(native.RNPermissions.requestMultiple).toHaveBeenCalledWith([
    FINE_LOCATION,
    COARSE_LOCATION,
  ]);
});

test.each([
  ['camera', 'application'],
  ['notifications', 'notifications'],
  ['fullScreen', 'fullscreen'],
  ['background', 'application'],
] as const)('the settings for %s are the %s screen', async (id, expectedScreen) => {
  const { device, native } = createPhone('android');

  await device.permissions.openSettings(id);

  expect(native.RNPermissions.openSettings).toHaveBeenCalledWith(expectedScreen);
});

test.each([
  ['screenLock', 36, 'android.app.action.SET_NEW_PASSWORD'],
  ['doNotDisturb', 26, 'android.settings.ZEN_MODE_PRIORITY_SETTINGS'],
  ['doNotDisturb', 25, 'android.settings.SOUND_SETTINGS'],
] as const)('a request for %s on API level %i opens %s', async (id, apiLevel, expectedAction) => {
  await createPhone('android', apiLevel).device.permissions.requestPermission(id);

  expect(require('react-native').Linking.sendIntent).toHaveBeenCalledWith(expectedAction);
});

test.each([
  ['batteryExemption', 'openBatteryOptimizationSettings'],
  ['powerManager', 'openPowerManagerSettings'],
] as const)("the settings for %s open through notifee's %s", async (id, methodName) => {
  const { device, native } = createPhone('android');

  await device.permissions.openSettings(id);

  expect(native.NotifeeApiModule[methodName]).toHaveBeenCalledTimes(1);
});

test.each([
  [{}, [[['alert', 'sound']]]],
  [{ sound: false }, []],
])('iOS notification settings %j lead to the requests %j', async (settings, expectedCalls) => {
  const { device, native } = createPhone('ios');
  native.RNPermissions.checkNotifications.mockResolvedValue({ status: 'granted', settings });

  await device.permissions.checkPermission('notifications');

  expect(native.RNPermissions.requestNotifications.mock.calls).toEqual(expectedCalls);
});

describe('fullScreen', () => {
  test.each([
    [33, 'unavailable'],
    [34, 'granted'],
  ])('on API level %d it is %s by default', async (apiLevel, expectedStatus) => {
    const { device } = createPhone('android', apiLevel);

    expect(await device.permissions.checkPermission('fullScreen')).toBe(expectedStatus);
  });

  test('a request opens the settings screen', async () => {
    const { device, native } = createPhone('android');
    native.RNPermissions.canUseFullScreenIntent.mockResolvedValue(false);

    expect(await device.permissions.requestPermission('fullScreen')).toBe('requestable');
    expect(native.RNPermissions.openSettings).toHaveBeenCalledWith('fullscreen');
  });
});

describe('admin', () => {
  test.each([
    [true, 'granted'],
    [false, 'requestable'],
  ])('isActive=%s reads as %s', async (isActive, expectedStatus) => {
    const { device, native } = createPhone('android');
    native.LapwingDeviceAdmin.isAdminActive.mockResolvedValue(isActive);
    native.LapwingDeviceAdmin.requestAdmin.mockResolvedValue(isActive);

    expect(await device.permissions.checkPermission('admin')).toBe(expectedStatus);
    expect(await device.permissions.requestPermission('admin')).toBe(expectedStatus);
  });

  test('its settings are the activation prompt while it is inactive', async () => {
    const { device, native } = createPhone('android');

    await device.permissions.openSettings('admin');

    expect(native.LapwingDeviceAdmin.requestAdmin).toHaveBeenCalledTimes(1);
  });

  test('its settings are the security screen while it is active', async () => {
    const { device, native } = createPhone('android');
    native.LapwingDeviceAdmin.isAdminActive.mockResolvedValue(true);

    await device.permissions.openSettings('admin');

    const { Linking } = require('react-native');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.SECURITY_SETTINGS');
  });

  test('revoking it is reported as a change', async () => {
    const { device, native } = createPhone('android');
    const { revokeAdmin, onAdminChanged } = native.LapwingDeviceAdmin;
    revokeAdmin.mockImplementation(async () => onAdminChanged.emit());
    const { values } = await recordValues(device.system.conditionChanges);

    await device.permissions.revokeAdmin();

    expect(values).toHaveLength(1);
  });
});
