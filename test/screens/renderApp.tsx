// Renders with React Native's own components, for what the browser tests cannot show.
import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { recordPhotoEvent } from '../support/scenarios';
import { startTestApp } from '../support/testApp';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

// gesture-handler imports these from Reanimated's source, which would load a second copy of it.
jest.mock('react-native-reanimated/src/createAnimatedComponent/AnimatedComponent', () =>
  require('react-native-reanimated/lib/module/createAnimatedComponent/AnimatedComponent'),
);
jest.mock('react-native-reanimated/src/createAnimatedComponent/NativeEventsManager', () =>
  require('react-native-reanimated/lib/module/createAnimatedComponent/NativeEventsManager'),
);
// React's development build captures a stack for each element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;
// The app runs on the fake phone's clock. Only animations and list batching use the global timers,
// and would otherwise keep running, outside act(), while a test awaits.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

export async function renderApp(app) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={app.services} />
    </SafeAreaProvider>,
  );
  await act(() => app.advanceTime(0));
  return app;
}

/** The press has no coordinates, so it starts no double-tap guard. */
async function tapElement(control) {
  expect(control).toBeEnabled();
  await act(async () => {
    fireEvent(control, 'pressIn', { nativeEvent: {} });
    fireEvent(control, 'press', { nativeEvent: {} });
  });
}

export function tapControl(role, name) {
  return tapElement(screen.getByRole(role, { name }));
}

export function tapButton(name) {
  return tapControl('button', name);
}

/** Queries also match what the PIN gate has hidden, which precedes the gate's own keypad. */
function tapKey(label) {
  return tapElement(screen.getAllByLabelText(label).at(-1));
}

export async function typeDigits(digits) {
  for (const digit of digits) {
    await tapKey(digit);
  }
}

export async function enterPin(app, pin) {
  await typeDigits(pin);
  await tapKey('OK');
  await act(() => app.advanceTime(100));
}

export async function openHistoryWithEvent() {
  const app = await startTestApp();
  await recordPhotoEvent(app);
  await renderApp(app);
  await tapButton(/History/);
  return app;
}
