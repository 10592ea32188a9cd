import { SOUND_IDS } from '../../src/models/settings';
import { createClaps, createWhistle } from '../signals/soundSignals';
import { startTestApp } from '../support/testApp';

const DOUBLE_CLAP = createClaps([100, 400]);
const WHISTLE = createWhistle();

async function startListeningApp() {
  const app = await startTestApp();
  await app.armDetectors('clap_find');
  await app.advanceTime(1000);
  return app;
}

async function playAudio(app, samples) {
  app.phone.playAudio(samples);
  await app.advanceTime(2500);
}

test.each([
  ['clap', DOUBLE_CLAP],
  ['whistle', WHISTLE],
])('rings for a %s', async (cause, samples) => {
  const app = await startListeningApp();
  await playAudio(app, samples);
  expect(app.getEvents()).toMatchObject([{ detectorId: 'clap_find', cause, outcome: null }]);
});

test('Stop needs no PIN, and it answers again afterwards', async () => {
  const app = await startListeningApp();
  await playAudio(app, DOUBLE_CLAP);
  app.services.stop.stopAlarmWithoutPin();
  await app.advanceTime(1500);
  await playAudio(app, DOUBLE_CLAP);
  expect(app.getEvents()).toMatchObject([{ outcome: null }, { outcome: 'find_stopped' }]);
});

test('a change of mode takes effect while Armed', async () => {
  const app = await startListeningApp();
  app.services.settings.updatePreferences({ findMode: 'whistle' });
  await app.advanceTime(1000);
  await playAudio(app, DOUBLE_CLAP);
  expect(app.getEvents()).toEqual([]);
});

test('a change of sensitivity takes effect while Armed', async () => {
  const app = await startListeningApp();
  const peak = Math.max(...DOUBLE_CLAP.map(Math.abs));
  const quietClaps = DOUBLE_CLAP.map(sample => (sample / peak) * 32768 * 10 ** (-21 / 20));
  await playAudio(app, quietClaps);
  expect(app.getEvents()).toEqual([]);
  app.services.settings.updatePreferences({ clapSensitivity: 'high' });
  await app.advanceTime(1000);
  await playAudio(app, quietClaps);
  expect(app.getEvents()).toHaveLength(1);
});

test.each(SOUND_IDS)('the microphone is ignored during a preview of %s', async soundId => {
  const app = await startListeningApp();
  app.services.sound.startPreview(soundId);
  await playAudio(app, WHISTLE);
  expect(app.getEvents()).toEqual([]);
});

test('the microphone is ignored while another alarm rings', async () => {
  const app = await startListeningApp();
  await app.armDetectors('wifi');
  await app.changePhone({ isWifiConnected: false });
  await playAudio(app, WHISTLE);
  expect(app.getEvents()).toMatchObject([{ detectorId: 'wifi' }]);
});

test('the microphone is ignored for 0.5 s after a sound', async () => {
  const app = await startListeningApp();
  app.services.sound.startPreview('whistle');
  app.services.sound.stopPreview();
  await playAudio(app, DOUBLE_CLAP);
  expect(app.getEvents()).toEqual([]);
});

test('it listens again after a call has taken the microphone', async () => {
  const app = await startListeningApp();
  app.setPhone({ stalledSensors: ['microphone'] });
  await app.advanceTime(30_000);
  await app.changePhone({ stalledSensors: [] });
  await playAudio(app, DOUBLE_CLAP);
  expect(app.getEvents()).toHaveLength(1);
});
