import { getMedian } from '../../utils/median';
import { getSamplesBetween, type Frame } from './framer';
import { convertPowerToDb } from './level';
import { ONSET_DELAY_MS } from './onsetDetector';
import {
  BIN_COUNT,
  computeSpectrum,
  convertHzToBin,
  sumBandPower,
  type Spectrum,
} from './spectrum';

/** The attack extends this far to each side of the onset. The background and tail adjoin it. */
export const ATTACK_RADIUS_MS = 24;
const BACKGROUND_MS = 48;

/** Octave bands, with one wider band for the bass. Mains hum and DC are below the first edge. */
const BAND_EDGES_HZ = [100, 350, 700, 1_400, 2_800, 5_600, 8_000];
/** The background fluctuates, so subtracting it keeps at least this fraction of a band. */
const MIN_RESIDUAL_RATIO = 0.1;
/** Added to each share, so that an empty band measures -27 dB and its penalty is bounded. */
const SHARE_OFFSET = 0.002;

/** The tail is weighted by its share of the FFT windows. */
const TAIL_WEIGHT = 3 / 5;
const TONAL_START_HZ = 310;
/** The noise floor is a sliding median. Adjacent bins share one, since sorting is slow. */
const FLOOR_STRIDE_BINS = 4;
const FLOOR_MARGIN_BINS = 8;
/** Bins of noise rarely exceed this multiple of the floor. */
const TONAL_PEAK_RATIO = 4;

/** The spectrum of one impact. Each `Db` field is a band's share of the power. */
export interface Timbre {
  /** 100-350 Hz. */
  tailBassDb: number;
  /** 350-700 Hz. */
  attackLowMidDb: number;
  /** 700-1,400 Hz. */
  attackMidDb: number;
  /** 1.4-2.8 kHz. */
  attackHighMidDb: number;
  /** 2.8-5.6 kHz. */
  attackTrebleDb: number;
  /** The share of power in narrow peaks, from 0 to 1. */
  tonalShare: number;
}

/** `frame` must end ONSET_DELAY_MS after `onsetMs`. */
export function measureTimbre(frame: Frame, onsetMs: number): Timbre {
  const [background, attack, tail] = [
    [-ATTACK_RADIUS_MS - BACKGROUND_MS, -ATTACK_RADIUS_MS],
    [-ATTACK_RADIUS_MS, ATTACK_RADIUS_MS],
    [ATTACK_RADIUS_MS, ONSET_DELAY_MS],
  ].map(([startMs, endMs]) =>
    computeSpectrum(getSamplesBetween(frame, onsetMs + startMs, onsetMs + endMs)),
  );
  const [, attackLowMidDb, attackMidDb, attackHighMidDb, attackTrebleDb] = measureBandSharesDb(
    attack,
    background,
  );
  const [tailBassDb] = measureBandSharesDb(tail, background);
  const tonalShare = measureTonalShare(
    attack.map((power, bin) => (1 - TAIL_WEIGHT) * power + TAIL_WEIGHT * tail[bin]),
  );
  return { tailBassDb, attackLowMidDb, attackMidDb, attackHighMidDb, attackTrebleDb, tonalShare };
}

/** Returns each band's share of the power that `spectrum` adds to `background`. */
function measureBandSharesDb(spectrum: Spectrum, background: Spectrum): number[] {
  const powers = BAND_EDGES_HZ.slice(1).map((endHz, index) => {
    const power = sumBandPower(spectrum, BAND_EDGES_HZ[index], endHz);
    const backgroundPower = sumBandPower(background, BAND_EDGES_HZ[index], endHz);
    return Math.max(power - backgroundPower, MIN_RESIDUAL_RATIO * power);
  });
  // Starting at EPSILON avoids 0 / 0 where a noise gate has made the tail digital silence.
  const totalPower = powers.reduce((sum, power) => sum + power, Number.EPSILON);
  return powers.map(power => convertPowerToDb(power / totalPower + SHARE_OFFSET));
}

function measureTonalShare(spectrum: Spectrum): number {
  const firstBin = convertHzToBin(TONAL_START_HZ);
  let tonalPower = 0;
  for (let startBin = firstBin; startBin < BIN_COUNT; startBin += FLOOR_STRIDE_BINS) {
    const endBin = Math.min(BIN_COUNT, startBin + FLOOR_STRIDE_BINS);
    const floorPowers = spectrum.subarray(startBin - FLOOR_MARGIN_BINS, endBin + FLOOR_MARGIN_BINS);
    const maxNoisePower = TONAL_PEAK_RATIO * getMedian(floorPowers);
    for (let bin = startBin; bin < endBin; bin += 1) {
      tonalPower += Math.max(0, spectrum[bin] - maxNoisePower);
    }
  }
  return tonalPower / sumBandPower(spectrum, TONAL_START_HZ);
}
