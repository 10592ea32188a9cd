import { createSoundMatcher } from '../../../src/detectors/sound/soundMatcher';
import { CLAP_SENSITIVITIES } from '../../../src/models/settings';
import { concatSamples } from '../../signals/audioSynthesis';
import { createClaps, createRoomNoise, createWhistle } from '../../signals/soundSignals';
import { matchCauses, matchSamples } from './matchSamples';

const clapsThenWhistle = concatSamples(createClaps([0, 300]), createWhistle());

describe('createSoundMatcher', () => {
  test.each([
    ['clap', ['clap']],
    ['whistle', ['whistle']],
    ['both', ['clap', 'whistle']],
  ] as const)('mode %s matches %j', (mode, expectedCauses) => {
    expect(matchCauses(clapsThenWhistle, { mode })).toEqual(expectedCauses);
  });

  test.each(CLAP_SENSITIVITIES)('a new matcher at %s matches the default signals', sensitivity => {
    expect(matchSamples(clapsThenWhistle, { sensitivity })).toMatchObject([
      { cause: 'clap' },
      { cause: 'whistle' },
    ]);
  });

  test.each([
    ['digital silence', new Int16Array(32_000)],
    ['a constant offset', new Int16Array(32_000).fill(-32_768)],
    ['loud noise', createRoomNoise(5_000, { rmsDbfs: -10 })],
  ])('ignores %s', (_description, samples) => {
    expect(matchSamples(samples, { sensitivity: 'high' })).toEqual([]);
  });

  test('matches despite a DC offset', () => {
    const samples = clapsThenWhistle.map(sample => sample + 2_000);
    expect(matchSamples(samples)).toEqual(matchSamples(clapsThenWhistle));
  });
});

describe('chunking', () => {
  const expectedMatches = matchSamples(clapsThenWhistle);

  test.each([1, 127, 128, 129, 640, 4_097])('chunks of %i give the same matches', chunkLength => {
    expect(matchSamples(clapsThenWhistle, { chunkLength })).toEqual(expectedMatches);
  });

  test('a chunk with two matches returns the first', () => {
    const chunkLength = clapsThenWhistle.length;
    expect(matchSamples(clapsThenWhistle, { chunkLength })).toEqual([expectedMatches[0]]);
  });

  test('an empty chunk has no effect', () => {
    const matcher = createSoundMatcher({ sensitivity: 'med', mode: 'both' });
    matcher.pushSamples(new Int16Array(0));
    expect(matcher.pushSamples(clapsThenWhistle)).toEqual(expectedMatches[0]);
  });
});
