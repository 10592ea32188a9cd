import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { startArmedApp } from '../support/scenarios';
import { PIN, startTestApp } from '../support/testApp';
import { enterPin, renderApp, tapButton, tapControl } from './renderApp';

const PHOTO_SWITCH = 'Photo on every theft alarm';

async function openSettings(options = {}) {
  const app = await renderApp(await startTestApp(options));
  await tapButton('Settings');
  return app;
}

async function adjustVolume(actionName) {
  await act(async () =>
    fireEvent(screen.getByLabelText('Volume'), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}

describe('the volume', () => {
  test('can be read and adjusted with a screen reader', async () => {
    await openSettings({ preferences: { volume: 50 } });
    await adjustVolume('increment');
    expect(screen.getByLabelText('Volume')).toHaveAccessibilityValue({ now: 55, text: '55%' });
  });

  test('says that 0 is silent', async () => {
    await openSettings({ preferences: { volume: 5 } });
    await adjustVolume('decrement');
    expect(screen.getByText('The volume is 0, so the alarm will be silent.')).toBeOnTheScreen();
  });
});

test('the trigger delay starts at None and can be chosen', async () => {
  const app = await openSettings();
  const group = within(screen.getByLabelText('Trigger delay'));
  expect(group.getByRole('radio', { checked: true })).toHaveTextContent('None');
  await tapControl('radio', '3 s');
  expect(app.services.stores.settings.getState().triggerDelaySec).toBe(3);
});

describe(`"${PHOTO_SWITCH}"`, () => {
  test('is turned on by a tap', async () => {
    const app = await openSettings();
    await tapControl('switch', PHOTO_SWITCH);
    expect(app.services.stores.settings.getState().photoOnEveryAlarm).toBe(true);
  });

  test('warns when the camera is denied', async () => {
    await openSettings({ permissions: { camera: 'blocked' } });
    await tapControl('switch', PHOTO_SWITCH);
    expect(screen.getByText('Without the camera there is no photo.')).toBeOnTheScreen();
  });

  test('is not offered without a front camera', async () => {
    await openSettings({ phone: { hasFrontCamera: false } });
    expect(screen.queryByText(PHOTO_SWITCH)).toBeNull();
  });
});

describe('the permission list', () => {
  test('gives an allowed permission one line', async () => {
    await openSettings();
    const row = within(screen.getByLabelText('Camera'));
    expect(row.getAllByText(/\w/).map(text => text.props.children)).toEqual(['Camera', 'Allowed']);
  });

  test.each([
    ['Background use', 'Restricted', { background: 'blocked' }],
    ['Maker’s battery manager', 'Check it once', { powerManager: 'requestable' }],
    ['Alarms in Do Not Disturb', 'Silenced', { doNotDisturb: 'blocked' }],
    ['Device admin', /every theft detector/, { admin: 'requestable' }],
  ])('shows %s with "%s"', async (name, expectedText, permissions) => {
    await openSettings({ permissions });
    expect(within(screen.getByLabelText(name)).getByText(expectedText)).toBeOnTheScreen();
  });

  test('omits Android’s rows on an iPhone', async () => {
    await openSettings({ phone: { platform: 'ios' } });
    expect(screen.getByText('Guided Access')).toBeOnTheScreen();
    expect(screen.queryByText('Background use')).toBeNull();
  });
});

test('the error log lists a repeated error once, with its count', async () => {
  const app = await openSettings();
  await act(async () => {
    app.services.errorLog.logError('speaker', new Error('No output'));
    app.services.errorLog.logError('speaker', new Error('No output'));
  });
  await tapButton('1 error since Lapwing started');
  expect(screen.getByText('Error: No output')).toBeOnTheScreen();
  expect(screen.getByText('Today at 2:00 PM · 2 times')).toBeOnTheScreen();
});

test('data from a later release asks for an update', async () => {
  const app = await startTestApp();
  app.writeStoredText('events', JSON.stringify({ version: 999, data: {} }));
  await app.restartApp();
  await renderApp(app);
  await tapButton('Settings');
  expect(screen.getByText(/later version of Lapwing.*Update Lapwing/)).toBeOnTheScreen();
});

test('the status bar is dark over Settings and light over its PIN gate', async () => {
  const getStatusBarStyle = () =>
    screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.statusBarStyle;
  const app = await renderApp(await startArmedApp(['wifi']));
  await tapButton('Settings');
  await enterPin(app, PIN);
  expect(getStatusBarStyle()).toBe('dark');
  await act(() => app.leaveApp());
  expect(getStatusBarStyle()).toBe('light');
});
