import { act, screen } from '@testing-library/react-native';
import * as appTextModule from '../../src/components/common/AppText';
import { DETECTOR_TEXT } from '../../src/content/detectorText';
import { createLiftSignal } from '../signals/motionSignals';
import { startRingingApp } from '../support/scenarios';
import { PIN, startTestApp } from '../support/testApp';
import { enterPin, renderApp, tapButton } from './renderApp';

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
  expect(app.getOutputs().openSensors).toContain('accelerometer');
  await act(() => app.changePhone({ isForeground: false }));
  expect(app.getOutputs().openSensors).toEqual([]);
});

test('the microphone stays closed until Clap/Whistle is activated', async () => {
  const app = await renderApp(await startTestApp());
  await tapButton('Clap/Whistle, Off');
  expect(app.getOutputs().openSensors).not.toContain('microphone');
});

test('leaving Settings stops a preview', async () => {
  const app = await renderApp(await startTestApp());
  await tapButton('Settings');
  await tapButton('Preview Rooster');
  expect(app.getPlayingSounds()).toEqual(['rooster']);
  await tapButton('Back');
  expect(app.getPlayingSounds()).toEqual([]);
});
