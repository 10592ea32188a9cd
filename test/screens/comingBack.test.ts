import { act, screen } from '@testing-library/react-native';
import { createLiftSignal } from '../signals/motionSignals';
import { createWhistle } from '../signals/soundSignals';
import { restartAfter, startArmedApp, startRingingApp } from '../support/scenarios';
import { MINUTE_MS, PIN, startTestApp, WRONG_PIN } from '../support/testApp';
import { enterPin, renderApp, tapButton, tapControl, typeDigits } from './renderApp';

const CHARGING = { phone: { isChargerPluggedIn: true } };

async function openTurnOff(...ids) {
  const app = await renderApp(await startArmedApp(ids, CHARGING));
  await tapButton('Turn off');
  return app;
}

async function liftPhone(app) {
  app.phone.playMotion(createLiftSignal());
  await act(() => app.advanceTime(2000));
}

function getStates(app, ...ids) {
  return ids.map(id => app.getDetectorState(id));
}

describe('Turn off', () => {
  test('turns the checked detectors off with one PIN, and returns Home', async () => {
    const app = await openTurnOff('motion', 'charger', 'wrong_password');
    await enterPin(app, PIN);
    expect(getStates(app, 'motion', 'charger')).toEqual(['off', 'off']);
    expect(screen.getByLabelText('Wrong Password, Armed')).toBeOnTheScreen();
  });

  test('follows the checkboxes that the owner changes', async () => {
    const app = await openTurnOff('charger', 'wrong_password');
    await tapControl('checkbox', 'Charger');
    await tapControl('checkbox', 'Wrong Password');
    await enterPin(app, PIN);
    expect(getStates(app, 'charger', 'wrong_password')).toEqual(['armed', 'off']);
  });

  test('turns nothing off on a wrong PIN', async () => {
    const app = await openTurnOff('charger');
    await enterPin(app, WRONG_PIN);
    expect(screen.getByText('Wrong PIN. Try again')).toBeOnTheScreen();
    expect(app.getDetectorState('charger')).toBe('armed');
  });

  test('disables the keypad while nothing is checked', async () => {
    await openTurnOff('charger');
    await tapControl('checkbox', 'Charger');
    expect(screen.getByText('Choose what to turn off')).toBeOnTheScreen();
    expect(screen.getByLabelText('OK')).toBeDisabled();
  });

  test('checks only its own detector when Deactivate opens it', async () => {
    const app = await renderApp(await startArmedApp(['wifi', 'charger'], CHARGING));
    await tapButton('Charger, Armed');
    await tapButton('Deactivate');
    await enterPin(app, PIN);
    expect(getStates(app, 'wifi', 'charger')).toEqual(['armed', 'off']);
    expect(screen.getByLabelText('Activate')).toBeOnTheScreen();
  });

  test('closes when its detector goes Off by itself', async () => {
    const app = await renderApp(await startTestApp());
    for (const name of ['Pocket, Off', 'Activate', 'Deactivate']) {
      await tapButton(name);
      await act(() => app.advanceTime(100));
    }
    await act(() => app.advanceTime(6000));
    expect(screen.getByLabelText('Activate')).toBeOnTheScreen();
  });

  test('opens when the ongoing notification is tapped', async () => {
    const app = await renderApp(await startArmedApp(['wifi']));
    await act(() => app.leaveApp());
    await act(() => app.pressServiceNotification());
    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });

  test('opens when the notification was tapped before any screen was mounted', async () => {
    const app = await startArmedApp(['wifi']);
    await app.pressServiceNotification();
    await renderApp(app);
    await enterPin(app, PIN);
    expect(screen.getByLabelText('Wi-Fi, Off')).toBeOnTheScreen();
  });
});

