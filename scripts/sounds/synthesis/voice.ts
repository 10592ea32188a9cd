import { createContour, createRandomContour, type Contour } from './contour';
import { applyBiquad, type Biquad } from './filter';
import { renderBreathNoise, type Resonance } from './noise';
import { SAMPLE_RATE_HZ, TWO_PI, type Signal } from './signal';

const MAX_HARMONIC_HZ = 9000;
// Harmonics fade out below the limit, so one that crosses it during a glide does not click.
const HARMONIC_ROLL_OFF = createContour([3000, MAX_HARMONIC_HZ], [1, 0]);
// Schroeder's formula leaves the fundamental's phase free; this one gives both voices a low peak.
const FUNDAMENTAL_OFFSET_CYCLES = 0.375;

// Each depth is a fraction of the modulated value at a roughness of 1.
const TREMOR = { rateHz: 28, depth: 0.02 };
const JITTER = { rateHz: 420, depth: 0.04 };
const SHIMMER = { rateHz: 260, depth: 0.3 };
const SUBHARMONIC_DEPTH_CYCLES = 0.04;

// These remove the DC offset and the treble that saturation adds.
const HIGH_PASS: Biquad = { frequencyHz: 30, qualityFactor: Math.SQRT1_2, highPassGain: 1 };
const LOW_PASS: Biquad = { frequencyHz: 6500, qualityFactor: Math.SQRT1_2, lowPassGain: 1 };

/** One continuous vocal sound. Contours take seconds from its start. */
export interface Utterance {
  durationSec: number;
  formants: Resonance[];
  /** Scales the formant frequencies of the harmonics as the mouth opens and closes. */
  formantRatio: Contour;
  pitchHz: Contour;
  voiceGain: Contour;
  breathGain: Contour;
  /** From 0 (strictly periodic) to 1 (hoarse). */
  roughness: Contour;
}

/** Renders harmonics and breath noise, both shaped by the utterance's formants. */
export function renderUtterance(utterance: Utterance, random: () => number): Signal {
  const { durationSec, formants, formantRatio, voiceGain, breathGain } = utterance;
  const tremor = createRandomContour(TREMOR.rateHz, random);
  const jitter = createRandomContour(JITTER.rateHz, random);
  const shimmer = createRandomContour(SHIMMER.rateHz, random);

  let phaseCycles = 0;
  const signal = renderBreathNoise(durationSec, formants, random).map((breathSample, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const roughness = utterance.roughness(timeSec);
    const pitchHz = utterance.pitchHz(timeSec);
    const pitchDeviation = TREMOR.depth * tremor(timeSec) + JITTER.depth * jitter(timeSec);
    phaseCycles += (pitchHz * (1 + roughness * pitchDeviation)) / SAMPLE_RATE_HZ;

    // Alternating long and short periods add the half-pitch components of a strained voice.
    const subharmonicCycles =
      roughness ** 2 * SUBHARMONIC_DEPTH_CYCLES * Math.sin(Math.PI * phaseCycles);
    const powerShares = getHarmonicPowerShares(pitchHz, formants, formantRatio(timeSec));
    const harmonicSum = sumDispersedHarmonics(phaseCycles + subharmonicCycles, powerShares);
    // Mild saturation lowers the crest factor, so the limiter flattens the syllables less.
    const voiceSample = Math.tanh(harmonicSum);
    const shimmerGain = 1 + roughness * SHIMMER.depth * shimmer(timeSec);
    return voiceGain(timeSec) * shimmerGain * voiceSample + breathGain(timeSec) * breathSample;
  });
  return applyBiquad(applyBiquad(signal, HIGH_PASS), LOW_PASS);
}

/** Returns each harmonic's share of the power, fundamental first; the shares sum to 1. */
function getHarmonicPowerShares(
  pitchHz: number,
  formants: Resonance[],
  formantRatio: number,
): number[] {
  const powers: number[] = [];
  for (let harmonicHz = pitchHz; harmonicHz < MAX_HARMONIC_HZ; harmonicHz += pitchHz) {
    let power = 0;
    for (const { frequencyHz, bandwidthHz, gain } of formants) {
      const detuning = (2 * (harmonicHz - formantRatio * frequencyHz)) / bandwidthHz;
      power += (gain * gain) / (1 + detuning * detuning);
    }
    powers.push(power * HARMONIC_ROLL_OFF(harmonicHz));
  }
  const totalPower = powers.reduce((sum, power) => sum + power, 0);
  return powers.map(power => power / totalPower);
}

/** Schroeder phases spread the energy over the period, giving more loudness for the same peak. */
function sumDispersedHarmonics(phaseCycles: number, powerShares: number[]): number {
  let sample = 0;
  let cumulativeShare = 0;
  let offsetCycles = FUNDAMENTAL_OFFSET_CYCLES;
  powerShares.forEach((share, index) => {
    sample += Math.sqrt(share) * Math.sin(TWO_PI * ((index + 1) * phaseCycles - offsetCycles));
    cumulativeShare += share;
    offsetCycles += cumulativeShare;
  });
  return sample;
}
