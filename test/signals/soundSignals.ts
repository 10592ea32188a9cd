import {
  concatSamples,
  convertDbToGain,
  convertToPcm,
  createBandPass,
  createNoise,
  createOscillator,
  delaySamples,
  mixSamples,
  normalizePeak,
  renderWaveform,
  sumSines,
  type Waveform,
} from './audioSynthesis';

/** The room noise before time 0 of every sound in this file. */
export const LEAD_IN_MS = 200;
/** The length of one clap or knock. It outlasts the matcher's wait after a second clap. */
const IMPACT_MS = 600;
/** The room noise that padWithRoomNoise adds at each end. It outlasts the pause before a clap. */
export const PADDING_MS = 1_500;
const TONE_LEAD_OUT_MS = 200;
const TONE_RAMP_MS = 30;

interface RoomNoiseOptions {
  rmsDbfs?: number;
  seed?: number;
}

/** Low-pass noise, like ventilation or distant traffic. */
export function createRoomNoise(
  durationMs: number,
  { rmsDbfs = -60, seed = 1 }: RoomNoiseOptions = {},
): Int16Array {
  const feedback = 0.9;
  const gain = convertDbToGain(rmsDbfs) * Math.sqrt(1 - feedback ** 2);
  const generateNoise = createNoise(seed);
  let output = 0;
  return convertToPcm(
    renderWaveform(durationMs, () => {
      output = feedback * output + gain * generateNoise();
      return output;
    }),
  );
}

/** White noise with the RMS amplitude that `getGain` returns for each time. */
export function createHiss(durationMs: number, getGain: (timeMs: number) => number): Int16Array {
  const generateNoise = createNoise(9);
  return convertToPcm(renderWaveform(durationMs, timeMs => getGain(timeMs) * generateNoise()));
}

export function padWithRoomNoise(samples: Int16Array): Int16Array {
  const padding = createRoomNoise(PADDING_MS);
  return concatSamples(padding, samples, padding);
}

interface ClapOptions {
  peakDbfs?: number;
  /** The resonance of the air between the hands: low when cupped, high when flat. */
  resonanceHz?: number;
  /** The time that the room takes to decay by 60 dB. */
  reverberationMs?: number;
  seed?: number;
}

/** Each clap is a burst of band-pass noise, followed by the room's reverberation. */
export function createClaps(
  onsetsMs: number[],
  { peakDbfs = -6, resonanceHz = 1_500, reverberationMs = 350, seed = 2 }: ClapOptions = {},
): Int16Array {
  const generateNoise = createNoise(seed);
  return createImpacts(onsetsMs, peakDbfs, () => {
    const applyResonance = createBandPass(resonanceHz, 1_200);
    return renderWaveform(IMPACT_MS, timeMs => {
      const directGain = Math.exp(-timeMs / 5);
      const roomGain = convertDbToGain(-14 - (60 * timeMs) / reverberationMs);
      return applyResonance(generateNoise() * (directGain + roomGain));
    });
  });
}

/** Three knocks: the low modes of a wooden panel, and the click of the knuckle. */
export function createDoorKnocks(): Int16Array {
  const generateNoise = createNoise(3);
  return createImpacts([0, 220, 440], -6, () => {
    const applyResonance = createBandPass(900, 900);
    return renderWaveform(IMPACT_MS, timeMs => {
      const panel = sumSines([115, 185, 270, 430], timeMs) * Math.exp(-timeMs / 22);
      return panel + 3 * applyResonance(generateNoise() * Math.exp(-timeMs / 6));
    });
  });
}

/** Two strikes of a spoon on a cup: as sharp as claps, but they ring. */
export function createDishClinks(): Int16Array {
  return createImpacts([0, 300], -6, () =>
    renderWaveform(
      IMPACT_MS,
      timeMs => sumSines([1_900, 3_300, 5_200], timeMs) * Math.exp(-timeMs / 40),
    ),
  );
}

interface WhistleOptions {
  durationMs?: number;
  frequencyHz?: number;
  peakDbfs?: number;
  /** The depth of the vibrato, relative to `frequencyHz`. 0 gives an electronic beep. */
  vibratoRatio?: number;
  glideHzPerSec?: number;
  secondHarmonicDb?: number;
  fadeDbPerSec?: number;
}

export function createWhistle({
  durationMs = 900,
  frequencyHz = 1_800,
  peakDbfs = -16,
  vibratoRatio = 0.012,
  glideHzPerSec = 0,
  secondHarmonicDb = -35,
  fadeDbPerSec = 0,
}: WhistleOptions = {}): Int16Array {
  const generateFundamental = createOscillator();
  const generateHarmonic = createOscillator();
  const generateNoise = createNoise(4);
  const applyResonance = createBandPass(frequencyHz, 600);
  const waveform = renderWaveform(durationMs, timeMs => {
    const vibratoHz = (frequencyHz * vibratoRatio * sumSines([2.3, 5.5], timeMs)) / 2;
    const pitchHz = frequencyHz + vibratoHz + (glideHzPerSec * timeMs) / 1000;
    const harmonic = convertDbToGain(secondHarmonicDb) * generateHarmonic(2 * pitchHz);
    const breath = 0.05 * applyResonance(generateNoise());
    const rampGain = Math.min(1, timeMs / TONE_RAMP_MS, (durationMs - timeMs) / TONE_RAMP_MS);
    const fadeGain = convertDbToGain((-fadeDbPerSec * timeMs) / 1000);
    return (generateFundamental(pitchHz) + harmonic + breath) * rampGain * fadeGain;
  });
  return addRoomNoise(
    [convertToPcm(normalizePeak(waveform, peakDbfs))],
    durationMs + TONE_LEAD_OUT_MS,
  );
}

function createImpacts(
  onsetsMs: number[],
  peakDbfs: number,
  renderImpact: () => Waveform,
): Int16Array {
  const layers = onsetsMs.map(onsetMs =>
    delaySamples(convertToPcm(normalizePeak(renderImpact(), peakDbfs)), onsetMs),
  );
  return addRoomNoise(layers, Math.max(0, ...onsetsMs) + IMPACT_MS);
}

function addRoomNoise(layers: Int16Array[], durationMs: number): Int16Array {
  return mixSamples(
    createRoomNoise(LEAD_IN_MS + durationMs),
    ...layers.map(layer => delaySamples(layer, LEAD_IN_MS)),
  );
}