describe('Turn off, after the PIN has stopped an alarm,', () => {
  async function openAfterAlarm() {
    const app = await renderApp(await startArmedApp(['motion', 'wifi']));
    await liftPhone(app);
    await enterPin(app, PIN);
    await tapButton('Turn off');
    return app;
  }

  test('needs no second PIN', async () => {
    await openAfterAlarm();
    await tapButton('Turn off');
    expect(screen.getByLabelText('Wi-Fi, Off')).toBeOnTheScreen();
  });

  test('shows the keypad again after 10 s', async () => {
    const app = await openAfterAlarm();
    await act(() => app.advanceTime(10_000));
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('typed digits', () => {
  test('carry over from a prompt to the Alarm screen', async () => {
    const app = await openTurnOff('motion');
    await typeDigits('12');
    await liftPhone(app);
    await enterPin(app, '34');
    expect(app.getEvents()).toMatchObject([{ outcome: 'stopped_pin', wrongPinCount: 0 }]);
  });

  test('carry over from the PIN gate', async () => {
    const app = await renderApp(await startArmedApp(['motion']));
    await tapButton('Settings');
    await typeDigits('123');
    await liftPhone(app);
    expect(screen.getByLabelText('3 digits entered')).toBeOnTheScreen();
  });

  test('do not carry over from a prompt that was closed', async () => {
    const app = await openTurnOff('motion');
    await typeDigits('12');
    await tapButton('Back');
    await liftPhone(app);
    expect(screen.getByLabelText('0 digits entered')).toBeOnTheScreen();
  });

  test('do not carry over from a new PIN', async () => {
    const app = await renderApp(await startArmedApp(['motion']));
    await tapButton('Settings');
    await enterPin(app, PIN);
    await tapButton('Change PIN');
    await enterPin(app, PIN);
    await typeDigits('56');
    await liftPhone(app);
    expect(screen.getByLabelText('0 digits entered')).toBeOnTheScreen();
  });

  test('do not reach a later alarm', async () => {
    const app = await openTurnOff('motion', 'charger');
    await typeDigits('12');
    await liftPhone(app);
    await enterPin(app, '34');
    await act(() => app.changePhone({ isChargerPluggedIn: false }));
    expect(screen.getByLabelText('0 digits entered')).toBeOnTheScreen();
  });

  test('are cleared on leaving the app', async () => {
    const app = await openTurnOff('charger');
    await typeDigits(PIN);
    await act(() => app.leaveApp());
    await act(() => app.openApp());
    expect(screen.getByLabelText('0 digits entered')).toBeOnTheScreen();
  });

  test('are kept when the trigger delay ends', async () => {
    const app = await renderApp(await startRingingApp({ preferences: { triggerDelaySec: 3 } }));
    await typeDigits('12');
    await act(() => app.advanceTime(3000));
    expect(screen.getByText('Charger · 2:00 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 digits entered')).toBeOnTheScreen();
  });
});

describe('the Alarm screen', () => {
  test('counts the trigger delay down', async () => {
    const app = await renderApp(await startRingingApp({ preferences: { triggerDelaySec: 5 } }));
    await act(() => app.advanceTime(1000));
    expect(screen.getByText('The alarm rings in 4 s')).toBeOnTheScreen();
    expect(screen.queryByText(/not running/)).toBeNull();
  });

  test('explains the 15 s after a downtime', async () => {
    const app = await startRingingApp();
    await restartAfter(app, 5 * MINUTE_MS);
    await renderApp(app);
    expect(screen.getByText('The alarm rings in 15 s')).toBeOnTheScreen();
    expect(screen.getByText(/^Lapwing was not running for a while/)).toBeOnTheScreen();
  });

  test('names the day of an event that has been open since before midnight', async () => {
    const app = await startRingingApp();
    await restartAfter(app, 12 * 60 * MINUTE_MS);
    await app.advanceTime(15_000);
    await renderApp(app);
    expect(screen.getByText('Charger · 2:00 PM yesterday')).toBeOnTheScreen();
  });

  test('offers the Stop that a Battery Full notification announces', async () => {
    const app = await renderApp(await startArmedApp(['battery_full'], CHARGING));
    await act(() => app.changePhone({ batteryPercent: 100 }));
    expect(Object.values(app.getNotifications())).toMatchObject([
      { body: 'Tap to open Lapwing, then tap Stop.' },
    ]);
    expect(screen.getByRole('button')).toHaveTextContent(/Stop$/);
  });

  test('names both a find and Battery Full', async () => {
    const app = await startArmedApp(['clap_find', 'battery_full'], CHARGING);
    app.phone.playAudio(createWhistle());
    await app.advanceTime(2000);
    await app.changePhone({ batteryPercent: 100 });
    await renderApp(app);
    expect(screen.getByRole('heading')).toHaveTextContent('Here I am Fully charged');
  });
});
