import { createContour, createRandomContour } from '../synthesis/contour';
import { renderBreathNoise, type Resonance } from '../synthesis/noise';
import {
  createSilence,
  mixIntoLoop,
  SAMPLE_RATE_HZ,
  TWO_PI,
  type Signal,
} from '../synthesis/signal';
import { sumHarmonics } from '../synthesis/tone';

const LOOP_DURATION_SEC = 2;
const BLASTS = [
  { startSec: 0, durationSec: 0.22 },
  { startSec: 0.34, durationSec: 0.22 },
  { startSec: 0.68, durationSec: 1.05 },
];
const ATTACK_SEC = 0.03;
const RELEASE_SEC = 0.06;

const PITCH_HZ = 2850;
const ZERO_PRESSURE_PITCH_DROP_HZ = 300;
const HARMONIC_GAINS = [1, 0.08, 0.03];
const CHAMBER_RESONANCE: Resonance = { frequencyHz: PITCH_HZ, bandwidthHz: 900, gain: 1 };
const BREATH_GAIN = 0.09;
// The pea obstructs the outlet once per orbit, which modulates both pitch and gain.
const TRILL = { rateHz: 38, driftHz: 7, driftRateHz: 20, pitchDepthHz: 130, gainDepth: 0.45 };

/** A pea whistle: two short blasts and a long one. */
export function renderWhistle(random: () => number): Signal {
  const loop = createSilence(LOOP_DURATION_SEC);
  for (const { startSec, durationSec } of BLASTS) {
    mixIntoLoop(loop, renderBlast(durationSec, random), startSec);
  }
  return loop;
}

function renderBlast(durationSec: number, random: () => number): Signal {
  const pressure = createContour(
    [0, ATTACK_SEC, durationSec - RELEASE_SEC, durationSec],
    [0, 1, 1, 0],
  );
  const trillDrift = createRandomContour(TRILL.driftRateHz, random);

  let trillPhaseCycles = 0;
  let phaseCycles = 0;
  return renderBreathNoise(durationSec, [CHAMBER_RESONANCE], random).map((breathSample, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    trillPhaseCycles += (TRILL.rateHz + TRILL.driftHz * trillDrift(timeSec)) / SAMPLE_RATE_HZ;
    const trill = Math.sin(TWO_PI * trillPhaseCycles);
    const pitchDropHz = ZERO_PRESSURE_PITCH_DROP_HZ * (1 - pressure(timeSec));
    phaseCycles += (PITCH_HZ - pitchDropHz + TRILL.pitchDepthHz * trill) / SAMPLE_RATE_HZ;
    const toneSample = (1 + TRILL.gainDepth * trill) * sumHarmonics(phaseCycles, HARMONIC_GAINS);
    return pressure(timeSec) * (toneSample + BREATH_GAIN * breathSample);
  });
}
