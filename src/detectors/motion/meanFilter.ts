import type { AccelerometerSample } from '../../device/sensors';
import { getAverageVector, getDistance } from './vectors';

export const MEAN_WINDOW_MS = 100;
/** Above Android's slowest standard interval of 200 ms, so a throttled sensor is still judged. */
const MAX_SAMPLE_INTERVAL_MS = 250;

/** The mean of one window of samples. `timeMs` is the end of the window. */
export interface Mean extends AccelerometerSample {
  /** The RMS distance of the window's samples from their mean. */
  spreadMps2: number;
  /** How long samples had been arriving without a gap at `timeMs`. */
  continuousMs: number;
}

/**
 * Groups samples into consecutive windows by timestamp. `onMean` is called by the first sample
 * after a window. A gap discards the incomplete window and starts a new one.
 */
export function createMeanFilter(
  onMean: (mean: Mean) => void,
): (sample: AccelerometerSample) => void {
  let samples: AccelerometerSample[] = [];
  let previousTimeMs = -Infinity;
  let streamStartMs = 0;
  let windowIndex = 0;

  return sample => {
    if (sample.timeMs - previousTimeMs > MAX_SAMPLE_INTERVAL_MS) {
      samples = [];
      // An integer origin keeps the differences between window ends exact.
      streamStartMs = Math.floor(sample.timeMs);
      windowIndex = 0;
    }
    previousTimeMs = sample.timeMs;

    const sampleWindowIndex = Math.floor((sample.timeMs - streamStartMs) / MEAN_WINDOW_MS);
    if (sampleWindowIndex <= windowIndex) {
      samples.push(sample);
      return;
    }
    const mean = computeMean(samples, streamStartMs, windowIndex);
    samples = [sample];
    windowIndex = sampleWindowIndex;
    onMean(mean);
  };
}

function computeMean(
  samples: AccelerometerSample[],
  streamStartMs: number,
  windowIndex: number,
): Mean {
  const average = getAverageVector(samples);
  const sumOfSquares = samples.reduce((sum, sample) => sum + getDistance(sample, average) ** 2, 0);
  const continuousMs = (windowIndex + 1) * MEAN_WINDOW_MS;
  return {
    ...average,
    timeMs: streamStartMs + continuousMs,
    spreadMps2: Math.sqrt(sumOfSquares / samples.length),
    continuousMs,
  };
}
