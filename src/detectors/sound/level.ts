export const FULL_SCALE = 32_768;
/** Reported for digital silence. It is below the quantization step of 16-bit audio. */
export const MIN_DBFS = -100;

/** Converts a power ratio to decibels, clamped to MIN_DBFS. */
export function convertPowerToDb(power: number): number {
  return Math.max(MIN_DBFS, 10 * Math.log10(power));
}

/** Returns the level of the largest sample, from MIN_DBFS to 0. */
export function measurePeakDbfs(samples: Int16Array): number {
  let min = 0;
  let max = 0;
  for (let index = 0; index < samples.length; index += 1) {
    const sample = samples[index];
    if (sample > max) {
      max = sample;
    } else if (sample < min) {
      min = sample;
    }
  }
  return convertPowerToDb((Math.max(max, -min) / FULL_SCALE) ** 2);
}
