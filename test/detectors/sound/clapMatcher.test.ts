import {
  concatSamples,
  convertMsToSampleCount,
  convertToPcm,
  delaySamples,
  mixSamples,
  renderWaveform,
  sumSines,
} from '../../signals/audioSynthesis';
import {
  createClaps,
  createDishClinks,
  createDoorKnocks,
  createHiss,
  createRoomNoise,
  LEAD_IN_MS,
  padWithRoomNoise,
} from '../../signals/soundSignals';
import { matchCauses, matchSamples, SOUND_START_MS } from './matchSamples';

const DOUBLE_CLAP_ONSETS_MS = [0, 300];

/** A harmonic note that swells and fades every 400 ms. */
function createMusic(durationMs: number): Int16Array {
  return convertToPcm(
    renderWaveform(durationMs, timeMs => {
      const gain = 0.04 * Math.sin((Math.PI * timeMs) / 400) ** 2;
      return gain * sumSines([440, 880, 1_320, 1_760], timeMs);
    }),
  );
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

  test('matches over music', () => {
    expect(matchCauses(mixSamples(createClaps([5_100, 5_500]), createMusic(7_000)))).toEqual([
      'clap',
    ]);
  });

  test('ignores a pair that follows a dish clink without a pause', () => {
    expect(matchCauses(mixSamples(createDishClinks(), createClaps([800, 1_100])))).toEqual([]);
  });

  test('matches a pair that follows a dish clink after a pause', () => {
    expect(matchCauses(mixSamples(createDishClinks(), createClaps([6_000, 6_300])))).toEqual([
      'clap',
    ]);
  });

  describe('a pair with a loud noise just before it', () => {
    const swell = createHiss(400, timeMs => 0.1 * Math.sin((Math.PI * timeMs) / 400));
    const noisyPair = mixSamples(
      delaySamples(swell, 4_200),
      createClaps([4_500, 4_800], { resonanceHz: 1_200 }),
    );

    test('matches 4 s after a single clap', () => {
      expect(matchCauses(mixSamples(createClaps([500]), noisyPair))).toEqual(['clap']);
    });

    test('does not match 4 s after a click', () => {
      const click = createClaps([500], { resonanceHz: 6_500 });
      expect(matchCauses(mixSamples(click, noisyPair))).toEqual([]);
    });
  });

  test('matches a pair that starts 200 ms into the stream', () => {
    expect(matchSamples(createClaps(DOUBLE_CLAP_ONSETS_MS))).toMatchObject([{ cause: 'clap' }]);
  });

  test('matches after a minute of audio', () => {
    expect(matchCauses(concatSamples(createRoomNoise(60_000), claps))).toEqual(['clap']);
  });

  test('matches claps that a noise gate surrounds with digital silence', () => {
    const gatedClap = delaySamples(
      createHiss(20, timeMs => 0.3 * Math.exp(-timeMs / 5)),
      400,
    );
    const samples = concatSamples(
      gatedClap,
      gatedClap,
      new Int16Array(convertMsToSampleCount(500)),
    );
    expect(matchSamples(samples)).toMatchObject([{ cause: 'clap' }]);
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
