import { concatSamples, delaySamples, mixSamples } from '../../signals/audioSynthesis';
import { createRoomNoise, createWhistle } from '../../signals/soundSignals';
import { matchCauses, matchSamples, padWithRoomNoise, SOUND_START_MS } from './matchSamples';

describe('whistle duration', () => {
  test('matches just after 500 ms', () => {
    const [match] = matchSamples(padWithRoomNoise(createWhistle({ durationMs: 550 })));
    expect(match.timeMs - SOUND_START_MS).toBeGreaterThan(500);
    expect(match.timeMs - SOUND_START_MS).toBeLessThanOrEqual(550);
  });

  test('ignores a whistle of 480 ms', () => {
    expect(matchCauses(createWhistle({ durationMs: 480 }))).toEqual([]);
  });

  test('matches across a dropout of 50 ms', () => {
    const half = createWhistle({ durationMs: 350 });
    expect(matchCauses(mixSamples(half, delaySamples(half, 400)))).toEqual(['whistle']);
  });

  test('does not add up separate short whistles', () => {
    const half = createWhistle({ durationMs: 350 });
    expect(matchCauses(concatSamples(half, half))).toEqual([]);
  });

  test('ignores rapid chirps at one pitch', () => {
    const chirp = createWhistle({ durationMs: 50 });
    const chirps = Array.from({ length: 10 }, (_, index) => delaySamples(chirp, index * 120));
    expect(matchCauses(mixSamples(...chirps))).toEqual([]);
  });

  test('does not add up two notes far apart in pitch', () => {
    const low = createWhistle({ durationMs: 350, frequencyHz: 1_500 });
    const high = createWhistle({ durationMs: 350, frequencyHz: 2_100 });
    expect(matchCauses(mixSamples(low, delaySamples(high, 350)))).toEqual([]);
  });
});

describe('whistle sound', () => {
  test.each([1_020, 2_500, 3_950])('matches %i Hz', frequencyHz => {
    expect(matchCauses(createWhistle({ frequencyHz }))).toEqual(['whistle']);
  });

  test.each([950, 4_100])('ignores %i Hz', frequencyHz => {
    expect(matchCauses(createWhistle({ frequencyHz }))).toEqual([]);
  });

  test('matches a rising whistle', () => {
    expect(matchCauses(createWhistle({ glideHzPerSec: 1_000 }))).toEqual(['whistle']);
  });

  test('matches over low-frequency noise', () => {
    const noise = createRoomNoise(1_500, { rmsDbfs: -30 });
    expect(matchCauses(mixSamples(createWhistle(), noise))).toEqual(['whistle']);
  });

  test('ignores a chord in which no tone dominates', () => {
    const chord = mixSamples(
      createWhistle({ frequencyHz: 1_800, peakDbfs: -16 }),
      createWhistle({ frequencyHz: 1_500, peakDbfs: -19 }),
      createWhistle({ frequencyHz: 2_100, peakDbfs: -19 }),
    );
    expect(matchCauses(chord)).toEqual([]);
  });

  test.each([
    ['a beep with a constant pitch', { vibratoRatio: 0 }],
    ['a trill', { vibratoRatio: 0.25 }],
    ['a cry with a strong harmonic', { secondHarmonicDb: -15 }],
    ['a bell that fades', { fadeDbPerSec: 35 }],
  ])('ignores %s', (_description, options) => {
    expect(matchCauses(createWhistle(options))).toEqual([]);
  });
});

describe.each([
  ['low', -39],
  ['med', -47],
  ['high', -54],
] as const)('whistle level at %s sensitivity', (sensitivity, peakThresholdDbfs) => {
  test(`matches a peak above ${peakThresholdDbfs} dBFS`, () => {
    const whistle = createWhistle({ peakDbfs: peakThresholdDbfs + 3, frequencyHz: 2_500 });
    expect(matchCauses(whistle, { sensitivity })).toEqual(['whistle']);
  });

  test(`ignores a peak below ${peakThresholdDbfs} dBFS`, () => {
    const whistle = createWhistle({ peakDbfs: peakThresholdDbfs - 3, frequencyHz: 2_500 });
    expect(matchCauses(whistle, { sensitivity })).toEqual([]);
  });
});
