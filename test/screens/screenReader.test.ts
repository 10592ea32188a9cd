import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { startRingingApp } from '../support/scenarios';
import { PIN, startTestApp, WRONG_PIN } from '../support/testApp';
import { enterPin, openHistoryWithEvent, renderApp, tapButton } from './renderApp';

test('a screen reader can delete an event without swiping', async () => {
  const app = await openHistoryWithEvent();
  await act(async () =>
    fireEvent(screen.getByRole('button', { name: /2 failed attempts/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    }),
  );
  expect(app.getEvents()).toEqual([]);
});

test('Switch Access can stop an alarm', async () => {
  const app = await renderApp(await startRingingApp());
  for (const name of [...PIN, 'OK']) {
    await act(async () =>
      fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
        nativeEvent: { actionName: 'activate' },
      }),
    );
  }
  await act(() => app.advanceTime(100));
  expect(app.getPlayingSounds()).toEqual([]);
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
