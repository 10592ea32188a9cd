import { convertDbToGain } from '../../test/signals/audioSynthesis';
import { applyBiquad, type Biquad } from './synthesis/filter';
import { getLoopSample, measurePower, type Signal } from './synthesis/signal';

// The two stages of the K-weighting of ITU-R BS.1770.
const K_HIGH_SHELF: Biquad = {
  frequencyHz: 1682,
  qualityFactor: Math.SQRT1_2,
  lowPassGain: 1,
  bandPassGain: convertDbToGain(2),
  highPassGain: convertDbToGain(4),
};
const K_HIGH_PASS: Biquad = { frequencyHz: 38, qualityFactor: 0.5, highPassGain: 1.005 };
const LOUDNESS_OFFSET_DB = -0.691;

const SINC_RADIUS_SAMPLES = 8;
const INTERPOLATION_KERNELS = [0.25, 0.5, 0.75].map(createInterpolationKernel);

/** Returns the K-weighted loudness of `signal` without gating, so its pauses lower the result. */
export function measureLoudnessLufs(signal: Signal): number {
  const weightedSignal = applyBiquad(applyBiquad(signal, K_HIGH_SHELF), K_HIGH_PASS);
  return LOUDNESS_OFFSET_DB + 10 * Math.log10(measurePower(weightedSignal));
}

/** Returns the peak magnitude from each sample of `loop` to the next, at 4x oversampling. */
export function measureTruePeaks(loop: Signal): Signal {
  return loop.map((sample, index) => {
    const firstIndex = index + 1 - SINC_RADIUS_SAMPLES;
    const interpolatedSamples = INTERPOLATION_KERNELS.map(kernel =>
      kernel.reduce(
        (sum, weight, offset) => sum + weight * getLoopSample(loop, firstIndex + offset),
        0,
      ),
    );
    return Math.max(...[sample, ...interpolatedSamples].map(Math.abs));
  });
}

/** Returns a Lanczos kernel for the point `fraction` of a sample period after a sample. */
function createInterpolationKernel(fraction: number): number[] {
  return Array.from({ length: 2 * SINC_RADIUS_SAMPLES }, (_, index) => {
    const angle = Math.PI * (index + 1 - SINC_RADIUS_SAMPLES - fraction);
    return (
      (SINC_RADIUS_SAMPLES * Math.sin(angle) * Math.sin(angle / SINC_RADIUS_SAMPLES)) / angle ** 2
    );
  });
}
