import { createMeanFilter, type Mean } from '../../../src/detectors/motion/meanFilter';

function collectMeans(samples: [timeMs: number, x: number][]): Mean[] {
  const means: Mean[] = [];
  const pushSample = createMeanFilter(mean => means.push(mean));
  samples.forEach(([timeMs, x]) => pushSample({ timeMs, x, y: 0, z: 0 }));
  return means;
}

describe('createMeanFilter', () => {
  test('groups samples by timestamp, not by count', () => {
    const means = collectMeans([
      [0, 1],
      [10, 2],
      [99, 6],
      [100, 7],
      [200, 0],
    ]);
    expect(means).toMatchObject([
      { timeMs: 100, x: 3 },
      { timeMs: 200, x: 7 },
    ]);
  });

  test('reports the RMS spread of a window', () => {
    const means = collectMeans([
      [0, 3],
      [50, 7],
      [100, 0],
    ]);
    expect(means).toMatchObject([{ x: 5, spreadMps2: 2 }]);
  });

  test('treats samples 200 ms apart as continuous', () => {
    const means = collectMeans([
      [0, 1],
      [200, 2],
      [400, 3],
    ]);
    expect(means.map(mean => mean.continuousMs)).toEqual([100, 300]);
  });

  test('discards the incomplete window at a gap', () => {
    const means = collectMeans([
      [0, 9],
      [1030, 1],
      [1130, 0],
    ]);
    expect(means).toMatchObject([{ timeMs: 1130, x: 1, continuousMs: 100 }]);
  });
});
