import type { Envelope } from './envelope';
import { FRAME_MS, getSamplesBetween, type Frame } from './framer';
import { measurePeakDbfs } from './level';
import { getMedian } from './statistics';

/** An impulse is reported this long after its onset, once its decay is known. */
export const IMPULSE_DELAY_MS = 88;
/** A smaller rise is within the fluctuation of noise and reverberation. */
export const MIN_RISE_DB = 7;

/** Two frames, since a frame boundary can split the attack. */
const RISE_MS = 16;
const BACKGROUND_MS = 32;
/** Early reflections can be slightly louder than the direct sound. */
const MAX_OVERSHOOT_DB = 3;
const ATTACK_MS = 24;
const TAIL_START_MS = 64;
/** A room with a reverberation time of 1.5 s decays this much by the middle of the tail. */
const MIN_DECAY_DB = 3;

/** A sound that jumps to its full level and then decays. */
export interface Impulse {
  onsetMs: number;
  peakDbfs: number;
  highBandDbfs: number;
  /** The attack alone, and the attack with its decay. Both are views of the frame's history. */
  attackSamples: Int16Array;
  samples: Int16Array;
}

/** Returns a function to call with each frame, after that frame was pushed to `envelope`. */
export function createImpulseDetector(envelope: Envelope): (frame: Frame) => Impulse | null {
  let previousOnsetMs = 0;

  return function detectImpulse(frame) {
    const onsetMs = frame.timeMs - IMPULSE_DELAY_MS;
    if (onsetMs - previousOnsetMs <= IMPULSE_DELAY_MS) {
      return null;
    }

    const riseStartMs = onsetMs + FRAME_MS - RISE_MS;
    const backgroundDbfs = envelope.getLevelsDbfs(riseStartMs - BACKGROUND_MS, riseStartMs);
    const levelsDbfs = envelope.getLevelsDbfs(onsetMs, Infinity);
    if (!isSharpOnset(backgroundDbfs, levelsDbfs) || !isDecaying(levelsDbfs)) {
      return null;
    }

    previousOnsetMs = onsetMs;
    const attackSamples = getSamplesBetween(frame, onsetMs - ATTACK_MS, onsetMs + ATTACK_MS);
    return {
      onsetMs,
      peakDbfs: measurePeakDbfs(attackSamples),
      highBandDbfs: Math.max(...levelsDbfs),
      attackSamples,
      samples: getSamplesBetween(frame, onsetMs - ATTACK_MS, frame.timeMs),
    };
  };
}

function isSharpOnset(backgroundDbfs: number[], levelsDbfs: number[]): boolean {
  const onsetDbfs = levelsDbfs[0];
  return (
    onsetDbfs - Math.max(...backgroundDbfs) >= MIN_RISE_DB &&
    Math.max(...levelsDbfs) - onsetDbfs <= MAX_OVERSHOOT_DB
  );
}

function isDecaying(levelsDbfs: number[]): boolean {
  const tailDbfs = getMedian(levelsDbfs.slice(TAIL_START_MS / FRAME_MS));
  return Math.max(...levelsDbfs) - tailDbfs >= MIN_DECAY_DB;
}
