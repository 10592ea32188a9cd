import type { SoundId } from '../models/settings';

export interface PlaybackRequest {
  soundId: SoundId;
  volumePercent: number;
  isLooping: boolean;
}

/** Looping playback ends only with 'failed'. */
export type PlaybackEndReason = 'finished' | 'failed';

export type StopPlayback = () => void;

export interface Speaker {
  /**
   * Holds the system volume at `volumePercent` until playback ends, then restores it. The caller
   * stops one playback before it starts the next. `onEnd` is called at most once, never before
   * `playSound` returns and never after the playback was stopped.
   */
  playSound(request: PlaybackRequest, onEnd: (reason: PlaybackEndReason) => void): StopPlayback;
}

export interface Vibrator {
  startVibration(durationMs: number): void;
  cancelVibration(): void;
}
