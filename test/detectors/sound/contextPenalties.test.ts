import { measurePairContext, type PastOnset } from '../../../src/detectors/sound/clapContext';
import { computeContextPenalties, SCORE_LIMIT } from '../../../src/detectors/sound/clapScore';
import { createEnvelope } from '../../../src/detectors/sound/envelope';
import { FRAME_MS } from '../../../src/detectors/sound/framer';

const ROOM_DBFS = -70;
const CLAP_DBFS = -20;
const FIRST_MS = 6_000;
const NO_PENALTIES = { interference: 0, clatter: 0, imbalance: 0, sustain: 0 };

/** A constant level in the envelope. */
interface Segment {
  startMs: number;
  durationMs: number;
  levelDbfs: number;
}

function measurePenalties({
  gapMs = 400,
  clapMs = 40,
  secondDbfs = CLAP_DBFS,
  otherSegments = [] as Segment[],
  pastOnsets = [] as PastOnset[],
} = {}) {
  const first = { timeMs: FIRST_MS, highBandDbfs: CLAP_DBFS };
  const second = { timeMs: FIRST_MS + gapMs, highBandDbfs: secondDbfs };
  const endMs = second.timeMs + 280;
  const segments = [first, second]
    .map(clap => ({ startMs: clap.timeMs, durationMs: clapMs, levelDbfs: clap.highBandDbfs }))
    .concat(otherSegments);
  const envelope = createEnvelope(endMs);
  for (let timeMs = FRAME_MS; timeMs <= endMs; timeMs += FRAME_MS) {
    const levelsDbfs = segments
      .filter(({ startMs, durationMs }) => timeMs >= startMs && timeMs < startMs + durationMs)
      .map(segment => segment.levelDbfs);
    const highBandDbfs = Math.max(ROOM_DBFS, ...levelsDbfs);
    envelope.pushFrame({ timeMs, highBandDbfs, history: new Int16Array(0) });
  }
  return computeContextPenalties(
    measurePairContext(envelope, pastOnsets, { first, second, endMs }),
  );
}

function createNoiseSegment(offsetMs: number, levelDbfs = -36): Segment {
  return { startMs: FIRST_MS + offsetMs, durationMs: 40, levelDbfs };
}

function createPastOnset(offsetMs: number, isClap: boolean): PastOnset {
  return { timeMs: FIRST_MS + offsetMs, highBandDbfs: CLAP_DBFS, isClap };
}

test('two equal claps in a quiet room have no penalty', () => {
  expect(measurePenalties()).toEqual(NO_PENALTIES);
});

describe('interference', () => {
  test.each([
    ['before', -400],
    ['between', 200],
    ['after', 560],
  ])('penalizes a new sound %s the claps', (_description, offsetMs) => {
    expect(measurePenalties({ otherSegments: [createNoiseSegment(offsetMs)] })).toEqual({
      ...NO_PENALTIES,
      interference: 2,
    });
  });

  test('ignores a sound that has recurred for 5 s, as speech does', () => {
    const otherSegments = Array.from({ length: 28 }, (_, index) =>
      createNoiseSegment(index * 200 - 4_900),
    );
    expect(measurePenalties({ otherSegments })).toEqual(NO_PENALTIES);
  });

  test('ignores a sound 30 dB below the claps', () => {
    expect(measurePenalties({ otherSegments: [createNoiseSegment(200, -50)] })).toEqual(
      NO_PENALTIES,
    );
  });

  test.each([
    [400, 0],
    [960, 2],
  ])('with a gap of %i ms, a sound 960 ms earlier scores %i', (gapMs, expectedPenalty) => {
    const otherSegments = [createNoiseSegment(-960)];
    expect(measurePenalties({ gapMs, otherSegments }).interference).toBe(expectedPenalty);
  });

  test('stays under the score limit for a sound at full scale', () => {
    const otherSegments = [createNoiseSegment(200, 0)];
    expect(measurePenalties({ otherSegments }).interference).toBeLessThan(SCORE_LIMIT);
  });
});

describe('clatter', () => {
  test.each([
    ['an equally loud impact 3 s earlier', createPastOnset(-3_000, false)],
    ['a clap within the pause', createPastOnset(-400, true)],
  ])('penalizes %s', (_description, onset) => {
    expect(measurePenalties({ pastOnsets: [onset] })).toEqual({
      ...NO_PENALTIES,
      clatter: expect.closeTo(2.1),
    });
  });

  test.each([
    ['an impact more than 5 s earlier', createPastOnset(-5_200, false)],
    ['a clap from an earlier attempt', createPastOnset(-3_000, true)],
    ["the pair's own onset", createPastOnset(0, false)],
  ])('ignores %s', (_description, onset) => {
    expect(measurePenalties({ pastOnsets: [onset] })).toEqual(NO_PENALTIES);
  });
});

test.each([-36, -4])('imbalance penalizes a second impact at %i dBFS', secondDbfs => {
  expect(measurePenalties({ secondDbfs })).toEqual({ ...NO_PENALTIES, imbalance: 2 });
});

test('sustain penalizes two sounds that hold their level for 200 ms', () => {
  expect(measurePenalties({ clapMs: 200 })).toEqual({ ...NO_PENALTIES, sustain: 6 });
});
