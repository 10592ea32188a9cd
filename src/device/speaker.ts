import type { SoundId } from '../models/settings';

export interface PlaybackRequest {
  soundId: SoundId;
  volumePercent: number;
  /** True for an alarm. The volume keys then have no effect, as far as the platform allows. */
  isLooping: boolean;
}

/** Looping playback ends only with 'failed'. */
export type PlaybackEndReason = 'finished' | 'failed';

/** Each is called at most once, never before `playSound` returns and never after `stop`. */
export interface PlaybackCallbacks {
  /** The sound has loaded and is playing. It is not called if loading hangs. */
  onStart(): void;
  onEnd(reason: PlaybackEndReason): void;
}

export interface Playback {
  setVolume(volumePercent: number): void;
  /** Idempotent. It may be called while the sound is still loading. */
  stop(): void;
}

export interface Speaker {
  /**
   * Holds the system volume at `volumePercent` until playback ends, then restores it. The caller
   * stops one playback before it starts the next.
   */
  playSound(request: PlaybackRequest, callbacks: PlaybackCallbacks): Playback;
}

export interface Vibrator {
  startVibration(durationMs: number): void;
  cancelVibration(): void;
}
