import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { CancelTimer } from '../device/clock';
import type {
  Playback,
  PlaybackCallbacks,
  PlaybackEndReason,
  PlaybackRequest,
  Speaker,
} from '../device/speaker';
import type { SoundId } from '../models/settings';
import { startInterval } from '../utils/timers';
import { createAlarmVolume, type AlarmVolume } from './alarmVolume';
import type { AudioSession } from './audioSession';
import { clock } from './clock';
import NativeAudioSession from './specs/NativeAudioSession';
import { reportError } from './systemLog';

const INFINITE_LOOP_COUNT = -1;
const INTERRUPTION_POLL_INTERVAL_MS = 1000;

function loadPlayer(soundId: SoundId): Promise<Sound> {
  const fileName = `${soundId}.wav`;
  return new Promise((resolve, reject) => {
    const player: Sound = new Sound(fileName, Sound.MAIN_BUNDLE, (details: unknown) =>
      details
        ? reject(new Error(`Cannot load ${fileName}: ${JSON.stringify(details)}`))
        : resolve(player),
    );
  });
}

function readIsPlaying(player: Sound): Promise<boolean> {
  return new Promise(resolve =>
    player.getCurrentTime((_positionSec, isPlaying) => resolve(isPlaying)),
  );
}

function startPlayback(
  audioSession: AudioSession,
  alarmVolume: AlarmVolume,
  request: PlaybackRequest,
  callbacks: PlaybackCallbacks,
): Playback {
  const { soundId, isLooping } = request;
  let { volumePercent } = request;
  let loadedPlayer: Sound | undefined;
  let cancelPolling: CancelTimer | undefined;
  let hasStarted = false;
  let isStopped = false;
  const resetSubscription = NativeAudioSession?.onMediaServicesReset(() => endPlayback('failed'));

  function stopPlayback(): void {
    if (isStopped) {
      return;
    }
    isStopped = true;
    cancelPolling?.();
    resetSubscription?.remove();
    // On iOS a player that is stopped but not released restarts on the next route change.
    loadedPlayer?.release();
    alarmVolume.releaseVolume();
    audioSession.setPlaying(false);
  }

  function endPlayback(reason: PlaybackEndReason): void {
    if (!isStopped) {
      stopPlayback();
      callbacks.onEnd(reason);
    }
  }

  function handleError(error: unknown): void {
    reportError(error);
    endPlayback('failed');
  }

  function handlePlayerEnd(isSuccessful: boolean): void {
    // Android reports a playback error as a success, and a loop has no other way to end.
    endPlayback(isSuccessful && !isLooping ? 'finished' : 'failed');
  }

  function applyVolume(): void {
    if (loadedPlayer && !isStopped) {
      // Android's alarm stream has a minimum level above 0, so only the player can be muted.
      loadedPlayer.setVolume(volumePercent === 0 ? 0 : 1);
      alarmVolume.holdVolume(volumePercent, isLooping);
    }
  }

  /** The library does not report whether `play` succeeded. */
  async function confirmPlaying(player: Sound): Promise<boolean> {
    const isPlaying = await readIsPlaying(player);
    if (isPlaying && !hasStarted && !isStopped) {
      hasStarted = true;
      callbacks.onStart();
    }
    return isPlaying;
  }

  async function playWithFallback(player: Sound): Promise<void> {
    player.play(handlePlayerEnd);
    if ((await confirmPlaying(player)) || isStopped) {
      return;
    }
    audioSession.enablePlaybackFallback();
    await audioSession.setPlaying(true);
    player.play(handlePlayerEnd);
    await confirmPlaying(player);
  }

  // On iOS a phone call pauses the player, and the end of the interruption is not always reported.
  async function pollPlayer(player: Sound): Promise<void> {
    if ((await confirmPlaying(player)) || isStopped) {
      return;
    }
    if (isLooping) {
      await audioSession.setPlaying(true);
      await playWithFallback(player);
    } else {
      endPlayback('finished');
    }
  }

  async function startPlayer(): Promise<void> {
    await audioSession.setPlaying(true);
    const player = await loadPlayer(soundId);
    if (isStopped) {
      player.release();
      return;
    }
    // The library discards settings that are made before loading has finished.
    loadedPlayer = player;
    applyVolume();
    player.setNumberOfLoops(isLooping ? INFINITE_LOOP_COUNT : 0);
    cancelPolling = startInterval(clock, INTERRUPTION_POLL_INTERVAL_MS, () =>
      pollPlayer(player).catch(handleError),
    );
    await playWithFallback(player);
  }

  startPlayer().catch(handleError);
  return {
    setVolume(nextVolumePercent) {
      volumePercent = nextVolumePercent;
      applyVolume();
    },
    stop: stopPlayback,
  };
}

export function createSpeaker(audioSession: AudioSession): Speaker {
  const alarmVolume = createAlarmVolume();
  if (Platform.OS === 'android') {
    // With mixWithOthers=true the player ignores audio focus, so a phone call does not pause it.
    Sound.setCategory('Alarm', true);
  }
  return {
    playSound: (request, callbacks) => startPlayback(audioSession, alarmVolume, request, callbacks),
  };
}
