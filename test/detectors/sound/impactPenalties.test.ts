import { computeImpactPenalties, sumPenalties } from '../../../src/detectors/sound/clapScore';
import { measureTimbre } from '../../../src/detectors/sound/clapTimbre';
import { measureTransient } from '../../../src/detectors/sound/clapTransient';
import { FRAME_MS } from '../../../src/detectors/sound/framer';
import { ONSET_DELAY_MS } from '../../../src/detectors/sound/onsetDetector';
import {
  convertMsToSampleCount,
  convertToPcm,
  delaySamples,
  mixSamples,
  renderWaveform,
  sumSines,
} from '../../signals/audioSynthesis';
import { createClaps, createHiss, LEAD_IN_MS } from '../../signals/soundSignals';

const CLAP = createClaps([0], { resonanceHz: 1_200 });

/** Measures the impact that starts LEAD_IN_MS into `samples`. */
function measureFeatures(samples: Int16Array) {
  const onsetMs = LEAD_IN_MS + FRAME_MS;
  const timeMs = onsetMs + ONSET_DELAY_MS;
  const history = samples.subarray(0, convertMsToSampleCount(timeMs));
  const frame = { timeMs, highBandDbfs: 0, history };
  return { ...measureTimbre(frame, onsetMs), ...measureTransient(frame, onsetMs) };
}

function measurePenalties(...impacts: Int16Array[]) {
  return computeImpactPenalties(impacts.map(measureFeatures));
}

/** Adds decaying sine waves to CLAP. */
function addModes(frequenciesHz: number[], gain: number): Int16Array {
  const modes = renderWaveform(
    300,
    timeMs => gain * Math.exp(-timeMs / 80) * sumSines(frequenciesHz, timeMs),
  );
  return mixSamples(CLAP, delaySamples(convertToPcm(modes), LEAD_IN_MS));
}

/** A moving average of 4 samples, whose first null is at 4 kHz. */
function applyLowPass(samples: Int16Array): Int16Array {
  return samples.map(
    (_, index) => samples.subarray(index, index + 4).reduce((sum, sample) => sum + sample) / 4,
  );
}

const RINGING_IMPACT = addModes([1_100, 3_300], 0.13);
const RATTLING_IMPACT = createClaps([0, 50], { resonanceHz: 1_200 });
const BUILD_UP = delaySamples(
  createHiss(20, timeMs => timeMs / 600),
  LEAD_IN_MS - 20,
);

test('a clap scores under 1', () => {
  expect(sumPenalties(measurePenalties(CLAP))).toBeLessThan(1);
});

test.each([
  ['boom', 'a panel that resonates in the bass', addModes([150, 220], 0.04)],
  ['ringing', 'a dish with two modes', RINGING_IMPACT],
  ['rattle', 'a second contact after 50 ms', RATTLING_IMPACT],
  ['softStart', 'a sound that builds up for 20 ms', mixSamples(BUILD_UP, CLAP)],
  ['thinness', 'a click at 5 kHz', createClaps([0], { resonanceHz: 5_000 })],
  ['dullness', 'a padded impact', applyLowPass(CLAP)],
])('%s is the only penalty over 1 for %s', (expectedName, _description, samples) => {
  const penalties = Object.entries(measurePenalties(samples));
  expect(penalties.filter(([, penalty]) => penalty > 1)).toEqual([
    [expectedName, expect.any(Number)],
  ]);
});

test('a steady hum in the background is not boom', () => {
  const hum = convertToPcm(renderWaveform(400, timeMs => 0.015 * sumSines([200], timeMs)));
  expect(measurePenalties(mixSamples(CLAP, hum)).boom).toBeLessThan(1);
});

test('a pair is scored by its mean timbre', () => {
  expect(measurePenalties(CLAP, RINGING_IMPACT).ringing).toBeCloseTo(
    measurePenalties(RINGING_IMPACT).ringing / 2,
    0,
  );
});

test('a pair is scored by its worse transient', () => {
  expect(measurePenalties(CLAP, RATTLING_IMPACT).rattle).toBe(
    measurePenalties(RATTLING_IMPACT).rattle,
  );
});
