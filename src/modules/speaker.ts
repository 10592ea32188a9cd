import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { CancelTimer } from '../device/clock';
import type { PlaybackEndReason, PlaybackRequest, Speaker, StopPlayback } from '../device/speaker';
import type { SoundId } from '../models/settings';
import { startInterval } from '../utils/timers';
import { getPlayerGain, holdAlarmVolume, restoreAlarmVolume } from './alarmVolume';
import type { AudioSession } from './audioSession';
import { clock } from './clock';

const INFINITE_LOOP_COUNT = -1;
const INTERRUPTION_POLL_INTERVAL_MS = 1000;

function loadPlayer(soundId: SoundId): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const player: Sound = new Sound(`${soundId}.wav`, Sound.MAIN_BUNDLE, (error: unknown) =>
      error ? reject(error) : resolve(player),
    );
  });
}

function startPlayback(
  audioSession: AudioSession,
  { soundId, volumePercent, isLooping }: PlaybackRequest,
  onEnd: (reason: PlaybackEndReason) => void,
): StopPlayback {
  const releaseAlarmVolume = holdAlarmVolume(volumePercent);
  let player: Sound | undefined;
  let cancelPolling: CancelTimer | undefined;
  let isStopped = false;

  function stopPlayback(): void {
    if (isStopped) {
      return;
    }
    isStopped = true;
    cancelPolling?.();
    // On iOS a player that is stopped but not released restarts on the next route change.
    player?.release();
    releaseAlarmVolume();
    audioSession.setPlaying(false);
  }

  function endPlayback(reason: PlaybackEndReason): void {
    if (!isStopped) {
      stopPlayback();
      onEnd(reason);
    }
  }

  function handlePlayerEnd(isSuccessful: boolean): void {
    // Android reports a playback error as a success, and a loop has no other way to end.
    endPlayback(isSuccessful && !isLooping ? 'finished' : 'failed');
  }

  // On iOS a phone call pauses the player, and the end of the interruption is not always reported.
  async function handlePlayerStatus(_positionSec: number, isPlaying: boolean): Promise<void> {
    if (isPlaying || isStopped) {
      return;
    }
    if (isLooping) {
      await audioSession.setPlaying(true);
      player?.play(handlePlayerEnd);
    } else {
      endPlayback('finished');
    }
  }

  async function startPlayer(): Promise<void> {
    await audioSession.setPlaying(true);
    player = await loadPlayer(soundId);
    if (isStopped) {
      player.release();
      return;
    }
    // The library discards settings that are made before loading has finished.
    player.setVolume(getPlayerGain(volumePercent));
    player.setNumberOfLoops(isLooping ? INFINITE_LOOP_COUNT : 0);
    cancelPolling = startInterval(clock, INTERRUPTION_POLL_INTERVAL_MS, () =>
      player?.getCurrentTime(handlePlayerStatus),
    );
    player.play(handlePlayerEnd);
  }

  startPlayer().catch(() => endPlayback('failed'));
  return stopPlayback;
}

export function createSpeaker(audioSession: AudioSession): Speaker {
  restoreAlarmVolume();
  if (Platform.OS === 'android') {
    // With mixWithOthers=true the player ignores audio focus, so a phone call does not pause it.
    Sound.setCategory('Alarm', true);
  }
  return { playSound: (request, onEnd) => startPlayback(audioSession, request, onEnd) };
}
