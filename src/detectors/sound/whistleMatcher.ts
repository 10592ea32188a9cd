import type { Frame } from './framer';
import { computeSpectrum, FFT_SIZE } from './spectrum';
import { findTone } from './tone';
import { getStepRatio, HOP_MS, isWhistle, MAX_TRACK_MS, type TrackPoint } from './whistleRule';

/** Used until a tone appears. It halves the FFTs in a noisy room. */
const IDLE_HOP_MS = 2 * HOP_MS;
/** The high-band filter attenuates a 1 kHz tone by 5 dB. Quieter frames need no FFT. */
const GATE_MARGIN_DB = 5;
/** A tracked tone may dip this far under the threshold, as its pitch crosses the room's nulls. */
const HYSTERESIS_DB = 3;

/** During a glide, the strongest peak jumps between the pitch and its own reverberation. */
const MAX_STEP_RATIO = 0.15;
/** Room reflections cancel a moving pitch for a few hops at a time. */
const MAX_DROPOUT_MS = 96;

/** Returns a function that takes consecutive frames and returns true on a held whistle. */
export function createWhistleMatcher(thresholdDbfs: number): (frame: Frame) => boolean {
  /** The observations in the first MAX_TRACK_MS of one continuous tone. */
  let track: TrackPoint[] = [];
  /** The tone's latest observation, which may be later than the end of `track`. */
  let latestPoint: TrackPoint | null = null;

  function resetTrack(): void {
    track = [];
    latestPoint = null;
  }

  return function matchFrame({ timeMs, highBandDbfs, history }) {
    if (latestPoint && timeMs - latestPoint.timeMs > MAX_DROPOUT_MS) {
      resetTrack();
    }
    const hopMs = latestPoint ? HOP_MS : IDLE_HOP_MS;
    const minLevelDbfs = latestPoint ? thresholdDbfs - HYSTERESIS_DB : thresholdDbfs;
    if (timeMs % hopMs !== 0 || highBandDbfs < minLevelDbfs - GATE_MARGIN_DB) {
      return false;
    }
    const tone = findTone(computeSpectrum(history.subarray(-FFT_SIZE)));
    if (!tone || tone.levelDbfs < minLevelDbfs) {
      return false;
    }
    // A tone at another pitch counts as a dropout.
    if (latestPoint && getStepRatio(latestPoint, tone) > MAX_STEP_RATIO) {
      return false;
    }

    latestPoint = { ...tone, timeMs };
    if (track.length > 0 && timeMs - track[0].timeMs > MAX_TRACK_MS) {
      return false;
    }
    track.push(latestPoint);
    const isMatch = isWhistle(track);
    if (isMatch) {
      resetTrack();
    }
    return isMatch;
  };
}
