import { createDeferred } from '../../src/utils/promises';
import { createPhone, flushPromises, recordValues } from './phoneHarness';

const ALARM_REQUEST = { soundId: 'siren', volumePercent: 100, isLooping: true } as const;
const INACTIVE = { isPlaying: false, isRecording: false };
const PLAYING = { isPlaying: true, isRecording: false };
const RECORDING = { isPlaying: false, isRecording: true };

function createIosPhone() {
  const { device, native } = createPhone('ios');
  const { configureSession } = native.LapwingAudioSession;
  const getSessionHistory = () =>
    configureSession.mock.calls.map(([isPlaying, isRecording]) => ({ isPlaying, isRecording }));

  async function startAlarm() {
    const stopPlayback = device.speaker.playSound(ALARM_REQUEST, jest.fn());
    await flushPromises();
    return stopPlayback;
  }

  return { device, native, configureSession, getSessionHistory, startAlarm };
}

test('the session is active only during playback', async () => {
  const { getSessionHistory, startAlarm } = createIosPhone();

  const stopPlayback = await startAlarm();
  stopPlayback();
  await flushPromises();

  expect(getSessionHistory()).toEqual([PLAYING, INACTIVE]);
});

test('the session is active only during recording', async () => {
  const { device, getSessionHistory } = createIosPhone();

  const { unsubscribe } = await recordValues(device.sensors.microphone);
  unsubscribe();
  await flushPromises();

  expect(getSessionHistory()).toEqual([RECORDING, INACTIVE]);
});

test('recording continues through a playback', async () => {
  const { device, getSessionHistory, startAlarm } = createIosPhone();
  await recordValues(device.sensors.microphone);

  const stopPlayback = await startAlarm();
  stopPlayback();
  await flushPromises();

  expect(getSessionHistory()).toEqual([
    RECORDING,
    { isPlaying: true, isRecording: true },
    RECORDING,
  ]);
});

test('replacing a playback in one tick keeps the session active', async () => {
  const { getSessionHistory, startAlarm } = createIosPhone();
  const stopPlayback = await startAlarm();

  stopPlayback();
  await startAlarm();

  expect(getSessionHistory()).not.toContainEqual(INACTIVE);
});

test('resubscribing to the microphone in one tick keeps the session active', async () => {
  const { device, getSessionHistory } = createIosPhone();
  const { unsubscribe } = await recordValues(device.sensors.microphone);

  unsubscribe();
  await recordValues(device.sensors.microphone);

  expect(getSessionHistory()).toEqual([RECORDING, RECORDING]);
});

test('the recorder starts only after the session is configured', async () => {
  const { device, native, configureSession } = createIosPhone();
  const activation = createDeferred();
  configureSession.mockReturnValue(activation.promise);

  await recordValues(device.sensors.microphone);
  expect(native.RNAudioRecord.start).not.toHaveBeenCalled();

  activation.resolve();
  await flushPromises();
  expect(native.RNAudioRecord.start).toHaveBeenCalledTimes(1);
});

test('playback is attempted when the session fails to activate', async () => {
  const { native, configureSession, startAlarm } = createIosPhone();
  configureSession.mockRejectedValue(new Error('Insufficient priority'));

  await startAlarm();

  expect(native.RNSound.getPlayers()).toMatchObject([{ isPlaying: true }]);
});
