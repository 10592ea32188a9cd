import { measurePeakDbfs } from '../../../src/detectors/sound/level';

describe('measurePeakDbfs', () => {
  test.each([
    ['negative full scale', [5, -32_768], 0],
    ['half of full scale', [-100, 16_384, 3], -6.02],
    ['digital silence', [0, 0], -100],
    ['an empty chunk', [], -100],
  ])('measures %s', (_description, samples, expectedDbfs) => {
    expect(measurePeakDbfs(Int16Array.from(samples))).toBeCloseTo(expectedDbfs);
  });
});
