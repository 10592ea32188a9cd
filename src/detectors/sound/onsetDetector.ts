import type { Envelope } from './envelope';
import { FRAME_MS } from './framer';

/** An onset is reported this long after it, once the levels that follow it are known. */
export const ONSET_DELAY_MS = 88;

/** Two frames, since a frame boundary can split the attack. */
const RISE_MS = 2 * FRAME_MS;
const BACKGROUND_MS = 32;
/** A quick second clap rises little more than this above the first one's reverberation. */
const MIN_RISE_DB = 5;
/** Across a room, the early reflections can be louder than the direct sound. */
const MAX_OVERSHOOT_DB = 6;

/** The start of a sound that jumps to its full level. */
export interface Onset {
  timeMs: number;
  /** The level of the sound's loudest frame. */
  highBandDbfs: number;
}

/** Returns a function to call with the time of each frame that was pushed to `envelope`. */
export function createOnsetDetector(envelope: Envelope): (nowMs: number) => Onset | null {
  // Starting at 0 keeps the start of the stream from counting as a rise.
  let previousOnsetMs = 0;

  return function detectOnset(nowMs) {
    const timeMs = nowMs - ONSET_DELAY_MS;
    if (timeMs - previousOnsetMs <= ONSET_DELAY_MS) {
      return null;
    }

    const riseStartMs = timeMs + FRAME_MS - RISE_MS;
    const backgroundDbfs = envelope.getLevelsDbfs(riseStartMs - BACKGROUND_MS, riseStartMs);
    const levelsDbfs = envelope.getLevelsDbfs(timeMs, nowMs + FRAME_MS);
    const highBandDbfs = Math.max(...levelsDbfs);
    const riseDb = levelsDbfs[0] - Math.max(...backgroundDbfs);
    const overshootDb = highBandDbfs - levelsDbfs[0];
    if (riseDb < MIN_RISE_DB || overshootDb > MAX_OVERSHOOT_DB) {
      return null;
    }

    previousOnsetMs = timeMs;
    return { timeMs, highBandDbfs };
  };
}
