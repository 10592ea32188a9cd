import { MICROPHONE_SAMPLE_RATE_HZ } from '../../device/sensors';
import { convertPowerToDb, FULL_SCALE } from './level';

/** Most of the energy of speech, music and traffic is below this frequency. */
const CUTOFF_HZ = 1_200;

// Second-order Butterworth high-pass coefficients, from the bilinear transform.
const WARPED_CUTOFF = Math.tan((Math.PI * CUTOFF_HZ) / MICROPHONE_SAMPLE_RATE_HZ);
const B0 = 1 / (1 + Math.SQRT2 * WARPED_CUTOFF + WARPED_CUTOFF ** 2);
const A1 = 2 * (WARPED_CUTOFF ** 2 - 1) * B0;
const A2 = (1 - Math.SQRT2 * WARPED_CUTOFF + WARPED_CUTOFF ** 2) * B0;

/** Returns a function that measures the RMS dBFS above CUTOFF_HZ of consecutive blocks. */
export function createHighBandMeter(): (samples: Int16Array) => number {
  const filterState = { delay1: 0, delay2: 0 };

  return function measureHighBandDbfs(samples) {
    let { delay1, delay2 } = filterState;
    let energy = 0;
    for (let index = 0; index < samples.length; index += 1) {
      const delay0 = samples[index] - A1 * delay1 - A2 * delay2;
      const output = delay0 - 2 * delay1 + delay2;
      energy += output * output;
      delay2 = delay1;
      delay1 = delay0;
    }
    filterState.delay1 = delay1;
    filterState.delay2 = delay2;
    return convertPowerToDb((energy / samples.length) * (B0 / FULL_SCALE) ** 2);
  };
}
