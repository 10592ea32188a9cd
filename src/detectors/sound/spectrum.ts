import FFT from 'fft.js';
import { MICROPHONE_SAMPLE_RATE_HZ } from '../../device/sensors';
import { FULL_SCALE } from './level';

export const FFT_SIZE = 512;
export const BIN_COUNT = FFT_SIZE / 2;
export const BIN_WIDTH_HZ = MICROPHONE_SAMPLE_RATE_HZ / FFT_SIZE;

/** Power per bin. The bins sum to the signal's mean square, relative to full scale. */
export type Spectrum = Float64Array;

const HANN_MEAN_SQUARE = 3 / 8;
const WINDOW_GAIN = Math.sqrt(2 / HANN_MEAN_SQUARE) / (FFT_SIZE * FULL_SCALE);
const HANN_WINDOW = Float64Array.from(
  { length: FFT_SIZE },
  (_, index) => WINDOW_GAIN * Math.sin((Math.PI * index) / FFT_SIZE) ** 2,
);

// Scratch buffers shared by all matchers. They carry nothing from one call to the next.
const fft = new FFT(FFT_SIZE);
const fftInput = new Float64Array(FFT_SIZE);
const fftOutput = new Float64Array(2 * FFT_SIZE);

/** Averages the spectra of half-overlapping windows. Needs at least FFT_SIZE `samples`. */
export function computeSpectrum(samples: Int16Array): Spectrum {
  const hopSize = FFT_SIZE / 2;
  const windowCount = Math.floor((samples.length - FFT_SIZE) / hopSize) + 1;
  const spectrum = new Float64Array(BIN_COUNT);
  for (let offset = 0; offset + FFT_SIZE <= samples.length; offset += hopSize) {
    for (let index = 0; index < FFT_SIZE; index += 1) {
      fftInput[index] = samples[offset + index] * HANN_WINDOW[index];
    }
    fft.realTransform(fftOutput, fftInput);
    for (let bin = 0; bin < BIN_COUNT; bin += 1) {
      const real = fftOutput[2 * bin];
      const imaginary = fftOutput[2 * bin + 1];
      spectrum[bin] += (real * real + imaginary * imaginary) / windowCount;
    }
  }
  return spectrum;
}

export function convertHzToBin(frequencyHz: number): number {
  return Math.round(frequencyHz / BIN_WIDTH_HZ);
}

/** Sums the bins from `startHz` up to, but excluding, `endHz`. */
export function sumBandPower(spectrum: Spectrum, startHz: number, endHz = Infinity): number {
  const endBin = Math.min(BIN_COUNT, convertHzToBin(endHz));
  let power = 0;
  for (let bin = convertHzToBin(startHz); bin < endBin; bin += 1) {
    power += spectrum[bin];
  }
  return power;
}
