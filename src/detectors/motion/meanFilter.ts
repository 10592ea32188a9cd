import type { AccelerometerSample } from '../../device/sensors';
import type { Vector } from '../../models/motion';
import { getAverageVector, getSquaredDistance } from './vectors';

export const MEAN_WINDOW_MS = 100;
/** Above Android's slowest standard interval of 200 ms, so a throttled sensor is still judged. */
export const MAX_SAMPLE_INTERVAL_MS = 250;
/** The spread that hand tremor adds to the samples of one mean. */
export const TREMOR_SPREAD_MPS2 = 0.3;

/** The mean of one window of samples. */
export interface Mean extends Vector {
  /** The end of the window. It increases from mean to mean, also when the timestamps jump back. */
  timeMs: number;
  /** The RMS distance of the window's samples from their mean. */
  spreadMps2: number;
  /** How long samples had been arriving without a gap at `timeMs`. */
  continuousMs: number;
}

/**
 * Groups samples into consecutive windows by timestamp. `onMean` is called by the first sample
 * after a window. A step of more than MAX_SAMPLE_INTERVAL_MS, forwards or backwards, is a gap,
 * which discards the incomplete window and starts a new one.
 */
export function createMeanFilter(
  onMean: (mean: Mean) => void,
): (sample: AccelerometerSample) => void {
  let samples: AccelerometerSample[] = [];
  let previousSampleTimeMs = -Infinity;
  let previousMeanTimeMs = -Infinity;
  let streamStartMs = 0;
  let windowIndex = 0;
  /** The sum of the backward jumps, which is added to the time of each mean. */
  let timeOffsetMs = 0;

  function completeWindow(): Mean {
    const windowStartMs = streamStartMs + windowIndex * MEAN_WINDOW_MS;
    // The offset changes here and not at the gap, so a single stray timestamp has no effect on it.
    timeOffsetMs = Math.max(timeOffsetMs, previousMeanTimeMs - windowStartMs);
    const continuousMs = (windowIndex + 1) * MEAN_WINDOW_MS;
    const timeMs = windowStartMs + MEAN_WINDOW_MS + timeOffsetMs;
    previousMeanTimeMs = timeMs;
    const average = getAverageVector(samples);
    const { x, y, z } = average;
    return { x, y, z, timeMs, spreadMps2: computeSpread(samples, average), continuousMs };
  }

  return sample => {
    if (Math.abs(sample.timeMs - previousSampleTimeMs) > MAX_SAMPLE_INTERVAL_MS) {
      samples = [];
      // An integer origin keeps the differences between window ends exact.
      streamStartMs = Math.floor(sample.timeMs);
      windowIndex = 0;
    }
    previousSampleTimeMs = sample.timeMs;

    const sampleWindowIndex = Math.floor((sample.timeMs - streamStartMs) / MEAN_WINDOW_MS);
    if (sampleWindowIndex <= windowIndex) {
      samples.push(sample);
      return;
    }
    const mean = completeWindow();
    samples = [sample];
    windowIndex = sampleWindowIndex;
    onMean(mean);
  };
}

function computeSpread(samples: readonly Vector[], average: Vector): number {
  const sumOfSquares = samples.reduce(
    (sum, sample) => sum + getSquaredDistance(sample, average),
    0,
  );
  return Math.sqrt(sumOfSquares / samples.length);
}
