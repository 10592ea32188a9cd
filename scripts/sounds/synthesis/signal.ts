/** Half of the usual 48 kHz output rate, so a phone resamples by an integer ratio. */
export const SAMPLE_RATE_HZ = 24_000;
export const TWO_PI = 2 * Math.PI;

/** Mono samples at SAMPLE_RATE_HZ; full scale is ±1. */
export type Signal = Float64Array;

export function createSilence(durationSec: number): Signal {
  return new Float64Array(Math.round(durationSec * SAMPLE_RATE_HZ));
}

/** Calls `getSample` once per sample, in time order, so the callback may keep state. */
export function renderSignal(durationSec: number, getSample: (timeSec: number) => number): Signal {
  return createSilence(durationSec).map((_, index) => getSample(index / SAMPLE_RATE_HZ));
}

/** Reads `loop` as a periodic signal; `index` may be as low as `-loop.length`. */
export function getLoopSample(loop: Signal, index: number): number {
  return loop[(index + loop.length) % loop.length];
}

/** Adds `source` to `loop` in place. Samples past the end wrap around, keeping the seam smooth. */
export function mixIntoLoop(loop: Signal, source: Signal, startSec: number, gain = 1): void {
  const startIndex = Math.round(startSec * SAMPLE_RATE_HZ);
  for (let index = 0; index < source.length; index += 1) {
    loop[(startIndex + index) % loop.length] += gain * source[index];
  }
}

export function measurePower(signal: Signal): number {
  return signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length;
}
