import { convertDbToGain } from '../../test/signals/audioSynthesis';
import { measureLoudnessLufs, measureTruePeaks } from './metering';
import { getLoopSample, type Signal } from './synthesis/signal';

// A higher target flattens the bells' decay and the gaps between the laugh's syllables.
const TARGET_LOUDNESS_LUFS = -7;
const LOUDNESS_TOLERANCE_LU = 0.01;
const MAX_ITERATION_COUNT = 100;
// The margin below full scale covers resampling error in the player.
const PEAK_CEILING_DBTP = -0.5;
// The window spans 2.5 ms, a whole period at 400 Hz, so the gain does not distort the waveform.
const LIMITER_RADIUS_SAMPLES = 30;

/** Returns `loop` at TARGET_LOUDNESS_LUFS, soft-limited to PEAK_CEILING_DBTP. */
export function normalizeLoudness(loop: Signal): Signal {
  const envelope = measurePeakEnvelope(loop);
  let driveDb = 0;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const limitedLoop = limitPeaks(loop, envelope, driveDb);
    const errorLu = TARGET_LOUDNESS_LUFS - measureLoudnessLufs(limitedLoop);
    if (Math.abs(errorLu) <= LOUDNESS_TOLERANCE_LU) {
      return limitedLoop;
    }
    driveDb += errorLu;
  }
  throw new Error(
    `loop cannot reach ${TARGET_LOUDNESS_LUFS} LUFS under a ${PEAK_CEILING_DBTP} dBTP ceiling`,
  );
}

/** Saturates the envelope and not the waveform, so a decay is compressed but stays a decay. */
function limitPeaks(loop: Signal, envelope: Signal, driveDb: number): Signal {
  const drive = convertDbToGain(driveDb);
  const ceiling = convertDbToGain(PEAK_CEILING_DBTP);
  return loop.map((sample, index) => {
    const peak = envelope[index];
    return peak === 0 ? 0 : (sample / peak) * ceiling * Math.tanh(drive * peak);
  });
}

/** A moving maximum, then a moving average of equal width: smooth, and never below a peak. */
function measurePeakEnvelope(loop: Signal): Signal {
  const maxima = reduceWindows(measureTruePeaks(loop), Math.max);
  const sums = reduceWindows(maxima, (sum, maximum) => sum + maximum);
  return sums.map(sum => sum / (2 * LIMITER_RADIUS_SAMPLES + 1));
}

function reduceWindows(loop: Signal, combine: (result: number, value: number) => number): Signal {
  return loop.map((_, index) => {
    let result = 0;
    for (let offset = -LIMITER_RADIUS_SAMPLES; offset <= LIMITER_RADIUS_SAMPLES; offset += 1) {
      result = combine(result, getLoopSample(loop, index + offset));
    }
    return result;
  });
}
