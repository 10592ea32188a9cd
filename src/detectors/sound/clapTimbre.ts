import { getMedian } from '../../utils/median';
import { BIN_COUNT, computeSpectrum, convertHzToBin, sumBandPower } from './spectrum';

/** Octave bands, with one wider band for the bass. Mains hum and DC are below the first edge. */
const BAND_EDGES_HZ = [100, 350, 700, 1_400, 2_800, 5_600, 8_000];
const TREBLE_BAND_INDEX = BAND_EDGES_HZ.indexOf(2_800);

/** Doors, floors and tables are large, so they resonate in the bass. Hands do not. */
const MAX_BASS_SHARE = 0.4;
const MAX_BASS_TO_TREBLE_RATIO = 10;
/** A bark has almost no treble, and the click of a small hard object has almost nothing else. */
const MIN_TREBLE_SHARE = 0.01;
const MAX_TREBLE_SHARE = 0.95;
/** Dishes and glass ring at a few frequencies, and voices have harmonics. A clap is noise. */
const MAX_TONAL_SHARE = 0.25;
/** Lenient, since the hands meet differently each time. */
const MIN_SIMILARITY = 0.7;

const TONAL_START_HZ = 1_000;
/** The noise floor is a sliding median. Adjacent bins share one, since sorting is slow. */
const FLOOR_STRIDE_BINS = 4;
const FLOOR_MARGIN_BINS = 8;
/** Bins of noise rarely exceed this multiple of the floor. */
const TONAL_PEAK_RATIO = 4;

export interface Timbre {
  /** The attack's share of power in each band of BAND_EDGES_HZ. */
  bandShares: number[];
  /** The share of power in narrow peaks. */
  tonalShare: number;
}

/** The attack stands furthest above the background, while ringing needs the decay to show. */
export function measureTimbre(
  attackSamples: Int16Array,
  attackAndDecaySamples: Int16Array,
): Timbre {
  return {
    bandShares: measureBandShares(attackSamples),
    tonalShare: measureTonalShare(attackAndDecaySamples),
  };
}

export function isClapTimbre({ bandShares, tonalShare }: Timbre): boolean {
  const bassShare = bandShares[0];
  const trebleShare = bandShares.slice(TREBLE_BAND_INDEX).reduce((sum, share) => sum + share);
  return (
    bassShare <= MAX_BASS_SHARE &&
    bassShare <= MAX_BASS_TO_TREBLE_RATIO * trebleShare &&
    trebleShare >= MIN_TREBLE_SHARE &&
    trebleShare <= MAX_TREBLE_SHARE &&
    tonalShare <= MAX_TONAL_SHARE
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
  for (let bin = convertHzToBin(TONAL_START_HZ); bin < BIN_COUNT; bin += FLOOR_STRIDE_BINS) {
    const endBin = bin + FLOOR_STRIDE_BINS;
    const floorPower = getMedian(
      spectrum.subarray(bin - FLOOR_MARGIN_BINS, endBin + FLOOR_MARGIN_BINS),
    );
    for (const power of spectrum.subarray(bin, endBin)) {
      tonalPower += Math.max(0, power - TONAL_PEAK_RATIO * floorPower);
    }
  }
  return tonalPower / sumBandPower(spectrum, TONAL_START_HZ);
}
