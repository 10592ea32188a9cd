import type { Envelope } from './envelope';
import { FRAME_MS } from './framer';
import type { Onset } from './onsetDetector';

/** Speech or music at least this far below a clap counts as quiet. */
const QUIET_MARGIN_DB = 8;
/** Other clicks suggest typing or clatter, so they must be further below the clap. */
const CLICK_MARGIN_DB = 15;
/** A click is this much louder than the frames shortly before and after it. */
const CLICK_PROMINENCE_DB = 10;
const CLICK_RISE_FRAME_COUNT = 2;
const CLICK_FALL_FRAME_COUNT = 3;

/** Fingers can touch this long before the palms do. */
const PRE_ONSET_MS = 24;
/** An earlier onset may belong to a noise that began before the stream did. */
const MIN_OBSERVED_QUIET_MS = 200;

/** Reverberation fluctuates by less than this, so a larger rise is another sound. */
const MAX_REBOUND_DB = 7;
/** Corresponds to a reverberation time of 3 s, longer than that of any living space. */
const MIN_DECAY_DB_PER_SEC = 20;
const DECAY_TOLERANCE_DB = 2;

export function isQuietBefore(envelope: Envelope, onset: Onset, durationMs: number): boolean {
  const levelsDbfs = envelope.getLevelsDbfs(onset.timeMs - durationMs, onset.timeMs - PRE_ONSET_MS);
  return (
    onset.timeMs >= MIN_OBSERVED_QUIET_MS &&
    Math.max(...levelsDbfs) <= onset.highBandDbfs - QUIET_MARGIN_DB &&
    !containsClick(levelsDbfs, onset)
  );
}

/** Checks for nothing but the decay of `onset` until `endMs`, where the next clap may start. */
export function isQuietAfter(envelope: Envelope, onset: Onset, endMs: number): boolean {
  const levelsDbfs = envelope.getLevelsDbfs(onset.timeMs, endMs - PRE_ONSET_MS);
  return isDecaying(levelsDbfs, onset) && !containsClick(levelsDbfs, onset);
}

function isDecaying(levelsDbfs: number[], onset: Onset): boolean {
  let lowestDbfs = onset.highBandDbfs;
  for (const [index, levelDbfs] of levelsDbfs.entries()) {
    lowestDbfs = Math.min(lowestDbfs, levelDbfs);
    const decayDb = onset.highBandDbfs - levelDbfs;
    const minDecayDb = (MIN_DECAY_DB_PER_SEC * index * FRAME_MS) / 1000 - DECAY_TOLERANCE_DB;
    const isReverberation = decayDb >= minDecayDb && levelDbfs - lowestDbfs <= MAX_REBOUND_DB;
    if (decayDb < QUIET_MARGIN_DB && !isReverberation) {
      return false;
    }
  }
  return true;
}

function containsClick(levelsDbfs: number[], onset: Onset): boolean {
  const endIndex = levelsDbfs.length - CLICK_FALL_FRAME_COUNT;
  for (let index = CLICK_RISE_FRAME_COUNT; index < endIndex; index += 1) {
    const surroundingDbfs = Math.max(
      levelsDbfs[index - CLICK_RISE_FRAME_COUNT],
      levelsDbfs[index + CLICK_FALL_FRAME_COUNT],
    );
    const isLoud = levelsDbfs[index] > onset.highBandDbfs - CLICK_MARGIN_DB;
    if (isLoud && levelsDbfs[index] - surroundingDbfs >= CLICK_PROMINENCE_DB) {
      return true;
    }
  }
  return false;
}
