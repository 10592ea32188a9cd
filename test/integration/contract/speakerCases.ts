import { createPlaybackCallbacks } from '../../modules/phoneHarness';
import type { ContractPhone, DefineCases } from './contractPhone';

function playSiren({ device }: ContractPhone) {
  const callbacks = createPlaybackCallbacks();
  const request = { soundId: 'siren', volumePercent: 70, isLooping: true } as const;
  return { ...callbacks, playback: device.speaker.playSound(request, callbacks) };
}

export const defineSpeakerCases: DefineCases = createPhone => {
  test('onStart is called once, after playSound has returned', async () => {
    const phone = createPhone();

    const { onStart } = playSiren(phone);
    expect(onStart).not.toHaveBeenCalled();

    await phone.advanceTime(5000);
    expect(onStart).toHaveBeenCalledTimes(1);
  });

  test('a loop plays at the requested volume until it is stopped', async () => {
    const phone = createPhone();

    const { playback } = playSiren(phone);
    await phone.advanceTime(10_000);
    expect(phone.getPlayingVolumes()).toEqual([70]);

    playback.stop();
    expect(phone.getPlayingVolumes()).toEqual([]);
  });

  test('setVolume changes a playing sound', async () => {
    const phone = createPhone();
    const { playback } = playSiren(phone);
    await phone.advanceTime(0);

    playback.setVolume(20);
    await phone.advanceTime(1000);

    expect(phone.getPlayingVolumes()).toEqual([20]);
  });

  test('setVolume applies to a sound that is still loading', async () => {
    const phone = createPhone();

    playSiren(phone).playback.setVolume(20);
    await phone.advanceTime(0);

    expect(phone.getPlayingVolumes()).toEqual([20]);
  });

  test('no callback follows a stop during loading', async () => {
    const phone = createPhone();
    const { playback, onStart, onEnd } = playSiren(phone);

    playback.stop();
    await phone.advanceTime(5000);

    expect(onStart).not.toHaveBeenCalled();
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('a sound that cannot be loaded fails without starting', async () => {
    const phone = createPhone();
    phone.removeSirenFile();

    const { onStart, onEnd } = playSiren(phone);
    await phone.advanceTime(0);

    expect(onStart).not.toHaveBeenCalled();
    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  test('a load that hangs does not block the next', async () => {
    const phone = createPhone();
    phone.hangNextCall('playSound');
    const hanging = playSiren(phone);
    await phone.advanceTime(2000);

    hanging.playback.stop();
    const { onStart } = playSiren(phone);
    await phone.advanceTime(0);

    expect(hanging.onStart).not.toHaveBeenCalled();
    expect(onStart).toHaveBeenCalledTimes(1);
  });
};
