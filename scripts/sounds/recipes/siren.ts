import { createContour } from '../synthesis/contour';
import { renderSignal, SAMPLE_RATE_HZ, type Signal } from '../synthesis/signal';
import { sumHarmonics } from '../synthesis/tone';

const LOW_PITCH_HZ = 760;
const HIGH_PITCH_HZ = 1650;
const WAIL_DURATION_SEC = 2.2;
const YELP_DURATION_SEC = 0.3;
const YELP_COUNT = 5;
// Mostly odd harmonics: an electronic siren drives its horn with a square wave.
const HARMONIC_GAINS = [1, 0.25, 0.5, 0.08, 0.16];
const SWEEP_PITCH_HZ = createContour([0, 0.45, 1], [LOW_PITCH_HZ, HIGH_PITCH_HZ, LOW_PITCH_HZ]);

/** A police siren: fast yelps, then one slow wail. */
export function renderSiren(): Signal {
  const pitchesHz = renderSignal(YELP_COUNT * YELP_DURATION_SEC + WAIL_DURATION_SEC, getPitchHz);
  // A whole number of cycles per loop keeps the phase continuous at the seam.
  const cycleCount = pitchesHz.reduce((sum, pitchHz) => sum + pitchHz, 0) / SAMPLE_RATE_HZ;
  const tuningRatio = Math.round(cycleCount) / cycleCount;

  let phaseCycles = 0;
  return pitchesHz.map(pitchHz => {
    const sample = sumHarmonics(phaseCycles, HARMONIC_GAINS);
    phaseCycles += (tuningRatio * pitchHz) / SAMPLE_RATE_HZ;
    return sample;
  });
}

function getPitchHz(timeSec: number): number {
  const wailTimeSec = timeSec - YELP_COUNT * YELP_DURATION_SEC;
  return wailTimeSec < 0
    ? SWEEP_PITCH_HZ((timeSec / YELP_DURATION_SEC) % 1)
    : SWEEP_PITCH_HZ(wailTimeSec / WAIL_DURATION_SEC);
}
