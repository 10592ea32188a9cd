import type { PlaybackRequest } from '../../src/device/speaker';
import { USER_ALARM_LEVEL } from './native/appModules';
import { installNativeModules } from './native/installNativeModules';
import { PLATFORMS, type PlatformName } from './native/nativeFakes';
import {
  advanceTime,
  createPhone,
  createPlaybackCallbacks,
  flushPromises,
  loadDevice,
  reportedErrors,
} from './phoneHarness';

const ALARM_REQUEST: PlaybackRequest = { soundId: 'rooster', volumePercent: 80, isLooping: true };

async function startPlayback(platform: PlatformName, overrides: Partial<PlaybackRequest> = {}) {
  const { device, native } = createPhone(platform);
  const callbacks = createPlaybackCallbacks();
  const playback = device.speaker.playSound({ ...ALARM_REQUEST, ...overrides }, callbacks);
  await flushPromises();
  const [player] = native.RNSound.getPlayers();
  return { device, native, player, onEnd: callbacks.onEnd, stopPlayback: playback.stop };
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

  test.each([true, false])('only a loop blocks the volume keys: isLooping=%s', async isLooping => {
    const { native } = await startPlayback('android', { isLooping });

    expect(native.LapwingAlarmVolume.stream.areKeysBlocked).toBe(isLooping);
  });

  test("restores the user's level after a process was killed during playback", () => {
    const { stream } = installNativeModules('android').LapwingAlarmVolume;
    stream.level = 1;

    loadDevice();

    expect(stream.level).toBe(USER_ALARM_LEVEL);
  });

  test('reports a missing file as a failure, and logs the cause', async () => {
    const { device, native } = createPhone('android');
    const onEnd = jest.fn();
    native.RNSound.missingFileNames.add('rooster');

    device.speaker.playSound(ALARM_REQUEST, { onStart: jest.fn(), onEnd });
    await flushPromises();

    expect(onEnd.mock.calls).toEqual([['failed']]);
    expect(String(reportedErrors)).toContain('resource not found');
  });

  test('reports a loop that ends "successfully" as a failure', async () => {
    const { player, onEnd } = await startPlayback('android');

    player.reportEnd?.(true);

    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  test('a repeated stop does not affect the next playback', async () => {
    const { device, native, stopPlayback } = await startPlayback('android');
    stopPlayback();
    device.speaker.playSound(ALARM_REQUEST, createPlaybackCallbacks());
    await flushPromises();

    stopPlayback();

    expect(native.LapwingAlarmVolume.stream.level).toBe(0.8);
  });
});

describe('iOS', () => {
  test('loops the bundled file at full gain', async () => {
    const { player } = await startPlayback('ios');

    expect(player).toMatchObject({
      fileName: '/Lapwing.app/rooster.wav',
      gain: 1,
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

  test('does not report a start while a call keeps the player from playing', async () => {
    const { device, native } = createPhone('ios');
    const callbacks = createPlaybackCallbacks();
    jest.spyOn(native.RNSound, 'play').mockImplementation(() => {});

    device.speaker.playSound(ALARM_REQUEST, callbacks);
    await advanceTime(5000);

    expect(callbacks.onStart).not.toHaveBeenCalled();
  });

  test('a route change restores a level that a headset kept raised', () => {
    const { native } = createPhone('ios');
    native.LapwingAlarmVolume.stream.level = 1;

    native.LapwingConditions.onChange.emit();

    expect(native.LapwingAlarmVolume.stream.level).toBe(USER_ALARM_LEVEL);
  });

  test('a route change during playback keeps the level', async () => {
    const { native } = await startPlayback('ios');

    native.LapwingConditions.onChange.emit();

    expect(native.LapwingAlarmVolume.stream.level).toBe(0.8);
  });

  test('ends a preview that an interruption paused', async () => {
    const { player, onEnd } = await startPlayback('ios', { isLooping: false });

    player.isPlaying = false;
    await advanceTime(1000);

    expect(onEnd.mock.calls).toEqual([['finished']]);
  });
});

describe.each(PLATFORMS)('%s', platform => {
  test('raises the level each time a volume key lowers it', async () => {
    const { stream } = (await startPlayback(platform)).native.LapwingAlarmVolume;

    for (let pressCount = 0; pressCount < 3; pressCount++) {
      stream.level = 0.1;
      await advanceTime(250);
      expect(stream.level).toBe(0.8);
    }
  });

  test("stopping restores the user's level and the volume keys", async () => {
    const { native, stopPlayback } = await startPlayback(platform);

    stopPlayback();
    await advanceTime(1000);

    expect(native.LapwingAlarmVolume.stream).toEqual({
      level: USER_ALARM_LEVEL,
      areKeysBlocked: false,
    });
  });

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

    device.speaker.playSound(ALARM_REQUEST, createPlaybackCallbacks()).stop();
    await flushPromises();

    expect(native.RNSound.getPlayers()).toEqual([]);
  });
});
