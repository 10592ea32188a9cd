import type { CancelTimer } from '../../src/device/clock';
import type {
  Playback,
  PlaybackCallbacks,
  PlaybackEndReason,
  PlaybackRequest,
  Speaker,
  Vibrator,
} from '../../src/device/speaker';
import { callSync, openStream } from './callFaults';
import type { FakeProcess } from './fakeProcess';

export function createFakeSpeaker(process: FakeProcess): Speaker {
  const { phone, clock, outputs } = process;

  function playSound(request: PlaybackRequest, { onStart, onEnd }: PlaybackCallbacks): Playback {
    const timers: CancelTimer[] = [];
    let playback = { ...request };

    function startPlayback(): void {
      if (phone.state.getState().failingSounds.includes(request.soundId)) {
        timers.push(clock.startTimer(0, () => endPlayback('failed')));
        return;
      }
      outputs.setState(({ playbacks }) => ({ playbacks: [...playbacks, playback] }));
      timers.push(clock.startTimer(0, onStart));
      if (!request.isLooping) {
        const durationMs = phone.options.getSoundDurationMs(request.soundId);
        timers.push(clock.startTimer(durationMs, () => endPlayback('finished')));
      }
    }

    function stopPlayback(): void {
      timers.forEach(cancelTimer => cancelTimer());
      outputs.setState(({ playbacks }) => ({
        playbacks: playbacks.filter(item => item !== playback),
      }));
    }

    function endPlayback(reason: PlaybackEndReason): void {
      stopPlayback();
      onEnd(reason);
    }

    function setVolume(volumePercent: number): void {
      const previous = playback;
      playback = { ...request, volumePercent };
      outputs.setState(({ playbacks }) => ({
        playbacks: playbacks.map(item => (item === previous ? playback : item)),
      }));
    }

    timers.push(
      openStream(process, 'speaker.playSound', startPlayback, () => endPlayback('failed')),
    );
    return {
      setVolume: volumePercent =>
        callSync(process, 'speaker.setVolume', () => setVolume(volumePercent)),
      stop: () => callSync(process, 'speaker.stop', stopPlayback),
    };
  }

  return { playSound };
}

export function createFakeVibrator(process: FakeProcess): Vibrator {
  const { clock, outputs } = process;
  let cancelTimer: CancelTimer | undefined;

  function stopVibration(): void {
    cancelTimer?.();
    outputs.setState({ isVibrating: false });
  }

  return {
    cancelVibration: () => callSync(process, 'vibrator.cancelVibration', stopVibration),
    startVibration: durationMs =>
      callSync(process, 'vibrator.startVibration', () => {
        cancelTimer?.();
        cancelTimer = clock.startTimer(durationMs, stopVibration);
        outputs.setState({ isVibrating: true });
      }),
  };
}
