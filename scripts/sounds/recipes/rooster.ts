import { createContour } from '../synthesis/contour';
import type { Resonance } from '../synthesis/noise';
import { addReverb } from '../synthesis/reverb';
import { createSilence, mixIntoLoop, type Signal } from '../synthesis/signal';
import { renderUtterance, type Utterance } from '../synthesis/voice';

const LOOP_DURATION_SEC = 2.7;
const REVERB_LEVEL_DB = -28;

const FORMANTS: Resonance[] = [
  { frequencyHz: 850, bandwidthHz: 220, gain: 0.4 },
  { frequencyHz: 1480, bandwidthHz: 300, gain: 1 },
  { frequencyHz: 2800, bandwidthHz: 280, gain: 0.3 },
  { frequencyHz: 4600, bandwidthHz: 280, gain: 0.18 },
];
// The beak opens over the first syllables and closes during the last.
const FORMANT_RATIO = createContour([0, 1.3, 2.4], [0.94, 1.03, 0.92]);

const SYLLABLES: (Omit<Utterance, 'formants' | 'formantRatio'> & { startSec: number })[] = [
  // "Cock": low and hoarse.
  {
    startSec: 0,
    durationSec: 0.2,
    pitchHz: createContour([0, 0.04, 0.14, 0.2], [490, 555, 545, 500]),
    voiceGain: createContour([0, 0.02, 0.14, 0.2], [0, 0.45, 0.4, 0]),
    breathGain: createContour([0, 0.01, 0.2], [0, 0.08, 0]),
    roughness: () => 0.8,
  },
  // "A": a short pitch arch.
  {
    startSec: 0.3,
    durationSec: 0.2,
    pitchHz: createContour([-0.06, 0.09, 0.24], [470, 760, 520]),
    voiceGain: createContour([0, 0.02, 0.14, 0.2], [0, 0.9, 1, 0]),
    breathGain: createContour([0, 0.01, 0.2], [0, 0.1, 0]),
    roughness: createContour([0, 0.07, 0.2], [1, 0.45, 0.8]),
  },
  // "Doodle": rises to a rough plateau.
  {
    startSec: 0.485,
    durationSec: 0.44,
    pitchHz: createContour([0, 0.12, 0.22, 0.33, 0.46], [540, 715, 695, 735, 640]),
    voiceGain: createContour([0, 0.03, 0.12, 0.38, 0.44], [0, 0.45, 1, 0.9, 0]),
    breathGain: createContour([0, 0.03, 0.38, 0.44], [0, 0.08, 0.05, 0]),
    roughness: createContour([0, 0.14, 0.33, 0.44], [1, 0.65, 0.45, 0.9]),
  },
  // "Doo": a long note that becomes clear, declines and ends with an abrupt drop.
  {
    startSec: 0.9,
    durationSec: 1.45,
    pitchHz: createContour([-0.08, 0.14, 0.35, 0.6, 1.36, 1.47], [620, 780, 762, 768, 675, 490]),
    voiceGain: createContour([0, 0.05, 0.75, 1.37, 1.45], [0, 1, 1, 0.4, 0]),
    breathGain: createContour([0, 0.04, 0.45, 1.2, 1.38, 1.45], [0, 0.06, 0.008, 0.006, 0.07, 0]),
    roughness: createContour([0, 0.4, 1.22, 1.42], [0.6, 0.08, 0.12, 1]),
  },
];

/** One crow in four syllables. */
export function renderRooster(random: () => number): Signal {
  const loop = createSilence(LOOP_DURATION_SEC);
  for (const { startSec, ...syllable } of SYLLABLES) {
    const utterance: Utterance = {
      ...syllable,
      formants: FORMANTS,
      formantRatio: timeSec => FORMANT_RATIO(startSec + timeSec),
    };
    mixIntoLoop(loop, renderUtterance(utterance, random), startSec);
  }
  return addReverb(loop, REVERB_LEVEL_DB, random);
}
