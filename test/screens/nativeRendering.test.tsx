import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import * as appTextModule from '../../src/components/common/AppText';
import { DETECTOR_TEXT } from '../../src/content/detectorText';
import { createLiftSignal } from '../signals/motionSignals';
import { recordPhotoEvent, startRingingApp } from '../support/scenarios';
import { PIN, startTestApp, WRONG_PIN } from '../support/testApp';

// These tests use React Native's own components, for what the browser tests cannot show.
jest.setTimeout(60_000);

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

async function renderApp(app) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={app.services} />
    </SafeAreaProvider>,
  );
  await act(() => app.advanceTime(0));
  return app;
}

async function tapButton(name) {
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
}

async function enterPin(app, pin) {
  for (const key of [...pin, 'OK']) {
    await tapButton(key);
  }
  await act(() => app.advanceTime(100));
}

/** Returns a function that presses Android's Back and resolves with whether the app handled it. */
function mockAndroidBackButton() {
  const handlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(async () => [...handlers].reverse().some(handler => handler()));
}

async function openHistoryWithEvent() {
  const app = await startTestApp();
  await recordPhotoEvent(app);
  await renderApp(app);
  await tapButton(/History/);
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('the motion alarm runs from Home to its details', async () => {
  const app = await renderApp(await startTestApp());
  await tapButton('Motion, Off');
  await tapButton('Activate');
  await act(() => app.advanceTime(5000));
  app.phone.playMotion(createLiftSignal());
  await act(() => app.advanceTime(2000));
  await enterPin(app, PIN);
  await tapButton(/History/);
  await tapButton(/Stopped with PIN/);
  expect(screen.getByText('The phone was lifted or tilted.')).toBeOnTheScreen();
});

test.each(Object.values(DETECTOR_TEXT))(
  'the $name screen renders',
  async ({ name, description }) => {
    await renderApp(await startTestApp());
    await tapButton(`${name}, Off`);
    expect(screen.getByText(description)).toBeOnTheScreen();
  },
);

test('OK is busy while the PIN is verified, and the alarm keeps ringing', async () => {
  const app = await renderApp(await startRingingApp());
  for (const key of [...PIN, 'OK']) {
    await tapButton(key);
  }
  expect(screen.getByRole('button', { name: 'OK' })).toBeBusy();
  expect(app.getPlayingSounds()).toEqual(['siren']);
});

test('a reading renders nothing but the trace', async () => {
  const renderText = jest.spyOn(appTextModule, 'AppText');
  const app = await startTestApp();
  await app.armDetectors('motion');
  await app.advanceTime(2000);
  await renderApp(app);
  await tapButton('Motion, Armed');
  renderText.mockClear();
  await act(() => app.advanceTime(3000));
  const renderedTexts = new Set(renderText.mock.calls.map(([props]) => props.children));
  expect([...renderedTexts]).toEqual(['Lying still', 'Alarm level']);
});

test('a live reading closes its sensor when the app leaves the foreground', async () => {
  const app = await renderApp(await startTestApp());
  await tapButton('Motion, Off');
  expect(app.getOutputs().openSensors).toEqual(['accelerometer']);
  await act(() => app.changePhone({ isForeground: false }));
  expect(app.getOutputs().openSensors).toEqual([]);
});

test('the microphone stays closed until Clap/Whistle is activated', async () => {
  const app = await renderApp(await startTestApp());
  await tapButton('Clap/Whistle, Off');
  expect(app.getOutputs().openSensors).toEqual([]);
});

test('leaving Settings stops a preview', async () => {
  const app = await renderApp(await startTestApp());
  await tapButton('Settings');
  await tapButton('Preview Rooster');
  expect(app.getPlayingSounds()).toEqual(['rooster']);
  await tapButton('Back');
  expect(app.getPlayingSounds()).toEqual([]);
});

test('a screen reader can delete an event without swiping', async () => {
  const app = await openHistoryWithEvent();
  await act(async () =>
    fireEvent(screen.getByRole('button', { name: /2 failed attempts/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    }),
  );
  expect(app.getEvents()).toEqual([]);
});

describe('a screen reader announces', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  beforeEach(() => {
    announce.mockClear();
  });

  test('an alarm', async () => {
    await renderApp(await startRingingApp());
    expect(announce).toHaveBeenCalledWith(screen.getByRole('heading').props.children);
  });

  test('a wrong PIN', async () => {
    const app = await renderApp(await startRingingApp());
    await enterPin(app, WRONG_PIN);
    expect(announce).toHaveBeenLastCalledWith('Wrong PIN. Try again');
  });

  test('the lockout', async () => {
    const app = await renderApp(await startRingingApp());
    for (let attempt = 0; attempt < 5; attempt++) {
      await enterPin(app, WRONG_PIN);
    }
    expect(announce).toHaveBeenLastCalledWith('Too many tries. The keypad is locked');
  });

  test('a refused Activate', async () => {
    const app = await renderApp(await startTestApp());
    await tapButton('Charger, Off');
    await tapButton('Activate');
    await act(() => app.advanceTime(100));
    expect(announce).toHaveBeenLastCalledWith('Plug in the charger first');
  });

  test('the end of the arming delay', async () => {
    const app = await renderApp(await startTestApp());
    await tapButton('Motion, Off');
    await tapButton('Activate');
    await act(() => app.advanceTime(5000));
    expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^Armed since/));
  });

  test('a dialog', async () => {
    await openHistoryWithEvent();
    await tapButton('Clear all');
    expect(announce).toHaveBeenLastCalledWith('Clear all alerts?');
  });
});

test('Android’s Back cancels a dialog and stays on its screen', async () => {
  const pressBack = mockAndroidBackButton();
  await openHistoryWithEvent();
  await tapButton('Clear all');
  await pressBack();
  expect(screen.queryByText('Clear all alerts?')).toBeNull();
  expect(screen.getByText(/2 failed attempts/)).toBeOnTheScreen();
});

test('Android’s Back does not leave the Alarm screen', async () => {
  const pressBack = mockAndroidBackButton();
  await renderApp(await startRingingApp());
  expect(await pressBack()).toBe(true);
  expect(screen.getByText('Enter your PIN to stop')).toBeOnTheScreen();
});
