import { MICROPHONE_SAMPLE_RATE_HZ } from '../../device/sensors';
import { createHighBandMeter } from './highBandMeter';

export const FRAME_MS = 8;
export const SAMPLES_PER_MS = MICROPHONE_SAMPLE_RATE_HZ / 1000;
const FRAME_SAMPLE_COUNT = FRAME_MS * SAMPLES_PER_MS;
/** Covers the longest span that a later stage analyzes. */
const HISTORY_SAMPLE_COUNT = 20 * FRAME_SAMPLE_COUNT;

export interface Frame {
  /** The end of the frame, counted in samples from the start of the stream. */
  timeMs: number;
  highBandDbfs: number;
  /** The latest samples, ending with this frame. The next frame overwrites them. */
  history: Int16Array;
}

export interface Framer {
  pushSamples(samples: Int16Array, onFrame: (frame: Frame) => void): void;
}

/** Regroups chunks of any length into fixed frames, so no later stage sees a chunk boundary. */
export function createFramer(): Framer {
  const measureHighBandDbfs = createHighBandMeter();
  const history = new Int16Array(HISTORY_SAMPLE_COUNT);
  const frameSamples = history.subarray(-FRAME_SAMPLE_COUNT);
  let filledCount = 0;
  let timeMs = 0;

  return {
    pushSamples(samples, onFrame) {
      let offset = 0;
      while (offset < samples.length) {
        const slice = samples.subarray(offset, offset + FRAME_SAMPLE_COUNT - filledCount);
        frameSamples.set(slice, filledCount);
        filledCount += slice.length;
        offset += slice.length;

        if (filledCount === FRAME_SAMPLE_COUNT) {
          timeMs += FRAME_MS;
          onFrame({ timeMs, highBandDbfs: measureHighBandDbfs(frameSamples), history });
          history.copyWithin(0, FRAME_SAMPLE_COUNT);
          filledCount = 0;
        }
      }
    },
  };
}

/** Returns a view of the samples between two stream times that the frame's history covers. */
export function getSamplesBetween(frame: Frame, startMs: number, endMs: number): Int16Array {
  const historyStartMs = frame.timeMs - frame.history.length / SAMPLES_PER_MS;
  return frame.history.subarray(
    (startMs - historyStartMs) * SAMPLES_PER_MS,
    (endMs - historyStartMs) * SAMPLES_PER_MS,
  );
}
