import { FRAME_MS, type Frame } from './framer';
import { computeSpectrum, FFT_SIZE } from './spectrum';
import { getMedian, getQuantile } from './statistics';
import { findTone, type Tone } from './tone';

const HOP_MS = 2 * FRAME_MS;
/** The high-band filter attenuates a 1 kHz tone by 5 dB. Quieter frames need no FFT. */
const GATE_MARGIN_DB = 5;

const HOLD_MS = 500;
const MAX_TRACK_LENGTH = 64;
const MAX_STEP_RATIO = 0.07;
/** Room reflections cancel a moving pitch for a few hops at a time. */
const MAX_DROPOUT_MS = 80;
const MIN_COVERAGE = 0.75;

/** Lips produce nearly a sine wave. Cries, horns and sirens have strong partials. */
const MAX_PARTIAL_DB = -22;
/** A person's pitch wavers by at least this interquartile range. A beep's does not. */
const MIN_PITCH_SPREAD_RATIO = 0.004;
/** A struck bell or glass fades faster, from the first third of the track to the last. */
const MAX_FADE_DB = 8;

interface TrackPoint extends Tone {
  timeMs: number;
}

/** Returns a function that takes consecutive frames and returns true on a held whistle. */
export function createWhistleMatcher(thresholdDbfs: number): (frame: Frame) => boolean {
  /** The latest observations of one continuous tone. */
  let track: TrackPoint[] = [];

  return function matchFrame({ timeMs, highBandDbfs, history }) {
    if (timeMs % HOP_MS !== 0 || highBandDbfs < thresholdDbfs - GATE_MARGIN_DB) {
      return false;
    }
    const tone = findTone(computeSpectrum(history.subarray(-FFT_SIZE)));
    if (!tone || tone.levelDbfs < thresholdDbfs) {
      return false;
    }

    track = extendTrack(track, { ...tone, timeMs });
    const isMatch = isHeld(track) && isPure(track) && isWavering(track) && !isFading(track);
    if (isMatch) {
      track = [];
    }
    return isMatch;
  };
}

/** A point at another pitch counts as a dropout, and a long dropout starts a new track. */
function extendTrack(track: TrackPoint[], point: TrackPoint): TrackPoint[] {
  const previous = track.at(-1);
  if (!previous || point.timeMs - previous.timeMs > MAX_DROPOUT_MS) {
    return [point];
  }
  const stepRatio = Math.abs(point.frequencyHz / previous.frequencyHz - 1);
  return stepRatio <= MAX_STEP_RATIO ? [...track, point].slice(-MAX_TRACK_LENGTH) : track;
}

function isHeld(track: TrackPoint[]): boolean {
  const durationMs = track[track.length - 1].timeMs - track[0].timeMs;
  return durationMs > HOLD_MS && track.length * HOP_MS >= MIN_COVERAGE * durationMs;
}

function isPure(track: TrackPoint[]): boolean {
  return getMedian(track.map(point => point.partialDb)) <= MAX_PARTIAL_DB;
}

function isWavering(track: TrackPoint[]): boolean {
  const frequenciesHz = track.map(point => point.frequencyHz);
  const spreadRatio = getQuantile(frequenciesHz, 0.75) / getQuantile(frequenciesHz, 0.25) - 1;
  return spreadRatio >= MIN_PITCH_SPREAD_RATIO;
}

function isFading(track: TrackPoint[]): boolean {
  const levelsDbfs = track.map(point => point.levelDbfs);
  const thirdLength = Math.floor(track.length / 3);
  const startDbfs = Math.max(...levelsDbfs.slice(0, thirdLength));
  const endDbfs = Math.max(...levelsDbfs.slice(-thirdLength));
  return startDbfs - endDbfs > MAX_FADE_DB;
}
