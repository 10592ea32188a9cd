import { applyBiquad } from './filter';
import { createSilence, measurePower, mixIntoLoop, renderSignal, type Signal } from './signal';

export interface Resonance {
  frequencyHz: number;
  bandwidthHz: number;
  gain: number;
}

/** Renders white noise filtered by parallel `resonances`, at the power of a full-scale sine. */
export function renderBreathNoise(
  durationSec: number,
  resonances: Resonance[],
  random: () => number,
): Signal {
  const breath = createSilence(durationSec);
  for (const { frequencyHz, bandwidthHz, gain } of resonances) {
    const noise = renderSignal(durationSec, () => 2 * random() - 1);
    // Two wider passes give about the same bandwidth as one, with less hiss far from the peak.
    const bandPass = {
      frequencyHz,
      qualityFactor: frequencyHz / (2 * bandwidthHz),
      bandPassGain: 1,
    };
    mixIntoLoop(breath, applyBiquad(applyBiquad(noise, bandPass), bandPass), 0, gain);
  }
  const outputGain = Math.sqrt(0.5 / measurePower(breath));
  return breath.map(sample => outputGain * sample);
}
