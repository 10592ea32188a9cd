import type { SoundId } from '../../models/settings';
import type { ServiceContext } from '../serviceContext';

const FALLBACK_SOUND_ID = 'siren';
const RETRY_DELAY_MS = 1000;
/** Covers the room's echo and the microphone's buffering. */
const ECHO_MS = 500;

/** The only user of the speaker. An alarm cuts off a preview. */
export interface SoundService {
  setAlarmRinging(isRinging: boolean): void;
  startPreview(soundId: SoundId): void;
  stopPreview(): void;
  /** True during playback and for ECHO_MS after it. */
  isSpeakerAudible(): boolean;
}

export function createSoundService({ device, stores }: ServiceContext): SoundService {
  const { clock, speaker } = device;
  let isAlarmRinging = false;
  /** Stops the current playback, or cancels the timer that will retry it. */
  let cancelPlayback: (() => void) | null = null;
  let audibleUntilMs = -Infinity;

  function playSound(soundId: SoundId): void {
    const volumePercent = stores.settings.getState().volume;
    cancelPlayback?.();
    cancelPlayback = speaker.playSound(
      { soundId, volumePercent, isLooping: isAlarmRinging },
      reason => {
        cancelPlayback = null;
        if (reason === 'failed' && soundId !== FALLBACK_SOUND_ID) {
          playSound(FALLBACK_SOUND_ID);
        } else if (isAlarmRinging) {
          cancelPlayback = clock.startTimer(RETRY_DELAY_MS, playAlarmSound);
        } else {
          stopSound();
        }
      },
    );
  }

  function playAlarmSound(): void {
    playSound(stores.settings.getState().soundId);
  }

  function stopSound(): void {
    cancelPlayback?.();
    cancelPlayback = null;
    audibleUntilMs = clock.getMonotonicMs() + ECHO_MS;
    stores.preview.setState({ soundId: undefined });
  }

  return {
    setAlarmRinging(isRinging) {
      if (isRinging === isAlarmRinging) {
        return;
      }
      isAlarmRinging = isRinging;
      stopSound();
      if (isRinging) {
        playAlarmSound();
      }
    },
    startPreview(soundId) {
      if (!isAlarmRinging) {
        stores.preview.setState({ soundId });
        playSound(soundId);
      }
    },
    stopPreview() {
      if (stores.preview.getState().soundId) {
        stopSound();
      }
    },
    isSpeakerAudible: () => cancelPlayback !== null || clock.getMonotonicMs() < audibleUntilMs,
  };
}
