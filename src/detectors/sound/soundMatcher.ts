import type { ClapSensitivity, FindMode } from '../../models/settings';
import { CLAP_THRESHOLDS_DBFS, SOUND_CAUSES, type SoundCause } from '../../models/sound';
import { createClapMatcher } from './clapMatcher';
import { createFramer } from './framer';
import { createWhistleMatcher } from './whistleMatcher';

/** RMS levels of the tone, in the steps of CLAP_THRESHOLDS_DBFS. A whistle is far quieter. */
const WHISTLE_THRESHOLDS_DBFS: Record<ClapSensitivity, number> = {
  low: -42,
  med: -50,
  high: -57,
};

export interface SoundMatcherOptions {
  sensitivity: ClapSensitivity;
  mode: FindMode;
}

export interface SoundMatch {
  cause: SoundCause;
  /** Counted in samples from the matcher's creation. */
  timeMs: number;
}

export interface SoundMatcher {
  /** Consumes all of `samples` and returns the first match among them. */
  pushSamples(samples: Int16Array): SoundMatch | null;
}

export function createSoundMatcher({ sensitivity, mode }: SoundMatcherOptions): SoundMatcher {
  const framer = createFramer();
  const frameMatchers = {
    clap: createClapMatcher(CLAP_THRESHOLDS_DBFS[sensitivity]),
    whistle: createWhistleMatcher(WHISTLE_THRESHOLDS_DBFS[sensitivity]),
  };
  const enabledCauses = mode === 'both' ? SOUND_CAUSES : [mode];

  return {
    pushSamples(samples) {
      let firstMatch: SoundMatch | null = null;
      framer.pushSamples(samples, frame => {
        for (const cause of enabledCauses) {
          if (frameMatchers[cause](frame)) {
            firstMatch ??= { cause, timeMs: frame.timeMs };
          }
        }
      });
      return firstMatch;
    },
  };
}
