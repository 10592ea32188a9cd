import { convertPowerToDb } from './level';
import { BIN_COUNT, BIN_WIDTH_HZ, convertHzToBin, sumBandPower, type Spectrum } from './spectrum';

const MIN_FREQUENCY_HZ = 1_000;
const MAX_FREQUENCY_HZ = 4_000;
/** Hum and the fundamentals of speech are below this frequency, so they mask no whistle. */
const ANALYSIS_START_HZ = 600;
/** Covers the window's main lobe and the pitch movement within one window. */
const TONE_HALF_WIDTH_RATIO = 0.07;
const MAIN_LOBE_RADIUS_BINS = 2;
/** Only the octave around the peak counts, so that hiss and speech elsewhere hide no tone. */
const MIN_OCTAVE_SHARE = 0.6;

/** Where a voice or horn has other partials, if the tone is its first, second or third. */
export const PARTIAL_RATIOS = [1 / 2, 2 / 3, 4 / 3, 3 / 2, 2, 3];
/** The noise floor beside a partial is measured this far away, outside its main lobe. */
const FLOOR_OFFSET_BINS = 4;

export interface TonePartial {
  /** The power of the partial's peak, relative to the tone's. */
  toneRatio: number;
  /** The power of the partial's peak, relative to the noise floor beside it. */
  floorRatio: number;
}

export interface Tone {
  frequencyHz: number;
  levelDbfs: number;
  /** The main lobe's share of the power in the octave around it. */
  mainLobeShare: number;
  /** The tone's share of the power above ANALYSIS_START_HZ. */
  powerShare: number;
  /** In the order of PARTIAL_RATIOS. */
  partials: TonePartial[];
}

/** Returns the strongest peak at 1-4 kHz, if it dominates the octave around it. */
export function findTone(spectrum: Spectrum): Tone | null {
  const peakBin = findPeakBin(spectrum);
  const peakPower = spectrum[peakBin];
  // At either end of the range, the maximum can be the slope of a peak outside it.
  if (peakPower <= spectrum[peakBin - 1] || peakPower < spectrum[peakBin + 1]) {
    return null;
  }

  const frequencyHz = interpolatePeakHz(spectrum, peakBin);
  const power = sumBandPower(
    spectrum,
    frequencyHz * (1 - TONE_HALF_WIDTH_RATIO),
    frequencyHz * (1 + TONE_HALF_WIDTH_RATIO),
  );
  const octavePower = sumBandPower(spectrum, frequencyHz / Math.SQRT2, frequencyHz * Math.SQRT2);
  if (power < MIN_OCTAVE_SHARE * octavePower) {
    return null;
  }

  const mainLobePower = spectrum
    .subarray(peakBin - MAIN_LOBE_RADIUS_BINS, peakBin + MAIN_LOBE_RADIUS_BINS + 1)
    .reduce((sum, binPower) => sum + binPower);
  return {
    frequencyHz,
    levelDbfs: convertPowerToDb(power),
    mainLobeShare: mainLobePower / octavePower,
    powerShare: power / sumBandPower(spectrum, ANALYSIS_START_HZ),
    partials: PARTIAL_RATIOS.map(ratio => measurePartial(spectrum, ratio * frequencyHz, peakPower)),
  };
}

function findPeakBin(spectrum: Spectrum): number {
  const lastBin = convertHzToBin(MAX_FREQUENCY_HZ);
  let peakBin = convertHzToBin(MIN_FREQUENCY_HZ);
  for (let bin = peakBin + 1; bin <= lastBin; bin += 1) {
    if (spectrum[bin] > spectrum[peakBin]) {
      peakBin = bin;
    }
  }
  return peakBin;
}

/** Fits a parabola to three log powers, since a whistle wavers by less than one bin. */
function interpolatePeakHz(spectrum: Spectrum, peakBin: number): number {
  const below = Math.log(spectrum[peakBin - 1]);
  const peak = Math.log(spectrum[peakBin]);
  const above = Math.log(spectrum[peakBin + 1]);
  return (peakBin + (below - above) / (2 * (below - 2 * peak + above))) * BIN_WIDTH_HZ;
}

function measurePartial(spectrum: Spectrum, frequencyHz: number, tonePower: number): TonePartial {
  const bin = convertHzToBin(frequencyHz);
  if (bin + FLOOR_OFFSET_BINS >= BIN_COUNT) {
    return { toneRatio: 0, floorRatio: 0 };
  }
  const power = Math.max(spectrum[bin - 1], spectrum[bin], spectrum[bin + 1]);
  const floorPower = Math.max(spectrum[bin - FLOOR_OFFSET_BINS], spectrum[bin + FLOOR_OFFSET_BINS]);
  return { toneRatio: power / tonePower, floorRatio: power / floorPower };
}
