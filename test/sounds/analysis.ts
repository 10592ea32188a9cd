import FFT from 'fft.js';

import { SAMPLE_RATE_HZ, type Signal } from '../../scripts/sounds/synthesis/signal';

const SEAM_CONTEXT_SAMPLES = 200;
const DIFFERENCE_ORDER = 4;

export function measurePeak(signal: Signal): number {
  return signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns the fraction of the energy of `signal` between `lowHz` and `highHz`. */
export function measureBandShare(signal: Signal, lowHz: number, highHz: number): number {
  const fft = new FFT(2 ** Math.ceil(Math.log2(signal.length)));
  const paddedSignal = new Float64Array(fft.size);
  paddedSignal.set(signal);
  const spectrum = new Float64Array(2 * fft.size);
  fft.realTransform(spectrum, paddedSignal);

  let bandEnergy = 0;
  let totalEnergy = 0;
  for (let bin = 0; bin <= fft.size / 2; bin += 1) {
    const frequencyHz = (bin * SAMPLE_RATE_HZ) / fft.size;
    const energy = spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
    totalEnergy += energy;
    if (frequencyHz >= lowHz && frequencyHz <= highHz) {
      bandEnergy += energy;
    }
  }
  return bandEnergy / totalEnergy;
}

/**
 * Returns the peak of the high-passed `loop` across its seam, divided by its peak on either side.
 * Repeated differencing is the high-pass filter: it amplifies a click and attenuates a tone.
 */
export function measureSeamClickRatio(loop: Signal): number {
  const tail = loop.subarray(-SEAM_CONTEXT_SAMPLES);
  const head = loop.subarray(0, SEAM_CONTEXT_SAMPLES);
  const contextPeak = Math.max(measureDifferencePeak(tail), measureDifferencePeak(head));
  return measureDifferencePeak(Float64Array.of(...tail, ...head)) / contextPeak;
}

function measureDifferencePeak(signal: Signal): number {
  let differences = signal;
  for (let order = 0; order < DIFFERENCE_ORDER; order += 1) {
    differences = getDifferences(differences);
  }
  return measurePeak(differences);
}

function getDifferences(signal: Signal): Signal {
  return signal.subarray(1).map((sample, index) => sample - signal[index]);
}
