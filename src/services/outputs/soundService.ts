import type { CancelTimer } from '../../device/clock';
import type { Playback, PlaybackEndReason } from '../../device/speaker';
import type { SoundId } from '../../models/settings';
import { updateStore } from '../../stores/stores';
import { createRetryingCall } from '../../utils/retry';
import { createRetryOptions, type ServiceContext } from '../serviceContext';

const FALLBACK_SOUND_ID = 'siren';
const RETRY_DELAY_MS = 1000;
/** Each missed deadline doubles the next one, so that a slow load succeeds in the end. */
const MIN_START_TIMEOUT_MS = 2000;
const MAX_START_TIMEOUT_MS = 16_000;
/** Covers the room's echo and the microphone's buffering. */
const ECHO_MS = 500;

/** The only user of the speaker. An alarm cuts off a preview. */
export interface SoundService {
  setAlarmSounding(isSounding: boolean): void;
  startPreview(soundId: SoundId): void;
  stopPreview(): void;
  /** True during playback and for ECHO_MS after it. */
  isSpeakerAudible(): boolean;
}

export function createSoundService(context: ServiceContext): SoundService {
  const { stores, errorLog } = context;
  const { clock, speaker } = context.device;
  const unstoppedPlaybacks = new Set<Playback>();
  let isAlarmSounding = false;
  let playback: Playback | undefined;
  /** Cancels the playback's start deadline, or the timer that will retry it. */
  let cancelTimer: CancelTimer | undefined;
  let startTimeoutMs = MIN_START_TIMEOUT_MS;
  let audibleUntilMs = -Infinity;

  const stopUnstoppedPlaybacks = createRetryingCall(createRetryOptions(context, 'speaker'), () => {
    for (const unstoppedPlayback of unstoppedPlaybacks) {
      unstoppedPlayback.stop();
      unstoppedPlaybacks.delete(unstoppedPlayback);
    }
  });

  function playSound(soundId: SoundId): void {
    stopPlayback();
    const volumePercent = stores.settings.getState().volume;
    playback = errorLog.catchError('speaker', () =>
      speaker.playSound(
        { soundId, volumePercent, isLooping: isAlarmSounding },
        { onStart: () => cancelTimer?.(), onEnd: reason => handleEnd(soundId, reason) },
      ),
    );
    if (!playback) {
      handleEnd(soundId, 'failed');
      return;
    }
    cancelTimer = clock.startTimer(startTimeoutMs, () => {
      startTimeoutMs = Math.min(startTimeoutMs * 2, MAX_START_TIMEOUT_MS);
      handleEnd(soundId, 'failed');
    });
  }

  function handleEnd(soundId: SoundId, reason: PlaybackEndReason): void {
    if (reason === 'failed') {
      errorLog.logError('speaker', `Playback failed: soundId=${soundId}`);
    }
    if (reason === 'failed' && soundId !== FALLBACK_SOUND_ID) {
      playSound(FALLBACK_SOUND_ID);
    } else if (isAlarmSounding) {
      stopPlayback();
      cancelTimer = clock.startTimer(RETRY_DELAY_MS, playAlarmSound);
    } else {
      stopSound();
    }
  }

  function playAlarmSound(): void {
    playSound(stores.settings.getState().soundId);
  }

  function stopPlayback(): void {
    cancelTimer?.();
    if (playback) {
      unstoppedPlaybacks.add(playback);
      playback = undefined;
      audibleUntilMs = clock.getMonotonicMs() + ECHO_MS;
    }
    // This includes a playback whose stop failed earlier, so that the next sound plays alone.
    stopUnstoppedPlaybacks();
  }

  function stopSound(): void {
    stopPlayback();
    startTimeoutMs = MIN_START_TIMEOUT_MS;
    updateStore(stores.preview, { soundId: undefined });
  }

  stores.settings.subscribe(({ volume }, previousSettings) => {
    if (volume !== previousSettings.volume) {
      playback?.setVolume(volume);
    }
  });

  return {
    setAlarmSounding(isSounding) {
      if (isSounding === isAlarmSounding) {
        return;
      }
      isAlarmSounding = isSounding;
      stopSound();
      if (isSounding) {
        playAlarmSound();
      }
    },
    startPreview(soundId) {
      if (!isAlarmSounding) {
        stores.preview.setState({ soundId });
        playSound(soundId);
      }
    },
    stopPreview() {
      if (stores.preview.getState().soundId) {
        stopSound();
      }
    },
    isSpeakerAudible: () => playback !== undefined || clock.getMonotonicMs() < audibleUntilMs,
  };
}
