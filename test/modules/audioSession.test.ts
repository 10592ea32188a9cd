import { createDeferred } from '../../src/utils/promises';
import { createPendingPromise } from './native/nativeEvents';
import {
  advanceTime,
  createPhone,
  createPlaybackCallbacks,
  flushPromises,
  recordValues,
  reportedErrors,
} from './phoneHarness';

const ALARM_REQUEST = { soundId: 'siren', volumePercent: 100, isLooping: true } as const;
const INACTIVE = { isActive: false, isPlaying: false, isRecording: false };
const PLAYING = { isActive: true, isPlaying: true, isRecording: false };
const RECORDING = { isActive: true, isPlaying: false, isRecording: true };

function createIosPhone() {
  const { device, native } = createPhone('ios');
  const { configureSession } = native.LapwingAudioSession;
  const getSessionHistory = () =>
    configureSession.mock.calls.map(([isActive, isPlaying, isRecording]) => ({
      isActive,
      isPlaying,
      isRecording,
    }));

  async function startAlarm() {
    const playback = device.speaker.playSound(ALARM_REQUEST, createPlaybackCallbacks());
    await flushPromises();
    return playback.stop;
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

  expect(getSessionHistory()).toEqual([RECORDING, { ...RECORDING, isPlaying: true }, RECORDING]);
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

test('playback starts after 1 s when every session call hangs', async () => {
  const { native, configureSession, startAlarm } = createIosPhone();
  configureSession.mockImplementation(createPendingPromise);

  await startAlarm();
  await advanceTime(1000);

  expect(native.RNSound.getPlayers()).toMatchObject([{ isPlaying: true }]);
});

test.each([
  [false, 1],
  [true, 0],
])('with isInterrupted=%s a failed activation reports %i errors', async (isInterrupted, count) => {
  const { native, configureSession, startAlarm } = createIosPhone();
  configureSession.mockRejectedValue(new Error('Insufficient priority'));
  native.LapwingAudioSession.onInterruption.emit({ isInterrupted });

  await startAlarm();

  expect(reportedErrors).toHaveLength(count);
});

test('a successful activation ends an interruption whose end was not reported', async () => {
  const { device, native } = createIosPhone();
  native.LapwingAudioSession.onInterruption.emit({ isInterrupted: true });

  await recordValues(device.sensors.microphone);

  expect(await device.system.getAudioStatus()).toMatchObject({ isMicrophoneBusy: false });
});
