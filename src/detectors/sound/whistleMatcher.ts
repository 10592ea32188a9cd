import { getMedian } from '../../utils/median';
import { FRAME_MS, type Frame } from './framer';
import { computeSpectrum, FFT_SIZE } from './spectrum';
import { findTone, type Tone } from './tone';

const HOP_MS = 2 * FRAME_MS;
/** Used until a tone appears. It halves the FFTs in a noisy room. */
const IDLE_HOP_MS = 2 * HOP_MS;
/** The high-band filter attenuates a 1 kHz tone by 5 dB. Quieter frames need no FFT. */
const GATE_MARGIN_DB = 5;

const HOLD_MS = 500;
/** About one second of hops. */
const MAX_TRACK_LENGTH = 64;
/** During a glide, the strongest peak jumps between the pitch and its own reverberation. */
const MAX_STEP_RATIO = 0.15;
/** Room reflections cancel a moving pitch for a few hops at a time. */
const MAX_DROPOUT_MS = 96;
const MIN_COVERAGE = 0.75;

/** Lips produce nearly a sine wave. Cries, horns and sirens have strong partials. */
const MAX_PARTIAL_DB = -24;
/** A person's pitch wavers more than a beep's, and less than the trill of a bird or an insect. */
const MIN_MEDIAN_STEP_RATIO = 0.0006;
const MAX_MEDIAN_STEP_RATIO = 0.025;
/** A struck bell or glass fades faster, from the first third of the track to the last. */
const MAX_FADE_DB = 9;

interface TrackPoint extends Tone {
  timeMs: number;
}

/** Returns a function that takes consecutive frames and returns true on a held whistle. */
export function createWhistleMatcher(thresholdDbfs: number): (frame: Frame) => boolean {
  /** The latest observations of one continuous tone. */
  let track: TrackPoint[] = [];

  return function matchFrame({ timeMs, highBandDbfs, history }) {
    if (hasEnded(track, timeMs)) {
      track = [];
    }
    const hopMs = track.length > 0 ? HOP_MS : IDLE_HOP_MS;
    if (timeMs % hopMs !== 0 || highBandDbfs < thresholdDbfs - GATE_MARGIN_DB) {
      return false;
    }
    const tone = findTone(computeSpectrum(history.subarray(-FFT_SIZE)));
    if (!tone || tone.levelDbfs < thresholdDbfs) {
      return false;
    }

    track = extendTrack(track, { ...tone, timeMs });
    const isMatch =
      isHeld(track) && isPure(track) && hasHumanPitchVariation(track) && !isFading(track);
    if (isMatch) {
      track = [];
    }
    return isMatch;
  };
}

function hasEnded(track: TrackPoint[], nowMs: number): boolean {
  const latest = track.at(-1);
  return latest !== undefined && nowMs - latest.timeMs > MAX_DROPOUT_MS;
}

/** A point at another pitch counts as a dropout. */
function extendTrack(track: TrackPoint[], point: TrackPoint): TrackPoint[] {
  const previous = track.at(-1);
  const isSameTone = !previous || getStepRatio(previous, point) <= MAX_STEP_RATIO;
  return isSameTone ? [...track, point].slice(-MAX_TRACK_LENGTH) : track;
}

function getStepRatio(previous: Tone, next: Tone): number {
  return Math.abs(next.frequencyHz / previous.frequencyHz - 1);
}

function isHeld(track: TrackPoint[]): boolean {
  const durationMs = track[track.length - 1].timeMs - track[0].timeMs;
  return durationMs > HOLD_MS && track.length * HOP_MS >= MIN_COVERAGE * durationMs;
}

function isPure(track: TrackPoint[]): boolean {
  return getMedian(track.map(point => point.partialDb)) <= MAX_PARTIAL_DB;
}

function hasHumanPitchVariation(track: TrackPoint[]): boolean {
  const stepRatio = getMedian(
    track.slice(1).map((point, index) => getStepRatio(track[index], point)),
  );
  return stepRatio >= MIN_MEDIAN_STEP_RATIO && stepRatio <= MAX_MEDIAN_STEP_RATIO;
}

function isFading(track: TrackPoint[]): boolean {
  const levelsDbfs = track.map(point => point.levelDbfs);
  const thirdLength = Math.floor(track.length / 3);
  const startDbfs = Math.max(...levelsDbfs.slice(0, thirdLength));
  const endDbfs = Math.max(...levelsDbfs.slice(-thirdLength));
  return startDbfs - endDbfs > MAX_FADE_DB;
}
