import { getMedian } from '../../utils/median';
import { getPercentile } from '../../utils/percentile';
import { FRAME_MS } from './framer';
import { convertPowerToDb } from './level';
import { PARTIAL_RATIOS, type Tone, type TonePartial } from './tone';

/** The interval between the points of a track without dropouts. */
export const HOP_MS = 2 * FRAME_MS;

const HOLD_MS = 500;
/** A varying pitch is tested only this long, or a siren would get a new chance at every hop. */
const MAX_VARYING_PITCH_MS = 1_000;
/** Longer than an appliance's beep of 1 s, with the room's reverberation. */
const CONSTANT_PITCH_HOLD_MS = 1_500;
/** No longer track matches. */
export const MAX_TRACK_MS = 2_000;

/** A person's pitch spreads more than this between its 10th and 90th percentiles. */
const MIN_HUMAN_SPREAD_RATIO = 0.007;
/** Overlaps the human range, so that a slow drift passes one of the two limits. */
const MAX_CONSTANT_SPREAD_RATIO = 2 * MIN_HUMAN_SPREAD_RATIO;
/** The trill of a bird or an insect moves further in each hop. */
const MAX_MEDIAN_STEP_RATIO = 0.025;

/** Chirps and pulsed alarms are present for less of the time. */
const MIN_COVERAGE = 0.85;
/** Crickets and squeals are narrow-band noise, which is wider than a sine wave. */
const MIN_MAIN_LOBE_SHARE = 0.86;
/** One note of music, or one resonance of a machine, has a smaller share. */
const MIN_POWER_SHARE = 0.7;
/** Lips produce nearly a sine wave. Cries, horns and sirens have strong partials. */
const MAX_PARTIAL_DB = -26;
/** Hiss has power at a partial's frequency too, but no peak. */
const MIN_PARTIAL_PROMINENCE_DB = 4;
/** A struck bell or glass fades faster, from the first third of the track to the last. */
const MAX_FADE_DB = 9;

export interface TrackPoint extends Tone {
  timeMs: number;
}

/** Tests the observations of one continuous tone since its start. `track` must not be empty. */
export function isWhistle(track: readonly TrackPoint[]): boolean {
  const durationMs = track[track.length - 1].timeMs - track[0].timeMs;
  return (
    durationMs > HOLD_MS &&
    track.length * HOP_MS >= MIN_COVERAGE * durationMs &&
    isPitchHeld(track, durationMs) &&
    getMedian(track.map(point => point.mainLobeShare)) >= MIN_MAIN_LOBE_SHARE &&
    getMedian(track.map(point => point.powerShare)) >= MIN_POWER_SHARE &&
    !isTrill(track) &&
    !isFading(track) &&
    !hasPartial(track)
  );
}

export function getStepRatio(previous: Tone, next: Tone): number {
  return Math.abs(next.frequencyHz / previous.frequencyHz - 1);
}

/** A pitch that varies as a person's does counts at once. A constant one must outlast a beep. */
function isPitchHeld(track: readonly TrackPoint[], durationMs: number): boolean {
  const frequenciesHz = track.map(point => point.frequencyHz);
  const spreadRatio = getPercentile(frequenciesHz, 90) / getPercentile(frequenciesHz, 10) - 1;
  return durationMs <= MAX_VARYING_PITCH_MS
    ? spreadRatio >= MIN_HUMAN_SPREAD_RATIO
    : durationMs > CONSTANT_PITCH_HOLD_MS && spreadRatio <= MAX_CONSTANT_SPREAD_RATIO;
}

function isTrill(track: readonly TrackPoint[]): boolean {
  const stepRatios = track.slice(1).map((point, index) => getStepRatio(track[index], point));
  return getMedian(stepRatios) > MAX_MEDIAN_STEP_RATIO;
}

function isFading(track: readonly TrackPoint[]): boolean {
  const levelsDbfs = track.map(point => point.levelDbfs);
  const thirdLength = Math.floor(track.length / 3);
  const startDbfs = getMedian(levelsDbfs.slice(0, thirdLength));
  const endDbfs = getMedian(levelsDbfs.slice(-thirdLength));
  return startDbfs - endDbfs > MAX_FADE_DB;
}

function hasPartial(track: readonly TrackPoint[]): boolean {
  const getMedianDb = (index: number, ratioName: keyof TonePartial): number =>
    convertPowerToDb(getMedian(track.map(point => point.partials[index][ratioName])));
  return PARTIAL_RATIOS.some(
    (_, index) =>
      getMedianDb(index, 'toneRatio') > MAX_PARTIAL_DB &&
      getMedianDb(index, 'floorRatio') > MIN_PARTIAL_PROMINENCE_DB,
  );
}
