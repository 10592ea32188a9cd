import { convertPowerToDb } from './level';
import { BIN_COUNT, BIN_WIDTH_HZ, convertHzToBin, sumBandPower, type Spectrum } from './spectrum';

const MIN_FREQUENCY_HZ = 1_000;
const MAX_FREQUENCY_HZ = 4_000;
/** Hum and the fundamentals of speech are below this frequency, so they mask no whistle. */
const ANALYSIS_START_HZ = 600;
/** Covers the window's main lobe and the pitch movement within one window. */
const TONE_HALF_WIDTH_RATIO = 0.07;
const MIN_POWER_SHARE = 0.6;
/** Where a voice or horn has other partials, if the tone is its first, second or third. */
const PARTIAL_RATIOS = [1 / 2, 2 / 3, 4 / 3, 3 / 2, 2, 3];

export interface Tone {
  frequencyHz: number;
  levelDbfs: number;
  /** The strongest harmonically related partial, relative to the tone. */
  partialDb: number;
}

/** Returns the 1-4 kHz tone that dominates `spectrum`, if there is one. */
export function findTone(spectrum: Spectrum): Tone | null {
  const peakBin = findPeakBin(spectrum, convertHzToBin(ANALYSIS_START_HZ), BIN_COUNT);
  if (peakBin < convertHzToBin(MIN_FREQUENCY_HZ) || peakBin > convertHzToBin(MAX_FREQUENCY_HZ)) {
    return null;
  }

  const frequencyHz = interpolatePeakHz(spectrum, peakBin);
  const power = sumBandPower(
    spectrum,
    frequencyHz * (1 - TONE_HALF_WIDTH_RATIO),
    frequencyHz * (1 + TONE_HALF_WIDTH_RATIO),
  );
  if (power < MIN_POWER_SHARE * sumBandPower(spectrum, ANALYSIS_START_HZ)) {
    return null;
  }
  return {
    frequencyHz,
    levelDbfs: convertPowerToDb(power),
    partialDb: convertPowerToDb(measurePartialPower(spectrum, frequencyHz) / spectrum[peakBin]),
  };
}

function findPeakBin(spectrum: Spectrum, startBin: number, endBin: number): number {
  let peakBin = startBin;
  for (let bin = startBin + 1; bin < endBin; bin += 1) {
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

function measurePartialPower(spectrum: Spectrum, frequencyHz: number): number {
  const powers = PARTIAL_RATIOS.map(ratio => convertHzToBin(ratio * frequencyHz))
    .filter(bin => bin + 1 < BIN_COUNT)
    .map(bin => Math.max(spectrum[bin - 1], spectrum[bin], spectrum[bin + 1]));
  return Math.max(...powers);
}
