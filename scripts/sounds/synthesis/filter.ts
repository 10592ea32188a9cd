import { SAMPLE_RATE_HZ, type Signal } from './signal';

/** A second-order filter, as a weighted sum of its low-pass, band-pass and high-pass outputs. */
export interface Biquad {
  frequencyHz: number;
  qualityFactor: number;
  lowPassGain?: number;
  bandPassGain?: number;
  highPassGain?: number;
}

/** Filters `signal` from a zero state, with coefficients from the bilinear transform. */
export function applyBiquad(signal: Signal, biquad: Biquad): Signal {
  const {
    frequencyHz,
    qualityFactor,
    lowPassGain = 0,
    bandPassGain = 0,
    highPassGain = 0,
  } = biquad;
  const warpedFrequency = Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  const lowTerm = warpedFrequency ** 2;
  const bandTerm = warpedFrequency / qualityFactor;
  const b0 = lowPassGain * lowTerm + bandPassGain * bandTerm + highPassGain;
  const b1 = 2 * (lowPassGain * lowTerm - highPassGain);
  const b2 = lowPassGain * lowTerm - bandPassGain * bandTerm + highPassGain;
  const a0 = lowTerm + bandTerm + 1;
  const a1 = 2 * (lowTerm - 1);
  const a2 = lowTerm - bandTerm + 1;

  let state1 = 0;
  let state2 = 0;
  return signal.map(input => {
    const output = (b0 * input + state1) / a0;
    state1 = b1 * input - a1 * output + state2;
    state2 = b2 * input - a2 * output;
    return output;
  });
}
