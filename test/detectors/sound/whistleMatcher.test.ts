import {
  concatSamples,
  convertDbToGain,
  convertToPcm,
  createOscillator,
  delaySamples,
  mixSamples,
  renderWaveform,
  sumSines,
} from '../../signals/audioSynthesis';
import {
  createHiss,
  createRoomNoise,
  createWhistle,
  padWithRoomNoise,
} from '../../signals/soundSignals';
import { matchCauses, matchSamples, SOUND_START_MS } from './matchSamples';

function createTone(
  durationMs: number,
  getFrequencyHz: (timeMs: number) => number,
  getGain: (timeMs: number) => number = () => 0.1,
): Int16Array {
  const generateSine = createOscillator();
  return convertToPcm(
    renderWaveform(durationMs, timeMs => getGain(timeMs) * generateSine(getFrequencyHz(timeMs))),
  );
}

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

  test('ignores a pulsed tone whose dropouts are each short enough', () => {
    const getGain = (timeMs: number) => (timeMs % 160 < 96 ? 0.1 : 0);
    expect(matchCauses(createTone(1_000, timeMs => 2_000 + timeMs / 5, getGain))).toEqual([]);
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

  test('matches 7 dB above white noise', () => {
    const whistle = createWhistle({ peakDbfs: -35 });
    expect(
      matchCauses(
        mixSamples(
          whistle,
          createHiss(1_500, () => convertDbToGain(-45)),
        ),
      ),
    ).toEqual(['whistle']);
  });

  test('does not count noise at half the pitch as a partial', () => {
    const whistle = createWhistle({ frequencyHz: 1_100, peakDbfs: -27 });
    const noise = createRoomNoise(1_500, { rmsDbfs: -32 });
    expect(matchCauses(mixSamples(whistle, noise))).toEqual(['whistle']);
  });

  test('ignores a tone with half of the power above 600 Hz', () => {
    const machine = createWhistle({ frequencyHz: 6_300, secondHarmonicDb: -100 });
    expect(matchCauses(mixSamples(createWhistle(), machine))).toEqual([]);
  });

  test('ignores a cricket, whose pulses widen its tone', () => {
    const cricket = createTone(
      900,
      timeMs => 3_000 + 30 * sumSines([3], timeMs),
      timeMs => 0.05 * (1 + sumSines([150], timeMs)),
    );
    expect(matchCauses(cricket)).toEqual([]);
  });

  test('ignores a siren that loses its harmonic after the first second', () => {
    const getFrequencyHz = (timeMs: number) => 1_200 + timeMs / 10;
    const harmonic = createTone(
      1_000,
      timeMs => 2 * getFrequencyHz(timeMs),
      () => 0.02,
    );
    expect(matchCauses(mixSamples(createTone(4_000, getFrequencyHz), harmonic))).toEqual([]);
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
    ['a trill', { vibratoRatio: 0.25 }],
    ['a cry with a strong harmonic', { secondHarmonicDb: -15 }],
    ['a bell that fades', { fadeDbPerSec: 35 }],
  ])('ignores %s', (_description, options) => {
    expect(matchCauses(createWhistle(options))).toEqual([]);
  });
});

describe('a pure tone with a constant pitch', () => {
  test.each([1_000, 1_800, 4_000])('matches at %i Hz when held for 2 s', frequencyHz => {
    expect(matchCauses(createTone(2_000, () => frequencyHz))).toEqual(['whistle']);
  });

  test('matches just after 1.5 s', () => {
    const [match] = matchSamples(createTone(2_000, () => 1_800));
    expect(match.timeMs).toBeGreaterThan(1_500);
    expect(match.timeMs).toBeLessThanOrEqual(1_550);
  });

  test.each([5, 10, 15, 20, 30])('matches with a drift of %i Hz/s', driftHzPerSec => {
    const tone = createTone(2_000, timeMs => 1_800 + (driftHzPerSec * timeMs) / 1000);
    expect(matchCauses(tone)).toContain('whistle');
  });

  test('ignores repeated beeps of 1 s', () => {
    const beep = delaySamples(
      createTone(1_000, () => 2_000),
      200,
    );
    expect(matchCauses(concatSamples(beep, beep, beep))).toEqual([]);
  });

  test('ignores a beep of 1 s whose reverberation lasts past 1.5 s', () => {
    const getGain = (timeMs: number) => convertDbToGain(-10 - 0.06 * Math.max(0, timeMs - 1_000));
    expect(matchCauses(createTone(2_000, () => 2_000, getGain))).toEqual([]);
  });

  test('ignores a buzzer with a strong third harmonic', () => {
    const harmonic = createTone(
      3_000,
      () => 6_000,
      () => 0.03,
    );
    expect(
      matchCauses(
        mixSamples(
          createTone(3_000, () => 2_000),
          harmonic,
        ),
      ),
    ).toEqual([]);
  });
});

test('a whistle that starts above the threshold may dip 2 dB under it', () => {
  const getGain = (timeMs: number) => convertDbToGain(timeMs < 200 ? -45 : -49);
  expect(matchCauses(createTone(700, timeMs => 2_000 + timeMs / 5, getGain))).toEqual(['whistle']);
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
