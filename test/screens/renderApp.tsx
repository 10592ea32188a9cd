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

export async function renderApp(app) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={app.services} />
    </SafeAreaProvider>,
  );
  await act(() => app.advanceTime(0));
  return app;
}

export async function tapButton(name) {
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
}

export async function enterPin(app, pin) {
  for (const key of [...pin, 'OK']) {
    await tapButton(key);
  }
  await act(() => app.advanceTime(100));
}

export async function openHistoryWithEvent() {
  const app = await startTestApp();
  await recordPhotoEvent(app);
  await renderApp(app);
  await tapButton(/History/);
  return app;
}
