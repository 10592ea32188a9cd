import {
  createSoundMatcher,
  type SoundMatch,
  type SoundMatcherOptions,
} from '../../../src/detectors/sound/soundMatcher';
import { concatSamples, splitIntoChunks } from '../../signals/audioSynthesis';
import { createRoomNoise, LEAD_IN_MS } from '../../signals/soundSignals';

const PADDING_MS = 1_000;
/** The stream time of a generated sound's time 0, after padWithRoomNoise. */
export const SOUND_START_MS = PADDING_MS + LEAD_IN_MS;

interface MatchOptions extends Partial<SoundMatcherOptions> {
  chunkLength?: number;
}

export function padWithRoomNoise(samples: Int16Array): Int16Array {
  const padding = createRoomNoise(PADDING_MS);
  return concatSamples(padding, samples, padding);
}

/** Returns every match of a new matcher. */
export function matchSamples(
  samples: Int16Array,
  { sensitivity = 'med', mode = 'both', chunkLength = 1_024 }: MatchOptions = {},
): SoundMatch[] {
  const matcher = createSoundMatcher({ sensitivity, mode });
  return splitIntoChunks(samples, chunkLength).flatMap(chunk => matcher.pushSamples(chunk) ?? []);
}

/** Plays `samples` in a quiet room and returns the cause of each match. */
export function matchCauses(samples: Int16Array, options?: MatchOptions): string[] {
  return matchSamples(padWithRoomNoise(samples), options).map(match => match.cause);
}
