import {
  createSoundMatcher,
  type SoundMatch,
  type SoundMatcherOptions,
} from '../../../src/detectors/sound/soundMatcher';
import { splitIntoChunks } from '../../signals/audioSynthesis';
import { LEAD_IN_MS, PADDING_MS, padWithRoomNoise } from '../../signals/soundSignals';

/** The stream time of a generated sound's time 0, after padWithRoomNoise. */
export const SOUND_START_MS = PADDING_MS + LEAD_IN_MS;

interface MatchOptions extends Partial<SoundMatcherOptions> {
  chunkLength?: number;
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
