// Must be first: it mocks the native modules that the components import.
import { enterPin, renderApp, tapButton } from './renderApp';
import { act, screen } from '@testing-library/react-native';
import * as appTextModule from '../../src/components/common/AppText';
import * as keypadKeyModule from '../../src/components/pin/KeypadKey';
import { startArmedApp, startRingingApp } from '../support/scenarios';
import { PIN, startTestApp, WRONG_PIN } from '../support/testApp';

function injectRenderError(module, componentName) {
  return jest.spyOn(module, componentName).mockImplementation(() => {
    throw new Error('Injected render error');
  });
}

// React reports each caught error on the console.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('when the keypad throws during an alarm', () => {
  beforeEach(() => injectRenderError(keypadKeyModule, 'KeypadKey'));

  test('the error is logged', async () => {
    const app = await renderApp(await startRingingApp());
    expect(app.services.stores.errorLog.getState().items).toMatchObject([
      { source: 'screen', message: 'Error: Injected render error' },
    ]);
  });

  test('the PIN still stops it', async () => {
    const app = await renderApp(await startRingingApp());
    await enterPin(app, PIN);
    expect(app.getPlayingSounds()).toEqual([]);
  });

  test('a wrong PIN leaves it ringing', async () => {
    const app = await renderApp(await startRingingApp());
    await enterPin(app, WRONG_PIN);
    expect(screen.getByText('Wrong PIN. Try again')).toBeOnTheScreen();
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });
});

describe('when every screen throws', () => {
  let renderText;
  beforeEach(() => {
    renderText = injectRenderError(appTextModule, 'AppText');
  });

  test('the PIN turns every detector off', async () => {
    const app = await renderApp(await startArmedApp(['wifi', 'wrong_password']));
    await enterPin(app, PIN);
    expect(screen.getByText('No detector is on')).toBeOnTheScreen();
  });

  test('Stop ends a Battery Full alarm', async () => {
    const app = await startArmedApp(['battery_full'], { phone: { isChargerPluggedIn: true } });
    await renderApp(app);
    await act(() => app.changePhone({ batteryPercent: 100 }));
    await tapButton('Stop');
    expect(app.getEvents()).toMatchObject([{ endReason: 'stop_button' }]);
  });

  test('Try again returns to Home once the error has gone', async () => {
    await renderApp(await startTestApp());
    renderText.mockRestore();
    await tapButton('Try again');
    expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
  });
});
