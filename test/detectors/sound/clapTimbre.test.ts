import { isClapTimbre, type Timbre } from '../../../src/detectors/sound/clapTimbre';

function createTimbre(bassShare: number, trebleShare: number): Timbre {
  const midShare = 1 - bassShare - trebleShare;
  return { bandShares: [bassShare, 0, midShare, 0, trebleShare, 0], tonalShare: 0 };
}

describe('isClapTimbre', () => {
  test('accepts a muffled clap with little bass and little treble', () => {
    expect(isClapTimbre(createTimbre(0.1, 0.02))).toBe(true);
  });

  test.each([
    ['a footstep with half of its power in the bass', 0.5, 0.2],
    ['a knock with far more bass than treble', 0.3, 0.02],
    ['a bark without treble', 0, 0.002],
  ])('rejects %s', (_description, bassShare, trebleShare) => {
    expect(isClapTimbre(createTimbre(bassShare, trebleShare))).toBe(false);
  });
});
