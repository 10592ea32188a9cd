import { act } from '@testing-library/react-native';
import { renderApp, tapButton } from './renderApp';

/** Renders `app` and opens the Detector screen of the tile called `name`. */
export async function openDetector(name, app) {
  await renderApp(app);
  await tapButton(new RegExp(`^${name},`));
  await act(() => app.advanceTime(100));
  return app;
}

export async function tapActivate(app) {
  await tapButton('Activate');
  await act(() => app.advanceTime(100));
}
