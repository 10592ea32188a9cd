import { measureLoudnessLufs, measureTruePeaks } from '../../scripts/sounds/metering';
import {
  renderSignal,
  SAMPLE_RATE_HZ,
  TWO_PI,
  type Signal,
} from '../../scripts/sounds/synthesis/signal';
import { measureBandShare, measurePeak, measureSeamClickRatio } from './analysis';

function renderSine(frequencyHz: number, phaseCycles = 0): Signal {
  return renderSignal(1, timeSec => Math.sin(TWO_PI * (frequencyHz * timeSec + phaseCycles)));
}

describe('measureLoudnessLufs', () => {
  test('reads -3.01 LUFS for the full-scale 997 Hz calibration tone', () => {
    expect(measureLoudnessLufs(renderSine(997))).toBeCloseTo(-3.01, 1);
  });

  test('reads 3 LU less when half of the signal is silent', () => {
    const signal = renderSine(997).fill(0, SAMPLE_RATE_HZ / 2);

    expect(measureLoudnessLufs(signal)).toBeCloseTo(-6.02, 1);
  });
});

describe('measureTruePeaks', () => {
  test('finds a peak between two samples', () => {
    // Every sample of this sine has a magnitude of 0.707.
    const signal = renderSine(SAMPLE_RATE_HZ / 4, 1 / 8);

    expect(measurePeak(measureTruePeaks(signal))).toBeCloseTo(1, 2);
  });
});

describe('measureBandShare', () => {
  test.each([
    [300, 0],
    [2000, 1],
    [8000, 0],
  ])('gives a %d Hz tone a share of %d', (frequencyHz, expectedShare) => {
    expect(measureBandShare(renderSine(frequencyHz), 700, 5000)).toBeCloseTo(expectedShare, 2);
  });
});

describe('measureSeamClickRatio', () => {
  test('is 1 for a whole number of cycles', () => {
    expect(measureSeamClickRatio(renderSine(1000))).toBeCloseTo(1, 2);
  });

  test.each([1000.05, 1000.25, 1000.5])('detects the click of %d cycles', frequencyHz => {
    expect(measureSeamClickRatio(renderSine(frequencyHz))).toBeGreaterThan(10);
  });
});
