import {
  concatSamples,
  convertMsToSampleCount,
  convertToPcm,
  createNoise,
  delaySamples,
  mixSamples,
  renderWaveform,
} from '../../signals/audioSynthesis';
import {
  createClaps,
  createDishClinks,
  createDoorKnocks,
  createRoomNoise,
  LEAD_IN_MS,
} from '../../signals/soundSignals';
import { matchCauses, matchSamples, padWithRoomNoise, SOUND_START_MS } from './matchSamples';

const DOUBLE_CLAP_ONSETS_MS = [0, 300];

/** White noise with the RMS amplitude that `getGain` returns for each time. */
function createHiss(durationMs: number, getGain: (timeMs: number) => number): Int16Array {
  const generateNoise = createNoise(9);
  return convertToPcm(renderWaveform(durationMs, timeMs => getGain(timeMs) * generateNoise()));
}

function repeatAfter(samples: Int16Array, delayMs: number): Int16Array {
  return mixSamples(samples, delaySamples(samples, delayMs));
}

describe('clap timing', () => {
  test.each([120, 260, 600, 1_000])('matches two claps %i ms apart', gapMs => {
    expect(matchCauses(createClaps([0, gapMs]))).toEqual(['clap']);
  });

  test.each([60, 96, 1_020, 1_500])('ignores two claps %i ms apart', gapMs => {
    expect(matchCauses(createClaps([0, gapMs]))).toEqual([]);
  });

  test.each([100, 1_500])('ignores one clap with %i ms of reverberation', reverberationMs => {
    expect(matchCauses(createClaps([0], { reverberationMs }))).toEqual([]);
  });

  test.each([
    ['a pair', [0, 300]],
    ['three claps', [0, 350, 700]],
    ['a fast run', [0, 200, 400, 600, 800, 1_000]],
  ])('matches %s within 400 ms of the second clap', (_description, onsetsMs) => {
    const [match] = matchSamples(padWithRoomNoise(createClaps(onsetsMs)));
    const latencyMs = match.timeMs - SOUND_START_MS - onsetsMs[1];
    expect(latencyMs).toBeGreaterThan(0);
    expect(latencyMs).toBeLessThanOrEqual(400);
  });

  test.each([272, 280, 288, 296, 304])('matches with a third clap after %i ms', gapMs => {
    expect(matchCauses(createClaps([0, 300, 300 + gapMs]))).toEqual(['clap']);
  });

  test.each([1, 2, 3, 4, 5, 6, 7])('matches claps that start %i ms into a frame', offsetMs => {
    expect(matchCauses(createClaps([offsetMs, offsetMs + 320]))).toEqual(['clap']);
  });

  test('matches a pair that follows a single clap', () => {
    expect(matchCauses(createClaps([0, 1_500, 1_800]))).toEqual(['clap']);
  });

  test('matches again after a pause', () => {
    expect(matchCauses(createClaps([0, 300, 2_000, 2_300]))).toEqual(['clap', 'clap']);
  });
});

describe.each([
  ['low', -10],
  ['med', -18],
  ['high', -25],
] as const)('clap level at %s sensitivity', (sensitivity, thresholdDbfs) => {
  test(`matches peaks just above ${thresholdDbfs} dBFS`, () => {
    const claps = createClaps(DOUBLE_CLAP_ONSETS_MS, { peakDbfs: thresholdDbfs + 1 });
    expect(matchCauses(claps, { sensitivity })).toEqual(['clap']);
  });

  test(`ignores peaks just below ${thresholdDbfs} dBFS`, () => {
    const claps = createClaps(DOUBLE_CLAP_ONSETS_MS, { peakDbfs: thresholdDbfs - 1 });
    expect(matchCauses(claps, { sensitivity })).toEqual([]);
  });
});

describe('clap sound', () => {
  test.each([
    ['cupped hands', { resonanceHz: 800 }],
    ['flat hands', { resonanceHz: 3_000 }],
    ['claps outdoors', { reverberationMs: 50 }],
    ['claps in a hall', { reverberationMs: 1_500 }],
    ['claps that clip the microphone', { peakDbfs: 12 }],
  ])('matches %s', (_description, options) => {
    expect(matchCauses(createClaps(DOUBLE_CLAP_ONSETS_MS, options))).toEqual(['clap']);
  });

  test.each([
    [-1, -16],
    [-16, -1],
  ])('matches a clap at %i dBFS followed by one at %i dBFS', (firstDbfs, secondDbfs) => {
    const first = createClaps([0], { peakDbfs: firstDbfs });
    const second = createClaps([260], { peakDbfs: secondDbfs });
    expect(matchCauses(mixSamples(first, second))).toEqual(['clap']);
  });

  test('ignores door knocks', () => {
    expect(matchCauses(createDoorKnocks(), { sensitivity: 'high' })).toEqual([]);
  });

  test('ignores dishes that ring', () => {
    expect(matchCauses(createDishClinks())).toEqual([]);
  });

  test('ignores clicks with only treble', () => {
    expect(matchCauses(createClaps(DOUBLE_CLAP_ONSETS_MS, { resonanceHz: 6_500 }))).toEqual([]);
  });

  test('ignores two impacts with different spectra', () => {
    const dull = createClaps([0], { resonanceHz: 700 });
    const bright = createClaps([300], { resonanceHz: 3_500 });
    expect(matchCauses(mixSamples(dull, bright))).toEqual([]);
  });

  test('ignores bursts that do not decay', () => {
    expect(
      matchCauses(
        repeatAfter(
          createHiss(200, () => 0.2),
          500,
        ),
      ),
    ).toEqual([]);
  });

  test('ignores impacts that rebound', () => {
    const rattle = createHiss(80, timeMs => (timeMs < 16 || timeMs >= 32 ? 0.2 : 0));
    expect(matchCauses(repeatAfter(rattle, 400))).toEqual([]);
  });

  test('ignores bursts that rise slowly', () => {
    const swell = createHiss(160, timeMs => 0.2 * Math.sin((Math.PI * timeMs) / 160));
    expect(matchCauses(repeatAfter(swell, 500))).toEqual([]);
  });
});

describe('sound around the claps', () => {
  const claps = createClaps([600, 1_200]);

  test('matches over steady noise', () => {
    const noise = createRoomNoise(2_500, { rmsDbfs: -30 });
    expect(matchCauses(mixSamples(claps, noise))).toEqual(['clap']);
  });

  describe.each([
    ['before', 200],
    ['between', 850],
    ['after', 1_350],
  ])('%s the claps', (_position, startMs) => {
    test('a loud noise prevents the match', () => {
      const noise = delaySamples(
        createHiss(200, timeMs => timeMs / 400),
        LEAD_IN_MS + startMs,
      );
      expect(matchCauses(mixSamples(claps, noise))).toEqual([]);
    });

    test('a fainter click prevents the match', () => {
      const click = delaySamples(
        createHiss(16, () => 0.045),
        LEAD_IN_MS + startMs,
      );
      expect(matchCauses(mixSamples(claps, click))).toEqual([]);
    });
  });

  test('ignores a slow steady beat that was under way when the stream started', () => {
    const beat = createClaps([0, 900, 1_800, 2_700, 3_600]);
    expect(matchSamples(beat.subarray(convertMsToSampleCount(LEAD_IN_MS - 120)))).toEqual([]);
  });

  test('does not count the start of the stream as a clap', () => {
    const decayingNoise = createHiss(200, timeMs => 0.2 * Math.exp(-timeMs / 20));
    expect(matchSamples(concatSamples(decayingNoise, createClaps([0])))).toEqual([]);
  });
});
