import type { Impulse } from './impulseDetector';
import { BIN_COUNT, computeSpectrum, convertHzToBin, sumBandPower } from './spectrum';
import { getMedian } from './statistics';

/** Octave bands, with one wider band for the bass. Mains hum and DC are below the first edge. */
const BAND_EDGES_HZ = [100, 350, 700, 1_400, 2_800, 5_600, 8_000];
const TREBLE_BAND_INDEX = BAND_EDGES_HZ.indexOf(2_800);

/** Doors, floors and tables are large, so they resonate in the bass. Hands do not. */
const MAX_BASS_SHARE = 0.4;
const MIN_TREBLE_SHARE = 0.02;
/** Dishes and glass ring at a few frequencies, and voices have harmonics. A clap is noise. */
const MAX_TONAL_SHARE = 0.4;
const MIN_SIMILARITY = 0.75;

const TONAL_START_HZ = 700;
const FLOOR_BIN_COUNT = 16;
/** Bins of noise rarely exceed this multiple of the median of their neighbours. */
const TONAL_PEAK_RATIO = 4;

export interface Timbre {
  /** The attack's share of power in each band of BAND_EDGES_HZ. */
  bandShares: number[];
  /** The share of power in narrow peaks. */
  tonalShare: number;
}

export function measureTimbre(impulse: Impulse): Timbre {
  return {
    bandShares: measureBandShares(impulse.attackSamples),
    tonalShare: measureTonalShare(impulse.samples),
  };
}

export function isClapTimbre({ bandShares, tonalShare }: Timbre): boolean {
  const bassShare = bandShares[0];
  const trebleShare = bandShares.slice(TREBLE_BAND_INDEX).reduce((sum, share) => sum + share);
  return (
    bassShare <= MAX_BASS_SHARE && trebleShare >= MIN_TREBLE_SHARE && tonalShare <= MAX_TONAL_SHARE
  );
}

/** Compares by the Bhattacharyya coefficient: 1 for equal band shares, 0 for disjoint ones. */
export function areTimbresSimilar(first: Timbre, second: Timbre): boolean {
  const similarity = first.bandShares.reduce(
    (sum, share, index) => sum + Math.sqrt(share * second.bandShares[index]),
    0,
  );
  return similarity >= MIN_SIMILARITY;
}

function measureBandShares(samples: Int16Array): number[] {
  const spectrum = computeSpectrum(samples);
  const totalPower = sumBandPower(spectrum, BAND_EDGES_HZ[0]);
  return BAND_EDGES_HZ.slice(1).map(
    (endHz, index) => sumBandPower(spectrum, BAND_EDGES_HZ[index], endHz) / totalPower,
  );
}

function measureTonalShare(samples: Int16Array): number {
  const spectrum = computeSpectrum(samples);
  let tonalPower = 0;
  for (let bin = convertHzToBin(TONAL_START_HZ); bin < BIN_COUNT; bin += FLOOR_BIN_COUNT) {
    const powers = spectrum.subarray(bin, bin + FLOOR_BIN_COUNT);
    const maxNoisePower = TONAL_PEAK_RATIO * getMedian(powers);
    tonalPower += powers.reduce((sum, power) => sum + Math.max(0, power - maxNoisePower), 0);
  }
  return tonalPower / sumBandPower(spectrum, TONAL_START_HZ);
}
