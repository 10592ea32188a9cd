import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { startRingingApp } from '../support/scenarios';
import { PIN, startTestApp } from '../support/testApp';
import { openHistoryWithEvent, renderApp, tapButton } from './renderApp';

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

afterEach(() => jest.restoreAllMocks());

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

test('Android’s Back goes from the second entry of a new PIN to the first', async () => {
  const pressBack = mockAndroidBackButton();
  await renderApp(await startTestApp({ isFirstLaunch: true }));
  for (const key of ['Skip', ...PIN, 'OK']) {
    await tapButton(key);
  }
  await pressBack();
  expect(screen.getByText('Choose your PIN')).toBeOnTheScreen();
});
