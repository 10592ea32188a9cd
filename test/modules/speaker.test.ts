import type { PlaybackRequest } from '../../src/device/speaker';
import { USER_ALARM_LEVEL } from './native/appModules';
import { installNativeModules, PLATFORMS, type PlatformName } from './native/installNativeModules';
import { advanceTime, createPhone, flushPromises, loadDevice } from './phoneHarness';

const ALARM_REQUEST: PlaybackRequest = { soundId: 'rooster', volumePercent: 80, isLooping: true };

async function startPlayback(platform: PlatformName, overrides: Partial<PlaybackRequest> = {}) {
  const { device, native } = createPhone(platform);
  const onEnd = jest.fn();
  const stopPlayback = device.speaker.playSound({ ...ALARM_REQUEST, ...overrides }, onEnd);
  await flushPromises();
  const [player] = native.RNSound.getPlayers();
  return { device, native, player, onEnd, stopPlayback };
}

describe('Android', () => {
  test('loops the raw resource at full gain', async () => {
    const { player } = await startPlayback('android');

    expect(player).toMatchObject({
      fileName: 'rooster',
      gain: 1,
      isLooping: true,
      isPlaying: true,
    });
  });

  test('uses the alarm stream and ignores audio focus', async () => {
    const { native } = await startPlayback('android');

    expect(native.RNSound.setCategory).toHaveBeenCalledWith('Alarm', true);
  });

  test('raises the stream again after a volume key lowers it', async () => {
    const { stream } = (await startPlayback('android')).native.LapwingAlarmVolume;
    expect(stream.level).toBe(0.8);

    stream.level = 0.1;
    await advanceTime(250);

    expect(stream.level).toBe(0.8);
  });

  test("restores the user's level after playback", async () => {
    const { native, stopPlayback } = await startPlayback('android');

    stopPlayback();
    await advanceTime(1000);

    expect(native.LapwingAlarmVolume.stream.level).toBe(USER_ALARM_LEVEL);
  });

  test("restores the user's level after a process was killed during playback", () => {
    const { stream } = installNativeModules('android').LapwingAlarmVolume;
    stream.level = 1;

    loadDevice();

    expect(stream.level).toBe(USER_ALARM_LEVEL);
  });

  test('reports a missing file as a failure and restores the level', async () => {
    const { device, native } = createPhone('android');
    const onEnd = jest.fn();
    native.RNSound.missingFileNames.add('rooster');

    device.speaker.playSound(ALARM_REQUEST, onEnd);
    await flushPromises();

    expect(onEnd.mock.calls).toEqual([['failed']]);
    expect(native.LapwingAlarmVolume.stream.level).toBe(USER_ALARM_LEVEL);
  });

  test('reports a loop that ends "successfully" as a failure', async () => {
    const { player, onEnd } = await startPlayback('android');

    player.reportEnd?.(true);

    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  test('a repeated stop does not affect the next playback', async () => {
    const { device, native, stopPlayback } = await startPlayback('android');
    stopPlayback();
    device.speaker.playSound(ALARM_REQUEST, jest.fn());

    stopPlayback();

    expect(native.LapwingAlarmVolume.stream.level).toBe(0.8);
  });
});

describe('iOS', () => {
  test('loops the bundled file, with the volume as its gain', async () => {
    const { player } = await startPlayback('ios');

    expect(player).toMatchObject({
      fileName: '/Lapwing.app/rooster.wav',
      gain: 0.8,
      isLooping: true,
      isPlaying: true,
    });
  });

  test('resumes a loop that an interruption paused', async () => {
    const { player, onEnd } = await startPlayback('ios');

    player.isPlaying = false;
    await advanceTime(1000);

    expect(player.isPlaying).toBe(true);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('ends a preview that an interruption paused', async () => {
    const { player, onEnd } = await startPlayback('ios', { isLooping: false });

    player.isPlaying = false;
    await advanceTime(1000);

    expect(onEnd.mock.calls).toEqual([['finished']]);
  });
});

describe.each(PLATFORMS)('%s', platform => {
  test('volume 0 mutes the player', async () => {
    const { player } = await startPlayback(platform, { volumePercent: 0 });

    expect(player.gain).toBe(0);
  });

  test('a preview plays once and releases its player', async () => {
    const { native, player, onEnd } = await startPlayback(platform, { isLooping: false });
    expect(player.isLooping).toBe(false);

    player.reportEnd?.(true);

    expect(onEnd.mock.calls).toEqual([['finished']]);
    expect(native.RNSound.getPlayers()).toEqual([]);
  });

  test('stopping releases the player and suppresses onEnd', async () => {
    const { native, player, onEnd, stopPlayback } = await startPlayback(platform);

    stopPlayback();
    player.reportEnd?.(true);
    await advanceTime(5000);

    expect(native.RNSound.getPlayers()).toEqual([]);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('stopping before the file has loaded leaves no player', async () => {
    const { device, native } = createPhone(platform);

    const stopPlayback = device.speaker.playSound(ALARM_REQUEST, jest.fn());
    stopPlayback();
    await flushPromises();

    expect(native.RNSound.getPlayers()).toEqual([]);
  });
});
