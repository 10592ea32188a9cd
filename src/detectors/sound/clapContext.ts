import { getPercentile } from '../../utils/percentile';
import type { Envelope } from './envelope';
import { FRAME_MS } from './framer';
import { MIN_DBFS } from './level';
import type { Onset } from './onsetDetector';

/** The span before the first clap that describes the room. */
export const CONTEXT_MS = 5_000;

const MIN_PAUSE_MS = 700;
/** A steady beat, such as ticking or footsteps, has no pause this much longer than its gap. */
const MIN_PAUSE_TO_GAP_RATIO = 1.2;
/** Fingers can touch this long before the palms do. */
const PRE_ONSET_MS = 24;

/** The peaks of speech and music exceed this percentile of their level by about this margin. */
const AMBIENT_PERCENTILE = 90;
const AMBIENT_MARGIN_DB = 3;
/** Sound further below the claps, such as the rustle of sleeves, is not interference. */
const INTERFERENCE_RANGE_DB = 26;
/** Reverberation fluctuates by less than this, so a larger rise is another sound. */
const MAX_REVERBERATION_RISE_DB = 7;
const DECAY_DB = 6;

/** A pair of onsets, measured on the envelope around it. */
export interface PairContext {
  /** The loudest other sound near the pair, over the ambient level. */
  interferenceDb: number;
  /** The quieter clap over the loudest earlier impact. */
  prominenceDb: number;
  /** The louder clap over the quieter one. */
  imbalanceDb: number;
  /** The time that the shorter clap takes to decay by DECAY_DB. */
  decayMs: number;
}

export interface PastOnset extends Onset {
  isClap: boolean;
}

export interface OnsetPair {
  first: Onset;
  second: Onset;
  /** The end of the observation after `second`. A third clap may start there. */
  endMs: number;
}

export function measurePairContext(
  envelope: Envelope,
  pastOnsets: readonly PastOnset[],
  { first, second, endMs }: OnsetPair,
): PairContext {
  const contextStartMs = first.timeMs - CONTEXT_MS;
  const pauseMs = Math.max(MIN_PAUSE_MS, MIN_PAUSE_TO_GAP_RATIO * (second.timeMs - first.timeMs));
  const pauseStartMs = first.timeMs - pauseMs;
  const firstLevelsDbfs = envelope.getLevelsDbfs(first.timeMs, second.timeMs - PRE_ONSET_MS);
  const secondLevelsDbfs = envelope.getLevelsDbfs(second.timeMs, endMs - PRE_ONSET_MS);
  const quieterClapDbfs = Math.min(first.highBandDbfs, second.highBandDbfs);

  const otherSoundDbfs = Math.max(
    ...envelope.getLevelsDbfs(pauseStartMs, first.timeMs - PRE_ONSET_MS),
    findLoudestRiseDbfs(firstLevelsDbfs),
    findLoudestRiseDbfs(secondLevelsDbfs),
  );
  const ambientDbfs = measureAmbientDbfs(envelope.getLevelsDbfs(contextStartMs, pauseStartMs));
  // A clap before the pause is an earlier attempt, which must not penalize the retry.
  const impactLevelsDbfs = pastOnsets
    .filter(onset => onset.timeMs >= (onset.isClap ? pauseStartMs : contextStartMs))
    .filter(onset => onset.timeMs < first.timeMs)
    .map(onset => onset.highBandDbfs);

  return {
    interferenceDb: otherSoundDbfs - Math.max(ambientDbfs, quieterClapDbfs - INTERFERENCE_RANGE_DB),
    prominenceDb: quieterClapDbfs - Math.max(MIN_DBFS, ...impactLevelsDbfs),
    imbalanceDb: Math.abs(first.highBandDbfs - second.highBandDbfs),
    decayMs: Math.min(
      measureDecayMs(firstLevelsDbfs, first),
      measureDecayMs(secondLevelsDbfs, second),
    ),
  };
}

/** `levelsDbfs` is empty just after the start of the stream, which counts as silence. */
function measureAmbientDbfs(levelsDbfs: number[]): number {
  return levelsDbfs.length > 0
    ? getPercentile(levelsDbfs, AMBIENT_PERCENTILE) + AMBIENT_MARGIN_DB
    : MIN_DBFS;
}

/** Returns the loudest level in a clap's decay that is not its reverberation, or MIN_DBFS. */
function findLoudestRiseDbfs(levelsDbfs: number[]): number {
  let lowestDbfs = Infinity;
  let loudestDbfs = MIN_DBFS;
  for (const levelDbfs of levelsDbfs) {
    lowestDbfs = Math.min(lowestDbfs, levelDbfs);
    if (levelDbfs - lowestDbfs > MAX_REVERBERATION_RISE_DB) {
      loudestDbfs = Math.max(loudestDbfs, levelDbfs);
    }
  }
  return loudestDbfs;
}

function measureDecayMs(levelsDbfs: number[], onset: Onset): number {
  const decayedIndex = levelsDbfs.findIndex(levelDbfs => onset.highBandDbfs - levelDbfs > DECAY_DB);
  return (decayedIndex === -1 ? levelsDbfs.length : decayedIndex) * FRAME_MS;
}
