import { act, screen } from '@testing-library/react-native';
import { startArmedApp } from '../support/scenarios';
import { startTestApp } from '../support/testApp';
import { openDetector, tapActivate } from './detectorSupport';
import { tapButton } from './renderApp';

describe('a fault', () => {
  test('replaces "Armed since" with its reason', async () => {
    const app = await openDetector('Motion', await startArmedApp(['motion']));
    app.setPhone({ stalledSensors: ['accelerometer'] });
    await act(() => app.advanceTime(5000));
    expect(screen.getByText(/^The motion sensor stopped at 2:00 PM/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Armed/)).not.toBeOnTheScreen();
  });

  test.each([
    ['Set a screen lock', 'screenLock', 'wrong_password', 'Wrong Password'],
    ['Allow device admin', 'admin', 'wrong_password', 'Wrong Password'],
    ['Allow microphone', 'microphone', 'clap_find', 'Clap/Whistle'],
    ['Allow background use', 'background', 'wifi', 'Wi-Fi'],
    ['Allow alarms', 'doNotDisturb', 'wifi', 'Wi-Fi'],
  ] as const)('is resolved by "%s"', async (label, permissionId, detectorId, name) => {
    const app = await startArmedApp([detectorId]);
    await app.leaveApp();
    app.phone.setPermission(permissionId, 'blocked');
    await app.openApp();
    await openDetector(name, app);
    await tapButton(label);
    await act(() => app.advanceTime(5000));
    expect(screen.getByText('Armed')).toBeOnTheScreen();
  });

  test.each([
    [/The volume is 0/, { preferences: { volume: 0 } }],
    [/Do Not Disturb/, { permissions: { doNotDisturb: 'blocked' } }],
    [/iPhone’s volume/, { phone: { platform: 'ios', mediaVolumePercent: 0 } }],
  ] as const)('matching %p is stated once', async (pattern, options) => {
    await openDetector('Wi-Fi', await startArmedApp(['wifi'], options));
    expect(screen.getAllByText(pattern)).toHaveLength(1);
  });
});

describe('before Activate, the screen warns of', () => {
  test.each([
    ['a low battery', { phone: { batteryPercent: 14 } }, /^Battery under 15%/],
    ['volume 0', { preferences: { volume: 0 } }, /^The volume is 0/],
    [
      'a low iPhone volume',
      { phone: { platform: 'ios', mediaVolumePercent: 20 } },
      /^Your iPhone’s volume is at 20%/,
    ],
    [
      'battery optimisation',
      { permissions: { batteryExemption: 'requestable' } },
      'Stop Android pausing Lapwing',
    ],
    [
      'a denied camera, if every alarm takes a photo',
      { preferences: { photoOnEveryAlarm: true }, permissions: { camera: 'blocked' } },
      /no photo is taken/,
    ],
  ] as const)('%s', async (_condition, options, expected) => {
    await openDetector('Headset', await startTestApp(options));
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a charge limit, for Battery Full', async () => {
    const phone = { isChargerPluggedIn: true, isChargingPaused: true, batteryPercent: 80 };
    await openDetector('Battery Full', await startTestApp({ phone }));
    expect(screen.getByText(/^Charging stopped at 80%/)).toBeOnTheScreen();
  });
});

test('an iPhone volume above the alarm’s own volume gets no warning', async () => {
  const app = await startTestApp({
    phone: { platform: 'ios', mediaVolumePercent: 30 },
    preferences: { volume: 25 },
  });
  await openDetector('Headset', app);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

describe('a refused Activate', () => {
  test('says that the battery is already full', async () => {
    const phone = { isChargerPluggedIn: true, batteryPercent: 100 };
    await tapActivate(await openDetector('Battery Full', await startTestApp({ phone })));
    expect(screen.getByText('Already full')).toBeOnTheScreen();
  });

  test('offers to set a missing screen lock', async () => {
    const app = await startTestApp({ permissions: { screenLock: 'blocked' } });
    await tapActivate(await openDetector('Wrong Password', app));
    expect(screen.getByRole('button', { name: 'Set a screen lock' })).toBeOnTheScreen();
  });
});

describe('Guided Access', () => {
  function startIphone(guidedAccess) {
    return startTestApp({ phone: { platform: 'ios' }, permissions: { guidedAccess } });
  }

  test('comes with how to start it', async () => {
    await openDetector('Pocket', await startIphone('blocked'));
    expect(screen.getByText(/^To start it/)).toBeOnTheScreen();
  });

  test.each(['blocked', 'granted'])('comes with how to end it while %s', async status => {
    await openDetector('Proximity', await startIphone(status));
    expect(screen.getByText(/^To end it/)).toBeOnTheScreen();
  });

  test.each(['blocked', 'granted'])(
    'comes with the emergency call warning while %s',
    async status => {
      await openDetector('Proximity', await startIphone(status));
      expect(screen.getByText(/^Emergency calls/)).toBeOnTheScreen();
    },
  );

  test('is not mentioned for a detector that runs on a locked iPhone', async () => {
    await openDetector('Motion', await startIphone('blocked'));
    expect(screen.queryByText(/Guided Access/)).not.toBeOnTheScreen();
  });

  test('is not mentioned on Android', async () => {
    await openDetector('Pocket', await startTestApp());
    expect(screen.queryByText(/Guided Access/)).not.toBeOnTheScreen();
  });
});
