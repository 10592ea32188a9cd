import { createContour, type Contour } from '../synthesis/contour';
import type { Resonance } from '../synthesis/noise';
import { addReverb } from '../synthesis/reverb';
import { createSilence, mixIntoLoop, type Signal } from '../synthesis/signal';
import { renderUtterance, type Utterance } from '../synthesis/voice';

const LOOP_DURATION_SEC = 3.8;
const REVERB_LEVEL_DB = -33;

// An infant's vocal tract is about half as long as an adult's, so its formants are much higher.
const OPEN_VOWEL: Resonance[] = [
  { frequencyHz: 1150, bandwidthHz: 300, gain: 1 },
  { frequencyHz: 2150, bandwidthHz: 350, gain: 0.9 },
  { frequencyHz: 3700, bandwidthHz: 450, gain: 0.35 },
  { frequencyHz: 5600, bandwidthHz: 600, gain: 0.08 },
];
const FRONT_VOWEL: Resonance[] = [
  { frequencyHz: 980, bandwidthHz: 280, gain: 1 },
  { frequencyHz: 2750, bandwidthHz: 380, gain: 0.9 },
  { frequencyHz: 4100, bandwidthHz: 450, gain: 0.3 },
  { frequencyHz: 5900, bandwidthHz: 600, gain: 0.08 },
];
const FORMANT_RATIO = createContour([0, 0.4, 1], [0.95, 1.04, 0.88]);

/** Contours take the elapsed fraction of a syllable, from 0 to 1. */
interface SyllableShape {
  pitchRatio: Contour;
  voiceGain: Contour;
  breathGain: Contour;
  roughness: Contour;
}

// An aspirated "h", then a vowel whose pitch peaks early and falls.
const LAUGH: SyllableShape = {
  pitchRatio: createContour([0.05, 0.42, 1.1], [0.8, 1, 0.76]),
  voiceGain: createContour([0.22, 0.29, 0.55, 0.84], [0, 1, 0.8, 0]),
  breathGain: createContour([0, 0.1, 0.26, 0.42, 0.85, 1], [0, 0.012, 0.06, 0.05, 0.01, 0]),
  roughness: createContour([0.15, 0.4, 0.9], [0.7, 0.25, 0.6]),
};
const SQUEAL: SyllableShape = {
  pitchRatio: createContour([0, 0.35, 0.48, 0.62, 1.1], [0.58, 0.96, 0.93, 1, 0.66]),
  voiceGain: createContour([0.02, 0.12, 0.36, 0.48, 0.6, 0.8, 0.96], [0, 0.9, 1, 0.5, 1, 0.9, 0]),
  breathGain: createContour([0, 0.06, 0.3, 0.85, 1], [0, 0.12, 0.04, 0.06, 0]),
  roughness: createContour([0, 0.3, 0.7, 1], [0.9, 0.3, 0.3, 0.7]),
};
const INHALE: SyllableShape = {
  pitchRatio: createContour([0, 0.7, 1.2], [0.7, 1, 0.88]),
  voiceGain: createContour([0.15, 0.5, 0.8, 0.95], [0, 0.15, 0.25, 0]),
  breathGain: createContour([0, 0.3, 0.8, 1], [0, 0.045, 0.04, 0]),
  roughness: () => 0.75,
};

interface Syllable {
  startSec: number;
  durationSec: number;
  pitchHz: number;
  gain: number;
  shape: SyllableShape;
  vowel: Resonance[];
}

// Within each bout, pitch and gain decline and the syllables slow down as the air runs out.
const SYLLABLES: Syllable[] = [
  { startSec: 0, durationSec: 0.17, pitchHz: 540, gain: 0.9, shape: LAUGH, vowel: FRONT_VOWEL },
  { startSec: 0.17, durationSec: 0.21, pitchHz: 660, gain: 1, shape: LAUGH, vowel: OPEN_VOWEL },
  { startSec: 0.38, durationSec: 0.18, pitchHz: 610, gain: 1, shape: LAUGH, vowel: OPEN_VOWEL },
  { startSec: 0.57, durationSec: 0.18, pitchHz: 570, gain: 0.9, shape: LAUGH, vowel: OPEN_VOWEL },
  { startSec: 0.77, durationSec: 0.17, pitchHz: 505, gain: 0.8, shape: LAUGH, vowel: OPEN_VOWEL },
  { startSec: 0.98, durationSec: 0.18, pitchHz: 470, gain: 0.6, shape: LAUGH, vowel: FRONT_VOWEL },
  { startSec: 1.2, durationSec: 0.28, pitchHz: 1050, gain: 1, shape: INHALE, vowel: OPEN_VOWEL },
  { startSec: 1.52, durationSec: 0.46, pitchHz: 960, gain: 1, shape: SQUEAL, vowel: FRONT_VOWEL },
  { startSec: 1.98, durationSec: 0.16, pitchHz: 740, gain: 1, shape: LAUGH, vowel: FRONT_VOWEL },
  { startSec: 2.14, durationSec: 0.17, pitchHz: 715, gain: 1, shape: LAUGH, vowel: OPEN_VOWEL },
  { startSec: 2.32, durationSec: 0.17, pitchHz: 625, gain: 0.9, shape: LAUGH, vowel: OPEN_VOWEL },
  { startSec: 2.5, durationSec: 0.2, pitchHz: 595, gain: 1, shape: LAUGH, vowel: OPEN_VOWEL },
  { startSec: 2.71, durationSec: 0.18, pitchHz: 540, gain: 0.8, shape: LAUGH, vowel: OPEN_VOWEL },
  { startSec: 2.92, durationSec: 0.19, pitchHz: 485, gain: 0.7, shape: LAUGH, vowel: FRONT_VOWEL },
  { startSec: 3.14, durationSec: 0.27, pitchHz: 510, gain: 0.7, shape: LAUGH, vowel: FRONT_VOWEL },
  { startSec: 3.45, durationSec: 0.29, pitchHz: 940, gain: 0.9, shape: INHALE, vowel: FRONT_VOWEL },
];

/** A baby's laugh: two bouts, each followed by a voiced inhalation. */
export function renderBaby(random: () => number): Signal {
  const loop = createSilence(LOOP_DURATION_SEC);
  for (const syllable of SYLLABLES) {
    const signal = renderUtterance(createUtterance(syllable), random);
    mixIntoLoop(loop, signal, syllable.startSec, syllable.gain);
  }
  return addReverb(loop, REVERB_LEVEL_DB, random);
}

function createUtterance({ durationSec, pitchHz, shape, vowel }: Syllable): Utterance {
  return {
    durationSec,
    formants: vowel,
    formantRatio: timeSec => FORMANT_RATIO(timeSec / durationSec),
    pitchHz: timeSec => pitchHz * shape.pitchRatio(timeSec / durationSec),
    voiceGain: timeSec => shape.voiceGain(timeSec / durationSec),
    breathGain: timeSec => shape.breathGain(timeSec / durationSec),
    roughness: timeSec => shape.roughness(timeSec / durationSec),
  };
}
